import { buildReceiptDocument, type ReceiptInput } from '@/domain/documents/receipt';
import { formatInstant } from '@/domain/dates';
import { formatCents } from '@/domain/money';
import { calculateTotalCents } from '@/domain/order';
import { getTranslator } from '@/locales';
import type { ThreadPool } from '../jobs/thread-pool';
import { renderMail } from '../mail/render-mail';
import type { Mail } from '../mail/send-mail';

/** A short summary in the body, and the full fiscal receipt as a PDF. */
export async function buildReceiptMail(
  threadPool: ThreadPool,
  receipt: ReceiptInput,
  to: string,
): Promise<Mail> {
  const { organisation, language, orderNumber, order } = receipt;
  const { name: senderName, address, timeZone } = organisation;
  const t = getTranslator(language);
  const subject = t('card.mail.subject', { orderNumber, senderName });
  const total = formatCents(calculateTotalCents(order.tickets), language);
  const bodies = renderMail({
    language,
    senderName,
    title: t('card.mail.title'),
    paragraphs: [t('card.mail.introduction')],
    rows: [
      { label: t('card.mail.order'), value: orderNumber },
      {
        label: t('card.mail.date'),
        value: formatInstant(order.paidAt, 'dateTime', { language, timeZone }),
      },
      { label: t('card.mail.event'), value: order.eventTitle },
      { label: t('card.mail.tickets'), value: String(order.tickets.length) },
      { label: t('card.mail.total'), value: total, isEmphasised: true },
    ],
    footerLines: [
      address
        ? `${senderName} · ${address.street} · ${address.postalCode} ${address.city}`
        : senderName,
      t('card.mail.privacy'),
    ],
  });
  const document = buildReceiptDocument(receipt);
  const pdfBytes = await threadPool.run('render-pdf', { document, title: subject });
  const attachment = {
    filename: `${t('card.mail.fileName')}-${orderNumber}.pdf`,
    contentType: 'application/pdf',
    content: Buffer.from(pdfBytes),
  };
  return { ...bodies, senderName, to, subject, attachments: [attachment] };
}
