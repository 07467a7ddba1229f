/** Decodes captures of real terminal traffic and compares them with an independent decoder's values. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { decodeBitmaps } from '@/services/card-terminal/zvt/bitmaps';
import { fromHex, toHex } from '@/services/card-terminal/zvt/bytes';
import { CONTROL_FIELD, createFrameDecoder, type Frame } from '@/services/card-terminal/zvt/frame';
import { decodePrintLine, decodeTextBlock } from '@/services/card-terminal/zvt/print-messages';
import {
  decodeIntermediateStatus,
  decodeTransactionStatus,
} from '@/services/card-terminal/zvt/status-messages';
import { decodeText } from '@/services/card-terminal/zvt/text';
import { decodeTlv } from '@/services/card-terminal/zvt/tlv';

type Fields = Record<string, unknown>;

interface Capture {
  id: string;
  hex: string;
  chunkLengths?: number[];
  expected: Fields;
}

const readNumber = (value: Uint8Array): number => Number(toHex(value));
const readByte = (value: Uint8Array): unknown => value[0];
const readText = (value: Uint8Array): string => decodeText(value).trimEnd();

function describeTlv(bytes: Uint8Array): unknown[] {
  return decodeTlv(bytes).map(({ tag, value }) =>
    parseInt(tag.slice(0, 2), 16) & 0x20
      ? { tag, children: describeTlv(value) }
      : { tag, value: toHex(value) },
  );
}

function describeTotals(value: Uint8Array): Fields {
  const cardNames = ['girocard', 'jcb', 'mastercard', 'amex', 'visa', 'diners', 'other'];
  const cardTotals = cardNames.map((name, index) => {
    const entry = value.subarray(4 + 7 * index, 11 + 7 * index);
    return [name, { count: entry[0], amountCents: readNumber(entry.subarray(1)) }];
  });
  return {
    firstReceiptNumber: toHex(value.subarray(0, 2)),
    lastReceiptNumber: toHex(value.subarray(2, 4)),
    ...Object.fromEntries(cardTotals),
  };
}

/** Fields that the driver only delimits, under the names that the captures use. */
const BITMAP_FIELDS: [name: string, bitmap: number, read: (value: Uint8Array) => unknown][] = [
  ['tlv', 0x06, describeTlv],
  ['traceNumber', 0x0b, toHex],
  ['time', 0x0c, toHex],
  ['date', 0x0d, toHex],
  ['expiryDate', 0x0e, toHex],
  ['cardSequenceNumber', 0x17, readNumber],
  ['paymentType', 0x19, readByte],
  ['statusByte', 0x19, readByte],
  ['maskedPan', 0x22, (value) => toHex(value).replaceAll('E', '*').replace(/F+$/, '')],
  ['terminalId', 0x29, toHex],
  ['merchantNumber', 0x2a, readText],
  ['additionalText', 0x3c, readText],
  ['currencyCode', 0x49, readNumber],
  ['totals', 0x60, describeTotals],
  ['receiptNumber', 0x87, toHex],
  ['turnoverNumber', 0x88, toHex],
  ['cardType', 0x8a, readByte],
  ['operatorCardType', 0x8c, readByte],
  ['hostResultCode', 0xa0, readByte],
];

function describeBitmaps(bytes: Uint8Array): Fields {
  const bitmaps = decodeBitmaps(bytes);
  return Object.fromEntries(
    BITMAP_FIELDS.flatMap(([name, bitmap, read]) => {
      const value = bitmaps.get(bitmap);
      return value ? [[name, read(value)]] : [];
    }),
  );
}

function describeFrame({ controlField, data }: Frame): Fields {
  switch (controlField) {
    case CONTROL_FIELD.registration:
    case CONTROL_FIELD.endOfDay:
      return {
        password: toHex(data.subarray(0, 3)),
        configByte: data[3],
        currencyCode: readNumber(data.subarray(4, 6)),
      };
    case CONTROL_FIELD.intermediateStatus: {
      const { prompt, timeoutMs } = decodeIntermediateStatus(data);
      return {
        ...describeBitmaps(data.subarray(2)),
        intermediateStatus: data[0],
        timeoutMinutes: Number(timeoutMs) / 60_000,
        lines: prompt.text?.split('\n'),
      };
    }
    case CONTROL_FIELD.statusInformation: {
      const status = decodeTransactionStatus(data);
      return { ...status, authorizationCode: status?.authorisationCode, ...describeBitmaps(data) };
    }
    case CONTROL_FIELD.abort:
      return { resultCode: data[0], ...describeBitmaps(data.subarray(1)) };
    case CONTROL_FIELD.printLine: {
      const { lines, isLast } = decodePrintLine(data);
      const line = lines[0] ?? { text: '', isCentered: false };
      return {
        ...describeBitmaps(data.subarray(1)),
        ...line,
        attribute: data[0],
        isLastLine: isLast,
      };
    }
    case CONTROL_FIELD.printTextBlock: {
      const { type, lines, isLast } = decodeTextBlock(data);
      const receiptType = ['unspecified', 'merchant', 'customer', 'administration'].indexOf(type);
      return { receiptType, isLastBlock: isLast, lines: lines.map(({ text }) => text) };
    }
    default:
      return describeBitmaps(data);
  }
}

function checkCapture({ id, hex, chunkLengths = [], expected }: Capture): void {
  const decoder = createFrameDecoder();
  const bytes = fromHex(hex);
  for (const length of [...chunkLengths, Infinity]) {
    decoder.push(Uint8Array.from(bytes.splice(0, length)));
  }
  const frame = decoder.takeFrame();
  assert.ok(frame, `${id} is not a whole frame`);
  const fields: Fields = {
    controlField: frame.controlField.toString(16).padStart(4, '0').toUpperCase(),
    dataLength: frame.data.length,
    ...describeFrame(frame),
  };
  const actual = Object.fromEntries(Object.keys(expected).map((name) => [name, fields[name]]));
  assert.deepEqual({ id, ...actual }, { id, ...expected });
}

export async function checkZvtCaptures(fixtureDirectory: string): Promise<void> {
  const json = await readFile(path.join(fixtureDirectory, 'zvt', 'messages.json'), 'utf8');
  const { messages } = JSON.parse(json) as { messages: Capture[] };
  assert.ok(messages.length > 0, 'messages.json holds no capture');
  messages.forEach(checkCapture);
}
