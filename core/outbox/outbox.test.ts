import { recordFloatEndpoint } from '@/domain/api/cash-book';
import { ApiError } from '@/domain/api/errors';
import { submitOrderEndpoint } from '@/domain/api/orders';
import { payCash } from '@/core/checkout/commit-payment';
import {
  advanceTime,
  type ScriptedRegister,
  setUpScriptedRegister,
} from '@/tests/support/scripted-register';
import { enqueueRecord } from './enqueue';
import { selectUnreadableCount, selectWaitingCount } from './selectors';

let register: ScriptedRegister;
setUpScriptedRegister((newRegister) => (register = newRegister));

beforeEach(() => {
  register.network = 'refused';
  register.api.setHandler(recordFloatEndpoint, ({ body }) => ({ id: body.id }));
});

function enqueueFloat() {
  return register.store.dispatch(
    enqueueRecord((origin, occurredAt) => ({
      kind: 'float',
      input: {
        body: { id: `float-${origin.recordNumber}`, origin, occurredAt, amountCents: 1000 },
      },
    })),
  );
}

function enqueueFloats(count: number) {
  return Promise.all(Array.from({ length: count }, enqueueFloat));
}

function listSentNumbers(): number[] {
  return register.api.getInputs(recordFloatEndpoint).map(({ body }) => body.origin.recordNumber);
}

it('gives concurrent writes consecutive numbers', async () => {
  const entries = await enqueueFloats(3);

  expect(entries.map(({ origin }) => origin?.recordNumber)).toEqual([1, 2, 3]);
});

it('replays in order after a restart', async () => {
  await enqueueFloats(12);
  register.network = 'connected';

  await register.restart();
  await advanceTime();

  expect(listSentNumbers()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
});

it('lets no entry overtake one that met a server error', async () => {
  await enqueueFloats(2);
  const handleFloat = jest.fn().mockRejectedValueOnce(new ApiError('unavailable', 'No database'));
  register.api.setHandler(recordFloatEndpoint, handleFloat);
  register.network = 'connected';

  await advanceTime(10_000);

  expect(listSentNumbers()).toEqual([1, 1, 2]);
});

it('sends the other entries if one is damaged, and reports it', async () => {
  await enqueueFloats(3);
  await register.store.dependencies.storage.setItem('outbox.entry.2', '{"id":');
  register.network = 'connected';

  await register.restart();
  await advanceTime();

  expect(listSentNumbers()).toEqual([1, 3]);
  expect(selectUnreadableCount(register.store.getState())).toBe(1);
});

describe('3,000 queued sales', () => {
  beforeEach(async () => {
    register.addTickets(2);
    const { order } = (await register.store.dispatch(payCash(2500)))!;
    for (let index = 1; index < 3000; index += 1) {
      await register.store.dispatch(
        enqueueRecord((origin) => ({
          kind: 'orderPayment',
          input: { body: { ...order, id: `order-${index}`, origin } },
        })),
      );
    }
  });

  it('remain after a restart', async () => {
    await register.restart();

    expect(selectWaitingCount(register.store.getState())).toBe(3000);
  });

  it('replay with one change of the queue per 50 entries', async () => {
    const queues = new Set([register.store.getState().outbox.entries]);
    register.store.subscribe(() => queues.add(register.store.getState().outbox.entries));
    register.network = 'connected';

    await advanceTime(3000);

    expect(register.api.getInputs(submitOrderEndpoint)).toHaveLength(3000);
    expect(queues.size).toBe(61);
  });
});
