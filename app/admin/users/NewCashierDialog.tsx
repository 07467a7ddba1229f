import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/FormDialog';
import { FormTextField } from '@/components/FormTextField';
import { createEntityId, saveMasterData } from '@/core/session/administration';
import { createCashierEndpoint } from '@/domain/api/administration';
import type { Right } from '@/domain/rights';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch } from '@/hooks/use-store';
import { type CashierValues, createCashierSchema, EMPTY_CASHIER_VALUES } from '../form-schemas';
import { PinFields } from '../PinFields';

const INITIAL_RIGHTS: Right[] = ['sell', 'reprint', 'cashbook'];

interface NewCashierDialogProps {
  onCreated: (cashierId: string) => void;
  onClose: () => void;
}

export function NewCashierDialog({ onCreated, onClose }: NewCashierDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [id] = useState(() => dispatch(createEntityId()));
  const { isBusy, errorText, sendRequest } = useRequest();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: yupResolver(createCashierSchema(t)),
    defaultValues: EMPTY_CASHIER_VALUES,
  });

  async function createCashier({ name, pin }: CashierValues): Promise<void> {
    const body = { id, name, pin, rights: INITIAL_RIGHTS };
    await dispatch(saveMasterData(createCashierEndpoint, { body }));
    onClose();
    onCreated(id);
  }

  const submitForm = handleSubmit((values) => sendRequest(() => createCashier(values)));

  return (
    <FormDialog
      isVisible
      title={t('accounts.users.add')}
      message={t('accounts.users.addMessage')}
      submitLabel={t('common.add')}
      isBusy={isBusy}
      isDirty={formState.isDirty}
      error={errorText}
      onSubmit={submitForm}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('accounts.name')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus('pin')}
      />
      <PinFields control={control} setFocus={setFocus} onSubmit={submitForm} />
    </FormDialog>
  );
}
