import { refreshCatalogue } from '@/core/catalogue/poll';
import { payCash } from '@/core/checkout/commit-payment';
import { selectCheckoutBlock } from '@/core/checkout/selectors';
import { availabilityEndpoint } from '@/domain/api/catalogue';
import { buildMuseumCatalogue } from '@/tests/support/museum-catalogue';
import { type ScriptedRegister, setUpScriptedRegister } from '@/tests/support/scripted-register';
import { selectOrderLimitViolation } from './order-limits';

let register: ScriptedRegister;
setUpScriptedRegister((newRegister) => (register = newRegister));

beforeEach(async () => {
  const catalogue = buildMuseumCatalogue(Date.now());
  catalogue.events[0].priceCategories[0].orderLimit = { itemId: 1, minCount: 3, maxCount: null };
  register.api.setHandler(availabilityEndpoint, () => ({ ...catalogue, version: '2' }));
  await register.store.dispatch(refreshCatalogue());
});

it('blocks the payment of 2 tickets with a minimum of 3', async () => {
  register.addTickets(2);

  expect(await register.store.dispatch(payCash(5000))).toBeNull();
  expect(selectCheckoutBlock(register.store.getState())).toBe('order_limit');
});

it('names the category and its limit', () => {
  register.addTickets(1, 'reduced');
  register.addTickets(2);

  expect(selectOrderLimitViolation(register.store.getState())).toMatchObject({
    categoryName: 'Adult',
    limitCount: 3,
  });
});

it('accepts the payment of 3 tickets with a minimum of 3', async () => {
  register.addTickets(3);

  expect(await register.store.dispatch(payCash(5000))).not.toBeNull();
});
