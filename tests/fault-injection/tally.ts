/** Counts the faults and actions of a run by name. */
export interface Tally {
  add(name: string): void;
  getCount(name: string): number;
  getCounts(): Record<string, number>;
}

export function createTally(): Tally {
  const counts = new Map<string, number>();
  const getCount = (name: string): number => counts.get(name) ?? 0;
  return {
    getCount,
    add: (name) => void counts.set(name, getCount(name) + 1),
    getCounts: () => Object.fromEntries([...counts].sort()),
  };
}
