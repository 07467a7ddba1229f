import { commitPayment } from '@/core/checkout/commit-payment';
import { unlockPayment } from '@/core/checkout/payment-lock';
import { selectIsPaymentLocked, selectOpenOrder } from '@/core/checkout/selectors';
import { enqueueRequest } from '@/core/outbox/enqueue';
import { selectActiveAccountId } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import { printTerminalReceipts } from './print-receipts';
import { phaseChanged, transactionEnded, transactionUpdated } from './slice';
import { removeTransaction, storeTransaction } from './storage';
import type { CardTransaction, Verdict } from './transaction';

/** Does nothing if an earlier run has already paid or unlocked the order. */
function recordPayment(orderId: string, verdict: Verdict): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isLocked = (): boolean =>
      selectIsPaymentLocked(getState()) && selectOpenOrder(getState())?.order.id === orderId;
    if (!isLocked()) return;
    if (verdict.isBooked) {
      const { cardType, terminal } = verdict;
      await dispatch(commitPayment({ method: 'card_terminal', cardType, terminal }));
    } else {
      await dispatch(unlockPayment());
    }
    if (isLocked()) throw new Error(`Order ${orderId} is still locked`);
  };
}

function recordRefund(
  { subjectId, author }: CardTransaction,
  verdict: Verdict,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!verdict.isBooked) return;
    const input = { params: { id: subjectId }, body: { terminal: verdict.terminal } };
    await dispatch(enqueueRequest({ kind: 'terminalRefund', input }, { author }));
  };
}

/** Ends the transaction. Every step is idempotent, so it is repeated after a failed write or a crash. */
export function recordVerdict(
  transaction: CardTransaction,
  verdict: Verdict,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const { id, purpose, subjectId, amountCents, attempt, author } = transaction;
    dispatch(transactionUpdated({ ...transaction, verdict }));
    dispatch(phaseChanged('recording'));
    try {
      if (attempt) await dispatch(storeTransaction({ ...transaction, verdict }));
      await dispatch(
        purpose === 'payment'
          ? recordPayment(subjectId, verdict)
          : recordRefund(transaction, verdict),
      );
      await dispatch(printTerminalReceipts(id, verdict.receipts));
      await removeTransaction(storage);
    } catch (error) {
      console.warn(`Recording the outcome of the card ${purpose} failed`, error);
      dispatch(phaseChanged('unrecorded'));
      return;
    }
    const declineReason = verdict.isBooked ? null : verdict.reason;
    const result = { purpose, subjectId, amountCents, declineReason };
    const isAccountActive = author.caller.accountId === selectActiveAccountId(getState());
    dispatch(transactionEnded(isAccountActive ? result : null));
  };
}
