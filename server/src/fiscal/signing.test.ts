import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { extract } from 'tar-stream';
import { sendCashMovement, sendDayClose, sendFloat } from '@/dev/seed/cash-book';
import { buildOrder, type CatalogueItem } from '@/dev/seed/orders';
import { abortOrderEndpoint } from '@/domain/api/orders';
import { openFiscalRegister } from '@/tests/support/fiscal-fixtures';
import { addTestEvent, buildAbortInput, sellOrder } from '@/tests/support/order-fixtures';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { closeContext, openContext } from '../context';
import { streamTseJournal } from './cashboxes';
import { formatProcessData } from './process-data';
import { waitForSigning } from './signing';
import { insertResult } from './signing-outcomes';
import { verifyQrPayload } from './verify-signature';

let backend: TestBackend;
let item: CatalogueItem;

beforeAll(async () => {
  backend = await startTestBackend();
  item = await addTestEvent(backend, { capacity: 1000 });
});

afterAll(() => backend.stop());

async function listTarEntryNames(archive: Buffer): Promise<string[]> {
  const entries = extract();
  entries.end(archive);
  const names = [];
  for await (const entry of entries) names.push(entry.resume().header.name);
  return names;
}

describe('signing', () => {
  it('signs a cash sale with a QR code that verifies against its public key', async () => {
    const { device, waitForResult } = await openFiscalRegister(backend);

    const result = await waitForResult((await sellOrder(device, buildOrder(item, 2))).id);

    expect(result).toMatchObject({ processData: 'Beleg^0.00_25.00_0.00_0.00_0.00^25.00:Bar' });
    expect(verifyQrPayload(result.qrPayload)).toBe(true);
  });

  it('signs the time of the first cart item', async () => {
    const { device, waitForResult } = await openFiscalRegister(backend);
    const startedAt = new Date(Date.now() - 90_000).toISOString();

    const order = await sellOrder(device, { ...buildOrder(item, 1), startedAt });

    expect(await waitForResult(order.id)).toMatchObject({ firstItemTime: startedAt });
  });

  it('signs an aborted order as a start and an abort', async () => {
    const { device, waitForResult, listReceipts } = await openFiscalRegister(backend);
    const input = buildAbortInput(device, buildOrder(item, 1));

    await device.call(abortOrderEndpoint, input);
    const result = await waitForResult(input.body.id);

    expect(listReceipts().map(({ kind }) => kind)).toEqual(['start', 'abort']);
    expect(result).toMatchObject({ processData: 'AVBelegabbruch^0.00_0.00_0.00_0.00_0.00^' });
  });

  it('stores amounts from which the signed process data can be rebuilt', async () => {
    const { device } = await openFiscalRegister(backend);
    await sendFloat(device, 0);
    await sellOrder(device, buildOrder(item, 3), { method: 'card_external', cardType: 'credit' });
    await sendCashMovement(device, { direction: 'cash_in' });
    await sendDayClose(device, 1000);

    const records = await backend.database
      .selectFrom('fiscalRecords')
      .innerJoin('fiscalResults', 'recordId', 'id')
      .selectAll()
      .where('registerId', '=', device.registerId)
      .where('bonId', 'is not', null)
      .execute();

    expect(records).toHaveLength(5);
    expect(records.map(formatProcessData)).toEqual(records.map((row) => row.signature.processData));
  });

  it('signs concurrent records in the order of their BON_ID', async () => {
    const { device, checkConnection, listReceipts } = await openFiscalRegister(backend);

    await Promise.all(Array.from({ length: 20 }, () => sendFloat(device, 100)));
    await checkConnection();

    const records = await backend.database
      .selectFrom('cashBookEntries')
      .select('id')
      .where('registerId', '=', device.registerId)
      .orderBy('bonId')
      .execute();
    expect(listReceipts().map(({ reference }) => reference)).toEqual(records.map(({ id }) => id));
  });

  it('books each record once when two instances send the same queue', async () => {
    const { device, setFaults, listReceipts } = await openFiscalRegister(backend);
    setFaults({ isUnreachable: true });
    const ids = [await sendFloat(device, 100), await sendFloat(device, 200)];
    const otherContext = await openContext(backend.context.config);
    setFaults({ isUnreachable: false, delayMs: 20 });

    await Promise.all(
      [backend.context, otherContext].map((context) =>
        waitForSigning(context, device.registerId, 5000),
      ),
    );
    await closeContext(otherContext);

    expect(listReceipts().map(({ reference }) => reference)).toEqual(ids);
  });

  it("reports with each stored result whether the register's queue has requests left", async () => {
    const { device, setFaults } = await openFiscalRegister(backend);
    setFaults({ isUnreachable: true });
    const [firstId, secondId] = [await sendFloat(device, 100), await sendFloat(device, 200)];
    const result = { state: 'failed', failureReason: 'Refused' } as const;

    const progress = [
      await insertResult(backend.database, { ...result, recordId: firstId }),
      await insertResult(backend.database, { ...result, recordId: secondId }),
    ];

    expect(progress).toEqual(['requests_left', 'drained']);
  });

  it('delivers the logs of a closed day as a TAR with the certificates', async () => {
    const { device } = await openFiscalRegister(backend);
    await sendFloat(device, 100);
    await sendDayClose(device);

    const scope = { organisationId: backend.organisation.id, registerId: device.registerId };
    const range = { from: new Date(0), to: new Date() };
    const archive = await buffer(await streamTseJournal(backend.context, scope, range));

    const names = await listTarEntryNames(archive);
    expect(names.filter((name) => name.endsWith('_X509.der'))).toHaveLength(2);
    expect(names.filter((name) => name.includes('_Finish_'))).toHaveLength(4);
  });
});

describe('slow cashboxes', () => {
  it('do not hold up another, even if they outnumber the pool connections', async () => {
    const slowRegisters = [];
    for (let index = 0; index <= backend.context.config.DATABASE_POOL_SIZE; index++) {
      slowRegisters.push(await openFiscalRegister(backend));
    }
    const { device, waitForResult } = await openFiscalRegister(backend);
    slowRegisters.forEach(({ setFaults }) => setFaults({ delayMs: 8000 }));
    await Promise.all(slowRegisters.map((register) => sendFloat(register.device, 100)));

    const result = await waitForResult(await sendFloat(device, 100));

    expect(result.state).toBe('signed');
  });
});

describe.each([
  ['business_days', 'z_number'],
  ['day_closes', 'id'],
  ['discarded_records', 'reason'],
  ['fiscal_outage_ends', 'ended_at'],
  ['fiscal_outage_records', 'record_id'],
  ['fiscal_outages', 'cause'],
  ['fiscal_records', 'total_cents'],
  ['fiscal_results', 'state'],
  ['tse_devices', 'public_key'],
])('the table %s', (table, column) => {
  it.each([
    `update ${table} set ${column} = ${column}`,
    `delete from ${table}`,
    `truncate ${table} cascade`,
  ])('refuses "%s"', async (statement) => {
    await expect(sql.raw(statement).execute(backend.database)).rejects.toThrow('append-only');
  });
});
