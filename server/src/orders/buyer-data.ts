/** A buyer's rights under the GDPR. Both are audited by order number, without the data itself. */
import { sql } from 'kysely';
import type { BuyerData } from '@/domain/api/order-search';
import type { Language } from '@/domain/language';
import { writeAuditEntry } from '../accounts/audit-log';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/schema';
import type { CashierPrincipal } from '../http/principal';
import { eraseOnlineBuyerData } from '../online-orders/erase-buyer-data';
import { dropReceiptEmailAddresses } from '../receipt-emails/addresses';
import { getOrderDetail, getOrderSummary } from '../search/order-detail';
import { deleteSearchTerms } from '../search/search-terms';
import { syncShopOrder } from '../shop-orders/sync';
import { queuePaidShopOrder } from '../shop-orders/targets';
import { lockPaidOrder } from './order-state';
import { deleteTicketHolders } from './ticket-holders';

export async function exportBuyerData(
  database: Database,
  principal: CashierPrincipal,
  orderId: string,
  language: Language,
): Promise<BuyerData> {
  const order = await getOrderDetail(database, principal.organisationId, orderId, language);
  const { number, eventTitle, orderedAt, totalCents, buyerName, buyerEmail } = order;
  await writeAuditEntry(database, principal, 'buyer_data_exported', { orderId, name: number });
  const tickets = order.tickets.map(
    ({ slotStartsAt, priceCategoryName, seatLabel, scannedAt, holderName, holderEmail }) => ({
      slotStartsAt,
      priceCategoryName,
      seatLabel,
      scannedAt,
      holderName,
      holderEmail,
    }),
  );
  return { orderNumber: number, eventTitle, orderedAt, totalCents, buyerName, buyerEmail, tickets };
}

async function eraseBoxOfficeBuyerData(
  transaction: DatabaseTransaction,
  organisationId: string,
  orderId: string,
): Promise<void> {
  await lockPaidOrder(transaction, organisationId, orderId);
  await deleteTicketHolders(transaction, orderId);
  await dropReceiptEmailAddresses(transaction, orderId);
  await transaction
    .insertInto('buyerDataErasures')
    .values({ orderId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await queuePaidShopOrder(transaction, orderId);
}

/** Also clears a shop order that we created. The shop's own orders are erased there. */
export async function eraseBuyerData(
  context: ServerContext,
  principal: CashierPrincipal,
  orderId: string,
): Promise<void> {
  const { organisationId } = principal;
  const { source, number } = await getOrderSummary(context.database, organisationId, orderId);
  await context.database.transaction().execute(async (transaction) => {
    if (source === 'online') await eraseOnlineBuyerData(transaction, orderId);
    else await eraseBoxOfficeBuyerData(transaction, organisationId, orderId);
    await deleteSearchTerms(transaction, [orderId]);
    await writeAuditEntry(transaction, principal, 'buyer_data_erased', { orderId, name: number });
  });
  if (source === 'box_office') await syncShopOrder(context, orderId);
}

export async function findErasedOrderIds(
  database: Database,
  organisationId: string,
  orderIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from orders join buyer_data_erasures on order_id = id
    where organisation_id = ${organisationId} and id = any (${orderIds})
    union all
    select id from online_orders
    where organisation_id = ${organisationId} and id = any (${orderIds})
      and buyer_erased_at is not null`.execute(database);
  return rows.map(({ id }) => id);
}
