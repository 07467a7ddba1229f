import { availabilityEndpoint } from '@/domain/api/catalogue';
import { refreshCatalogue } from '@/core/catalogue/poll';
import { selectOffers } from '@/core/catalogue/selectors';
import { openOrder } from '@/core/checkout/open-order';
import type { Quota } from '@/domain/api/catalogue';
import { buildDelta, buildQuota, buildTimeSlot } from '@/tests/support/museum-catalogue';
import {
  advanceTime,
  type ScriptedRegister,
  setUpScriptedRegister,
} from '@/tests/support/scripted-register';
import { changeQuantity, moveTicketsToSlot, setHolders, setQuantity, setSeat } from './edit-cart';
import { selectCart, selectCartLines, selectCartTicketCount } from './selectors';

let register: ScriptedRegister;
setUpScriptedRegister((newRegister) => (register = newRegister));

const getState = () => register.store.getState();

function syncQuota(changes: Partial<Quota>): Promise<void> {
  register.api.setHandler(availabilityEndpoint, () =>
    buildDelta({ quotas: [buildQuota(changes)] }),
  );
  return register.store.dispatch(refreshCatalogue());
}

it('adds two tickets for two taps within 80 ms', async () => {
  register.addTickets(1);
  await advanceTime(80);
  register.addTickets(1);

  expect(selectCartLines(getState())).toMatchObject([{ quantity: 2 }]);
});

it('starts at the time of the first item', async () => {
  register.addTickets(1);
  await advanceTime(5000);
  register.addTickets(1, 'reduced');

  expect(selectCart(getState()).startedAt).toBe('2027-01-16T18:00:00.000Z');
});

it('removes a line at quantity 0', () => {
  register.addTickets(1);
  register.addTickets(-1);

  expect(selectCart(getState())).toMatchObject({ lines: [], id: null, startedAt: null });
});

it('counts other lines against a shared quota', () => {
  register.addTickets(6, 'reduced');

  expect(register.store.dispatch(setQuantity(register.getOffer(), 5))).toEqual({
    reason: 'capacity',
    maxQuantity: 4,
  });
});

it('allows fewer tickets when the capacity has fallen below the cart', async () => {
  register.addTickets(8);
  await syncQuota({ availableCount: 2 });

  register.addTickets(-1);

  expect(selectCartTicketCount(getState())).toBe(7);
});

it('does not count its own open order twice', async () => {
  register.addTickets(8);
  await register.store.dispatch(openOrder('cash'));
  await syncQuota({ availableCount: 2 });

  expect(register.store.dispatch(setQuantity(register.getOffer(), 10))).toBeNull();
});

it.each([
  [500, null],
  [501, { reason: 'ticket_limit' }],
])('answers quantity %i with %j', async (quantity, refusal) => {
  await syncQuota({ size: null, availableCount: null });

  expect(register.store.dispatch(setQuantity(register.getOffer(), quantity))).toEqual(refusal);
});

it('refuses tickets of a second event', () => {
  register.addTickets(1);
  const offer = { ...register.getOffer('reduced'), eventId: 'concert' };

  expect(register.store.dispatch(changeQuantity(offer, 1))).toEqual({ reason: 'other_event' });
});

it('changes the price of a seat instead of adding it twice', () => {
  const seat = { id: 'a5', label: 'A5', holdExpiresAt: '2027-01-16T18:10:00.000Z' };
  register.store.dispatch(setSeat(register.getOffer(), seat));

  register.store.dispatch(setSeat(register.getOffer('reduced'), seat));

  expect(selectCartLines(getState())).toMatchObject([{ quantity: 1, offer: { priceCents: 800 } }]);
});

it('drops the holder of a removed ticket', () => {
  register.addTickets(2);
  const holders = [
    { name: 'Anna', email: null },
    { name: 'Paul', email: null },
  ];
  register.store.dispatch(setHolders({ 'slot/adult': holders }));

  register.addTickets(-1);

  expect(selectCartLines(getState())[0].holders).toEqual([{ name: 'Anna', email: null }]);
});

describe('moveTicketsToSlot', () => {
  const getLaterOffers = () => selectOffers(getState(), 'later', 'en', Date.now());

  beforeEach(async () => {
    const timeSlots = [buildTimeSlot('later', '2027-01-16T20:00:00Z')];
    const quotas = [buildQuota({ id: 'later-admission', timeSlotId: 'later', availableCount: 6 })];
    register.api.setHandler(availabilityEndpoint, () => buildDelta({ timeSlots, quotas }));
    await register.store.dispatch(refreshCatalogue());
  });

  it('moves the tickets with their names', () => {
    register.addTickets(2);
    register.store.dispatch(setHolders({ 'slot/adult': [{ name: 'Anna', email: null }] }));

    register.store.dispatch(moveTicketsToSlot(getLaterOffers()));

    expect(selectCartLines(getState())).toMatchObject([
      { id: 'later/adult', quantity: 2, holders: [{ name: 'Anna' }] },
    ]);
  });

  it("adds them to the slot's own line", () => {
    register.addTickets(2);
    register.store.dispatch(setQuantity(getLaterOffers()[0]!, 1));

    register.store.dispatch(moveTicketsToSlot(getLaterOffers()));

    expect(selectCartLines(getState())).toMatchObject([{ id: 'later/adult', quantity: 3 }]);
  });

  it('moves nothing if the slot has no room for all', () => {
    register.addTickets(4);
    register.addTickets(3, 'reduced');

    const refusal = register.store.dispatch(moveTicketsToSlot(getLaterOffers()));

    expect(refusal).toEqual({ reason: 'capacity', maxQuantity: 2 });
    expect(selectCartLines(getState()).map(({ id }) => id)).toEqual(['slot/adult', 'slot/reduced']);
  });
});
