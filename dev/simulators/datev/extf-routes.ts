import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { type ClientRoute, requireScope, sendBookingReply } from './http';
import type { DatevState } from './state';

interface ExtfJob {
  id: string;
  reference_id: unknown;
  result: 'succeeded' | 'failed';
  validation_details: { title: string; detail: string } | null;
}

function findValidationError(content: Buffer, clientId: string): string | null {
  const header = content.toString('latin1').split('\r\n')[0]?.split(';') ?? [];
  const isValid =
    header.length === 31 && header[0] === '"EXTF"' && `${header[10]}-${header[11]}` === clientId;
  return isValid ? null : 'Der Header der Datei ist ungültig (1008834).';
}

export function registerExtfRoutes(app: FastifyInstance, state: DatevState): void {
  const jobs: ExtfJob[] = [];
  requireScope(app, state, 'datev:accounting:extf-files-import');
  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  app.post<ClientRoute & { Body: Buffer }>(
    '/import',
    ({ headers, body, params: { clientId } }, reply) => {
      const name = String(headers.filename);
      if (!/^EXTF_.{0,51}\.csv$/.test(name))
        return reply.status(400).send({ title: 'Invalid Filename', detail: '1008833' });
      const detail = state.faults.validationError ?? findValidationError(body, clientId);
      const id = randomUUID();
      jobs.push({
        id,
        reference_id: headers['reference-id'],
        result: detail ? 'failed' : 'succeeded',
        validation_details: detail ? { title: 'Validation failed', detail } : null,
      });
      if (!detail)
        state.imports.push({ service: 'extf', clientId, files: [{ name, content: body }] });
      reply
        .status(202)
        .headers({ location: `/clients/${clientId}/extf-files/jobs/${id}`, 'retry-after': 5 });
      return sendBookingReply(state, reply);
    },
  );

  app.get<{ Querystring: { skip?: string; top?: string } }>(
    '/jobs',
    ({ query: { skip = 0, top = 100 } }) => jobs.slice(Number(skip), Number(skip) + Number(top)),
  );

  app.get<ClientRoute>(
    '/jobs/:jobId',
    ({ params }, reply) =>
      jobs.find(({ id }) => id === params.jobId) ?? reply.status(404).send({ title: 'Not Found' }),
  );
}
