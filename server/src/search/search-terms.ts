import { sql } from 'kysely';
import { getEmailTerm, getNameWords } from '@/domain/search-words';
import type { Database } from '../database/schema';

// An index row holds at most about 2,700 bytes.
const MAX_WORDS_LENGTH = 600;
const MAX_EMAIL_LENGTH = 254;

export interface SearchableOrder {
  organisationId: string;
  orderId: string;
  orderedAt: Date | string;
  names: readonly (string | null)[];
  emails: readonly (string | null)[];
}

function getDistinctTexts(texts: readonly (string | null)[]): string[] {
  return [...new Set(texts.filter((text) => text !== null))];
}

function buildTerms({ names, emails }: SearchableOrder): { term: string; words: string }[] {
  const nameTerms = getDistinctTexts(names).flatMap((name) => {
    const nameWords = getNameWords(name);
    const words = ` ${nameWords.join(' ')}`.slice(0, MAX_WORDS_LENGTH);
    return nameWords.map((term) => ({ term, words }));
  });
  const emailTerms = getDistinctTexts(emails)
    .map((email) => getEmailTerm(email).slice(0, MAX_EMAIL_LENGTH))
    .map((term) => ({ term, words: ` ${term}` }));
  return [...nameTerms, ...emailTerms];
}

/** Makes new orders findable by their names and e-mail addresses. */
export async function insertSearchTerms(
  database: Database,
  orders: readonly SearchableOrder[],
): Promise<void> {
  const rows = orders.flatMap((order) => {
    const { organisationId, orderId, orderedAt } = order;
    return buildTerms(order).map(({ term, words }) => ({
      organisation_id: organisationId,
      order_id: orderId,
      ordered_at: orderedAt,
      term,
      words,
    }));
  });
  if (rows.length === 0) return;
  // One JSON parameter, because a statement takes at most 65,535 parameters.
  await sql`
    insert into search_terms (organisation_id, order_id, ordered_at, term, words)
    select organisation_id, order_id, ordered_at, term, words
    from json_populate_recordset(null::search_terms, ${JSON.stringify(rows)})
  `.execute(database);
}

export async function deleteSearchTerms(
  database: Database,
  orderIds: readonly string[],
): Promise<void> {
  await sql`delete from search_terms where order_id = any(${orderIds})`.execute(database);
}

/** Call it in the transaction that has imported or changed these online orders. */
export async function indexOnlineOrders(
  database: Database,
  onlineOrderIds: readonly string[],
): Promise<void> {
  if (onlineOrderIds.length === 0) return;
  const { rows } = await sql<SearchableOrder>`
    select orders.organisation_id, orders.id as order_id, created_at as ordered_at,
      buyer_name || array_agg(holder_name) as names, buyer_email || array_agg(holder_email) as emails
    from online_orders orders left join online_tickets on online_order_id = orders.id
    where orders.id = any(${onlineOrderIds})
    group by orders.id`.execute(database);
  await deleteSearchTerms(database, onlineOrderIds);
  await insertSearchTerms(database, rows);
}
