import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createEntityId, saveMasterData } from '@/core/session/administration';
import { createRegisterEndpoint } from '@/domain/api/administration';
import { useAppDispatch } from '@/hooks/use-store';
import { TextDialog } from '../TextDialog';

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
    <TextDialog
      title={t('accounts.registers.add')}
      message={t('accounts.registers.addMessage')}
      submitLabel={t('accounts.registers.create')}
      field={{ label: t('accounts.name'), autoCapitalize: 'words' }}
      initialText={t('accounts.registers.defaultName', { number: registerCount + 1 })}
      onSave={createRegister}
      onClose={onClose}
    />
  );
}
