import { randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import {
  listPrintersEndpoint,
  type PrinterSettings,
  removePrinterEndpoint,
  savePrinterEndpoint,
} from '@/domain/api/printers';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';

const SETTINGS: PrinterSettings = {
  name: 'Counter',
  kind: 'receipt',
  connection: { type: 'bluetooth', deviceId: '00:01:90:5E:21:7A' },
  columnCount: 48,
  feedback: 'confirmation',
  hasDrawer: true,
  defaultKinds: ['receipt', 'ticket'],
};

let backend: TestBackend;
let device: ApiDevice;
let id: string;

async function signInAtNewRegister(): Promise<ApiDevice> {
  const register = await backend.organisation.addRegister({ printer: null });
  return backend.organisation.signInDevice({ registerId: register.id });
}

function savePrinter(printerId: string, changes: Partial<PrinterSettings> = {}, caller = device) {
  const body = { ...SETTINGS, ...changes };
  return caller.call(savePrinterEndpoint, { params: { id: printerId }, body });
}

beforeAll(async () => {
  backend = await startTestBackend();
});

beforeEach(async () => {
  device = await signInAtNewRegister();
  id = randomUUID();
  await savePrinter(id);
});

afterAll(() => backend.stop());

it('lists a saved printer', async () => {
  expect(await device.call(listPrintersEndpoint, {})).toEqual({ printers: [{ ...SETTINGS, id }] });
});

it('replaces a printer that is saved again', async () => {
  const { printers } = await savePrinter(id, { name: 'Spare', defaultKinds: [] });

  expect(printers).toEqual([{ ...SETTINGS, id, name: 'Spare', defaultKinds: [] }]);
});

it('moves a default to the printer that claims it', async () => {
  const { printers } = await savePrinter(randomUUID(), { defaultKinds: ['ticket'] });

  expect(printers.map(({ defaultKinds }) => defaultKinds)).toEqual([['receipt'], ['ticket']]);
});

it('removes a printer', async () => {
  expect(await device.call(removePrinterEndpoint, { params: { id } })).toEqual({ printers: [] });
});

it('writes each change to the audit log', async () => {
  await device.call(removePrinterEndpoint, { params: { id } });

  const entries = await backend.database
    .selectFrom('auditLog')
    .select(['action', 'cashierName'])
    .orderBy('id')
    .execute();

  expect(entries.slice(-2)).toEqual([
    { action: 'printer_saved', cashierName: 'Mara Keller' },
    { action: 'printer_removed', cashierName: 'Mara Keller' },
  ]);
});

it('does not let another register replace the printer', async () => {
  const otherDevice = await signInAtNewRegister();

  await expect(savePrinter(id, {}, otherDevice)).rejects.toMatchObject({ code: 'not_found' });
});

it.each<Partial<PrinterSettings>>([
  { connection: { type: 'lan', host: '192.168.1', port: 9100 } },
  { connection: { type: 'lan', host: '127.0.0.1', port: 70_000 } },
  { kind: 'ticket', hasDrawer: true },
  { name: ' ' },
])('refuses %j', async (changes) => {
  await expect(savePrinter(id, changes)).rejects.toMatchObject({ code: 'invalid_request' });
});
