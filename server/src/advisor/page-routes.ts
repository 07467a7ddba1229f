/** The tax advisor's pages. The token in the path is their only credential. */
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { type AccessOutcome, type AdvisorResource, getGrantState } from '@/domain/advisor';
import { idSchema } from '@/domain/api/fields';
import { pickLanguage } from '@/domain/language';
import { getTranslator } from '@/locales';
import { getOrganisation } from '../accounts/organisations';
import { sendArchiveFile } from '../archive/downloads';
import type { ServerContext } from '../context';
import { logAccess } from './access-log';
import { createGrantUrl, findGrantByToken } from './links';
import { buildArchivePage, findFileName } from './pages/archive';
import { buildCashBookPage } from './pages/cash-book';
import { buildClosingsPage } from './pages/closings';
import { registerFontRoute } from './pages/fonts';
import { pageQuerySchema } from './pages/paging';
import { type Notice, renderNotice, renderPage } from './pages/render';
import type { PageContent, PageRequest } from './pages/types';

type LinkRequest = FastifyRequest<{ Params: { token: string; id?: string } }>;

interface Resource {
  /** For the access log. */
  subject?: string;
  send(reply: FastifyReply): FastifyReply | Promise<FastifyReply>;
}

/** Resolves to null if the resource does not exist in the grant's organisation. */
type ResourceLoader = (request: PageRequest) => Promise<Resource | null>;

const HTML_TYPE = 'text/html; charset=utf-8';
const NOTICE_STATUSES: Record<Notice, number> = {
  unknown: 404,
  not_found: 404,
  expired: 410,
  revoked: 410,
};

function createPageLoader(
  buildPage: (request: PageRequest) => Promise<PageContent | null>,
): ResourceLoader {
  return async (request) => {
    const content = await buildPage(request);
    if (!content) return null;
    const html = renderPage(request, content);
    return { subject: content.subject, send: (reply) => reply.type(HTML_TYPE).send(html) };
  };
}

async function loadDownload(request: PageRequest): Promise<Resource | null> {
  const { context, grant, id: fileId } = request;
  const fileName = fileId && (await findFileName(request, fileId));
  if (!fileName) return null;
  const file = { organisationId: grant.organisationId, fileId };
  return { subject: fileName, send: (reply) => sendArchiveFile(context.database, reply, file) };
}

const ROUTES: { path: string; name: AdvisorResource; load: ResourceLoader }[] = [
  { path: '', name: 'archive', load: createPageLoader(buildArchivePage) },
  { path: '/closings', name: 'closings', load: createPageLoader(buildClosingsPage) },
  { path: '/closings/:id', name: 'cash_book', load: createPageLoader(buildCashBookPage) },
  { path: '/files/:id', name: 'download', load: loadDownload },
];

/** The access is logged before anything is sent, so nothing is served without an entry. */
async function serveResource(
  context: ServerContext,
  { name, load }: (typeof ROUTES)[number],
  request: LinkRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { database, config } = context;
  const preferredTags = new Negotiator(request).languages();
  const language = pickLanguage(preferredTags.map((tag) => tag.toLowerCase().split('-')[0] ?? ''));
  const sendNotice = (notice: Notice): FastifyReply =>
    reply
      .status(NOTICE_STATUSES[notice])
      .type(HTML_TYPE)
      .send(renderNotice(config, language, notice));

  const grant = await findGrantByToken(database, request.params.token);
  if (!grant) return sendNotice('unknown');
  const logOutcome = (outcome: AccessOutcome, subject?: string): Promise<void> =>
    logAccess(database, {
      grantId: grant.id,
      resource: name,
      subject,
      outcome,
      clientIp: request.ip,
    });

  const state = getGrantState(grant, new Date());
  if (state !== 'active') {
    await logOutcome(state);
    return sendNotice(state);
  }
  const resource = await load({
    context,
    grant,
    organisation: await getOrganisation(database, grant.organisationId),
    language,
    t: getTranslator(language),
    baseUrl: createGrantUrl(context, grant),
    id: idSchema.safeParse(request.params.id).data,
    query: pageQuerySchema.parse(request.query),
  });
  await logOutcome(resource ? 'served' : 'not_found', resource?.subject);
  return resource ? resource.send(reply) : sendNotice('not_found');
}

export function registerPageRoutes(app: FastifyInstance, context: ServerContext): void {
  registerFontRoute(app);
  for (const route of ROUTES) {
    // Not compressed: the files are ZIPs, and a page holds the token beside request values (BREACH).
    app.get(
      `/advisor/:token${route.path}`,
      { config: { access: 'public' }, compress: false },
      (request: LinkRequest, reply) => serveResource(context, route, request, reply),
    );
  }
}
