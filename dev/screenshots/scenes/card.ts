import { payByCard } from '@/core/card/pay-by-card';
import { pairTerminal } from '@/core/card/settings';
import { recordOpeningFloat } from '@/core/cash-book/movements';
import { selectRecentSales } from '@/core/checkout/selectors';
import { selectPendingJobs } from '@/core/printing/selectors';
import { waitForState } from '@/core/wait-for-state';
import type { AppDriver } from '@/dev/browser/app-driver';
import { fillCart } from '@/dev/seed/cart';
import type { CardDecision } from '@/dev/simulators/card-terminal/state';
import { matchStart } from '../match-start';
import { openMoreRows, playUnavailableStates } from '../office-steps';
import type { SceneContext, Scenes } from '../scene';

function openCardCart({ backend, openApp }: SceneContext): Promise<AppDriver> {
  backend.cardTerminal.setBehaviour({ decision: 'wait' });
  return openApp({
    async prepare(store) {
      await store.dispatch(pairTerminal(backend.cardTerminal.settings));
      await store.dispatch(recordOpeningFloat(20_000));
      await fillCart(store, 2, { eventTitle: 'Jazz Night', priceCents: 2400 });
    },
  });
}

async function startPayment(app: AppDriver, { t }: SceneContext): Promise<void> {
  await app.press(t('sale.payment.card'));
  await app.waitForText(t('card.prompts.present_card'));
}

function decideTransaction({ backend }: SceneContext, decision: CardDecision): void {
  backend.cardTerminal.getWaitingTransaction()?.decide(decision);
}

/** Leaves the waiting transaction booked on a terminal that cannot repeat it. */
function approveAndDisconnect(context: SceneContext): void {
  context.backend.cardTerminal.setBehaviour({ isRepeatReceiptSupported: false });
  decideTransaction(context, 'approve_and_drop');
}

async function recordDebitBooking(app: AppDriver, { t }: SceneContext): Promise<void> {
  await app.press(t('card.unknown.record'));
  await app.press(t('card.finding.debit'));
  await app.fill(t('card.finding.reason'), '0978');
}

export const scenes: Scenes = {
  async payment(context) {
    const { backend, capture, t, isTablet } = context;
    const app = await openCardCart(context);
    await startPayment(app, context);
    await capture('waiting');
    await app.press(t('card.cancel.payment'));
    await app.waitForText(t('card.cancelled.payment'));
    await capture('cancelled');

    await startPayment(app, context);
    // The rail stays visible, so the outcome can arrive while another tab is shown.
    if (isTablet) await app.selectTab('orders');
    decideTransaction(context, 'decline');
    if (isTablet) await app.selectTab('sell');
    await app.waitForText(t('card.declined.payment'));
    await capture('declined');

    await startPayment(app, context);
    backend.cardTerminal.setBehaviour({ isOffline: true, isRepeatReceiptSupported: false });
    decideTransaction(context, 'approve_and_drop');
    await app.waitForText(t('card.unknown.bannerHint.payment'));
    await capture('timed-out');
    await app.press(t('card.unknown.details'));
    await capture('checking');
    backend.cardTerminal.setBehaviour({ isOffline: false });
    await app.waitForText(t('card.unknown.undecidableHint'));
    await capture('undecidable');
    await recordDebitBooking(app, context);
    await capture('manager-finding');
    await app.press(t('common.save'));

    await app.waitForText(t('card.email.prompt'));
    await capture('approved');
    await app.fill(t('card.email.address'), 'anna@buyer');
    await app.press(t('card.email.send'));
    await capture('email-invalid');
    await app.fill(t('card.email.address'), 'anna@buyer.example');
    await app.press(t('card.email.send'));
    await app.waitForText(t('card.email.queued'));
    await capture('email-queued');
  },

  async refund(context) {
    const { backend, openApp, capture, t, isTablet } = context;
    const app = await openApp({
      async prepare(store) {
        await store.dispatch(pairTerminal(backend.cardTerminal.settings));
        await store.dispatch(recordOpeningFloat(20_000));
        await fillCart(store, 2, { eventTitle: 'Jazz Night', priceCents: 2400 });
        await store.dispatch(payByCard());
        await store.dispatch(
          waitForState(
            (state) =>
              selectRecentSales(state)[0]?.printStep === 'done' &&
              selectPendingJobs(state).length === 0,
          ),
        );
      },
    });
    backend.cardTerminal.setBehaviour({ decision: 'wait' });
    await app.selectTab('orders');
    if (!isTablet) await app.press(/R\d+-\d+/);
    await app.press(t('orders.cancel.action'));
    await app.press(t('orders.cancel.reasons.mistake'));
    await app.press(/48[.,]00.*stornieren|refund €48\.00/);
    await app.waitForText(t('card.prompts.present_card'));
    await capture('refund-waiting');
    decideTransaction(context, 'decline');
    await app.waitForText(t('card.declined.refund'));
    await capture('refund-declined');

    await app.press(t('common.close'));
    await app.press(/48[.,]00.*Karte|€48\.00 to the card/);
    await app.waitForText(t('card.prompts.present_card'));
    approveAndDisconnect(context);
    await app.waitForText(t('card.unknown.undecidableHint'));
    await capture('refund-undecidable');
    await app.press(t('common.close'));
    await capture('refund-outcome-open');
    await app.press(t('card.unknown.checking'));
    await recordDebitBooking(app, context);
    await app.press(t('common.save'));
    await app.getControl(t('card.unknown.checking')).waitFor({ state: 'hidden' });
    await capture('refund-done');
  },

  async 'day close with an open outcome'(context) {
    const { capture, t, isTablet } = context;
    const app = await openCardCart(context);
    await startPayment(app, context);
    approveAndDisconnect(context);
    await app.waitForText(t('card.unknown.bannerHint.payment'));
    await app.selectTab('more');
    await app.press(matchStart(t('accounts.settings.title')));
    await app.press(matchStart(t('card.settings.title')));
    await app.waitForText(t('card.settings.test'));
    await capture('open-outcome-settings');
    if (!isTablet) {
      await app.press(t('common.back'));
      await app.press(t('common.back'));
    }

    await app.selectTab('cashBook');
    await app.press(t('cashBook.close.title'));
    await app.waitForText(t('cashBook.close.blockedTitle'));
    await capture('open-outcome-blocked');
    await app.press(new RegExp(t('cashBook.close.blockers.card_outcome')));
    await app.waitForText(t('card.unknown.undecidableHint'));
    await capture('open-outcome-details');
    await recordDebitBooking(app, context);
    await app.press(t('common.save'));
    await app.press(t('cashBook.close.submit'));
    await capture('open-outcome-confirm');
  },

  async settings({ backend, openApp, capture, t }) {
    const { host, port, password } = backend.cardTerminal.settings;
    const app = await openApp();
    await app.selectTab('more');
    await app.press(matchStart(t('accounts.settings.title')));
    await app.press(matchStart(t('card.settings.title')));
    await app.waitForText(t('card.settings.emptyTitle'));
    await capture('not-paired');
    await app.press(t('card.settings.pair'));
    await app.fill(t('printing.address.host'), ` ${host} : ${port}`);
    await app.fill(t('card.settings.password'), '000000');
    await app.press(t('card.settings.pairSubmit'));
    await app.waitForText(t('card.reasons.terminal_error'));
    await capture('pairing-refused');
    await app.fill(t('card.settings.password'), password);
    await app.press(t('card.settings.pairSubmit'));
    await app.waitForText(t('card.settings.paired'));
    await capture('paired');

    backend.cardTerminal.setBehaviour({ isOffline: true });
    await app.press(matchStart(t('card.settings.endOfDay')));
    await app.waitForText(t('card.reasons.terminal_unreachable'));
    await capture('end-of-day-failed');
    await app.getControl(t('common.close')).waitFor({ state: 'hidden' });
    await app.press(t('card.settings.unpair'));
    await app.waitForText(t('card.settings.unpairTitle'));
    await capture('unpair');
  },

  unavailable: (context) =>
    playUnavailableStates(context, async ({ blockRequests, captureState }) => {
      const { backend, openApp, t } = context;
      const { id: registerId } = await backend.organisation.addRegister();
      const app = await openApp({
        registerId,
        async beforeLoad(loadingApp) {
          await loadingApp.page.addInitScript(
            `localStorage.removeItem('card-settings.${registerId}')`,
          );
          await blockRequests(loadingApp, '/card-settings');
        },
      });
      await openMoreRows(app, t('accounts.settings.title'), t('card.settings.title'));
      await captureState(app, 'settings');
    }),
};
