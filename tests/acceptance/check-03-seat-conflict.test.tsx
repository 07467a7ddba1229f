import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { startAppTestBackend } from '@/tests/support/render-app';
import { openSeatList, pressSeat, querySeat } from '@/tests/support/seat-plan-screen';
import type { TestBackend } from '@/tests/support/test-backend';

const OPERA = { eventSlug: 'magic-flute' };

let backend: TestBackend;

beforeAll(async () => {
  backend = await startAppTestBackend();
});

afterAll(() => backend.stop());

async function expectSeatTaken(seatLabel: string): Promise<void> {
  expect(within(await screen.findByLabelText('Seat taken')).getByText(seatLabel)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'OK' }));
}

async function expectNoCharge(): Promise<void> {
  expect(await act(() => backend.database.selectFrom('orders').selectAll().execute())).toEqual([]);
  expect(backend.printer.getDrawerPulses()).toHaveLength(0);
}

describe('check 3: seat conflict', () => {
  it('refuses A5 when the plan still shows it free after the shop has sold it', async () => {
    await openSeatList(backend);
    backend.shop.sellOnline({ ...OPERA, seatGuids: ['stalls-A-5'] });

    pressSeat(5);
    fireEvent.press(screen.getByRole('button', { name: 'Cash' }));

    await expectSeatTaken('Stalls · Row A · Seat 5');
    expect(querySeat(5)).toBeNull();
    expect(screen.getByText('€0.00')).toBeOnTheScreen();
    await expectNoCharge();
  });

  it('blocks the payment when the hold has lapsed in the shop, and keeps the other seat', async () => {
    await openSeatList(backend);
    pressSeat(1);
    pressSeat(2);
    await waitFor(() => expect(backend.shop.listHolds(OPERA)).toHaveLength(2));
    backend.shop.expireHolds();
    backend.shop.sellOnline({ ...OPERA, seatGuids: ['stalls-A-2'] });

    fireEvent.press(screen.getByRole('button', { name: 'Cash' }));

    await expectSeatTaken('Stalls · Row A · Seat 2');
    expect(querySeat(1)).toBeChecked();
    expect(screen.getByText('€42.00')).toBeOnTheScreen();
    await expectNoCharge();
  });
});
