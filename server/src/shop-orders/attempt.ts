/** One attempt to reconcile a shop order, and the record of its outcome. */
import { sql } from 'kysely';
import { buildQuotaInclusion } from '../catalogue/quota-reservations';
import type { ServerContext } from '../context';
import { getTimeFromNow } from '../database/time';
import { createStoredShopClient } from '../shop/connection';
import { isShopError, type ShopError } from '../shop/errors';
import { getValidPositions, type ShopOrderTarget } from './load-target';
import { reconcileShopOrder } from './reconcile';
import type { ShopRefusal } from './tables';

const SHOP_TIMEOUT_MS = 15_000;
const MAX_RETRY_DELAY_MS = 15_000;
// A request to create an order can still be running in the shop after it has timed out here.
const LATE_CREATION_WINDOW_MS = 120_000;

interface Outcome {
  isCreated?: boolean;
  refusal?: ShopRefusal;
  retryDelayMs?: number;
  hasFailed?: boolean;
}

export interface ShopOrderState extends Pick<
  ShopOrderTarget,
  'targetState' | 'isCreated' | 'refusal' | 'revision'
> {
  /** Above 0 while the shop does not answer. */
  failureCount: number;
}

/** The shop answers for a deleted event as it does for a token without permission. */
function isPermanent({ isEventWithdrawn }: ShopOrderTarget, error: ShopError): boolean {
  return !error.isTransient || (error.kind === 'unauthorized' && isEventWithdrawn);
}

function toRefusal(target: ShopOrderTarget, error: ShopError): ShopRefusal {
  const { kind, message, positionIndexes } = error;
  if (kind !== 'seat_taken') {
    return { kind: kind === 'quota_exceeded' ? 'quota' : 'other', message, seatIds: [] };
  }
  const positions = getValidPositions(target);
  const seatIds = positionIndexes.flatMap((index) => positions[index]?.seatId ?? []);
  return { kind: 'seat', message, seatIds };
}

async function getOutcome(context: ServerContext, target: ShopOrderTarget): Promise<Outcome> {
  const { database, logger } = context;
  const { orderId, organisationId, failureCount } = target;
  try {
    const shop = createStoredShopClient(context, organisationId, target.connection, {
      timeoutMs: SHOP_TIMEOUT_MS,
    });
    const presence = await reconcileShopOrder(database, shop, target);
    if (presence === 'present') return { isCreated: true };
    const canStillAppear =
      !target.refusal && Date.now() - target.changedAt.getTime() < LATE_CREATION_WINDOW_MS;
    return canStillAppear ? { retryDelayMs: MAX_RETRY_DELAY_MS } : {};
  } catch (error) {
    if (isShopError(error) && isPermanent(target, error))
      return { refusal: toRefusal(target, error) };
    logger[isShopError(error) ? 'warn' : 'error'](
      { err: error, orderId },
      'Shop order not updated',
    );
    const backoffMs = Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const retryAfterMs = isShopError(error) ? error.retryAfterMs : 0;
    return { hasFailed: true, retryDelayMs: Math.max(backoffMs, retryAfterMs) };
  }
}

/** The caller holds the order's lock. The result has a higher revision if work is left. */
export async function attemptShopOrder(
  context: ServerContext,
  target: ShopOrderTarget,
): Promise<ShopOrderState> {
  const { isCreated = false, refusal, retryDelayMs, hasFailed } = await getOutcome(context, target);
  const isCurrent = sql<boolean>`revision = ${target.revision}`;
  const retryAt = getTimeFromNow(retryDelayMs ?? null);
  const isReconciled = !refusal && !hasFailed;
  return context.database
    .with('included', (creator) =>
      buildQuotaInclusion(creator, target.orderId).where(sql.lit(isReconciled)),
    )
    .updateTable('shopOrders')
    .set({
      isCreated: isCreated || target.isCreated,
      failureCount: hasFailed ? target.failureCount + 1 : 0,
      nextAttemptAt: sql`case when ${isCurrent} then ${retryAt} else next_attempt_at end`,
      ...(refusal && {
        refusalCount: target.refusalCount + 1,
        refusal: sql`case when ${isCurrent} then ${JSON.stringify(refusal)}::jsonb end`,
      }),
    })
    .where('orderId', '=', target.orderId)
    .returning(['targetState', 'isCreated', 'refusal', 'revision', 'failureCount'])
    .executeTakeFirstOrThrow();
}
