import { z } from 'zod';
import { getGrantState } from '@/domain/advisor';
import { formatInstant } from '@/domain/dates';
import { getTranslator } from '@/locales';
import { getOrganisation } from '../accounts/organisations';
import type { ServerContext } from '../context';
import { defineTask } from '../jobs/task';
import { renderMail } from '../mail/render-mail';
import { shouldRetryMail } from '../mail/retry';
import { type Mail, sendMail } from '../mail/send-mail';
import { createGrantUrl } from './links';
import type { GrantRow } from './tables';

async function buildGrantMail(context: ServerContext, grant: GrantRow): Promise<Mail> {
  const { language } = grant;
  const { name, timeZone } = await getOrganisation(context.database, grant.organisationId);
  const t = getTranslator(language);
  const expiry = formatInstant(grant.expiresAt, 'dateTime', { language, timeZone });
  const bodies = renderMail({
    language,
    senderName: name,
    title: t('advisor.mail.title'),
    paragraphs: [t('advisor.mail.introduction', { name })],
    rows: [{ label: t('advisor.mail.validUntil'), value: expiry }],
    action: { label: t('advisor.mail.open'), url: createGrantUrl(context, grant) },
    footerLines: [t('advisor.mail.warning'), t('advisor.page.logNotice')],
  });
  return {
    ...bodies,
    senderName: name,
    to: grant.email,
    subject: t('advisor.mail.subject', { name }),
  };
}

async function sendGrantMail(context: ServerContext, { id }: { id: string }): Promise<void> {
  const { database, logger } = context;
  const grant = await database
    .selectFrom('advisorGrants')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (grant.mailState !== 'pending' || getGrantState(grant, new Date()) !== 'active') return;

  let mailState: GrantRow['mailState'] = 'sent';
  try {
    await sendMail(context, await buildGrantMail(context, grant));
  } catch (error) {
    if (shouldRetryMail(error, grant.createdAt)) throw error;
    logger.warn({ err: error, grantId: id }, 'Gave up on an advisor e-mail');
    mailState = 'failed';
  }
  await database.updateTable('advisorGrants').set({ mailState }).where('id', '=', id).execute();
}

/** The payload holds no token, because the job queue keeps and logs payloads. */
export const sendGrantMailTask = defineTask({
  name: 'send-advisor-grant-mail',
  payloadSchema: z.object({ id: z.uuid() }),
  run: sendGrantMail,
});
