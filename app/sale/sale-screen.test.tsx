import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '@/app/App';
import { availabilityEndpoint } from '@/domain/api/catalogue';
import { ApiError } from '@/domain/api/errors';
import { submitOrderEndpoint } from '@/domain/api/orders';
import { buildMuseumCatalogue, buildQuota, buildTimeSlot } from '@/tests/support/museum-catalogue';
import {
  advanceTime,
  type ScriptedRegister,
  setUpScriptedRegister,
} from '@/tests/support/scripted-register';

const ADULT_TILE = 'Add Adult, €12.50';

let register: ScriptedRegister;
setUpScriptedRegister((newRegister) => (register = newRegister));

const settle = (durationMs?: number) => act(() => advanceTime(durationMs));

async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

/** Opens the museum's Sale screen. Returns a mock that is called on each commit of the app. */
async function openSale(): Promise<jest.Mock> {
  const onCommit = jest.fn();
  register.store.stop();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App dependencies={register.store.dependencies} />
    </Profiler>,
  );
  await screen.findByText('Light and Shadow');
  await press(/^Light and Shadow/);
  return onCommit;
}

function listSlots(...startTimes: string[]): void {
  const timeSlots = startTimes.map((startsAt) => buildTimeSlot(startsAt, startsAt));
  const quotas = timeSlots.map(({ id }) => buildQuota({ id, timeSlotId: id }));
  register.api.setHandler(availabilityEndpoint, () => ({
    ...buildMuseumCatalogue(Date.now()),
    timeSlots,
    quotas,
  }));
}

describe('selling', () => {
  it('takes 3 taps for two tickets with change, and none to start the next sale', async () => {
    await openSale();

    await press(ADULT_TILE);
    await press(ADULT_TILE);
    await press('Pay with €30 in cash');
    expect(screen.getByLabelText('Last sale R1-000001, Change €5.00')).toBeOnTheScreen();

    await press(ADULT_TILE);
    expect(screen.getByText('1 ticket')).toBeOnTheScreen();
  });

  describe('a double tap', () => {
    async function pressTwice(name: string): Promise<void> {
      const button = screen.getByRole('button', { name });
      act(() => [button, button].forEach((element) => fireEvent.press(element)));
      await settle();
    }

    const listPaidOrders = () =>
      register.api.getInputs(submitOrderEndpoint).filter(({ body }) => body.payment);

    it('on a tile sells two tickets', async () => {
      await openSale();

      await pressTwice(ADULT_TILE);
      await press('Pay exactly €25.00 in cash');

      expect(listPaidOrders()).toMatchObject([{ body: { tickets: { length: 2 } } }]);
    });

    it('on Confirm takes one payment', async () => {
      await openSale();
      await press(ADULT_TILE);
      await press('Cash');
      await press('Exact amount · €12.50');

      await pressTwice('Confirm');

      expect(listPaidOrders()).toMatchObject([{ body: { tickets: { length: 1 } } }]);
      expect(register.printer.getDrawerPulses()).toHaveLength(1);
    });
  });

  it('issues a free ticket without a tender', async () => {
    await openSale();

    await press('Add Free, €0.00');
    await press('Issue free tickets');

    expect(screen.getByText('Last sale R1-000001')).toBeOnTheScreen();
  });

  it("names the shop's limit per order when it blocks a payment", async () => {
    const catalogue = buildMuseumCatalogue(Date.now());
    catalogue.events[0].priceCategories[0].orderLimit = { itemId: 1, minCount: 3, maxCount: null };
    register.api.setHandler(availabilityEndpoint, () => ({ ...catalogue, version: '2' }));
    await openSale();
    await press(ADULT_TILE);

    await press('Cash');

    expect(screen.getByText(/“Adult” needs at least 3 tickets/)).toBeOnTheScreen();
  });

  it('asks for debit or credit before it records an external card payment', async () => {
    await openSale();
    await press(ADULT_TILE);

    await press('External card');
    await press('Debit card');

    expect(screen.getByLabelText('Last sale R1-000001, Paid €12.50')).toBeOnTheScreen();
  });

  it.each([
    ['9', '9 tickets'],
    ['11', 'Only 10 of these tickets are available.'],
    ['2,5', 'Enter a whole number, such as 25.'],
  ])('answers the typed quantity "%s" with "%s"', async (text, expected) => {
    await openSale();
    await press(ADULT_TILE);
    await press('Adult: 1. Type a quantity');

    fireEvent.changeText(screen.getByLabelText('Number of tickets'), text);
    await press('Set quantity');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('says why the server refused the order', async () => {
    register.api.setHandler(submitOrderEndpoint, () =>
      Promise.reject(new ApiError('sold_out', 'Full')),
    );
    await openSale();
    await press(ADULT_TILE);

    await press('Cash');

    expect(screen.getByText('Nothing was charged')).toBeOnTheScreen();
  });

  it('opens Sale result by itself when the printer fails', async () => {
    await openSale();
    await press(ADULT_TILE);
    register.printer.setFault('paper_out');

    await press('Pay exactly €12.50 in cash');

    expect(await screen.findByText('1 ticket not printed')).toBeOnTheScreen();
  });

  it('starts offline and counts the waiting sales in a banner', async () => {
    register.network = 'refused';
    await openSale();

    await press(ADULT_TILE);
    await press('Pay exactly €12.50 in cash');

    expect(screen.getByText('Cash sales continue · 1 waiting to sync')).toBeOnTheScreen();
    expect(screen.getByText('Capacity as of 19:00')).toBeOnTheScreen();
  });
});

describe('time slots', () => {
  it('shows 10:00 on both sides of the change to daylight saving time', async () => {
    listSlots('2027-03-27T09:00:00.000Z', '2027-03-28T08:00:00.000Z');

    await openSale();

    expect(screen.getByText('Sat 27 Mar 10:00')).toBeOnTheScreen();
    expect(screen.getByText('Sun 28 Mar 10:00')).toBeOnTheScreen();
  });

  it('returns to the current slot after a sale for a later one', async () => {
    listSlots('2027-01-16T17:55:00.000Z', '2027-01-16T18:10:00.000Z', '2027-01-16T18:25:00.000Z');
    await openSale();
    await press(/^19:25/);
    await press(ADULT_TILE);

    await press('Pay exactly €12.50 in cash');

    expect(screen.getByRole('button', { name: /^18:55/ })).toBeSelected();
  });
});

describe('render counts', () => {
  it('commits nothing for an unchanged poll', async () => {
    const onCommit = await openSale();
    await settle(5000);
    const pollCount = register.api.getInputs(availabilityEndpoint).length;
    onCommit.mockClear();

    await settle(15_000);

    expect(register.api.getInputs(availabilityEndpoint)).toHaveLength(pollCount + 1);
    expect(onCommit).toHaveBeenCalledTimes(0);
  });

  it('re-renders nothing but the tile and the cart for a tap', async () => {
    await openSale();
    await press('Add Reduced, €8.00');
    // An element gets a new props object whenever the component that creates it renders it again.
    const listElements = () => screen.UNSAFE_root.findAll(() => true);
    const previousProps = new Set(listElements().map(({ props }) => props));

    await press(ADULT_TILE);

    const renderedRoots = listElements()
      .filter(({ props, parent }) => !previousProps.has(props) && previousProps.has(parent?.props))
      .map(describeOwner);
    expect(new Set(renderedRoots)).toEqual(new Set(['tile Adult', 'cart']));
  });
});

/** Names the tile or the cart that contains `element`. */
function describeOwner(element): string {
  if (!element) return 'elsewhere';
  if (element.type.name === 'OfferTile') return `tile ${element.props.offer.categoryName}`;
  return element.type.name === 'CartSheet' ? 'cart' : describeOwner(element.parent);
}
