import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { useListExportsInfiniteQuery } from '@/core/exports/queries';
import type { ExportJob } from '@/domain/api/exports';
import { FileDialog } from './FileDialog';
import { JobRow } from './JobRow';

export function ArchiveList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const query = useListExportsInfiniteQuery();
  const [openedJob, setOpenedJob] = useState<ExportJob | null>(null);
  return (
    <>
      <PagedList
        query={query}
        items={query.data?.pages.flatMap(({ jobs }) => jobs)}
        // The key keeps a recycled row from inheriting another job's running request.
        renderRow={(job) => <JobRow key={job.id} job={job} onOpen={setOpenedJob} />}
        header={header}
        emptyState={
          <EmptyState
            icon="archive-outline"
            title={t('exportArchive.emptyTitle')}
            message={t('exportArchive.emptyMessage')}
          />
        }
      />
      {openedJob && <FileDialog job={openedJob} onClose={() => setOpenedJob(null)} />}
    </>
  );
}
