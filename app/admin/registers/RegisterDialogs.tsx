import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { selectUnsyncedEntries } from '@/core/outbox/selectors';
import { createEntityId, saveMasterData } from '@/core/session/administration';
import { selectBinding } from '@/core/session/selectors';
import type { Register } from '@/domain/api/accounts';
import {
  createRegisterEndpoint,
  endBindingEndpoint,
  type RegisterOverview,
  renameRegisterEndpoint,
} from '@/domain/api/administration';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { NameDialog } from '../NameDialog';
import { RequestDialog } from '../RequestDialog';

interface NewRegisterDialogProps {
  registerCount: number;
  /** Runs after the register is created, while the dialog is still busy. */
  onCreated?: (registerId: string) => Promise<void>;
  onClose: () => void;
}

export function NewRegisterDialog({
  registerCount,
  onCreated,
  onClose,
}: NewRegisterDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [id] = useState(() => dispatch(createEntityId()));

  async function createRegister(name: string): Promise<void> {
    await dispatch(saveMasterData(createRegisterEndpoint, { body: { id, name } }));
    await onCreated?.(id);
  }

  return (
    <NameDialog
      title={t('accounts.registers.add')}
      message={t('accounts.registers.addMessage')}
      submitLabel={t('accounts.registers.create')}
      initialName={t('accounts.registers.defaultName', { number: registerCount + 1 })}
      onSave={createRegister}
      onClose={onClose}
    />
  );
}

interface RenameRegisterDialogProps {
  register: Register;
  onClose: () => void;
}

export function RenameRegisterDialog({
  register,
  onClose,
}: RenameRegisterDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const params = { id: register.id };
  return (
    <NameDialog
      title={t('accounts.registers.rename')}
      initialName={register.name}
      onSave={(name) =>
        dispatch(saveMasterData(renameRegisterEndpoint, { params, body: { name } }))
      }
      onClose={onClose}
    />
  );
}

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
