/** Finds the ids of matching orders. Each reading of a query is one range scan of an index. */
import { type RawBuilder, sql } from 'kysely';
import { formatOrderNumber } from '@/domain/order';
import type { TypedOrderNumber } from '@/domain/order-number';
import type { Database } from '../database/schema';
import type { ParsedQuery } from './parse-query';

// A shorter prefix would cover too large a part of the index. Such a word must match whole.
const MIN_NAME_PREFIX_LENGTH = 3;
const LAST_CODE_POINT = '\u{10ffff}';

export interface Match {
  orderId: string;
  /** The order's time with microseconds, which a Date would lose. */
  cursorTime: string;
}

export interface MatchWindow {
  /** Only matches that sort after this one are returned. */
  after: { orderId: string; orderedAt: string } | null;
  limit: number;
}

/** Selects `order_id` and `ordered_at`. */
type MatchSource = RawBuilder<unknown>;

function matchPrefix(column: string, prefix: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} between ${prefix} and ${prefix + LAST_CODE_POINT}`;
}

function selectByTerm(organisationId: string, conditions: RawBuilder<boolean>[]): MatchSource {
  return sql`
    select order_id, ordered_at from search_terms
    where organisation_id = ${organisationId} and ${sql.join(conditions, sql` and `)}`;
}

function selectByName(
  organisationId: string,
  [longestWord, ...otherWords]: string[],
): MatchSource[] {
  if (longestWord === undefined) return [];
  return [
    selectByTerm(organisationId, [
      longestWord.length < MIN_NAME_PREFIX_LENGTH
        ? sql`term = ${longestWord}`
        : matchPrefix('term', longestWord),
      ...otherWords.map((word) => sql<boolean>`strpos(words, ${` ${word}`}) > 0`),
    ]),
  ];
}

function selectByOrderNumber(
  organisationId: string,
  { numberPrefix, recordNumber }: TypedOrderNumber,
): MatchSource {
  return sql`
    select id as order_id, paid_at as ordered_at from orders
    where organisation_id = ${organisationId} and record_number = ${recordNumber}
      ${numberPrefix ? sql`and number = ${formatOrderNumber(numberPrefix, recordNumber)}` : sql``}`;
}

function selectByReversalNumber(organisationId: string, reversalNumber: string): MatchSource {
  return sql`
    select order_id, paid_at as ordered_at from reversals join orders on orders.id = order_id
    where reversals.organisation_id = ${organisationId} and reversals.number = ${reversalNumber}`;
}

function selectByShopCode(organisationId: string, shopCode: string): MatchSource {
  return sql`
    select id as order_id, created_at as ordered_at from online_orders
    where organisation_id = ${organisationId} and code = ${shopCode}
    union all
    select id, paid_at from shop_orders join orders on orders.id = order_id
    where shop_orders.organisation_id = ${organisationId} and code = ${shopCode}`;
}

function selectByTicketCode(organisationId: string, codePrefix: string): MatchSource {
  return sql`
    select order_id, paid_at as ordered_at from tickets join orders on orders.id = order_id
    where organisation_id = ${organisationId} and ${matchPrefix('tickets.code', codePrefix)}
    union all
    select online_order_id, created_at
    from online_tickets join online_orders on online_orders.id = online_order_id
    where online_tickets.organisation_id = ${organisationId}
      and ${matchPrefix('online_tickets.code', codePrefix)}`;
}

async function findNewest(
  database: Database,
  sources: MatchSource[],
  { after, limit }: MatchWindow,
): Promise<Match[]> {
  if (sources.length === 0) return [];
  const { rows } = await sql<Match>`
    select order_id,
      to_char(ordered_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"') as cursor_time
    from (
      select * from (${sql.join(sources, sql` union all `)}) as matches
      ${after ? sql`where (ordered_at, order_id) < (${after.orderedAt}, ${after.orderId})` : sql``}
      order by ordered_at desc, order_id desc
      limit ${limit}
    ) as newest
    order by ordered_at desc, order_id desc`.execute(database);
  return rows;
}

/** Newest first. An order occurs once for each of its matching terms or tickets. */
export function findMatches(
  database: Database,
  organisationId: string,
  {
    nameWords,
    emailPrefix,
    orderNumber,
    reversalNumber,
    shopCode,
    ticketCodePrefixes,
  }: ParsedQuery,
  window: MatchWindow,
): Promise<Match[]> {
  const sources = [
    ...selectByName(organisationId, nameWords),
    ...ticketCodePrefixes.map((codePrefix) => selectByTicketCode(organisationId, codePrefix)),
  ];
  if (emailPrefix) sources.push(selectByTerm(organisationId, [matchPrefix('term', emailPrefix)]));
  if (orderNumber) sources.push(selectByOrderNumber(organisationId, orderNumber));
  if (reversalNumber) sources.push(selectByReversalNumber(organisationId, reversalNumber));
  if (shopCode) sources.push(selectByShopCode(organisationId, shopCode));
  return findNewest(database, sources, window);
}

export function findRegisterSales(
  database: Database,
  registerId: string,
  window: MatchWindow,
): Promise<Match[]> {
  const source = sql`
    select id as order_id, paid_at as ordered_at from orders where register_id = ${registerId}`;
  return findNewest(database, [source], window);
}
