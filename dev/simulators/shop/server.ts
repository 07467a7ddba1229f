/** What every route shares: authentication, idempotency keys and injected faults. */
import { setTimeout as sleep } from 'node:timers/promises';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { createBusyReply, type FaultState, logRequest, type Reply, takeNextFault } from './faults';
import type { ShopRequest, ShopRoute } from './http';
import { API_TOKEN, ORGANIZER_SLUG, Refusal } from './state';

const UNSTORED_STATUSES = [409, 429, 500, 503];

function executeRoute(route: ShopRoute, request: ShopRequest): Reply {
  try {
    if (request.headers.authorization !== `Token ${API_TOKEN}`) {
      throw new Refusal(401, { detail: 'Invalid token.' });
    }
    if (request.params.organizer !== ORGANIZER_SLUG) {
      throw new Refusal(403, { detail: 'You do not have permission to perform this action.' });
    }
    return { status: route.status ?? 200, body: JSON.stringify(route.handle(request)) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, body: JSON.stringify(error.body) };
  }
}

function sendReply(response: FastifyReply, { status, body, retryAfterSeconds }: Reply): void {
  if (retryAfterSeconds !== undefined) response.header('retry-after', retryAfterSeconds);
  response.status(status).type('application/json').send(body);
}

export function createServer(routes: readonly ShopRoute[], faults: FaultState): FastifyInstance {
  const app = Fastify({ forceCloseConnections: true });
  const repliesByKey = new Map<string, Reply | 'running'>();

  /** The stored reply is replayed whatever the path and the body of the repeated request. */
  async function executeOnce(request: ShopRequest, execute: () => Reply): Promise<Reply> {
    const key = request.method === 'GET' ? undefined : request.headers['x-idempotency-key'];
    if (typeof key === 'string') {
      const stored = repliesByKey.get(key);
      if (stored === 'running') {
        return createBusyReply(409, 'Concurrent request with idempotency key.', 5);
      }
      if (stored) return stored;
      repliesByKey.set(key, 'running');
    }
    if (faults.delayMs > 0) await sleep(faults.delayMs, undefined, { ref: false });
    const reply = execute();
    if (typeof key === 'string') {
      if (UNSTORED_STATUSES.includes(reply.status)) repliesByKey.delete(key);
      else repliesByKey.set(key, reply);
    }
    return reply;
  }

  /** Returns null to close the connection without a reply. */
  async function handleRequest(route: ShopRoute, request: ShopRequest): Promise<Reply | null> {
    const requestLine = `${request.method} ${request.url}`;
    logRequest(faults, requestLine);
    if (faults.isDown) return null;
    const waitSeconds = Math.ceil((faults.rateLimitedUntilMs - Date.now()) / 1000);
    if (waitSeconds > 0) return createBusyReply(429, 'Request was throttled.', waitSeconds);
    const fault = takeNextFault(faults, requestLine);
    const reply = await executeOnce(request, () => fault?.reply ?? executeRoute(route, request));
    return fault?.reply === null ? null : reply;
  }

  // The shop accepts an empty body with a JSON content type.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, String(body), done),
  );

  app.setNotFoundHandler((_request, response) =>
    response.status(404).type('text/html').send('<h1>Not found</h1>'),
  );

  for (const route of routes) {
    app.route({
      method: route.method,
      url: `/api/v1/organizers/:organizer/${route.path}`,
      async handler(request: ShopRequest, response) {
        response.header('x-page-generated', new Date().toISOString());
        const reply = await handleRequest(route, request);
        if (reply) sendReply(response, reply);
        else response.hijack().raw.destroy();
        return response;
      },
    });
  }
  return app;
}
