import fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Access, Endpoint } from '@/domain/api/endpoint';
import type { ServerContext } from '@/server/src/context';
import { FEATURES } from '@/server/src/features';

export type DeclaredRoute = Pick<Endpoint, 'method' | 'path' | 'access'>;

export const ENDPOINTS: Endpoint[] = FEATURES.flatMap(({ routes = [] }) =>
  routes.map(({ endpoint }) => endpoint),
);

export function getRouteName({ method, path }: DeclaredRoute): string {
  return `${method} ${path}`;
}

/** The endpoints of every feature, and its routes that answer with a page or a file. */
export async function listRegisteredRoutes(context: ServerContext): Promise<DeclaredRoute[]> {
  const routes: DeclaredRoute[] = [...ENDPOINTS];
  const app = fastify({ exposeHeadRoutes: false });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.addHook('onRoute', ({ method, url, config }) => {
    routes.push({
      method: method as Endpoint['method'],
      path: url,
      access: config?.access as Access,
    });
  });
  for (const feature of FEATURES) feature.streamRoutes?.(app, context);
  await app.ready();
  await app.close();
  return routes;
}
