import { z } from 'zod';
import { sumPrices } from './create-order';
import { findExceededQuotas, isSeatAvailable, setPositionCounted } from './inventory';
import type { OrderRecord, PositionRecord } from './records';
import { createId, getEvent, getInventory, Refusal, requireRecord } from './state';
import { type ShopState, type Ticket, touchOrder } from './state';
import { dateTimeSchema, parseBody, priceSchema } from './validation';

export function listActivePositions(order: OrderRecord): PositionRecord[] {
  return order.positions.filter((position) => !position.canceled);
}

function isCounted(status: OrderRecord['status']): boolean {
  return status === 'n' || status === 'p';
}

function setStatus(state: ShopState, order: OrderRecord, status: OrderRecord['status']): void {
  if (isCounted(status) !== isCounted(order.status)) {
    for (const position of listActivePositions(order)) {
      setPositionCounted(getEvent(state, order.event), position, isCounted(status));
    }
  }
  order.status = status;
  touchOrder(state, order);
}

function checkRevival(state: ShopState, order: OrderRecord, isForced: boolean): void {
  const event = getEvent(state, order.event);
  const positions = listActivePositions(order);
  for (const { seat, subevent } of positions) {
    if (seat && !isSeatAvailable(getInventory(event, subevent), seat.seat_guid)) {
      throw new Refusal(400, { detail: `The seat "${seat.name}" is no longer available.` });
    }
  }
  const position = positions[findExceededQuotas(event, positions).findIndex(Boolean)];
  if (position && !isForced) {
    const itemName = event.items.get(position.item)?.name.en;
    throw new Refusal(400, { detail: `The ordered product "${itemName}" is no longer available.` });
  }
}

/** The payment stays confirmed even if the order cannot become paid. */
export function confirmPayment(state: ShopState, order: OrderRecord, body: unknown): unknown {
  const { force } = parseBody(z.object({ force: z.boolean().default(false) }), body);
  const payment = requireRecord(order.payments[0]);
  if (payment.state !== 'created') throw new Refusal(400, { detail: 'Invalid state of payment' });
  payment.state = 'confirmed';
  payment.payment_date = new Date().toISOString();
  touchOrder(state, order);
  if (order.status === 'e') checkRevival(state, order, force);
  if (order.status !== 'c') setStatus(state, order, 'p');
  return payment;
}

export function expireOrder(state: ShopState, order: OrderRecord): void {
  if (order.status !== 'n') throw new Refusal(400, { detail: 'The order is not pending.' });
  setStatus(state, order, 'e');
}

/** The positions of a cancelled order keep `canceled: false`. */
export function cancelOrder(state: ShopState, order: OrderRecord): void {
  if (order.status === 'c') {
    throw new Refusal(400, { detail: 'The order is not allowed to be canceled.' });
  }
  setStatus(state, order, 'c');
}

const refundSchema = z.object({
  state: z.enum(['created', 'transit', 'external', 'canceled', 'failed', 'done']),
  source: z.enum(['admin', 'buyer', 'external']),
  amount: priceSchema,
  payment: z.int().nullish(),
  provider: z.string().min(1),
  comment: z.string().nullable().default(null),
  mark_canceled: z.boolean().default(false),
});

export function createRefund(state: ShopState, order: OrderRecord, body: unknown): unknown {
  const { mark_canceled: cancelsOrder, ...fields } = parseBody(refundSchema, body);
  if (fields.payment && !order.payments[fields.payment - 1]) {
    throw new Refusal(400, ['Unknown payment ID.']);
  }
  if (cancelsOrder && order.status === 'c') {
    throw new Refusal(400, ['You cannot cancel this order.']);
  }
  const refund = { ...fields, local_id: order.refunds.length + 1 };
  order.refunds.push(refund);
  setStatus(state, order, cancelsOrder ? 'c' : order.status);
  return refund;
}

export function cancelPosition(state: ShopState, { order, position }: Ticket): void {
  if (listActivePositions(order).length === 1) {
    throw new Refusal(400, [
      'This operation would leave the order empty. Please cancel the order itself instead.',
    ]);
  }
  if (isCounted(order.status)) setPositionCounted(getEvent(state, order.event), position, false);
  position.canceled = true;
  order.total = sumPrices(listActivePositions(order));
  touchOrder(state, order);
}

const attendeeSchema = z.object({
  attendee_name: z.string('This field may not be null.').min(1).optional(),
  attendee_name_parts: z.object({ full_name: z.string().optional() }).optional(),
  attendee_email: z.email().nullish(),
});

export function updateAttendee(state: ShopState, { order, position }: Ticket, body: unknown): void {
  const fields = parseBody(attendeeSchema, body);
  if (fields.attendee_name_parts) {
    position.attendee_name = fields.attendee_name_parts.full_name ?? null;
  }
  if (fields.attendee_name) position.attendee_name = fields.attendee_name;
  if (fields.attendee_email !== undefined) position.attendee_email = fields.attendee_email;
  touchOrder(state, order);
}

const printLogSchema = z.object({
  type: z.enum(['ticket', 'badge', 'certificate', 'other']),
  source: z.string().min(1),
  datetime: dateTimeSchema,
});

export function logPrint(state: ShopState, { position }: Ticket, body: unknown): unknown {
  const printLog = { ...parseBody(printLogSchema, body), id: createId(state) };
  position.print_logs.push(printLog);
  return printLog;
}
