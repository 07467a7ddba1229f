import { enqueueRequest } from '@/core/outbox/enqueue';
import type { AppThunk } from '@/core/thunk';
import { emailReceiptEndpoint } from '@/domain/api/receipt-emails';

/** Goes through the outbox, so that it works offline and reaches the server after its sale. */
export function emailReceipt(orderId: string, email: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { createUuid, language }) => {
    const body = emailReceiptEndpoint.body.parse({ id: createUuid(), email, language });
    await dispatch(
      enqueueRequest({ kind: 'receiptEmail', input: { params: { id: orderId }, body } }),
    );
  };
}
