import { recordOpeningFloat } from '@/core/cash-book/movements';
import type { AppDriver } from '@/dev/browser/app-driver';
import { matchStart } from '@/dev/screenshots/match-start';
import type { SceneContext, Scenes } from '@/dev/screenshots/scene';
import { createArenaLayout } from '@/dev/seed/arena-layout';
import { addSeatedEvent } from '@/dev/seed/seated-event';
import { EVENT_SLUGS } from '@/dev/simulators/shop';
import { seedOnlineSales } from '@/dev/simulators/shop/venue/online-sales';

const OPERA = /Magic Flute|Zauberflöte/;

async function openEvent({ openApp }: SceneContext, title: RegExp): Promise<AppDriver> {
  const app = await openApp({ prepare: (store) => store.dispatch(recordOpeningFloat(20_000)) });
  await app.press(title);
  return app;
}

async function openSeatPlan(app: AppDriver, { t }: SceneContext): Promise<void> {
  await app.press(t('sale.tiles.seatPlan'));
  await app.getControl(t('seats.plan.zoomIn')).waitFor();
}

async function holdBestSeats(app: AppDriver, { t }: SceneContext): Promise<void> {
  await app.press(t('seats.best.title'));
  await app.press(t('seats.best.hold', { count: 2 }));
  await app.waitForText(new RegExp(t('seats.hold.countdown', { time: '\\d+:\\d+' })));
}

export const scenes: Scenes = {
  async 'seat plan'(context) {
    const { backend, capture, t } = context;
    seedOnlineSales(backend.shop, Date.now());
    const app = await openEvent(context, OPERA);
    await openSeatPlan(app, context);
    await capture('seat-plan');

    await app.press(/^(Stalls|Parkett) /);
    await app.press(t('seats.best.title'));
    await capture('best-seats');
    await app.press(t('common.cancel'));
    await app.press(t('seats.plan.allCategories'));
    await holdBestSeats(app, context);
    await capture('seats-selected');

    await app.press(matchStart(t('seats.price.change', { seat: '.*', price: '.*' })));
    await capture('seat-price');
    await app.press(/Reduced|Ermäßigt/);

    await app.press(t('seats.plan.showList'));
    await app.press(/^(Stalls|Parkett) · (Row|Reihe) B/);
    await capture('seat-list');
    await app.press(t('seats.plan.showMap'));

    const heldSeatGuids = backend.shop
      .listHolds({ eventSlug: EVENT_SLUGS.opera })
      .flatMap(({ seat }) => seat?.seat_guid ?? []);
    backend.shop.expireHolds();
    backend.shop.sellOnline({ eventSlug: EVENT_SLUGS.opera, seatGuids: heldSeatGuids.slice(-1) });
    await app.press(t('sale.payment.cash'));
    await app.waitForText(t('seats.notice.takenTitle'));
    await capture('seat-taken');
    await app.press(t('seats.notice.dismiss'));

    backend.gateway.setNetworkState('refused');
    await app.waitForText(t('seats.plan.offlineTitle'));
    await capture('seat-plan-offline');
  },

  async personalise(context) {
    const { capture, t } = context;
    const app = await openEvent(context, OPERA);
    await openSeatPlan(app, context);
    await holdBestSeats(app, context);
    const showCart = app.getControl(matchStart(t('sale.cart.expand', { summary: '' })));
    if (await showCart.isVisible()) await showCart.click();
    await app.press(t('sale.cart.personalise'));
    await app.fill(t('seats.personalise.optionalName'), 'Anna von der Heide');
    await app.fill(t('seats.personalise.email'), 'anna@example');
    await app.press(t('common.save'));
    await capture('personalise-invalid');

    await app.press(matchStart(t('seats.personalise.sameForAll')));
    await app.fill(t('seats.personalise.optionalName'), 'Jürgen Müller');
    await capture('personalise-same-for-all');
    await app.press(t('common.back'));
    await app.waitForText(t('common.discard.title'));
    await capture('personalise-discard');
  },

  async 'empty plan'(context) {
    const { backend, capture, t } = context;
    const { planId } = addSeatedEvent(backend.shop, 'Open Air Gala', createArenaLayout(100));
    backend.shop.replaceSeatingPlan(planId, createArenaLayout(0));
    await backend.organisation.syncCatalogue();
    const app = await openEvent(context, /Open Air Gala/);
    await app.press(t('sale.tiles.seatPlan'));
    await app.waitForText(t('seats.plan.emptyTitle'));
    await capture('seat-plan-empty');
  },

  async 'large plan and load states'(context) {
    const { backend, capture, t } = context;
    addSeatedEvent(backend.shop, 'Open Air Gala', createArenaLayout(20_000));
    await backend.organisation.syncCatalogue();
    const app = await openEvent(context, /Open Air Gala/);
    await app.failRequests('/time-slots');
    await app.press(t('sale.tiles.seatPlan'));
    await app.waitForText(t('seats.plan.loadFailed'));
    await capture('seat-plan-error');

    await app.page.unrouteAll();
    backend.shop.setDelay(4000);
    await app.press(t('common.retry'));
    await capture('seat-plan-loading');
    await app.waitForText(t('seats.plan.staleTitle'));
    await capture('seat-plan-20000-seats');
    backend.shop.setDelay(0);
    await holdBestSeats(app, context);
    await capture('seat-plan-20000-seats-zoomed');
  },
};
