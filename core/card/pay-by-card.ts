import { openOrder } from '@/core/checkout/open-order';
import { lockPayment, unlockPayment } from '@/core/checkout/payment-lock';
import type { AppThunk } from '@/core/thunk';
import { calculateTotalCents } from '@/domain/order';
import { runCardTransaction } from './run-transaction';
import {
  selectActiveCardTransaction,
  selectIsCardOutcomeOpen,
  selectIsTerminalPaired,
} from './selectors';

/** Reserves the cart, locks its order against every other payment and asks the terminal. */
export function payByCard(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsTerminalPaired(getState()) || selectIsCardOutcomeOpen(getState())) return;
    const order = await dispatch(openOrder('card_terminal'));
    if (!order || !(await dispatch(lockPayment()))) return;

    const amountCents = calculateTotalCents(order.tickets);
    await dispatch(
      runCardTransaction(
        { purpose: 'payment', subjectId: order.id, amountCents },
        (terminal, options) => terminal.pay(amountCents, options),
      ),
    );
    // The transaction does not start if the cashier locked the register in the meantime.
    const isOpen = selectActiveCardTransaction(getState())?.transaction.subjectId === order.id;
    if (!isOpen) await dispatch(unlockPayment());
  };
}
