import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderSignedInApp, startAppTestBackend } from '@/tests/support/render-app';
import type { TestBackend } from '@/tests/support/test-backend';

let backend: TestBackend;

function sellTicket(eventSlug = 'jazz-night', seatGuids?: string[]): string {
  return backend.shop.sellOnline({ eventSlug, seatGuids }).positions[0].secret;
}

async function sellImportedTicket(...input: Parameters<typeof sellTicket>): Promise<string> {
  const code = sellTicket(...input);
  const { importOrders } = globalThis.requireNodeModule(
    'server/src/online-orders/import-orders.ts',
  );
  await importOrders(backend.context, backend.organisation.id);
  return code;
}

async function openScanner(eventTitle = 'Jazz Night'): Promise<void> {
  await renderSignedInApp(backend, { role: 'usher' });
  await userEvent.press(await screen.findByText(eventTitle));
  await screen.findByText(/^of \d+ tickets?$/);
}

function typeWithHandScanner(text: string): void {
  const input = screen.getByTestId('keyboard-scanner', { includeHiddenElements: true });
  fireEvent(input, 'submitEditing', { nativeEvent: { text } });
}

beforeAll(async () => {
  backend = await startAppTestBackend();
});
afterEach(() => backend.gateway.setNetworkState('connected'));
afterAll(() => backend.stop());

it('counts an admitted ticket', async () => {
  const code = await sellImportedTicket('magic-flute', ['stalls-A-5']);
  await openScanner('The Magic Flute');

  typeWithHandScanner(code);
  expect(await screen.findByText('Valid')).toBeOnTheScreen();
  expect(screen.getByText('Stalls · Row A · Seat 5')).toBeOnTheScreen();
  await userEvent.press(screen.getByText('Scan next ticket'));

  expect(await screen.findByText('1')).toBeOnTheScreen();
});

it('shows the time of the first scan for a typed code that was already scanned', async () => {
  const code = await sellImportedTicket();
  backend.shop.checkIn(code);
  await openScanner();

  await userEvent.press(screen.getByText('Enter code'));
  fireEvent.changeText(await screen.findByLabelText('Ticket code'), code.slice(0, 8));
  await userEvent.press(screen.getByText('Check ticket'));

  expect(await screen.findByText('Already scanned')).toBeOnTheScreen();
  expect(screen.getByText(/^First scan: \w+ \d\d:\d\d$/)).toBeOnTheScreen();
});

it('says that it cannot check a ticket offline', async () => {
  const code = await sellImportedTicket();
  await openScanner();
  backend.gateway.setNetworkState('refused');

  typeWithHandScanner(code);
  expect(await screen.findByText('Not checked')).toBeOnTheScreen();
  await userEvent.press(screen.getByText('Scan next ticket'));

  expect(await screen.findByText('Tickets cannot be checked offline')).toBeOnTheScreen();
});
