import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { Button } from './Button';
import { CardList } from './CardList';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';
import { Spinner } from './Spinner';

/** The part of an infinite query's result that the list uses. */
interface PagedQuery {
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  refetch: () => PromiseLike<unknown>;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery;
  /** Undefined until the first page has loaded. */
  items: readonly Item[] | undefined;
  renderRow: (item: Item) => ReactElement;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** A `CardList` with its loading, empty and error states, for a `bare` screen. */
export function PagedList<Item extends { id: string | number }>({
  query: { error, isFetching, hasNextPage, refetch, fetchNextPage },
  items,
  renderRow,
  header,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();

  const renderNextPageState = (): ReactElement => (
    <View style={styles.footer}>
      {error && !isFetching ? (
        <Button variant="text" icon="refresh" label={t('common.retry')} onPress={fetchNextPage} />
      ) : (
        <Spinner />
      )}
    </View>
  );

  function renderFooter(): ReactElement | null {
    if (items?.length) return hasNextPage ? renderNextPageState() : null;
    if (!items && !error) return <SkeletonList rowCount={6} />;
    // A list's footer cannot grow into the free space.
    return (
      <View style={{ minHeight: windowHeight * (header ? 0.4 : 0.7) }}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
        ) : (
          emptyState
        )}
      </View>
    );
  }

  return (
    <CardList
      items={items ?? []}
      renderRow={renderRow}
      header={header}
      footer={renderFooter()}
      onRefresh={refetch}
      onEndReached={hasNextPage && !error ? fetchNextPage : undefined}
    />
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', padding: spacing.lg } });
