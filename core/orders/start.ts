import { callApi } from '@/core/api/call-api';
import type { OutboxEntry } from '@/core/outbox/entry';
import { selectWaitingCount } from '@/core/outbox/selectors';
import { outboxEntriesStored } from '@/core/outbox/slice';
import { addAppListener, type AppThunk, type StopFunction } from '@/core/thunk';
import { getReversedOrderEndpoint } from '@/domain/api/order-search';
import { printReversalReceipt } from './cancel-order';
import { invalidateOrders } from './queries';

function printRefundReceipt({ request, caller }: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (request.kind !== 'terminalRefund') return;
    const { params } = request.input;
    try {
      const order = await dispatch(callApi(getReversedOrderEndpoint, { params }, { caller }));
      const reversal = order.sale?.reversals.find(({ id }) => id === params.id);
      if (reversal) await dispatch(printReversalReceipt(order, reversal));
    } catch (error) {
      // The order's detail offers this receipt as a reprint.
      console.warn(`Printing the receipt of reversal ${params.id} failed`, error);
    }
  };
}

/** Follows the outbox: its sales, reprints and refunds change what Customer Search shows. */
export function startOrders(): AppThunk<Promise<StopFunction>> {
  return async (dispatch) => {
    const removeListener = dispatch(
      addAppListener({
        actionCreator: outboxEntriesStored,
        effect: ({ payload: entries }, { getState }) => {
          if (selectWaitingCount(getState()) === 0) dispatch(invalidateOrders());
          entries.forEach((entry) => void dispatch(printRefundReceipt(entry)));
        },
      }),
    );
    return () => removeListener();
  };
}
