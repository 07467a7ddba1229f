import { createRepeatFilter } from './repeat-filter';

function filterSightings(sightings: [code: string, nowMs: number, isPaused?: boolean][]) {
  const filter = createRepeatFilter();
  return sightings.map(([code, nowMs, isPaused = false]) =>
    filter.acceptCode(code, nowMs, isPaused),
  );
}

it('accepts a code once while it stays in view', () => {
  expect(
    filterSightings([
      ['a', 0],
      ['a', 2000],
      ['a', 4000],
    ]),
  ).toEqual([true, false, false]);
});

it('accepts a code again after 3 s out of view', () => {
  expect(
    filterSightings([
      ['a', 0],
      ['a', 3000],
    ]),
  ).toEqual([true, true]);
});

it('accepts each of two codes in view once', () => {
  expect(
    filterSightings([
      ['a', 0],
      ['b', 50],
      ['a', 100],
    ]),
  ).toEqual([true, true, false]);
});

it('accepts a code that first appeared during a pause when the pause ends', () => {
  expect(
    filterSightings([
      ['a', 0, true],
      ['a', 100],
    ]),
  ).toEqual([false, true]);
});

it('does not repeat a code that stayed in view during a pause', () => {
  expect(
    filterSightings([
      ['a', 0],
      ['a', 2000, true],
      ['a', 4000],
    ]),
  ).toEqual([true, false, false]);
});
