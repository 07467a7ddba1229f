import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormDialog } from '@/components/FormDialog';
import { FormTextField } from '@/components/FormTextField';
import type { TextFieldProps } from '@/components/TextField';
import { useRequest } from '@/hooks/use-request';
import { createTextSchema } from './form-schemas';

interface TextDialogProps {
  title: string;
  message?: string;
  submitLabel?: string;
  isDestructive?: boolean;
  field: Pick<TextFieldProps, 'label' | 'hint' | 'autoCapitalize' | 'multiline'>;
  initialText?: string;
  onSave: (text: string) => Promise<unknown>;
  /** Called after saving and after cancelling. */
  onClose: () => void;
}

/** Asks for one required text, and stays open with the reason if saving fails. */
export function TextDialog({
  field,
  initialText = '',
  onSave,
  onClose,
  ...dialogProps
}: TextDialogProps): ReactElement {
  const { t } = useTranslation();
  const { isBusy, errorText, sendRequest } = useRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(object({ text: createTextSchema(t) })),
    defaultValues: { text: initialText },
  });
  const submitForm = handleSubmit(({ text }) => sendRequest(() => onSave(text).then(onClose)));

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
        {...field}
        control={control}
        name="text"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormDialog>
  );
}
