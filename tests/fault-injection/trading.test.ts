/** See docs/fault-injection.md. */
import { refreshCashBook } from '@/core/cash-book/refresh';
import { selectCashBalanceCents } from '@/core/cash-book/selectors';
import { selectLastRecordNumber } from '@/core/outbox/selectors';
import { type Backend, startBackend } from '@/dev/backend/backend';
import type { PaidOrder } from '@/domain/api/orders';
import { RECORD_NUMBERS_PER_BINDING } from '@/domain/limits';
import { sumCents } from '@/domain/money';
import { calculateTotalCents } from '@/domain/order';
import { verifyArchive } from '@/server/src/archive/verify';
import { readConfig } from '@/server/src/config';
import { closeContext, openContext, type ServerContext } from '@/server/src/context';
import { parseShopCents } from '@/server/src/shop/order-schemas';
import { sumTerminalSalesCents } from './cashier-actions';
import { type CrashableServer, createCrashableServer } from './crashable-server';
import { listPendingWork, waitForPendingWork } from './pending-work';
import { createRandom } from './random';
import type { Register } from './register';
import { listStoredRecords, type StoredRecord } from './stored-records';
import { printSummary } from './summary';
import { createTally } from './tally';
import { runTrading } from './trading';
import { openVenue, REGISTER_COUNT, type Venue } from './venue';

const SALE_COUNT = Number(process.env.FAULT_SALES ?? 200);
const SEED = process.env.FAULT_SEED ?? '1';
const TRADING_TIMEOUT_MS = 180_000 + SALE_COUNT * 500;
const RECOVERY_TIMEOUT_MS = 90_000;
const SETUP_TIMEOUT_MS = 120_000;
const RECEIPT_QR_PREFIX = 'V0;';

let backend: Backend;
let server: CrashableServer;
let context: ServerContext;
let venue: Venue;

beforeAll(
  async () => {
    // The app warns of each injected write failure.
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const random = createRandom(SEED);
    backend = await startBackend();
    server = createCrashableServer(backend.settings);
    context = await openContext(readConfig(backend.settings));
    venue = await openVenue({ backend, server, tally: createTally() }, random);
    await runTrading(venue, random, { saleCount: SALE_COUNT, timeoutMs: TRADING_TIMEOUT_MS });
    await waitForPendingWork(venue, context.database, { random, timeoutMs: RECOVERY_TIMEOUT_MS });
    if (process.env.FAULT_SALES) await printSummary(venue, context.database);
  },
  SETUP_TIMEOUT_MS + TRADING_TIMEOUT_MS + RECOVERY_TIMEOUT_MS,
);

afterAll(async () => {
  await server.kill();
  for (const { app, terminal } of venue?.registers ?? []) {
    app.kill();
    await terminal.stop();
  }
  await closeContext(context);
  await backend.stop();
});

function listConfirmedOrders({ confirmedSales }: Register): PaidOrder[] {
  return [...confirmedSales.values()].map(({ order }) => order);
}

function listDuplicates<Item>(items: Item[]): Item[] {
  return items.filter((item, index) => items.indexOf(item) !== index);
}

function describeOrder(id: unknown, totalCents: number, ticketCodes: string[] = []): string {
  return [id, totalCents, ...ticketCodes.toSorted()].join(' ');
}

function describeConfirmedOrder({ id, tickets }: PaidOrder): string {
  const ticketCodes = tickets.map(({ code }) => code);
  return describeOrder(id, calculateTotalCents(tickets), ticketCodes);
}

it('leaves nothing pending', async () => {
  expect(await listPendingWork(venue, context.database)).toEqual([]);
});

it('has each confirmed sale in the shop once, and no other paid or pending order', () => {
  const shopOrders = backend.shop
    .listOrders()
    .filter(({ api_meta, status }) => api_meta.foyer_order_id && ['p', 'n'].includes(status))
    .map(({ api_meta, status, total, positions }) => {
      const secrets = positions.map(({ secret }) => secret);
      return `${status} ${describeOrder(api_meta.foyer_order_id, parseShopCents(total), secrets)}`;
    });

  const confirmedOrders = venue.registers.flatMap(listConfirmedOrders).map(describeConfirmedOrder);
  expect(shopOrders.sort()).toEqual(confirmedOrders.map((order) => `p ${order}`).sort());
});

it('sells no seat twice, on the registers or online', () => {
  const tickets = venue.registers.flatMap(listConfirmedOrders).flatMap((order) => order.tickets);
  const shopSeatGuids = backend.shop
    .listOrders()
    .filter(({ status }) => status === 'p')
    .flatMap(({ positions }) => positions.flatMap(({ seat }) => seat?.seat_guid ?? []));

  expect(listDuplicates(tickets.flatMap(({ seatId }) => seatId ?? []))).toEqual([]);
  expect(listDuplicates(shopSeatGuids)).toEqual([]);
});

it('leaves an archive that verifies', async () => {
  const { problems, recordCount } = await verifyArchive(context.database, venue.organisation.id);

  expect(problems).toEqual([]);
  expect(recordCount).toBeGreaterThan(SALE_COUNT);
});

describe.each([...Array(REGISTER_COUNT).keys()])('the register at index %i', (registerIndex) => {
  let register: Register;
  let records: StoredRecord[];

  beforeAll(async () => {
    register = venue.registers[registerIndex] as Register;
    records = await listStoredRecords(context.database, register.id);
  });

  const listMovementAmounts = (): number[] =>
    records
      .filter(({ type }) => ['float', 'cash_in', 'cash_out'].includes(type))
      .map(({ totalCents }) => totalCents);

  it('has each confirmed sale in the database once, and no other', () => {
    const storedOrders = records
      .filter(({ type }) => type === 'sale')
      .map(({ id, totalCents, ticketCodes }) => describeOrder(id, totalCents, ticketCodes));

    expect(storedOrders).toEqual(listConfirmedOrders(register).map(describeConfirmedOrder));
  });

  it('takes one payment for each cart', () => {
    const cartIds = [...register.confirmedSales.values()].map(({ cartId }) => cartId);

    expect(listDuplicates(cartIds)).toEqual([]);
  });

  it('prints only tickets that the database has', () => {
    const storedCodes = new Set(records.flatMap(({ ticketCodes }) => ticketCodes));
    const printedCodes = [...register.printedQrCodes].filter(
      (code) => !code.startsWith(RECEIPT_QR_PREFIX),
    );

    expect(printedCodes.filter((code) => !storedCodes.has(code))).toEqual([]);
  });

  it('has each record in the middleware once, in order, with the stored signature', () => {
    const receipts = backend.fiscal
      .listReceipts(register.middlewareCashboxId)
      .filter(({ kind }) => !['initial-operation', 'zero-receipt', 'start'].includes(kind))
      .map(({ reference, signatureCounter }) => `${reference} ${signatureCounter}`);

    expect(receipts).toEqual(records.map((record) => `${record.id} ${record.signatureCounter}`));
  });

  it('has signature counters that rise with BON_ID', () => {
    const counters = records.flatMap(({ signatureCounter }) => signatureCounter ?? []);

    expect(counters).toEqual([...new Set(counters)].sort((first, second) => first - second));
  });

  it('numbers its records without a gap', () => {
    const lastRecordNumber = selectLastRecordNumber(register.app.store.getState());

    expect(records.map(({ bonNr }) => Number(bonNr) % RECORD_NUMBERS_PER_BINDING)).toEqual(
      Array.from({ length: lastRecordNumber }, (_, index) => index + 1),
    );
  });

  it('has each confirmed cash movement once, and no refused one', () => {
    const storedAmounts = listMovementAmounts();
    const expectedMovements = register.movements.filter(
      ({ outcome, amountCents }) =>
        outcome === 'confirmed' || (outcome === 'unknown' && storedAmounts.includes(amountCents)),
    );

    expect(storedAmounts).toEqual(expectedMovements.map(({ amountCents }) => amountCents));
  });

  it('has a cash balance that is the sum of its entries, on the server and the device', async () => {
    const { store } = register.app;
    const cashOrders = listConfirmedOrders(register).filter(
      ({ payment }) => payment.method === 'cash',
    );
    const drawerCents = sumCents([
      ...cashOrders.map(({ tickets }) => calculateTotalCents(tickets)),
      ...listMovementAmounts(),
    ]);

    await store.dispatch(refreshCashBook());
    const entries = await context.database
      .selectFrom('cashBookEntries')
      .select('amountCents')
      .where('registerId', '=', register.id)
      .execute();
    const { balanceCents } = await context.database
      .selectFrom('registerLedgers')
      .select('balanceCents')
      .where('registerId', '=', register.id)
      .executeTakeFirstOrThrow();

    expect(sumCents(entries.map(({ amountCents }) => amountCents))).toBe(drawerCents);
    expect(balanceCents).toBe(drawerCents);
    expect(selectCashBalanceCents(store.getState())).toBe(drawerCents);
  });

  it('has a terminal that charged exactly the terminal sales', () => {
    expect(register.terminal.getChargedCents()).toBe(sumTerminalSalesCents(register));
  });
});
