import { z } from 'zod';
import { ApiError } from './api/errors';
import { calculateRemainingLockMs, MAX_PIN_ATTEMPTS, type PinLockout } from './pin';

const pinRefusalSchema = z.object({ remainingAttemptCount: z.int(), remainingLockMs: z.int() });

/** The details of `wrong_pin` and `pin_locked`. A duration needs no agreement between clocks. */
export type PinRefusal = z.infer<typeof pinRefusalSchema>;

function createPinRefusal(lockout: PinLockout, nowMs: number): PinRefusal {
  return {
    remainingAttemptCount: MAX_PIN_ATTEMPTS - lockout.failedAttemptCount,
    remainingLockMs: calculateRemainingLockMs(lockout, nowMs),
  };
}

/** Returns null if `error` is about something other than a wrong or locked PIN. */
export function parsePinRefusal(error: unknown): PinRefusal | null {
  return error instanceof ApiError
    ? (pinRefusalSchema.safeParse(error.details).data ?? null)
    : null;
}

export function assertPinUnlocked(lockout: PinLockout, nowMs: number): void {
  const refusal = createPinRefusal(lockout, nowMs);
  if (refusal.remainingLockMs > 0) {
    throw new ApiError('pin_locked', `pin is locked for ${refusal.remainingLockMs} ms`, refusal);
  }
}

/** `lockout` already includes the failed attempt. */
export function createWrongPinError(lockout: PinLockout, nowMs: number): ApiError {
  return new ApiError('wrong_pin', 'pin is wrong', createPinRefusal(lockout, nowMs));
}
