import { payCash } from '@/core/checkout/commit-payment';
import { matchStart } from '@/dev/screenshots/match-start';
import { fillCart } from '@/dev/seed/cart';
import { seedOrdersForReview, seedRejectedSale } from '@/dev/seed/sync-problems';
import { openMoreRows, playUnavailableStates } from '../office-steps';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async 'sync status'({ backend, openApp, capture, t }) {
    const syncedApp = await openApp();
    await openMoreRows(syncedApp, t('sync.title'));
    await syncedApp.waitForText(t('sync.review.allClear'));
    await capture('synced');

    await seedOrdersForReview(backend);
    const app = await openApp({ prepare: (store) => seedRejectedSale(backend, store) });
    await app.waitForText(t('sale.banners.rejected', { count: 1 }));
    await capture('rejected-banner');
    await app.press(t('sale.banners.view'));
    await app.waitForText(t('sync.flags.price_changed'));
    await capture('problems');
    await app.press(matchStart(`${t('sync.kinds.orderPayment')} R.*Jonas`));
    await capture('rejected-entry');
    await app.press(t('sync.entries.discard'));
    await capture('discard');

    const offlineApp = await openApp({
      async prepare(store) {
        for (const quantity of [2, 1, 4]) {
          await fillCart(store, quantity);
          backend.gateway.setNetworkState('refused');
          await store.dispatch(payCash(5000));
        }
      },
    });
    await openMoreRows(offlineApp, t('sync.title'));
    await offlineApp.waitForText(t('sync.summary.waiting', { count: 3, formattedCount: '3' }));
    await capture('offline');

    await offlineApp.failRequests('/orders');
    backend.gateway.setNetworkState('connected');
    await offlineApp.page.reload();
    await offlineApp.waitForText(t('sale.banners.syncingHint'));
    await capture('backlog-banner');
  },

  unavailable: (context) =>
    playUnavailableStates(context, async ({ blockRequests, captureState }) => {
      const app = await context.openApp();
      await blockRequests(app, '/shop-sync');
      await openMoreRows(app, context.t('sync.title'));
      await captureState(app, 'status');
    }),
};
