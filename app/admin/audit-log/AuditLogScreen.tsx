import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState } from '@/components/ErrorState';
import { ListGroupCell } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/Skeleton';
import { useListAuditEntriesInfiniteQuery } from '@/core/session/administration';
import type { AuditEntry } from '@/domain/api/administration';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { maxWidths } from '@/theme/layout';
import { describeAuditEntry } from './describe-audit-entry';

/** The log has no empty state: its first entry is the organisation's creation. */
export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const { formatDate, formatTime } = useFormat();
  const { data, error, isLoading, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListAuditEntriesInfiniteQuery();
  const entries = data?.pages.flatMap((page) => page.entries) ?? [];

  function renderEntry({ item, index }: ListRenderItemInfo<AuditEntry>): ReactElement {
    const { title, lines } = describeAuditEntry(t, item);
    const author = item.cashierName && t('accounts.auditLog.author', { name: item.cashierName });
    return (
      <ListGroupCell isFirst={index === 0} isLast={index === entries.length - 1}>
        <ListRow
          title={title}
          caption={[...lines, author].filter(Boolean).join('\n')}
          value={formatTime(item.createdAt)}
          valueCaption={formatDate(item.createdAt)}
        />
      </ListGroupCell>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('accounts.auditLog.title')}
          subtitle={t('accounts.auditLog.subtitle')}
          onBack={navigation.goBack}
        />
      }
      layout="bare"
      contentStyle={styles.column}
    >
      <FlashList
        data={entries}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderEntry}
        contentContainerStyle={{ padding: gutter, paddingBottom: gutter + insets.bottom }}
        ListEmptyComponent={isLoading ? <SkeletonList /> : null}
        ListFooterComponent={
          error ? <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} /> : null
        }
        onEndReached={() => hasNextPage && !error && void fetchNextPage()}
        refreshing={false}
        onRefresh={refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: maxWidths.regular, alignSelf: 'center' },
});
