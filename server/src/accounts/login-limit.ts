/** Limits failed organiser logins. The counts are in PostgreSQL, so they span all instances. */
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '@/domain/api/errors';
import type { ServerContext } from '../context';
import type { Interval } from '../jobs/intervals';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_EMAIL = 10;
const MAX_FAILURES_PER_IP = 100;

function createLimiter(
  context: ServerContext,
  keyPrefix: string,
  points: number,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'login_attempts',
    tableCreated: true,
    clearExpiredByTimeout: false,
    duration: WINDOW_SECONDS,
    keyPrefix,
    points,
  });
}

function rethrowAsApiError(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const minuteCount = Math.max(1, Math.ceil(rejection.msBeforeNext / 60_000));
  throw new ApiError('too_many_logins', `Too many failed logins; retry in ${minuteCount} min`, {
    minuteCount,
  });
}

/** Counts the attempt before `verifyLogin` runs, so that parallel attempts cannot exceed a limit. */
export async function limitLoginAttempt<Result>(
  context: ServerContext,
  { email, clientIp }: { email: string; clientIp: string },
  verifyLogin: () => Promise<Result>,
): Promise<Result> {
  const ipLimiter = createLimiter(context, 'ip', MAX_FAILURES_PER_IP);
  const emailLimiter = createLimiter(context, 'email', MAX_FAILURES_PER_EMAIL);
  await ipLimiter.consume(clientIp).catch(rethrowAsApiError);
  await emailLimiter.consume(email.toLowerCase()).catch(rethrowAsApiError);
  const result = await verifyLogin();
  await Promise.all([ipLimiter.reward(clientIp), clearLoginAttempts(context, email)]);
  return result;
}

export async function clearLoginAttempts(context: ServerContext, email: string): Promise<void> {
  await createLimiter(context, 'email', MAX_FAILURES_PER_EMAIL).delete(email.toLowerCase());
}

export const deleteExpiredLoginAttempts: Interval = {
  name: 'delete-expired-login-attempts',
  intervalMs: WINDOW_SECONDS * 1000,
  run: ({ database }) =>
    database.deleteFrom('loginAttempts').where('expire', '<', Date.now()).execute(),
};
