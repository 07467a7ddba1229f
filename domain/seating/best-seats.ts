import type { PlanSeat, PreparedPlan } from './prepared-plan';

interface Candidate {
  segment: PlanSeat[];
  startIndex: number;
  /** Free seats that the candidate would leave without a free neighbour: 0, 1 or 2. */
  singleSeatCount: number;
  score: number;
}

function isBetter(singleSeatCount: number, score: number, best: Candidate | null): boolean {
  if (!best) return true;
  if (singleSeatCount !== best.singleSeatCount) return singleSeatCount < best.singleSeatCount;
  return score < best.score;
}

/** Calls `visit` with the start and the exclusive end of each longest run of available seats. */
function visitAvailableRuns(
  segment: readonly PlanSeat[],
  isAvailable: (seat: PlanSeat) => boolean,
  visit: (startIndex: number, endIndex: number) => void,
): void {
  let startIndex = 0;
  segment.forEach((seat, index) => {
    if (isAvailable(seat)) return;
    visit(startIndex, index);
    startIndex = index + 1;
  });
  visit(startIndex, segment.length);
}

/**
 * Returns `seatCount` available seats side by side with no aisle between them, or null. Seats that
 * leave no single seat over come first; among those, the best view wins.
 */
export function findBestSeats(
  plan: PreparedPlan,
  seatCount: number,
  isAvailable: (seat: PlanSeat) => boolean,
): PlanSeat[] | null {
  if (!Number.isInteger(seatCount) || seatCount < 1) return null;
  const search: { best: Candidate | null } = { best: null };

  for (const segment of plan.segments) {
    const firstSeatIndex = segment[0]?.index ?? 0;
    const getScore = (index: number): number => plan.seatScores[firstSeatIndex + index] ?? 0;

    visitAvailableRuns(segment, isAvailable, (runStart, runEnd) => {
      // A sliding sum over the last `seatCount` seats.
      let score = 0;
      for (let index = runStart; index < runEnd; index++) {
        score += getScore(index);
        const startIndex = index + 1 - seatCount;
        if (startIndex < runStart) continue;
        const singleSeatCount = Number(startIndex - runStart === 1) + Number(runEnd - index === 2);
        if (isBetter(singleSeatCount, score, search.best)) {
          search.best = { segment, startIndex, singleSeatCount, score };
        }
        score -= getScore(startIndex);
      }
    });
  }
  const { best } = search;
  return best && best.segment.slice(best.startIndex, best.startIndex + seatCount);
}
