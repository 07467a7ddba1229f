import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveMasterData } from '@/core/session/administration';
import type { Register } from '@/domain/api/accounts';
import { renameRegisterEndpoint } from '@/domain/api/administration';
import { useAppDispatch } from '@/hooks/use-store';
import { TextDialog } from '../TextDialog';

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
    <TextDialog
      title={t('accounts.registers.rename')}
      field={{ label: t('accounts.name'), autoCapitalize: 'words' }}
      initialText={register.name}
      onSave={(name) =>
        dispatch(saveMasterData(renameRegisterEndpoint, { params, body: { name } }))
      }
      onClose={onClose}
    />
  );
}
