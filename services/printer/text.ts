/**
 * The encoder does not sanitise. Windows code pages pass control characters through, and the CP8xx
 * pages encode symbols as control bytes: "←p022" would become ESC p and open the drawer.
 */
import CodepageEncoder, { type Codepage } from '@point-of-sale/codepage-encoder';
import { transliterate } from 'transliteration';

/** Western, Central European and Cyrillic. Epson, Xprinter and their clones number them alike. */
export const CODEPAGES: Codepage[] = ['windows1252', 'cp852', 'cp866'];

const REPLACEMENT_CHARACTER = '\ufffd';

/** Where the general transliteration would lose or distort the meaning. */
const SUBSTITUTIONS: Record<string, string> = {
  '−': '-',
  '•': '·',
  '§': 'Par.',
  '←': '<-',
  '→': '->',
};

function isControlByte(byte: number): boolean {
  return byte < 0x20 || byte === 0x7f;
}

/** The characters of `CODEPAGES` that none of them encodes as a control byte. */
function listPrintableCharacters(): Set<string> {
  const tables = CODEPAGES.map((codepage) =>
    CodepageEncoder.getCodepoints(codepage, true).map((point) => String.fromCodePoint(point)),
  );
  const characters = new Set(tables.flat());
  tables
    .flatMap((table) => table.filter((_character, byte) => isControlByte(byte)))
    .concat(REPLACEMENT_CHARACTER)
    .forEach((character) => characters.delete(character));
  return characters;
}

const PRINTABLE_CHARACTERS = listPrintableCharacters();

function sanitizeCharacter(character: string): string {
  if (PRINTABLE_CHARACTERS.has(character)) return character;
  return SUBSTITUTIONS[character] ?? transliterate(character).replace(/[^ -~]/g, '');
}

/**
 * Returns `text` as one line of characters that print as themselves. Line breaks become spaces,
 * other control characters are removed, and what the code pages lack is transliterated.
 */
export function sanitizePrintText(text: string): string {
  const visibleText = text
    .normalize('NFC')
    .replace(/\r\n|[\t-\r\u0085\u2028\u2029\p{Zs}]/gu, ' ')
    .replace(/[\p{Cc}\p{Cf}]/gu, '');
  return Array.from(visibleText, sanitizeCharacter).join('');
}
