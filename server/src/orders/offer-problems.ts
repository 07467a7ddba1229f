import { ApiError, type ErrorCode } from '@/domain/api/errors';
import type { Order, OrderFlag } from '@/domain/api/orders';
import { checkOffers, type OfferProblemKind } from '../catalogue/check-offers';
import type { Database } from '../database/schema';

type KnownProblemKind = Exclude<OfferProblemKind, 'unknown'>;

/** A problem refuses an open order and flags a paid one. */
const CONSEQUENCES: Record<KnownProblemKind, { errorCode: ErrorCode; flag: OrderFlag }> = {
  not_on_sale: { errorCode: 'not_on_sale', flag: 'not_on_sale' },
  price_changed: { errorCode: 'price_changed', flag: 'price_changed' },
  name_required: { errorCode: 'holder_name_required', flag: 'holder_name_missing' },
  seat_required: { errorCode: 'seat_required', flag: 'seat_conflict' },
  seat_not_allowed: { errorCode: 'not_on_sale', flag: 'seat_conflict' },
};

/** Throws `invalid_request` for a slot or category that the organisation's event never had. */
async function findProblems(
  database: Database,
  organisationId: string,
  { eventId, tickets }: Order,
  nowMs: number,
): Promise<{ kind: KnownProblemKind; priceCategoryId: string | undefined }[]> {
  const problems = await checkOffers(database, organisationId, eventId, tickets, nowMs);
  return problems.map(({ kind, ticketIndex }) => {
    if (kind === 'unknown') {
      const message = `timeSlotId or priceCategoryId of tickets[${ticketIndex}] does not belong to eventId ${eventId}`;
      throw new ApiError('invalid_request', message);
    }
    return { kind, priceCategoryId: tickets[ticketIndex]?.priceCategoryId };
  });
}

export async function assertOnSale(
  database: Database,
  organisationId: string,
  order: Order,
): Promise<void> {
  const problems = await findProblems(database, organisationId, order, Date.now());
  const firstKind = problems[0]?.kind;
  if (!firstKind) return;
  const affectedProblems = problems.filter(({ kind }) => kind === firstKind);
  const priceCategoryIds = [...new Set(affectedProblems.map((problem) => problem.priceCategoryId))];
  const message = `Price categories ${priceCategoryIds.join(', ')} fail the check ${firstKind}`;
  throw new ApiError(CONSEQUENCES[firstKind].errorCode, message, { priceCategoryIds });
}

/** Sale periods are evaluated at `paidAt`, because an offline sale can arrive hours later. */
export async function getOfferFlags(
  database: Database,
  organisationId: string,
  order: Order & { paidAt: string },
): Promise<OrderFlag[]> {
  const problems = await findProblems(database, organisationId, order, Date.parse(order.paidAt));
  return problems.map(({ kind }) => CONSEQUENCES[kind].flag);
}
