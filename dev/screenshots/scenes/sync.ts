import { payCash } from '@/core/checkout/commit-payment';
import type { AppDriver } from '@/dev/browser/app-driver';
import { fillCart } from '@/dev/seed/cart';
import { seedOrdersForReview, seedRejectedSale } from '@/dev/seed/sync-problems';
import type { Translator } from '@/locales';
import type { Scenes } from '../scene';

async function openSyncStatus(app: AppDriver, t: Translator): Promise<void> {
  await app.selectTab('more');
  await app.press(new RegExp(`^${t('sync.title')}`));
}

export const scenes: Scenes = {
  async 'sync status'({ backend, openApp, capture, t }) {
    const syncedApp = await openApp();
    await openSyncStatus(syncedApp, t);
    await syncedApp.waitForText(t('sync.review.allClear'));
    await capture('synced');

    await seedOrdersForReview(backend);
    const app = await openApp({ prepare: (store) => seedRejectedSale(backend, store) });
    await app.waitForText(t('sale.banners.rejected', { count: 1 }));
    await capture('rejected-banner');
    await app.press(t('sale.banners.view'));
    await app.waitForText(t('sync.flags.price_changed'));
    await capture('problems');
    await app.press(new RegExp(`^${t('sync.kinds.orderPayment')} R.*Jonas`));
    await capture('rejected-entry');
    await app.press(t('sync.entries.discard'));
    await capture('discard');

    const failingApp = await openApp({ beforeLoad: (driver) => driver.failRequests('/shop-sync') });
    await openSyncStatus(failingApp, t);
    await failingApp.waitForText(t('common.loadFailed'));
    await capture('error');

    const offlineApp = await openApp({
      async prepare(store) {
        for (const quantity of [2, 1, 4]) {
          await fillCart(store, quantity);
          backend.gateway.setNetworkState('refused');
          await store.dispatch(payCash(5000));
        }
      },
    });
    await openSyncStatus(offlineApp, t);
    await offlineApp.waitForText(t('sync.summary.offlineHint'));
    await capture('offline');
  },
};
