/** Selects orders by name or e-mail address from `search_terms`, with the index that suits the query. */
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/schema';

/** As in the column `stem`. A shorter word has to match a whole term. */
const STEM_LENGTH = 3;
/** Up to this many matches are cheap to read and sort. */
const MAX_RARE_MATCH_COUNT = 1000;
const MAX_COUNTED_WORDS = 3;
const LAST_CODE_POINT = '\u{10ffff}';

/** Selects `order_id` and `ordered_at`. */
export type MatchSource = RawBuilder<unknown>;

export function matchPrefix(column: string, prefix: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} between ${prefix} and ${prefix + LAST_CODE_POINT}`;
}

/** Returns null if each of `words` starts too many terms to read them all. */
async function findRarestWord(
  database: Database,
  organisationId: string,
  words: readonly string[],
): Promise<string | null> {
  if (words.length === 0) return null;
  // Sorting by term makes the planner use its index, also for a prefix that is very common.
  const { rows } = await sql<{ word: string }>`
    select word from unnest(${words}::text[]) as word, lateral (
      select count(*) as match_count from (
        select from search_terms
        where organisation_id = ${organisationId} and term between word and word || ${LAST_CODE_POINT}
        order by term limit ${MAX_RARE_MATCH_COUNT + 1}
      ) as matches
    ) as counts
    where match_count <= ${MAX_RARE_MATCH_COUNT}
    order by match_count limit 1`.execute(database);
  return rows[0]?.word ?? null;
}

/** Matches a name that has a word starting with each of `words`, which are sorted longest first. */
export async function selectByWords(
  database: Database,
  organisationId: string,
  words: readonly string[],
): Promise<MatchSource[]> {
  const [longestWord] = words;
  if (longestWord === undefined) return [];
  const prefixes = words.filter((word) => word.length >= STEM_LENGTH).slice(0, MAX_COUNTED_WORDS);
  const rarestWord = await findRarestWord(database, organisationId, prefixes);
  const conditions = [
    rarestWord ? matchPrefix('term', rarestWord) : sql`stem = left(${longestWord}, ${STEM_LENGTH})`,
    ...words.map((word) => sql`strpos(words, ${` ${word}`}) > 0`),
  ];
  return [
    sql`
      select order_id, ordered_at from search_terms
      where organisation_id = ${organisationId} and ${sql.join(conditions, sql` and `)}`,
  ];
}
