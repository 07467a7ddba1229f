import { sendCashMovement, sendFloat } from '@/dev/seed/cash-book';
import { documentRefusalEndpoint, resendRefusedRecordsEndpoint } from '@/domain/api/fiscal';
import { openFiscalRegister } from '@/tests/support/fiscal-fixtures';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';
import { retrySigning } from './signing';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
});

afterAll(() => backend.stop());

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

  it('books a record once when its reply is lost', async () => {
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
