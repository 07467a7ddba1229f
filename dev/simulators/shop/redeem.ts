import { z } from 'zod';
import type { CheckInListRecord } from './records';
import { createId, Refusal, type ShopState, type Ticket, touchOrder } from './state';
import { dateTimeSchema, parseBody } from './validation';

const redemptionSchema = z.object({
  secret: z.string().min(1),
  lists: z.array(z.int()).min(1),
  nonce: z.string().optional(),
  datetime: dateTimeSchema.nullish(),
  force: z.boolean().default(false),
});

function findRefusalReason({ order, position }: Ticket, list: CheckInListRecord): string | null {
  if (position.canceled || order.status === 'c' || order.status === 'e') return 'canceled';
  if (position.blocked) return 'blocked';
  if (!list.all_products && !list.limit_products.includes(position.item)) return 'product';
  if (list.subevent !== null && list.subevent !== position.subevent) return 'product';
  return order.status === 'p' ? null : 'unpaid';
}

export function redeemTicket(state: ShopState, body: unknown): unknown {
  const { secret, lists, nonce, datetime, force } = parseBody(redemptionSchema, body);
  const ticket = state.ticketsBySecret.get(secret);
  const eventLists = ticket ? (state.events.get(ticket.order.event)?.checkInLists ?? []) : [];
  const list = eventLists.find(({ id }) => lists.includes(id));
  if (!ticket || !list) {
    throw new Refusal(404, { detail: 'Not found.', status: 'error', reason: 'invalid' });
  }
  const { order, position, checkInNonces } = ticket;
  const listCheckIns = (): unknown[] => position.checkins.filter((entry) => entry.list === list.id);
  const describePosition = (): unknown => ({ ...position, checkins: listCheckIns() });

  const isRepeated = nonce !== undefined && checkInNonces.has(nonce);
  const isRedeemed = !isRepeated && listCheckIns().length > 0;
  const reason = findRefusalReason(ticket, list) ?? (isRedeemed ? 'already_redeemed' : null);
  if (reason && !force) {
    throw new Refusal(400, { status: 'error', reason, position: describePosition(), list });
  }
  if (!isRepeated) {
    const scannedAt = datetime ?? new Date().toISOString();
    position.checkins.push({
      id: createId(state),
      list: list.id,
      type: 'entry',
      datetime: scannedAt,
    });
    if (nonce !== undefined) checkInNonces.add(nonce);
    touchOrder(state, order);
  }
  return { status: 'ok', position: describePosition(), list };
}
