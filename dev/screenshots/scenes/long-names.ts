/** A sale, its order and its admission, with names and amounts far longer than usual. */
import { recordOpeningFloat } from '@/core/cash-book/movements';
import { refreshCatalogue } from '@/core/catalogue/poll';
import type { AppDriver } from '@/dev/browser/app-driver';
import { addSeatedEvent } from '@/dev/seed/seated-event';
import { buildGreatHallLayout } from '@/dev/simulators/shop/venue/great-hall';
import { renameRegisterEndpoint, updateCashierEndpoint } from '@/domain/api/administration';
import { formatCents } from '@/domain/money';
import { shopLayoutSchema } from '@/domain/seating/shop-layout';
import { importOrders } from '@/server/src/online-orders/import-orders';
import { LONG_NAMES } from '../long-names';
import { matchStart } from '../match-start';
import type { SceneContext, Scenes } from '../scene';

const EVENT_SLUG = 'long-names';
const PASS_PRICE_CENTS = 124_950;

function addEvent({ backend: { shop } }: SceneContext): void {
  shop.addEvent({
    slug: EVENT_SLUG,
    name: { en: LONG_NAMES.eventTitle },
    location: { en: LONG_NAMES.venue },
    date_from: new Date().toISOString(),
    date_to: new Date(Date.now() + 3_600_000).toISOString(),
  });
  shop.addItem(EVENT_SLUG, {
    name: { en: LONG_NAMES.pass },
    description: { en: 'Zwei Erwachsene und bis zu fünf Kinder desselben Haushalts' },
    default_price: (PASS_PRICE_CENTS / 100).toFixed(2),
    vatRatePercent: 7,
  });
  shop.addItem(EVENT_SLUG, {
    name: { en: LONG_NAMES.companion },
    default_price: '119.00',
    vatRatePercent: 19,
  });
  shop.addQuota(EVENT_SLUG, { size: 125_000 });
}

async function openRegister({ backend, openApp }: SceneContext): Promise<AppDriver> {
  const { register, cashiers, signInDevice, syncCatalogue } = backend.organisation;
  const device = await signInDevice();
  await device.call(renameRegisterEndpoint, {
    params: { id: register.id },
    body: { name: 'Abendkasse Haupteingang Untergeschoss links' },
  });
  await device.call(updateCashierEndpoint, {
    params: { id: cashiers.manager.id },
    body: { name: 'Alexandra-Katharina Müller-Lüdenscheidt' },
  });
  await syncCatalogue();
  return openApp({
    registerId: register.id,
    async prepare(store) {
      await store.dispatch(recordOpeningFloat(20_000));
      await store.dispatch(refreshCatalogue());
    },
  });
}

export const scenes: Scenes = {
  async sale(context) {
    const { capture, t, language, isTablet } = context;
    addEvent(context);
    const app = await openRegister(context);
    await capture('events');
    await app.press(matchStart(LONG_NAMES.eventTitle));
    await app.press(new RegExp(LONG_NAMES.companion));
    const price = formatCents(PASS_PRICE_CENTS, language);
    await app.press(t('sale.tiles.add', { name: LONG_NAMES.pass, price }));
    await app.press(t('sale.tiles.quantity', { name: LONG_NAMES.pass, quantity: 1 }));
    await app.fill(t('sale.quantity.label'), '12');
    await app.press(t('sale.quantity.submit'));
    await capture('cart');
    if (!isTablet) {
      await app.press(matchStart(t('sale.cart.expand', { summary: '' })));
      await capture('cart-expanded');
    }

    await app.press(t('sale.payment.cash'));
    for (const digits of ['2', '00', '00', '00']) await app.press(digits);
    await capture('cash');
    await app.press(t('common.confirm'));
    const lastSale = matchStart(t('sale.lastSale.title', { number: '' }));
    await app.getControl(lastSale).waitFor();
    await capture('last-sale');
    await app.press(lastSale);
    await app.waitForText(t('sale.result.receipt.printed'));
    await capture('result');
    await app.press(t('sale.result.nextSale'));

    await app.selectTab('orders');
    await app.press(/R\d+-\d+/);
    await app.press(t('orders.cancel.action'));
    await capture('cancel');
  },

  async 'online order'(context) {
    const { backend, capture, t, isTablet } = context;
    addEvent(context);
    const { positions } = backend.shop.sellOnline({
      eventSlug: EVENT_SLUG,
      buyerName: LONG_NAMES.holder,
      email: LONG_NAMES.holderEmail,
      attendeeNames: [LONG_NAMES.holder],
    });
    const app = await openRegister(context);
    await importOrders(backend.context, backend.organisation.id);
    await app.selectTab('orders');
    await app.fill(t('orders.search.label'), 'Hohenlohe');
    await app.waitForText(LONG_NAMES.holder);
    if (!isTablet) {
      await capture('search');
      await app.press(new RegExp(LONG_NAMES.holder));
    }
    await app.waitForText(t('orders.ticket.toCollect'));
    await capture('order');
    if (!isTablet) await app.press(t('common.back'));

    const code = positions[0]?.secret ?? '';
    backend.shop.checkIn(code);
    await app.selectTab('entry');
    await app.press(new RegExp(LONG_NAMES.eventTitle));
    await app.scanCode(code);
    await app.waitForText(t('checkIn.outcomes.already_scanned.title'));
    await capture('scan-result');
  },

  async seats(context) {
    const { backend, capture, t } = context;
    const layout = shopLayoutSchema.parse(buildGreatHallLayout());
    const zones = layout.zones.map((zone, index) => ({
      ...zone,
      name: `${LONG_NAMES.zone} ${index + 1}`,
    }));
    addSeatedEvent(backend.shop, LONG_NAMES.eventTitle, { ...layout, zones });
    const app = await openRegister(context);
    await app.press(matchStart(LONG_NAMES.eventTitle));
    await app.press(t('sale.tiles.seatPlan'));
    await app.press(t('seats.best.title'));
    await app.press(t('seats.best.hold', { count: 2 }));
    await app.waitForText(new RegExp(t('seats.hold.countdown', { time: '\\d+:\\d+' })));
    await capture('seats');
  },
};
