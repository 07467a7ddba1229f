/** Sends a cashbox's queue, one request at a time, oldest first. The caller holds its lock. */
import type { ServerContext } from '../context';
import { createCashboxClient } from './cashboxes';
import { appendControlRecord } from './control-records';
import { endMiddlewareOutage, startOutage } from './outages';
import {
  type QueueProgress,
  renewOperationId,
  storeBookedOutcome,
  storeRefusal,
} from './signing-outcomes';
import {
  findLastZeroReceipt,
  type QueuedRequest,
  readSigningState,
  type SigningState,
} from './signing-state';
import { isZeroReceiptDue } from './zero-receipt-schedule';

const RECEIPT_TIMEOUT_MS = 10_000;
/** A closing also downloads the TSE's logs. */
const CLOSING_TIMEOUT_MS = 60_000;

/** `stalled`: requests remain that cannot be sent now. */
export type DrainOutcome = 'drained' | 'stalled';

function isClosing({ recordType }: QueuedRequest): boolean {
  return recordType.endsWith('_closing');
}

async function sendRequest(
  context: ServerContext,
  state: SigningState,
  request: QueuedRequest,
): Promise<QueueProgress | 'stalled'> {
  const { database, logger, backgroundWork } = context;
  const { cashbox, middlewareOutage, tseOutage } = state;
  const startedAt = new Date();
  const timeoutMs = isClosing(request) ? CLOSING_TIMEOUT_MS : RECEIPT_TIMEOUT_MS;
  const outcome = await createCashboxClient(context, cashbox).sign({ ...request, timeoutMs });

  // A cashbox that is not started refuses everything else, so its initial operation is repeated.
  const isNotStarted = outcome.kind === 'refused' && request.recordType === 'initial_operation';
  if (isNotStarted) await renewOperationId(database, request);
  if (outcome.kind === 'unanswered' || isNotStarted) {
    if (!middlewareOutage && !backgroundWork.shutdownSignal.aborted) {
      const cause = outcome.reason;
      logger.warn({ registerId: cashbox.registerId, cause }, 'Fiscal middleware unreachable');
      await startOutage(database, cashbox, { kind: 'middleware_unreachable', cause, startedAt });
    }
    return 'stalled';
  }

  if (middlewareOutage) {
    await database
      .transaction()
      .execute((transaction) =>
        endMiddlewareOutage(transaction, cashbox.registerId, middlewareOutage.id),
      );
  }
  if (outcome.kind === 'refused') {
    logger.warn({ recordId: request.recordId, reason: outcome.reason }, 'Fiscal record refused');
    await storeRefusal(database, request, outcome.reason);
    return 'state_changed';
  }
  const progress = await storeBookedOutcome(database, state, request, outcome);
  return middlewareOutage || tseOutage ? 'state_changed' : progress;
}

/**
 * During a TSE failure, only a zero receipt makes the middleware try the TSE again. It goes first,
 * so that waiting records get a signature if the TSE is back.
 */
async function selectRequestsInFailedMode(
  { database }: ServerContext,
  { cashbox: { registerId }, requests }: SigningState,
  outageStartedAt: Date,
  isCheckRequested: boolean,
): Promise<QueuedRequest[]> {
  const lastZeroReceipt = await findLastZeroReceipt(database, registerId);
  if (lastZeroReceipt?.request) return [lastZeroReceipt.request];

  const [nextRequest] = requests;
  // A closing in failed mode would consume its Z number without a signature.
  const sendableRequests = nextRequest && !isClosing(nextRequest) ? [nextRequest] : [];
  const isDue = isZeroReceiptDue({
    now: new Date(),
    outageStartedAt,
    lastAttemptAt: lastZeroReceipt?.createdAt,
    hasWaitingRecords: sendableRequests.length > 0,
  });
  if (!isDue && !isCheckRequested) return sendableRequests;

  await appendControlRecord(database, { registerId, type: 'zero_receipt' });
  const zeroReceipt = await findLastZeroReceipt(database, registerId);
  return zeroReceipt?.request ? [zeroReceipt.request] : [];
}

/** With `isCheckRequested`, a zero receipt that is needed does not wait for its schedule. */
export async function drainSigningQueue(
  context: ServerContext,
  registerId: string,
  isCheckRequested: boolean,
): Promise<DrainOutcome> {
  for (let isFirstBatch = true; ; isFirstBatch = false) {
    const state = await readSigningState(context.database, registerId);
    const requests = state.tseOutage
      ? await selectRequestsInFailedMode(
          context,
          state,
          state.tseOutage.startedAt,
          isCheckRequested && isFirstBatch,
        )
      : state.requests;
    if (requests.length === 0) return state.requests.length === 0 ? 'drained' : 'stalled';

    for (const request of requests) {
      const outcome = await sendRequest(context, state, request);
      if (outcome === 'stalled' || outcome === 'drained') return outcome;
      if (outcome === 'state_changed') break;
    }
  }
}
