import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { enqueuePrintJobs } from '@/core/printing/print-queue';
import { selectIsPrintPending } from '@/core/printing/selectors';
import type { NodeStore } from '@/dev/backend/node-store';
import {
  createDevPrinterDependencies,
  type DevPrinterOptions,
} from '@/dev/fakes/printer-dependencies';
import { connectNodeTcp } from '@/dev/transport/node-tcp';
import { pressButton } from '@/tests/support/press-button';
import { renderSignedInApp, startAppTestBackend } from '@/tests/support/render-app';
import type { TestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';

let backend: TestBackend;

async function openPrinters(): Promise<void> {
  await userEvent.press(await screen.findByText('More'));
  await pressButton(/^Printers/);
}

async function openBluetoothStep(options: DevPrinterOptions): Promise<void> {
  const overrides = createDevPrinterDependencies(connectNodeTcp, options);
  await renderSignedInApp(backend, { overrides });
  await openPrinters();
  await pressButton('Add printer');
  await pressButton(/^Ticket printer/);
  await userEvent.press(screen.getByRole('radio', { name: 'Bluetooth' }));
}

async function failTicket(store: NodeStore): Promise<void> {
  await backend.printer.setFault('cover_open');
  await store.dispatch(
    enqueuePrintJobs({ groupId: 'order', label: 'R1-000007' }, [
      { id: 'ticket', kind: 'ticket', document: [{ type: 'text', text: 'Admit one' }] },
    ]),
  );
  await waitUntil(() => selectIsPrintPending(store.getState(), 'order'));
  await backend.printer.setFault(null);
}

beforeAll(async () => {
  backend = await startAppTestBackend();
});

beforeEach(() => backend.printer.clear());
afterAll(() => backend.stop());

describe('the Bluetooth step', () => {
  it('saves a printer that the scan has found', async () => {
    await openBluetoothStep({ bluetoothPrinterAddress: backend.printer });

    await pressButton(/^TM-P80II/);
    await pressButton('Print test page');
    await pressButton('Continue');
    await pressButton('Save printer');

    expect(await screen.findByText('TM-P80II is ready')).toBeOnTheScreen();
  });

  it('offers the settings and LAN when the permission is denied', async () => {
    await openBluetoothStep({ bluetoothFault: 'bluetooth_permission_denied' });
    await screen.findByText('Bluetooth access is off');

    await pressButton('Open Settings');
    await pressButton('Use LAN instead');

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.getByLabelText('IP address')).toBeOnTheScreen();
  });
});

describe('a job that failed before a restart', () => {
  it('prints from the Retry of its toast', async () => {
    await renderSignedInApp(backend, { prepare: failTicket });
    await screen.findByText('Not printed: 1 ticket');

    await pressButton('Retry');

    await waitFor(() =>
      expect(backend.printer.getPrintouts()).toMatchObject([{ text: 'Admit one' }]),
    );
  });

  it('can be discarded by a cashier who cannot set up printers', async () => {
    await renderSignedInApp(backend, { role: 'cashier', prepare: failTicket });
    await openPrinters();
    await pressButton(/^Print queue/);

    await pressButton('Discard R1-000007');
    await userEvent.press(await screen.findByLabelText('Discard'));

    expect(await screen.findByText('Everything is printed')).toBeOnTheScreen();
  });
});
