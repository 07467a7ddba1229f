import type { ColumnType, Generated } from 'kysely';
import type { FiscalRecordType, OutageKind, PaymentType, TseSignature } from '@/domain/api/fiscal';
import type { BusinessCase, CashCategory } from '@/domain/cash-book';
import type { VatRatePercent, VatTotal } from '@/domain/money';
import type { GeneratedTimestamp, Json, NullableJson, Timestamp } from '../database/columns';

export interface FiscalLine {
  businessCase: BusinessCase;
  /** German or the shop's own wording; never buyer data. */
  description: string;
  /** Null unless `businessCase` is `Umsatz`. */
  priceCategoryId: string | null;
  /** Negative in a reversal. */
  quantity: number;
  /** Negative when a cash movement takes cash out. */
  unitPriceCents: number;
  /** 0 means exempt for `Umsatz`, and not taxable for every other business case. */
  vatRatePercent: VatRatePercent;
}

type JsonList<Item> = ColumnType<Item[], string | undefined, never>;

interface CashboxTable {
  id: Generated<string>;
  organisationId: string;
  registerId: string | null;
  baseUrl: string;
  middlewareCashboxId: string;
  posSystemId: string;
  encryptedAccessToken: string;
  createdAt: GeneratedTimestamp;
}

interface BusinessDayTable {
  id: Generated<string>;
  organisationId: string;
  registerId: string;
  zNumber: number;
  businessDate: string;
  openedAt: Timestamp;
}

interface RegisterLedgerTable {
  registerId: string;
  organisationId: string;
  openBusinessDayId: string | null;
  lastBonId: Generated<number>;
  lastServerRecordNumber: Generated<number>;
  balanceCents: Generated<number>;
  createdAt: GeneratedTimestamp;
}

/** `bonId`, `bonNr`, `receiptNumber` and `balanceAfterCents` are null in control records. */
interface FiscalRecordTable {
  /** The id of the order or cash book entry. */
  id: string;
  organisationId: string;
  registerId: string;
  type: FiscalRecordType;
  /** Null for the initial operation and zero receipts. */
  businessDayId: string | null;
  bonId: number | null;
  bonNr: number | null;
  receiptNumber: string | null;
  cashierId: string | null;
  cashierName: string | null;
  /** `BON_START`. */
  startedAt: Timestamp;
  /** `BON_ENDE`. */
  occurredAt: Timestamp;
  receivedAt: GeneratedTimestamp;
  /** The signed sum of `lines`. An abort has no lines. */
  totalCents: Generated<number>;
  paymentType: PaymentType | null;
  balanceAfterCents: number | null;
  eventId: string | null;
  eventTitle: string | null;
  cashCategory: CashCategory | null;
  reason: string | null;
  originalRecordId: string | null;
  lines: JsonList<FiscalLine>;
  /** As printed: rounded once per rate. */
  vatTotals: JsonList<VatTotal>;
}

interface SigningQueueTable {
  id: Generated<number>;
  registerId: string;
  recordId: string;
  /** An abort takes two requests. The reply to the first, its start, is not a result. */
  isStart: boolean;
  operationId: Generated<string>;
  requestBody: string;
  /** The middleware's reason. A refused request is not sent until a manager asks for it. */
  refusal: string | null;
}

interface FiscalResultTable {
  recordId: string;
  state: 'signed' | 'failed';
  signature: NullableJson<TseSignature>;
  /** `ftState` in decimal digits; null for a refusal. */
  middlewareState: string | null;
  failureReason: string | null;
  documentedByCashierId: string | null;
  createdAt: GeneratedTimestamp;
}

interface TseDeviceTable {
  registerId: string;
  serialNumber: string;
  registerSerialNumber: string;
  algorithm: string;
  logTimeFormat: string;
  publicKey: string;
  /** Base64 DER, as the middleware lists them. */
  certificates: Json<string[]>;
  certificationId: string | null;
  activatedAt: Timestamp;
}

interface FiscalOutageTable {
  id: Generated<string>;
  organisationId: string;
  registerId: string;
  kind: OutageKind;
  cause: string;
  startedAt: Timestamp;
}

export interface FiscalTables {
  cashboxes: CashboxTable;
  businessDays: BusinessDayTable;
  registerLedgers: RegisterLedgerTable;
  fiscalRecords: FiscalRecordTable;
  signingQueue: SigningQueueTable;
  fiscalResults: FiscalResultTable;
  tseDevices: TseDeviceTable;
  fiscalOutages: FiscalOutageTable;
  fiscalOutageEnds: { outageId: string; endedAt: Timestamp; zeroReceiptRecordId: string | null };
  fiscalOutageRecords: { outageId: string; recordId: string };
  /** A view. */
  openFiscalOutages: FiscalOutageTable;
  discardedRecords: {
    registerId: string;
    bonNr: number;
    reason: string;
    cashierId: string;
    createdAt: GeneratedTimestamp;
  };
}
