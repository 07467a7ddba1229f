import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { extract } from 'tar-stream';
import { sendCashMovement, sendDayClose, sendFloat } from '@/dev/seed/cash-book';
import { buildOrder, type CatalogueItem } from '@/dev/seed/orders';
import { documentRefusalEndpoint, resendRefusedRecordsEndpoint } from '@/domain/api/fiscal';
import { abortOrderEndpoint } from '@/domain/api/orders';
import { openFiscalRegister } from '@/tests/support/fiscal-fixtures';
import { addTestEvent, buildAbortInput, sellOrder } from '@/tests/support/order-fixtures';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';
import { closeContext, openContext } from '../context';
import { streamTseJournal } from './cashboxes';
import { formatProcessData } from './process-data';
import { retrySigning, waitForSigning } from './signing';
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

describe('while the middleware is unreachable', () => {
  it('leaves the record pending and signs it at the next retry', async () => {
    const { device, setFaults, waitForResult, listReceipts } = await openFiscalRegister(backend);
    setFaults({ isUnreachable: true });
    const id = await sendFloat(device, 100);
    const resultInOutage = await waitForResult(id);

    setFaults({ isUnreachable: false });
    await retrySigning(backend.context);
    await waitUntil(() => listReceipts().length > 0);

    expect(resultInOutage).toEqual({ state: 'pending' });
    expect(await waitForResult(id)).toMatchObject({ state: 'signed' });
  });

  it('logs one outage with its end and the affected receipts', async () => {
    const { device, setFaults, checkConnection } = await openFiscalRegister(backend);
    setFaults({ isUnreachable: true });
    await sendFloat(device, 100);
    await sendCashMovement(device);
    const statusInOutage = await checkConnection();

    setFaults({ isUnreachable: false });
    const { state, outages } = await checkConnection();

    const affectedReceiptNumbers = [1, 2].map((n) => `${device.binding.numberPrefix}-00000${n}`);
    expect(statusInOutage).toMatchObject({
      state: 'middleware_unreachable',
      pendingCount: 2,
      outages: [{ endedAt: null, affectedReceiptNumbers }],
    });
    expect(state).toBe('operational');
    expect(outages).toMatchObject([{ endedAt: expect.any(String), affectedReceiptNumbers }]);
  });

  it('books a record once when its reply is lost (F1)', async () => {
    const { device, checkConnection, waitForResult, listReceipts } =
      await openFiscalRegister(backend);
    backend.fiscal.loseNextReply();
    const id = await sendFloat(device, 100);

    await waitUntil(async () => (await checkConnection()).pendingCount === 0);

    expect(listReceipts()).toMatchObject([{ reference: id }]);
    expect(await waitForResult(id)).toMatchObject({ state: 'signed' });
  });

  it('starts a new cashbox once its TSE answers', async () => {
    backend.fiscal.setFaults({ isTseDown: true });
    const { device, checkConnection, waitForResult } = await openFiscalRegister(backend);
    const id = await sendFloat(device, 100);

    backend.fiscal.setFaults({ isTseDown: false });
    await checkConnection();

    expect(await waitForResult(id)).toMatchObject({ state: 'signed' });
  });
});

describe('while the TSE is down', () => {
  it('marks the record failed and never sends it again', async () => {
    const { device, setFaults, checkConnection, waitForResult, listReceipts } =
      await openFiscalRegister(backend);
    setFaults({ isTseDown: true });
    const id = await sendFloat(device, 100);
    await waitForResult(id);

    setFaults({ isTseDown: false });
    await checkConnection();

    expect(await waitForResult(id)).toEqual({ state: 'failed' });
    expect(listReceipts().map(({ kind }) => kind)).toEqual(['cash-movement', 'zero-receipt']);
  });

  it('keeps the outage open until a zero receipt is signed', async () => {
    const { device, setFaults, checkConnection, waitForResult } = await openFiscalRegister(backend);
    setFaults({ isTseDown: true });
    await waitForResult(await sendFloat(device, 100));
    const statusInOutage = await checkConnection();

    setFaults({ isTseDown: false });
    const status = await checkConnection();

    expect(statusInOutage.state).toBe('tse_failure');
    expect(status).toMatchObject({
      state: 'operational',
      outages: [
        {
          kind: 'tse_failure',
          cause: expect.stringContaining('fehlgeschlagen'),
          endedAt: expect.any(String),
          affectedCount: 1,
        },
      ],
    });
  });

  it('signs the records that follow the zero receipt', async () => {
    const { device, setFaults, checkConnection, waitForResult } = await openFiscalRegister(backend);
    setFaults({ isTseDown: true });
    await waitForResult(await sendFloat(device, 100));
    setFaults({ isTseDown: false });
    await checkConnection();

    const result = await waitForResult(await sendCashMovement(device));

    expect(result.state).toBe('signed');
  });
});

describe('a refused record', () => {
  async function createRefusedRecord() {
    const register = await openFiscalRegister(backend);
    register.setFaults({ refusal: 'Invalid charge item' });
    const id = await sendFloat(register.device, 100);
    await register.waitForResult(id);
    register.setFaults({ refusal: null });
    return { ...register, id };
  }

  it('stays pending and is listed with the reason', async () => {
    const { id, checkConnection, waitForResult } = await createRefusedRecord();

    const { refusedRecords } = await checkConnection();

    expect(refusedRecords).toMatchObject([{ id, refusal: 'FAILURE: Invalid charge item' }]);
    expect(await waitForResult(id)).toEqual({ state: 'pending' });
  });

  it('does not block later records', async () => {
    const { device, waitForResult } = await createRefusedRecord();

    const result = await waitForResult(await sendCashMovement(device));

    expect(result.state).toBe('signed');
  });

  it('is signed when a manager resends it', async () => {
    const { id, device, waitForResult } = await createRefusedRecord();

    await device.call(resendRefusedRecordsEndpoint, {});

    expect(await waitForResult(id)).toMatchObject({ state: 'signed' });
  });

  it('becomes failed when a manager documents it', async () => {
    const { id, device, waitForResult } = await createRefusedRecord();

    await device.call(documentRefusalEndpoint, { params: { id }, body: { reason: 'Ticket 4711' } });

    expect(await waitForResult(id)).toEqual({ state: 'failed' });
  });

  it('cannot be documented once it is signed', async () => {
    const { id, device } = await createRefusedRecord();
    await device.call(resendRefusedRecordsEndpoint, {});

    const input = { params: { id }, body: { reason: 'Ticket 4711' } };

    await expect(device.call(documentRefusalEndpoint, input)).rejects.toMatchObject({
      code: 'record_not_refused',
    });
  });
});

describe('records from a register that was offline', () => {
  it('are logged as one outage that starts with the first of them', async () => {
    const { device, checkConnection } = await openFiscalRegister(backend);
    const startedAt = new Date(Date.now() - 600_000).toISOString();

    await sendFloat(device, 10_000, startedAt);
    await sendCashMovement(device, { occurredAt: new Date(Date.now() - 300_000).toISOString() });

    expect((await checkConnection()).outages).toMatchObject([
      { kind: 'register_offline', startedAt, affectedCount: 2 },
    ]);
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
