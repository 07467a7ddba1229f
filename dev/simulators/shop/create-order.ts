import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { createRandomCode, createTicketCode } from '@/domain/ids';
import { deleteCartPosition } from './carts';
import { findExceededQuotas, isSeatAvailable, setPositionCounted } from './inventory';
import type { OrderRecord, PositionRecord, SeatReference } from './records';
import {
  createId,
  type EventState,
  getInventory,
  Refusal,
  type ShopState,
  touchOrder,
} from './state';
import * as validation from './validation';

const DEFAULT_PAYMENT_TERM_MS = 14 * 24 * 3_600_000;

const orderSchema = z.object({
  code: z
    .string()
    .min(5)
    .max(16)
    .regex(/^[A-HJ-NP-Z0-9]*$/, 'This order code contains invalid characters.')
    .optional(),
  status: z.enum(['n', 'p']).default('n'),
  testmode: z.boolean().default(false),
  email: z.email().nullable().default(null),
  sales_channel: validation.salesChannelSchema,
  payment_provider: z.enum(['boxoffice', 'manual', 'banktransfer', 'free']).optional(),
  tax_rounding_mode: z.string().nullable().default(null),
  payment_date: validation.dateTimeSchema.optional(),
  expires: validation.dateTimeSchema
    .refine((expires) => Date.parse(expires) > Date.now(), 'Expiration date must be in the future.')
    .optional(),
  consume_carts: z.array(z.string()).default([]),
  force: z.boolean().default(false),
  api_meta: z.record(z.string(), z.unknown()).default({}),
  invoice_address: z.object({ name: z.string() }).nullable().default(null),
  positions: z
    .array(
      validation.productSchema.extend({
        price: validation.priceSchema,
        secret: z.string().max(255).optional(),
        attendee_name: z.string().min(1).max(255).nullable().default(null),
        attendee_email: z.email().nullable().default(null),
      }),
    )
    .min(1, 'An order cannot be empty.')
    .max(500, 'Orders cannot have more than 500 positions.'),
});

type OrderRequest = z.infer<typeof orderSchema>;

function refusePositions(errors: (validation.FieldErrors | null)[]): void {
  if (errors.every((entry) => !entry || Object.keys(entry).length === 0)) return;
  throw new Refusal(400, { positions: errors.map((entry) => entry ?? {}) });
}

function checkIdentifiers(state: ShopState, event: EventState, request: OrderRequest): void {
  if (request.code && state.orders.has(request.code)) {
    throw new Refusal(400, { code: ['This order code is already in use.'] });
  }
  refusePositions(
    request.positions.map((position) =>
      state.ticketsBySecret.get(position.secret ?? '')?.order.event === event.record.slug
        ? { secret: ['You cannot assign a position secret that already exists.'] }
        : validation.findProductErrors(event, position),
    ),
  );
}

/** Checks seats and quotas, and returns the seat of each position. */
function checkAvailability(
  state: ShopState,
  event: EventState,
  { positions, consume_carts: cartIds, force }: OrderRequest,
): (SeatReference | null)[] {
  const exceededQuotas = force ? [] : findExceededQuotas(event, positions, cartIds);
  const requestedSeats = new Set<string>();
  const results = positions.map((position, index) => {
    const errors: validation.FieldErrors = {};
    const { seat, error } = validation.resolveSeat(state, event, position);
    if (error) errors.seat = [error];
    if (seat) {
      const seatKey = `${position.subevent} ${seat.seat_guid}`;
      const inventory = getInventory(event, position.subevent);
      if (requestedSeats.has(seatKey) || !isSeatAvailable(inventory, seat.seat_guid, cartIds)) {
        errors.seat = [validation.describeTakenSeat(seat)];
      }
      requestedSeats.add(seatKey);
    }
    const exceededQuota = exceededQuotas[index];
    const offerError = force ? null : validation.findOfferError(event, position);
    if (offerError) errors.item = [offerError];
    else if (exceededQuota) errors.item = [validation.describeExceededQuota(exceededQuota)];
    return { seat, errors };
  });
  refusePositions(results.map(({ errors }) => errors));
  return results.map(({ seat }) => seat);
}

function createOrderCode(state: ShopState): string {
  const code = createRandomCode(randomBytes, 'ABCDEFGHJKLMNPQRSTUVWXYZ379', 5);
  return state.orders.has(code) ? createOrderCode(state) : code;
}

export function sumPrices(positions: readonly { price: string }[]): string {
  return positions.reduce((total, { price }) => total + Number(price), 0).toFixed(2);
}

function buildOrder(state: ShopState, event: EventState, request: OrderRequest): OrderRecord {
  const now = new Date().toISOString();
  const total = sumPrices(request.positions);
  const isFree = Number(total) === 0;
  const isPaid = isFree || request.status === 'p';
  const provider = request.payment_provider ?? (isFree ? 'free' : null);
  if (isPaid && !provider) {
    throw new Refusal(400, ['You cannot create a paid order without a payment provider.']);
  }
  const payment = isPaid
    ? { state: 'confirmed', payment_date: request.payment_date ?? now }
    : { state: 'created', payment_date: null };
  return {
    code: request.code ?? createOrderCode(state),
    event: event.record.slug,
    status: isPaid ? 'p' : 'n',
    testmode: request.testmode,
    email: request.email,
    datetime: now,
    last_modified: now,
    expires: request.expires ?? new Date(Date.now() + DEFAULT_PAYMENT_TERM_MS).toISOString(),
    total,
    sales_channel: request.sales_channel,
    tax_rounding_mode: request.tax_rounding_mode,
    api_meta: request.api_meta,
    invoice_address: request.invoice_address,
    payments: provider ? [{ local_id: 1, amount: total, provider, ...payment }] : [],
    refunds: [],
    positions: [],
  };
}

export function createOrder(state: ShopState, event: EventState, body: unknown): OrderRecord {
  const request = validation.parseBody(orderSchema, body);
  checkIdentifiers(state, event, request);
  const seats = checkAvailability(state, event, request);
  const order = buildOrder(state, event, request);

  for (const cartPosition of event.cartPositions.values()) {
    if (request.consume_carts.includes(cartPosition.cart_id)) {
      deleteCartPosition(event, cartPosition);
    }
  }
  request.positions.forEach(({ secret, ...fields }, index) => {
    const position: PositionRecord = {
      ...fields,
      id: createId(state),
      order: order.code,
      positionid: index + 1,
      // A secret that another event or this request already has is replaced without an error.
      secret: secret && !state.ticketsBySecret.has(secret) ? secret : createTicketCode(randomBytes),
      seat: seats[index] ?? null,
      canceled: false,
      blocked: null,
      checkins: [],
      print_logs: [],
    };
    const ticket = { order, position, checkInNonces: new Set<string>() };
    state.ticketsBySecret.set(position.secret, ticket);
    state.ticketsByPositionId.set(position.id, ticket);
    order.positions.push(position);
    setPositionCounted(event, position, true);
  });
  state.orders.set(order.code, order);
  touchOrder(state, order);
  return order;
}
