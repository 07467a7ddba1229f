import type { CashBookEntryType, CashCategory } from '@/domain/cash-book';
import type { DenominationCount } from '@/domain/day-close';
import type { Json, Timestamp } from '../database/columns';

export interface PostalAddress {
  name: string;
  street: string;
  postalCode: string;
  city: string;
}

/** What DSFinV-K reports about a closing, as it was at that time. */
export interface ClosingMasterData {
  company: PostalAddress & { taxNumber: string | null; vatId: string | null };
  location: PostalAddress;
  register: {
    name: string;
    brand: string;
    model: string;
    softwareVersion: string;
    /** `ftCashBoxIdentification`. */
    serialNumber: string;
  };
  timeZone: string;
}

interface DayCloseTable {
  id: string;
  organisationId: string;
  registerId: string;
  businessDayId: string;
  /** The `daily_closing` record. */
  closingRecordId: string;
  /** `Z_ERSTELLUNG`. */
  closedAt: Timestamp;
  cashierId: string;
  cashierName: string;
  expectedCents: number;
  countedCents: number;
  differenceCents: number;
  /** Sales minus reversals, of every payment type. */
  takingsCents: number;
  denominations: Json<DenominationCount[]>;
  masterData: Json<ClosingMasterData>;
}

/** The fiscal records that move cash. */
interface CashBookEntryView {
  id: string;
  organisationId: string;
  registerId: string;
  businessDayId: string;
  bonId: number;
  receiptNumber: string;
  type: CashBookEntryType;
  amountCents: number;
  balanceAfterCents: number;
  category: CashCategory | null;
  reason: string | null;
  cashierId: string;
  cashierName: string;
  occurredAt: Timestamp;
}

export interface CashBookTables {
  dayCloses: DayCloseTable;
  cashBookEntries: CashBookEntryView;
}
