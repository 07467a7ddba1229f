import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

export interface ConfirmDialogProps extends Pick<
  DialogProps,
  'isVisible' | 'title' | 'message' | 'isDismissable' | 'children'
> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  /** Why the last confirmation failed. */
  error?: string;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isBusy,
  isConfirmDisabled,
  isDismissable = true,
  error,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      isDismissable={isDismissable && !isBusy}
      onDismiss={onCancel}
      footer={
        <>
          {error ? <Banner tone="error" title={error} /> : null}
          <Button
            variant={isDestructive ? 'dangerFilled' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            isDisabled={isBusy}
            onPress={onCancel}
          />
        </>
      }
    />
  );
}
