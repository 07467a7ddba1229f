import { changeQuantity, setSeat } from '@/core/cart/edit-cart';
import { selectAvailableCount } from '@/core/catalogue/selectors';
import { payCash } from '@/core/checkout/commit-payment';
import { openOrder } from '@/core/checkout/open-order';
import { selectCheckoutBlock, selectLastSale } from '@/core/checkout/selectors';
import { selectWaitingCount } from '@/core/outbox/selectors';
import { availabilityEndpoint } from '@/domain/api/catalogue';
import { healthEndpoint } from '@/domain/api/health';
import { submitOrderEndpoint } from '@/domain/api/orders';
import { buildDelta, buildQuota } from '@/tests/support/museum-catalogue';
import {
  advanceTime,
  leaveUnanswered,
  type ScriptedRegister,
  setUpScriptedRegister,
} from '@/tests/support/scripted-register';
import { selectIsOnline } from './selectors';
import { healthCheckRequested } from './slice';

let register: ScriptedRegister;
setUpScriptedRegister((newRegister) => (register = newRegister));

const getState = () => register.store.getState();
const getAvailableCount = () => selectAvailableCount(getState(), register.getOffer());

function startSale(ticketCount: number): Promise<unknown> {
  register.addTickets(ticketCount);
  return register.store.dispatch(payCash(ticketCount * 1250));
}

describe('a network that drops packets', () => {
  beforeEach(async () => {
    await advanceTime();
    register.network = 'silent';
    void startSale(1);
    await advanceTime(2300);
  });

  it('delays the first sale by about 2 s', () => {
    expect(selectLastSale(getState())?.number).toBe('R1-000001');
    expect(selectIsOnline(getState())).toBe(false);
  });

  it('does not delay the second sale', async () => {
    expect(await startSale(1)).toMatchObject({ number: 'R1-000002' });
  });

  it('is probed in the background until it answers again', async () => {
    register.network = 'connected';

    await advanceTime(5000);

    expect(selectIsOnline(getState())).toBe(true);
    expect(selectWaitingCount(getState())).toBe(0);
  });
});

it('stays online while only the order request is slow', async () => {
  register.api.setHandler(submitOrderEndpoint, (_input, options) => leaveUnanswered(options));

  void startSale(1);
  await advanceTime(10_000);

  expect(selectIsOnline(getState())).toBe(true);
});

it('dates a sale by the server when the device clock is wrong', async () => {
  register.api.setHandler(healthEndpoint, () => ({
    serverTime: new Date(Date.now() - 3_600_000).toISOString(),
  }));
  register.store.dispatch(healthCheckRequested());
  await advanceTime(1000);

  expect(await startSale(1)).toMatchObject({ order: { paidAt: '2027-01-16T17:00:01.000Z' } });
});

describe('offline', () => {
  beforeEach(async () => {
    register.network = 'refused';
    register.store.dispatch(healthCheckRequested());
    await advanceTime();
  });

  it('opens the drawer and prints the receipt with "TSE failure" at once', async () => {
    await startSale(1);
    await advanceTime();

    expect(register.printer.getDrawerPulses()).toHaveLength(1);
    expect(register.printer.getPrintouts()[1].text).toContain('TSE failure');
  });

  it('sells up to the last synced capacity minus the queued sales', async () => {
    await startSale(7);

    expect(register.store.dispatch(changeQuantity(register.getOffer('reduced'), 4))).toEqual({
      reason: 'capacity',
      maxQuantity: 3,
    });
  });

  it('sells after a restart, with the same capacity', async () => {
    await startSale(7);
    await register.restart();

    expect(await startSale(1)).toMatchObject({ number: 'R1-000002' });
    expect(getAvailableCount()).toBe(2);
  });

  it('counts a replayed sale until a poll includes it', async () => {
    await startSale(7);
    register.api.setHandler(availabilityEndpoint, () => Promise.reject(new Error('No reply')));
    register.network = 'connected';

    await advanceTime(3000);

    expect(selectWaitingCount(getState())).toBe(0);
    expect(getAvailableCount()).toBe(3);
  });

  it('does not count a replayed sale twice', async () => {
    await startSale(7);
    register.api.setHandler(availabilityEndpoint, () =>
      buildDelta({ quotas: [buildQuota({ availableCount: 3 })] }),
    );
    register.network = 'connected';

    await advanceTime(3000);

    expect(getAvailableCount()).toBe(3);
  });

  it.each(['card_terminal', 'card_external'] as const)('refuses %s', async (method) => {
    register.addTickets(1);

    expect(await register.store.dispatch(openOrder(method))).toBeNull();
    expect(selectCheckoutBlock(getState())).toBe('card_needs_connection');
  });

  it('refuses a seated sale', async () => {
    const holdExpiresAt = '2027-01-16T18:10:00.000Z';
    register.store.dispatch(setSeat(register.getOffer(), { id: 'a5', label: 'A5', holdExpiresAt }));

    expect(await register.store.dispatch(payCash(1250))).toBeNull();
    expect(selectCheckoutBlock(getState())).toBe('seats_need_connection');
  });
});
