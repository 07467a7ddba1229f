import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { MAX_DENOMINATION_COUNT } from '@/domain/day-close';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/layout';
import { fontFamilies } from '@/theme/typography';

interface DenominationRowProps {
  valueCents: number;
  count: number;
  onChange: (count: number) => void;
}

export function DenominationRow({
  valueCents,
  count,
  onChange,
}: DenominationRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { formatMoney, formatCompactMoney } = useFormat();
  const value = formatCompactMoney(valueCents);
  return (
    <View style={styles.row}>
      <Text variant="subheading" isTabular style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="remove"
        color="primary"
        label={t('cashBook.close.decrease', { value })}
        isDisabled={count === 0}
        onPress={() => onChange(count - 1)}
      />
      <TextInput
        aria-label={t('cashBook.close.countOf', { value })}
        value={count > 0 ? String(count) : ''}
        placeholder="0"
        placeholderTextColor={colors.muted}
        keyboardType="number-pad"
        keyboardAppearance={scheme}
        cursorColor={colors.primary}
        maxLength={String(MAX_DENOMINATION_COUNT).length}
        maxFontSizeMultiplier={1.3}
        selectTextOnFocus
        onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.background, borderColor: colors.border },
        ]}
      />
      <IconButton
        icon="add"
        color="primary"
        label={t('cashBook.close.increase', { value })}
        isDisabled={count === MAX_DENOMINATION_COUNT}
        onPress={() => onChange(count + 1)}
      />
      <Text
        variant={count > 0 ? 'bodyStrong' : 'body'}
        color={count > 0 ? 'text' : 'muted'}
        align="right"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.sum}
      >
        {formatMoney(count * valueCents)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  value: { flex: 2 },
  sum: { flex: 3 },
  input: {
    width: 50,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderWidth: 1,
    borderRadius: radii.small,
    fontFamily: fontFamilies.semibold,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
