import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { dateSchema, idParamsSchema, idSchema, timestampSchema } from './fields';

export const exportErrorStatuses = {
  no_closed_day: 409,
  download_expired: 403,
} as const;

export const EXPORT_FORMATS = ['dsfinvk', 'tse_tar', 'accounting'] as const;

/** Why a job's last attempt failed. */
export const EXPORT_FAILURES = [
  'closing_unsigned',
  'middleware_unavailable',
  'tse_archive_empty',
  'internal_error',
] as const;

const exportRequestSchema = z
  .object({
    /** Makes the request idempotent. */
    id: idSchema.optional(),
    format: z.enum(EXPORT_FORMATS),
    /** Business dates, both inclusive. */
    from: dateSchema,
    to: dateSchema,
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Expected a date not before from' });

export const exportJobSchema = z.object({
  id: idSchema,
  format: z.enum(EXPORT_FORMATS),
  from: dateSchema,
  to: dateSchema,
  state: z.enum(['queued', 'running', 'done', 'failed']),
  /** From 0 to 1. */
  progress: z.number(),
  failure: z.enum(EXPORT_FAILURES).nullable(),
  createdAt: timestampSchema,
  /** Set for the automatic export of one closing, which retries by itself. */
  closing: z.object({ registerName: z.string(), zNumber: z.int() }).nullable(),
  /** The remaining fields are null until the job is done. */
  fileName: z.string().nullable(),
  byteCount: z.int().nullable(),
  sha256: z.string().nullable(),
  retainUntil: dateSchema.nullable(),
  /** Works without a token for 5 minutes. Read the job again directly before opening it. */
  fileUrl: z.string().nullable(),
});

const exportPageSchema = z.object({
  jobs: z.array(exportJobSchema),
  nextCursor: idSchema.nullable(),
});

export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type ExportFailure = (typeof EXPORT_FAILURES)[number];
export type ExportRequest = z.infer<typeof exportRequestSchema>;
export type ExportJob = z.infer<typeof exportJobSchema>;
export type ExportPage = z.infer<typeof exportPageSchema>;

/** Covers the closed days of all registers in the range. */
export const createExportEndpoint = defineEndpoint({
  method: 'POST',
  path: '/exports',
  access: 'export',
  body: exportRequestSchema,
  response: exportJobSchema,
});

export const getExportEndpoint = defineEndpoint({
  method: 'GET',
  path: '/exports/:id',
  access: 'export',
  params: idParamsSchema,
  response: exportJobSchema,
});

/** Queues a failed job again, and leaves any other as it is. */
export const retryExportEndpoint = defineEndpoint({
  method: 'POST',
  path: '/exports/:id/retry',
  access: 'export',
  params: idParamsSchema,
  response: exportJobSchema,
});

/** The archive with its unfinished jobs, newest first. */
export const listExportsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/exports',
  access: 'export',
  query: z.object({ cursor: idSchema.optional() }),
  response: exportPageSchema,
});
