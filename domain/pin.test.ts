import { addFailedAttempt, calculateRemainingLockMs, isValidPin } from './pin';

describe('isValidPin', () => {
  it.each(['0000', '12345', '123456'])('accepts %p', (pin) => {
    expect(isValidPin(pin)).toBe(true);
  });

  it.each(['', '123', '1234567', '12a4', '12 34', '1234\n', '١٢٣٤'])('refuses %p', (pin) => {
    expect(isValidPin(pin)).toBe(false);
  });
});

describe('addFailedAttempt', () => {
  it('does not lock after the fourth failure', () => {
    const lockout = addFailedAttempt({ failedAttemptCount: 3, lockedUntilMs: null }, 1000);
    expect(lockout).toEqual({ failedAttemptCount: 4, lockedUntilMs: null });
  });

  it('locks for 5 minutes after the fifth failure', () => {
    const lockout = addFailedAttempt({ failedAttemptCount: 4, lockedUntilMs: null }, 1000);
    expect(calculateRemainingLockMs(lockout, 1000)).toBe(300_000);
  });

  it('counts from zero after a lock has ended', () => {
    const lockout = addFailedAttempt({ failedAttemptCount: 5, lockedUntilMs: 1000 }, 2000);
    expect(lockout).toEqual({ failedAttemptCount: 1, lockedUntilMs: null });
  });
});
