import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { Icon } from './Icon';

export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.mark,
        { width: size, height: size, borderRadius: size * 0.31, backgroundColor: colors.primary },
      ]}
    >
      <Icon name="ticket" color="onPrimary" size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
});
