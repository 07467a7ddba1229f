import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/use-layout';
import { useRefresh } from '@/hooks/use-refresh';
import { maxWidths, spacing } from '@/theme/layout';
import { ListGroupCell } from './ListGroup';
import { PullToRefresh } from './PullToRefresh';

interface CardListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement | null;
  onRefresh: () => PromiseLike<unknown>;
  onEndReached?: () => void;
}

/** A virtualised list that looks like one card, for a `bare` screen. */
export function CardList<Item extends { id: string | number }>({
  items,
  renderRow,
  header,
  footer,
  onRefresh,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const { isRefreshing, refresh } = useRefresh(onRefresh);

  return (
    <View style={[styles.list, { maxWidth: maxWidths.regular + 2 * gutter }]}>
      <FlashList
        data={items}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item, index }) => (
          <ListGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </ListGroupCell>
        )}
        ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
        ListFooterComponent={footer}
        onEndReached={onEndReached}
        // New entries arrive at the top and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: gutter, paddingBottom: gutter + insets.bottom }}
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', alignSelf: 'center' },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
