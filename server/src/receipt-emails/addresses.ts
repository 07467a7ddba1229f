import type { Database } from '../database/schema';

/** Part of erasing an order's buyer data. A message that is still waiting is not sent. */
export async function dropReceiptEmailAddresses(
  database: Database,
  orderId: string,
): Promise<void> {
  await database
    .updateTable('receiptEmails')
    .set({ email: null })
    .where('orderId', '=', orderId)
    .where('email', 'is not', null)
    .execute();
}
