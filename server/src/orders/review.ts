/** The manager's lists of orders that need a decision, and the resolutions other than an abort. */
import { sql } from 'kysely';
import type { OrderReview } from '@/domain/api/order-review';
import type { OrderFlag } from '@/domain/api/orders';
import { writeAuditEntry } from '../accounts/audit-log';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/schema';
import type { CashierPrincipal } from '../http/principal';
import { syncShopOrder } from '../shop-orders/sync';
import { queuePaidShopOrder } from '../shop-orders/targets';
import { lockPaidOrder } from './order-state';

const LIST_LENGTH = 100;

async function listOpenOrders(
  database: Database,
  organisationId: string,
): Promise<OrderReview['openOrders']> {
  const rows = await database
    .selectFrom('openOrders')
    .innerJoin('registers', 'registers.id', 'registerId')
    .innerJoin('cashiers', 'cashiers.id', 'cashierId')
    .select(['openOrders.id', 'eventTitle', 'totalCents', 'openedAt'])
    .select(['registers.name as registerName', 'cashiers.name as cashierName'])
    .select(sql<number>`jsonb_array_length(tickets)`.as('ticketCount'))
    .where('openOrders.organisationId', '=', organisationId)
    .orderBy('openedAt')
    .limit(LIST_LENGTH)
    .execute();
  return rows.map((row) => ({ ...row, openedAt: row.openedAt.toISOString() }));
}

export async function getOrderReview(
  database: Database,
  organisationId: string,
): Promise<OrderReview> {
  const sales = database
    .selectFrom('orders')
    .innerJoin('registers', 'registers.id', 'registerId')
    .select(['orders.id', 'number', 'eventTitle', 'cashierName', 'ticketCount', 'totalCents'])
    .select(['paidAt', 'registers.name as registerName'])
    .orderBy('paidAt')
    .limit(LIST_LENGTH);
  const [openOrders, flaggedSales, shopRefusals, { waitingForShopCount }] = await Promise.all([
    listOpenOrders(database, organisationId),
    sales
      .innerJoin('orderFlags', 'orderId', 'orders.id')
      .select(sql<OrderFlag[]>`array_agg(flag order by flag)`.as('flags'))
      .where('orderFlags.organisationId', '=', organisationId)
      .where('acknowledgedAt', 'is', null)
      .groupBy(['orders.id', 'registers.name'])
      .execute(),
    sales
      .innerJoin('shopOrders', 'orderId', 'orders.id')
      .select(sql<string>`refusal ->> 'message'`.as('reason'))
      .where('shopOrders.organisationId', '=', organisationId)
      .where('targetState', '=', 'paid')
      .where('refusal', 'is not', null)
      .execute(),
    database
      .selectFrom('shopOrders')
      .select(({ fn }) => fn.countAll<number>().as('waitingForShopCount'))
      .where('organisationId', '=', organisationId)
      .where('targetState', '=', 'paid')
      .where('nextAttemptAt', 'is not', null)
      .executeTakeFirstOrThrow(),
  ]);
  return {
    openOrders,
    flaggedSales: flaggedSales.map((row) => ({ ...row, paidAt: row.paidAt.toISOString() })),
    shopRefusals: shopRefusals.map((row) => ({ ...row, paidAt: row.paidAt.toISOString() })),
    waitingForShopCount,
  };
}

function resolveSale(
  database: Database,
  principal: CashierPrincipal,
  audit: { action: string; orderId: string; reason?: string },
  update: (transaction: DatabaseTransaction) => Promise<unknown>,
): Promise<void> {
  const { action, orderId, reason } = audit;
  return database.transaction().execute(async (transaction) => {
    const { number } = await lockPaidOrder(transaction, principal.organisationId, orderId);
    await update(transaction);
    await writeAuditEntry(transaction, principal, action, { orderId, name: number, reason });
  });
}

export function acknowledgeFlags(
  database: Database,
  principal: CashierPrincipal,
  orderId: string,
): Promise<void> {
  return resolveSale(
    database,
    principal,
    { action: 'order_flags_acknowledged', orderId },
    (transaction) =>
      transaction
        .updateTable('orderFlags')
        .set({ acknowledgedAt: new Date() })
        .where('orderId', '=', orderId)
        .where('acknowledgedAt', 'is', null)
        .execute(),
  );
}

export async function retryShopOrder(
  context: ServerContext,
  principal: CashierPrincipal,
  orderId: string,
): Promise<void> {
  await resolveSale(
    context.database,
    principal,
    { action: 'shop_order_retried', orderId },
    (transaction) => queuePaidShopOrder(transaction, orderId),
  );
  await syncShopOrder(context, orderId);
}

export function dismissShopRefusal(
  database: Database,
  principal: CashierPrincipal,
  orderId: string,
  reason: string,
): Promise<void> {
  return resolveSale(
    database,
    principal,
    { action: 'shop_refusal_dismissed', orderId, reason },
    (transaction) =>
      transaction
        .updateTable('shopOrders')
        .set({ refusal: null })
        .where('orderId', '=', orderId)
        .execute(),
  );
}
