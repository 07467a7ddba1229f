import { DatabaseError } from 'pg';
import { ApiError } from '@/domain/api/errors';
import type { PaidOrder } from '@/domain/api/orders';
import { calculateTotalCents, formatOrderNumber } from '@/domain/order';
import type { ResolvedOrigin } from '../accounts/record-origin';
import type { DatabaseTransaction } from '../database/schema';
import { insertSearchTerms } from '../search/search-terms';
import { removeHolder } from './order-state';
import { saveTicketHolders } from './ticket-holders';

const UNIQUE_VIOLATION = '23505';

/** Throws `record_number_used` or `order_conflict` if another order has its number or a ticket. */
export async function insertPaidOrder(
  transaction: DatabaseTransaction,
  organisationId: string,
  { registerId, cashierId, cashierName, numberPrefix, recordNumber }: ResolvedOrigin,
  order: PaidOrder,
): Promise<void> {
  const { id: orderId, eventId, eventTitle, venue, language, startedAt, paidAt, tickets } = order;
  const number = formatOrderNumber(numberPrefix, recordNumber);
  try {
    await transaction
      .with('insertedOrder', (query) =>
        query.insertInto('orders').values({
          id: orderId,
          organisationId,
          registerId,
          cashierId,
          cashierName,
          number,
          recordNumber,
          eventId,
          eventTitle,
          venue,
          language,
          ticketCount: tickets.length,
          totalCents: calculateTotalCents(tickets),
          payment: JSON.stringify(order.payment),
          startedAt,
          paidAt,
        }),
      )
      .insertInto('tickets')
      .values(
        tickets.map((ticket, positionIndex) => ({
          ...removeHolder(ticket),
          orderId,
          positionIndex,
        })),
      )
      .execute();
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== UNIQUE_VIOLATION) throw error;
    throw error.constraint === 'orders_number'
      ? new ApiError('record_number_used', `Number ${number} belongs to another order`)
      : new ApiError('order_conflict', `A ticket of order ${orderId} belongs to another order`);
  }

  await saveTicketHolders(transaction, order);
  const names = tickets.map(({ holderName }) => holderName);
  const emails = tickets.map(({ holderEmail }) => holderEmail);
  await insertSearchTerms(transaction, [
    { organisationId, orderId, orderedAt: paidAt, names, emails },
  ]);
}
