/** The PIN rules. The server applies them online and the device offline. */
export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;
export const PIN_LOCK_DURATION_MS = 5 * 60_000;

const PIN_PATTERN = new RegExp(`^[0-9]{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

export interface PinLockout {
  failedAttemptCount: number;
  /** Unix milliseconds. */
  lockedUntilMs: number | null;
}

export const NO_PIN_LOCKOUT: PinLockout = { failedAttemptCount: 0, lockedUntilMs: null };

export function isValidPin(pin: string): boolean {
  return PIN_PATTERN.test(pin);
}

export function calculateRemainingLockMs({ lockedUntilMs }: PinLockout, nowMs: number): number {
  return Math.max(0, (lockedUntilMs ?? nowMs) - nowMs);
}

/** The last allowed attempt starts the lock. After the lock, the count starts from zero. */
export function addFailedAttempt(lockout: PinLockout, nowMs: number): PinLockout {
  const previousCount = lockout.lockedUntilMs === null ? lockout.failedAttemptCount : 0;
  const failedAttemptCount = previousCount + 1;
  return {
    failedAttemptCount,
    lockedUntilMs: failedAttemptCount >= MAX_PIN_ATTEMPTS ? nowMs + PIN_LOCK_DURATION_MS : null,
  };
}
