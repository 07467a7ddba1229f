import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { calculateDifferenceCents } from '@/domain/day-close';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/layout';

interface CountComparisonProps {
  expectedCents: number;
  countedCents: number;
  /** Shows the difference without a warning colour. */
  isUncounted?: boolean;
}

function getDifferenceTone(differenceCents: number): Tone {
  if (differenceCents === 0) return 'success';
  return differenceCents < 0 ? 'error' : 'warning';
}

export function CountComparison({
  expectedCents,
  countedCents,
  isUncounted,
}: CountComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { isNarrow } = useLayout();
  const { formatMoney, formatSignedMoney } = useFormat();
  const differenceCents = calculateDifferenceCents(countedCents, expectedCents);
  const tone = isUncounted ? 'neutral' : getDifferenceTone(differenceCents);
  const amounts = [
    [t('cashBook.close.expected'), formatMoney(expectedCents)],
    [t('cashBook.close.counted'), formatMoney(countedCents)],
  ];
  return (
    <Card style={styles.card}>
      <View style={[styles.half, styles.amounts]}>
        {amounts.map(([label, amount]) => (
          <View accessible key={label} style={styles.amount}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="bodyStrong" isTabular>
              {amount}
            </Text>
          </View>
        ))}
      </View>
      <View
        accessible
        aria-live="polite"
        style={[styles.half, styles.difference, { backgroundColor: tones[tone].tint }]}
      >
        <Text variant="label" color={tone}>
          {t('cashBook.close.difference')}
        </Text>
        <Text
          testID="cash-difference"
          variant={isNarrow || Math.abs(differenceCents) >= 100_000 ? 'price' : 'amountSmall'}
          color={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatSignedMoney(differenceCents)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, overflow: 'hidden' },
  half: { justifyContent: 'center', gap: spacing.xs, padding: 14 },
  amounts: { flex: 1 },
  difference: { minWidth: '44%', maxWidth: '62%' },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
