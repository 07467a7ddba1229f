import type { Scenes } from '@/dev/screenshots/scene';

export const scenes: Scenes = {
  async 'start without a connection'({ backend, openApp, capture }) {
    const app = await openApp();

    backend.gateway.setNetworkState('refused');
    await app.page.reload();
    await app.waitUntilOffline();
    await capture('offline');
  },

  async 'without rights'({ openApp, capture }) {
    await openApp({ role: 'usher' });
    await capture('usher');
  },

  async crash({ openApp, capture, t }) {
    const app = await openApp({
      beforeLoad: ({ page }) =>
        page.addInitScript(`Storage.prototype.key = () => { throw 'Simulated storage failure'; }`),
    });
    await app.waitForText(t('common.crash.title'));
    await capture('crash');
  },
};
