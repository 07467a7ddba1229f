import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { calculateVatTotals } from '@/domain/money';
import { groupTickets, type LineTicket } from '@/domain/order-lines';
import { useFormat } from '@/hooks/use-format';
import { spacing } from '@/theme/layout';
import { PanelTotal } from './PanelTotal';
import { SidePanel } from './SidePanel';
import { useSlotLabel } from './use-slot-label';

export interface PanelOrder {
  eventTitle: string;
  tickets: readonly LineTicket[];
}

/** Takes the cart's position on a tablet during and after the payment. It cannot be edited. */
export function OrderPanel({ order }: { order: PanelOrder }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const getSlotLabel = useSlotLabel();
  const lines = groupTickets(order.tickets);

  return (
    <SidePanel>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {order.eventTitle}
        </Text>
        <Text variant="caption" color="muted">
          {t('sale.ticketCount', { count: order.tickets.length })}
        </Text>
      </View>
      <FlatList
        data={lines}
        alwaysBounceVertical={false}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: line }) => (
          <ListRow
            title={`${line.quantity}\u00a0×\u00a0${line.priceCategoryName}`}
            caption={`${getSlotLabel(line.slotStartsAt)} · ${formatMoney(line.priceCents)}`}
            value={formatMoney(line.grossCents)}
            style={styles.line}
          />
        )}
      />
      <Divider />
      <PanelTotal vatTotals={calculateVatTotals(lines)} />
    </SidePanel>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 10, paddingBottom: spacing.sm },
  line: { paddingHorizontal: 0 },
});
