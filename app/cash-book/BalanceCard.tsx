import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { selectCashBalanceCents, selectCashTotals } from '@/core/cash-book/selectors';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { BRAND_GRADIENT, ON_BRAND_COLOR } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

export function BalanceCard(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormat();
  const balanceCents = useAppSelector(selectCashBalanceCents);
  const totals = useAppSelector(selectCashTotals);
  const figures = [
    [t('cashBook.summary.float'), formatMoney(totals.float)],
    [t('cashBook.summary.sales'), formatMoney(totals.sale + totals.refund)],
    [t('cashBook.summary.movements'), formatSignedMoney(totals.cash_in + totals.cash_out)],
  ];

  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View accessible style={styles.balance}>
        <Text variant="label" style={styles.text}>
          {t('cashBook.balance')}
        </Text>
        <Text testID="cash-balance" variant="amount" style={styles.text}>
          {formatMoney(balanceCents)}
        </Text>
      </View>
      <View style={styles.figures}>
        {figures.map(([label, amount]) => (
          <View accessible key={label}>
            <Text variant="caption" style={styles.text}>
              {label}
            </Text>
            <Text variant="bodyStrong" isTabular style={styles.text}>
              {amount}
            </Text>
          </View>
        ))}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg + 2,
    borderRadius: radii.card,
    backgroundColor: BRAND_GRADIENT[0],
  },
  balance: { gap: spacing.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  text: { color: ON_BRAND_COLOR },
});
