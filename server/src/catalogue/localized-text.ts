import type { LocalizedText } from '@/domain/api/catalogue';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import type { ShopText } from '../shop/catalogue-schemas';

const MARKDOWN_LINK = /\[([^\]]*)\]\([^)]*\)/g;
const MARKUP = /<[^>]*>|[*`]+|^\s*#+/g;

function mapText(text: LocalizedText, transform: (value: string) => string): LocalizedText {
  return { en: transform(text.en), de: transform(text.de) };
}

/** Orders copy these texts and accept at most `MAX_TEXT_LENGTH` UTF-16 code units. */
function truncateText(value: string): string {
  return value
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

function getFirstLine(value: string): string {
  return value.trim().split(/[\r\n]/, 1)[0] ?? '';
}

function pickLanguages(text: ShopText): LocalizedText {
  const entries = Object.entries(typeof text === 'string' ? { en: text } : (text ?? {}))
    .filter((entry): entry is [string, string] => Boolean(entry[1]?.trim()))
    .sort(([first], [second]) => first.localeCompare(second));
  const find = (language: string): string | undefined =>
    entries.find(([locale]) => locale.split('-')[0] === language)?.[1];
  const fallback = find('en') ?? find('de') ?? entries[0]?.[1] ?? '';
  return { en: find('en') ?? fallback, de: find('de') ?? fallback };
}

/** Keeps the first line. `de` is preferred to `de-informal`; a missing language takes another. */
export function toLocalizedText(text: ShopText, fallback = ''): LocalizedText {
  return mapText(pickLanguages(text), (value) => truncateText(getFirstLine(value)) || fallback);
}

/** The shop's descriptions are Markdown with HTML. */
export function toPlainDescription(text: ShopText): LocalizedText {
  return mapText(pickLanguages(text), (value) =>
    truncateText(getFirstLine(value.replace(MARKDOWN_LINK, '$1').replace(MARKUP, ''))),
  );
}

export function joinNames(first: LocalizedText, second: LocalizedText): LocalizedText {
  return mapText(
    { en: `${first.en} · ${second.en}`, de: `${first.de} · ${second.de}` },
    truncateText,
  );
}
