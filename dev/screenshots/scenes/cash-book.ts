import { pairTerminal } from '@/core/card/settings';
import { recordOpeningFloat } from '@/core/cash-book/movements';
import type { ApiDevice } from '@/dev/backend/api-device';
import type { AppDriver } from '@/dev/browser/app-driver';
import type { SeededBackend } from '@/dev/browser/open-app';
import type { SceneContext, Scenes } from '@/dev/screenshots/scene';
import { sendCashMovement, sendDayClose, sendFloat } from '@/dev/seed/cash-book';
import { buildOrder, buildPaidOrder, findCatalogueItem } from '@/dev/seed/orders';
import { endBindingEndpoint } from '@/domain/api/administration';
import { type Payment, submitOrderEndpoint } from '@/domain/api/orders';
import { formatCompactCents } from '@/domain/money';
import { playUnavailableStates, pressText } from '../office-steps';

const HOUR_MS = 3_600_000;
const SALES_PER_HOUR = [1, 2, 4, 2, 1, 3, 6, 3];
const PAYMENTS: (Payment | undefined)[] = [
  undefined,
  { method: 'card_external', cardType: 'debit' },
  undefined,
  undefined,
  { method: 'card_external', cardType: 'credit' },
];

function getPastTime(hourCount: number): string {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}

async function seedSales(backend: SeededBackend, devices: ApiDevice[]): Promise<void> {
  const catalogue = await backend.organisation.syncCatalogue();
  const items = [{}, {}, { eventTitle: 'Jazz Night', categoryName: 'Standing' }].map((query) =>
    findCatalogueItem(catalogue, query),
  );
  const hoursAgo = SALES_PER_HOUR.flatMap((saleCount, index) =>
    Array.from({ length: saleCount }, () => SALES_PER_HOUR.length - 1 - index),
  );
  for (const [index, hourCount] of hoursAgo.entries()) {
    const device = devices[index % 3 === 0 ? 1 : 0];
    const item = items[index % items.length];
    if (!device || !item) return;
    const order = buildOrder(item, 1 + (index % 4));
    const paidOrder = buildPaidOrder(device, order, PAYMENTS[index % PAYMENTS.length]);
    const paidAt = getPastTime(hourCount);
    await device.call(submitOrderEndpoint, { body: { ...paidOrder, startedAt: paidAt, paidAt } });
  }
}

/** Two closed days and a busy open one. Resolves to their register, which is free again. */
async function seedTrading(backend: SeededBackend): Promise<string> {
  const manager = await backend.organisation.signInDevice({
    registerId: backend.organisation.register.id,
  });
  for (const [hourCount, countedCents] of [
    [56, 20_000],
    [32, 19_500],
  ] as const) {
    await sendFloat(manager, 20_000, getPastTime(hourCount));
    await sendDayClose(manager, countedCents);
  }
  await sendFloat(manager, 20_000, getPastTime(SALES_PER_HOUR.length));
  const cashier = await manager.signInCashier(backend.organisation.cashiers.cashier);
  await seedSales(backend, [manager, cashier]);
  await sendCashMovement(cashier, { amountCents: 5000 });
  await manager.call(endBindingEndpoint, { params: { id: manager.binding.id } });
  return manager.registerId;
}

async function takeOutCash(app: AppDriver, { t }: SceneContext): Promise<void> {
  await app.press(t('cashBook.entryTypes.cash_out'));
  await app.fill(t('cashBook.movement.amount'), '20');
  await app.fill(t('cashBook.movement.reason'), t('cashBook.movement.placeholders.cash_out'));
  await app.press(/20[.,]00/);
  await app.press(t('common.close'));
}

async function openDayWithFloat(context: SceneContext): Promise<AppDriver> {
  const { openApp, t, language } = context;
  const app = await openApp();
  await app.selectTab('cashBook');
  await app.press(t('cashBook.closed.action'));
  await app.press(formatCompactCents(20_000, language));
  await context.capture('opening-float');
  await app.press(t('cashBook.float.submit'));
  await app.waitForText(t('cashBook.balance'));
  return app;
}

export const scenes: Scenes = {
  async 'trading day'({ backend, openApp, capture, t, language, isTablet }) {
    const app = await openApp({ registerId: await seedTrading(backend) });
    await app.selectTab('cashBook');
    await app.waitForText(t('cashBook.balance'));
    if (!isTablet) {
      await capture('cash-book');
      await app.press(t('cashBook.takings'));
    }
    await app.waitForText(t('cashBook.report.byPayment'));
    await capture('takings');
    if (!isTablet) await app.press(t('common.back'));

    await app.press(t('cashBook.close.title'));
    for (const [valueCents, count] of [
      [5000, 7],
      [2000, 12],
      [500, 5],
      [200, 12],
    ] as const) {
      const value = formatCompactCents(valueCents, language);
      await app.fill(t('cashBook.close.countOf', { value }), String(count));
    }
    await capture('day-close-count');
    await app.press(t('cashBook.close.submit'));
    await capture('day-close-confirm');
    await app.press(t('cashBook.close.confirm'));
    await app.waitForText(t('cashBook.report.closedTitle'));
    await capture('day-closed');

    await app.press(t('cashBook.report.entries'));
    await app.waitForText(t('cashBook.entryTypes.day_close'));
    await capture('day-entries');
    await app.press(t('common.back'));
    await app.press(t('common.done'));
    await app.waitForText(t('cashBook.pastDays'));
    await capture('no-open-day');
    await app.press(t('cashBook.pastDays'));
    await app.waitForText(t('cashBook.days.balanced'));
    if (isTablet) await app.waitForText(t('cashBook.report.byPayment'));
    await capture('past-days');
  },

  async 'cash out and offline'(context) {
    const { backend, capture, t } = context;
    const app = await openDayWithFloat(context);
    await app.press(t('cashBook.entryTypes.cash_in'));
    await app.fill(t('cashBook.movement.amount'), '1.250');
    await capture('cash-in-ambiguous');
    await app.press(t('common.back'));
    await app.press(t('cashBook.entryTypes.cash_out'));
    await app.fill(t('cashBook.movement.amount'), '250');
    await app.press(/250[.,]00/);
    await app.waitForText(t('cashBook.movement.reasonRequired'));
    await capture('cash-out-invalid');
    await app.press(t('common.back'));
    await app.press(t('common.discard.confirm'));
    await app.press(t('cashBook.pastDays'));
    await app.waitForText(t('cashBook.days.emptyTitle'));
    await capture('past-days-empty');
    await app.press(t('common.back'));

    backend.gateway.setNetworkState('refused');
    await takeOutCash(app, context);
    await app.waitForText(t('cashBook.offline.message'));
    await capture('cash-book-offline');
    await app.press(t('cashBook.close.title'));
    await app.press(t('cashBook.close.modes.amount'));
    await app.fill(t('cashBook.close.countedAmount'), '180');
    await capture('day-close-blocked');
  },

  async 'fiscal outage'(context) {
    const { backend, capture, t } = context;
    const app = await openDayWithFloat(context);
    backend.fiscal.setFaults({ refusal: 'The charge item case is not supported.' });
    await takeOutCash(app, context);
    await app.press(t('cashBook.close.title'));
    await app.press(new RegExp(t('cashBook.close.blockers.refused', { count: 1 })));
    await app.waitForText(t('fiscal.refused.resend'));
    await capture('fiscal-refused');
    await app.press(/R1-000002/);
    await capture('fiscal-document-refusal');
    await app.press(t('common.cancel'));

    backend.fiscal.setFaults({ refusal: null, isTseDown: true });
    await app.press(t('fiscal.refused.resend'));
    await app.press(t('common.close'));
    await app.waitForText(t('fiscal.outages.ongoing'));
    await capture('fiscal-tse-failure');
    backend.fiscal.setFaults({ isTseDown: false });
    await app.press(t('fiscal.check'));
    await app.waitForText(t('fiscal.states.operational'));
    await capture('fiscal-operational');
    await app.press(new RegExp(t('fiscal.outages.kinds.tse_failure')));
    await capture('fiscal-outage-details');
    await app.press(t('common.close'));
    await app.getControl(t('fiscal.notification.share')).scrollIntoViewIfNeeded();
    await capture('fiscal-notification');
  },

  async unavailable(context) {
    const { backend, openApp, t } = context;
    await playUnavailableStates(context, async ({ blockRequests, captureState }) => {
      for (const name of ['report', 'entries']) {
        const device = await backend.organisation.signInDevice();
        await sendFloat(device, 20_000);
        const { day } = await sendDayClose(device);
        await device.call(endBindingEndpoint, { params: { id: device.binding.id } });
        const app = await openApp({ registerId: device.registerId });
        await blockRequests(app, `/business-days/${day.id}/${name}`);
        await app.selectTab('cashBook');
        await pressText(app, t('cashBook.days.balanced'));
        if (name === 'entries') await app.press(t('cashBook.report.entries'));
        await captureState(app, `day-${name}`);
      }

      const newApp = await openApp({
        async beforeLoad(loadingApp) {
          await loadingApp.page.addInitScript("localStorage.removeItem('persist:cashBook')");
          await blockRequests(loadingApp, '/cash-book');
        },
      });
      await newApp.selectTab('cashBook');
      await captureState(newApp, 'cash-book');
    });
  },

  async outdated(context) {
    const { openApp, capture, t } = context;
    await playUnavailableStates(context, async ({ blockRequests, captureState }) => {
      const app = await openApp({ prepare: (store) => store.dispatch(recordOpeningFloat(20_000)) });
      await app.selectTab('cashBook');
      await blockRequests(app, '/business-days');
      await app.press(t('cashBook.pastDays'));
      await captureState(app, 'past-days');
    });
    const app = await openApp({
      prepare: (store) => store.dispatch(recordOpeningFloat(20_000)),
      beforeLoad: (loadingApp) => loadingApp.failRequests('/cash-book'),
    });
    await app.selectTab('cashBook');
    await app.waitForText(t('cashBook.outdated'));
    await capture('cash-book-outdated');
  },

  async 'failed day close'({ backend, openApp, capture, t }) {
    const app = await openApp({
      async prepare(store) {
        await store.dispatch(pairTerminal(backend.cardTerminal.settings));
        await store.dispatch(recordOpeningFloat(20_000));
      },
    });
    backend.cardTerminal.setBehaviour({ isOffline: true });
    await app.selectTab('cashBook');
    await app.press(t('cashBook.close.title'));
    await app.press(t('cashBook.close.submit'));
    await app.press(t('cashBook.close.confirm'));
    await app.waitForText(t('cashBook.close.skipTerminal'));
    await capture('day-close-terminal-failed');

    await app.failRequests('/day-closes');
    await app.press(t('cashBook.close.skipTerminal'));
    await app.waitForText(t('errors.internal_error'));
    await capture('day-close-failed');

    backend.cardTerminal.setBehaviour({ isOffline: false });
    await app.stallRequests('/day-closes');
    await app.press(t('cashBook.close.confirm'));
    await capture('day-close-busy');
  },
};
