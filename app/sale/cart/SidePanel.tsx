import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { WIDE_MIN_WIDTH } from '@/theme/layout';

/** The column at the right of a tablet, which holds the cart and then the order. */
export function SidePanel({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { gutter } = useLayout();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.panel,
        {
          width: width >= WIDE_MIN_WIDTH ? 372 : 340,
          paddingHorizontal: gutter,
          paddingBottom: Math.max(insets.bottom, gutter),
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { paddingTop: 10, borderLeftWidth: 1 } });
