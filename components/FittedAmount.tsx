import type { ReactElement } from 'react';
import { typography, type TextVariant } from '@/theme/typography';
import { Text, type TextProps } from './Text';

interface FittedAmountProps extends TextProps {
  variant: TextVariant;
  /** How many characters fit at the variant's size. A longer amount is scaled down. */
  fittingLength: number;
  children: string;
}

/** An amount on one line. It keeps the variant's line height, so that nothing moves as it grows. */
export function FittedAmount({
  fittingLength,
  style,
  ...textProps
}: FittedAmountProps): ReactElement {
  const amount = textProps.children;
  // The space before a trailing currency sign is half as wide as a digit.
  const length = /\s/.test(amount) ? amount.length - 0.5 : amount.length;
  const scale = Math.min(1, fittingLength / length);
  const fontSize = Math.floor(typography[textProps.variant].fontSize * scale);
  // `adjustsFontSizeToFit` covers the user's font scale.
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
      style={[{ fontSize, letterSpacing: fontSize * -0.02 }, style]}
    />
  );
}
