import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListGroupCell } from './ListGroup';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { maxWidths } from '@/theme/layout';

interface CardListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement | null;
  onRefresh: () => PromiseLike<unknown>;
  onEndReached?: () => void;
}

/** A virtualised list that looks like one card, for a `bare` screen. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  footer,
  onRefresh,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <View style={[styles.list, { maxWidth: maxWidths.regular + 2 * gutter }]}>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </ListGroupCell>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onEndReached={onEndReached}
        // New entries arrive at the top and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: gutter, paddingBottom: gutter + insets.bottom }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refresh()}
            tintColor={colors.muted}
            colors={[colors.primary]}
            progressBackgroundColor={colors.card}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, width: '100%', alignSelf: 'center' } });
