import { toLocalizedText, toPlainDescription } from './localized-text';

it.each([
  [
    { 'de-informal': 'Du', de: 'Sie', en: 'You' },
    { en: 'You', de: 'Sie' },
  ],
  [
    { 'de-informal': 'Du', de: '' },
    { en: 'Du', de: 'Du' },
  ],
  [{ fr: 'Vous' }, { en: 'Vous', de: 'Vous' }],
  [{ en: 'Great Hall\r\nTheaterplatz 1' }, { en: 'Great Hall', de: 'Great Hall' }],
  [null, { en: '', de: '' }],
])('toLocalizedText(%j) is %j', (text, expected) => {
  expect(toLocalizedText(text)).toEqual(expected);
});

it('truncates to 200 code units without splitting a surrogate pair', () => {
  expect(toLocalizedText({ en: `${'a'.repeat(199)}🎭` }).en).toBe('a'.repeat(199));
});

it('removes Markdown and HTML from a description', () => {
  const description = { en: '**Students** with [an ID](https://example.org)<br>\n\nMore' };
  expect(toPlainDescription(description).en).toBe('Students with an ID');
});
