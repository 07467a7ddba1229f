/** A bitmap (BMP) is a one-byte number followed by a value whose length the number implies. */
import { readTlvRange, type ValueRange } from './tlv';

export const BMP = {
  serviceByte: 0x03,
  amount: 0x04,
  tlv: 0x06,
  traceNumber: 0x0b,
  cardNumber: 0x22,
  resultCode: 0x27,
  terminalId: 0x29,
  originalTraceNumber: 0x37,
  authorisationCode: 0x3b,
  currency: 0x49,
  receiptNumber: 0x87,
  cardType: 0x8a,
  cardName: 0x8b,
} as const;

/** A byte count, or how the value states its own length. */
type BitmapLength = number | 'llvar' | 'lllvar' | 'tlv';

const BITMAPS_BY_LENGTH: [BitmapLength, number[]][] = [
  [1, [0x01, 0x02, 0x03, 0x05, 0x19, 0x27, 0x8a, 0x8c, 0xa0]],
  [2, [0x0d, 0x0e, 0x17, 0x3a, 0x49, 0x87]],
  [3, [0x0b, 0x0c, 0x37, 0x3d, 0x88, 0xaa]],
  [4, [0x29]],
  [5, [0xba]],
  [6, [0x04]],
  [8, [0x3b]],
  [15, [0x2a]],
  ['llvar', [0x22, 0x23, 0x2d, 0x4c, 0x8b, 0xa7]],
  ['lllvar', [0x24, 0x2e, 0x3c, 0x60, 0x9a, 0xaf]],
  ['tlv', [0x06]],
];

function locateValue(bytes: Uint8Array, offset: number, length: BitmapLength): ValueRange {
  if (length === 'tlv') return readTlvRange(bytes, offset);
  if (typeof length === 'number') return { start: offset, end: offset + length };
  // Each length byte carries one decimal digit: F1 F7 is 17.
  const start = offset + (length === 'llvar' ? 2 : 3);
  const byteCount = bytes
    .subarray(offset, start)
    .reduce((count, byte) => 10 * count + (byte & 0x0f), 0);
  return { start, end: start + byteCount };
}

/** An unknown or truncated bitmap cannot be skipped, so it ends the result. */
export function decodeBitmaps(bytes: Uint8Array): Map<number, Uint8Array> {
  const values = new Map<number, Uint8Array>();
  for (let offset = 0; offset < bytes.length;) {
    const bitmap = bytes[offset] as number;
    const length = BITMAPS_BY_LENGTH.find(([, bitmaps]) => bitmaps.includes(bitmap))?.[0];
    if (length === undefined) break;
    const { start, end } = locateValue(bytes, offset + 1, length);
    if (end > bytes.length) break;
    values.set(bitmap, bytes.subarray(start, end));
    offset = end;
  }
  return values;
}
