import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormDialog } from '@/components/FormDialog';
import { FormTextField } from '@/components/FormTextField';
import { useRequest } from '@/hooks/use-request';
import { createTextSchema } from './form-schemas';

interface NameDialogProps {
  title: string;
  message?: string;
  submitLabel?: string;
  initialName: string;
  onSave: (name: string) => Promise<unknown>;
  /** Called after saving and after cancelling. */
  onClose: () => void;
}

export function NameDialog({
  initialName,
  onSave,
  onClose,
  ...dialogProps
}: NameDialogProps): ReactElement {
  const { t } = useTranslation();
  const { isBusy, errorText, sendRequest } = useRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(object({ name: createTextSchema(t) })),
    defaultValues: { name: initialName },
  });
  const submitForm = handleSubmit(({ name }) => sendRequest(() => onSave(name).then(onClose)));

  return (
    <FormDialog
      {...dialogProps}
      isVisible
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
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormDialog>
  );
}
