import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { LANGUAGES } from '@/domain/language';
import { listAreas } from './load-scenes';

const USAGE = `Usage: npm run screenshots -- DIRECTORY [--area NAME,NAME] [--scene TEXT]
  [--device phone,small,tablet,portrait] [--scheme light,dark] [--language en,de]
  [--scale NUMBER] [--jobs COUNT] [--sheet] [--preview-url URL]`;

// More than one per core, because a scene spends part of its time waiting. Each has its own
// connection pool, and PostgreSQL allows 100 connections by default.
const DEFAULT_JOB_COUNT = Math.min(Math.ceil(1.5 * availableParallelism()), 6);

/** A comma-separated subset of `values`; all of them by default. */
function createListSchema<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value[]> {
  return z
    .string()
    .prefault(values.join(','))
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum(values)) as z.ZodType<Value[], string[]>);
}

const optionsSchema = z.object({
  directory: z
    .string()
    .transform((directory) => path.resolve(process.env.INIT_CWD ?? '', directory)),
  area: createListSchema(listAreas()),
  scene: z.string().default(''),
  device: createListSchema(['phone', 'small', 'tablet', 'portrait']),
  scheme: createListSchema(['light', 'dark']),
  language: createListSchema(LANGUAGES),
  scale: z.coerce.number().min(1).max(3).default(1),
  jobs: z.coerce.number().int().min(1).default(DEFAULT_JOB_COUNT),
  sheet: z.boolean().default(false),
  'preview-url': z.url().optional(),
});

export type ScreenshotOptions = z.infer<typeof optionsSchema>;

export function parseScreenshotOptions(): ScreenshotOptions {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      area: text,
      scene: text,
      device: text,
      scheme: text,
      language: text,
      scale: text,
      jobs: text,
      sheet: { type: 'boolean' },
      'preview-url': text,
    },
  });
  const result = optionsSchema.safeParse({ ...values, directory: positionals[0] });
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}
