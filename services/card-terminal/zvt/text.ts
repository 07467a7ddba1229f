import CodepageEncoder from '@point-of-sale/codepage-encoder';
import { maskCardNumbers } from '@/domain/card-terminal';

const UTF8_CHARACTER_SET = 0xfe;

function getCodePageName(characterSet: number | undefined): 'cp437' | 'iso8859-1' | 'iso8859-2' {
  if (characterSet === 0x01) return 'iso8859-1';
  return characterSet === 0x02 ? 'iso8859-2' : 'cp437';
}

/** `characterSet` is the value of TLV tag 14. Card numbers in the text are masked. */
export function decodeText(bytes: Uint8Array, characterSet?: number): string {
  const printableBytes = bytes.filter((byte) => byte >= 0x20);
  if (characterSet === UTF8_CHARACTER_SET) {
    return maskCardNumbers(new TextDecoder().decode(printableBytes));
  }
  const codePoints = CodepageEncoder.getCodepoints(getCodePageName(characterSet), true);
  const characters = Array.from(printableBytes, (byte) =>
    String.fromCodePoint(codePoints[byte] ?? 0x20),
  );
  return maskCardNumbers(characters.join(''));
}
