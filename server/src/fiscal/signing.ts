/** Starts the signing of a register's queue, at most once at a time across all instances. */
import { setTimeout as delay } from 'node:timers/promises';
import type { ServerContext } from '../context';
import { type DrainOutcome, drainSigningQueue } from './drain-queue';

// Another instance may have read an empty queue just before our commit and be about to unlock.
const LOCK_ATTEMPT_COUNT = 5;
const LOCK_RETRY_MS = 20;

/** `locked`: another instance is sending the queue. */
export type SigningOutcome = DrainOutcome | 'locked';

interface SigningRun {
  /** Set by a write during the run, which the run may not have seen. */
  isRequested: boolean;
  isCheckRequested: boolean;
  outcome: SigningOutcome;
  completion: Promise<void>;
}

const runsByContext = new WeakMap<ServerContext, Map<string, SigningRun>>();

function getRuns(context: ServerContext): Map<string, SigningRun> {
  const runs = runsByContext.get(context) ?? new Map<string, SigningRun>();
  runsByContext.set(context, runs);
  return runs;
}

async function drainUnderLock(
  context: ServerContext,
  registerId: string,
  isCheckRequested: boolean,
): Promise<SigningOutcome> {
  for (let attempt = 1; attempt <= LOCK_ATTEMPT_COUNT; attempt++) {
    const result = await context.advisoryLocks.tryWithLock(`signing:${registerId}`, () =>
      drainSigningQueue(context, registerId, isCheckRequested),
    );
    if (result.isAcquired) return result.value;
    await delay(LOCK_RETRY_MS);
  }
  return 'locked';
}

function startRun(context: ServerContext, registerId: string, isCheck: boolean): SigningRun {
  const runs = getRuns(context);
  const run: SigningRun = {
    isRequested: true,
    isCheckRequested: isCheck,
    outcome: 'stalled',
    completion: Promise.resolve(),
  };
  run.completion = context.backgroundWork.start('fiscal-signing', async () => {
    runs.set(registerId, run);
    try {
      while (run.isRequested && !context.backgroundWork.shutdownSignal.aborted) {
        const { isCheckRequested } = run;
        Object.assign(run, { isRequested: false, isCheckRequested: false, outcome: 'stalled' });
        run.outcome = await drainUnderLock(context, registerId, isCheckRequested);
      }
    } finally {
      runs.delete(registerId);
    }
  });
  return run;
}

/** Sends the register's queue in the background. Call it after committing a record. */
export function requestSigning(
  context: ServerContext,
  registerId: string,
  { isCheckRequested = false } = {},
): void {
  const run = getRuns(context).get(registerId);
  if (run) {
    run.isRequested = true;
    run.isCheckRequested ||= isCheckRequested;
  } else {
    startRun(context, registerId, isCheckRequested);
  }
}

async function waitForRun(run: SigningRun, timeoutMs: number): Promise<SigningOutcome | null> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<null>((resolve) => (timer = setTimeout(resolve, timeoutMs, null)));
  const outcome = await Promise.race([run.completion.then(() => run.outcome), timeout]);
  clearTimeout(timer);
  return outcome;
}

/** Joins or starts the register's run. Resolves to null if it is still going after `timeoutMs`. */
export function waitForSigning(
  context: ServerContext,
  registerId: string,
  timeoutMs: number,
): Promise<SigningOutcome | null> {
  const run = getRuns(context).get(registerId) ?? startRun(context, registerId, false);
  return waitForRun(run, timeoutMs);
}

/** Waits up to `timeoutMs` for the register's run, if this instance has one. */
export async function waitForActiveSigning(
  context: ServerContext,
  registerId: string,
  timeoutMs: number,
): Promise<void> {
  const run = getRuns(context).get(registerId);
  if (run) await waitForRun(run, timeoutMs);
}

/** Retries every register with waiting records or a TSE failure, without waiting for any. */
export async function retrySigning(context: ServerContext): Promise<void> {
  const { database } = context;
  const registers = await database
    .selectFrom('signingQueue')
    .select('registerId')
    .where('refusal', 'is', null)
    .union(database.selectFrom('openFiscalOutages').select('registerId'))
    .execute();
  for (const { registerId } of registers) requestSigning(context, registerId);
}
