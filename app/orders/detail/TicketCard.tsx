import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import type { OrderDetail, TicketDetail } from '@/domain/api/order-search';
import { isOrderPaid, isTicketActive } from '@/domain/order-detail';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/layout';
import type { OrderTimeFormatters } from '../use-order-time';
import type { OrderPrinting } from './use-order-printing';

interface TicketCardProps {
  order: OrderDetail;
  ticket: TicketDetail;
  /** From 1. It tells the tickets' buttons apart for a screen reader. */
  position: number;
  orderTime: OrderTimeFormatters;
  /** Null if the ticket cannot be printed. */
  printing: OrderPrinting | null;
  canPrintCard: boolean;
}

function TicketStatus({ order, ticket, orderTime }: TicketCardProps): ReactElement {
  const { t } = useTranslation();
  const { state, scannedAt, isPrinted } = ticket;
  if (state === 'cancelled' || state === 'blocked') {
    return <StatusPill tone="error" label={t(`orders.ticket.${state}`)} />;
  }
  if (!isOrderPaid(order)) return <StatusPill tone="warning" label={t('orders.ticket.notValid')} />;
  if (scannedAt) {
    return (
      <StatusPill
        label={t('orders.ticket.scanned', { time: orderTime.formatShortTime(scannedAt) })}
      />
    );
  }
  return (
    <StatusPill
      tone="primary"
      label={t(isPrinted ? 'orders.ticket.valid' : 'orders.ticket.toCollect')}
    />
  );
}

function TicketButtons({
  ticket,
  position,
  printing,
  canPrintCard,
}: TicketCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (!printing) return null;
  const action = ticket.isPrinted ? 'reprint' : 'print';
  return (
    <View style={styles.buttons}>
      {canPrintCard && (
        <IconButton
          icon="card-outline"
          color="primary"
          label={t('orders.ticket.cardLabel', { position })}
          isDisabled={printing.isBusy}
          onPress={() => printing.printTickets([ticket], 'plastic_card')}
        />
      )}
      <Button
        variant="text"
        size="small"
        label={t(`orders.ticket.${action}`)}
        accessibilityLabel={t(`orders.ticket.${action}Label`, { position })}
        isDisabled={printing.isBusy}
        onPress={() => printing.printTickets([ticket])}
      />
    </View>
  );
}

export function TicketCard(props: TicketCardProps): ReactElement {
  const { order, ticket, orderTime } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isTablet, isNarrow, isWide } = useLayout();
  const { formatMoney } = useFormat();
  const { slotStartsAt, printCount } = ticket;
  const isValid = isOrderPaid(order) && isTicketActive(ticket);
  const lines = [
    [
      ticket.priceCategoryName,
      formatMoney(ticket.priceCents),
      slotStartsAt && orderTime.formatDayAndTime(slotStartsAt),
    ],
    [ticket.holderName, printCount > 0 && t('orders.ticket.printCount', { count: printCount })],
  ]
    .map((parts) => parts.filter(Boolean).join(' · '))
    .filter(Boolean);
  // On tablets the pane has the colour of a card, so the ticket takes that of the screen.
  const backgroundColor = isTablet ? colors.background : colors.card;

  return (
    <View style={[styles.card, { backgroundColor, borderColor: colors.border }]}>
      {!isNarrow && (
        <>
          <View style={[styles.stub, isWide && styles.wideStub, !isValid && styles.voidStub]}>
            <Icon name="qr-code" size={isWide ? 44 : 34} />
          </View>
          <View style={styles.perforation}>
            <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
              <Line
                x1={1}
                x2={1}
                y1={0}
                y2="100%"
                stroke={colors.border}
                strokeWidth={2}
                strokeDasharray="6 4"
              />
            </Svg>
          </View>
        </>
      )}
      <View style={[styles.body, isWide && styles.wideBody]}>
        <View style={[styles.texts, isWide && styles.wideTexts]}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {order.eventTitle}
          </Text>
          {ticket.seatLabel !== null && <Text variant="bodyStrong">{ticket.seatLabel}</Text>}
          {lines.map((line) => (
            <Text key={line} variant="caption" color="muted">
              {line}
            </Text>
          ))}
        </View>
        <View style={styles.controls}>
          <TicketStatus {...props} />
          <TicketButtons {...props} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  stub: { width: 60, alignItems: 'center', justifyContent: 'center' },
  wideStub: { width: 76 },
  voidStub: { opacity: DISABLED_OPACITY },
  perforation: { width: 2 },
  body: { flex: 1, paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  wideBody: { minHeight: 72, flexDirection: 'row', alignItems: 'center' },
  texts: { paddingTop: spacing.sm, paddingRight: spacing.md },
  wideTexts: { flex: 1, paddingBottom: spacing.sm },
  controls: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    paddingRight: spacing.md,
  },
  buttons: {
    flexDirection: 'row',
    marginLeft: 'auto',
    marginRight: -spacing.md,
    paddingLeft: spacing.xs,
  },
});
