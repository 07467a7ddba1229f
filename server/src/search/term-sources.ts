/** Selects orders by name or e-mail address from `search_terms`, with the index that suits the query. */
import { type RawBuilder, sql } from 'kysely';
import { WORD_CHARACTERS } from '@/domain/search-words';
import type { Database } from '../database/schema';

/** As in the column `stem`. */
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

/** The stems of all terms that start with `prefix`, which has at least `STEM_LENGTH - 1` letters. */
function listStems(prefix: string): RawBuilder<string>[] {
  const suffixes = prefix.length < STEM_LENGTH ? ['', ...WORD_CHARACTERS] : [''];
  return suffixes.map((suffix) => sql`left(${prefix + suffix}, ${STEM_LENGTH})`);
}

/** Index conditions that together cover the terms of all matching names. */
async function buildTermConditions(
  database: Database,
  organisationId: string,
  words: readonly string[],
  isPrefix: boolean,
): Promise<RawBuilder<boolean>[]> {
  const [longestWord] = words;
  if (longestWord === undefined) return [];
  const minPrefixLength = isPrefix ? STEM_LENGTH - 1 : STEM_LENGTH;
  if (longestWord.length < minPrefixLength) return [sql`stem = ${longestWord}`];

  const prefixes = words
    .filter((word) => word.length >= Math.min(longestWord.length, STEM_LENGTH))
    .slice(0, MAX_COUNTED_WORDS);
  const rarestWord = await findRarestWord(database, organisationId, prefixes);
  if (rarestWord) return [matchPrefix('term', rarestWord)];
  return listStems(longestWord).map((stem) => sql`stem = ${stem}`);
}

/**
 * Matches a name that has a word starting with each of `words`, which are sorted longest first.
 * Without `isPrefix`, a longest word of two letters has to match a whole term.
 */
export async function selectByWords(
  database: Database,
  organisationId: string,
  words: readonly string[],
  isPrefix: boolean,
): Promise<MatchSource[]> {
  const wordConditions = words.map((word) => sql`strpos(words, ${` ${word}`}) > 0`);
  const termConditions = await buildTermConditions(database, organisationId, words, isPrefix);
  return termConditions.map(
    (termCondition) => sql`
      select order_id, ordered_at from search_terms
      where organisation_id = ${organisationId}
        and ${sql.join([termCondition, ...wordConditions], sql` and `)}`,
  );
}
