import { BMP, decodeBitmaps } from '@/services/card-terminal/zvt/bitmaps';
import { toHex } from '@/services/card-terminal/zvt/bytes';
import { CONTROL_FIELD, encodeFrame, type Frame } from '@/services/card-terminal/zvt/frame';
import { sumBookings } from './ledger';
import type { Link } from './link';
import { encodeReceipts, encodeRegistrationCompletion, encodeStatusInformation } from './messages';
import type { TerminalState } from './state';
import { ACKNOWLEDGEMENT, runTransaction, sendEnding, sendFrames } from './transaction';

export const TERMINAL_PASSWORD = '123456';

const PASSWORD_BYTE_COUNT = 3;
const RESULT = { notPossible: 0x83, notReady: 0xa0, alreadyReversed: 0xb4, notReversible: 0xb5 };
const OMIT_RECEIPT = 0x02;

type CommandHandler = (
  state: TerminalState,
  link: Link,
  readNumber: (bitmap: number) => number,
) => Promise<unknown>;

const handleReversal: CommandHandler = (state, link, readNumber) => {
  const bookings = state.ledger.getUnsettledBookings();
  const payment = bookings.find(
    ({ kind, receiptNumber, amountCents }) =>
      kind === 'payment' &&
      receiptNumber === readNumber(BMP.receiptNumber) &&
      amountCents === readNumber(BMP.amount),
  );
  if (!payment) return sendEnding(link, RESULT.notReversible);
  const { amountCents, traceNumber: originalTraceNumber } = payment;
  if (bookings.some((booking) => booking.originalTraceNumber === originalTraceNumber)) {
    return sendEnding(link, RESULT.alreadyReversed);
  }
  return runTransaction(state, link, { kind: 'reversal', amountCents, originalTraceNumber });
};

const handleEndOfDay: CommandHandler = async ({ ledger }, link) => {
  const amountCents = Math.abs(sumBookings(ledger.getUnsettledBookings()));
  const record = ledger.createRecord({ kind: 'end_of_day', resultCode: 0, amountCents });
  ledger.lastRecord = record;
  ledger.settle();
  await sendFrames(link, [encodeStatusInformation(record), ...encodeReceipts(record)]);
  await sendEnding(link, 0);
};

const handleRepeatReceipt: CommandHandler = async ({ ledger }, link, readNumber) => {
  const receipts =
    readNumber(BMP.serviceByte) & OMIT_RECEIPT ? [] : encodeReceipts(ledger.lastRecord);
  await sendFrames(link, [encodeStatusInformation(ledger.lastRecord), ...receipts]);
  await sendEnding(link, 0);
};

const HANDLERS: Record<number, CommandHandler> = {
  [CONTROL_FIELD.registration]: (_state, link) =>
    sendFrames(link, [encodeRegistrationCompletion()]),
  [CONTROL_FIELD.authorisation]: (state, link, readNumber) =>
    runTransaction(state, link, { kind: 'payment', amountCents: readNumber(BMP.amount) }),
  [CONTROL_FIELD.refund]: (state, link, readNumber) =>
    runTransaction(state, link, { kind: 'refund', amountCents: readNumber(BMP.amount) }),
  [CONTROL_FIELD.reversal]: handleReversal,
  [CONTROL_FIELD.endOfDay]: handleEndOfDay,
  [CONTROL_FIELD.repeatReceipt]: handleRepeatReceipt,
};

const TRANSACTION_COMMANDS: number[] = [
  CONTROL_FIELD.authorisation,
  CONTROL_FIELD.reversal,
  CONTROL_FIELD.refund,
];

export async function handleCommand(
  state: TerminalState,
  link: Link,
  { controlField, data }: Frame,
): Promise<void> {
  const { cutPoint, isRepeatReceiptSupported } = state.behaviour;
  if (cutPoint && TRANSACTION_COMMANDS.includes(controlField)) {
    state.behaviour.cutPoint = null;
    link.scheduleCut(cutPoint);
  }
  if (state.waitingTransaction) {
    return link.send(encodeFrame(CONTROL_FIELD.rejection | RESULT.notReady));
  }

  const handler = HANDLERS[controlField];
  const hasPassword = controlField !== CONTROL_FIELD.authorisation;
  const isPasswordWrong =
    hasPassword && toHex(data.subarray(0, PASSWORD_BYTE_COUNT)) !== TERMINAL_PASSWORD;
  const isUnsupported = controlField === CONTROL_FIELD.repeatReceipt && !isRepeatReceiptSupported;
  if (!handler || isPasswordWrong || isUnsupported) {
    return link.send(encodeFrame(CONTROL_FIELD.rejection | RESULT.notPossible));
  }

  link.send(ACKNOWLEDGEMENT);
  const bitmaps = decodeBitmaps(hasPassword ? data.subarray(PASSWORD_BYTE_COUNT) : data);
  await handler(state, link, (bitmap) => Number(toHex(bitmaps.get(bitmap) ?? new Uint8Array())));
}
