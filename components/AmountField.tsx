import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { mask } from 'react-native-mask-text';
import { MAX_AMOUNT_CENTS } from '@/domain/limits';
import { formatCents, parseAmountCents } from '@/domain/money';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { fontFamilies } from '@/theme/typography';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';

export interface AmountFieldProps
  extends FieldProps, Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'testID'> {
  /** Read once. Change the field's `key` to replace the amount. */
  initialCents?: number;
  /** Receives 0 for an empty field, and null for a text that is not an amount. */
  onChangeCents: (amountCents: number | null) => void;
}

const MASK_OPTIONS = {
  en: { precision: 2, decimalSeparator: '.', groupSeparator: ',' },
  de: { precision: 2, decimalSeparator: ',', groupSeparator: '.' },
};

function parseFieldText(text: string): number | null {
  return text.trim() === '' ? 0 : parseAmountCents(text);
}

/** Takes euros in German or English notation, and masks the text when it loses the focus. */
export function AmountField({
  initialCents = 0,
  onChangeCents,
  autoFocus,
  onSubmitEditing,
  testID,
  error,
  ...fieldProps
}: AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors, scheme } = useTheme();
  const maskCents = (amountCents: number): string =>
    mask(amountCents, undefined, 'currency', MASK_OPTIONS[language]);
  const [text, setText] = useState(initialCents === 0 ? '' : maskCents(initialCents));
  const [isFocused, setIsFocused] = useState(false);
  const amountCents = parseFieldText(text);
  const formatError = t('cashBook.amountInvalid', {
    maximum: formatCents(MAX_AMOUNT_CENTS, language),
  });

  return (
    <FieldFrame
      {...fieldProps}
      error={amountCents === null ? formatError : error}
      isFocused={isFocused}
    >
      <Text aria-hidden variant="price" color="muted">
        €
      </Text>
      <TextInput
        {...{ autoFocus, onSubmitEditing, testID }}
        aria-label={fieldProps.label}
        value={text}
        placeholder={maskCents(0)}
        placeholderTextColor={colors.muted}
        editable={!fieldProps.isDisabled}
        keyboardType="decimal-pad"
        keyboardAppearance={scheme}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={1.3}
        selectTextOnFocus
        onChangeText={(newText) => {
          setText(newText);
          onChangeCents(parseFieldText(newText));
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          if (amountCents) setText(maskCents(amountCents));
        }}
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
