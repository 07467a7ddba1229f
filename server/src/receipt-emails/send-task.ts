import { z } from 'zod';
import type { ReceiptInput } from '@/domain/documents/receipt';
import type { Language } from '@/domain/language';
import { toReceiptContent } from '@/domain/order-detail';
import { getOrganisation } from '../accounts/organisations';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { defineTask } from '../jobs/task';
import { shouldRetryMail } from '../mail/retry';
import { sendMail } from '../mail/send-mail';
import { getOrderDetail } from '../search/order-detail';
import { buildReceiptMail } from './build-mail';

/** After this time the receipt is sent with "TSE failure", as on paper. */
const SIGNATURE_WAIT_MS = 10 * 60_000;

interface ReceiptRequest {
  organisationId: string;
  orderId: string;
  language: Language;
}

async function loadReceipt(
  database: Database,
  { organisationId, orderId, language }: ReceiptRequest,
): Promise<ReceiptInput> {
  const order = await getOrderDetail(database, organisationId, orderId);
  if (!order.sale) throw new Error(`Order ${orderId} is not a box-office order`);
  const organisation = await getOrganisation(database, organisationId);
  return { ...toReceiptContent(order, order.sale), organisation, language };
}

async function sendReceiptEmail(context: ServerContext, { id }: { id: string }): Promise<void> {
  const { database, logger, threadPool } = context;
  const request = await database
    .selectFrom('receiptEmails')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (request.email === null) return;

  const ageMs = Date.now() - request.createdAt.getTime();
  const receipt = await loadReceipt(database, request);
  if (receipt.fiscalResult.state === 'pending' && ageMs < SIGNATURE_WAIT_MS) {
    throw new Error(`Order ${request.orderId} is not signed yet`);
  }

  let sentAt = null;
  try {
    await sendMail(context, await buildReceiptMail(threadPool, receipt, request.email));
    sentAt = new Date();
  } catch (error) {
    if (shouldRetryMail(error, request.createdAt)) throw error;
    logger.warn({ err: error, orderId: request.orderId }, 'Gave up on a receipt e-mail');
  }
  await database
    .updateTable('receiptEmails')
    .set({ email: null, sentAt })
    .where('id', '=', id)
    .execute();
}

/** The payload holds no address, because the job queue keeps and logs payloads. */
export const sendReceiptEmailTask = defineTask({
  name: 'send-receipt-email',
  payloadSchema: z.object({ id: z.uuid() }),
  run: sendReceiptEmail,
});
