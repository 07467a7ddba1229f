import {
  countCheckInsEndpoint,
  listEntranceEventsEndpoint,
  scanTicketEndpoint,
} from '@/domain/api/check-in';
import type { ServerFeature } from '../feature';
import { defineRoute } from '../http/route';
import { countCheckIns, listEntranceEvents } from './entrances';
import { scanTicket } from './scan-ticket';
import { PUSH_RETRY_MS, pushCheckIns } from './shop-check-in';

export const checkInFeature: ServerFeature = {
  routes: [
    defineRoute(listEntranceEventsEndpoint, async ({ context, principal }) => ({
      events: await listEntranceEvents(context.database, principal.organisationId),
    })),
    defineRoute(countCheckInsEndpoint, ({ context, principal, query }) =>
      countCheckIns(context.database, principal, query),
    ),
    defineRoute(scanTicketEndpoint, ({ context, principal, body }) =>
      scanTicket(context, principal.organisationId, body),
    ),
  ],
  intervals: [{ name: 'push-check-ins', intervalMs: PUSH_RETRY_MS, run: pushCheckIns }],
};
