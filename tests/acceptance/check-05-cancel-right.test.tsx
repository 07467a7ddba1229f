import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { recordOpeningFloat } from '@/core/cash-book/movements';
import { loadPrinters } from '@/core/printing/printers';
import { cancelOrderEndpoint } from '@/domain/api/order-cancellation';
import { openOrderBySearch, pressControl, sellToHolders } from '@/tests/support/customer-search';
import { renderSignedInApp, startAppTestBackend } from '@/tests/support/render-app';

let backend;

beforeAll(async () => {
  backend = await startAppTestBackend();
});

afterAll(() => backend.stop());

function renderWithCancelRight(floatCents: number) {
  return renderSignedInApp(backend, {
    role: 'supervisor',
    async prepare(store) {
      await store.dispatch(loadPrinters());
      await store.dispatch(recordOpeningFloat(floatCents));
    },
  });
}

it('shows no Cancel button to a cashier without the cancel right', async () => {
  await sellToHolders(backend, 'Anna Müller');
  await renderSignedInApp(backend, { role: 'cashier' });

  await openOrderBySearch('müller', 'Anna Müller');

  expect(screen.getByRole('button', { name: 'Reprint receipt' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Cancel/ })).toBeNull();
});

it("answers that cashier's direct call with 403", async () => {
  const { id } = await sellToHolders(backend, 'Ben Weber');
  const device = await backend.organisation.signInDevice({ role: 'cashier' });

  const call = device.call(cancelOrderEndpoint, {
    params: { id },
    body: { id: randomUUID(), reason: 'Ill' },
  });

  await expect(call).rejects.toMatchObject({ status: 403 });
});

it('refunds a chosen ticket from the drawer, with a signed receipt, given the right', async () => {
  await sellToHolders(backend, 'Clara Roth', 'David Roth');
  await renderWithCancelRight(10_000);
  await openOrderBySearch('roth', 'Clara Roth');

  await pressControl('Cancel order');
  await pressControl(/David Roth/, 'checkbox');
  await pressControl('Sold by mistake');
  await pressControl('Cancel and refund €12.50');

  expect(await screen.findByText('Hand back in cash')).toBeOnTheScreen();
  await waitFor(() => expect(backend.printer.getPrintouts()).toHaveLength(1));
  const [receipt] = backend.printer.getPrintouts();
  expect(receipt.text).toMatch(/-€12\.50/);
  expect(receipt.qrCodes).toEqual([expect.stringContaining('-12.50:Bar')]);
  expect(backend.printer.getDrawerPulses()).toHaveLength(1);
});

it('does not refund more cash than the drawer holds', async () => {
  await sellToHolders(backend, 'Eva Falk');
  await renderWithCancelRight(1000);
  await openOrderBySearch('falk', 'Eva Falk');

  await pressControl('Cancel order');

  expect(await screen.findByText('The drawer holds only €10.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel and refund €12.50' })).toBeDisabled();
});
