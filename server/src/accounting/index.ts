import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import {
  endDatevLinkEndpoint,
  getAccountingEndpoint,
  saveAccountingSettingsEndpoint,
  startDatevLinkEndpoint,
} from '@/domain/api/accounting';
import { getTranslator } from '@/locales';
import type { ServerContext } from '../context';
import type { ServerFeature } from '../feature';
import { defineRoute } from '../http/route';
import { renderMail } from '../mail/render-mail';
import { CALLBACK_PATH } from './datev/oauth';
import { completeLink, endLink, startLink } from './link';
import { getAccounting, saveAccountingSettings } from './overview';
import { transferSweep } from './transfer-queue';

const callbackQuerySchema = z.object({ state: z.string(), code: z.string().optional() });

/** DATEV sends the system browser here after its sign-in. The page has the layout of our mails. */
function registerCallbackRoute(app: FastifyInstance, context: ServerContext): void {
  app.get<{ Querystring: z.infer<typeof callbackQuerySchema> }>(
    CALLBACK_PATH,
    { config: { access: 'public' }, schema: { querystring: callbackQuerySchema } },
    async ({ query }, reply) => {
      const { result, language } = await completeLink(context, query.state, query.code);
      const t = getTranslator(language);
      const { html } = renderMail({
        language,
        senderName: 'Foyer',
        title: t(`accounting.callback.${result}.title`),
        paragraphs: [t(`accounting.callback.${result}.message`)],
        footerLines: [],
      });
      return reply
        .status(result === 'linked' ? 200 : 400)
        .type('text/html; charset=utf-8')
        .send(html);
    },
  );
}

export const accountingFeature: ServerFeature = {
  routes: [
    defineRoute(getAccountingEndpoint, ({ context, principal }) =>
      getAccounting(context, principal.organisationId),
    ),
    defineRoute(saveAccountingSettingsEndpoint, async ({ context, principal, body }) => {
      await saveAccountingSettings(context, principal, body);
      return getAccounting(context, principal.organisationId);
    }),
    defineRoute(startDatevLinkEndpoint, async ({ context, principal, body }) => ({
      authorizeUrl: await startLink(context, principal, body.language),
    })),
    defineRoute(endDatevLinkEndpoint, async ({ context, principal }) => {
      await endLink(context, principal);
      return getAccounting(context, principal.organisationId);
    }),
  ],
  streamRoutes: registerCallbackRoute,
  intervals: [transferSweep],
};
