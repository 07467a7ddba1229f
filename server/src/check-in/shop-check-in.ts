/** Sends our scans to the shop's check-in. */
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import type { ShopClient } from '../shop/client';
import { getShopClient } from '../shop/connection';
import { isShopError } from '../shop/errors';
import type { ShopCheckInList, ShopRedeemResult } from '../shop/order-schemas';
import { findTicket, type ScannedTicket } from './find-ticket';

/** After this time a scan is answered without the shop's result. */
export const SHOP_TIMEOUT_MS = 1500;
export const PUSH_RETRY_MS = 5000;
const LIST_CACHE_MS = 10 * 60_000;
const PUSHES_PER_RUN = 20;

interface Entry {
  organisationId: string;
  ticket: ScannedTicket;
  scanId: string;
  checkedInAt: Date;
}

async function getCheckInLists(
  database: Database,
  client: ShopClient,
  eventId: string,
  eventSlug: string,
): Promise<ShopCheckInList[]> {
  const cached = await database
    .selectFrom('checkInLists')
    .select('lists')
    .where('eventId', '=', eventId)
    .where('fetchedAt', '>', new Date(Date.now() - LIST_CACHE_MS))
    .executeTakeFirst();
  if (cached) return cached.lists;
  const lists = await client.listCheckInLists(eventSlug);
  const values = { lists: JSON.stringify(lists), fetchedAt: new Date() };
  await database
    .insertInto('checkInLists')
    .values({ eventId, ...values })
    .onConflict((conflict) => conflict.column('eventId').doUpdateSet(values))
    .execute();
  return lists;
}

/** A list for all products is the entrance; a narrower one can be a lounge or a cloakroom. */
function pickList(lists: ShopCheckInList[], ticket: ScannedTicket): ShopCheckInList | undefined {
  const slotLists = lists.filter(
    ({ subevent }) => subevent === null || subevent === ticket.shopSubeventId,
  );
  return (
    slotLists.find((list) => list.all_products) ??
    slotLists.find((list) => list.limit_products.some((itemId) => itemId === ticket.shopItemId))
  );
}

/**
 * Redeems the ticket in the shop and records a success. Returns null if the shop did not decide: it
 * is unavailable or has no list for the ticket.
 */
export async function redeemInShop(
  context: ServerContext,
  { organisationId, ticket, scanId, checkedInAt }: Entry,
  { isForced }: { isForced: boolean },
): Promise<ShopRedeemResult | null> {
  const { database } = context;
  if (ticket.shopSlug === null) return null;
  try {
    const client = await getShopClient(context, organisationId, { timeoutMs: SHOP_TIMEOUT_MS });
    const lists = await getCheckInLists(database, client, ticket.eventId, ticket.shopSlug);
    const list = pickList(lists, ticket);
    if (!list) return null;
    const result = await client.redeemTicket({
      secret: ticket.code,
      listId: list.id,
      nonce: scanId,
      scannedAt: checkedInAt,
      isForced,
    });
    if (result.status === 'ok') {
      await database
        .updateTable('checkIns')
        .set({ confirmedAt: new Date(), nextPushAt: null })
        .where('ticketId', '=', ticket.id)
        .execute();
    }
    return result;
  } catch (error) {
    if (!isShopError(error)) throw error;
    context.logger.warn({ organisationId, ticketId: ticket.id }, error.message);
    return null;
  }
}

interface DueEntry extends Omit<Entry, 'ticket'> {
  ticketCode: string;
}

/** Postpones each claimed entry by a tenth of its age, and gives it up after 30 days. */
async function claimDueEntries(database: Database): Promise<DueEntry[]> {
  const { rows } = await sql<DueEntry>`
    update check_ins
    set next_push_at = case when checked_in_at > now() - interval '30 days' then
      now() + greatest(${PUSH_RETRY_MS} * interval '1 millisecond', (now() - checked_in_at) / 10)
    end
    where ticket_id = any (array(
      select ticket_id from check_ins where next_push_at <= now()
      order by next_push_at limit ${PUSHES_PER_RUN} for update skip locked
    ))
    returning organisation_id, ticket_code, scan_id, checked_in_at
  `.execute(database);
  return rows;
}

/** Sends the entries that the shop has missed. They are forced: the guest is already inside. */
export async function pushCheckIns(context: ServerContext): Promise<void> {
  async function pushEntry({ ticketCode, ...entry }: DueEntry): Promise<void> {
    const ticket = await findTicket(context.database, entry.organisationId, ticketCode);
    if (ticket) await redeemInShop(context, { ...entry, ticket }, { isForced: true });
  }

  while (!context.backgroundWork.shutdownSignal.aborted) {
    const entries = await claimDueEntries(context.database);
    await Promise.all(entries.map(pushEntry));
    if (entries.length < PUSHES_PER_RUN) return;
  }
}
