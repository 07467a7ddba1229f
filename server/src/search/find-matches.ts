/** Finds the ids of matching orders. Each reading of a query is one range scan of an index. */
import { sql } from 'kysely';
import { formatOrderNumber } from '@/domain/order';
import type { TypedOrderNumber } from '@/domain/order-number';
import type { Database } from '../database/schema';
import type { ParsedQuery } from './parse-query';
import { matchPrefix, type MatchSource, selectByWords } from './term-sources';

export interface Match {
  orderId: string;
  /** The order's time with microseconds, which a Date would lose. */
  cursorTime: string;
}

export interface MatchWindow {
  /** Only matches that sort after this one are returned. */
  after: Match | null;
  limit: number;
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
  // Each source is limited on its own, so that one in index order can stop early.
  const limitedSources = sources.map(
    (source) => sql`(
      select * from (${source}) as source
      ${after ? sql`where (ordered_at, order_id) < (${after.cursorTime}, ${after.orderId})` : sql``}
      order by ordered_at desc, order_id desc limit ${limit}
    )`,
  );
  const { rows } = await sql<Match>`
    select order_id,
      to_char(ordered_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"') as cursor_time
    from (${sql.join(limitedSources, sql` union all `)}) as matches
    order by ordered_at desc, order_id desc limit ${limit}`.execute(database);
  return rows;
}

/** Newest first. An order occurs once for each of its matching terms or tickets. */
export async function findMatches(
  database: Database,
  organisationId: string,
  {
    nameWords,
    isNamePrefix,
    emailPrefix,
    orderNumber,
    reversalNumber,
    shopCode,
    ticketCodePrefixes,
  }: ParsedQuery,
  window: MatchWindow,
): Promise<Match[]> {
  const sources = [
    ...(await selectByWords(database, organisationId, nameWords, isNamePrefix)),
    ...(await selectByWords(database, organisationId, emailPrefix ? [emailPrefix] : [], true)),
    ...ticketCodePrefixes.map((codePrefix) => selectByTicketCode(organisationId, codePrefix)),
  ];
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
