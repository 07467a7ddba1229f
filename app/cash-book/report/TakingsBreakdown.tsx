import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import type { TakingsGroup } from '@/domain/day-report-rows';
import { sumCents } from '@/domain/money';
import { useFormat } from '@/hooks/use-format';
import { spacing } from '@/theme/layout';

/** Each row with its share of the takings. */
export function TakingsBreakdown({ title, rows }: TakingsGroup): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const positiveCents = sumCents(rows.map(({ totalCents }) => Math.max(0, totalCents)));
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.card}>
        {rows.map(({ key, label, totalCents, ticketCount }) => (
          <View key={key} style={styles.row}>
            <View accessible style={styles.texts}>
              <View style={styles.names}>
                <Text variant="bodyStrong" numberOfLines={2} style={styles.label}>
                  {label}
                </Text>
                <Text variant="caption" color="muted">
                  {t('cashBook.report.ticketCount', { count: ticketCount })}
                </Text>
              </View>
              <Text variant="bodyStrong" isTabular>
                {formatMoney(totalCents)}
              </Text>
            </View>
            <ProgressBar label={label} fraction={totalCents / positiveCents} />
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { gap: spacing.sm },
  texts: { flexDirection: 'row', gap: spacing.md },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
