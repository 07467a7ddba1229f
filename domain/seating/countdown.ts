import { formatDuration } from '@/domain/dates';
import { SEAT_HOLD_DURATION_MS } from './seat-states';

/** Such as "9:41". A clock that ticks once a second can lag, so it never exceeds a whole hold. */
export function formatCountdown(remainingMs: number): string {
  return formatDuration(Math.min(remainingMs, SEAT_HOLD_DURATION_MS));
}
