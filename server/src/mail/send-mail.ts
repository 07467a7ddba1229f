import { createTransport } from 'nodemailer';
import type { ServerContext } from '../context';

export interface Mail {
  senderName: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

/** The message holds no address, because it is logged and stored with the job. */
export class MailError extends Error {
  /** True after a 5xx reply to the recipient: a retry cannot succeed. */
  readonly isPermanent: boolean;

  constructor(cause: { code?: string; command?: string; responseCode?: number }) {
    super(`SMTP ${cause.command} failed with ${cause.code} ${cause.responseCode ?? ''}`.trim());
    this.isPermanent = cause.command === 'RCPT TO' && (cause.responseCode ?? 0) >= 500;
  }
}

export async function sendMail(
  { config }: ServerContext,
  { senderName, to, ...content }: Mail,
): Promise<void> {
  await createTransport(config.SMTP_URL)
    .sendMail({
      ...content,
      from: { name: senderName, address: config.MAIL_FROM },
      to: { name: '', address: to },
    })
    .catch((error: Error & { code?: string }) => {
      throw new MailError(error);
    });
}
