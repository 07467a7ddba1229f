import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RequestDialog } from '@/app/admin/RequestDialog';
import { SignOutDialog } from '@/app/admin/SignOutDialog';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { selectCardOutcomeAccountId } from '@/core/card/selectors';
import { selectAccountEntryCount } from '@/core/outbox/selectors';
import { selectActiveAccountId } from '@/core/session/selectors';
import { removeAccount } from '@/core/session/sign-out';
import type { Account } from '@/core/session/slice';
import { useLayout } from '@/hooks/use-layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';

interface AccountRowProps {
  account: Account;
  onPress: () => void;
}

export function AccountRow({ account, onPress }: AccountRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isNarrow } = useLayout();
  const { id, email, isSignedIn, session } = account;
  const { name } = session.organisation;
  const isActive = useAppSelector((state) => selectActiveAccountId(state) === id);
  const entryCount = useAppSelector((state) => selectAccountEntryCount(state, id));
  const hasOpenCardOutcome = useAppSelector(selectCardOutcomeAccountId) === id;
  const [openDialog, setOpenDialog] = useState<'signOut' | 'remove' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  const unsyncedText = entryCount > 0 && t('accounts.unsyncedCount', { count: entryCount });
  const stateText = isSignedIn ? session.register?.name : t('accounts.list.signedOut');

  return (
    <View style={styles.row}>
      <ListRow
        leading={!isNarrow && <Avatar name={name} size={48} isSelected={isActive && isSignedIn} />}
        title={name}
        caption={[email, stateText, unsyncedText].filter(Boolean).join('\n')}
        onPress={onPress}
        style={styles.account}
      />
      <IconButton
        icon={isSignedIn ? 'log-out-outline' : 'trash-outline'}
        color="muted"
        label={`${t(isSignedIn ? 'accounts.signOut.confirm' : 'common.remove')}: ${name}`}
        onPress={() => setOpenDialog(isSignedIn ? 'signOut' : 'remove')}
      />
      {openDialog === 'signOut' && <SignOutDialog account={account} onClose={closeDialog} />}
      {openDialog === 'remove' && (
        <RequestDialog
          title={t('accounts.list.removeTitle', { name })}
          message={t('accounts.list.removeMessage')}
          confirmLabel={t('common.remove')}
          isConfirmDisabled={entryCount > 0 || hasOpenCardOutcome}
          onConfirm={() => dispatch(removeAccount(id))}
          onClose={closeDialog}
        >
          {unsyncedText ? (
            <Banner title={unsyncedText} message={t('accounts.list.syncFirst')} />
          ) : null}
          {hasOpenCardOutcome && (
            <Banner
              title={t('card.unknown.blocksRemoval')}
              message={t('card.unknown.blocksRemovalHint')}
            />
          )}
        </RequestDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  account: { flex: 1, paddingRight: 0 },
});
