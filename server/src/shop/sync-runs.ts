/** Schedules the recurring reads from the shop, one at a time per organisation and kind. */
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { ShopSyncErrorKind } from '@/domain/api/catalogue';
import type { ServerContext } from '../context';
import { getTimeFromNow } from '../database/time';
import type { Interval } from '../jobs/intervals';
import type { ShopClient } from './client';
import { getShopClient } from './connection';
import { isShopError } from './errors';
import type { ShopSyncKind } from './tables';

const SCHEDULER_INTERVAL_MS = 1000;
const LOCK_RETRY_MS = 20;
const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 10_000;

/** The shop sets `last_modified` before it commits, so each read overlaps the previous one. */
const CURSOR_OVERLAP_MS = 10_000;

export interface ShopSession {
  context: ServerContext;
  organisationId: string;
  client: ShopClient;
}

export interface ShopSync {
  kind: ShopSyncKind;
  periodMs: number;
  run(session: ShopSession): Promise<void>;
}

/** Converts the `X-Page-Generated` of a list's first page to the next `modified_since`. */
export function toModifiedSince(generatedAt: string | null): string | null {
  const generatedAtMs = Date.parse(generatedAt ?? '');
  if (Number.isNaN(generatedAtMs)) return null;
  return new Date(generatedAtMs - CURSOR_OVERLAP_MS).toISOString();
}

export function classifySyncError(error: unknown): ShopSyncErrorKind {
  if (!isShopError(error) || error.isReplyInvalid) return 'failed';
  const { kind } = error;
  return kind === 'unreachable' || kind === 'busy' || kind === 'unauthorized' ? kind : 'failed';
}

async function runAndRecord(
  context: ServerContext,
  organisationId: string,
  sync: ShopSync,
): Promise<void> {
  const { shutdownSignal } = context.backgroundWork;
  const updateState = context.database
    .updateTable('shopSyncStates')
    .where('organisationId', '=', organisationId)
    .where('kind', '=', sync.kind);
  try {
    const client = await getShopClient(context, organisationId, {
      timeoutMs: REQUEST_TIMEOUT_MS,
      rateLimitWaitSignal: shutdownSignal,
    });
    await sync.run({ context, organisationId, client });
  } catch (error) {
    if (shutdownSignal.aborted) return;
    const retryAfterMs = isShopError(error) ? error.retryAfterMs : 0;
    await updateState
      .set({
        dueAt: getTimeFromNow(Math.max(RETRY_DELAY_MS, retryAfterMs)),
        failedAt: sql`now()`,
        errorKind: classifySyncError(error),
        errorMessage: isShopError(error) ? error.message : 'Internal error; see the server log',
      })
      .execute();
    throw error;
  }
  await updateState
    .set({ succeededAt: sql`now()`, failedAt: null, errorKind: null, errorMessage: null })
    .set({ dueAt: getTimeFromNow(sync.periodMs) })
    .execute();
}

/** Returns false without running `sync` if it is already running for the organisation. */
async function tryShopSync(
  context: ServerContext,
  organisationId: string,
  sync: ShopSync,
): Promise<boolean> {
  const { isAcquired } = await context.advisoryLocks.tryWithLock(
    `shop-sync:${sync.kind}:${organisationId}`,
    () => runAndRecord(context, organisationId, sync),
  );
  return isAcquired;
}

/** Runs `sync` now, after any run that is in progress. Records and rethrows its failure. */
export async function runShopSync(
  context: ServerContext,
  organisationId: string,
  sync: ShopSync,
): Promise<void> {
  const signal = context.backgroundWork.shutdownSignal;
  while (!(await tryShopSync(context, organisationId, sync))) {
    await sleep(LOCK_RETRY_MS, undefined, { signal });
  }
}

/** Starts the due runs without waiting for them, so that a slow shop delays no other. */
async function startDueRuns(context: ServerContext, sync: ShopSync): Promise<void> {
  const dueStates = await context.database
    .updateTable('shopSyncStates')
    .set({ dueAt: getTimeFromNow(sync.periodMs) })
    .where('kind', '=', sync.kind)
    .where('dueAt', '<=', sql<Date>`now()`)
    .returning('organisationId')
    .execute();
  for (const { organisationId } of dueStates) {
    void context.backgroundWork.start(`shop-sync-${sync.kind}`, async () => {
      try {
        await tryShopSync(context, organisationId, sync);
      } catch (error) {
        if (!isShopError(error)) throw error;
        context.logger.warn({ organisationId, kind: sync.kind }, error.message);
      }
    });
  }
}

export function createShopSyncInterval(sync: ShopSync): Interval {
  return {
    name: `shop-sync-${sync.kind}`,
    intervalMs: SCHEDULER_INTERVAL_MS,
    run: (context) => startDueRuns(context, sync),
  };
}
