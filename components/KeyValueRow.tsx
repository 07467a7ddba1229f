import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/layout';
import { Text, type ContentColor } from './Text';

interface KeyValueRowProps {
  label: string;
  value: string;
  valueColor?: ContentColor;
  /** For the total that ends a list. */
  isEmphasised?: boolean;
  /** Adds the horizontal padding of a `ListRow`, for use in a card `ListGroup`. */
  isInset?: boolean;
}

export function KeyValueRow({
  label,
  value,
  valueColor,
  isEmphasised,
  isInset,
}: KeyValueRowProps): ReactElement {
  return (
    <View accessible style={[styles.row, isInset && styles.inset]}>
      <Text
        variant={isEmphasised ? 'bodyStrong' : 'caption'}
        color={isEmphasised ? 'text' : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isEmphasised ? 'price' : 'bodyStrong'}
        color={valueColor}
        align="right"
        isTabular
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  inset: { paddingHorizontal: 14 },
  label: { flex: 1 },
  value: { maxWidth: '62%' },
});
