import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/FormDialog';
import { useRequest } from '@/hooks/use-request';
import { useToast } from '@/hooks/use-toast';
import { createPinSchema, EMPTY_PIN_VALUES } from '../form-schemas';
import { PinFields } from '../PinFields';

interface ResetPinDialogProps {
  name: string;
  onSave: (pin: string) => Promise<unknown>;
  onClose: () => void;
}

export function ResetPinDialog({ name, onSave, onClose }: ResetPinDialogProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { isBusy, errorText, sendRequest } = useRequest();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: yupResolver(createPinSchema(t)),
    defaultValues: EMPTY_PIN_VALUES,
  });

  async function savePin(pin: string): Promise<void> {
    await onSave(pin);
    showToast(t('accounts.users.pinSaved', { name }));
    onClose();
  }

  const submitForm = handleSubmit(({ pin }) => sendRequest(() => savePin(pin)));

  return (
    <FormDialog
      isVisible
      title={t('accounts.users.resetPinTitle', { name })}
      message={t('accounts.users.resetPinMessage')}
      isBusy={isBusy}
      isDirty={formState.isDirty}
      error={errorText}
      onSubmit={submitForm}
      onCancel={onClose}
    >
      <PinFields control={control} setFocus={setFocus} onSubmit={submitForm} />
    </FormDialog>
  );
}
