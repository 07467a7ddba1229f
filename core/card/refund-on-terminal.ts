import { callApi } from '@/core/api/call-api';
import { getServerTime } from '@/core/connection/server-time';
import { selectUnsyncedEntries } from '@/core/outbox/selectors';
import { selectRegister, selectTimeZone } from '@/core/session/selectors';
import type { AppThunk, RootState } from '@/core/thunk';
import { ApiError } from '@/domain/api/errors';
import { listDueRefundsEndpoint } from '@/domain/api/order-cancellation';
import { getOrderEndpoint, type OrderDetail } from '@/domain/api/order-search';
import type { DeclineReason } from '@/domain/card-terminal';
import { calculateDayOffset } from '@/domain/dates';
import { type AskTerminal, runCardTransaction } from './run-transaction';
import { selectIsCardOutcomeOpen, selectPairedTerminal } from './selectors';

/** A terminal that cannot reverse a payment answers B5, or a general error such as 83. */
const REFUND_FALLBACK_REASONS: DeclineReason[] = ['not_reversible', 'terminal_error'];

/** True from the terminal's approval until the server has stored it. */
export function selectIsRefundQueued(state: RootState, reversalId: string): boolean {
  return selectUnsyncedEntries(state).some(
    ({ request }) => request.kind === 'terminalRefund' && request.input.params.id === reversalId,
  );
}

/** A terminal can reverse only a whole payment of its own. Its receipt numbers repeat over time. */
function findReversibleReceiptNumber(
  order: OrderDetail,
  amountCents: number,
): AppThunk<string | null> {
  return (dispatch, getState) => {
    const payment = order.sale?.payment;
    if (payment?.method !== 'card_terminal' || order.totalCents !== amountCents) return null;
    const { terminalId, receiptNumber } = payment.terminal;
    const nowMs = dispatch(getServerTime());
    const isFromToday =
      calculateDayOffset(order.orderedAt, nowMs, selectTimeZone(getState())) === 0;
    const isSameTerminal = terminalId === selectPairedTerminal(getState())?.terminalId;
    return isFromToday && isSameTerminal ? receiptNumber : null;
  };
}

function createRefundRequest(amountCents: number, receiptNumber: string | null): AskTerminal {
  return async (terminal, options) => {
    if (receiptNumber) {
      const result = await terminal.reverse(amountCents, receiptNumber, options);
      if (result.outcome !== 'declined' || !REFUND_FALLBACK_REASONS.includes(result.reason)) {
        return result;
      }
    }
    return terminal.refund(amountCents, options);
  };
}

/** Pays out the reversal once. Rejects with an `ApiError` unless this register still owes it. */
export function refundOnTerminal(reversalId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The outbox is read first: an entry that leaves it later is already in the server's answer.
    const wasQueued = selectIsRefundQueued(getState(), reversalId);
    const { startedCount } = getState().card;
    if (selectIsCardOutcomeOpen(getState())) return;
    const { refunds } = await dispatch(callApi(listDueRefundsEndpoint, {}));
    const refund = refunds.find((dueRefund) => dueRefund.reversalId === reversalId);
    if (wasQueued || !refund || refund.registerId !== selectRegister(getState())?.id) {
      throw new ApiError(
        'refund_not_due',
        `This register owes no refund for reversal ${reversalId}`,
      );
    }
    const { orderId, amountCents } = refund;
    const order = await dispatch(callApi(getOrderEndpoint, { params: { id: orderId }, query: {} }));
    // A transaction that ran during these calls, as after a double tap, may have been this refund.
    if (getState().card.startedCount !== startedCount) return;

    const receiptNumber = dispatch(findReversibleReceiptNumber(order, amountCents));
    await dispatch(
      runCardTransaction(
        { purpose: 'refund', subjectId: reversalId, amountCents },
        createRefundRequest(amountCents, receiptNumber),
      ),
    );
  };
}
