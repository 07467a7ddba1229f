import type { FastifyRequest } from 'fastify';
import { Refusal } from './state';

const MAX_PAGE_SIZE = 50;

export type ShopRequest = FastifyRequest<{
  Params: { organizer: string; event: string; id: string };
  Querystring: Record<string, string | undefined>;
}>;

/** `handle` returns the body or throws a `Refusal`. `path` is relative to the organiser. */
export interface ShopRoute {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  status?: number;
  handle(request: ShopRequest): unknown;
}

export function paginateItems<Item>(
  request: ShopRequest,
  items: readonly Item[],
  serialize: (item: Item) => unknown = (item) => item,
): unknown {
  const page = Number(request.query.page ?? 1);
  const pageSize = Math.min(Number(request.query.page_size ?? MAX_PAGE_SIZE), MAX_PAGE_SIZE);
  const pageCount = Math.max(1, Math.ceil(items.length / pageSize));
  if (!(page >= 1 && page <= pageCount)) throw new Refusal(404, { detail: 'Invalid page.' });

  function getPageUrl(otherPage: number): string | null {
    if (otherPage < 1 || otherPage > pageCount) return null;
    const url = new URL(request.url, `http://${request.host}`);
    url.searchParams.set('page', String(otherPage));
    return url.href;
  }

  return {
    count: items.length,
    next: getPageUrl(page + 1),
    previous: getPageUrl(page - 1),
    results: items.slice((page - 1) * pageSize, page * pageSize).map(serialize),
  };
}

/** Returns −Infinity if the request has no parameter `name`. */
export function readTimeParameter(request: ShopRequest, name: string): number {
  const text = request.query[name];
  if (text === undefined) return -Infinity;
  const timeMs = Date.parse(text);
  if (Number.isNaN(timeMs)) throw new Refusal(400, { [name]: ['Enter a valid date/time.'] });
  return timeMs;
}
