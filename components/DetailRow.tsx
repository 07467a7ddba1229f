import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { spacing } from '@/theme/layout';

interface DetailRowProps {
  label: string;
  value: string;
  isInset?: boolean;
}

/** A label above a value that may be long, and can be copied. */
export function DetailRow({ label, value, isInset }: DetailRowProps): ReactElement {
  return (
    <View accessible style={[styles.row, isInset && styles.inset]}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text weight="medium" selectable>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.sm + 2 },
  inset: { paddingHorizontal: 14 },
});
