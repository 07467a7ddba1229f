import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { type ClientRoute, requireScope, sendBookingReply } from './http';
import type { DatevImport, DatevState } from './state';

const STATUS = { open: 0, done: 2, failed: 3, cancelled: 5 };

interface DxsoJob {
  status: number;
  files: DatevImport['files'];
  protocolText: string;
}

function findValidationError({ files }: DxsoJob): string | null {
  const document = files.find(({ name }) => name === 'document.xml')?.content.toString() ?? '';
  const dataFileNames = [...document.matchAll(/datafile="([^"]+)"/g)].map(([, name]) => name);
  const isComplete = dataFileNames.every((dataFileName) =>
    files.some(({ name }) => name === dataFileName),
  );
  return dataFileNames.length > 0 && isComplete ? null : 'Eine Datei des Auftrags fehlt.';
}

export function registerDxsoRoutes(app: FastifyInstance, state: DatevState): void {
  const jobs = new Map<string, DxsoJob>();
  requireScope(app, state, 'accounting:dxso-jobs');
  app.addContentTypeParser(
    'application/merge-patch+json',
    { parseAs: 'string' },
    app.getDefaultJsonParser('error', 'error'),
  );

  function getJob(jobId: string, requiredStatus?: number): DxsoJob {
    const job = jobs.get(jobId);
    if (job && (requiredStatus ?? job.status) === job.status) return job;
    throw Object.assign(new Error(`Job ${jobId} is unknown or not open`), {
      statusCode: job ? 400 : 404,
    });
  }

  app.get('', () => ({
    basic_accounting_information: [
      { ledgers: { is_cash_ledger_available: !state.faults.isServiceMissing } },
    ],
  }));

  app.post<{ Body: { import_type?: string; accounting_month?: string } }>(
    '/dxso-jobs',
    ({ body }, reply) => {
      if (
        body.import_type !== 'cashLedgerImport' ||
        !/^\d{4}-\d\d$/.test(body.accounting_month ?? '')
      ) {
        return reply
          .status(400)
          .send({ error_description: 'Invalid import_type or accounting_month' });
      }
      const id = randomUUID();
      jobs.set(id, { status: STATUS.open, files: [], protocolText: '' });
      return reply.status(201).send({ id, cash_ledger_names: ['Kasse'] });
    },
  );

  app.post<ClientRoute>('/dxso-jobs/:jobId/files', async (request, reply) => {
    const { files } = getJob(request.params.jobId, STATUS.open);
    for await (const file of request.files())
      files.push({ name: file.filename, content: await file.toBuffer() });
    return reply.status(201).send({});
  });

  app.put<ClientRoute>('/dxso-jobs/:jobId', ({ params: { clientId, jobId } }, reply) => {
    const job = getJob(jobId, STATUS.open);
    const validationError = state.faults.validationError ?? findValidationError(job);
    job.status = validationError ? STATUS.failed : STATUS.done;
    job.protocolText = validationError ?? 'Die Daten wurden importiert.';
    if (!validationError) state.imports.push({ service: 'dxso', clientId, files: job.files });
    return sendBookingReply(state, reply.status(204));
  });

  app.delete<ClientRoute>('/dxso-jobs/:jobId', ({ params }, reply) => {
    getJob(params.jobId, STATUS.open).status = STATUS.cancelled;
    return reply.status(204).send();
  });

  app.get<ClientRoute>('/dxso-jobs/:jobId', ({ params: { jobId } }) => ({
    id: jobId,
    status: getJob(jobId).status,
  }));
  app.get<ClientRoute>('/dxso-jobs/:jobId/protocol-entries', ({ params }) => [
    { text: getJob(params.jobId).protocolText },
  ]);
}
