import { createSelector } from '@reduxjs/toolkit';
import { isPaymentOf, type OutboxEntry } from '@/core/outbox/entry';
import { selectAllEntries } from '@/core/outbox/selectors';
import { selectDrawerResult, selectIsPrintPending } from '@/core/printing/selectors';
import { selectActiveAccountId } from '@/core/session/selectors';
import type { RootState } from '@/core/thunk';
import type { ApiFailure } from '@/domain/api/errors';
import { addTicketCounts, type TicketCounts } from '@/domain/capacity';
import type { Sale } from './sale';
import type { CheckoutBlock, OpenOrder } from './slice';

export function selectOpenOrder(state: RootState): OpenOrder | null {
  return state.checkout.openOrder;
}

export function selectHasOpenOrder(state: RootState): boolean {
  return state.checkout.openOrder !== null;
}

export function selectIsPaymentLocked(state: RootState): boolean {
  return state.checkout.isPaymentLocked;
}

/** Whether the cashier is waiting for a step. An abort runs in the background. */
export function selectIsCheckoutBusy(state: RootState): boolean {
  return state.checkout.step !== null && state.checkout.step !== 'aborting';
}

export function selectIsCartLocked(state: RootState): boolean {
  return selectIsCheckoutBusy(state) || selectIsPaymentLocked(state);
}

/** Whether the cart was edited after the open order had copied it. */
export function selectIsOpenOrderOutdated({ checkout: { openOrder }, cart }: RootState): boolean {
  return (
    openOrder !== null && (openOrder.cartId !== cart.id || openOrder.cartRevision !== cart.revision)
  );
}

/** The unseated tickets that the server has reserved for the open order. */
export function selectReservedCounts({ checkout: { openOrder } }: RootState): TicketCounts {
  return openOrder?.isReserved ? addTicketCounts({}, openOrder.order.tickets) : {};
}

export function selectCheckoutRefusal(state: RootState): ApiFailure | null {
  return state.checkout.refusal;
}

export function selectCheckoutBlock(state: RootState): CheckoutBlock | null {
  return state.checkout.block;
}

/** The active account's latest sales on this device, newest first. */
export const selectRecentSales = createSelector(
  [(state: RootState) => state.checkout.sales, selectActiveAccountId],
  (sales, accountId): Sale[] => sales.filter((sale) => sale.accountId === accountId).reverse(),
);

export function selectSale(state: RootState, orderId: string | null): Sale | undefined {
  return selectRecentSales(state).find(({ order }) => order.id === orderId);
}

export function selectLastSale(state: RootState): Sale | undefined {
  return selectSale(state, state.checkout.lastSaleId);
}

/** Undefined once the server has stored the sale. Recent sales are at the end of the queue. */
export function selectPaymentEntry(state: RootState, orderId: string): OutboxEntry | undefined {
  return selectAllEntries(state).findLast((entry) => isPaymentOf(entry, orderId));
}

/** A missing signature does not count: the cashier cannot help it, and it resolves itself. */
export function selectNeedsAttention(state: RootState, orderId: string): boolean {
  return (
    selectIsPrintPending(state, orderId) ||
    selectDrawerResult(state, orderId) === 'failed' ||
    Boolean(selectPaymentEntry(state, orderId)?.rejection)
  );
}

export function selectIsLastReceiptUnsigned(state: RootState): boolean {
  const sale = selectRecentSales(state).find(({ printStep }) => printStep === 'done');
  return sale !== undefined && sale.fiscalResult?.state !== 'signed';
}
