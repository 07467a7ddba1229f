import { payByCard } from '@/core/card/pay-by-card';
import { selectActiveCardTransaction } from '@/core/card/selectors';
import { pairTerminal } from '@/core/card/settings';
import { selectWaitingCount } from '@/core/outbox/selectors';
import { startNodeStore } from '@/dev/backend/node-store';
import { fillCart } from '@/dev/seed/cart';
import { startCardTerminalSimulator } from '@/dev/simulators/card-terminal';
import { startTestBackend } from './test-backend';
import { startTestStore } from './test-store';
import { waitUntil } from './wait-until';

export const JAZZ_NIGHT = { eventTitle: 'Jazz Night', priceCents: 2400 };

/** Gives each test of a file a new register with a paired terminal and €48.00 in the cart. */
export function setUpCardRegister() {
  const register = {
    backend: undefined,
    terminal: undefined,
    store: undefined,
    getActive,
    waitUntilSettled,
    listCardOrders,
    getPaidCents,
    restartStore,
    payWithoutResult,
  };

  function getActive() {
    return selectActiveCardTransaction(register.store.getState());
  }

  async function waitUntilSettled() {
    await waitUntil(() => !getActive() && selectWaitingCount(register.store.getState()) === 0);
  }

  /** The paid card orders of the current register, as the server has them. */
  function listCardOrders() {
    return register.backend.database
      .selectFrom('orders')
      .select(['id', 'totalCents'])
      .where('registerId', '=', register.store.registerId)
      .where(({ eb, ref }) => eb(ref('payment', '->>').key('method'), '=', 'card_terminal'))
      .execute();
  }

  async function getPaidCents() {
    return (await listCardOrders()).reduce((sum, { totalCents }) => sum + totalCents, 0);
  }

  async function restartStore() {
    register.store.stop();
    register.store = {
      ...(await startNodeStore(register.store.dependencies)),
      registerId: register.store.registerId,
    };
  }

  /** Leaves the payment booked on a terminal that has become unreachable. */
  async function payWithoutResult() {
    register.terminal.setBehaviour({ decision: 'wait' });
    const payment = register.store.dispatch(payByCard());
    const waitingTransaction = await waitUntil(register.terminal.getWaitingTransaction);
    register.terminal.setBehaviour({ isOffline: true });
    waitingTransaction.decide('approve_and_drop');
    await payment;
    await waitUntil(() => getActive().phase === 'unreachable');
  }

  beforeAll(async () => {
    register.backend = await startTestBackend();
  });

  beforeEach(async () => {
    register.terminal = await startCardTerminalSimulator();
    register.store = await startTestStore(register.backend);
    await register.store.dispatch(pairTerminal(register.terminal.settings));
    await fillCart(register.store, 2, JAZZ_NIGHT);
  });

  afterEach(async () => {
    register.backend.gateway.setNetworkState('connected');
    register.store.stop();
    await register.backend.database.deleteFrom('cardSettings').execute();
    await register.terminal.stop();
  });

  afterAll(() => register.backend.stop());

  return register;
}
