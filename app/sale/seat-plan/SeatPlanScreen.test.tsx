import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startAppTestBackend } from '@/tests/support/render-app';
import { openSeatPlan } from '@/tests/support/seat-plan-screen';
import type { TestBackend } from '@/tests/support/test-backend';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startAppTestBackend();
});

beforeEach(() => backend.shop.expireHolds());
afterAll(() => backend.stop());

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function holdBestSeats(): Promise<void> {
  pressButton('Best seats');
  pressButton('Hold 2 seats');
  await screen.findByText(/^Held for/);
}

function listPathProps(): object[] {
  return screen.root.findAll((node) => String(node.type) === 'RNSVGPath').map((node) => node.props);
}

describe('Seat Plan', () => {
  it('holds the best seats of the chosen category', async () => {
    await openSeatPlan(backend);
    pressButton(/^Balcony/);

    await holdBestSeats();

    const listHeldSeats = () =>
      backend.shop.listHolds({ eventSlug: 'magic-flute' }).map(({ seat }) => seat?.seat_guid);
    await waitFor(() => expect(listHeldSeats().sort()).toEqual(['balcony-1-21', 'balcony-1-22']));
  });

  it('holds seats of the category and at the price of the tapped tile', async () => {
    await openSeatPlan(backend);
    pressButton('Back');
    fireEvent.press(await screen.findByRole('button', { name: /^Rear · Reduced/ }));
    await screen.findByRole('button', { name: 'Show as list' });

    await holdBestSeats();

    expect(screen.getByRole('button', { name: /^Show cart: .*€28.00$/ })).toBeOnTheScreen();
  });

  it('changes the price of one seat', async () => {
    await openSeatPlan(backend);
    await holdBestSeats();

    pressButton(/^Change the price of/);
    fireEvent.press(screen.getByRole('radio', { name: /Reduced/ }));

    expect(screen.getByText('€63.00')).toBeOnTheScreen();
  });

  it('does not redraw the other seats when the cart changes', async () => {
    await openSeatPlan(backend);
    await holdBestSeats();
    fireEvent(screen.getByRole('img', { name: /^Seat plan/ }), 'layout', {
      nativeEvent: { layout: { width: 400, height: 400 } },
    });
    const [largestPath] = listPathProps().sort(
      (first, second) => JSON.stringify(second).length - JSON.stringify(first).length,
    );

    pressButton(/^Show cart/);
    fireEvent.press(screen.getAllByRole('button', { name: /^Remove/ })[0]);

    expect(screen.getByRole('button', { name: /€42.00$/, expanded: true })).toBeOnTheScreen();
    expect(listPathProps()).toContain(largestPath);
  });

  it('prints the one name that is entered for all tickets', async () => {
    await openSeatPlan(backend);
    await holdBestSeats();
    pressButton(/^Show cart/);
    fireEvent.press(screen.getByRole('switch', { name: 'Personalise' }));
    await screen.findByText(/stores the name and e-mail address with this order only/);

    fireEvent.press(screen.getByRole('switch', { name: /^Same for all/ }));
    fireEvent.changeText(screen.getByLabelText('Name (optional)'), ' Jürgen  Müller');
    pressButton('Save');
    fireEvent.press(await screen.findByRole('button', { name: 'Cash' }));
    fireEvent.press(await screen.findByRole('button', { name: /^Exact amount/ }));
    pressButton('Confirm');

    const countNamedTickets = () =>
      backend.printer.getPrintouts().filter(({ text }) => text.includes('Jürgen Müller')).length;
    await waitFor(() => expect(countNamedTickets()).toBe(2));
  });
});
