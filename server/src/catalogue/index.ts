import { availabilityEndpoint, shopSyncStatusEndpoint } from '@/domain/api/catalogue';
import type { ServerFeature } from '../feature';
import { defineRoute } from '../http/route';
import { createShopSyncInterval } from '../shop/sync-runs';
import { getAvailability } from './availability';
import { openEventQuotaSync } from './refresh-quotas';
import { catalogueSync } from './sync-catalogue';
import { getShopSyncStatus } from './sync-status';

export const catalogueFeature: ServerFeature = {
  routes: [
    defineRoute(availabilityEndpoint, ({ context, principal, query }) =>
      getAvailability(context, principal.organisationId, query),
    ),
    defineRoute(shopSyncStatusEndpoint, ({ context, principal }) =>
      getShopSyncStatus(context.database, principal.organisationId),
    ),
  ],
  intervals: [catalogueSync, openEventQuotaSync].map(createShopSyncInterval),
};
