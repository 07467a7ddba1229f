import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { selectUnsyncedEntries } from '@/core/outbox/selectors';
import { saveMasterData } from '@/core/session/administration';
import { selectBinding } from '@/core/session/selectors';
import { endBindingEndpoint, type RegisterOverview } from '@/domain/api/administration';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { RequestDialog } from '../RequestDialog';

interface ReplaceDeviceDialogProps {
  register: RegisterOverview;
  /** Runs after the register is freed, while the dialog is still busy. */
  onFreed?: (registerId: string) => Promise<void>;
  onClose: () => void;
}

export function ReplaceDeviceDialog({
  register: { id, name, binding },
  onFreed,
  onClose,
}: ReplaceDeviceDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isThisDevice = useAppSelector((state) => selectBinding(state)?.id === binding?.id);
  const unsyncedCount = useAppSelector((state) => selectUnsyncedEntries(state).length);
  const isBlocked = isThisDevice && unsyncedCount > 0;

  async function freeRegister(): Promise<void> {
    if (binding) await dispatch(saveMasterData(endBindingEndpoint, { params: { id: binding.id } }));
    await onFreed?.(id);
  }

  return (
    <RequestDialog
      title={t('accounts.registers.replaceTitle', { name })}
      message={
        isThisDevice
          ? t('accounts.registers.replaceOwnMessage')
          : t('accounts.registers.replaceMessage', { deviceName: binding?.deviceName })
      }
      confirmLabel={t('accounts.registers.replace')}
      isConfirmDisabled={isBlocked}
      onConfirm={freeRegister}
      onClose={onClose}
    >
      {isBlocked && (
        <Banner
          title={t('accounts.unsyncedCount', { count: unsyncedCount })}
          message={t('accounts.registers.syncFirst')}
        />
      )}
    </RequestDialog>
  );
}
