import type { OrderFlag, Payment, Reprint, TerminalTransaction, Ticket } from '@/domain/api/orders';
import type { Language } from '@/domain/language';
import type { VatRatePercent } from '@/domain/money';
import type {
  GeneratedTimestamp,
  Json,
  NullableJson,
  NullableTimestamp,
  Timestamp,
} from '../database/columns';

export type AnonymousTicket = Omit<Ticket, 'holderName' | 'holderEmail'>;

export interface OrderTables {
  openOrders: {
    id: string;
    organisationId: string;
    registerId: string;
    cashierId: string;
    eventTitle: string;
    tickets: Json<AnonymousTicket[]>;
    totalCents: number;
    startedAt: Timestamp;
    openedAt: GeneratedTimestamp;
  };
  orderAborts: { id: string; organisationId: string; orderId: string };
  orders: {
    id: string;
    organisationId: string;
    registerId: string;
    cashierId: string;
    cashierName: string;
    number: string;
    recordNumber: number;
    eventId: string;
    eventTitle: string;
    venue: string;
    language: Language;
    ticketCount: number;
    totalCents: number;
    payment: Json<Payment>;
    startedAt: Timestamp;
    paidAt: Timestamp;
  };
  tickets: {
    id: string;
    orderId: string;
    positionIndex: number;
    code: string;
    timeSlotId: string;
    slotStartsAt: Timestamp;
    priceCategoryId: string;
    priceCategoryName: string;
    priceCents: number;
    vatRatePercent: VatRatePercent;
    seatId: string | null;
    seatLabel: string | null;
  };
  ticketHolders: { orderId: string; ticketId: string; name: string | null; email: string | null };
  buyerDataErasures: { orderId: string; erasedAt: GeneratedTimestamp };
  orderFlags: {
    orderId: string;
    flag: OrderFlag;
    organisationId: string;
    acknowledgedAt: NullableTimestamp;
  };
  reversals: {
    id: string;
    organisationId: string;
    orderId: string;
    registerId: string;
    cashierId: string;
    cashierName: string;
    number: string;
    reason: string;
    totalCents: number;
    createdAt: Timestamp;
  };
  cancelledTickets: { ticketId: string; reversalId: string };
  terminalRefunds: {
    reversalId: string;
    organisationId: string;
    settledAt: NullableTimestamp;
    terminal: NullableJson<TerminalTransaction>;
    managerNote: string | null;
  };
  reprints: {
    id: string;
    organisationId: string;
    orderId: string;
    cashierId: string;
    document: Reprint['document'];
    ticketIds: string[];
    printedAt: Timestamp;
  };
  ticketPickups: {
    ticketId: string;
    pickupId: string;
    cashierId: string;
    pickedUpAt: GeneratedTimestamp;
  };
}
