/** Document inputs for tests and screenshots. The TSE values have real lengths and sign nothing. */
import type { FiscalResult } from '@/domain/api/fiscal';
import type { ReceiptInput } from '@/domain/documents/receipt';
import type { TicketInput } from '@/domain/documents/ticket';

const ORGANISATION = {
  name: 'Stadttheater Lindenau',
  timeZone: 'Europe/Berlin',
  address: { street: 'Theaterplatz 1', postalCode: '04177', city: 'Leipzig' },
  taxNumber: '232/145/01234',
  vatId: null,
};

const TSE_VALUES = {
  registerSerialNumber: 'q3Jk8mWZtU2xvB7nYc1sLA',
  processType: 'Kassenbeleg-V1',
  processData: 'Beleg^0.00_33.00_0.00_0.00_0.00^33.00:Bar',
  transactionNumber: 9102,
  signatureCounter: 18_204,
  startTime: '2027-01-16T18:12:07.000Z',
  endTime: '2027-01-16T18:12:08.000Z',
  algorithm: 'ecdsa-plain-SHA256',
  logTimeFormat: 'unixTime',
  signature:
    'mT4c0Xq1Zr8LbN5vKe2WdY7uHs9JgP3oAi6FxC+lQw/EnR0tVyB4kM8zUj1DhS5aGf7pOc2IeL9rXb3NqW6vTg==',
  publicKey:
    'BHx7Ya2Kp9Lm4Qe1Rt6Zu3Io8Ws5Df0Gh7Jk2Xc9Vb4Nm1Qa6Sz3Ed8Cr5Fv0Tg7By2Hn9Uj4Mi1Ko6Lp3Aw8Es=',
};

export const SIGNED_RESULT = {
  ...TSE_VALUES,
  state: 'signed',
  fiscalTxId: 'ft238E#IT9102',
  tseSerialNumber: '4a3f9c0d7be1528866f0c4d9a1b27e35c8d04f6a9b3e7d1250fa6c8e4b9d0713',
  firstItemTime: '2027-01-16T18:11:41.000Z',
  certificationId: 'BSI-K-TR-0490-2021',
  qrPayload: ['V0', ...Object.values(TSE_VALUES)].join(';'),
} satisfies FiscalResult;

const ADULT_TICKET = {
  priceCategoryName: 'Adult',
  priceCents: 1250,
  vatRatePercent: 7,
  slotStartsAt: '2027-01-16T18:15:00.000Z',
} as const;

export const RECEIPT_INPUT: ReceiptInput = {
  organisation: ORGANISATION,
  language: 'en',
  registerName: 'Register 1',
  registerSerialNumber: 'foyer-register-1',
  cashierName: 'Mara Keller',
  orderNumber: 'R1-004182',
  order: {
    eventTitle: 'Light and Shadow',
    startedAt: '2027-01-16T18:11:41.000Z',
    paidAt: '2027-01-16T18:12:07.000Z',
    tickets: [
      ADULT_TICKET,
      ADULT_TICKET,
      { ...ADULT_TICKET, priceCategoryName: 'Reduced', priceCents: 800 },
    ],
    payment: { method: 'cash', tenderedCents: 5000 },
  },
  fiscalResult: SIGNED_RESULT,
};

export const TICKET_INPUT: TicketInput = {
  organisation: ORGANISATION,
  language: 'en',
  orderNumber: 'R1-004183',
  order: { eventTitle: 'The Magic Flute', venue: 'Great Hall' },
  ticket: {
    code: 'k7m2xq9dhv4tzr8bnw3pcj6ysf5gea2u',
    slotStartsAt: '2027-01-16T18:30:00.000Z',
    priceCategoryName: 'Stalls',
    priceCents: 4200,
    seatLabel: 'Row D · Seat 6',
    holderName: 'Łukasz Müller',
  },
};
