import { CURSOR_SEPARATOR, type OrderPage } from '@/domain/api/order-search';
import type { Language } from '@/domain/language';
import type { Database } from '../database/schema';
import type { Principal } from '../http/principal';
import { findMatches, findRegisterSales, type Match, type MatchWindow } from './find-matches';
import { parseQuery } from './parse-query';
import { loadOrderSummaries } from './summaries';

const PAGE_SIZE = 30;
// An order can match several times, and removing duplicates in SQL would sort every match.
const MATCH_LIMIT = 4 * PAGE_SIZE;

function parseCursor(cursor: string | undefined): MatchWindow['after'] {
  const [orderedAt, orderId] = cursor?.split(CURSOR_SEPARATOR) ?? [];
  return orderedAt && orderId ? { orderedAt, orderId } : null;
}

async function findPageMatches(
  database: Database,
  { organisationId, binding }: Principal,
  queryText: string,
  window: MatchWindow,
): Promise<Match[]> {
  if (queryText !== '') return findMatches(database, organisationId, parseQuery(queryText), window);
  return binding ? findRegisterSales(database, binding.registerId, window) : [];
}

export async function searchOrders(
  database: Database,
  principal: Principal,
  { q, cursor, language }: { q: string; cursor?: string; language: Language },
): Promise<OrderPage> {
  const window = { after: parseCursor(cursor), limit: MATCH_LIMIT };
  const matches = await findPageMatches(database, principal, q, window);
  const orderIds = [...new Set(matches.map(({ orderId }) => orderId))];
  const pageIds = orderIds.slice(0, PAGE_SIZE);
  const lastMatch = matches.find(({ orderId }) => orderId === pageIds.at(-1));
  const hasNextPage = orderIds.length > PAGE_SIZE || matches.length === MATCH_LIMIT;
  return {
    orders: await loadOrderSummaries(database, principal.organisationId, pageIds, language),
    nextCursor:
      hasNextPage && lastMatch ? lastMatch.cursorTime + CURSOR_SEPARATOR + lastMatch.orderId : null,
  };
}
