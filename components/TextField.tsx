import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { fontFamilies } from '@/theme/typography';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'editable'> {
  icon?: IconName;
  /** Icon buttons at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isDisabled,
  style,
  icon,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, isDisabled, isFocused, style }}>
      {icon && <Icon name={icon} color={isFocused ? 'text' : 'muted'} />}
      <TextInput
        aria-label={label}
        editable={!isDisabled}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        secureTextEntry={secureTextEntry && !isRevealed}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
      />
      {(Boolean(trailing) || secureTextEntry) && (
        <View style={styles.trailing}>
          {trailing}
          {secureTextEntry && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              color="muted"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 88, paddingVertical: 14, textAlignVertical: 'top' },
  trailing: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
});
