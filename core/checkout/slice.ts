import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Author, isPaymentOf } from '@/core/outbox/entry';
import { outboxEntryDiscarded } from '@/core/outbox/slice';
import type { ApiFailure } from '@/domain/api/errors';
import type { FiscalResult } from '@/domain/api/fiscal';
import type { Order } from '@/domain/api/orders';
import type { Sale } from './sale';

export interface OpenOrder {
  order: Order;
  author: Author;
  cartId: string;
  cartRevision: number;
  /** Device time of the cashier's last payment attempt. */
  activeAtMs: number;
  /** False if the order was opened offline, or the server's answer is unknown. */
  isReserved: boolean;
}

/** The part of the state that is written before each step that depends on it. */
export interface StoredCheckout {
  openOrder: OpenOrder | null;
  /** The terminal may have charged the open order: it can be neither aborted nor paid again. */
  isPaymentLocked: boolean;
}

/** Why this device stopped a sale without asking the server. */
export type CheckoutBlock =
  | 'storage_failed'
  | 'seats_need_connection'
  | 'card_needs_connection'
  | 'over_capacity'
  | 'name_required'
  | 'order_limit'
  | 'payment_locked';

export interface CheckoutState extends StoredCheckout {
  /** Only one step runs at a time, which also makes a double tap harmless. */
  step: 'opening' | 'aborting' | 'locking' | 'committing' | null;
  refusal: ApiFailure | null;
  block: CheckoutBlock | null;
  /** Oldest first. */
  sales: Sale[];
  /** The sale that the "Last sale" card shows. */
  lastSaleId: string | null;
}

const MAX_RECENT_SALES = 100;

export const EMPTY_CHECKOUT: StoredCheckout = { openOrder: null, isPaymentLocked: false };

const initialState: CheckoutState = {
  ...EMPTY_CHECKOUT,
  step: null,
  refusal: null,
  block: null,
  sales: [],
  lastSaleId: null,
};

function findSale(state: CheckoutState, orderId: string): Sale | undefined {
  return state.sales.findLast(({ order }) => order.id === orderId);
}

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    checkoutRestored: (state, { payload }: PayloadAction<StoredCheckout & { sales: Sale[] }>) => ({
      ...state,
      ...payload,
      lastSaleId: payload.sales.findLast(({ printStep }) => printStep !== 'done')?.order.id ?? null,
    }),
    stepChanged(state, { payload: step }: PayloadAction<CheckoutState['step']>) {
      state.step = step;
    },
    checkoutStored: (state, { payload }: PayloadAction<StoredCheckout>) => ({
      ...state,
      ...payload,
    }),
    orderReserved(state) {
      if (state.openOrder) state.openOrder.isReserved = true;
    },
    paymentAttempted(state, { payload: deviceTimeMs }: PayloadAction<number>) {
      if (state.openOrder) state.openOrder.activeAtMs = deviceTimeMs;
      state.refusal = null;
      state.block = null;
    },
    /** The server refused to open the order, or could not be asked. Nothing was charged. */
    orderRefused(state, { payload: failure }: PayloadAction<ApiFailure>) {
      state.refusal = failure;
    },
    checkoutBlocked(state, { payload: block }: PayloadAction<CheckoutBlock>) {
      state.block = block;
    },
    checkoutNoticeDismissed(state) {
      state.refusal = null;
      state.block = null;
    },
    saleCommitted(state, { payload: sale }: PayloadAction<Sale>) {
      Object.assign(state, EMPTY_CHECKOUT);
      state.sales = [...state.sales, sale].slice(-MAX_RECENT_SALES);
      state.lastSaleId = sale.order.id;
    },
    printStepReached(
      state,
      { payload }: PayloadAction<{ orderId: string; printStep: Sale['printStep'] }>,
    ) {
      const sale = findSale(state, payload.orderId);
      if (sale) sale.printStep = payload.printStep;
    },
    fiscalResultReceived(
      state,
      { payload }: PayloadAction<{ orderId: string; fiscalResult: FiscalResult }>,
    ) {
      const sale = findSale(state, payload.orderId);
      // Replies can overtake each other, and only "pending" may be replaced.
      const isFinal = sale?.fiscalResult && sale.fiscalResult.state !== 'pending';
      const isUnchanged = sale?.fiscalResult?.state === payload.fiscalResult.state;
      if (sale && !isFinal && !isUnchanged) sale.fiscalResult = payload.fiscalResult;
    },
    /** After a cancellation or an erasure, so that the sale cannot be reprinted offline. */
    saleRemoved(state, { payload: orderId }: PayloadAction<string>) {
      state.sales = state.sales.filter(({ order }) => order.id !== orderId);
    },
    holdersDropped(state, { payload: orderId }: PayloadAction<string>) {
      const sale = findSale(state, orderId);
      if (!sale) return;
      for (const ticket of sale.order.tickets) {
        ticket.holderName = null;
        ticket.holderEmail = null;
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(outboxEntryDiscarded, (state, { payload: entry }) => {
      state.sales = state.sales.filter(({ order }) => !isPaymentOf(entry, order.id));
    }),
});

export const {
  checkoutRestored,
  stepChanged,
  checkoutStored,
  orderReserved,
  paymentAttempted,
  orderRefused,
  checkoutBlocked,
  checkoutNoticeDismissed,
  saleCommitted,
  printStepReached,
  fiscalResultReceived,
  saleRemoved,
  holdersDropped,
} = checkoutSlice.actions;
