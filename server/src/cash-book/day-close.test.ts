import { randomUUID } from 'node:crypto';
import { sendDayClose, sendFloat } from '@/dev/seed/cash-book';
import { buildOrder, type CatalogueItem } from '@/dev/seed/orders';
import {
  closeDayEndpoint,
  getDayCloseEndpoint,
  listClosedDaysEndpoint,
} from '@/domain/api/day-close';
import { openFiscalDay, openFiscalRegister } from '@/tests/support/fiscal-fixtures';
import { addTestEvent, sellOrder } from '@/tests/support/order-fixtures';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { recordDiscardedNumber } from '../fiscal/discarded-records';

let backend: TestBackend;
let item: CatalogueItem;

beforeAll(async () => {
  backend = await startTestBackend();
  item = await addTestEvent(backend, { capacity: 1000 });
});

afterAll(() => backend.stop());

describe('day close', () => {
  it('signs the difference, the removal and the closing, in this order', async () => {
    const { device, listReceipts } = await openFiscalDay(
      backend,
      13_500,
      '2027-07-10T15:00:00.000Z',
    );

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
    const { device, checkConnection, listReceipts } = await openFiscalDay(
      backend,
      0,
      '2026-12-31T15:00:00.000Z',
    );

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
    const { device, getCashBook } = await openFiscalDay(backend, 10_000);
    await sendDayClose(device, 9000);

    await sendFloat(device, 5000);

    expect(await getCashBook()).toMatchObject({ day: { zNumber: 2 }, balanceCents: 5000 });
  });

  it('lists the closed days, newest first', async () => {
    const { device } = await openFiscalDay(backend, 10_000);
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
    const { device, listReceipts } = await openFiscalDay(backend);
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
    const { device } = await openFiscalDay(backend);
    const denominations = [{ valueCents: 5000, count: 1 }];
    const body = { id: randomUUID(), lastRecordNumber: 1, countedCents: 10_000, denominations };

    await expect(device.call(closeDayEndpoint, { body })).rejects.toMatchObject({ status: 400 });
  });

  it("is refused while the server lacks the device's last records", async () => {
    const { device } = await openFiscalDay(backend);
    const body = { id: randomUUID(), lastRecordNumber: 3, countedCents: 0 };

    await expect(device.call(closeDayEndpoint, { body })).rejects.toMatchObject({
      details: { blockers: [{ kind: 'unsynced', count: 2 }] },
    });
  });

  it("does not wait for the device's last record if it was discarded", async () => {
    const { device } = await openFiscalDay(backend);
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
    const { device, setFaults } = await openFiscalDay(backend);
    setFaults(faults);
    await sellOrder(device, buildOrder(item, 1));

    await expect(sendDayClose(device)).rejects.toMatchObject({
      code: 'day_close_blocked',
      details: { blockers: expectedKinds.map((kind) => ({ kind, count: 1 })) },
    });
  });

  it('accepts a failed record once a zero receipt has ended its outage', async () => {
    const { device, setFaults, waitForResult, checkConnection } = await openFiscalDay(backend);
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
    const { device, setFaults, checkConnection, listReceipts } = await openFiscalDay(backend, 0);
    setFaults({ isTseDown: true });
    const { close } = await sendDayClose(device);

    setFaults({ isTseDown: false });
    await checkConnection();

    expect(close.fiscalResult.state).toBe('failed');
    expect(listReceipts().filter(({ kind }) => kind === 'daily-closing')).toHaveLength(1);
  });

  it.each([{ isTseDown: true }, { isUnreachable: true }])(
    'signs one closing with the kept count after the fault %j during the close',
    async (faults) => {
      const { device, setFaults, checkConnection, listReceipts } = await openFiscalDay(
        backend,
        10_000,
      );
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
