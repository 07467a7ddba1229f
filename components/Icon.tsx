import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { getContentColor, type ContentColor } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text', style }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={getContentColor(theme, color)}
      style={style}
    />
  );
}
