/**
 * Our own table decides between our devices, so a ticket is admitted once even without the shop.
 * The shop is then asked too, for what its own app or its staff did in the last seconds.
 */
import { isOverridable, isSlotAdmitting } from '@/domain/admission';
import type { Scan, ScanOutcome, ScanResult } from '@/domain/api/check-in';
import { syncCatalogueEvent } from '../catalogue/sync-catalogue';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { importOrders } from '../online-orders/import-orders';
import { getFirstEntryTime } from '../online-orders/store-check-ins';
import type { ShopRedeemResult } from '../shop/order-schemas';
import { waitForShopSync } from '../shop/wait-for-sync';
import { findTicket, type ScannedTicket } from './find-ticket';
import { PUSH_RETRY_MS, redeemInShop, SHOP_TIMEOUT_MS } from './shop-check-in';

const OUTCOMES_BY_SHOP_REASON: Record<string, ScanOutcome> = {
  already_redeemed: 'already_scanned',
  canceled: 'cancelled',
  unpaid: 'unpaid',
  blocked: 'blocked',
  invalid: 'unknown',
  revoked: 'unknown',
};

/** What the shop says about a paid box-office ticket whose order has not fully reached it. */
const UNSYNCED_OUTCOMES: ScanOutcome[] = ['unknown', 'unpaid', 'cancelled'];

function toResult(outcome: ScanOutcome, ticket: ScannedTicket, checkedInAt?: Date): ScanResult {
  const { orderNumber, eventTitle, priceCategoryName, seatLabel, holderName } = ticket;
  const slotStartsAt = ticket.startsAt?.toISOString() ?? null;
  const details = { orderNumber, eventTitle, priceCategoryName, seatLabel, holderName };
  return {
    outcome,
    checkedInAt: checkedInAt?.toISOString() ?? null,
    ticket: outcome === 'unknown' ? null : { ...details, slotStartsAt },
  };
}

/** The ticket, its payment or its time slot can be newer than our last read from the shop. */
async function findCurrentTicket(
  context: ServerContext,
  organisationId: string,
  code: string,
): Promise<ScannedTicket | null> {
  const findAfterSync = async (runSync: () => Promise<void>): Promise<ScannedTicket | null> => {
    await waitForShopSync(context, runSync, SHOP_TIMEOUT_MS);
    return findTicket(context.database, organisationId, code);
  };
  let ticket = await findTicket(context.database, organisationId, code);
  if (!ticket || ticket.state === 'unpaid') {
    ticket = await findAfterSync(() => importOrders(context, organisationId));
  }
  if (!ticket || ticket.startsAt !== null) return ticket;
  const { eventId } = ticket;
  return findAfterSync(() => syncCatalogueEvent(context, organisationId, eventId));
}

function isSlotAccepted(ticket: ScannedTicket, scan: Scan): boolean {
  const { timeSlotId, hasTimeSlots, startsAt, endsAt } = ticket;
  if (scan.isOverridden || !hasTimeSlots) return true;
  if (scan.timeSlotId) return timeSlotId === scan.timeSlotId;
  return startsAt !== null && endsAt !== null && isSlotAdmitting(startsAt, endsAt, Date.now());
}

function findRefusal(ticket: ScannedTicket, scan: Scan): ScanResult | null {
  if (ticket.state !== 'paid') return toResult(ticket.state, ticket);
  if (ticket.eventId !== scan.eventId) return toResult('wrong_event', ticket);
  if (ticket.scanId === scan.id) return null;
  if (ticket.checkedInAt) return toResult('already_scanned', ticket, ticket.checkedInAt);
  return isSlotAccepted(ticket, scan) ? null : toResult('wrong_slot', ticket);
}

/** Returns the ticket's entry, which is another scan's if that came first. */
function claimEntry(
  database: Database,
  organisationId: string,
  ticket: ScannedTicket,
  scanId: string,
): Promise<{ scanId: string | null; checkedInAt: Date }> {
  return (
    database
      .insertInto('checkIns')
      .values({
        ticketId: ticket.id,
        organisationId,
        timeSlotId: ticket.timeSlotId,
        ticketCode: ticket.code,
        scanId,
        checkedInAt: new Date(),
        nextPushAt: new Date(Date.now() + PUSH_RETRY_MS),
      })
      // An update that changes nothing, because `do nothing` would not return the existing row.
      .onConflict((conflict) => conflict.column('ticketId').doUpdateSet({ organisationId }))
      .returning(['scanId', 'checkedInAt'])
      .executeTakeFirstOrThrow()
  );
}

function getShopOutcome(
  result: ShopRedeemResult | null,
  ticket: ScannedTicket,
  scan: Scan,
): ScanOutcome {
  if (!result || result.status === 'ok') return 'valid';
  const outcome = OUTCOMES_BY_SHOP_REASON[result.reason ?? ''] ?? 'refused';
  if (!ticket.isOnline && UNSYNCED_OUTCOMES.includes(outcome)) return 'valid';
  return scan.isOverridden && isOverridable(outcome) ? 'valid' : outcome;
}

export async function scanTicket(
  context: ServerContext,
  organisationId: string,
  scan: Scan,
): Promise<ScanResult> {
  const { database } = context;
  const ticket = await findCurrentTicket(context, organisationId, scan.code);
  if (!ticket) return { outcome: 'unknown', checkedInAt: null, ticket: null };
  const refusal = findRefusal(ticket, scan);
  if (refusal) return refusal;

  const { scanId, checkedInAt } = await claimEntry(database, organisationId, ticket, scan.id);
  if (scanId !== scan.id) return toResult('already_scanned', ticket, checkedInAt);

  const entry = { organisationId, ticket, scanId, checkedInAt };
  const shopResult = await redeemInShop(context, entry, { isForced: false });
  const outcome = getShopOutcome(shopResult, ticket, scan);
  if (outcome === 'valid') return toResult(outcome, ticket, checkedInAt);
  if (outcome !== 'already_scanned') {
    await database.deleteFrom('checkIns').where('ticketId', '=', ticket.id).execute();
    return toResult(outcome, ticket);
  }

  const firstEntryAt = getFirstEntryTime(shopResult?.position?.checkins ?? []) ?? checkedInAt;
  await database
    .updateTable('checkIns')
    .set({ checkedInAt: firstEntryAt, scanId: null, confirmedAt: new Date(), nextPushAt: null })
    .where('ticketId', '=', ticket.id)
    .execute();
  return toResult(outcome, ticket, firstEntryAt);
}
