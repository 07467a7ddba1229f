import { releaseQuotas } from '../catalogue/quota-reservations';
import type { DatabaseTransaction } from '../database/schema';
import { abandonShopOrder } from '../shop-orders/targets';
import type { OpenOrder } from './order-state';
import { deleteTicketHolders } from './ticket-holders';

/** Removes an unpaid order and frees its capacity. The caller has locked it and freed its seats. */
export async function endOpenOrder(
  transaction: DatabaseTransaction,
  orderId: string,
  { tickets }: OpenOrder,
): Promise<void> {
  await transaction.deleteFrom('openOrders').where('id', '=', orderId).execute();
  await deleteTicketHolders(transaction, orderId);
  await abandonShopOrder(transaction, orderId);
  await releaseQuotas(transaction, orderId, tickets);
}
