import { randomUUID } from 'node:crypto';
import { buildCashMovement, sendCashMovement, sendDayClose, sendFloat } from '@/dev/seed/cash-book';
import { buildOrder, type CatalogueItem } from '@/dev/seed/orders';
import {
  getCashBookEndpoint,
  listCashBookEntriesEndpoint,
  recordCashMovementEndpoint,
} from '@/domain/api/cash-book';
import {
  closeDayEndpoint,
  getDayCloseEndpoint,
  getDayReportEndpoint,
  listClosedDaysEndpoint,
} from '@/domain/api/day-close';
import { openFiscalRegister } from '@/tests/support/fiscal-fixtures';
import { addTestEvent, sellOrder } from '@/tests/support/order-fixtures';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { recordDiscardedNumber } from '../fiscal/discarded-records';

const DEBIT_CARD = { method: 'card_external', cardType: 'debit' } as const;

let backend: TestBackend;
let item: CatalogueItem;

beforeAll(async () => {
  backend = await startTestBackend();
  item = await addTestEvent(backend, { capacity: 1000 });
});

afterAll(() => backend.stop());

async function openDay(floatCents = 10_000, occurredAt?: string) {
  const register = await openFiscalRegister(backend);
  await register.waitForResult(await sendFloat(register.device, floatCents, occurredAt));
  return { ...register, getCashBook: () => register.device.call(getCashBookEndpoint, {}) };
}

describe('cash book', () => {
  it('counts a cash sale without its change (F7)', async () => {
    const { device, getCashBook } = await openDay(10_000);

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
    const { device, getCashBook } = await openDay(10_000);

    await sellOrder(device, buildOrder(item, 2), DEBIT_CARD);

    expect(await getCashBook()).toMatchObject({
      balanceCents: 10_000,
      entries: [{ type: 'float' }],
    });
  });

  it('keeps an entry after midnight in the business day of its float (F10)', async () => {
    const { device, getCashBook } = await openDay(10_000, '2027-07-10T15:00:00.000Z');

    await sendCashMovement(device, { occurredAt: '2027-07-10T22:30:00.000Z' });

    expect(await getCashBook()).toMatchObject({
      day: { businessDate: '2027-07-10' },
      entries: [{ type: 'cash_out' }, { type: 'float' }],
    });
  });

  it("dates a business day in the organisation's time zone", async () => {
    const { getCashBook } = await openDay(10_000, '2027-07-10T22:30:00.000Z');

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
    const { device, getCashBook } = await openDay(10_000);
    const body = buildCashMovement(device, { amountCents: 1500 });

    await Promise.all([1, 2].map(() => device.call(recordCashMovementEndpoint, { body })));

    expect((await getCashBook()).balanceCents).toBe(8500);
  });

  it('refuses a record number that another record has, and changes nothing', async () => {
    const { device, getCashBook } = await openDay(10_000);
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
    const { device } = await openDay();

    await expect(sendCashMovement(device, overrides)).rejects.toMatchObject({ status: 400 });
  });

  it('lists older entries on the next page', async () => {
    const { device, getCashBook } = await openDay();
    await Promise.all(
      Array.from({ length: 50 }, () => sendCashMovement(device, { amountCents: 1 })),
    );
    const { day, entries } = await getCashBook();

    const input = { params: { id: day.id }, query: { afterId: entries[49].id } };
    const nextPage = await device.call(listCashBookEntriesEndpoint, input);

    expect(nextPage.entries).toMatchObject([{ type: 'float' }]);
  });

  it("sums the day's takings by payment type, event, cashier and VAT rate", async () => {
    const { device, getCashBook } = await openDay();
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

describe('day close', () => {
  it('signs the difference, the removal and the closing, in this order', async () => {
    const { device, listReceipts } = await openDay(13_500, '2027-07-10T15:00:00.000Z');

    const { close } = await sendDayClose(device, 13_000);

    expect(close).toMatchObject({ differenceCents: -500, fiscalResult: { state: 'signed' } });
    expect(listReceipts().map(({ processData }) => processData)).toEqual([
      'Beleg^0.00_0.00_0.00_0.00_135.00^135.00:Bar',
      'Beleg^0.00_0.00_0.00_0.00_-5.00^-5.00:Bar',
      'Beleg^0.00_0.00_0.00_0.00_-130.00^-130.00:Bar',
      'daily-closing',
    ]);
  });

  it('signs the monthly and the yearly closing on 31 December', async () => {
    const { device, checkConnection, listReceipts } = await openDay(0, '2026-12-31T15:00:00.000Z');

    await sendDayClose(device);
    await checkConnection();

    expect(listReceipts().map(({ kind }) => kind)).toEqual([
      'cash-movement',
      'daily-closing',
      'monthly-closing',
      'yearly-closing',
    ]);
  });

  it('starts the next day from its own float, with the next Z number', async () => {
    const { device, getCashBook } = await openDay(10_000);
    await sendDayClose(device, 9000);

    await sendFloat(device, 5000);

    expect(await getCashBook()).toMatchObject({ day: { zNumber: 2 }, balanceCents: 5000 });
  });

  it('lists the closed days, newest first', async () => {
    const { device } = await openDay(10_000);
    await sendDayClose(device, 9900);
    await sellOrder(device, buildOrder(item, 2));
    await sendDayClose(device);

    const { days } = await device.call(listClosedDaysEndpoint, { query: {} });

    expect(days).toMatchObject([
      { zNumber: 2, takingsCents: 2500, differenceCents: 0 },
      { zNumber: 1, takingsCents: 0, differenceCents: -100 },
    ]);
  });

  it('closes once when the request arrives twice at the same time', async () => {
    const { device, listReceipts } = await openDay();
    const body = { id: randomUUID(), lastRecordNumber: 1, countedCents: 10_000 };

    const reports = await Promise.all([1, 2].map(() => device.call(closeDayEndpoint, { body })));

    expect(reports.map(({ day }) => day.zNumber)).toEqual([1, 1]);
    expect(listReceipts().filter(({ kind }) => kind === 'daily-closing')).toHaveLength(1);
  });

  it('is refused when no day is open', async () => {
    const { device } = await openFiscalRegister(backend);

    await expect(sendDayClose(device)).rejects.toMatchObject({ code: 'day_not_open' });
  });

  it('is refused when the denominations do not add up', async () => {
    const { device } = await openDay();
    const denominations = [{ valueCents: 5000, count: 1 }];
    const body = { id: randomUUID(), lastRecordNumber: 1, countedCents: 10_000, denominations };

    await expect(device.call(closeDayEndpoint, { body })).rejects.toMatchObject({ status: 400 });
  });

  it("is refused while the server lacks the device's last records", async () => {
    const { device } = await openDay();
    const body = { id: randomUUID(), lastRecordNumber: 3, countedCents: 0 };

    await expect(device.call(closeDayEndpoint, { body })).rejects.toMatchObject({
      details: { blockers: [{ kind: 'unsynced', count: 2 }] },
    });
  });

  it("does not wait for the device's last record if it was discarded", async () => {
    const { device } = await openDay();
    await recordDiscardedNumber(backend.database, {
      ...device.createOrigin(),
      registerId: device.registerId,
      bindingIndex: 1,
      reason: 'Entered twice',
    });
    const body = { id: randomUUID(), lastRecordNumber: 2, countedCents: 0 };

    expect((await device.call(closeDayEndpoint, { body })).close).toMatchObject({ id: body.id });
  });

  it.each([
    [{ isUnreachable: true }, ['outage', 'pending']],
    [{ isTseDown: true }, ['outage']],
    [{ refusal: 'Invalid charge item' }, ['refused']],
  ])('is refused after a sale with the fault %j', async (faults, expectedKinds) => {
    const { device, setFaults } = await openDay();
    setFaults(faults);
    await sellOrder(device, buildOrder(item, 1));

    await expect(sendDayClose(device)).rejects.toMatchObject({
      code: 'day_close_blocked',
      details: { blockers: expectedKinds.map((kind) => ({ kind, count: 1 })) },
    });
  });

  it('accepts a failed record once a zero receipt has ended its outage', async () => {
    const { device, setFaults, waitForResult, checkConnection } = await openDay();
    setFaults({ isTseDown: true });
    await waitForResult((await sellOrder(device, buildOrder(item, 1))).id);
    setFaults({ isTseDown: false });
    await checkConnection();

    const report = await sendDayClose(device);

    expect(report).toMatchObject({
      unsignedCount: 1,
      close: { fiscalResult: { state: 'signed' } },
    });
  });

  it('does not repeat a closing that the middleware booked while its TSE failed', async () => {
    const { device, setFaults, checkConnection, listReceipts } = await openDay(0);
    setFaults({ isTseDown: true });
    const { close } = await sendDayClose(device);

    setFaults({ isTseDown: false });
    await checkConnection();

    expect(close.fiscalResult.state).toBe('failed');
    expect(listReceipts().filter(({ kind }) => kind === 'daily-closing')).toHaveLength(1);
  });

  it.each([{ isTseDown: true }, { isUnreachable: true }])(
    'signs one closing with the kept count after the fault %j during the close (F14)',
    async (faults) => {
      const { device, setFaults, checkConnection, listReceipts } = await openDay(10_000);
      await sellOrder(device, buildOrder(item, 2));
      await checkConnection();
      setFaults(faults);
      const { close } = await sendDayClose(device, 12_000);
      const nextDaySale = await sellOrder(device, buildOrder(item, 1));

      setFaults({ isTseDown: false, isUnreachable: false });
      await checkConnection();

      const receipts = listReceipts();
      expect(close.fiscalResult.state).toBe('pending');
      expect(await device.call(getDayCloseEndpoint, { params: { id: close.id } })).toMatchObject({
        day: { zNumber: 1 },
        saleCount: 1,
        close: { countedCents: 12_000, fiscalResult: { state: 'signed' } },
      });
      expect(receipts.filter(({ kind }) => kind === 'daily-closing')).toHaveLength(1);
      expect(receipts.at(-1)).toMatchObject({ reference: nextDaySale.id });
    },
  );
});
