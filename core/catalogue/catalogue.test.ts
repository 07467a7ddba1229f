import { activeAccountChanged } from '@/core/session/slice';
import { availabilityEndpoint } from '@/domain/api/catalogue';
import {
  buildDelta,
  buildMuseumCatalogue,
  buildQuota,
  buildTimeSlot,
} from '@/tests/support/museum-catalogue';
import {
  advanceTime,
  type ScriptedRegister,
  setUpScriptedRegister,
} from '@/tests/support/scripted-register';
import { refreshCatalogue } from './poll';
import {
  selectAvailableCount,
  selectEvents,
  selectEventTimeSlots,
  selectOffers,
} from './selectors';
import { openEventChanged } from './slice';

let register: ScriptedRegister;
setUpScriptedRegister((newRegister) => (register = newRegister));

const getState = () => register.store.getState();
const listSlotIds = () => selectEventTimeSlots(getState(), 'museum').map(({ id }) => id);

function syncDelta(changes: Parameters<typeof buildDelta>[0]): Promise<void> {
  register.api.setHandler(availabilityEndpoint, () => buildDelta(changes));
  return register.store.dispatch(refreshCatalogue());
}

it('polls every 15 s with the last version and the open event', async () => {
  register.store.dispatch(openEventChanged('museum'));
  await advanceTime();
  const pollCount = register.api.getInputs(availabilityEndpoint).length;

  await advanceTime(30_000);

  const query = { since: '1', eventId: 'museum' };
  expect(register.api.getInputs(availabilityEndpoint).slice(pollCount)).toEqual([
    { query },
    { query },
  ]);
});

it('keeps the same content object after an unchanged poll', async () => {
  const { content } = getState().catalogue;

  await syncDelta({});

  expect(getState().catalogue.content).toBe(content);
});

it('applies a changed quota', async () => {
  await syncDelta({ quotas: [buildQuota({ availableCount: 4 })] });

  expect(selectAvailableCount(getState(), register.getOffer())).toBe(4);
});

it('offers nothing once the quota is withdrawn', async () => {
  await syncDelta({ removedIds: ['admission'] });

  expect(selectOffers(getState(), 'slot', 'en', Date.now())).toEqual([]);
});

it('sorts a new slot by its start', async () => {
  await syncDelta({ timeSlots: [buildTimeSlot('earlier', '2027-01-16T18:30:00.000Z')] });

  expect(listSlotIds()).toEqual(['earlier', 'slot']);
});

it('removes a withdrawn event with its slots', async () => {
  await syncDelta({ removedIds: ['museum'] });

  expect(selectEvents(getState())).toEqual([]);
  expect(listSlotIds()).toEqual([]);
});

it('drops a slot that has ended', async () => {
  jest.setSystemTime(new Date('2027-01-16T19:15:00Z'));

  await syncDelta({});

  expect(listSlotIds()).toEqual([]);
});

it('forgets the catalogue when the account changes', () => {
  register.store.dispatch(activeAccountChanged(null));

  expect(selectEvents(getState())).toEqual([]);
});

it('starts offline with the first 1,000 of 20,000 slots', async () => {
  const timeSlots = Array.from({ length: 20_000 }, (_, index) =>
    buildTimeSlot(`slot-${index}`, new Date(Date.now() + index * 900_000).toISOString()),
  );
  const quotas = timeSlots.map(({ id }) => buildQuota({ id: `quota-${id}`, timeSlotId: id }));
  await syncDelta({ ...buildMuseumCatalogue(Date.now()), timeSlots, quotas });
  await advanceTime();
  register.network = 'refused';

  await register.restart();

  expect(listSlotIds()).toHaveLength(1000);
  expect(listSlotIds()[0]).toBe('slot-0');
});
