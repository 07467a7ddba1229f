import CodepageEncoder from '@point-of-sale/codepage-encoder';
import { formatDecimalCents } from '@/domain/money';
import { BMP } from '@/services/card-terminal/zvt/bitmaps';
import { encodeBcd, fromHex } from '@/services/card-terminal/zvt/bytes';
import { CONTROL_FIELD, encodeFrame } from '@/services/card-terminal/zvt/frame';
import type { TerminalRecord } from './ledger';

export const TERMINAL_ID = '52523535';

/** Unmasked, as girocard terminals send it. */
export const CARD_NUMBER = '6726123456789014417';

const GIROCARD_TYPE = 0x05;
const TITLES = {
  payment: 'Kartenzahlung',
  reversal: 'Storno',
  refund: 'Gutschrift',
  end_of_day: 'Kassenschnitt',
};

function encodeText(text: string): number[] {
  return [...CodepageEncoder.encode(text, 'cp437')];
}

function encodeLlvar(value: number[]): number[] {
  return [0xf0 | Math.floor(value.length / 10), 0xf0 | (value.length % 10), ...value];
}

function encodeTlv(tag: string, value: number[]): number[] {
  const { length } = value;
  const lengthBytes = length < 0x80 ? [length] : [0x82, length >> 8, length & 0xff];
  return [...fromHex(tag), ...lengthBytes, ...value];
}

export function encodeRegistrationCompletion(): Uint8Array {
  return encodeFrame(CONTROL_FIELD.completion, fromHex(`19 00 29 ${TERMINAL_ID} 49 0978`));
}

export function encodeIntermediateStatus(statusCode: number): Uint8Array {
  return encodeFrame(CONTROL_FIELD.intermediateStatus, [statusCode]);
}

export function encodeStatusInformation(record: TerminalRecord): Uint8Array {
  const { originalTraceNumber } = record;
  const cardFields = [
    ...[BMP.cardNumber, ...encodeLlvar(fromHex(`${CARD_NUMBER}F`))],
    ...[BMP.cardType, GIROCARD_TYPE],
    ...[BMP.cardName, ...encodeLlvar(encodeText('girocard\0'))],
    ...[BMP.authorisationCode, ...encodeText('750071\0\0')],
  ];
  return encodeFrame(CONTROL_FIELD.statusInformation, [
    ...[BMP.resultCode, record.resultCode],
    ...[BMP.amount, ...encodeBcd(record.amountCents, 6)],
    ...[BMP.traceNumber, ...encodeBcd(record.traceNumber, 3)],
    ...[BMP.receiptNumber, ...encodeBcd(record.receiptNumber, 2)],
    ...[BMP.terminalId, ...fromHex(TERMINAL_ID)],
    ...(originalTraceNumber ? [BMP.originalTraceNumber, ...encodeBcd(originalTraceNumber, 3)] : []),
    ...(record.kind === 'end_of_day' ? [] : cardFields),
  ]);
}

function encodeReceipt(receiptType: number, heading: string, record: TerminalRecord): Uint8Array {
  const formatRow = (label: string, value: string): string =>
    label + value.padStart(32 - label.length);
  const lines = [
    `** ${heading} **`,
    TITLES[record.kind],
    formatRow('Terminal-ID', TERMINAL_ID),
    formatRow('Beleg-Nr.', String(record.receiptNumber).padStart(4, '0')),
    ...(record.kind === 'end_of_day' ? [] : [formatRow('girocard', CARD_NUMBER)]),
    formatRow('Betrag', `EUR ${formatDecimalCents(record.amountCents, ',')}`),
    record.resultCode === 0 ? 'Vorgang erfolgreich' : 'Vorgang nicht möglich',
  ];
  const elements = lines.flatMap((line) => encodeTlv('07', encodeText(line)));
  return encodeFrame(
    CONTROL_FIELD.printTextBlock,
    encodeTlv('06', [
      ...encodeTlv('1F07', [receiptType]),
      ...encodeTlv('25', [...elements, ...encodeTlv('09', [0x81])]),
    ]),
  );
}

export function encodeReceipts(record: TerminalRecord): Uint8Array[] {
  if (record.kind === 'end_of_day') return [encodeReceipt(3, 'Tagesabschluss', record)];
  const customerReceipt = encodeReceipt(2, 'Kundenbeleg', record);
  return record.resultCode === 0
    ? [encodeReceipt(1, 'Händlerbeleg', record), customerReceipt]
    : [customerReceipt];
}
