import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { FormAmountField } from '@/components/FormAmountField';
import { FormExit } from '@/components/FormExit';
import { FormTextField } from '@/components/FormTextField';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { type CashMovementInput, recordCashMovement } from '@/core/cash-book/movements';
import { selectCashBalanceCents } from '@/core/cash-book/selectors';
import type { CashBookScreenProps } from '@/core/navigation/cash-book-routes';
import { CASH_CATEGORIES_BY_DIRECTION, isCoveredByBalance } from '@/domain/cash-book';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { useFormat } from '@/hooks/use-format';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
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
  const { saveState, saveOnce } = useSingleSave();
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
  const { control, handleSubmit, formState, setFocus } = useForm<MovementForm>({
    resolver: yupResolver(schema),
    defaultValues: { amountCents: 0, category: 'other', reason: '' },
  });
  const { field: categoryField } = useController({ control, name: 'category' });
  const enteredCents = useWatch({ control, name: 'amountCents' });
  const amount = formatMoney(enteredCents);
  const newBalanceCents = balanceCents + (direction === 'cash_in' ? enteredCents : -enteredCents);

  const submitForm = handleSubmit((values) =>
    saveOnce(async () => {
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
          onPress={() => void submitForm()}
        />
      }
    >
      <FormAmountField
        control={control}
        name="amountCents"
        label={t('cashBook.movement.amount')}
        autoFocus
        onSubmitEditing={() => setFocus('reason')}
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
      <ChipGroup
        label={t('cashBook.movement.category')}
        options={categories.map((value) => ({ value, label: t(`cashBook.categories.${value}`) }))}
        value={categoryField.value}
        onChange={categoryField.onChange}
      />
      <ListGroup>
        <KeyValueRow isInset label={t('cashBook.balance')} value={balance.amount} />
        <KeyValueRow
          isInset
          isEmphasised
          label={t('cashBook.movement.newBalance')}
          value={formatMoney(newBalanceCents)}
          valueColor={newBalanceCents < 0 ? 'error' : 'text'}
        />
      </ListGroup>
      <FormExit isDirty={formState.isDirty} isSaved={saveState === 'saved'} />
    </Screen>
  );
}
