/** Turns a request body into the middleware's reply. */
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { parse, parseNumberAndBigInt, stringify } from 'lossless-json';
import { z } from 'zod';
import { type Booking, type Cashbox, createErrorBooking } from './cashbox';
import { parseReceiptRequest, type ReceiptRequest } from './receipt-request';
import { GERMANY } from './signature-items';
import { packTarJournal } from './tar-journal';

const TAR_JOURNAL_TYPE = 4919338167972134915n;
const UNIX_EPOCH_TICKS = 621355968000000000n;

export interface Reply {
  statusCode: number;
  contentType: string;
  body: string | Readable;
}

export function createProblemReply(statusCode: number, detail: string): Reply {
  const body = JSON.stringify({ status: statusCode, title: 'Request failed', detail });
  return { statusCode, contentType: 'application/problem+json', body };
}

export function createJsonReply(body: string): Reply {
  return { statusCode: 200, contentType: 'application/json', body };
}

function formatTransactionSuffix({ kind }: ReceiptRequest, { log }: Booking): string {
  if (!log) return '';
  const prefix = kind === 'start' ? 'ST' : kind === 'abort' ? 'T' : 'IT';
  return `${prefix}${log.transactionNumber}`;
}

export function signReceipt(
  cashbox: Cashbox,
  body: string,
  { isTseDown, refusal }: { isTseDown: boolean; refusal: string | null },
): Reply {
  const request = parseReceiptRequest(body);
  const receiptCounter = cashbox.receipts.length;
  const booking = refusal ? createErrorBooking(refusal) : cashbox.book(request, isTseDown);
  const counterText = receiptCounter.toString(16).toUpperCase();
  const response = {
    ftCashBoxID: cashbox.id,
    ftQueueID: cashbox.queueId,
    ftQueueItemID: randomUUID(),
    ftQueueRow: receiptCounter + 1,
    cbTerminalID: request.terminalId,
    cbReceiptReference: request.reference,
    ftCashBoxIdentification: cashbox.serialNumber,
    ftReceiptIdentification: `ft${counterText}#${formatTransactionSuffix(request, booking)}`,
    ftReceiptMoment: new Date().toISOString(),
    ftSignatures: booking.items,
    ftState: GERMANY | booking.state,
    ftStateData: booking.stateData && JSON.stringify(booking.stateData),
  };
  return createJsonReply(stringify(response) as string);
}

const journalRequestSchema = z.object({
  ftJournalType: z.literal(TAR_JOURNAL_TYPE),
  From: z.bigint().default(0n),
  To: z.bigint().default(0n),
});

export function readJournal(cashbox: Cashbox, body: string): Reply {
  const { From, To } = journalRequestSchema.parse(parse(body, null, parseNumberAndBigInt));
  const logs = cashbox.journals.flatMap((journal) => {
    const ticks = UNIX_EPOCH_TICKS + BigInt(journal.storedAt.getTime()) * 10_000n;
    return ticks >= From && (To === 0n || ticks <= To) ? journal.logs : [];
  });
  const archive = logs.length > 0 ? Readable.from(packTarJournal(cashbox.tse, logs)) : '';
  return { statusCode: 200, contentType: 'application/octet-stream', body: archive };
}
