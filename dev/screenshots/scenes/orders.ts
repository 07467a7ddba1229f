import { recordOpeningFloat } from '@/core/cash-book/movements';
import { payCash } from '@/core/checkout/commit-payment';
import type { AppDriver } from '@/dev/browser/app-driver';
import { fillCart } from '@/dev/seed/cart';
import { buildOrder, buildPaidOrder, findCatalogueItem } from '@/dev/seed/orders';
import { EVENT_SLUGS } from '@/dev/simulators/shop';
import { type Payment, submitOrderEndpoint, type Ticket } from '@/domain/api/orders';
import { importOrders } from '@/server/src/online-orders/import-orders';
import { syncShopOrder } from '@/server/src/shop-orders/sync';
import type { SceneContext, Scenes } from '../scene';

const GIROCARD: Payment = {
  method: 'card_terminal',
  cardType: 'debit',
  terminal: {
    terminalId: '52500001',
    receiptNumber: '0042',
    traceNumber: '000123',
    authorisationCode: '731904',
    cardName: 'girocard',
    cardLastDigits: '4711',
  },
};

async function seedMuellerOrders({ backend, language }: SceneContext): Promise<void> {
  const { shop, organisation, context } = backend;
  const eventSlug = EVENT_SLUGS.concert;
  shop.sellOnline({ eventSlug, buyerName: 'Lena Mueller', isPaid: false });
  shop.sellOnline({
    eventSlug,
    buyerName: 'Jörg Müller-Weiss',
    email: 'jmw@example.org',
    ticketCount: 2,
  });

  const device = await organisation.signInDevice();
  const item = findCatalogueItem(await organisation.syncCatalogue());
  async function sell(tickets: Partial<Ticket>[], payment?: Payment): Promise<Ticket[]> {
    const priceCategoryName = item.priceCategory.name[language];
    const order = buildOrder(
      item,
      tickets.map((ticket) => ({ ...ticket, priceCategoryName })),
    );
    const body = buildPaidOrder(
      device,
      { ...order, eventTitle: item.event.title[language] },
      payment,
    );
    await device.call(submitOrderEndpoint, { body });
    await syncShopOrder(context, order.id, 10_000);
    return order.tickets;
  }
  await sell([{ holderName: 'Paul Müller' }], GIROCARD);
  const tickets = await sell([
    { holderName: 'Anna Müller', holderEmail: 'anna.mueller@example.org' },
    { holderName: 'Ben Müller' },
  ]);
  tickets.slice(1).forEach(({ code }) => shop.checkIn(code));
  await importOrders(context, organisation.id);
}

async function openOrders(context: SceneContext, hasSale = false): Promise<AppDriver> {
  const app = await context.openApp({
    async prepare(store) {
      await store.dispatch(recordOpeningFloat(20_000));
      if (!hasSale) return;
      await fillCart(store, 2);
      await store.dispatch(payCash(3000));
    },
  });
  await app.selectTab('orders');
  return app;
}

async function openOrder(
  app: AppDriver,
  { t, isTablet }: SceneContext,
  name: RegExp,
): Promise<void> {
  if (!isTablet && (await app.getControl(t('common.back')).isVisible()))
    await app.press(t('common.back'));
  await app.press(name);
  await app.page.getByRole('heading', { name }).waitFor();
}

export const scenes: Scenes = {
  async search(context) {
    const { capture, t } = context;
    await seedMuellerOrders(context);
    const app = await openOrders(context);
    await app.waitForText(t('orders.search.noSales'));
    await capture('no-sales');
    await app.press(t('orders.search.scan'));
    await capture('scan');
    await app.press(t('common.cancel'));
    await app.fill(t('orders.search.label'), 'Schmidtke');
    await app.waitForText(t('orders.search.noResultHint'));
    await capture('no-result');
    await app.fill(t('orders.search.label'), 'mueller');
    await app.waitForText('Lena Mueller');
    await capture('results');

    await openOrder(app, context, /Jörg/);
    await capture('will-call');
    await openOrder(app, context, /Lena/);
    await capture('unpaid');
    await openOrder(app, context, /Anna/);
    await capture('detail');
    await app.press(t('orders.cancel.action'));
    await app.press(t('orders.cancel.reasons.buyer'));
    await capture('cancel');
    await app.press(/^.*Ben Müller · /);
    await app.press(/12[.,]50.*stornieren|refund €12\.50/);
    await app.waitForText(t('orders.cancel.payOut.cash'));
    await capture('cancelled');
    await app.press(t('common.done'));
    await app.getControl(new RegExp(t('orders.buyerData.erase'))).scrollIntoViewIfNeeded();
    await capture('reversal');
    await app.press(new RegExp(t('orders.buyerData.erase')));
    await capture('erase');
    await app.press(t('orders.buyerData.eraseConfirm'));
    await app.waitForText(t('orders.buyerData.erased'));

    await openOrder(app, context, /Paul/);
    await app.press(t('orders.cancel.action'));
    await app.press(t('orders.cancel.reasons.mistake'));
    await app.press(/12[.,]50.*stornieren|refund €12\.50/);
    await app.waitForText(t('orders.cancel.payOut.card_terminal'));
    await app.press(t('common.close'));
    await app.getControl(t('orders.refund.record')).waitFor();
    await capture('refund-due');
    if (context.isTablet) return;
    await app.press(t('common.back'));
    await app.waitForText(t('orders.refund.dueCount', { count: 1 }));
    await capture('refund-due-list');
  },

  async 'order states'(context) {
    const { openApp, capture, t, isTablet } = context;
    await seedMuellerOrders(context);
    const app = await openApp({ role: 'cashier' });
    await app.selectTab('orders');
    await app.fill(t('orders.search.label'), 'mueller');
    await openOrder(app, context, /Anna/);
    await capture('without-cancel-right');

    if (!isTablet) await app.press(t('common.back'));
    await app.failRequests('/orders/');
    await app.press(/Lena/);
    await app.waitForText(t('common.loadFailed'));
    await capture('detail-error');
    if (!isTablet) await app.press(t('common.back'));
    await app.stallRequests('/orders/');
    await app.press(/Jörg/);
    await capture('detail-loading');
  },

  async 'lost reply and printer fault'(context) {
    const { backend, capture, t } = context;
    const app = await openOrders(context, true);
    await app.press(/R\d+-\d+/);
    await app.page.route('**/cancel', async (route) => {
      await route.fetch();
      await route.abort();
    });
    await app.press(t('orders.cancel.action'));
    await app.press(t('orders.cancel.reasons.mistake'));
    await app.press(/25[.,]00.*stornieren|refund €25\.00/);
    await app.waitForText(t('errors.network_error'));
    await capture('cancel-failed');
    await app.press(t('orders.cancel.keep'));
    await app.press(t('orders.payOut.action'));
    await capture('pay-out');
    await app.press(t('orders.payOut.later'));

    await backend.printer.setFault('paper_out');
    await app.press(t('orders.print.reprintReceipt'));
    await app.waitForText(t('printing.faults.paper_out'));
    await capture('print-failed');
  },

  async 'without the server'(context) {
    const { backend, capture, t, isTablet } = context;
    const app = await openOrders(context, true);
    await app.waitForText(t('orders.search.recentSales'));
    await capture('recent-sales');
    await app.failRequests('/orders');
    await app.fill(t('orders.search.label'), 'Weber');
    await app.waitForText(t('common.loadFailed'));
    await capture('error');
    await app.stallRequests('/orders');
    await app.fill(t('orders.search.label'), 'Becker');
    await app.page.getByText(t('common.loadFailed')).first().waitFor({ state: 'hidden' });
    await capture('loading');

    await app.fill(t('orders.search.label'), '');
    backend.gateway.setNetworkState('refused');
    await app.waitForText(t('orders.search.offline'));
    await capture('offline');
    if (!isTablet) await app.press(/R\d+-\d+/);
    await app.press(t('orders.print.reprintTickets'));
    await app.waitForText(t('orders.print.ticketsQueued', { count: 2 }));
    await capture('offline-reprint');
  },
};
