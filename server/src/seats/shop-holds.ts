/** Mirrors each hold as a cart position in the shop, which keeps online buyers off its seat. */
import { type ExpressionBuilder, type Expression, sql, type SqlBool } from 'kysely';
import type { ServerContext } from '../context';
import type { Database, Tables } from '../database/schema';
import type { NewShopCartPosition } from '../shop/cart-client';
import type { ShopClient } from '../shop/client';
import { getShopClient } from '../shop/connection';
import { isShopError } from '../shop/errors';
import { getShopCartId } from './claims';
import { matchSeats } from './seat-key';
import type { SeatKey } from './tables';

interface ShopHold extends Omit<NewShopCartPosition, 'cartId'> {
  id: string;
  organisationId: string;
  shopSlug: string;
  shopPositionId: number | null;
}

type HoldFilter = (builder: ExpressionBuilder<Tables, 'seatHolds'>) => Expression<SqlBool>;

/** Lists the holds that match `filter` and can still have a position in the shop. */
function listHolds(database: Database, filter: HoldFilter): Promise<ShopHold[]> {
  const holds = database
    .selectFrom('seatHolds')
    .selectAll()
    .where('removedFromShopAt', 'is', null)
    .where(filter);
  return database
    .selectFrom(holds.as('hold'))
    .innerJoin('timeSlots as slot', 'slot.id', 'hold.timeSlotId')
    .innerJoin('events as event', 'event.id', 'slot.eventId')
    .innerJoin('priceCategories as category', 'category.id', 'hold.priceCategoryId')
    .select([
      'hold.id',
      'hold.organisationId',
      'hold.seatGuid',
      'hold.expiresAt',
      'hold.shopPositionId',
    ])
    .select(['event.shopSlug', 'slot.shopSubeventId as subeventId', 'category.priceCents'])
    .select(['category.shopItemId as itemId', 'category.shopVariationId as variationId'])
    .execute();
}

/** The hold's id is the idempotency key, so a second call returns the first call's position. */
async function createPosition(shop: ShopClient, hold: ShopHold): Promise<number> {
  const position = { ...hold, cartId: getShopCartId(hold.id) };
  return (await shop.createCartPosition(hold.shopSlug, position, hold.id)).id;
}

/** Recovers the position of a request whose reply was lost. Null if the shop has none. */
async function findPositionId(shop: ShopClient, hold: ShopHold): Promise<number | null> {
  if (hold.shopPositionId !== null) return hold.shopPositionId;
  try {
    return await createPosition(shop, hold);
  } catch (error) {
    if (isShopError(error) && !error.isTransient) return null;
    throw error;
  }
}

async function removePosition(context: ServerContext, hold: ShopHold): Promise<void> {
  const shop = await getShopClient(context, hold.organisationId);
  const shopPositionId = await findPositionId(shop, hold);
  if (shopPositionId !== null) await shop.deleteCartPosition(hold.shopSlug, shopPositionId);
  await context.database
    .updateTable('seatHolds')
    .set({ shopPositionId, removedFromShopAt: sql`now()` })
    .where('id', '=', hold.id)
    .execute();
}

/** Throws a `ShopError` if the shop refuses the hold or does not answer. */
export async function createShopHold(context: ServerContext, holdId: string): Promise<void> {
  for (const hold of await listHolds(context.database, (builder) => builder('id', '=', holdId))) {
    const shopPositionId = await createPosition(
      await getShopClient(context, hold.organisationId),
      hold,
    );
    await context.database
      .updateTable('seatHolds')
      .set({ shopPositionId })
      .where('id', '=', holdId)
      .execute();
  }
}

/** Throws a `ShopError` if the shop does not answer; `sweepHolds` then tries again. */
export async function removeReleasedHolds(context: ServerContext, seat: SeatKey): Promise<void> {
  const holds = await listHolds(context.database, (builder) =>
    builder.and([matchSeats([seat]), builder('releasedAt', 'is not', null)]),
  );
  for (const hold of holds) await removePosition(context, hold);
}

/** Finishes the releases that have not reached the shop, and deletes old holds. */
export async function sweepHolds(context: ServerContext): Promise<void> {
  const { database, logger, backgroundWork } = context;
  // An expired hold needs no request: the shop stops counting its position by itself.
  const holds = await listHolds(database, (builder) =>
    builder('releasedAt', 'is not', null).and('expiresAt', '>', sql<Date>`now()`),
  );
  const failedOrganisationIds = new Set<string>();
  for (const hold of holds) {
    if (failedOrganisationIds.has(hold.organisationId) || backgroundWork.shutdownSignal.aborted)
      continue;
    try {
      await removePosition(context, hold);
    } catch (error) {
      if (!isShopError(error)) throw error;
      logger.warn({ err: error, holdId: hold.id }, 'Removing a hold from the shop failed');
      // Other errors can concern one event only: the shop answers 403 for a deleted one.
      if (isShopError(error, 'unreachable', 'busy')) failedOrganisationIds.add(hold.organisationId);
    }
  }
  // Until then, a seat sync that began before the expiry can still list the hold's position.
  await database
    .deleteFrom('seatHolds')
    .where('expiresAt', '<', sql<Date>`now() - interval '1 hour'`)
    .execute();
}
