import { callApi } from '@/core/api/call-api';
import { selectBinding, selectIsReadyToSell } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import { type CashBook, getCashBalanceEndpoint, getCashBookEndpoint } from '@/domain/api/cash-book';
import { toApiFailure } from '@/domain/api/errors';
import { selectCanReadCashBook } from './selectors';
import { cashBookReceived, cashBookRefreshFailed } from './slice';

function fetchCashBook(): AppThunk<Promise<CashBook>> {
  return async (dispatch, getState) =>
    selectCanReadCashBook(getState())
      ? dispatch(callApi(getCashBookEndpoint, {}))
      : { ...(await dispatch(callApi(getCashBalanceEndpoint, {}))), entries: [] };
}

/** Never rejects: a failure is kept in the state. */
export function refreshCashBook(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const bindingId = selectBinding(getState())?.id;
    if (!bindingId || !selectIsReadyToSell(getState())) return;
    const previousBook = getState().cashBook.books[bindingId];
    try {
      const book = await dispatch(fetchCashBook());
      const currentBook = getState().cashBook.books[bindingId];
      // An entry that was stored during the request may be missing from the reply.
      const isOutdated =
        currentBook !== previousBook &&
        book.lastRecordNumber < (currentBook?.lastRecordNumber ?? 0);
      if (!isOutdated) dispatch(cashBookReceived({ bindingId, book }));
    } catch (error) {
      dispatch(cashBookRefreshFailed(toApiFailure(error)));
    }
  };
}
