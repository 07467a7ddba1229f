import { createHmac, timingSafeEqual } from 'node:crypto';
import { Readable } from 'node:stream';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import { ApiError } from '@/domain/api/errors';
import type { ServerConfig } from '../config';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { createPublicUrl } from '../public-url';
import { deriveKey } from '../secret-cipher';
import { readArchiveFile } from './files';

const LINK_LIFETIME_MS = 5 * 60_000;

const linkSchema = z.object({
  organisationId: z.uuid(),
  fileId: z.uuid(),
  expiresAtMs: z.coerce.number().int(),
  signature: z.string().regex(/^[0-9a-f]{64}$/),
});

type Link = z.infer<typeof linkSchema>;

function signLink(config: ServerConfig, link: Omit<Link, 'signature'>): Buffer {
  return createHmac('sha256', deriveKey(config.SECRET_KEY, 'download-links'))
    .update(`${link.organisationId}/${link.fileId}/${link.expiresAtMs}`)
    .digest();
}

/** A link for the system browser, which has no token. */
export function createDownloadUrl(
  config: ServerConfig,
  organisationId: string,
  fileId: string,
  expiresAtMs = Date.now() + LINK_LIFETIME_MS,
): string {
  const signature = signLink(config, { organisationId, fileId, expiresAtMs }).toString('hex');
  return createPublicUrl(
    config,
    `/downloads/${organisationId}/${fileId}/${expiresAtMs}/${signature}`,
  );
}

/** Throws `not_found`. */
export async function sendArchiveFile(
  database: Database,
  reply: FastifyReply,
  { organisationId, fileId }: Pick<Link, 'organisationId' | 'fileId'>,
): Promise<FastifyReply> {
  const file = await database
    .selectFrom('archiveFiles')
    .select(['fileName', 'byteCount'])
    .where('organisationId', '=', organisationId)
    .where('id', '=', fileId)
    .executeTakeFirst();
  if (!file) throw new ApiError('not_found', `Archive file ${fileId} does not exist`);
  // File names are built from formats, dates and numbers only.
  return reply
    .type('application/zip')
    .header('content-disposition', `attachment; filename="${file.fileName}"`)
    .header('content-length', file.byteCount)
    .send(Readable.from(readArchiveFile(database, fileId), { objectMode: false }));
}

export function registerDownloadRoute(
  app: FastifyInstance,
  { config, database }: ServerContext,
): void {
  app.get<{ Params: Link }>(
    '/downloads/:organisationId/:fileId/:expiresAtMs/:signature',
    { config: { access: 'public' }, compress: false, schema: { params: linkSchema } },
    ({ params: link }, reply) => {
      const isSigned = timingSafeEqual(signLink(config, link), Buffer.from(link.signature, 'hex'));
      if (!isSigned || link.expiresAtMs < Date.now()) {
        throw new ApiError('download_expired', 'This link has expired. Start the download again.');
      }
      return sendArchiveFile(database, reply, link);
    },
  );
}
