import { setTimeout as sleep } from 'node:timers/promises';
import { type Dispatcher, request } from 'undici';
import { z } from 'zod';
import { createRefusalError, ShopError } from './errors';

const DEFAULT_TIMEOUT_MS = 5000;
const DEFAULT_RETRY_AFTER_MS = 5000;

export interface ShopConnection {
  /** Such as `https://tickets.example.org`, without `/api/v1`. */
  baseUrl: string;
  organizerSlug: string;
  token: string;
  /** The identifier of the box office's sales channel, such as `api.boxoffice`. */
  salesChannel: string;
}

export interface ShopTransportOptions {
  dispatcher: Dispatcher;
  /** Shared by the clients of one organisation, so that none sends before `Retry-After` is over. */
  rateLimit: { blockedUntilMs: number };
  timeoutMs?: number;
  /** If set, a rate-limited request waits and repeats until this aborts. If not, it throws. */
  rateLimitWaitSignal?: AbortSignal;
}

export type ShopQuery = Record<string, string | number | boolean | undefined>;

export interface ShopRequest<Body> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Relative to the organiser, with a trailing slash. */
  path: string;
  query?: ShopQuery;
  body?: unknown;
  idempotencyKey?: string;
  responseSchema: z.ZodType<Body>;
  /** Error statuses whose body is a result if it matches `responseSchema`. */
  resultStatuses?: number[];
}

export interface ShopPage<Item> {
  items: Item[];
  /** The shop's clock at the first page, for the next `modified_since`. */
  generatedAt: string | null;
}

export interface ShopTransport {
  send<Body>(shopRequest: ShopRequest<Body>): Promise<Body>;
  readPages<Item>(
    path: string,
    itemSchema: z.ZodType<Item>,
    query?: ShopQuery,
  ): AsyncGenerator<ShopPage<Item>>;
  readAll<Item>(path: string, itemSchema: z.ZodType<Item>, query?: ShopQuery): Promise<Item[]>;
}

interface Reply {
  status: number;
  headers: Dispatcher.ResponseData['headers'];
  body: unknown;
}

function getRetryAfterMs({ headers }: Reply): number {
  const seconds = Number(headers['retry-after']);
  return Number.isFinite(seconds) ? seconds * 1000 : DEFAULT_RETRY_AFTER_MS;
}

function parseReply<Body>(shopRequest: ShopRequest<Body>, reply: Reply): Body {
  const { method, path, responseSchema, resultStatuses = [] } = shopRequest;
  const { status } = reply;
  const message = `${method} ${path} returned status ${status}`;
  if (status < 300 || resultStatuses.includes(status)) {
    const result = responseSchema.safeParse(reply.body);
    if (result.success) return result.data;
    const field = result.error.issues[0]?.path.join('.');
    if (status < 300) {
      const details = { isReplyInvalid: true };
      throw new ShopError('unreachable', `${message} with invalid field "${field}"`, details);
    }
  }
  if (status === 400) throw createRefusalError(`${method} ${path}`, reply.body);
  if (status === 401 || status === 403) throw new ShopError('unauthorized', message);
  if (status === 404 && reply.body === null) {
    throw new ShopError('unreachable', `${message} without JSON`, { isRouteMissing: true });
  }
  if (status === 404) throw new ShopError('not_found', message);
  if (status === 409)
    throw new ShopError('busy', message, { retryAfterMs: getRetryAfterMs(reply) });
  throw new ShopError('unreachable', message);
}

export function createShopTransport(
  connection: ShopConnection,
  options: ShopTransportOptions,
): ShopTransport {
  const { dispatcher, rateLimit, rateLimitWaitSignal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const organizerUrl = `${connection.baseUrl}/api/v1/organizers/${encodeURIComponent(connection.organizerSlug)}/`;

  async function sendOnce(shopRequest: ShopRequest<unknown>): Promise<Reply> {
    const { method, path, query = {}, body, idempotencyKey } = shopRequest;
    const url = new URL(path, organizerUrl);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    // `AbortSignal.timeout` would keep its timer until the end of `timeoutMs`.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    try {
      const response = await request(url, {
        dispatcher,
        method,
        signal: timeout.signal,
        body: body === undefined ? undefined : JSON.stringify(body),
        headers: {
          authorization: `Token ${connection.token}`,
          accept: 'application/json',
          // Refusals are classified by their English text.
          'accept-language': 'en',
          'content-type': 'application/json',
          'x-idempotency-key': idempotencyKey,
        },
      });
      const text = await response.body.text();
      const isJson = text !== '' && response.headers['content-type']?.includes('json');
      const { statusCode: status, headers } = response;
      return { status, headers, body: isJson ? JSON.parse(text) : null };
    } catch (error) {
      // The message of a SyntaxError quotes the reply, which can hold buyer data.
      const { code, name } = error as Error & { code?: unknown };
      const reason = typeof code === 'string' ? code : name;
      const outcome = timeout.signal.aborted
        ? `timed out after ${timeoutMs} ms`
        : `failed: ${reason}`;
      throw new ShopError('unreachable', `${method} ${path} ${outcome}`);
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendWithinRateLimit(shopRequest: ShopRequest<unknown>): Promise<Reply> {
    for (;;) {
      const retryAfterMs = rateLimit.blockedUntilMs - Date.now();
      if (retryAfterMs <= 0) {
        const reply = await sendOnce(shopRequest);
        if (reply.status !== 429) return reply;
        rateLimit.blockedUntilMs = Date.now() + Math.max(1000, getRetryAfterMs(reply));
      } else if (rateLimitWaitSignal) {
        await sleep(retryAfterMs, undefined, { signal: rateLimitWaitSignal });
      } else {
        const message = `The shop's rate limit blocks requests for ${retryAfterMs} ms`;
        throw new ShopError('busy', message, { retryAfterMs });
      }
    }
  }

  async function* readPages<Item>(
    path: string,
    itemSchema: z.ZodType<Item>,
    query: ShopQuery = {},
  ): AsyncGenerator<ShopPage<Item>> {
    const responseSchema = z.object({ next: z.string().nullable(), results: z.array(itemSchema) });
    let generatedAt: string | null = null;
    // `next` is not followed: the token must not go to an address that the reply chooses.
    for (let page = 1, hasNext = true; hasNext; page += 1) {
      rateLimitWaitSignal?.throwIfAborted();
      const pageRequest = {
        method: 'GET',
        path,
        query: { ...query, page },
        responseSchema,
      } as const;
      const reply = await sendWithinRateLimit(pageRequest);
      const { next, results } = parseReply(pageRequest, reply);
      generatedAt ??= reply.headers['x-page-generated']?.toString() ?? null;
      hasNext = next !== null;
      yield { items: results, generatedAt };
    }
  }

  return {
    readPages,
    async send(shopRequest) {
      return parseReply(shopRequest, await sendWithinRateLimit(shopRequest));
    },
    async readAll(path, itemSchema, query) {
      const items = [];
      for await (const page of readPages(path, itemSchema, query)) items.push(...page.items);
      return items;
    },
  };
}

export function getEventPath(eventSlug: string): string {
  return `events/${encodeURIComponent(eventSlug)}/`;
}
