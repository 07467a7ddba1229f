import { sql } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import type { Ticket } from '@/domain/api/orders';
import type { DatabaseTransaction } from '../database/schema';
import type { AnonymousTicket } from './tables';

export interface OpenOrder {
  registerId: string;
  startedAt: string;
  tickets: AnonymousTicket[];
}

export interface OrderState {
  openOrder: OpenOrder | null;
  paidOrder: { number: string; recordNumber: number; totalCents: number } | null;
  isAborted: boolean;
  /** True for a paid order, and for the id of any other fiscal record. */
  hasFiscalRecord: boolean;
}

/** Serialises all changes to one order id, whether or not a row exists for it yet. */
export async function lockOrder(
  transaction: DatabaseTransaction,
  organisationId: string,
  orderId: string,
): Promise<OrderState> {
  const { rows } = await sql<OrderState & { isForeign: boolean }>`
    select * from lock_order(${organisationId}, ${orderId})`.execute(transaction);
  const [state] = rows;
  if (!state || state.isForeign) throw createOrderNotFoundError(orderId);
  return state;
}

export async function lockPaidOrder(
  transaction: DatabaseTransaction,
  organisationId: string,
  orderId: string,
): Promise<NonNullable<OrderState['paidOrder']>> {
  const { paidOrder } = await lockOrder(transaction, organisationId, orderId);
  if (!paidOrder) throw createOrderNotFoundError(orderId);
  return paidOrder;
}

export function createOrderNotFoundError(orderId: string): ApiError {
  return new ApiError('not_found', `Order ${orderId} does not exist`);
}

export function removeHolder({ holderName, holderEmail, ...ticket }: Ticket): AnonymousTicket {
  return ticket;
}

const BINDING_TICKET_FIELDS = [
  'id',
  'code',
  'timeSlotId',
  'priceCategoryId',
  'priceCents',
  'vatRatePercent',
  'seatId',
] as const;

/** An open order is immutable: a resend and its payment must hold the same tickets. */
export function assertSameTickets(
  orderId: string,
  openOrder: OpenOrder,
  tickets: readonly Ticket[],
): void {
  const isSame =
    tickets.length === openOrder.tickets.length &&
    tickets.every((ticket, index) =>
      BINDING_TICKET_FIELDS.every((field) => ticket[field] === openOrder.tickets[index]?.[field]),
    );
  if (!isSame) throw new ApiError('order_conflict', `Order ${orderId} is open with other tickets`);
}
