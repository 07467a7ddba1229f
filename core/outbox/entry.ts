import type { ApiFailure } from '@/domain/api/errors';
import type { RecordOrigin } from '@/domain/api/fields';
import type { PaidOrder, Ticket } from '@/domain/api/orders';
import { toSignedCents } from '@/domain/cash-book';
import { calculateTotalCents, formatOrderNumber } from '@/domain/order';
import type { OutboxRequest } from './requests';

/** Who created an entry, and on which register binding. */
export interface Author {
  /** The entry is sent with this cashier's token, whoever is signed in by then. */
  caller: { accountId: string; cashierId: string };
  cashierName: string;
  bindingId: string;
  numberPrefix: string;
}

export interface OutboxEntry extends Author {
  id: string;
  /** The order of replay, over all accounts on this device. */
  sequenceNumber: number;
  /** Null unless the request creates a fiscal record. */
  origin: RecordOrigin | null;
  createdAt: string;
  request: OutboxRequest;
  /** The server's refusal. A rejected entry is kept, and later entries overtake it. */
  rejection: ApiFailure | null;
}

/** Whether the entry was refused only because its cashier has to sign in again. */
export function isTokenFailure(rejection: ApiFailure | null): boolean {
  return rejection?.code === 'unauthenticated' || rejection?.code === 'cashier_signed_out';
}

export function getPaidOrder({ request }: OutboxEntry): PaidOrder | null {
  if (request.kind !== 'orderPayment') return null;
  const { origin, paidAt, payment, ...order } = request.input.body;
  return origin && paidAt && payment ? { ...order, origin, paidAt, payment } : null;
}

export function listPaidTickets(entries: readonly OutboxEntry[]): Ticket[] {
  return entries.flatMap(({ request }) =>
    request.kind === 'orderPayment' ? request.input.body.tickets : [],
  );
}

export function isPaymentOf({ request }: OutboxEntry, orderId: string): boolean {
  return request.kind === 'orderPayment' && request.input.body.id === orderId;
}

export function isAbortOf({ request }: OutboxEntry, orderId: string): boolean {
  return request.kind === 'orderAbort' && request.input.params.id === orderId;
}

export function getReceiptNumber({ numberPrefix, origin }: OutboxEntry): string | null {
  return origin && formatOrderNumber(numberPrefix, origin.recordNumber);
}

/** Negative for cash that left the drawer, and null if the entry moves no money. */
export function getAmountCents({ request }: OutboxEntry): number | null {
  switch (request.kind) {
    case 'orderPayment':
      return calculateTotalCents(request.input.body.tickets);
    case 'float':
      return request.input.body.amountCents;
    case 'cashMovement': {
      const { direction, amountCents } = request.input.body;
      return toSignedCents(direction, amountCents);
    }
    default:
      return null;
  }
}
