import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { selectOpenOrder } from '@/core/checkout/selectors';
import { selectCartSeatLines, selectFirstHoldExpiryMs } from '@/core/seats/selectors';
import { formatCountdown } from '@/domain/seating/countdown';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';

const WARNING_THRESHOLD_MS = 60_000;

interface HoldCountdownProps {
  variant: 'pill' | 'caption';
}

/** The time until the cart's first seat is freed. Renders nothing for a cart without seats. */
export function HoldCountdown({ variant }: HoldCountdownProps): ReactElement | null {
  const hasSeats = useAppSelector((state) => selectCartSeatLines(state).length > 0);
  return hasSeats ? <RunningCountdown variant={variant} /> : null;
}

function RunningCountdown({ variant }: HoldCountdownProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerTime(1000);
  const expiryMs = useAppSelector(selectFirstHoldExpiryMs);
  const isReserved = useAppSelector((state) => selectOpenOrder(state)?.isReserved === true);
  const remainingMs = isReserved || expiryMs === null ? null : expiryMs - nowMs;
  const isUrgent = remainingMs !== null && remainingMs < WARNING_THRESHOLD_MS;
  const label =
    remainingMs === null
      ? t(isReserved ? 'seats.hold.reserved' : 'seats.hold.pending')
      : t('seats.hold.countdown', { time: formatCountdown(remainingMs) });

  if (variant === 'pill') {
    return (
      <StatusPill
        label={label}
        icon="time-outline"
        tone={isUrgent ? 'warning' : 'primary'}
        style={styles.pill}
      />
    );
  }
  const color = isUrgent ? 'warning' : 'muted';
  return (
    <View style={styles.caption}>
      <Icon name="time-outline" color={color} size={13} />
      <Text variant="caption" color={color} isTabular numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
