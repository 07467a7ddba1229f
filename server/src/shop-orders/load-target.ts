import { type Selectable, sql } from 'kysely';
import type { Database } from '../database/schema';
import { selectShopConnection, type StoredShopConnection } from '../shop/connection';
import type { PositionTarget, ShopOrderTables } from './tables';

export interface ResolvedPosition extends PositionTarget {
  shopItemId: number;
  shopVariationId: number | null;
  shopSubeventId: number | null;
  slotEndsAt: string;
  holderName: string | null;
  holderEmail: string | null;
  isCancelled: boolean;
}

/** Our current state of an order, with the shop's ids. */
export interface ShopOrderTarget extends Selectable<ShopOrderTables['shopOrders']> {
  positions: ResolvedPosition[];
  connection: StoredShopConnection | null;
  eventSlug: string;
  isEventWithdrawn: boolean;
  paidAt: Date | null;
  isBuyerDataErased: boolean;
}

export async function loadShopOrderTarget(
  database: Database,
  orderId: string,
): Promise<ShopOrderTarget | undefined> {
  const { rows } = await sql<ShopOrderTarget>`
    select order_id, organisation_id, event_id, code, cart_ids, target_state, revision, is_created,
      next_attempt_at, failure_count, refusal_count, refusal, changed_at,
      ${selectShopConnection(sql.ref('shopOrders.organisationId'))} as connection,
      (select shop_slug from events where id = event_id) as event_slug,
      (select is_withdrawn from events where id = event_id) as is_event_withdrawn,
      (select paid_at from orders where id = order_id) as paid_at,
      exists (select from buyer_data_erasures where order_id = ${orderId}) as is_buyer_data_erased,
      (
        select jsonb_agg(position || jsonb_build_object(
          'shopItemId', shop_item_id, 'shopVariationId', shop_variation_id,
          'shopSubeventId', shop_subevent_id, 'slotEndsAt', ends_at,
          'holderName', holder.name, 'holderEmail', holder.email,
          'isCancelled', exists (
            select from cancelled_tickets where ticket_id = (position ->> 'ticketId')::uuid
          )
        ) order by position_index)
        from jsonb_array_elements(positions) with ordinality as element (position, position_index)
        join price_categories on price_categories.id = (position ->> 'priceCategoryId')::uuid
        join time_slots on time_slots.id = (position ->> 'timeSlotId')::uuid
        left join ticket_holders holder
          on holder.order_id = ${orderId} and holder.ticket_id = (position ->> 'ticketId')::uuid
      ) as positions
    from shop_orders where order_id = ${orderId}`.execute(database);
  return rows[0];
}

export function getValidPositions({ positions }: ShopOrderTarget): ResolvedPosition[] {
  return positions.filter(({ isCancelled }) => !isCancelled);
}

/** The shop replays a refusal for a known key, so the key changes after each refusal. */
export function getIdempotencyKey({ code, refusalCount }: ShopOrderTarget, action: string): string {
  return `${code}-${refusalCount}-${action}`;
}
