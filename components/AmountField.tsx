import { useState, type ReactElement } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { MaskedTextInput } from 'react-native-mask-text';
import { MAX_AMOUNT_CENTS } from '@/domain/limits';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { fontFamilies } from '@/theme/typography';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';

export interface AmountFieldProps
  extends FieldProps, Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'testID'> {
  /** Read once. Change the field's `key` to replace the amount. */
  initialCents?: number;
  onChangeCents: (amountCents: number) => void;
}

const MASK_OPTIONS = {
  en: { precision: 2, decimalSeparator: '.', groupSeparator: ',' },
  de: { precision: 2, decimalSeparator: ',', groupSeparator: '.' },
};

// The digits of the largest amount, one group separator and the decimal separator.
const MAX_MASKED_LENGTH = String(MAX_AMOUNT_CENTS).length + 2;

/**
 * Digits enter from the right, as on a till: "1250" is 12.50. The input is uncontrolled, because
 * `MaskedTextInput` drops keystrokes and loops when its output returns as `value`.
 */
export function AmountField({
  initialCents = 0,
  onChangeCents,
  autoFocus,
  onSubmitEditing,
  testID,
  ...fieldProps
}: AmountFieldProps): ReactElement {
  const language = useLanguage();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame {...fieldProps} isFocused={isFocused}>
      <Text aria-hidden variant="price" color="muted">
        €
      </Text>
      <MaskedTextInput
        {...{ autoFocus, onSubmitEditing, testID }}
        aria-label={fieldProps.label}
        type="currency"
        options={MASK_OPTIONS[language]}
        defaultValue={String(initialCents)}
        maxLength={MAX_MASKED_LENGTH}
        editable={!fieldProps.isDisabled}
        keyboardType="number-pad"
        keyboardAppearance={scheme}
        cursorColor={colors.primary}
        selectTextOnFocus
        onChangeText={(_maskedText, digits) => onChangeCents(Number(digits) || 0)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 58,
    padding: 0,
    fontFamily: fontFamilies.bold,
    fontSize: 26,
    fontVariant: ['tabular-nums'],
  },
});
