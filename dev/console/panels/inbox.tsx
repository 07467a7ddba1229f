import type { ReactElement } from 'react';
import type { ConsolePanel } from '@/dev/console/panel';
import type { MailSimulator, ReceivedMail } from '@/dev/simulators/mail';

const MAX_MAIL_COUNT = 10;

function Mail({ recipients, message }: ReceivedMail): ReactElement {
  return (
    <details className="mail">
      <summary>
        <strong>{message.subject}</strong>
        <span className="caption"> to {recipients.join(', ')}</span>
      </summary>
      <iframe
        title={message.subject}
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcDoc={`<base target="_blank">${message.html || message.textAsHtml}`}
      />
      {message.attachments.map(({ filename, contentType, content }, index) => (
        <a
          key={index}
          download={filename}
          href={`data:${contentType};base64,${content.toString('base64')}`}
        >
          {filename}
        </a>
      ))}
    </details>
  );
}

export function createInboxPanel(mailServer: MailSimulator): ConsolePanel {
  return {
    id: 'inbox',
    title: 'Mail inbox',
    column: 'controls',
    render() {
      const mails = mailServer.getMails().slice(-MAX_MAIL_COUNT).reverse();
      return (
        <>
          {mails.map((mail, index) => (
            <Mail key={index} {...mail} />
          ))}
          {mails.length === 0 && (
            <p className="empty">Receipts and tax advisor links arrive here.</p>
          )}
        </>
      );
    },
  };
}
