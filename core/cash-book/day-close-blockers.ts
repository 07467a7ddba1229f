import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import { selectIsCardOutcomeOpen } from '@/core/card/selectors';
import { selectRejectedCount, selectWaitingCount } from '@/core/outbox/selectors';
import { type DayCloseBlocker, dayCloseBlockerSchema } from '@/domain/api/day-close';

/** What prevents a day close and only this device knows. The server adds its own blockers. */
export const selectDeviceBlockers = createSelector(
  [selectWaitingCount, selectRejectedCount, selectIsCardOutcomeOpen],
  (waitingCount, rejectedCount, isCardOutcomeOpen): DayCloseBlocker[] => {
    const blockers: DayCloseBlocker[] = [
      { kind: 'unsynced', count: waitingCount },
      { kind: 'rejected', count: rejectedCount },
      { kind: 'card_outcome', count: isCardOutcomeOpen ? 1 : 0 },
    ];
    return blockers.filter(({ count }) => count > 0);
  },
);

const blockedErrorSchema = z.object({
  details: z.object({ blockers: z.array(dayCloseBlockerSchema) }),
});

/** The blockers of a `day_close_blocked` error; empty for any other. */
export function readBlockers(error: unknown): DayCloseBlocker[] {
  return blockedErrorSchema.safeParse(error).data?.details.blockers ?? [];
}
