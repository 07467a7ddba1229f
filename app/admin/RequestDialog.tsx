import type { ReactElement } from 'react';
import { ConfirmDialog, type ConfirmDialogProps } from '@/components/ConfirmDialog';
import { useRequest } from '@/hooks/use-request';

interface RequestDialogProps extends Pick<
  ConfirmDialogProps,
  'title' | 'message' | 'confirmLabel' | 'isConfirmDisabled' | 'children'
> {
  onConfirm: () => Promise<unknown>;
  /** Called after success and after cancelling. */
  onClose: () => void;
}

/** Confirms a destructive request, and stays open with the reason if it fails. */
export function RequestDialog({ onConfirm, onClose, ...props }: RequestDialogProps): ReactElement {
  const { isBusy, errorText, sendRequest } = useRequest();
  return (
    <ConfirmDialog
      {...props}
      isVisible
      isDestructive
      isBusy={isBusy}
      error={errorText}
      onConfirm={() => void sendRequest(() => onConfirm().then(onClose))}
      onCancel={onClose}
    />
  );
}
