import { isZeroReceiptDue } from './zero-receipt-schedule';

const now = new Date('2027-07-10T15:00:00Z');
const subtractSeconds = (seconds: number) => new Date(now.getTime() - seconds * 1000);

it.each([
  ['waits 20 s after the start of the outage', 19, 86_400, true, false],
  ['tries 20 s after the start of the outage', 20, 86_400, false, true],
  ['waits 20 s after the last attempt', 120, 19, true, false],
  ['tries every 20 s in a long outage while records wait', 3600, 20, true, true],
  ['waits 5 minutes in a long outage on an idle register', 3600, 299, false, false],
  ['tries after 5 minutes in a long outage on an idle register', 3600, 300, false, true],
])('%s', (_name, outageSeconds, attemptSeconds, hasWaitingRecords, expected) => {
  const outageStartedAt = subtractSeconds(outageSeconds);
  const lastAttemptAt = subtractSeconds(attemptSeconds);

  expect(isZeroReceiptDue({ now, outageStartedAt, lastAttemptAt, hasWaitingRecords })).toBe(
    expected,
  );
});
