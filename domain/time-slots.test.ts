import { findCurrentSlot, groupSlotsByDay } from './time-slots';

function buildSlot(startsAt: string, endsAt = '2027-12-31T00:00:00Z') {
  return { startsAt, endsAt };
}

function listDays(timeSlots: ReturnType<typeof buildSlot>[], now: string) {
  return groupSlotsByDay(timeSlots, Date.parse(now), 'Europe/Berlin').map((day) => [
    new Date(day.startsAtMs).toISOString(),
    day.timeSlots.length,
  ]);
}

describe('groupSlotsByDay', () => {
  it('splits at local midnight on a day of 23 hours', () => {
    const timeSlots = ['2027-03-27T23:00Z', '2027-03-28T21:45Z', '2027-03-28T22:00Z'].map((start) =>
      buildSlot(start),
    );

    expect(listDays(timeSlots, '2027-03-27T09:00Z')).toEqual([
      ['2027-03-27T23:00:00.000Z', 2],
      ['2027-03-28T22:00:00.000Z', 1],
    ]);
  });

  it('lists an exhibition that began last week under today', () => {
    expect(listDays([buildSlot('2027-01-09T09:00Z')], '2027-01-16T12:00Z')).toEqual([
      ['2027-01-15T23:00:00.000Z', 1],
    ]);
  });

  it('leaves out a slot that has ended', () => {
    expect(
      listDays([buildSlot('2027-01-16T09:00Z', '2027-01-16T12:00Z')], '2027-01-16T12:00Z'),
    ).toEqual([]);
  });
});

describe('findCurrentSlot', () => {
  const timeSlots = ['11:00', '19:00', '19:30'].map((time) => buildSlot(`2027-01-16T${time}Z`));

  it.each([
    ['09:00', [], '11:00'],
    ['11:29', [], '11:00'],
    ['11:30', [], '19:00'],
    ['19:12', [], '19:00'],
    ['19:12', ['19:00'], '19:30'],
    ['19:12', ['19:00', '19:30'], '19:00'],
    ['22:00', [], '19:30'],
  ])('at %s, with %j full, is %s', (time, fullTimes: string[], expected) => {
    const isAvailable = ({ startsAt }) => !fullTimes.includes(startsAt.slice(11, 16));

    const slot = findCurrentSlot(timeSlots, Date.parse(`2027-01-16T${time}Z`), isAvailable);

    expect(slot?.startsAt).toBe(`2027-01-16T${expected}Z`);
  });
});
