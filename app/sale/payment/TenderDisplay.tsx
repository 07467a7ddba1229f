import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { spacing } from '@/theme/layout';

interface TenderDisplayProps {
  tenderedCents: number;
  changeCents: number;
}

/** The longest amount that fits half of a phone's width at the full size. */
const MAX_LARGE_LENGTH = 7;

export function TenderDisplay({ tenderedCents, changeCents }: TenderDisplayProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatMoney } = useFormat();
  const { isNarrow, isTablet, isPortrait } = useLayout();
  // A tablet in portrait has the height to show each amount in full width.
  const isStacked = isTablet && isPortrait;
  const tendered = formatMoney(tenderedCents);
  const change = formatMoney(changeCents);
  const isLong = Math.max(tendered.length, change.length) > MAX_LARGE_LENGTH;
  const halfWidthVariant = isNarrow || isLong ? 'amountSmall' : 'amount';
  const variant = isStacked ? 'amountLarge' : halfWidthVariant;
  const shortfallTone = tenderedCents === 0 ? 'neutral' : 'error';
  const tone = changeCents >= 0 ? 'success' : shortfallTone;

  return (
    <Card
      style={[
        styles.card,
        !isNarrow && styles.tallCard,
        isTablet && styles.tabletCard,
        isStacked && styles.stackedCard,
      ]}
    >
      <View accessible aria-label={`${t('sale.cash.tendered')} ${tendered}`} style={styles.half}>
        <Text variant="label" color="muted">
          {t('sale.cash.tendered')}
        </Text>
        <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
          {tendered}
        </Text>
      </View>
      <View
        accessible
        aria-label={`${t('sale.cash.change')} ${change}`}
        aria-live="polite"
        style={[styles.half, { backgroundColor: tones[tone].tint }]}
      >
        <Text variant="label" color={tone}>
          {t('sale.cash.change')}
        </Text>
        <Text variant={variant} color={tone} numberOfLines={1} adjustsFontSizeToFit>
          {change}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, overflow: 'hidden' },
  tallCard: { minHeight: 104 },
  tabletCard: { flexGrow: 1 },
  stackedCard: { flexDirection: 'column' },
  half: { flex: 1, justifyContent: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
});
