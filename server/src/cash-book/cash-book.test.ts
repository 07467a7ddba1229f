import { buildCashMovement, sendCashMovement } from '@/dev/seed/cash-book';
import { buildOrder, type CatalogueItem } from '@/dev/seed/orders';
import {
  getCashBookEndpoint,
  listCashBookEntriesEndpoint,
  recordCashMovementEndpoint,
} from '@/domain/api/cash-book';
import { getDayReportEndpoint } from '@/domain/api/day-close';
import { openFiscalDay, openFiscalRegister } from '@/tests/support/fiscal-fixtures';
import { addTestEvent, sellOrder } from '@/tests/support/order-fixtures';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';

const DEBIT_CARD = { method: 'card_external', cardType: 'debit' } as const;

let backend: TestBackend;
let item: CatalogueItem;

beforeAll(async () => {
  backend = await startTestBackend();
  item = await addTestEvent(backend, { capacity: 1000 });
});

afterAll(() => backend.stop());

describe('cash book', () => {
  it('counts a cash sale without its change', async () => {
    const { device, getCashBook } = await openFiscalDay(backend, 10_000);

    await sellOrder(device, buildOrder(item, 3), { method: 'cash', tenderedCents: 5000 });

    expect(await getCashBook()).toMatchObject({
      balanceCents: 13_750,
      entries: [
        { type: 'sale', amountCents: 3750, balanceAfterCents: 13_750 },
        { type: 'float', amountCents: 10_000, balanceAfterCents: 10_000 },
      ],
    });
  });

  it('leaves out a card sale', async () => {
    const { device, getCashBook } = await openFiscalDay(backend, 10_000);

    await sellOrder(device, buildOrder(item, 2), DEBIT_CARD);

    expect(await getCashBook()).toMatchObject({
      balanceCents: 10_000,
      entries: [{ type: 'float' }],
    });
  });

  it('keeps an entry after midnight in the business day of its float', async () => {
    const { device, getCashBook } = await openFiscalDay(
      backend,
      10_000,
      '2027-07-10T15:00:00.000Z',
    );

    await sendCashMovement(device, { occurredAt: '2027-07-10T22:30:00.000Z' });

    expect(await getCashBook()).toMatchObject({
      day: { businessDate: '2027-07-10' },
      entries: [{ type: 'cash_out' }, { type: 'float' }],
    });
  });

  it("dates a business day in the organisation's time zone", async () => {
    const { getCashBook } = await openFiscalDay(backend, 10_000, '2027-07-10T22:30:00.000Z');

    expect((await getCashBook()).day).toMatchObject({ businessDate: '2027-07-11' });
  });

  it('opens a day with a zero float for a record that finds none open', async () => {
    const { device } = await openFiscalRegister(backend);

    await sellOrder(device, buildOrder(item, 2));

    expect(await device.call(getCashBookEndpoint, {})).toMatchObject({
      day: { zNumber: 1 },
      totals: { float: 0, sale: 2500 },
    });
  });

  it('books a movement once when it arrives twice at the same time', async () => {
    const { device, getCashBook } = await openFiscalDay(backend, 10_000);
    const body = buildCashMovement(device, { amountCents: 1500 });

    await Promise.all([1, 2].map(() => device.call(recordCashMovementEndpoint, { body })));

    expect((await getCashBook()).balanceCents).toBe(8500);
  });

  it('refuses a record number that another record has, and changes nothing', async () => {
    const { device, getCashBook } = await openFiscalDay(backend, 10_000);
    const origin = { ...device.createOrigin(), recordNumber: 1 };

    await expect(sendCashMovement(device, { origin })).rejects.toMatchObject({
      code: 'record_number_used',
    });
    expect((await getCashBook()).balanceCents).toBe(10_000);
  });

  it.each([
    ['a blank reason', { reason: '  ' }],
    ['an amount of zero', { amountCents: 0 }],
    ['wages that are paid in', { direction: 'cash_in', category: 'wages' }],
  ])('refuses a movement with %s', async (_name, overrides) => {
    const { device } = await openFiscalDay(backend);

    await expect(sendCashMovement(device, overrides)).rejects.toMatchObject({ status: 400 });
  });

  it('lists older entries on the next page', async () => {
    const { device, getCashBook } = await openFiscalDay(backend);
    await Promise.all(
      Array.from({ length: 50 }, () => sendCashMovement(device, { amountCents: 1 })),
    );
    const { day, entries } = await getCashBook();

    const input = { params: { id: day.id }, query: { afterId: entries[49].id } };
    const nextPage = await device.call(listCashBookEntriesEndpoint, input);

    expect(nextPage.entries).toMatchObject([{ type: 'float' }]);
  });

  it("sums the day's takings by payment type, event, cashier and VAT rate", async () => {
    const { device, getCashBook } = await openFiscalDay(backend);
    const otherDevice = await device.signInCashier(backend.organisation.cashiers.cashier);
    await sellOrder(device, buildOrder(item, 2));
    await sellOrder(otherDevice, buildOrder(item, 1), DEBIT_CARD);

    const { day } = await getCashBook();
    const report = await otherDevice.call(getDayReportEndpoint, { params: { id: day.id } });

    expect(report).toMatchObject({
      takings: { totalCents: 3750, ticketCount: 3 },
      takingsByPaymentType: [
        { paymentType: 'cash', totalCents: 2500 },
        { paymentType: 'debit_card', totalCents: 1250 },
      ],
      takingsByEvent: [{ id: item.event.id, totalCents: 3750 }],
      takingsByCashier: [
        { name: 'Mara Keller', ticketCount: 2 },
        { name: 'Jonas Brandt', ticketCount: 1 },
      ],
      vatTotals: [{ vatRatePercent: 7, grossCents: 3750, netCents: 3504, vatCents: 246 }],
    });
  });
});
