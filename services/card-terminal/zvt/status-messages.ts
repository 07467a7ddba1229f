import type { DeclineReason, TerminalPrompt } from '@/domain/card-terminal';
import type { TransactionStatus } from '../card-terminal';
import { BMP, decodeBitmaps } from './bitmaps';
import { toHex } from './bytes';
import { decodeText } from './text';
import { decodeTlv, findTlvValue } from './tlv';

// girocard, V PAY and Maestro. Mastercard and Visa issue both kinds and say so in the card name.
const DEBIT_CARD_TYPES = [0x05, 0x0d, 0x2e];
const MAX_FIELD_LENGTH = 40;

function readDigits(value: Uint8Array | undefined): string | null {
  const digits = value ? toHex(value) : '';
  return /^\d{1,20}$/.test(digits) ? digits : null;
}

function readText(value: Uint8Array | undefined): string | null {
  return (value && decodeText(value).slice(0, MAX_FIELD_LENGTH).trim()) || null;
}

export function decodeTerminalId(data: Uint8Array): string | null {
  return readDigits(decodeBitmaps(data).get(BMP.terminalId));
}

/** Decodes 04 0F; null without a result code. Drops all but four digits of the card number. */
export function decodeTransactionStatus(data: Uint8Array): TransactionStatus | null {
  const bitmaps = decodeBitmaps(data);
  const resultCode = bitmaps.get(BMP.resultCode)?.[0];
  if (resultCode === undefined) return null;

  const amountDigits = readDigits(bitmaps.get(BMP.amount));
  const shortTraceNumber = readDigits(bitmaps.get(BMP.traceNumber));
  const longTraceNumber = readDigits(findTlvValue(decodeTlv(bitmaps.get(BMP.tlv)), '1F2B'));
  const cardNumber = toHex(bitmaps.get(BMP.cardNumber) ?? new Uint8Array());
  const cardName = readText(bitmaps.get(BMP.cardName));
  return {
    resultCode,
    amountCents: amountDigits === null ? null : Number(amountDigits),
    traceNumber: Number(shortTraceNumber) === 0 ? longTraceNumber : shortTraceNumber,
    receiptNumber: readDigits(bitmaps.get(BMP.receiptNumber)),
    originalTraceNumber: readDigits(bitmaps.get(BMP.originalTraceNumber)),
    authorisationCode: readText(bitmaps.get(BMP.authorisationCode)),
    cardName,
    cardLastDigits: cardNumber.match(/(\d{4})F*$/)?.[1] ?? null,
    isDebit:
      DEBIT_CARD_TYPES.includes(bitmaps.get(BMP.cardType)?.[0] ?? 0) ||
      /debit|girocard/i.test(cardName ?? ''),
  };
}

const STEPS_BY_STATUS: Record<number, TerminalPrompt['step']> = {
  0x01: 'see_pin_pad',
  0x02: 'see_pin_pad',
  0x05: 'reversing',
  0x0a: 'present_card',
  0x0b: 'remove_card',
  0x15: 'wrong_pin',
};

export interface IntermediateStatus {
  prompt: TerminalPrompt;
  /** Replaces T4 until the next status. */
  timeoutMs: number | null;
}

/** Decodes 04 FF: a status code, optionally a timeout in BCD minutes, optionally display lines. */
export function decodeIntermediateStatus(data: Uint8Array): IntermediateStatus {
  const elements = decodeTlv(decodeBitmaps(data.subarray(2)).get(BMP.tlv));
  const characterSet = findTlvValue(elements, '14')?.[0];
  const lines = decodeTlv(findTlvValue(elements, '24'))
    .filter(({ tag }) => tag === '07')
    .map(({ value }) => decodeText(value, characterSet).trim());
  return {
    prompt: { step: STEPS_BY_STATUS[data[0] ?? 0] ?? 'wait', text: lines.join('\n') || null },
    timeoutMs: Number(readDigits(data.subarray(1, 2))) * 60_000 || null,
  };
}

export const RESULT_CODE = {
  success: 0x00,
  processingError: 0x66,
  notPossible: 0x83,
  alreadyReversed: 0xb4,
} as const;

const RESULT_CODES_BY_REASON: [DeclineReason, number[]][] = [
  ['card_unreadable', [0x64, 0x65]],
  ['end_of_day_due', [0x6a, 0xf0]],
  ['cancelled', [0x6c]],
  ['card_expired', [0x78]],
  ['no_bank_connection', [0x7d, 0x9b, 0xa1, 0xa3]],
  ['terminal_busy', [0xa0]],
  ['already_reversed', [RESULT_CODE.alreadyReversed]],
  ['not_reversible', [0xb5]],
];

export function getDeclineReason(resultCode: number): DeclineReason {
  if (resultCode >= 0x01 && resultCode <= 0x63) return 'declined_by_bank';
  const entry = RESULT_CODES_BY_REASON.find(([, codes]) => codes.includes(resultCode));
  return entry?.[0] ?? 'terminal_error';
}
