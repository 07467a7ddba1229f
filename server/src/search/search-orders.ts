import { CURSOR_SEPARATOR, type OrderPage } from '@/domain/api/order-search';
import type { Language } from '@/domain/language';
import type { Database } from '../database/schema';
import type { Principal } from '../http/principal';
import { findMatches, findRegisterSales, type Match, type MatchWindow } from './find-matches';
import { parseQuery } from './parse-query';
import { loadOrderSummaries } from './summaries';

const PAGE_SIZE = 30;
// An order can match several times, and removing duplicates in SQL would read every match.
const MATCH_LIMIT = 4 * PAGE_SIZE;

function parseCursor(cursor: string | undefined): Match | null {
  const [cursorTime, orderId] = cursor?.split(CURSOR_SEPARATOR) ?? [];
  return cursorTime && orderId ? { cursorTime, orderId } : null;
}

async function findMatchWindow(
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
  const matchesByOrderId = new Map<string, Match>();
  let after = parseCursor(cursor);
  // A second window is needed only if group orders have filled the first one.
  do {
    const matches = await findMatchWindow(database, principal, q, { after, limit: MATCH_LIMIT });
    matches.forEach((match) => matchesByOrderId.set(match.orderId, match));
    after = matches[MATCH_LIMIT - 1] ?? null;
  } while (after && matchesByOrderId.size <= PAGE_SIZE);

  const pageMatches = [...matchesByOrderId.values()].slice(0, PAGE_SIZE);
  const orderIds = pageMatches.map(({ orderId }) => orderId);
  const lastMatch = matchesByOrderId.size > PAGE_SIZE ? pageMatches.at(-1) : undefined;
  return {
    orders: await loadOrderSummaries(database, principal.organisationId, orderIds, language),
    nextCursor: lastMatch ? lastMatch.cursorTime + CURSOR_SEPARATOR + lastMatch.orderId : null,
  };
}
