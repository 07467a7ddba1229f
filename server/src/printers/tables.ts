import type {
  PrinterColumnCount,
  PrinterConnection,
  PrinterFeedback,
  PrinterKind,
} from '@/domain/api/printers';
import type { GeneratedTimestamp, Json } from '../database/columns';

export interface PrinterTables {
  printers: {
    id: string;
    organisationId: string;
    registerId: string;
    name: string;
    kind: PrinterKind;
    connection: Json<PrinterConnection>;
    columnCount: PrinterColumnCount;
    feedback: PrinterFeedback;
    hasDrawer: boolean;
    createdAt: GeneratedTimestamp;
  };
  defaultPrinters: { registerId: string; kind: PrinterKind; printerId: string };
}
