import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  isSelected?: boolean;
}

/** The first letters of the first and the last word of `name`. */
function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([firstLetter]) => firstLetter ?? '');
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

export function Avatar({ name, size = 38, isSelected }: AvatarProps): ReactElement {
  const { colors, tones } = useTheme();
  const backgroundColor = isSelected ? colors.primary : tones.primary.tint;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size * 0.32, backgroundColor },
      ]}
    >
      <Text
        variant={size >= 48 ? 'heading' : 'caption'}
        weight="bold"
        color={isSelected ? 'onPrimary' : 'primary'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
