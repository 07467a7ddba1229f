import {
  createGrantEndpoint,
  listAccessesEndpoint,
  listGrantsEndpoint,
  revokeGrantEndpoint,
} from '@/domain/api/advisor';
import type { ServerFeature } from '../feature';
import { defineRoute } from '../http/route';
import { listAccesses } from './access-log';
import { createGrant, getGrant, listGrants, revokeGrant } from './grants';
import { registerPageRoutes } from './page-routes';
import { sendGrantMailTask } from './send-task';

export const advisorFeature: ServerFeature = {
  routes: [
    defineRoute(createGrantEndpoint, ({ context, principal, body }) =>
      createGrant(context, principal, body),
    ),
    defineRoute(listGrantsEndpoint, async ({ context, principal }) => ({
      grants: await listGrants(context, principal.organisationId),
    })),
    defineRoute(revokeGrantEndpoint, ({ context, principal, params }) =>
      revokeGrant(context, principal, params.id),
    ),
    defineRoute(listAccessesEndpoint, async ({ context, principal, params, query }) => {
      const grant = await getGrant(context, principal.organisationId, params.id);
      return listAccesses(context.database, grant.id, query.beforeId);
    }),
  ],
  streamRoutes: registerPageRoutes,
  tasks: [sendGrantMailTask],
};
