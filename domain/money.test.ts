import fc from 'fast-check';
import { MAX_AMOUNT_CENTS } from './limits';
import {
  calculateChangeCents,
  calculateVatCents,
  calculateVatTotals,
  formatCents,
  formatCompactCents,
  formatDecimalCents,
  parseAmountCents,
  sumCents,
} from './money';

const SEEDED = { seed: 20270110, numRuns: 300 };
const amountCents = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });
const vatRatePercent = fc.constantFrom(0, 7, 19);

describe('parseAmountCents', () => {
  it.each([
    ['58,99', 5899],
    ['58.99', 5899],
    ['1.250,00', 125000],
    ['€ 5', 500],
    ['1,250.00', 125000],
    ['1 250,00 €', 125000],
    ['1\u202f250,50\u00a0€', 125050],
    ['1250', 125000],
    ['12,5', 1250],
    ['12,', 1200],
    ['12,-', 1200],
    [',50', 50],
    [' 20 EUR ', 2000],
    ['0', 0],
  ])('reads %j as %i cents', (text, expectedCents) => {
    expect(parseAmountCents(text)).toBe(expectedCents);
  });

  it.each(['1.250', '1,250', '0,125'])('refuses %j as ambiguous', (text) => {
    expect(parseAmountCents(text)).toBeNull();
  });

  it.each(['', '€', ',', '-5', '1e3', '1,2,3', '12 50', '5 $', '1.25,00', '1000000'])(
    'refuses %j',
    (text) => {
      expect(parseAmountCents(text)).toBeNull();
    },
  );

  it('reads back every formatted amount', () => {
    fc.assert(
      fc.property(amountCents, fc.constantFrom('en', 'de'), (cents, language) => {
        expect(parseAmountCents(formatCents(cents, language))).toBe(cents);
      }),
      SEEDED,
    );
  });
});

describe('calculateVatCents', () => {
  it('returns 245 for 3750 at 7 %', () => {
    expect(calculateVatCents(3750, 7)).toBe(245);
  });

  it('returns -245 for the reversal', () => {
    expect(calculateVatCents(-3750, 7)).toBe(-245);
  });

  it('cancels out with its reversal', () => {
    fc.assert(
      fc.property(amountCents, vatRatePercent, (cents, rate) => {
        expect(calculateVatCents(cents, rate) + calculateVatCents(-cents, rate)).toBe(0);
      }),
      SEEDED,
    );
  });

  it('equals half-up rounding in integer arithmetic', () => {
    fc.assert(
      fc.property(amountCents, vatRatePercent, (cents, rate) => {
        const divisor = BigInt(100 + rate);
        const expected = (2n * BigInt(cents * rate) + divisor) / (2n * divisor);
        expect(calculateVatCents(cents, rate)).toBe(Number(expected));
      }),
      SEEDED,
    );
  });
});

describe('calculateVatTotals', () => {
  it('rounds once per rate, not once per ticket', () => {
    const tickets = Array(3).fill({ grossCents: 1250, vatRatePercent: 7 });

    expect(calculateVatTotals(tickets)).toEqual([
      { vatRatePercent: 7, grossCents: 3750, netCents: 3505, vatCents: 245 },
    ]);
  });

  it('keeps the sum of net and VAT equal to the gross total', () => {
    fc.assert(
      fc.property(fc.array(fc.record({ grossCents: amountCents, vatRatePercent })), (items) => {
        const totals = calculateVatTotals(items);
        expect(sumCents(totals.map((total) => total.netCents + total.vatCents))).toBe(
          sumCents(items.map((item) => item.grossCents)),
        );
      }),
      SEEDED,
    );
  });
});

describe('calculateChangeCents', () => {
  it('returns 1250 for 5000 tendered on 3750', () => {
    expect(calculateChangeCents(5000, 3750)).toBe(1250);
  });
});

describe('formatting', () => {
  it.each([
    [128450, 'en', '€1,284.50'],
    [128450, 'de', '1.284,50\u00a0€'],
    [-500, 'en', '−€5.00'],
  ])('formats %i cents in %s as %s', (cents, language, expected) => {
    expect(formatCents(cents, language)).toBe(expected);
  });

  it('omits the decimals of whole euros in the compact form', () => {
    expect([5000, 1250].map((cents) => formatCompactCents(cents, 'en'))).toEqual(['€50', '€12.50']);
  });

  it('writes a decimal comma without grouping for export files', () => {
    expect(formatDecimalCents(-125005, ',')).toBe('-1250,05');
  });
});
