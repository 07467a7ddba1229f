import fc from 'fast-check';
import { suggestTendersCents } from './quick-tender';

it.each([
  [3300, [3500, 4000, 5000]],
  [2500, [3000, 4000, 5000]],
  [8400, [8500, 9000, 10_000]],
  [450, [500, 1000, 2000]],
  [5000, [6000, 10_000]],
  [10_000, []],
  [0, []],
])('suggests for %i cents: %j', (totalCents, expected) => {
  expect(suggestTendersCents(totalCents)).toEqual(expected);
});

it('suggests only amounts that banknotes can pay, with less than €100 in change', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1_000_000 }), (totalCents) =>
      suggestTendersCents(totalCents).every(
        (cents) => cents % 500 === 0 && cents > totalCents && cents - totalCents < 10_000,
      ),
    ),
    { seed: 20270110 },
  );
});
