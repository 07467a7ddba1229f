import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { FormDialog } from '@/components/FormDialog';
import { FormTextField } from '@/components/FormTextField';
import { MAX_SCAN_LENGTH, MIN_CODE_PREFIX_LENGTH } from '@/domain/api/check-in';

interface ManualEntryDialogProps {
  onSubmit: (code: string) => void;
  onCancel: () => void;
}

export function ManualEntryDialog({ onSubmit, onCancel }: ManualEntryDialogProps): ReactElement {
  const { t } = useTranslation();
  const count = MIN_CODE_PREFIX_LENGTH;
  const schema = object({
    code: string().trim().defined().min(count, t('checkIn.manual.tooShort', { count })),
  });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { code: '' },
    resolver: yupResolver(schema),
  });
  const submit = (): void => void handleSubmit(({ code }) => onSubmit(code))();

  return (
    <FormDialog
      isVisible
      title={t('checkIn.manual.title')}
      submitLabel={t('checkIn.manual.submit')}
      isDirty={formState.isDirty}
      onSubmit={submit}
      onCancel={onCancel}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('checkIn.manual.label')}
        hint={t('checkIn.manual.hint', { count })}
        maxLength={MAX_SCAN_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </FormDialog>
  );
}
