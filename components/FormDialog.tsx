import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

interface FormDialogProps extends Omit<
  ConfirmDialogProps,
  'confirmLabel' | 'onConfirm' | 'isConfirmDisabled' | 'isDismissable'
> {
  submitLabel?: string;
  onSubmit: () => void;
  isSubmitDisabled?: boolean;
  /** While true, only the Cancel button closes the dialog, so that a stray tap loses no input. */
  isDirty?: boolean;
}

export function FormDialog({
  submitLabel,
  onSubmit,
  isSubmitDisabled,
  isDirty,
  ...dialogProps
}: FormDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      confirmLabel={submitLabel ?? t('common.save')}
      isConfirmDisabled={isSubmitDisabled}
      isDismissable={!isDirty}
      onConfirm={onSubmit}
    />
  );
}
