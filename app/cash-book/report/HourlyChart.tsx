import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import type { DayReport } from '@/domain/api/day-close';
import { listHourlyTakings } from '@/domain/day-report-rows';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { applyOpacity } from '@/theme/colors';
import { spacing } from '@/theme/layout';

const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const MAX_LABEL_COUNT = 8;

/** One bar for each hour. The best hour is highlighted and named. */
export function HourlyChart({ report }: { report: DayReport }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatTime } = useFormat();
  const hours = listHourlyTakings(report.takingsByHour);
  const peakCents = Math.max(0, ...hours.map(({ totalCents }) => totalCents));
  const peak = hours.find(({ totalCents }) => totalCents === peakCents);
  if (!peak || peakCents === 0) return null;
  const labelInterval = Math.ceil(hours.length / MAX_LABEL_COUNT);

  function getBarColor(totalCents: number): string {
    if (totalCents <= 0) return colors.border;
    return totalCents === peakCents ? colors.primary : applyOpacity(colors.primary, 0.45);
  }

  return (
    <View accessible style={styles.chart}>
      <View aria-hidden style={styles.columns}>
        {hours.map(({ startsAt, totalCents }, index) => (
          <View key={startsAt} style={styles.column}>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * totalCents) / peakCents),
                  backgroundColor: getBarColor(totalCents),
                },
              ]}
            />
            <Text
              variant="small"
              color="muted"
              align="center"
              isTabular
              maxFontSizeMultiplier={1.3}
              style={styles.hour}
            >
              {index % labelInterval === 0 ? formatTime(startsAt).slice(0, 2) : '\u00a0'}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t('cashBook.report.bestHour', {
          time: formatTime(peak.startsAt),
          amount: formatMoney(peakCents),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm, marginTop: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '100%', borderRadius: spacing.xs },
  hour: { width: spacing.xl },
});
