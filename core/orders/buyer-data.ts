import { callApi } from '@/core/api/call-api';
import { saleForgotten } from '@/core/checkout/slice';
import { discardPrintJobs } from '@/core/printing/print-queue';
import type { AppThunk } from '@/core/thunk';
import { eraseBuyerDataEndpoint, exportBuyerDataEndpoint } from '@/domain/api/order-search';
import { invalidateOrders } from './queries';

/** Resolves to JSON, a machine-readable format as Art. 20 GDPR asks for. */
export function exportBuyerData(orderId: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { language }) => {
    const input = { params: { id: orderId }, query: { language } };
    return JSON.stringify(await dispatch(callApi(exportBuyerDataEndpoint, input)), null, 2);
  };
}

/** Also drops this device's copies: the recent sale and the unprinted tickets. */
export function eraseBuyerData(orderId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callApi(eraseBuyerDataEndpoint, { params: { id: orderId } }));
    dispatch(invalidateOrders());
    dispatch(saleForgotten(orderId));
    await dispatch(discardPrintJobs({ groupId: orderId, kind: 'ticket' }));
    await dispatch(discardPrintJobs({ groupId: orderId, kind: 'card' }));
  };
}
