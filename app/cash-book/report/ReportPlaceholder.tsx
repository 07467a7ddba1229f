import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ErrorState';
import { Skeleton, SkeletonList } from '@/components/Skeleton';
import { radii } from '@/theme/layout';

interface ReportPlaceholderProps {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Stands for a report that is loading or failed to load. */
export function ReportPlaceholder(query: ReportPlaceholderProps): ReactElement {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />;
  }
  return (
    <>
      <Skeleton height={220} radius={radii.card} />
      <SkeletonList rowCount={4} />
    </>
  );
}
