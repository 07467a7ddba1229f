import { screen, waitFor } from '@testing-library/react-native';
import { loadPrinters } from '@/core/printing/printers';
import { getOrderEndpoint } from '@/domain/api/order-search';
import { openOrderBySearch, pressControl, sellToHolders } from '@/tests/support/customer-search';
import { renderSignedInApp, startAppTestBackend } from '@/tests/support/render-app';

let backend;

beforeAll(async () => {
  backend = await startAppTestBackend();
});

afterAll(() => backend.stop());

it('reprints a ticket that was found by name, with the same code and "Reprint"', async () => {
  const order = await sellToHolders(backend, 'Anna Müller');
  await renderSignedInApp(backend, {
    role: 'cashier',
    prepare: (store) => store.dispatch(loadPrinters()),
  });
  await openOrderBySearch('anna mueller', 'Anna Müller');

  await pressControl('Reprint ticket 1');

  await waitFor(() =>
    expect(backend.printer.getPrintouts()).toMatchObject([
      { qrCodes: [order.tickets[0].code], text: expect.stringContaining('Reprint') },
    ]),
  );
  expect(await screen.findByText(/Reprinted once/)).toBeOnTheScreen();
  const device = await backend.organisation.signInDevice();
  const { tickets } = await device.call(getOrderEndpoint, { params: { id: order.id }, query: {} });
  expect(tickets).toMatchObject([{ printCount: 1 }]);
});
