import type { FastifyInstance, FastifyRequest } from 'fastify';
import { type Access, getAcceptedRights } from '@/domain/api/endpoint';
import { ApiError } from '@/domain/api/errors';
import { authenticateToken } from '../accounts/authenticate';
import type { ServerContext } from '../context';
import type { Principal } from './principal';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    principal: Principal | null;
  }
}

async function authorizeRequest(
  context: ServerContext,
  request: FastifyRequest,
  access: Access,
): Promise<Principal> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthenticated', 'The Authorization header has no bearer token');
  const principal = await authenticateToken(context, token);
  if (access === 'device') return principal;

  const { cashier } = principal;
  if (!cashier) throw new ApiError('forbidden', 'This route needs a cashier token');
  const acceptedRights = getAcceptedRights(access);
  if (access !== 'cashier' && !acceptedRights.some((right) => cashier.rights.includes(right))) {
    throw new ApiError('forbidden', `This route needs the right ${acceptedRights.join(' or ')}`);
  }
  return principal;
}

/** Checks each route's `config.access` before its body is read. A route without one fails start-up. */
export function registerAccessControl(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest('principal', null);
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`Route ${method} ${url} does not declare config.access`);
  });
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access && access !== 'public') {
      request.principal = await authorizeRequest(context, request, access);
    }
  });
}
