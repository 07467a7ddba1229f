export interface TerminalRecord {
  kind: 'payment' | 'reversal' | 'refund' | 'end_of_day';
  resultCode: number;
  amountCents: number;
  traceNumber: number;
  receiptNumber: number;
  originalTraceNumber?: number;
}

/** The simulated terminal's memory. */
export interface Ledger {
  /** What moved money, in order. */
  bookings: TerminalRecord[];
  /** What Repeat Receipt returns. */
  lastRecord: TerminalRecord;
  createRecord(fields: Omit<TerminalRecord, 'traceNumber' | 'receiptNumber'>): TerminalRecord;
  /** Bookings since the last end-of-day. */
  getUnsettledBookings(): TerminalRecord[];
  settle(): void;
}

export function sumBookings(bookings: TerminalRecord[]): number {
  return bookings.reduce(
    (sum, { kind, amountCents }) => sum + (kind === 'payment' ? amountCents : -amountCents),
    0,
  );
}

export function createLedger(): Ledger {
  const bookings: TerminalRecord[] = [];
  let settledCount = 0;
  let traceNumber = 974;

  const createRecord: Ledger['createRecord'] = (fields) => {
    traceNumber += 1;
    return { ...fields, traceNumber, receiptNumber: (traceNumber % 9999) + 1 };
  };

  return {
    bookings,
    lastRecord: createRecord({ kind: 'end_of_day', resultCode: 0, amountCents: 0 }),
    createRecord,
    getUnsettledBookings: () => bookings.slice(settledCount),
    settle: () => void (settledCount = bookings.length),
  };
}
