import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { spacing } from '@/theme/layout';

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
}

/** Side by side on a tablet, and one below the other on a phone. For a `Screen` of full width. */
export function Columns({ left, right }: ColumnsProps): ReactElement {
  const { isTablet, gutter } = useLayout();
  const columnStyle = [styles.stack, isTablet && styles.half];
  return (
    <View style={isTablet ? [styles.row, { gap: gutter }] : styles.stack}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
