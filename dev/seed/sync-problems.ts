/** Creates what Sync status lists for a manager, the way it arises in operation. */
import { setTimeout as delay } from 'node:timers/promises';
import { payCash } from '@/core/checkout/commit-payment';
import { healthCheckRequested } from '@/core/connection/slice';
import { selectWaitingCount } from '@/core/outbox/selectors';
import { signInCashier } from '@/core/session/cashier-sign-in';
import { waitForState } from '@/core/wait-for-state';
import type { NodeStore } from '@/dev/backend/node-store';
import type { SeededBackend } from '@/dev/browser/open-app';
import { EVENT_SLUGS } from '@/dev/simulators/shop/venue/events';
import { updateCashierEndpoint } from '@/domain/api/administration';
import { getOrderReviewEndpoint } from '@/domain/api/order-review';
import { submitOrderEndpoint } from '@/domain/api/orders';
import { fillCart } from './cart';
import { buildOrder, buildPaidOrder, findCatalogueItem } from './orders';

/** Jonas sells offline and loses the right to sell before the replay. The manager signs in. */
export async function seedRejectedSale(backend: SeededBackend, store: NodeStore): Promise<void> {
  const { cashier, manager } = backend.organisation.cashiers;
  const managerDevice = await backend.organisation.signInDevice();
  const params = { id: cashier.id };
  await fillCart(store, 2);
  await store.dispatch(signInCashier({ cashierId: cashier.id, pin: cashier.pin }));
  backend.gateway.setNetworkState('refused');
  await store.dispatch(payCash(2500));
  await managerDevice.call(updateCashierEndpoint, { params, body: { rights: [] } });

  backend.gateway.setNetworkState('connected');
  store.dispatch(healthCheckRequested());
  await store.dispatch(waitForState((state) => selectWaitingCount(state) === 0));
  await managerDevice.call(updateCashierEndpoint, { params, body: { rights: cashier.rights } });
  await store.dispatch(signInCashier({ cashierId: manager.id, pin: manager.pin }));
}

/** An open order of €12.50, a sale of €11.00 at an old price, and one of €29.00 that the shop refused. */
export async function seedOrdersForReview({ organisation, shop }: SeededBackend): Promise<void> {
  const device = await organisation.signInDevice();
  const catalogue = await organisation.syncCatalogue();
  const adultItem = findCatalogueItem(catalogue);
  const repricedOrder = buildOrder(adultItem, [{ priceCents: 1100 }]);
  await device.call(submitOrderEndpoint, { body: buildOrder(adultItem, 1) });
  await device.call(submitOrderEndpoint, { body: buildPaidOrder(device, repricedOrder) });

  const familyOrder = buildOrder(findCatalogueItem(catalogue, { categoryName: 'Family' }), 1);
  const shopItem = shop.listItems(EVENT_SLUGS.museum).find(({ name }) => name.en === 'Family');
  if (!shopItem) throw new Error('The museum has no item "Family"');
  shop.updateItem(EVENT_SLUGS.museum, shopItem.id, { active: false });
  await device.call(submitOrderEndpoint, { body: buildPaidOrder(device, familyOrder) });
  while ((await device.call(getOrderReviewEndpoint, {})).waitingForShopCount > 0) await delay(50);
  shop.updateItem(EVENT_SLUGS.museum, shopItem.id, { active: true });
}
