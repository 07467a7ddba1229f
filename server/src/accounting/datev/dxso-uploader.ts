/** The Rechnungsdatenservice 1.0 (`dxso-jobs`). DATEV books nothing until a job is marked ready. */
import { FormData } from 'undici';
import { z } from 'zod';
import { type CallClient, DatevError } from './http';
import type { Upload, Uploader, UploadResult } from './uploader';

const OPEN_STATUS = 0;
const CANCELLED_STATUS = 5;
const STATES_BY_STATUS: Record<number, UploadResult['state']> = {
  2: 'succeeded',
  3: 'failed',
  4: 'partial',
};

// DATEV's examples write booleans both bare and as strings.
const flagSchema = z.union([z.boolean(), z.stringbool()]).optional();
const clientSchema = z.object({
  basic_accounting_information: z.array(
    z.object({ ledgers: z.object({ is_cash_ledger_available: flagSchema }) }),
  ),
});
const protocolSchema = z.array(z.object({ text: z.string().optional() }));

async function submitJob(
  callClient: CallClient,
  { month, files, markSent, storeJobId }: Upload,
): Promise<string> {
  const response = await callClient('dxso', '/dxso-jobs', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ import_type: 'cashLedgerImport', accounting_month: month }),
  });
  const { id } = z.object({ id: z.string() }).parse(await response.json());
  await storeJobId(id);
  for (const { name, content } of files) {
    const body = new FormData();
    body.append('files', new File([Uint8Array.from(content)], name, { type: 'application/xml' }));
    await (await callClient('dxso', `/dxso-jobs/${id}/files`, { method: 'POST', body })).text();
  }
  await markSent();
  await callClient('dxso', `/dxso-jobs/${id}`, {
    method: 'PUT',
    headers: { 'content-type': 'application/merge-patch+json' },
    body: JSON.stringify({ ready: 'true' }),
  });
  return id;
}

async function getStatus(callClient: CallClient, jobId: string): Promise<number> {
  const response = await callClient('dxso', `/dxso-jobs/${jobId}`);
  return z.object({ status: z.number() }).parse(await response.json()).status;
}

/** The job of an interrupted upload may lack files or hold one twice, so it is cancelled. */
async function findSubmittedJobId(
  callClient: CallClient,
  { datevJobId: jobId, storeJobId }: Upload,
): Promise<string | null> {
  if (jobId === null) return null;
  const status = await getStatus(callClient, jobId);
  if (status !== OPEN_STATUS && status !== CANCELLED_STATUS) return jobId;
  if (status === OPEN_STATUS) await callClient('dxso', `/dxso-jobs/${jobId}`, { method: 'DELETE' });
  // DATEV removes a cancelled job's data, so a later attempt must not ask for it.
  await storeJobId(null);
  return null;
}

async function advanceUpload(callClient: CallClient, upload: Upload): Promise<UploadResult> {
  let jobId = await findSubmittedJobId(callClient, upload);
  try {
    jobId ??= await submitJob(callClient, upload);
  } catch (error) {
    if (!(error instanceof DatevError && [400, 403, 404].includes(error.status))) throw error;
    return { state: 'failed', detail: error.message };
  }
  const state = STATES_BY_STATUS[await getStatus(callClient, jobId)];
  if (!state) return { state: 'pending', detail: null };
  // DATEV keeps the protocol for about 2 months.
  const protocol = await callClient('dxso', `/dxso-jobs/${jobId}/protocol-entries`);
  return {
    state,
    detail:
      protocolSchema
        .parse(await protocol.json())
        .map(({ text }) => text)
        .join('\n') || null,
  };
}

export const dxsoUploader: Uploader = {
  advanceUpload,
  async isServiceAvailable(callClient) {
    const client = clientSchema.parse(await (await callClient('dxso', '')).json());
    return client.basic_accounting_information.some(
      ({ ledgers }) => ledgers.is_cash_ledger_available,
    );
  },
};
