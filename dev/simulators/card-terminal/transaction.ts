import { CONTROL_FIELD, encodeFrame, getReplyCode } from '@/services/card-terminal/zvt/frame';
import type { TerminalRecord } from './ledger';
import type { Link } from './link';
import { encodeIntermediateStatus, encodeReceipts, encodeStatusInformation } from './messages';
import type { CardDecision, TerminalState, WaitingTransaction } from './state';

const STATUS = { presentCard: 0x0a, wait: 0x0e, wrongPin: 0x15 };
const RESULT = { hostDecline: 0x05, hostWrongPin: 0x37, error: 0x66, abortKey: 0x6c };
const ABORT_REFUSAL = encodeFrame(CONTROL_FIELD.rejection | 0x83);

export const ACKNOWLEDGEMENT = encodeFrame(CONTROL_FIELD.acknowledgement);

export interface TransactionRequest extends Omit<WaitingTransaction, 'decide'> {
  originalTraceNumber?: number;
}

/** Returns whether the register acknowledged every frame. It is too late to abort by now. */
export async function sendFrames(link: Link, frames: Uint8Array[]): Promise<boolean> {
  for (const frame of frames) {
    link.send(frame);
    let reply = await link.receive();
    while (reply.controlField === CONTROL_FIELD.abortRequest) {
      link.send(ABORT_REFUSAL);
      reply = await link.receive();
    }
    if (getReplyCode(reply) !== 0) return false;
  }
  return true;
}

export async function sendEnding(link: Link, resultCode: number): Promise<void> {
  const { completion, abort } = CONTROL_FIELD;
  await sendFrames(link, [
    resultCode === 0 ? encodeFrame(completion) : encodeFrame(abort, [resultCode]),
  ]);
}

async function waitForCard(
  state: TerminalState,
  link: Link,
  request: TransactionRequest,
): Promise<CardDecision | 'abort'> {
  if (state.behaviour.decision !== 'wait') return state.behaviour.decision;
  const decision = new Promise<CardDecision>((decide) => {
    state.waitingTransaction = { ...request, decide };
  });
  try {
    for (;;) {
      const result = await Promise.race([decision, link.waitForActivity()]);
      if (result) return result;
      if ((await link.receive()).controlField !== CONTROL_FIELD.abortRequest) continue;
      link.send(state.behaviour.isAbortRefused ? ABORT_REFUSAL : ACKNOWLEDGEMENT);
      if (!state.behaviour.isAbortRefused) return 'abort';
    }
  } finally {
    state.waitingTransaction = null;
  }
}

/** Books `record` only after its status and every print command were acknowledged. */
async function deliverApproval(
  { ledger, behaviour }: TerminalState,
  link: Link,
  record: TerminalRecord,
): Promise<boolean> {
  let isAcknowledged = false;
  try {
    isAcknowledged = await sendFrames(link, [
      encodeStatusInformation(record),
      ...encodeReceipts(record),
    ]);
    return isAcknowledged;
  } finally {
    if (isAcknowledged || behaviour.unacknowledgedApproval === 'keep') {
      ledger.bookings.push(record);
      ledger.lastRecord = record;
    } else if (behaviour.unacknowledgedApproval === 'reverse_and_report') {
      const reversal = { ...record, originalTraceNumber: record.traceNumber };
      ledger.lastRecord = ledger.createRecord({ ...reversal, kind: 'reversal' });
    }
  }
}

export async function runTransaction(
  state: TerminalState,
  link: Link,
  request: TransactionRequest,
): Promise<void> {
  const { ledger } = state;
  await sendFrames(link, [encodeIntermediateStatus(STATUS.presentCard)]);
  const decision = await waitForCard(state, link, request);
  if (decision === 'abort') return sendEnding(link, RESULT.abortKey);
  await sendFrames(link, [encodeIntermediateStatus(STATUS.wait)]);

  if (decision === 'decline' || decision === 'approve_after_pin_retry') {
    const resultCode = decision === 'decline' ? RESULT.hostDecline : RESULT.hostWrongPin;
    const record = (ledger.lastRecord = ledger.createRecord({ ...request, resultCode }));
    await sendFrames(link, [encodeStatusInformation(record), ...encodeReceipts(record)]);
    if (decision === 'decline') return sendEnding(link, resultCode);
    await sendFrames(link, [encodeIntermediateStatus(STATUS.wrongPin)]);
  }

  const amountCents = request.amountCents + state.behaviour.surchargeCents;
  const approval = ledger.createRecord({ ...request, amountCents, resultCode: 0 });
  const isBooked = await deliverApproval(state, link, approval);
  if (decision === 'approve_and_drop') return link.close();
  await sendEnding(link, isBooked ? 0 : RESULT.error);
}
