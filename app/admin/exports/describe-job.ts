import type { ExportJob } from '@/domain/api/exports';
import { formatDateRange } from '@/domain/date-range';
import type { Language } from '@/domain/language';
import type { Translator } from '@/locales';

/** `scope` names the dates, and the closing of an automatic export. */
export function describeJob(
  t: Translator,
  language: Language,
  job: ExportJob,
): { title: string; scope: string } {
  const dates = formatDateRange(job, language);
  return {
    title: t(`exportArchive.formats.${job.format}.title`),
    scope: job.closing ? `${dates} · ${t('exportArchive.closing', job.closing)}` : dates,
  };
}
