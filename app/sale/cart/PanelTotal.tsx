import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { sumCents, type VatTotal } from '@/domain/money';
import { useFormat } from '@/hooks/use-format';
import { spacing } from '@/theme/layout';

export function PanelTotal({ vatTotals }: { vatTotals: VatTotal[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const totalCents = sumCents(vatTotals.map(({ grossCents }) => grossCents));

  return (
    <View accessible style={styles.total}>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t('sale.cart.total')}</Text>
        {vatTotals
          .filter(({ grossCents }) => grossCents > 0)
          .map(({ vatRatePercent: rate, vatCents }) => (
            <Text key={rate} variant="caption" color="muted">
              {rate === 0
                ? t('sale.cart.vatExempt')
                : t('sale.cart.vat', { amount: formatMoney(vatCents), rate })}
            </Text>
          ))}
      </View>
      <Text variant="amount" style={styles.amount}>
        {formatMoney(totalCents)}
      </Text>
    </View>
  );
}

// A long amount wraps to a line of its own.
const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: 14,
  },
  texts: { flexGrow: 1, flexBasis: 130 },
  amount: { marginLeft: 'auto' },
});
