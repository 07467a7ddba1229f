import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import type { Tone } from '@/theme/colors';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  shape?: 'square' | 'circle';
  size?: number;
}

/** An icon on the tint of its tone. */
export function IconBadge({
  icon,
  tone = 'primary',
  shape = 'square',
  size = 40,
}: IconBadgeProps): ReactElement {
  const { tones } = useTheme();
  const isCircle = shape === 'circle';
  const borderRadius = size * (isCircle ? 0.5 : 0.3);
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} color={tone} size={Math.round(size * (isCircle ? 0.45 : 0.5))} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
