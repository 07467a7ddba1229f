/** The table is the server's own list of routes, so a new route is tested without an edit here. */
import { randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import { findCatalogueItem } from '@/dev/seed/orders';
import { seedOrganisation } from '@/dev/seed/organisation';
import { createCashierEndpoint, updateCashierEndpoint } from '@/domain/api/administration';
import { getAcceptedRights } from '@/domain/api/endpoint';
import { RIGHTS } from '@/domain/rights';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { createIsolationProbe, type IsolationProbe } from './isolation-probe';
import { readIdsByTable, readRowsWithIds, seedTradingDay } from './organisation-data';
import {
  type DeclaredRoute,
  ENDPOINTS,
  getRouteName,
  listRegisteredRoutes,
} from './registered-routes';

let backend: TestBackend;
let routes: DeclaredRoute[];
let foreignIdsByTable: string[][];
let foreignRows: string[];
let device: ApiDevice;
let probe: IsolationProbe;

beforeAll(async () => {
  backend = await startTestBackend();
  routes = await listRegisteredRoutes(backend.context);
  await seedTradingDay(backend);
  foreignIdsByTable = await readIdsByTable(backend);

  const login = { email: 'studio@example.org', password: 'correct password' };
  const organisation = await seedOrganisation(backend, { login });
  const item = findCatalogueItem(await organisation.syncCatalogue());
  device = await organisation.signInDevice();
  probe = createIsolationProbe({ device, item }, foreignIdsByTable);
  // From here on, only requests change the database.
  await backend.context.backgroundWork.stop();
  foreignRows = await readRowsWithIds(backend, foreignIdsByTable.flat());
});
afterAll(() => backend.stop());

/** Access is checked before the request is parsed, so it needs no body. */
async function requestStatus({ method, path }: DeclaredRoute, token?: string): Promise<number> {
  const url = backend.serverUrl + path.replace(/:\w+/g, randomUUID());
  const response = await fetch(url, {
    method,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
  await response.arrayBuffer();
  return response.status;
}

/** Returns the names of the routes that answer with another status than `expectedStatus`. */
async function findDeviations(
  testedRoutes: DeclaredRoute[],
  expectedStatus: number,
  getToken: (route: DeclaredRoute) => Promise<string> | string | undefined,
): Promise<string[]> {
  expect(testedRoutes).not.toHaveLength(0);
  const deviations = [];
  for (const route of testedRoutes) {
    const status = await requestStatus(route, await getToken(route));
    if (status !== expectedStatus) deviations.push(`${getRouteName(route)}: ${status}`);
  }
  return deviations;
}

function listRouteNames(access: string): string[] {
  return routes
    .filter((route) => route.access === access)
    .map(getRouteName)
    .sort();
}

describe('tokens and rights', () => {
  it('has only these routes without a token', () => {
    expect(listRouteNames('public')).toEqual([
      'GET /accounting/callback',
      'GET /advisor/:token',
      'GET /advisor/:token/closings',
      'GET /advisor/:token/closings/:id',
      'GET /advisor/:token/files/:id',
      'GET /downloads/:organisationId/:fileId/:expiresAtMs/:signature',
      'GET /fonts/inter/:weight',
      'GET /health',
      'GET /ready',
      'POST /auth/login',
    ]);
  });

  it('has only these routes without a cashier', () => {
    expect(listRouteNames('device')).toEqual([
      'GET /availability',
      'GET /card-settings',
      'GET /printers',
      'GET /session',
      'POST /auth/first-manager',
      'POST /auth/logout',
      'POST /auth/pin',
      'POST /buyer-data-erasures/search',
    ]);
  });

  it.each([
    ['no token', undefined],
    ['an unknown token', 'unknown'],
  ])('returns 401 for %s on every other route', async (_description, token) => {
    const protectedRoutes = routes.filter(({ access }) => access !== 'public');
    expect(await findDeviations(protectedRoutes, 401, () => token)).toEqual([]);
  });

  it('returns 403 for a device token on every route that needs a cashier', async () => {
    const cashierRoutes = routes.filter(({ access }) => access !== 'public' && access !== 'device');
    expect(await findDeviations(cashierRoutes, 403, () => device.deviceToken)).toEqual([]);
  });

  it("returns 403 on every route for a cashier with all rights but the route's", async () => {
    const cashier = { id: randomUUID(), name: 'Tester', pin: '1234', rights: [] };
    await device.call(createCashierEndpoint, { body: cashier });
    const { token } = await device.signInCashier(cashier);
    const routesWithRight = routes.filter(({ access }) => getAcceptedRights(access).length > 0);

    const deviations = await findDeviations(routesWithRight, 403, async ({ access }) => {
      const rights = RIGHTS.filter((right) => !getAcceptedRights(access).includes(right));
      await device.call(updateCashierEndpoint, { params: { id: cashier.id }, body: { rights } });
      return token;
    });

    expect(deviations).toEqual([]);
  });
});

describe("another organisation's ids", () => {
  const protectedEndpoints = ENDPOINTS.filter(({ access }) => access !== 'public');

  it.each(protectedEndpoints)(
    'are refused by $method $path where unknown ids are',
    async (endpoint) => {
      expect(await probe.findReferenceFaults(endpoint)).toEqual([]);
    },
  );

  // These come last, because the caller's new records can then have ids of the foreign tables.
  it.each(protectedEndpoints)(
    'reveal nothing in the other id fields of $method $path',
    async (endpoint) => {
      expect(await probe.findFreeFieldFaults(endpoint)).toEqual([]);
    },
  );

  it('have changed none of its rows', async () => {
    const rows = new Set(await readRowsWithIds(backend, foreignIdsByTable.flat()));
    expect(foreignRows).not.toHaveLength(0);
    expect(foreignRows.filter((row) => !rows.has(row))).toEqual([]);
  });
});
