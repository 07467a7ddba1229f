import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { FormExit } from '@/components/FormExit';
import { Keypad } from '@/components/Keypad';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { recordOpeningFloat } from '@/core/cash-book/movements';
import { selectStoredCashBook } from '@/core/cash-book/selectors';
import { selectRegister } from '@/core/session/selectors';
import { applyTenderInput, EMPTY_TENDER } from '@/domain/tender-entry';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { useSingleSave } from './use-single-save';

const COMMON_FLOATS_CENTS = [10_000, 20_000, 30_000];

export function OpeningFloatScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatMoney, formatCompactMoney } = useFormat();
  const { isNarrow } = useLayout();
  const registerName = useAppSelector((state) => selectRegister(state)?.name);
  const lastFloatCents = useAppSelector((state) => selectStoredCashBook(state).lastFloatCents);
  const [{ amountCents }, dispatchInput] = useReducer(applyTenderInput, EMPTY_TENDER);
  const { saveState, saveOnce } = useSingleSave();
  const suggestionsCents = [
    ...new Set(lastFloatCents ? [lastFloatCents, ...COMMON_FLOATS_CENTS] : COMMON_FLOATS_CENTS),
  ];

  return (
    <Screen
      width="narrow"
      header={
        <ScreenHeader
          title={t('cashBook.float.title')}
          subtitle={registerName}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label={t(amountCents > 0 ? 'cashBook.float.submit' : 'cashBook.float.submitEmpty')}
          variant={amountCents > 0 ? 'primary' : 'tonal'}
          icon="checkmark"
          isBusy={saveState !== 'editing'}
          onPress={() => void saveOnce(() => dispatch(recordOpeningFloat(amountCents)))}
        />
      }
    >
      <Card style={styles.amount}>
        <Text variant="label" color="muted">
          {t('cashBook.balance')}
        </Text>
        <Text
          aria-live="polite"
          variant={amountCents < 100_000 && !isNarrow ? 'amountLarge' : 'amount'}
          color={amountCents > 0 ? 'text' : 'muted'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMoney(amountCents)}
        </Text>
        {!isNarrow && (
          <Text variant="caption" color="muted" align="center">
            {t('cashBook.float.hint')}
          </Text>
        )}
      </Card>
      <View style={styles.suggestions}>
        {suggestionsCents.map((suggestionCents) => (
          <Chip
            key={suggestionCents}
            label={formatCompactMoney(suggestionCents)}
            icon={suggestionCents === lastFloatCents ? 'time-outline' : undefined}
            isSelected={suggestionCents === amountCents}
            onPress={() => dispatchInput({ type: 'set', amountCents: suggestionCents })}
          />
        ))}
      </View>
      <Keypad
        hasDoubleZero
        onDigits={(digits) => dispatchInput({ type: 'digits', digits })}
        onDelete={() => dispatchInput({ type: 'delete' })}
        onClear={() => dispatchInput({ type: 'set', amountCents: 0 })}
        style={styles.keypad}
      />
      <FormExit isDirty={amountCents > 0} isSaved={saveState === 'saved'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: {
    flexGrow: 1,
    maxHeight: 220,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  keypad: { marginTop: 'auto' },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
