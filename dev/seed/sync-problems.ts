/** Creates what Sync status lists for a manager, the way it arises in operation. */
import { payCash } from '@/core/checkout/commit-payment';
import { healthCheckRequested } from '@/core/connection/slice';
import { selectWaitingCount } from '@/core/outbox/selectors';
import { signInCashier } from '@/core/session/cashier-sign-in';
import { waitForState } from '@/core/wait-for-state';
import type { NodeStore } from '@/dev/backend/node-store';
import type { SeededBackend } from '@/dev/browser/open-app';
import { updateCashierEndpoint } from '@/domain/api/administration';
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

/** An open order of €12.50, a sale of €11.00 at an old price, and one of €37.50 that the shop refuses. */
export async function seedOrdersForReview({ organisation, shop }: SeededBackend): Promise<void> {
  const device = await organisation.signInDevice();
  const item = findCatalogueItem(await organisation.syncCatalogue());
  await device.call(submitOrderEndpoint, { body: buildOrder(item, 1) });

  const repricedOrder = buildOrder(item, [{ priceCents: 1100 }]);
  const refusedOrder = buildOrder(item, 3);
  shop.refuseNextOrder();
  for (const order of [refusedOrder, repricedOrder]) {
    await device.call(submitOrderEndpoint, { body: buildPaidOrder(device, order) });
  }
}
