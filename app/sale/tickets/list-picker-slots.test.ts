import { groupSlotsByDay } from '@/domain/time-slots';
import { listPickerSlots } from './list-picker-slots';

const STARTS = ['2027-01-16T23:45Z', '2027-01-17T00:00Z', '2027-01-17T10:00Z'];

it.each([
  ['2027-01-16T18:00Z', ['2027-01-16T23:45Z']],
  ['2027-01-16T23:30Z', ['2027-01-16T23:45Z', '2027-01-17T00:00Z']],
])('lists for today at %s the slots %j', (now, expectedStarts) => {
  const timeSlots = STARTS.map((startsAt) => ({ startsAt, endsAt: '2027-01-18T00:00Z' }));
  const days = groupSlotsByDay(timeSlots, Date.parse(now), 'UTC');

  const slots = listPickerSlots(days, days[0]!, Date.parse(now));

  expect(slots.map(({ startsAt }) => startsAt)).toEqual(expectedStarts);
});
