import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import type { Theme, Tone } from '@/theme/colors';
import { fontFamilies, typography, type FontWeight, type TextVariant } from '@/theme/typography';

export type ContentColor = 'text' | 'muted' | 'onPrimary' | Tone;

/** A tone resolves to the shade that is readable on its tint. */
export function getContentColor({ colors, tones }: Theme, color: ContentColor): string {
  const isPlainColor = color === 'text' || color === 'muted' || color === 'onPrimary';
  return isPlainColor ? colors[color] : tones[color].text;
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits the same width. The amount variants always do. */
  isTabular?: boolean;
}

const LARGE_FONT_SIZE = 20;

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const typeStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={typeStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      {...textProps}
      style={[
        typeStyle,
        { color: getContentColor(theme, color), textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
