import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/layout';

const CHIP_WIDTHS = [44, 96, 88];
const ROW_WIDTHS = ['70%', '78%', '84%', '90%', '90%', '90%', '90%', '90%'] as const;

export function SeatPlanSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} radius={radii.pill} />
        ))}
      </View>
      <Card style={styles.card}>
        <Skeleton width="46%" height={30} radius={radii.pill} style={styles.stage} />
        {ROW_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={22} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.sm },
  chips: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    overflow: 'hidden',
  },
  stage: { marginBottom: spacing.lg },
});
