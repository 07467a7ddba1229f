import { SEAT_HOLD_DURATION_MS } from './seat-states';

/** Such as "9:41". A clock that ticks once a second can lag, so it never exceeds a whole hold. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(Math.min(Math.max(remainingMs, 0), SEAT_HOLD_DURATION_MS) / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
