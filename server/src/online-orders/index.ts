import type { ServerFeature } from '../feature';
import { createShopSyncInterval } from '../shop/sync-runs';
import { orderFeedSync } from './import-orders';

export const onlineOrdersFeature: ServerFeature = {
  intervals: [createShopSyncInterval(orderFeedSync)],
};
