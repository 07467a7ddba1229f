import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { SkeletonList } from './Skeleton';
import { Spinner } from './Spinner';
import { spacing } from '@/theme/layout';
import { CardList } from './CardList';

/** The part of an infinite query's result that the screen uses. */
interface PagedQuery {
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  refetch: () => PromiseLike<unknown>;
  fetchNextPage: () => unknown;
}

interface PagedListScreenProps<Item> {
  header: ReactElement;
  query: PagedQuery;
  /** Undefined until the first page has loaded. */
  items: readonly Item[] | undefined;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

export function PagedListScreen<Item extends { id: string }>({
  header,
  query: { error, isFetching, hasNextPage, refetch, fetchNextPage },
  items,
  renderRow,
  emptyState,
}: PagedListScreenProps<Item>): ReactElement {
  const { t } = useTranslation();

  if (items?.length === 0) return <Screen header={header}>{emptyState}</Screen>;
  if (!items) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
        ) : (
          <SkeletonList rowCount={6} />
        )}
      </Screen>
    );
  }

  const nextPageFooter = (
    <View style={styles.footer}>
      {error && !isFetching ? (
        <Button variant="text" icon="refresh" label={t('common.retry')} onPress={fetchNextPage} />
      ) : (
        <Spinner />
      )}
    </View>
  );
  return (
    <Screen layout="bare" header={header}>
      <CardList
        items={items}
        renderRow={renderRow}
        footer={hasNextPage ? nextPageFooter : null}
        onRefresh={refetch}
        onEndReached={hasNextPage && !error ? fetchNextPage : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', padding: spacing.lg } });
