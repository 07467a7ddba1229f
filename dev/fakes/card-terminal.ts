import type {
  CardTerminal,
  TransactionResult,
  TransactionStatus,
} from '@/services/card-terminal/card-terminal';

const APPROVAL: Omit<TransactionStatus, 'amountCents'> = {
  resultCode: 0,
  traceNumber: '000001',
  receiptNumber: '0001',
  originalTraceNumber: null,
  authorisationCode: '750071',
  cardName: 'girocard',
  cardLastDigits: '4417',
  isDebit: true,
};

async function approveTransaction(amountCents: number): Promise<TransactionResult> {
  return { outcome: 'approved', status: { ...APPROVAL, amountCents }, receipts: [] };
}

/** An in-memory terminal that approves everything. `overrides` script any other answer. */
export function createFakeCardTerminal(overrides: Partial<CardTerminal> = {}): CardTerminal {
  return {
    testConnection: async () => ({ isSuccessful: true, terminalId: null }),
    pay: approveTransaction,
    reverse: approveTransaction,
    refund: approveTransaction,
    recover: async () => ({ outcome: 'undecidable' }),
    runEndOfDay: async () => ({ isSuccessful: true, totalCents: null, receipts: [] }),
    ...overrides,
  };
}
