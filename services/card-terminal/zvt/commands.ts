import { BMP } from './bitmaps';
import { encodeBcd, fromHex } from './bytes';
import { CONTROL_FIELD, encodeFrame } from './frame';

const EURO = encodeBcd(978, 2);

// The register prints payment and administration receipts from the terminal's text, requests
// intermediate statuses, and allows no amount to be typed on the terminal.
const CONFIG_BYTE = 0x9e;

// Tag 12: 32 columns, which fit every paper width. Tag 26: the terminal may send text blocks.
const REGISTRATION_TLV = fromHex('06 09 12 01 32 26 04 0A 02 06 D3');

const RESEND_STATUS = 0x01;
const OMIT_RECEIPT = 0x02;

function encodeAmount(amountCents: number): number[] {
  return [BMP.amount, ...encodeBcd(amountCents, 6), BMP.currency, ...EURO];
}

function encodeProtected(controlField: number, password: string, data: number[] = []): Uint8Array {
  return encodeFrame(controlField, [...encodeBcd(password, 3), ...data]);
}

export function encodeRegistration(password: string): Uint8Array {
  const data = [CONFIG_BYTE, ...EURO, ...REGISTRATION_TLV];
  return encodeProtected(CONTROL_FIELD.registration, password, data);
}

export function encodeAuthorisation(amountCents: number): Uint8Array {
  return encodeFrame(CONTROL_FIELD.authorisation, encodeAmount(amountCents));
}

export function encodeReversal(
  password: string,
  receiptNumber: string,
  amountCents: number,
): Uint8Array {
  const data = [BMP.receiptNumber, ...encodeBcd(receiptNumber, 2), ...encodeAmount(amountCents)];
  return encodeProtected(CONTROL_FIELD.reversal, password, data);
}

export function encodeRefund(password: string, amountCents: number): Uint8Array {
  return encodeProtected(CONTROL_FIELD.refund, password, encodeAmount(amountCents));
}

export function encodeEndOfDay(password: string): Uint8Array {
  return encodeProtected(CONTROL_FIELD.endOfDay, password);
}

export function encodeRepeatReceipt(password: string, content: 'status' | 'all'): Uint8Array {
  const serviceByte = content === 'all' ? RESEND_STATUS : RESEND_STATUS | OMIT_RECEIPT;
  return encodeProtected(CONTROL_FIELD.repeatReceipt, password, [BMP.serviceByte, serviceByte]);
}
