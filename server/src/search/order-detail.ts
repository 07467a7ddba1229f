import type { OrderDetail, OrderSummary } from '@/domain/api/order-search';
import type { Language } from '@/domain/language';
import type { Database } from '../database/schema';
import { REGISTER_SERIAL_NUMBER } from '../fiscal/register-serial';
import { toFiscalResult } from '../fiscal/results';
import { createOrderNotFoundError } from '../orders/order-state';
import { listReversals } from '../orders/reversals';
import { loadOrderSummaries } from './summaries';
import { loadTicketDetails } from './ticket-details';

type SourceDetail = Omit<OrderDetail, keyof OrderSummary | 'tickets'>;

async function loadSaleDetail(database: Database, orderId: string): Promise<SourceDetail> {
  const row = await database
    .selectFrom('orders')
    .innerJoin('registers', 'registers.id', 'registerId')
    .leftJoin('fiscalResults', 'recordId', 'orders.id')
    .leftJoin('buyerDataErasures', 'orderId', 'orders.id')
    .select(['venue', 'cashierName', 'startedAt', 'payment', 'state', 'signature', 'erasedAt'])
    .select(['registers.name as registerName', REGISTER_SERIAL_NUMBER.as('registerSerialNumber')])
    .where('orders.id', '=', orderId)
    .executeTakeFirstOrThrow();
  const { venue, registerName, registerSerialNumber, cashierName, payment } = row;
  return {
    venue,
    buyerEmail: null,
    isBuyerDataErased: row.erasedAt !== null,
    sale: {
      registerName,
      registerSerialNumber,
      cashierName,
      payment,
      startedAt: row.startedAt.toISOString(),
      fiscalResult: toFiscalResult(row),
      reversals: await listReversals(database, orderId),
    },
  };
}

async function loadOnlineDetail(
  database: Database,
  orderId: string,
  language: Language,
): Promise<SourceDetail> {
  const { venue, buyerEmail, buyerErasedAt } = await database
    .selectFrom('onlineOrders')
    .leftJoin('events', 'events.id', 'eventId')
    .select(['venue', 'buyerEmail', 'buyerErasedAt'])
    .where('onlineOrders.id', '=', orderId)
    .executeTakeFirstOrThrow();
  return {
    venue: venue?.[language] ?? '',
    buyerEmail,
    isBuyerDataErased: buyerErasedAt !== null,
    sale: null,
  };
}

/** Throws `not_found`. */
export async function getOrderSummary(
  database: Database,
  organisationId: string,
  orderId: string,
  language: Language = 'en',
): Promise<OrderSummary> {
  const [summary] = await loadOrderSummaries(database, organisationId, [orderId], language);
  if (!summary) throw createOrderNotFoundError(orderId);
  return summary;
}

/** Throws `not_found`. */
export async function getOrderDetail(
  database: Database,
  organisationId: string,
  orderId: string,
  language: Language = 'en',
): Promise<OrderDetail> {
  const summary = await getOrderSummary(database, organisationId, orderId, language);
  const tickets = await loadTicketDetails(database, summary, language);
  const detail =
    summary.source === 'online'
      ? await loadOnlineDetail(database, orderId, language)
      : await loadSaleDetail(database, orderId);
  return { ...summary, ...detail, tickets };
}
