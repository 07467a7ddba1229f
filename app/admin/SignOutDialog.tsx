import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { selectAccountEntryCount } from '@/core/outbox/selectors';
import { signOut } from '@/core/session/sign-out';
import type { Account } from '@/core/session/slice';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { RequestDialog } from './RequestDialog';

interface SignOutDialogProps {
  account: Account;
  onClose: () => void;
}

export function SignOutDialog({ account, onClose }: SignOutDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const entryCount = useAppSelector((state) => selectAccountEntryCount(state, account.id));
  return (
    <RequestDialog
      title={t('accounts.signOut.title', { name: account.session.organisation.name })}
      message={t('accounts.signOut.message')}
      confirmLabel={t('accounts.signOut.confirm')}
      onConfirm={() => dispatch(signOut(account.id))}
      onClose={onClose}
    >
      {entryCount > 0 && (
        <Banner
          title={t('accounts.unsyncedCount', { count: entryCount })}
          message={t('accounts.signOut.unsynced')}
        />
      )}
    </RequestDialog>
  );
}
