import { isSlotAdmitting } from './admission';

const toDate = (time: string): Date => new Date(`2027-03-01T${time}:00Z`);

it.each([
  ['14:00', '14:15', '13:44', false],
  ['14:00', '14:15', '13:45', true],
  ['14:00', '14:15', '14:30', true],
  ['14:00', '14:15', '14:31', false],
  ['19:30', '22:30', '17:29', false],
  ['19:30', '22:30', '17:30', true],
])('isSlotAdmitting for a slot from %s to %s at %s is %s', (start, end, now, expected) => {
  expect(isSlotAdmitting(toDate(start), toDate(end), toDate(now).getTime())).toBe(expected);
});
