import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListGroupCell } from '@/components/ListGroup';
import { PullToRefresh } from '@/components/PullToRefresh';
import { SectionLabel } from '@/components/SectionLabel';
import { SkeletonList } from '@/components/Skeleton';
import { Spinner } from '@/components/Spinner';
import { useErrorText } from '@/hooks/use-error-text';
import { useLayout } from '@/hooks/use-layout';
import { spacing } from '@/theme/layout';
import { useOrderTime } from '../use-order-time';
import { OrderRow } from './OrderRow';
import type { OrderSearch } from './use-order-search';

interface OrderListProps {
  query: string;
  search: OrderSearch;
  selectedOrderId: string | null;
  onSelect: (orderId: string) => void;
  onScan: () => void;
}

function Placeholder({ query, search, onScan }: OrderListProps): ReactElement {
  const { t } = useTranslation();
  const { orders, error, isOnline, isSearching, isRefreshing, refresh } = search;
  if (error) return <ErrorState error={error} onRetry={refresh} isRetrying={isRefreshing} />;
  if (!orders || isSearching) return <SkeletonList rowCount={5} />;
  const onlineHint = t(query ? 'orders.search.noResultHint' : 'orders.search.noSalesHint');
  return (
    <EmptyState
      icon={query ? 'search-outline' : 'receipt-outline'}
      title={query ? t('orders.search.noResult', { query }) : t('orders.search.noSales')}
      message={isOnline ? onlineHint : t('orders.search.noResultOffline')}
      action={{ label: t('orders.search.scan'), icon: 'qr-code-outline', onPress: onScan }}
    />
  );
}

function ListFooter({ search }: { search: OrderSearch }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { error, hasNextPage, refresh } = search;
  if (!error && !hasNextPage) return null;
  return (
    <View style={styles.footer}>
      {error ? (
        <Banner
          tone="error"
          title={getErrorText(error)}
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

export function OrderList(props: OrderListProps): ReactElement {
  const { query, search, selectedOrderId, onSelect } = props;
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const { formatShortDay } = useOrderTime();
  const { orders, hasNextPage } = search;
  const paddingStyle = { paddingHorizontal: gutter, paddingBottom: gutter };
  const refreshControl = (
    <PullToRefresh refreshing={search.isRefreshing} onRefresh={search.refresh} />
  );

  if (!orders?.length) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.placeholder, paddingStyle]}
        refreshControl={refreshControl}
      >
        <Placeholder {...props} />
      </ScrollView>
    );
  }
  const count = orders.length;
  const countText = t(
    hasNextPage ? 'orders.search.resultCountAtLeast' : 'orders.search.resultCount',
    { count },
  );
  const labelText = query ? countText : t('orders.search.recentSales');
  return (
    <FlashList
      // New results start at the top.
      key={query}
      data={orders}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={paddingStyle}
      refreshControl={refreshControl}
      onEndReached={search.loadNextPage}
      ListHeaderComponent={
        <SectionLabel style={styles.label}>
          {search.isSearching ? t('orders.search.searching') : labelText}
        </SectionLabel>
      }
      ListFooterComponent={<ListFooter search={search} />}
      renderItem={({ item: order, index }) => (
        <ListGroupCell isFirst={index === 0} isLast={index === count - 1}>
          <OrderRow
            order={order}
            timeText={formatShortDay(order.orderedAt)}
            isSelected={order.id === selectedOrderId}
            onPress={() => onSelect(order.id)}
          />
        </ListGroupCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, paddingTop: spacing.xs },
  label: { marginBottom: spacing.md },
  footer: { paddingTop: spacing.lg },
});
