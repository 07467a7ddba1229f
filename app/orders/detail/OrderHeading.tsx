import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import type { OrderDetail } from '@/domain/api/order-search';
import { useLayout } from '@/hooks/use-layout';
import { spacing } from '@/theme/layout';
import { useOrderTime } from '../use-order-time';

const STATE_TONES = {
  paid: 'success',
  partly_cancelled: 'warning',
  cancelled: 'error',
  unpaid: 'warning',
  expired: 'neutral',
} as const;

const FISCAL_TONES = { signed: 'success', pending: 'warning', failed: 'error' } as const;

/** A longer name is set smaller and not truncated: the cashier compares it with an identity card. */
const MAX_LARGE_TITLE_LENGTH = 32;

export function OrderHeading({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { formatDayAndTime } = useOrderTime();
  const { number, state, sale } = order;
  const title = order.buyerName ?? order.eventTitle;
  const facts = [
    t(sale ? 'orders.orderNumber' : 'orders.onlineNumber', { number }),
    formatDayAndTime(order.orderedAt),
    ...(sale ? [t('orders.soldBy', { name: sale.cashierName })] : []),
  ];
  return (
    <View style={[styles.heading, isWide && styles.wideHeading]}>
      <View style={isWide && styles.fill}>
        <Text role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {facts.join(' · ')}
        </Text>
      </View>
      <View style={styles.pills}>
        <StatusPill tone={STATE_TONES[state]} label={t(`orders.states.${state}`)} />
        {sale && (
          <StatusPill
            tone={FISCAL_TONES[sale.fiscalResult.state]}
            label={t(`orders.fiscalStates.${sale.fiscalResult.state}`)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { gap: spacing.sm },
  wideHeading: { flexDirection: 'row', alignItems: 'center' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
