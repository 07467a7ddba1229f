import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '@/tests/support/press-button';
import { renderSignedInApp, startAppTestBackend } from '@/tests/support/render-app';
import type { TestBackend } from '@/tests/support/test-backend';

let backend: TestBackend;

/** Resolves to the id of a register without printers, whose wizard shows the connection step. */
async function openWizard(): Promise<string> {
  const register = await backend.organisation.addRegister({ printer: null });
  await renderSignedInApp(backend, { registerId: register.id });
  await userEvent.press(await screen.findByText('More'));
  await pressButton(/^Printers/);
  await pressButton('Add printer');
  await pressButton(/^Receipt printer/);
  return register.id;
}

async function printTestPageAndSave(): Promise<void> {
  await pressButton('Continue');
  await pressButton('Print test page');
  await screen.findByText('The test page has printed');
  await pressButton('Continue');
  await screen.findByText('Make it the default?');
  await pressButton('Continue');
  await pressButton('Save printer');
  await screen.findByText('Ready');
}

function listDefaultPrinters(registerId: string) {
  return backend.database
    .selectFrom('defaultPrinters')
    .innerJoin('printers', 'printers.id', 'defaultPrinters.printerId')
    .select(['defaultPrinters.kind', 'connection'])
    .where('defaultPrinters.registerId', '=', registerId)
    .orderBy('defaultPrinters.kind')
    .execute();
}

beforeAll(async () => {
  backend = await startAppTestBackend();
});

beforeEach(() => backend.printer.clear());
afterAll(() => backend.stop());

describe('check 11: printer wizard (LAN)', () => {
  it('prints the test page and saves the printer as the default', async () => {
    const { host, port } = backend.printer;
    const registerId = await openWizard();
    // The simulator listens on a free port instead of the preset one.
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('9100');

    await userEvent.type(screen.getByLabelText('IP address'), host);
    await userEvent.paste(screen.getByLabelText('Port'), String(port));
    await printTestPageAndSave();

    expect(backend.printer.getEvents()).toMatchObject([
      { text: expect.stringContaining('Test page') },
    ]);
    expect(await listDefaultPrinters(registerId)).toEqual([
      { kind: 'receipt', connection: { type: 'lan', host, port } },
      { kind: 'ticket', connection: { type: 'lan', host, port } },
    ]);
  });

  it('accepts an address with spaces and an attached port', async () => {
    const { host, port } = backend.printer;
    const registerId = await openWizard();

    await userEvent.paste(screen.getByLabelText('IP address'), ` 127. 0. 0. 1:${port} `);
    await printTestPageAndSave();

    expect(await listDefaultPrinters(registerId)).toContainEqual({
      kind: 'receipt',
      connection: { type: 'lan', host, port },
    });
  });
});
