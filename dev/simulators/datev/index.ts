/** DATEV's sign-in and its two import services. Each host name is the first part of a path. */
import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import fastify from 'fastify';
import { registerDxsoRoutes } from './dxso-routes';
import { registerExtfRoutes } from './extf-routes';
import { requireScope } from './http';
import { registerOauthRoutes } from './oauth-routes';
import { createState, DATEV_APP, type DatevFaults, type DatevImport } from './state';

export interface DatevSimulator {
  /** The server's environment variables for this simulator. */
  settings: Record<string, string>;
  listImports(): DatevImport[];
  setFaults(faults: Partial<DatevFaults>): void;
  clearFaults(): void;
  revokeRefreshTokens(): void;
  stop(): Promise<void>;
}

export async function startDatevSimulator({ port = 0 } = {}): Promise<DatevSimulator> {
  const state = createState();
  const app = fastify({ forceCloseConnections: true });
  await app.register(formbody);
  await app.register(multipart);
  app.addHook('onRequest', async (_request, reply) => {
    if (state.faults.isUnavailable) return reply.status(503).send({ title: 'Service Unavailable' });
  });

  registerOauthRoutes(app, state);
  await app.register(async (clients) => {
    requireScope(clients, state, 'datev:accounting:clients');
    clients.get('/accounting-clients.api.datev.de/platform/v2/clients/:clientId', () => ({
      services: state.faults.isServiceMissing ? [] : [{ name: 'Buchungsdatenservice' }],
    }));
  });
  await app.register(async (extf) => registerExtfRoutes(extf, state), {
    prefix: '/accounting-extf-files.api.datev.de/platform/v3/clients/:clientId/extf-files',
  });
  await app.register(async (dxso) => registerDxsoRoutes(dxso, state), {
    prefix: '/accounting-dxso-jobs.api.datev.de/platform/v2/clients/:clientId',
  });

  return {
    settings: {
      DATEV_PROXY_URL: await app.listen({ host: '127.0.0.1', port }),
      DATEV_CLIENT_ID: DATEV_APP.clientId,
      DATEV_CLIENT_SECRET: DATEV_APP.clientSecret,
    },
    listImports: () => [...state.imports],
    setFaults: (faults) => void Object.assign(state.faults, faults),
    clearFaults: () => void Object.assign(state.faults, createState().faults),
    revokeRefreshTokens: () => state.refreshTokens.clear(),
    stop: () => app.close(),
  };
}
