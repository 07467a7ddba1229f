import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { FittedAmount } from '@/components/FittedAmount';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import { type Layout, useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { spacing } from '@/theme/layout';
import type { TextVariant } from '@/theme/typography';

interface TenderDisplayProps {
  tenderedCents: number;
  changeCents: number;
}

function getAmountSize({ isNarrow, isTablet, isPortrait }: Layout): {
  variant: TextVariant;
  fittingLength: number;
} {
  if (isTablet)
    return isPortrait
      ? { variant: 'amountLarge', fittingLength: 9 }
      : { variant: 'amount', fittingLength: 9 };
  return isNarrow
    ? { variant: 'amountSmall', fittingLength: 8 }
    : { variant: 'amount', fittingLength: 7 };
}

export function TenderDisplay({ tenderedCents, changeCents }: TenderDisplayProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatMoney } = useFormat();
  const layout = useLayout();
  const { isNarrow, isTablet, isPortrait } = layout;
  // A tablet in portrait has the height to show each amount in full width.
  const isStacked = isTablet && isPortrait;
  const tendered = formatMoney(tenderedCents);
  const change = formatMoney(changeCents);
  const amountSize = getAmountSize(layout);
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
        <FittedAmount {...amountSize}>{tendered}</FittedAmount>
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
        <FittedAmount {...amountSize} color={tone}>
          {change}
        </FittedAmount>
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
