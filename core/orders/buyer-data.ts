import { callApi } from '@/core/api/call-api';
import { hasHolders } from '@/core/checkout/sale';
import { saleRemoved } from '@/core/checkout/slice';
import { selectIsOnline } from '@/core/connection/selectors';
import type { PendingPrintJob } from '@/core/printing/print-job';
import { discardJobsWhere } from '@/core/printing/print-queue';
import { selectAccounts } from '@/core/session/selectors';
import type { Account } from '@/core/session/slice';
import type { AppThunk, RootState } from '@/core/thunk';
import {
  eraseBuyerDataEndpoint,
  exportBuyerDataEndpoint,
  findErasedOrdersEndpoint,
  MAX_ERASURE_QUERY_SIZE,
} from '@/domain/api/order-search';
import { invalidateOrders } from './queries';

/** Resolves to JSON, a machine-readable format as Art. 20 GDPR asks for. */
export function exportBuyerData(orderId: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { language }) => {
    const input = { params: { id: orderId }, query: { language } };
    return JSON.stringify(await dispatch(callApi(exportBuyerDataEndpoint, input)), null, 2);
  };
}

/** Receipts name no buyer. */
function canHoldBuyerData({ kind }: PendingPrintJob): boolean {
  return kind !== 'receipt';
}

/** Drops this device's copies: the recent sale and the unprinted tickets. */
function removeLocalBuyerData(orderId: string): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(saleRemoved(orderId));
    return dispatch(discardJobsWhere((job) => job.groupId === orderId && canHoldBuyerData(job)));
  };
}

export function eraseBuyerData(orderId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callApi(eraseBuyerDataEndpoint, { params: { id: orderId } }));
    dispatch(invalidateOrders());
    await dispatch(removeLocalBuyerData(orderId));
  };
}

/** The account's orders of which this device may still hold a name. */
function selectOrderIdsWithBuyerData(state: RootState, { id, session }: Account): string[] {
  const jobs = state.printing.pendingJobs.filter(
    (job) => job.registerId === session.register?.id && canHoldBuyerData(job),
  );
  const sales = state.checkout.sales.filter((sale) => sale.accountId === id && hasHolders(sale));
  return [
    ...new Set([...jobs.map(({ groupId }) => groupId), ...sales.map(({ order }) => order.id)]),
  ];
}

function applyAccountErasures(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const caller = { accountId: account.id, cashierId: null };
    const remainingIds = selectOrderIdsWithBuyerData(getState(), account);
    while (remainingIds.length > 0) {
      const body = { orderIds: remainingIds.splice(0, MAX_ERASURE_QUERY_SIZE) };
      const { orderIds } = await dispatch(callApi(findErasedOrdersEndpoint, { body }, { caller }));
      for (const orderId of orderIds) await dispatch(removeLocalBuyerData(orderId));
    }
  };
}

/** Drops what a manager has erased on another device. A failed request waits for the next run. */
export function applyRemoteErasures(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsOnline(getState())) return;
    const accounts = selectAccounts(getState()).filter(({ isSignedIn }) => isSignedIn);
    await Promise.allSettled(accounts.map((account) => dispatch(applyAccountErasures(account))));
  };
}
