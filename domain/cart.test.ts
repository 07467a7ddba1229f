import {
  calculateCartVatTotals,
  type CartLine,
  isRequiredNameMissing,
  type Offer,
  parseQuantity,
} from './cart';

function buildLine(quantity: number, offer: Partial<Offer>, names: string[] = []): CartLine {
  const holders = names.map((name) => ({ name, email: null }));
  return { id: 'line', offer: offer as Offer, seat: null, quantity, holders };
}

it('rounds VAT once per rate', () => {
  const offer = { priceCents: 1250, vatRatePercent: 7 } as const;

  expect(calculateCartVatTotals([buildLine(2, offer), buildLine(1, offer)])).toMatchObject([
    { vatCents: 245 },
  ]);
});

it.each([
  [['Anna'], true],
  [['Anna', 'Paul'], false],
])('with the names %j for two tickets, a required name is missing: %s', (names, expected) => {
  expect(isRequiredNameMissing([buildLine(2, { requiresName: true }, names)])).toBe(expected);
});

it.each([
  ['25', 25],
  [' 025 ', 25],
  ['２５', 25],
  ['0', 0],
  ['', null],
  ['2,5', null],
  ['1.000', null],
  ['-3', null],
  ['1e2', null],
])('parseQuantity(%j) is %j', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});
