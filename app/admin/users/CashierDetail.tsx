import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DetailHeading } from '@/components/DetailHeading';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { saveMasterData } from '@/core/session/administration';
import { selectCashier, selectCashiers } from '@/core/session/selectors';
import { type CashierChanges, updateCashierEndpoint } from '@/domain/api/administration';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { RequestDialog } from '../RequestDialog';
import { TextDialog } from '../TextDialog';
import { ResetPinDialog } from './ResetPinDialog';
import { RightSwitches } from './RightSwitches';

/** Each change is saved at once. Managers cannot lock themselves out here. */
export function CashierDetail({ cashierId }: { cashierId: string }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cashier = useAppSelector((state) =>
    selectCashiers(state).find(({ id }) => id === cashierId),
  );
  const isSelf = useAppSelector((state) => selectCashier(state)?.id === cashierId);
  const activation = useRequest();
  const [openDialog, setOpenDialog] = useState<'rename' | 'pin' | 'deactivate' | null>(null);
  if (!cashier) return null;

  const { name, rights, isActive } = cashier;
  const closeDialog = (): void => setOpenDialog(null);
  const saveChanges = (body: CashierChanges): Promise<unknown> =>
    dispatch(saveMasterData(updateCashierEndpoint, { params: { id: cashierId }, body }));

  return (
    <>
      <DetailHeading
        leading={<Avatar name={name} size={56} isSelected={isActive} />}
        title={name}
        subtitle={t(isActive ? 'accounts.users.active' : 'accounts.users.deactivated')}
      />
      <View style={styles.row}>
        <Button
          variant="outline"
          size="small"
          label={t('accounts.rename')}
          onPress={() => setOpenDialog('rename')}
          style={styles.fill}
        />
        <Button
          variant="outline"
          size="small"
          label={t('accounts.users.resetPin')}
          onPress={() => setOpenDialog('pin')}
          style={styles.fill}
        />
      </View>

      {isActive ? (
        <>
          <SectionLabel>{t('accounts.users.rights')}</SectionLabel>
          <RightSwitches
            rights={rights}
            isSelf={isSelf}
            onSave={(newRights) => saveChanges({ rights: newRights })}
          />
        </>
      ) : (
        <>
          <Text color="muted">{t('accounts.users.deactivatedMessage')}</Text>
          {activation.errorText ? <Banner tone="error" title={activation.errorText} /> : null}
          <Button
            variant="tonal"
            label={t('accounts.users.activate')}
            isBusy={activation.isBusy}
            onPress={() => void activation.sendRequest(() => saveChanges({ isActive: true }))}
          />
        </>
      )}
      {isActive && !isSelf && (
        <Button
          variant="danger"
          label={t('accounts.users.deactivate')}
          onPress={() => setOpenDialog('deactivate')}
        />
      )}

      {openDialog === 'rename' && (
        <TextDialog
          title={t('accounts.users.rename')}
          field={{ label: t('accounts.name'), autoCapitalize: 'words' }}
          initialText={name}
          onSave={(newName) => saveChanges({ name: newName })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'pin' && (
        <ResetPinDialog name={name} onSave={(pin) => saveChanges({ pin })} onClose={closeDialog} />
      )}
      {openDialog === 'deactivate' && (
        <RequestDialog
          title={t('accounts.users.deactivateTitle', { name })}
          message={t('accounts.users.deactivateMessage')}
          confirmLabel={t('accounts.users.deactivateConfirm')}
          onConfirm={() => saveChanges({ isActive: false })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
