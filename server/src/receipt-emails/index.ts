import { emailReceiptEndpoint, type ReceiptEmail } from '@/domain/api/receipt-emails';
import type { Database } from '../database/schema';
import type { ServerFeature } from '../feature';
import { defineRoute } from '../http/route';
import { enqueueTask } from '../jobs/task';
import { createOrderNotFoundError } from '../orders/order-state';
import { getOrderSummary } from '../search/order-detail';
import { sendReceiptEmailTask } from './send-task';

async function queueReceiptEmail(
  database: Database,
  organisationId: string,
  orderId: string,
  request: ReceiptEmail,
): Promise<void> {
  const { source } = await getOrderSummary(database, organisationId, orderId);
  if (source !== 'box_office') throw createOrderNotFoundError(orderId);
  await database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto('receiptEmails')
      .values({ ...request, organisationId, orderId })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedRow) await enqueueTask(transaction, sendReceiptEmailTask, insertedRow);
  });
}

export const receiptEmailsFeature: ServerFeature = {
  routes: [
    defineRoute(emailReceiptEndpoint, async ({ context, principal, params, body }) => {
      await queueReceiptEmail(context.database, principal.organisationId, params.id, body);
      return {};
    }),
  ],
  tasks: [sendReceiptEmailTask],
};
