import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/layout';
import { Text, type TextProps } from './Text';

export function SectionLabel({ style, ...textProps }: TextProps): ReactElement {
  return (
    <Text
      role="heading"
      variant="label"
      color="muted"
      {...textProps}
      style={[styles.label, style]}
    />
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs },
});
