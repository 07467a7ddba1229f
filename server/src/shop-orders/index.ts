import type { ServerFeature } from '../feature';
import { sweepShopOrders } from './sweep';

export const shopOrdersFeature: ServerFeature = {
  intervals: [{ name: 'shop-orders', intervalMs: 1000, run: sweepShopOrders }],
};
