/** The Buchungsdatenservice (`extf-files`). */
import { z } from 'zod';
import type { AccountingFile } from '../files';
import { type CallClient, DatevError } from './http';
import type { Upload, Uploader, UploadResult } from './uploader';

const JOB_PAGE_SIZE = 100;

// Statuses after which DATEV asks not to retry.
const REFUSAL_STATUSES = [400, 403, 404, 413, 415, 500];

const clientSchema = z.object({ services: z.array(z.object({ name: z.string() })) });
const jobListSchema = z.array(z.object({ id: z.string(), reference_id: z.string().nullish() }));
const jobSchema = z.object({
  result: z.enum(['pending', 'succeeded', 'failed']),
  validation_details: z
    .object({ title: z.string().nullish(), detail: z.string().nullish() })
    .nullish(),
});

async function findJobId(callClient: CallClient, referenceId: string): Promise<string | undefined> {
  for (let skippedCount = 0; ; skippedCount += JOB_PAGE_SIZE) {
    const response = await callClient(
      'extf',
      `/extf-files/jobs?skip=${skippedCount}&top=${JOB_PAGE_SIZE}`,
    );
    const jobs = jobListSchema.parse(await response.json());
    const job = jobs.find(({ reference_id: jobReferenceId }) => jobReferenceId === referenceId);
    if (job || jobs.length < JOB_PAGE_SIZE) return job?.id;
  }
}

async function sendFile(callClient: CallClient, { id, files, markSent }: Upload): Promise<string> {
  const { name, content } = files[0] as AccountingFile;
  await markSent();
  const response = await callClient('extf', '/extf-files/import', {
    method: 'POST',
    headers: { 'content-type': 'application/octet-stream', filename: name, 'reference-id': id },
    body: content,
  });
  return z.string().min(1).parse(response.headers.get('location')?.split('/').at(-1));
}

/** Returns `pending` for a new job, which may be read only after DATEV's `Retry-After`. */
async function startJob(callClient: CallClient, upload: Upload): Promise<UploadResult> {
  try {
    await upload.storeJobId(await sendFile(callClient, upload));
  } catch (error) {
    if (!(error instanceof DatevError && REFUSAL_STATUSES.includes(error.status))) throw error;
    if (!(await findJobId(callClient, upload.id)))
      return { state: 'failed', detail: error.message };
  }
  return { state: 'pending', detail: null };
}

async function advanceUpload(callClient: CallClient, upload: Upload): Promise<UploadResult> {
  const jobId = upload.datevJobId ?? (await findJobId(callClient, upload.id));
  if (!jobId) return startJob(callClient, upload);
  await upload.storeJobId(jobId);
  const job = jobSchema.parse(await (await callClient('extf', `/extf-files/jobs/${jobId}`)).json());
  return {
    state: job.result,
    detail: job.validation_details?.detail ?? job.validation_details?.title ?? null,
  };
}

export const extfUploader: Uploader = {
  advanceUpload,
  async isServiceAvailable(callClient) {
    const { services } = clientSchema.parse(await (await callClient('clients', '')).json());
    return services.some(({ name }) => name === 'Buchungsdatenservice');
  },
};
