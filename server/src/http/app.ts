import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { type Endpoint, getAcceptedRights } from '@/domain/api/endpoint';
import { ApiError, errorResponseSchema } from '@/domain/api/errors';
import { MAX_REQUEST_BYTES } from '@/domain/limits';
import type { ServerContext } from '../context';
import type { ServerFeature } from '../feature';
import { registerAccessControl } from './access-control';
import { handleError } from './error-handler';
import type { Route, RouteRequest } from './route';

const COMPRESSION_THRESHOLD_BYTES = 4096;

function registerRoute(app: FastifyInstance, context: ServerContext, route: Route): void {
  const { method, path, access, params, query, body, response } = route.endpoint;
  app.route({
    method,
    url: path,
    config: { access },
    schema: {
      description: `Access: ${getAcceptedRights(access).join(' or ') || access}`,
      security: access === 'public' ? [] : [{ bearerToken: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { 200: response, default: errorResponseSchema },
    },
    handler: (request) =>
      route.handle({
        context,
        principal: request.principal,
        clientIp: request.ip,
        params: request.params,
        query: request.query,
        body: request.body,
      } as RouteRequest<Endpoint>),
  });
}

export async function buildApp(
  context: ServerContext,
  features: ServerFeature[],
): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    bodyLimit: MAX_REQUEST_BYTES,
    trustProxy: (_address, hopIndex) => hopIndex < context.config.TRUSTED_PROXY_COUNT,
    frameworkErrors: handleError,
    routerOptions: { maxParamLength: 500 },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route has this path`);
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Foyer API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  registerAccessControl(app, context);

  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
  for (const feature of features) {
    feature.routes?.forEach((route) => registerRoute(app, context, route));
    feature.streamRoutes?.(app, context);
  }
  return app;
}
