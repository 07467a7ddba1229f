export const BANKNOTES_CENTS = [500, 1000, 2000, 5000, 10_000] as const;

const SUGGESTION_COUNT = 3;

/**
 * The amounts above `totalCents` that a buyer most likely hands over: the total rounded up to a
 * multiple of each banknote, in ascending order.
 */
export function suggestTendersCents(totalCents: number): number[] {
  const roundedAmountsCents = BANKNOTES_CENTS.map(
    (noteCents) => Math.ceil(totalCents / noteCents) * noteCents,
  );
  return [...new Set(roundedAmountsCents)]
    .filter((amountCents) => amountCents > totalCents)
    .sort((first, second) => first - second)
    .slice(0, SUGGESTION_COUNT);
}
