import CodepageEncoder from '@point-of-sale/codepage-encoder';
import fc from 'fast-check';
import { CODEPAGES, sanitizePrintText } from './text';

describe('sanitizePrintText', () => {
  it.each(['Größe 5 €', 'Łukasz', 'Şahin', 'Жанна', '„Faust“ – Teil 1', 'Really?'])(
    'keeps %s',
    (text) => {
      expect(sanitizePrintText(text)).toBe(text);
    },
  );

  it.each([
    ['Yılmaz Doğan', 'Yilmaz Dogan'],
    ['Nguyễn', 'Nguyen'],
    ['Ștefan', 'Stefan'],
    ['Γιώργος', 'Giorgos'],
    ['−5,00\u202f€', '-5,00 €'],
    ['Mu\u0308ller', 'Müller'],
    ['Jazz 🎷', 'Jazz '],
  ])('transliterates %s', (text, expected) => {
    expect(sanitizePrintText(text)).toBe(expected);
  });

  it.each([
    ['←p022', '<-p022'],
    ['\x1bp022', 'p022'],
    ['a\x10\x14\x01\x00\x01b', 'ab'],
    ['first\r\nsecond\tthird', 'first second third'],
    ['\u202eabc\u200b', 'abc'],
  ])('neutralises the control characters of %j', (text, expected) => {
    expect(sanitizePrintText(text)).toBe(expected);
  });

  it('returns only characters that no code page encodes as a control byte', () => {
    const everyCharacter = Array.from({ length: 0x3000 }, (_, code) => String.fromCharCode(code));
    const text = sanitizePrintText(everyCharacter.join(''));

    const controlBytes = CODEPAGES.flatMap((codepage) => [
      ...CodepageEncoder.encode(text, codepage),
    ]).filter((byte) => byte < 0x20 || byte === 0x7f);

    expect(controlBytes).toEqual([]);
  });

  it('is idempotent', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(sanitizePrintText(sanitizePrintText(text))).toBe(sanitizePrintText(text));
    });

    fc.assert(property, { seed: 15 });
  });
});
