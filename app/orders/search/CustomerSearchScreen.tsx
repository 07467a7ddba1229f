import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { OrdersStackParamList } from '@/core/navigation/orders-routes';
import { MAX_SEARCH_LENGTH } from '@/domain/limits';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { spacing } from '@/theme/layout';
import { OrderPane } from '../detail/OrderPane';
import { DueRefundsBanner } from './DueRefundsBanner';
import { OrderList } from './OrderList';
import { ScanDialog } from './ScanDialog';
import { SearchField } from './SearchField';
import { useDebouncedValue } from './use-debounced-value';
import { useOrderSearch } from './use-order-search';

const SEARCH_DELAY_MS = 200;

export function CustomerSearchScreen({
  navigation,
}: NativeStackScreenProps<OrdersStackParamList, 'CustomerSearch'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isTablet, gutter } = useLayout();
  const [text, setText] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const [chosenOrderId, setChosenOrderId] = useState<string | null>(null);
  const [query, searchNow] = useDebouncedValue(
    text.trim().slice(0, MAX_SEARCH_LENGTH),
    SEARCH_DELAY_MS,
  );
  const search = useOrderSearch(query);
  const shownOrderId = isTablet ? (chosenOrderId ?? search.orders?.[0]?.id ?? null) : null;
  // The first result stays open even if it leaves the list, as it does after an erasure.
  const isSettled = query === text.trim() && !search.isSearching;
  if (isSettled && query !== '' && shownOrderId !== chosenOrderId && shownOrderId) {
    setChosenOrderId(shownOrderId);
  }

  function changeText(newText: string): void {
    setText(newText);
    setChosenOrderId(null);
  }

  function selectOrder(orderId: string): void {
    Keyboard.dismiss();
    if (isTablet) setChosenOrderId(orderId);
    else navigation.navigate('OrderDetail', { orderId });
  }

  return (
    <Screen
      layout="bare"
      contentStyle={styles.panes}
      header={<ScreenHeader title={t('orders.title')} subtitle={t('orders.subtitle')} />}
      banner={
        search.isOnline ? (
          <DueRefundsBanner onOpen={selectOrder} />
        ) : (
          <Banner
            isFullWidth
            icon="cloud-offline-outline"
            title={t('orders.search.offline')}
            message={t('orders.search.offlineHint')}
          />
        )
      }
    >
      <View style={isTablet ? styles.listPane : styles.fill}>
        <View style={{ padding: gutter, paddingBottom: spacing.sm }}>
          <SearchField
            value={text}
            isSearching={search.isSearching && Boolean(search.orders?.length)}
            onChangeText={changeText}
            onSubmit={searchNow}
            onScan={() => setIsScanning(true)}
          />
        </View>
        <OrderList
          query={query}
          search={search}
          selectedOrderId={shownOrderId}
          onSelect={selectOrder}
          onScan={() => setIsScanning(true)}
        />
      </View>
      {isTablet && (
        <View
          style={[styles.detailPane, { backgroundColor: colors.card, borderColor: colors.border }]}
        >
          {shownOrderId ? (
            <OrderPane key={shownOrderId} orderId={shownOrderId} />
          ) : (
            <EmptyState
              icon="ticket-outline"
              tone="neutral"
              title={t('orders.search.noSelection')}
              message={t('orders.search.noSelectionHint')}
            />
          )}
        </View>
      )}
      {isScanning && (
        <ScanDialog
          onScan={(code) => {
            setIsScanning(false);
            changeText(code);
          }}
          onClose={() => setIsScanning(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flexDirection: 'row' },
  listPane: { width: '40%', minWidth: 330 },
  detailPane: { flex: 1, borderLeftWidth: 1 },
});
