import type { Kysely, Transaction } from 'kysely';
import type { AccountingTables } from '../accounting/tables';
import type { AccountTables } from '../accounts/tables';
import type { AdvisorTables } from '../advisor/tables';
import type { ArchiveTables } from '../archive/tables';
import type { CashBookTables } from '../cash-book/tables';
import type { CardTerminalTables } from '../card-terminal/tables';
import type { CatalogueTables } from '../catalogue/tables';
import type { CheckInTables } from '../check-in/tables';
import type { ExportTables } from '../exports/tables';
import type { FiscalTables } from '../fiscal/tables';
import type { OnlineOrderTables } from '../online-orders/tables';
import type { OrderTables } from '../orders/tables';
import type { PrinterTables } from '../printers/tables';
import type { ReceiptEmailTables } from '../receipt-emails/tables';
import type { SearchTables } from '../search/tables';
import type { SeatTables } from '../seats/tables';
import type { ShopTables } from '../shop/tables';
import type { ShopOrderTables } from '../shop-orders/tables';

export type Tables = AccountTables &
  AccountingTables &
  AdvisorTables &
  ArchiveTables &
  CashBookTables &
  CardTerminalTables &
  CatalogueTables &
  CheckInTables &
  ExportTables &
  FiscalTables &
  OnlineOrderTables &
  OrderTables &
  PrinterTables &
  ReceiptEmailTables &
  SearchTables &
  SeatTables &
  ShopTables &
  ShopOrderTables;

/** The pool or a transaction. */
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;
