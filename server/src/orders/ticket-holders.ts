import type { Order } from '@/domain/api/orders';
import type { Database } from '../database/schema';

/** Runs no query for an order without buyer data. */
export async function saveTicketHolders(database: Database, { id, tickets }: Order): Promise<void> {
  const holders = tickets
    .filter(({ holderName, holderEmail }) => holderName !== null || holderEmail !== null)
    .map((ticket) => ({
      orderId: id,
      ticketId: ticket.id,
      name: ticket.holderName,
      email: ticket.holderEmail,
    }));
  if (holders.length === 0) return;
  await database
    .insertInto('ticketHolders')
    .values(holders)
    .onConflict((conflict) =>
      conflict.columns(['orderId', 'ticketId']).doUpdateSet(({ ref }) => ({
        name: ref('excluded.name'),
        email: ref('excluded.email'),
      })),
    )
    .execute();
}

export async function deleteTicketHolders(database: Database, orderId: string): Promise<void> {
  await database.deleteFrom('ticketHolders').where('orderId', '=', orderId).execute();
}
