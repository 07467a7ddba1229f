import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { recordOpeningFloat } from '@/core/cash-book/movements';
import { sendCashMovement, sendFloat } from '@/dev/seed/cash-book';
import { endBindingEndpoint } from '@/domain/api/administration';
import { renderSignedInApp, startAppTestBackend } from '@/tests/support/render-app';
import type { TestBackend } from '@/tests/support/test-backend';

let backend: TestBackend;

async function press(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openCashBook(options?: Parameters<typeof renderSignedInApp>[1]): Promise<void> {
  await renderSignedInApp(backend, options);
  await userEvent.press(await screen.findByText('Cash book'));
}

const withFloat = { prepare: (store) => store.dispatch(recordOpeningFloat(10_000)) };

beforeAll(async () => {
  backend = await startAppTestBackend();
});

afterAll(() => backend.stop());

describe('Cash Book', () => {
  it('books one float when Start the day is tapped twice', async () => {
    await openCashBook();
    await press('Enter opening float');
    await press('€200');

    const startButton = screen.getByRole('button', { name: 'Start the day' });
    fireEvent.press(startButton);
    fireEvent.press(startButton);

    expect(await screen.findByTestId('cash-balance')).toHaveTextContent('€200.00');
  });

  it('lists a cash out with its reason and lowers the balance', async () => {
    await openCashBook(withFloat);
    await press('Cash out');

    await userEvent.paste(await screen.findByLabelText('Amount'), '15');
    await userEvent.paste(screen.getByLabelText('Reason'), ' Stamps ');
    await press('Take out €15.00');

    expect(await screen.findByText('Stamps')).toBeOnTheScreen();
    expect(screen.getByTestId('cash-balance')).toHaveTextContent('€85.00');
  });

  it('says beside each field why a cash out is refused', async () => {
    await openCashBook(withFloat);
    await press('Cash out');

    await userEvent.paste(await screen.findByLabelText('Amount'), '100,01');
    await press('Take out €100.01');

    expect(await screen.findByText('The drawer holds only €100.00.')).toBeOnTheScreen();
    expect(screen.getByText('Say what the cash is for.')).toBeOnTheScreen();
  });

  it('disables the day close while the counted amount is invalid', async () => {
    await openCashBook(withFloat);
    await press('Day close');
    await userEvent.press(await screen.findByRole('radio', { name: 'One amount' }));

    await userEvent.paste(screen.getByLabelText('Counted cash'), '1.250');

    expect(screen.getByRole('button', { name: 'Close the day' })).toBeDisabled();
  });

  it('hides Day close from a cashier without that right', async () => {
    await openCashBook({ ...withFloat, role: 'cashier' });

    await screen.findByRole('button', { name: 'Cash in' });

    expect(screen.queryByRole('button', { name: 'Day close' })).toBeNull();
  });

  it('shows an entry after midnight with its local date', async () => {
    const device = await backend.organisation.signInDevice();
    await sendFloat(device, 10_000, '2027-07-10T15:00:00.000Z');
    await sendCashMovement(device, { occurredAt: '2027-07-10T22:30:00.000Z' });
    await device.call(endBindingEndpoint, { params: { id: device.binding.id } });

    await openCashBook({ registerId: device.registerId });

    expect(await screen.findByText('11 Jul 00:30 · Mara')).toBeOnTheScreen();
  });
});
