import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import type { PaymentMethod } from '@/domain/api/orders';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { radii, spacing } from '@/theme/layout';

interface RefundAmountProps {
  method: PaymentMethod;
  amountCents: number;
}

export function RefundAmount({ method, amountCents }: RefundAmountProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatMoney } = useFormat();
  return (
    <View accessible style={[styles.refund, { backgroundColor: tones.primary.tint }]}>
      <Text variant="label" color="primary" align="center">
        {t(`orders.cancel.payOut.${method}`)}
      </Text>
      <Text variant="amountLarge" align="center" isTabular adjustsFontSizeToFit numberOfLines={1}>
        {formatMoney(amountCents)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  refund: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card },
});
