/** An in-memory simulator of the part of pretix's REST API that the server uses. */
import type { ShopConnection } from '@/server/src/shop/transport';
import { createCatalogueRoutes } from './catalogue-routes';
import { createShopControls, type ShopControls } from './controls';
import { createFaultControls, createFaultState, type FaultControls } from './faults';
import { createOrderRoutes } from './order-routes';
import { createServer } from './server';
import { API_TOKEN, createState, ORGANIZER_SLUG, SALES_CHANNEL } from './state';
import { seedEvents } from './venue/events';
import { seedOnlineSales } from './venue/online-sales';

export { EVENT_SLUGS } from './venue/events';

export interface ShopSimulatorOptions {
  port?: number;
  /** `venue` has events and no orders; `busy-venue` adds online orders, holds and blocked seats. */
  seed?: 'empty' | 'venue' | 'busy-venue';
  /** False simulates pretix before 2027.1. */
  hasQuestionnaires?: boolean;
}

export interface ShopSimulator extends ShopControls, FaultControls {
  url: string;
  connection: ShopConnection;
  stop(): Promise<void>;
}

export async function startShopSimulator({
  port = 0,
  seed = 'venue',
  hasQuestionnaires = true,
}: ShopSimulatorOptions = {}): Promise<ShopSimulator> {
  const state = createState();
  const faults = createFaultState();
  const controls = createShopControls(state);
  if (seed !== 'empty') seedEvents(controls, Date.now());
  if (seed === 'busy-venue') seedOnlineSales(controls, Date.now());

  const routes = [...createCatalogueRoutes(state, hasQuestionnaires), ...createOrderRoutes(state)];
  const app = createServer(routes, faults);
  const url = await app.listen({ host: '127.0.0.1', port });
  return {
    ...controls,
    ...createFaultControls(faults),
    url,
    connection: {
      baseUrl: url,
      organizerSlug: ORGANIZER_SLUG,
      token: API_TOKEN,
      salesChannel: SALES_CHANNEL,
    },
    stop: () => app.close(),
  };
}
