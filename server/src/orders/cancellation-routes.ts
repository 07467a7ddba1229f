import {
  cancelOrderEndpoint,
  listDueRefundsEndpoint,
  recordManualRefundEndpoint,
  recordTerminalRefundEndpoint,
} from '@/domain/api/order-cancellation';
import { defineRoute, type Route } from '../http/route';
import { cancelOrder } from './cancel-order';
import { listDueRefunds, recordManualRefund, recordTerminalRefund } from './terminal-refunds';

export const cancellationRoutes: Route[] = [
  defineRoute(cancelOrderEndpoint, ({ context, principal, params, body }) =>
    cancelOrder(context, principal, params.id, body),
  ),
  defineRoute(listDueRefundsEndpoint, async ({ context, principal }) => ({
    refunds: await listDueRefunds(context.database, principal.organisationId),
  })),
  defineRoute(recordTerminalRefundEndpoint, async ({ context, principal, params, body }) => {
    await recordTerminalRefund(context.database, principal, params.id, body.terminal);
    return {};
  }),
  defineRoute(recordManualRefundEndpoint, async ({ context, principal, params, body }) => {
    await recordManualRefund(context.database, principal, params.id, body.reason);
    return {};
  }),
];
