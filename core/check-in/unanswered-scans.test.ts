import { createUnansweredScans, type UnansweredScans } from './unanswered-scans';

const FIRST_SCAN = { id: 'first', eventId: 'event', code: 'abcdefgh', isOverridden: false };
const SECOND_SCAN = { ...FIRST_SCAN, id: 'second' };

let scans: UnansweredScans;

beforeEach(() => {
  scans = createUnansweredScans();
  scans.markSent(FIRST_SCAN, 0);
});

it('reuses the id of an unanswered scan for a retry', () => {
  expect(scans.reuseId(SECOND_SCAN, 20_000).id).toBe('first');
});

it('treats the code as a new scan after 60 s', () => {
  expect(scans.reuseId(SECOND_SCAN, 60_000).id).toBe('second');
});

it('treats the code as a new scan once its result was shown', () => {
  scans.markAnswered(FIRST_SCAN);

  expect(scans.reuseId(SECOND_SCAN, 1000).id).toBe('second');
});
