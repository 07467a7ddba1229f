import { recordOpeningFloat } from '@/core/cash-book/movements';
import { refreshCatalogue } from '@/core/catalogue/poll';
import type { NodeStore } from '@/dev/backend/node-store';
import { EVENT_SLUGS } from '@/dev/simulators/shop/venue/events';
import { seedOnlineSales } from '@/dev/simulators/shop/venue/online-sales';
import { formatCents, formatCompactCents } from '@/domain/money';
import { matchStart } from '../match-start';
import type { SceneContext, Scenes } from '../scene';

const NAMES = {
  en: {
    museum: /^Light and Shadow/,
    opera: /^The Magic Flute/,
    concert: /^Jazz Night/,
    freeTile: /Under 6/,
    balconyTile: /^Balcony · Adult/,
    adult: 'Adult',
    reduced: 'Reduced',
  },
  de: {
    museum: /^Licht und Schatten/,
    opera: /^Die Zauberflöte/,
    concert: /^Jazznacht/,
    freeTile: /Unter 6/,
    balconyTile: /^Rang · Erwachsene/,
    adult: 'Erwachsene',
    reduced: 'Ermäßigt',
  },
};

async function openDay(store: NodeStore): Promise<void> {
  await store.dispatch(recordOpeningFloat(20_000));
  await store.dispatch(refreshCatalogue());
}

type Labels = (typeof NAMES)['en'] &
  Record<'adultTile' | 'reducedTile' | 'addTwenty', string> &
  Record<'quickTender' | 'lastSale' | 'showCart' | 'hideCart' | 'day', RegExp>;

/** The accessible names of the controls that the scenes press. */
function getLabels({ t, language }: SceneContext): Labels {
  const names = NAMES[language];
  const getTile = (name: string, priceCents: number): string =>
    t('sale.tiles.add', { name, price: formatCents(priceCents, language) });

  return {
    ...names,
    adultTile: getTile(names.adult, 1250),
    reducedTile: getTile(names.reduced, 800),
    quickTender: new RegExp(`^${t('sale.payment.payWith', { amount: '.+' })}$`),
    addTwenty: t('sale.cash.addNote', { amount: formatCompactCents(2000, language) }),
    lastSale: matchStart(t('sale.lastSale.title', { number: '' })),
    showCart: matchStart(t('sale.cart.expand', { summary: '' })),
    hideCart: matchStart(t('sale.cart.collapse', { summary: '' })),
    day: matchStart(t('sale.slots.dayButton', { day: '' })),
  };
}

export const scenes: Scenes = {
  async 'cash sale'(context) {
    const { backend, openApp, capture, t, isTablet } = context;
    const labels = getLabels(context);
    seedOnlineSales(backend.shop, Date.now());
    await backend.organisation.syncCatalogue();
    const app = await openApp({ prepare: openDay });
    await app.getControl(labels.museum).waitFor();
    await capture('events');

    await app.press(labels.museum);
    await app.getControl(labels.adultTile).waitFor();
    await capture('empty-cart');
    await app.press(labels.adultTile);
    await app.press(labels.adultTile);
    await app.press(labels.reducedTile);
    await capture('cart');
    if (!isTablet) {
      await app.press(labels.showCart);
      await capture('cart-expanded');
      await app.press(labels.hideCart);
    }

    await app.press(t('sale.payment.cash'));
    await app.press(labels.addTwenty);
    await capture('cash-too-low');
    await app.press(labels.addTwenty);
    await capture('cash');
    await app.press(t('common.confirm'));
    await app.getControl(labels.lastSale).waitFor();
    await capture('last-sale');
    await app.press(labels.lastSale);
    await app.waitForText(t('sale.result.receipt.printed'));
    await capture('result');

    await app.press(t('sale.reprint.title'));
    await capture('reprint');
    await app.press(t('common.cancel'));

    await app.press(t('sale.result.nextSale'));
    await app.press(labels.adultTile);
    await app.press(t('sale.tiles.quantity', { name: labels.adult, quantity: 1 }));
    await app.fill(t('sale.quantity.label'), '400');
    await app.press(t('sale.quantity.submit'));
    await capture('quantity-over-capacity');
    await app.press(t('common.cancel'));
    await app.press(t('sale.payment.externalCard'));
    await app.waitForText(t('sale.payment.debit'));
    await capture('external-card');
  },

  async outages(context) {
    const { backend, openApp, capture, t } = context;
    const labels = getLabels(context);
    const app = await openApp();
    await app.waitForText(t('sale.banners.floatTitle'));
    await capture('float-prompt');
    await app.press(labels.opera);
    await app.waitForText(t('sale.tiles.seatPlan'));
    await capture('seated-event');
    await app.press(labels.balconyTile);
    await app.getControl(t('seats.plan.zoomIn')).waitFor();
    await capture('seat-category');
    await app.press(t('common.back'));
    await app.press(t('common.back'));

    await app.press(labels.museum);
    await app.press(labels.day);
    await capture('day-picker');
    await app.press(t('common.tomorrow'));
    await app.press(labels.adultTile);
    backend.gateway.setNetworkState('silent');
    await app.press(labels.quickTender);
    await capture('busy');
    await app.getControl(labels.lastSale).waitFor();
    await app.press(labels.adultTile);
    await app.press(labels.adultTile);
    await capture('offline');
    await app.press(t('sale.payment.externalCard'));
    await capture('offline-card-refused');
    await app.press(t('common.close'));

    await backend.printer.setFault('paper_out');
    await app.press(labels.quickTender);
    await app.waitForText(t('sale.result.tseFailure'));
    await app.waitForText(t('sale.result.receipt.failed'));
    await capture('result-needs-attention');
  },

  async 'changes in the shop'(context) {
    const { backend, openApp, capture, t } = context;
    const labels = getLabels(context);
    backend.shop.fillSlotOnline({ eventSlug: EVENT_SLUGS.concert });
    await backend.organisation.syncCatalogue();
    const app = await openApp({ prepare: openDay });
    await app.press(labels.museum);
    await app.press(labels.freeTile);
    await capture('free-tickets');
    await app.press(labels.day);
    await app.press(t('common.tomorrow'));
    await app.waitForText(new RegExp(t('sale.slots.move', { time: '.+' })));
    await capture('other-slot');
    await app.press(t('common.back'));
    await app.press(labels.concert);
    await app.waitForText(t('sale.events.otherCartTitle'));
    await capture('other-cart');
    await app.press(t('sale.events.otherCartConfirm'));
    await capture('sold-out');

    backend.shop.deleteEvent(EVENT_SLUGS.concert);
    await backend.organisation.syncCatalogue();
    await app.waitForText(t('sale.tiles.endedTitle'));
    await capture('event-withdrawn');
  },

  async 'order limit'({ backend: { shop, organisation }, openApp, capture, t }) {
    const date_from = new Date(Date.now() + 3_600_000).toISOString();
    shop.addEvent({ slug: 'tour', name: { en: 'Backstage' }, date_from });
    shop.addItem('tour', {
      name: { en: 'Club' },
      default_price: '9.00',
      vatRatePercent: 7,
      min_per_order: 10,
    });
    shop.addQuota('tour', { size: 40 });
    await organisation.syncCatalogue();
    const app = await openApp({ prepare: openDay });
    await app.press(/^Backstage/);
    await app.press(/Club/);
    await app.press(t('sale.payment.cash'));
    await app.waitForText(t('catalogue.orderLimits.below_minimum.title'));
    await capture('order-limit');
  },

  async 'without events'({ backend, openApp, capture, t }) {
    const dropCatalogue = (store: NodeStore): void => {
      store.stop();
      store.dependencies.storage.values.delete('persist:catalogue');
    };
    await openApp({
      prepare: dropCatalogue,
      beforeLoad: (app) => app.stallRequests('/availability'),
    });
    await capture('events-loading');
    const failingApp = await openApp({
      prepare: dropCatalogue,
      beforeLoad: (app) => app.failRequests('/availability'),
    });
    await failingApp.waitForText(t('common.loadFailed'));
    await capture('events-error');

    for (const slug of Object.values(EVENT_SLUGS)) backend.shop.deleteEvent(slug);
    await backend.organisation.syncCatalogue();
    const emptyApp = await openApp({ prepare: openDay });
    await emptyApp.waitForText(t('sale.events.emptyTitle'));
    await capture('events-empty');
  },
};
