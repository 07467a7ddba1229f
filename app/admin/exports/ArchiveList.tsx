import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonList } from '@/components/Skeleton';
import { useListExportsInfiniteQuery } from '@/core/exports/queries';
import type { ExportJob } from '@/domain/api/exports';
import { FileDialog } from './FileDialog';
import { JobRow } from './JobRow';

export function ArchiveList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListExportsInfiniteQuery();
  const [openedJob, setOpenedJob] = useState<ExportJob | null>(null);
  const jobs = data?.pages.flatMap((page) => page.jobs) ?? [];

  function renderFooter(): ReactElement | null {
    if (error) return <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />;
    if (!data) return <SkeletonList rowCount={5} />;
    if (jobs.length > 0) return null;
    return (
      <EmptyState
        icon="archive-outline"
        title={t('exportArchive.emptyTitle')}
        message={t('exportArchive.emptyMessage')}
      />
    );
  }

  return (
    <>
      <CardList
        items={jobs}
        // The key keeps a recycled row from inheriting another job's running request.
        renderRow={(job) => <JobRow key={job.id} job={job} onOpen={setOpenedJob} />}
        header={header}
        footer={renderFooter()}
        onRefresh={refetch}
        onEndReached={hasNextPage && !error ? fetchNextPage : undefined}
      />
      {openedJob && <FileDialog job={openedJob} onClose={() => setOpenedJob(null)} />}
    </>
  );
}
