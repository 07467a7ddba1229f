import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  message: ParsedMail;
}

export interface MailSimulator {
  url: string;
  getMails(): ReceivedMail[];
  /** While true, every message is refused with a temporary error. */
  setUnavailable(isUnavailable: boolean): void;
  stop(): Promise<void>;
}

/** An SMTP server that keeps every message and delivers none. */
export async function startMailSimulator({ port = 0 } = {}): Promise<MailSimulator> {
  const mails: ReceivedMail[] = [];
  let isUnavailable = false;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom(_address, _session, callback) {
      const error = Object.assign(new Error('Try again later'), { responseCode: 451 });
      callback(isUnavailable ? error : null);
    },
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((message) => {
        mails.push({ recipients, message });
        callback();
      }, callback);
    },
  });
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  server.on('error', (error) => console.warn(`Mail simulator: ${error.message}`));

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getMails: () => [...mails],
    setUnavailable: (value) => void (isUnavailable = value),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
