import { MailError } from './send-mail';

const DELIVERY_TIMEOUT_MS = 24 * 3_600_000;

/** Whether a job should try again after `error`, or give its message up. */
export function shouldRetryMail(error: unknown, queuedAt: Date): boolean {
  const isPermanent = error instanceof MailError && error.isPermanent;
  return !isPermanent && Date.now() - queuedAt.getTime() < DELIVERY_TIMEOUT_MS;
}
