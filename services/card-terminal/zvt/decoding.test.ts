import fc from 'fast-check';
import { encodeReceipts, encodeStatusInformation } from '@/dev/simulators/card-terminal/messages';
import { maskCardNumbers } from '@/domain/card-terminal';
import { createReceiveBuffer } from '@/services/transport/receive-buffer';
import { fromHex, toHex } from './bytes';
import {
  encodeAuthorisation,
  encodeEndOfDay,
  encodeRefund,
  encodeRepeatReceipt,
  encodeReversal,
} from './commands';
import { encodeFrame } from './frame';
import { createZvtTerminal } from './zvt-terminal';

const SEEDED = { seed: 20007, numRuns: 300 };
const SETTINGS = { host: '127.0.0.1', port: 20007, password: '123456', terminalId: null };

// Registration completes, Repeat Receipt is rejected and the authorisation is acknowledged.
const PREAMBLE = fromHex('800000 060F00 848300 800000');
const RECORD = { kind: 'payment', amountCents: 2500, traceNumber: 975, receiptNumber: 231 };

function encodeOutcome(resultCode, ending) {
  const record = { ...RECORD, resultCode };
  const frames = [encodeStatusInformation(record), ...encodeReceipts(record), fromHex(ending)];
  return frames.flatMap((frame) => [...frame]);
}

const APPROVAL = encodeOutcome(0x00, '060F00');
const DECLINE = encodeOutcome(0x05, '061E0105');

/** Pays on a connection that delivers `bytes` in reads of `readLengths` and then closes. */
async function getOutcome(bytes, readLengths = []) {
  const remainingBytes = [...PREAMBLE, ...bytes];
  const received = createReceiveBuffer();
  for (const readLength of [...readLengths, Infinity]) {
    received.push(Uint8Array.from(remainingBytes.splice(0, readLength)));
  }
  received.end();
  const transport = { read: received.read, write: async () => {}, close: () => {} };
  return (await createZvtTerminal(async () => transport, SETTINGS).pay(2500)).outcome;
}

const readLengths = fc.array(fc.integer({ min: 1, max: 40 }), { size: 'medium' });

describe('decoding', () => {
  it('reports an approval however it is split and merged', () =>
    fc.assert(
      fc.asyncProperty(readLengths, async (lengths) => {
        expect(await getOutcome(APPROVAL, lengths)).toBe('approved');
      }),
      SEEDED,
    ));

  it('reports a truncated approval as timed out', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(APPROVAL.length - 1), readLengths, async (length, lengths) => {
        expect(await getOutcome(APPROVAL.slice(0, length), lengths)).toBe('timed_out');
      }),
      SEEDED,
    ));

  it('reports no approval for a decline with random bytes inserted', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(DECLINE.length), fc.uint8Array(), async (index, noise) => {
        const bytes = [...DECLINE.slice(0, index), ...noise, ...DECLINE.slice(index)];
        expect(await getOutcome(bytes)).not.toBe('approved');
      }),
      SEEDED,
    ));

  it('reports no approval for known frames with random data and no result 00', () => {
    const data = fc.array(fc.integer({ min: 1, max: 255 }), { maxLength: 300, size: 'max' });
    const frame = fc.tuple(fc.constantFrom(0x040f, 0x04ff, 0x06d1, 0x06d3, 0x060f), data);
    return fc.assert(
      fc.asyncProperty(fc.array(frame), readLengths, async (frames, lengths) => {
        const bytes = frames.flatMap(([controlField, body]) => [
          ...encodeFrame(controlField, body),
        ]);
        expect(await getOutcome(bytes, lengths)).not.toBe('approved');
      }),
      SEEDED,
    );
  });

  it("does not take the terminal's own reversal for an approval", async () => {
    const reversal = encodeStatusInformation({
      ...RECORD,
      resultCode: 0,
      originalTraceNumber: 974,
    });

    expect(await getOutcome([...reversal, ...fromHex('060F00')])).toBe('timed_out');
  });
});

describe('commands', () => {
  it.each([
    ['06010A04000000002500490978', encodeAuthorisation(2500)],
    ['06301012345687023104000000002500490978', encodeReversal('123456', '0231', 2500)],
    ['06310D12345604000000002500490978', encodeRefund('123456', 2500)],
    ['065003123456', encodeEndOfDay('123456')],
    ['0620051234560301', encodeRepeatReceipt('123456', 'all')],
  ])('encodes %s', (expectedHex, frame) => {
    expect(toHex(frame)).toBe(expectedHex);
  });
});

describe('maskCardNumbers', () => {
  it.each([
    ['PAN 541333******1234', 'PAN ************1234'],
    ['4111 1111 1111 1234', '**** **** **** 1234'],
    ['AID: A0000000041010', 'AID: A0000000041010'],
    ['Terminal-ID 52523535', 'Terminal-ID 52523535'],
  ])('turns %j into %j', (text, expected) => {
    expect(maskCardNumbers(text)).toBe(expected);
  });
});
