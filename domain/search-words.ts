/** Stored names and typed queries pass through the same functions, so spelling variants compare equal. */
import { transliterate } from 'transliteration';

const MAX_WORD_LENGTH = 40;
const APOSTROPHES = /['’`´ʼ]/g;
// "%" and "_" stay part of a word: they are neither wildcards nor separators.
export const WORD_CHARACTERS = 'abcdefghijklmnopqrstuvwxyz0123456789%_';
const WORD_SEPARATORS = new RegExp(`[^${WORD_CHARACTERS}]+`);

/** "Müller", "Mueller" and "MULLER" all become "muller"; "Strauß" becomes "strauss". */
function foldSpelling(text: string): string {
  return transliterate(text.normalize('NFC'))
    .toLowerCase()
    .replace(/([aou])e+/g, '$1');
}

function splitWords(text: string): string[] {
  return foldSpelling(text)
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '')
    .map((word) => word.slice(0, MAX_WORD_LENGTH));
}

export function getQueryWords(query: string): string[] {
  return [...new Set(splitWords(query.replace(APOSTROPHES, '')))];
}

/** "O'Brien" yields "obrien", "o" and "brien". */
export function getNameWords(name: string): string[] {
  return [...new Set([...getQueryWords(name), ...splitWords(name)])];
}

/** Whether each word of `query` starts a word of `name`. */
export function matchesName(name: string, query: string): boolean {
  const nameWords = getNameWords(name);
  const queryWords = getQueryWords(query);
  return (
    queryWords.length > 0 &&
    queryWords.every((queryWord) => nameWords.some((word) => word.startsWith(queryWord)))
  );
}

/** The leading "@" keeps addresses out of the range of name words. */
export function getEmailTerm(email: string): string {
  return `@${email.normalize('NFC').replace(/\s/g, '').toLowerCase()}`;
}
