import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedOrdersForReview, seedRejectedSale } from '@/dev/seed/sync-problems';
import { renderSignedInApp, startAppTestBackend } from '@/tests/support/render-app';
import { pressButton } from '@/tests/support/sale-screen';
import type { TestBackend } from '@/tests/support/test-backend';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startAppTestBackend();
});

afterAll(() => backend.stop());

async function pressText(text: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByText(text));
}

async function confirmWithReason(label: string): Promise<void> {
  await pressButton(label);
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Agreed with the cashier');
  await pressButton(label);
}

const waitUntilGone = (text: RegExp) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

describe('a rejected sale', () => {
  beforeEach(async () => {
    await renderSignedInApp(backend, { prepare: (store) => seedRejectedSale(backend, store) });
    await pressButton('View');
    await pressText(/^Sale R\d+-000001$/);
  });

  it('is shown with its reason and can be booked', async () => {
    expect(screen.getByText('Jonas Brandt no longer has the right to do this.')).toBeOnTheScreen();

    await pressButton('Book on my authority');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('is not discarded without a reason', async () => {
    await pressButton('Discard');
    await pressButton('Discard');

    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  });

  it('can be discarded with a reason', async () => {
    await confirmWithReason('Discard');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('orders of other registers', () => {
  beforeAll(() => seedOrdersForReview(backend));

  beforeEach(async () => {
    await renderSignedInApp(backend);
    await pressText('More');
    await pressText('Sync status');
  });

  it('ends an open order', async () => {
    await pressText('€12.50');
    await confirmWithReason('End the order');

    await waitUntilGone(/^Open orders/);
  });

  it('marks a flagged sale as checked', async () => {
    await pressText('Sold at an old price');
    await pressButton('Mark as checked');

    await waitUntilGone(/^Flagged sales/);
  });

  it('sends a refused sale to the shop again', async () => {
    await pressText('€29.00');
    await pressButton('Send to the shop again');

    await waitUntilGone(/^Refused by the online shop/);
  });
});
