import { screen } from '@testing-library/react-native';
import { pressButton, renderCardCart } from '@/tests/support/card-cart';
import { startAppTestBackend } from '@/tests/support/render-app';

let backend;

beforeAll(async () => {
  backend = await startAppTestBackend();
});

afterAll(() => backend.stop());

it('keeps the order open and the cart intact when the terminal declines', async () => {
  const { registerId } = await renderCardCart(backend);
  backend.cardTerminal.setBehaviour({ decision: 'decline' });

  await pressButton('Card');

  expect(await screen.findByText(/^The bank declined the card\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Show cart: 2 tickets/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cash' })).toBeEnabled();
  expect(await backend.database.selectFrom('openOrders').selectAll().execute()).toMatchObject([
    { registerId, totalCents: 4800 },
  ]);
  expect(backend.cardTerminal.getChargedCents()).toBe(0);
});
