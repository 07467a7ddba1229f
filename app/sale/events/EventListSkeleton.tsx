import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { useLayout } from '@/hooks/use-layout';
import { radii, spacing } from '@/theme/layout';

function CardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Skeleton width={48} height={48} radius={radii.control} />
        <View style={styles.lines}>
          <Skeleton width="60%" />
          <Skeleton width="40%" height={10} />
        </View>
      </View>
      <Skeleton height={5} />
      <Skeleton width="35%" height={10} />
    </Card>
  );
}

export function EventListSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { gutter, isTablet } = useLayout();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { padding: gutter }]}
    >
      <Skeleton width={64} />
      {[0, 1, 2].map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <CardSkeleton />
          {isTablet && <CardSkeleton />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, gap: spacing.md },
  lines: { flex: 1, justifyContent: 'center', gap: spacing.sm },
});
