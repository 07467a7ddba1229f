/** Prints from Customer Search. The server is asked first, so a cancelled ticket never prints. */
import { lacksHolderName } from '@/core/checkout/sale';
import { selectSale } from '@/core/checkout/selectors';
import { callWhileOnline } from '@/core/connection/call-while-online';
import { getServerTimestamp } from '@/core/connection/server-time';
import { enqueueRequest } from '@/core/outbox/enqueue';
import type { NewPrintJob } from '@/core/printing/print-job';
import { enqueuePrintJobs } from '@/core/printing/print-queue';
import { selectOrganisation } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import { ApiError } from '@/domain/api/errors';
import {
  collectTicketsEndpoint,
  getOrderEndpoint,
  type OrderDetail,
} from '@/domain/api/order-search';
import { type Reprint, reprintOrderEndpoint } from '@/domain/api/orders';
import { getPrintableTickets } from '@/domain/order-detail';
import {
  buildOrderTicket,
  buildReversalReceipt,
  buildSaleReceipt,
  type DocumentOptions,
  type TicketMedium,
} from './documents';
import { selectLocalOrder } from './local-orders';
import { invalidateOrders } from './queries';

/** Repeating a request with the same `id` counts and prints it once. */
export type PrintRequest = { id: string; orderId: string } & (
  | { document: TicketMedium; ticketIds: string[]; isReprint: boolean }
  /** Without `reversalId` it is the receipt of the sale. */
  | { document: 'receipt'; reversalId?: string }
);

export function enqueueOrderDocuments(
  order: OrderDetail,
  isReprint: boolean,
  buildJobs: (options: DocumentOptions) => NewPrintJob[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { language }) => {
    const organisation = selectOrganisation(getState());
    if (!organisation) throw new Error(`Cannot print order ${order.id} without an organisation`);
    const jobs = buildJobs({ organisation, language, isReprint });
    await dispatch(enqueuePrintJobs({ groupId: order.id, label: order.number }, jobs));
  };
}

function buildJobs(
  order: OrderDetail,
  request: PrintRequest,
  options: DocumentOptions,
): NewPrintJob[] {
  if (request.document !== 'receipt') {
    const { id, document: medium, ticketIds } = request;
    return getPrintableTickets(order)
      .filter((ticket) => ticketIds.includes(ticket.id))
      .map((ticket) => ({
        id: `${id}.${ticket.id}`,
        kind: medium === 'ticket' ? 'ticket' : 'card',
        document: buildOrderTicket(order, ticket, medium, options),
      }));
  }
  const { sale } = order;
  if (!sale) return [];
  const reversal = sale.reversals.find(({ id }) => id === request.reversalId);
  const document = reversal
    ? buildReversalReceipt(order, sale, reversal, options)
    : buildSaleReceipt(order, sale, options);
  return [{ id: request.id, kind: 'receipt', document }];
}

function isReprintRequest(request: PrintRequest): boolean {
  return request.document === 'receipt' || request.isReprint;
}

/** Resolves to the order as it is now: the shop can have replaced the code of an online ticket. */
function recordPrint(request: PrintRequest): AppThunk<Promise<OrderDetail>> {
  return async (dispatch, getState, { language }) => {
    const { id, orderId, document } = request;
    const params = { id: orderId };
    const ticketIds = request.document === 'receipt' ? [] : request.ticketIds;
    const localOrder = selectLocalOrder(getState(), orderId);
    const printedAt = dispatch(getServerTimestamp());
    const body: Reprint = { id, document, ticketIds, printedAt, isAlreadyPrinted: !!localOrder };
    if (localOrder) {
      const sale = selectSale(getState(), orderId);
      if (sale && lacksHolderName(sale, ticketIds)) {
        throw new ApiError('holder_name_unavailable', `Order ${orderId} has dropped its holders`);
      }
      await dispatch(enqueueRequest({ kind: 'reprint', input: { params, body } }));
      return localOrder;
    }
    try {
      await (isReprintRequest(request)
        ? dispatch(callWhileOnline(reprintOrderEndpoint, { params, body }))
        : dispatch(callWhileOnline(collectTicketsEndpoint, { params, body: { id, ticketIds } })));
      return await dispatch(callWhileOnline(getOrderEndpoint, { params, query: { language } }));
    } finally {
      dispatch(invalidateOrders());
    }
  };
}

export function printOrder(request: PrintRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const order = await dispatch(recordPrint(request));
    await dispatch(
      enqueueOrderDocuments(order, isReprintRequest(request), (options) =>
        buildJobs(order, request, options),
      ),
    );
  };
}
