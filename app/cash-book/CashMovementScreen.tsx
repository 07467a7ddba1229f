import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as yup from 'yup';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormAmountField } from '@/components/FormAmountField';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { type CashMovementInput, recordCashMovement } from '@/core/cash-book/movements';
import { selectCashBalanceCents } from '@/core/cash-book/selectors';
import type { CashBookScreenProps } from '@/core/navigation/cash-book-routes';
import { CASH_CATEGORIES_BY_DIRECTION, isCoveredByBalance } from '@/domain/cash-book';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { useFormat } from '@/hooks/use-format';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { spacing } from '@/theme/layout';
import { useSingleSave } from './use-single-save';

type MovementForm = Omit<CashMovementInput, 'direction'>;

export function CashMovementScreen({
  navigation,
  route,
}: CashBookScreenProps<'CashMovement'>): ReactElement {
  const { direction } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatMoney } = useFormat();
  const { showToast } = useToast();
  const { saveState, save } = useSingleSave();
  const balanceCents = useAppSelector(selectCashBalanceCents);
  const balance = { amount: formatMoney(balanceCents) };
  const categories = CASH_CATEGORIES_BY_DIRECTION[direction];

  const schema = yup.object({
    amountCents: yup
      .number()
      .required()
      .min(1, t('cashBook.movement.amountRequired'))
      .test('isCovered', t('cashBook.movement.amountTooHigh', balance), (amountCents) =>
        isCoveredByBalance({ direction, amountCents }, balanceCents),
      ),
    category: yup.string().oneOf(categories).required(),
    reason: yup.string().trim().required(t('cashBook.movement.reasonRequired')),
  });
  const { control, handleSubmit, formState } = useForm<MovementForm>({
    resolver: yupResolver(schema),
    defaultValues: { amountCents: 0, category: 'other', reason: '' },
  });
  const { field: categoryField } = useController({ control, name: 'category' });
  const amount = formatMoney(useWatch({ control, name: 'amountCents' }));

  const submit = handleSubmit((values) =>
    save(async () => {
      await dispatch(recordCashMovement({ ...values, direction }));
      showToast(t(`cashBook.movement.saved.${direction}`, { amount }));
    }),
  );

  return (
    <Screen
      width="narrow"
      header={
        <ScreenHeader
          title={t(`cashBook.entryTypes.${direction}`)}
          subtitle={t('cashBook.movement.available', balance)}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label={t(`cashBook.movement.submit.${direction}`, { amount })}
          icon={direction === 'cash_in' ? 'arrow-down' : 'arrow-up'}
          isBusy={saveState !== 'editing'}
          onPress={() => void submit()}
        />
      }
    >
      <FormAmountField
        control={control}
        name="amountCents"
        label={t('cashBook.movement.amount')}
        autoFocus
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('cashBook.movement.reason')}
        placeholder={t('cashBook.movement.example', {
          text: t(`cashBook.movement.placeholders.${direction}`),
        })}
        hint={t('cashBook.movement.reasonHint')}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
      />
      <View>
        <SectionLabel>{t('cashBook.movement.category')}</SectionLabel>
        <View style={styles.categories}>
          {categories.map((category) => (
            <Chip
              key={category}
              label={t(`cashBook.categories.${category}`)}
              isSelected={category === categoryField.value}
              onPress={() => categoryField.onChange(category)}
            />
          ))}
        </View>
      </View>
      <DiscardGuard isDirty={formState.isDirty && saveState === 'editing'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  categories: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
});
