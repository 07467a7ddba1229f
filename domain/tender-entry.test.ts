import { applyTenderInput, EMPTY_TENDER, type TenderInput } from './tender-entry';

const typeDigits = (digits: string): TenderInput => ({ type: 'digits', digits });
const addNote = (noteCents: number): TenderInput => ({ type: 'note', noteCents });
const DELETE: TenderInput = { type: 'delete' };

it.each<[string, TenderInput[], number]>([
  ['fills digits from the right', ['3', '0', '00'].map(typeDigits), 3000],
  ['ignores leading zeros', ['00', '0', '5'].map(typeDigits), 5],
  ['adds notes up', [2000, 2000, 500].map(addNote), 4500],
  ['adds a note to typed coins', [typeDigits('5'), typeDigits('0'), addNote(2000)], 2050],
  ['starts again with a digit after a note', [addNote(2000), typeDigits('4')], 4],
  ['deletes the last digit', [typeDigits('1'), typeDigits('2'), DELETE], 1],
  ['deletes notes as a whole', [addNote(5000), DELETE], 0],
  ['stops at the largest amount', [...'999999999'].map(typeDigits), 99_999_999],
])('%s', (_title, inputs, expectedCents) => {
  expect(inputs.reduce(applyTenderInput, EMPTY_TENDER).amountCents).toBe(expectedCents);
});
