import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { createRandomCode } from '@/domain/ids';
import { formatDecimalCents } from '@/domain/money';
import { type ShopProduct, toProductFields } from './cart-client';
import { isShopError } from './errors';
import { type ShopOrder, shopOrderSchema } from './order-schemas';
import { getEventPath, type ShopPage, type ShopRequest, type ShopTransport } from './transport';

// The shop's search rewrites 2, 4, 5 and 6, and its validation refuses I and O.
const ORDER_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ379';
const ORDER_CODE_LENGTH = 12;
const PAYMENT_PROVIDER = 'boxoffice';

export function createShopOrderCode(): string {
  return createRandomCode(randomBytes, ORDER_CODE_ALPHABET, ORDER_CODE_LENGTH);
}

export interface NewShopOrder {
  /** Returned as `api_meta.foyer_order_id`. */
  foyerOrderId: string;
  code: string;
  /** An order with a total of 0 is paid at once. */
  payment: { status: 'pending'; expiresAt: Date } | { status: 'paid'; paidAt: Date };
  /** Skips the quota check, but not the seat check. */
  isForced: boolean;
  consumedCartIds: readonly string[];
  positions: readonly (ShopProduct & {
    secret: string;
    attendeeName?: string | null;
    attendeeEmail?: string | null;
  })[];
}

export interface NewShopRefund {
  amountCents: number;
  /** Cancels the whole order in the same transaction. */
  cancelsOrder: boolean;
}

/**
 * No call sends e-mail. The shop replays the reply to an `idempotencyKey`, a refusal too: reuse the
 * key after `unreachable`, and take a new one after a refusal.
 */
export interface ShopOrderClient {
  /** The shop replaces a secret that another event has, so compare the reply. */
  createOrder(eventSlug: string, order: NewShopOrder, idempotencyKey?: string): Promise<ShopOrder>;
  /** Includes cancelled positions. Returns null if the event has no such order. */
  getOrder(eventSlug: string, code: string): Promise<ShopOrder | null>;
  /** Success does not prove that an order which was cancelled meanwhile is paid. */
  confirmPayment(eventSlug: string, code: string, options: { isForced: boolean }): Promise<void>;
  /** Throws `rejected` unless the order is pending. */
  markOrderExpired(eventSlug: string, code: string): Promise<void>;
  markOrderCancelled(eventSlug: string, code: string): Promise<void>;
  createRefund(
    eventSlug: string,
    code: string,
    refund: NewShopRefund,
    idempotencyKey?: string,
  ): Promise<void>;
  /** Throws `rejected` for the order's last position, and `not_found` for a cancelled one. */
  cancelPosition(eventSlug: string, positionId: number): Promise<void>;
  /** Null clears a field. */
  updateAttendee(
    eventSlug: string,
    positionId: number,
    attendee: { name: string | null; email: string | null },
  ): Promise<void>;
  logTicketPrint(eventSlug: string, positionId: number, printedAt: Date): Promise<void>;
  /** The orders of all events, oldest first, with cancelled positions. */
  readOrderFeed(filter: {
    modifiedSince?: string;
    createdSince?: string;
  }): AsyncGenerator<ShopPage<ShopOrder>>;
}

function toOrderBody(order: NewShopOrder, salesChannel: string): unknown {
  const { payment } = order;
  return {
    code: order.code,
    ...(payment.status === 'paid'
      ? { status: 'p', payment_date: payment.paidAt.toISOString() }
      : { status: 'n', expires: payment.expiresAt.toISOString() }),
    payment_provider: PAYMENT_PROVIDER,
    sales_channel: salesChannel,
    // An event's own mode can recalculate the gross prices that the buyer has already paid.
    tax_rounding_mode: 'line',
    force: order.isForced,
    send_email: false,
    consume_carts: order.consumedCartIds,
    api_meta: { foyer_order_id: order.foyerOrderId },
    positions: order.positions.map((position) => ({
      ...toProductFields(position),
      secret: position.secret,
      attendee_name: position.attendeeName ?? undefined,
      attendee_email: position.attendeeEmail ?? undefined,
    })),
  };
}

export function createOrderClient(transport: ShopTransport, salesChannel: string): ShopOrderClient {
  const getOrderPath = (eventSlug: string, code: string): string =>
    `${getEventPath(eventSlug)}orders/${encodeURIComponent(code)}/`;
  const getPositionPath = (eventSlug: string, positionId: number): string =>
    `${getEventPath(eventSlug)}orderpositions/${positionId}/`;

  async function write(
    method: ShopRequest<unknown>['method'],
    path: string,
    body?: unknown,
    idempotencyKey?: string,
  ): Promise<void> {
    await transport.send({ method, path, body, idempotencyKey, responseSchema: z.unknown() });
  }

  return {
    createOrder: (eventSlug, order, idempotencyKey) =>
      transport.send({
        method: 'POST',
        path: `${getEventPath(eventSlug)}orders/`,
        body: toOrderBody(order, salesChannel),
        idempotencyKey,
        responseSchema: shopOrderSchema,
      }),
    async getOrder(eventSlug, code) {
      try {
        return await transport.send({
          method: 'GET',
          path: getOrderPath(eventSlug, code),
          query: { include_canceled_positions: true },
          responseSchema: shopOrderSchema,
        });
      } catch (error) {
        if (isShopError(error, 'not_found')) return null;
        throw error;
      }
    },
    confirmPayment: (eventSlug, code, { isForced }) =>
      write('POST', `${getOrderPath(eventSlug, code)}payments/1/confirm/`, {
        send_email: false,
        force: isForced,
      }),
    markOrderExpired: (eventSlug, code) =>
      write('POST', `${getOrderPath(eventSlug, code)}mark_expired/`, {}),
    markOrderCancelled: (eventSlug, code) =>
      write('POST', `${getOrderPath(eventSlug, code)}mark_canceled/`, { send_email: false }),
    createRefund(eventSlug, code, refund, idempotencyKey) {
      const body = {
        state: 'done',
        source: 'admin',
        amount: formatDecimalCents(refund.amountCents),
        payment: 1,
        provider: PAYMENT_PROVIDER,
        mark_canceled: refund.cancelsOrder,
      };
      return write('POST', `${getOrderPath(eventSlug, code)}refunds/`, body, idempotencyKey);
    },
    cancelPosition: (eventSlug, positionId) =>
      write('DELETE', getPositionPath(eventSlug, positionId)),
    // The shop ignores an empty `attendee_name`; only empty name parts clear the name.
    updateAttendee: (eventSlug, positionId, { name, email }) =>
      write('PATCH', getPositionPath(eventSlug, positionId), {
        ...(name ? { attendee_name: name } : { attendee_name_parts: {} }),
        attendee_email: email,
      }),
    logTicketPrint: (eventSlug, positionId, printedAt) =>
      write('POST', `${getPositionPath(eventSlug, positionId)}printlog/`, {
        type: 'ticket',
        source: 'Foyer',
        datetime: printedAt.toISOString(),
      }),
    readOrderFeed: ({ modifiedSince, createdSince }) =>
      transport.readPages('orders/', shopOrderSchema, {
        modified_since: modifiedSince,
        created_since: createdSince,
        include_canceled_positions: true,
      }),
  };
}
