/** Builds the bodies of `POST /sign`. They are archived for 10 years and hold no buyer data. */
import { stringify } from 'lossless-json';
import type { FiscalRecordType, PaymentType } from '@/domain/api/fiscal';
import type { FiscalLine } from '../tables';
import {
  CASH_ITEM_CASES,
  PAY_ITEMS,
  RECEIPT_CASES,
  RECEIPT_FLAGS,
  SERVICE_CASES_BY_VAT_RATE,
} from './protocol';

export interface CashboxIdentity {
  middlewareCashboxId: string;
  posSystemId: string;
}

export interface OriginalRecord {
  id: string;
  /** Null if the same cashbox booked the original, which the middleware then finds by its id. */
  otherCashbox: {
    serialNumber: string;
    zNumber: number;
    receiptIdentification: string;
    occurredAt: Date;
  } | null;
}

export interface RecordToSign {
  id: string;
  type: FiscalRecordType;
  startedAt: Date;
  occurredAt: Date;
  cashierName?: string;
  eventTitle?: string | null;
  lines?: readonly FiscalLine[];
  payment?: { type: PaymentType; amountCents: number };
  original?: OriginalRecord;
}

export interface SigningRequest {
  isStart: boolean;
  requestBody: string;
}

const RECEIPT_CASES_BY_TYPE: Record<FiscalRecordType, bigint> = {
  sale: RECEIPT_CASES.sale,
  reversal: RECEIPT_CASES.sale | RECEIPT_FLAGS.refund,
  abort: RECEIPT_CASES.abortTransaction,
  float: RECEIPT_CASES.cashMovement,
  cash_in: RECEIPT_CASES.cashMovement,
  cash_out: RECEIPT_CASES.cashMovement,
  difference: RECEIPT_CASES.cashMovement,
  removal: RECEIPT_CASES.cashMovement,
  initial_operation: RECEIPT_CASES.initialOperation,
  zero_receipt: RECEIPT_CASES.zeroReceipt | RECEIPT_FLAGS.tseInfo,
  daily_closing: RECEIPT_CASES.dailyClosing,
  monthly_closing: RECEIPT_CASES.monthlyClosing,
  yearly_closing: RECEIPT_CASES.yearlyClosing,
};

function getChargeItemCase({ businessCase, vatRatePercent }: FiscalLine): bigint {
  switch (businessCase) {
    case 'Umsatz':
      return SERVICE_CASES_BY_VAT_RATE[vatRatePercent];
    case 'Geldtransit':
      return CASH_ITEM_CASES.transit;
    case 'DifferenzSollIst':
      return CASH_ITEM_CASES.difference;
    default:
      return CASH_ITEM_CASES.other;
  }
}

function buildReference(original: OriginalRecord | undefined): object {
  if (!original) return {};
  if (!original.otherCashbox) return { cbPreviousReceiptReference: original.id };
  const { serialNumber, zNumber, receiptIdentification, occurredAt } = original.otherCashbox;
  const reference = {
    RefType: 'Transaktion',
    RefMoment: occurredAt.toISOString(),
    RefCashBoxIdentification: serialNumber,
    RefClosingNr: zNumber,
    RefReceiptId: receiptIdentification,
  };
  return { ftReceiptCaseData: { DE: reference } };
}

function buildBody(cashbox: CashboxIdentity, record: RecordToSign, receiptCase: bigint): string {
  const { lines = [], payment, eventTitle } = record;
  const body = {
    ftCashBoxID: cashbox.middlewareCashboxId,
    ftPosSystemId: cashbox.posSystemId,
    // Each register has its own cashbox, so there is one terminal.
    cbTerminalID: '1',
    cbUser: record.cashierName,
    cbReceiptReference: record.id,
    cbReceiptMoment: record.occurredAt.toISOString(),
    ftReceiptCase: receiptCase,
    cbChargeItems: lines.map((line) => ({
      Quantity: line.quantity,
      Description: eventTitle ? `${eventTitle}: ${line.description}` : line.description,
      Amount: (line.quantity * line.unitPriceCents) / 100 || 0,
      VATRate: line.vatRatePercent,
      ftChargeItemCase: getChargeItemCase(line),
      Moment: record.startedAt.toISOString(),
    })),
    cbPayItems: (payment ? [payment] : []).map(({ type, amountCents }) => ({
      ...PAY_ITEMS[type],
      Quantity: record.type === 'reversal' ? -1 : 1,
      Amount: amountCents / 100,
    })),
    ...buildReference(record.original),
  };
  return stringify(body) as string;
}

/** One request in the implicit flow, except for an abort, which needs an explicit start. */
export function buildSigningRequests(
  cashbox: CashboxIdentity,
  record: RecordToSign,
): SigningRequest[] {
  const requestBody = buildBody(cashbox, record, RECEIPT_CASES_BY_TYPE[record.type]);
  if (record.type !== 'abort') return [{ isStart: false, requestBody }];
  const start = { ...record, occurredAt: record.startedAt };
  return [
    { isStart: true, requestBody: buildBody(cashbox, start, RECEIPT_CASES.startTransaction) },
    { isStart: false, requestBody },
  ];
}
