/** What a cashier does, through the thunks that the screens dispatch. */
import { callApi } from '@/core/api/call-api';
import { payByCard } from '@/core/card/pay-by-card';
import { recordManagerFinding, resolveCardTransaction } from '@/core/card/recovery';
import { selectActiveCardTransaction } from '@/core/card/selectors';
import { clearCart } from '@/core/cart/edit-cart';
import { selectCartTotalCents, selectIsCartEmpty } from '@/core/cart/selectors';
import { recordCashMovement, recordOpeningFloat } from '@/core/cash-book/movements';
import { payCash, payExternalCard } from '@/core/checkout/commit-payment';
import { openOrder } from '@/core/checkout/open-order';
import { selectIsCartLocked } from '@/core/checkout/selectors';
import { selectIsOnline } from '@/core/connection/selectors';
import { healthCheckRequested } from '@/core/connection/slice';
import { retryPrintJobs } from '@/core/printing/print-queue';
import { toggleSeat } from '@/core/seats/select-seats';
import { selectPreparedPlan, selectSlotSeats } from '@/core/seats/selectors';
import { seatPlanOpened } from '@/core/seats/slice';
import { lockRegister, signInCashier } from '@/core/session/cashier-sign-in';
import { selectCashier } from '@/core/session/selectors';
import type { NodeStore } from '@/dev/backend/node-store';
import { fillCart } from '@/dev/seed/cart';
import { checkFiscalConnectionEndpoint } from '@/domain/api/fiscal';
import { sumCents } from '@/domain/money';
import { calculateTotalCents } from '@/domain/order';
import { getSeatState } from '@/domain/seating/seat-states';
import type { Random } from './random';
import type { Movement, Register } from './register';
import type { Venue } from './venue';

/** Registers and online buyers choose among the same few seats, so that they collide. */
export const CONTESTED_SEAT_COUNT = 15;

export interface Shift {
  venue: Venue;
  register: Register;
  /** The process in which the action began. It stays the same across a restart. */
  store: NodeStore;
  random: Random;
}

type Action = (shift: Shift) => Promise<unknown>;

function signIn({ venue, store }: Shift, role: 'manager' | 'cashier'): Promise<void> {
  const { id, pin } = venue.organisation.cashiers[role];
  store.dispatch(lockRegister());
  return store.dispatch(signInCashier({ cashierId: id, pin }));
}

export const switchCashier: Action = async (shift) => {
  await signIn(shift, shift.random.pickItem(['manager', 'cashier']));
  shift.venue.tally.add('cashier switch');
};

const addTickets: Action = ({ venue, store, random }) =>
  fillCart(store, random.getInteger(1, 3), { eventTitle: venue.unseatedEventTitle });

const addSeat: Action = async ({ venue: { seatedSlot }, store, random }) => {
  const { timeSlotId } = seatedSlot;
  store.dispatch(seatPlanOpened(timeSlotId));
  const slotSeats = selectSlotSeats(store.getState(), timeSlotId);
  const plan = selectPreparedPlan(store.getState(), timeSlotId);
  if (!slotSeats || !plan) return;
  const seats = plan.seats.filter(({ index }) => getSeatState(slotSeats.states, index) === 'free');
  if (seats.length === 0) return;
  store.dispatch(toggleSeat(timeSlotId, random.pickItem(seats.slice(0, CONTESTED_SEAT_COUNT))));
};

const moveCash: Action = async ({ register: { movements }, store, random }) => {
  const type = movements.length === 0 ? 'float' : random.pickItem(['cash_in', 'cash_out'] as const);
  const amountCents = 100 + movements.length;
  const movement: Movement = {
    amountCents: type === 'cash_out' ? -amountCents : amountCents,
    outcome: 'unknown',
  };
  movements.push(movement);
  const thunk =
    type === 'float'
      ? recordOpeningFloat(amountCents)
      : recordCashMovement({ direction: type, category: 'transit', amountCents, reason: 'Safe' });
  movement.outcome = await store.dispatch(thunk).then(
    () => 'confirmed',
    () => 'refused',
  );
};

/** The button in Settings, which tries the middleware and the TSE without waiting for a retry. */
export const checkFiscalConnection = ({ store }: Pick<Shift, 'store'>): Promise<unknown> =>
  store.dispatch(callApi(checkFiscalConnectionEndpoint, {}));

const retryPrinting: Action = ({ store }) => store.dispatch(retryPrintJobs());

const takeCash: Action = ({ store, random }) =>
  store.dispatch(payCash(selectCartTotalCents(store.getState()) + random.getInteger(0, 2000)));

const takeCashWithDoubleTap: Action = (shift) => Promise.all([takeCash(shift), takeCash(shift)]);

const takeExternalCard: Action = async ({ store }) => {
  if (await store.dispatch(openOrder('card_external'))) {
    await store.dispatch(payExternalCard('debit'));
  }
};

const takeTerminalCard: Action = ({ register, store, random }) => {
  const decision = random.pickItem(['approve', 'approve', 'decline', 'approve_and_drop'] as const);
  register.terminal.setBehaviour({ decision });
  return store.dispatch(payByCard());
};

const abortOrder: Action = async ({ store }) => {
  await store.dispatch(openOrder('cash'));
  store.dispatch(clearCart());
};

export function sumTerminalSalesCents({ confirmedSales }: Register): number {
  const orders = [...confirmedSales.values()].map(({ order }) => order);
  return sumCents(
    orders
      .filter(({ payment }) => payment.method === 'card_terminal')
      .map(({ tickets }) => calculateTotalCents(tickets)),
  );
}

/** Where the terminal cannot tell the app, the manager reads its journal. */
export const resolveCardOutcome: Action = async (shift) => {
  const { venue, register, store } = shift;
  const active = selectActiveCardTransaction(store.getState());
  if (active?.phase !== 'undecidable') return store.dispatch(resolveCardTransaction());
  await signIn(shift, 'manager');
  const isBooked = register.terminal.getChargedCents() > sumTerminalSalesCents(register);
  const finding = { transactionId: active.transaction.id, reason: 'Journal' };
  await store.dispatch(recordManagerFinding({ ...finding, cardType: isBooked ? 'debit' : null }));
  venue.tally.add('card outcome recorded by the manager');
};

function repeatByWeight(weightedActions: [Action, weight: number][]): Action[] {
  return weightedActions.flatMap(([action, weight]) => Array<Action>(weight).fill(action));
}

const EMPTY_CART_ACTIONS = repeatByWeight([
  [addTickets, 75],
  [addSeat, 15],
  [moveCash, 5],
  [switchCashier, 1],
  [checkFiscalConnection, 2],
  [retryPrinting, 2],
]);

const FILLED_CART_ACTIONS = repeatByWeight([
  [takeCash, 60],
  [takeCashWithDoubleTap, 10],
  [takeExternalCard, 10],
  [takeTerminalCard, 10],
  [abortOrder, 10],
]);

export async function performRandomAction(shift: Shift): Promise<unknown> {
  const state = shift.store.getState();
  // Runs are too short to wait 3 s for each probe.
  if (!selectIsOnline(state)) shift.store.dispatch(healthCheckRequested());
  if (!selectCashier(state)) return switchCashier(shift);
  if (selectActiveCardTransaction(state)) return resolveCardOutcome(shift);
  if (selectIsCartLocked(state)) return;
  if (shift.register.movements.length === 0) return moveCash(shift);
  const actions = selectIsCartEmpty(state) ? EMPTY_CART_ACTIONS : FILLED_CART_ACTIONS;
  return shift.random.pickItem(actions)(shift);
}
