import type { DatabaseTransaction } from '../database/schema';

/** Clears our copy of the order's names and e-mail addresses. No later import restores them. */
export async function eraseOnlineBuyerData(
  transaction: DatabaseTransaction,
  onlineOrderId: string,
): Promise<void> {
  // The order's row lock comes first: an import in progress holds it while it writes the tickets.
  await transaction
    .updateTable('onlineOrders')
    .set({ buyerName: null, buyerEmail: null, buyerErasedAt: new Date() })
    .where('id', '=', onlineOrderId)
    .execute();
  await transaction
    .updateTable('onlineTickets')
    .set({ holderName: null, holderEmail: null })
    .where('onlineOrderId', '=', onlineOrderId)
    .execute();
}
