import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { selectRegister } from '@/core/session/selectors';
import type { RegisterOverview } from '@/domain/api/administration';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { RenameRegisterDialog, ReplaceDeviceDialog } from './RegisterDialogs';

export function RegisterCard({ register }: { register: RegisterOverview }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isThisDevice = useAppSelector((state) => selectRegister(state)?.id === register.id);
  const [openDialog, setOpenDialog] = useState<'rename' | 'replace' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const { name, binding } = register;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calculator-outline"
          tone={binding ? 'primary' : 'neutral'}
          title={name}
          caption={
            binding
              ? t('accounts.registers.boundTo', { ...binding, date: formatDate(binding.boundAt) })
              : t('accounts.registers.noDevice')
          }
          trailing={
            isThisDevice && <StatusPill tone="success" label={t('accounts.registers.thisDevice')} />
          }
        />
        <View style={styles.actions}>
          <Button
            variant="text"
            size="small"
            label={t('accounts.rename')}
            accessibilityLabel={`${t('accounts.rename')}: ${name}`}
            onPress={() => setOpenDialog('rename')}
          />
          {binding && (
            <Button
              variant="text"
              size="small"
              label={t('accounts.registers.replace')}
              accessibilityLabel={`${t('accounts.registers.replace')}: ${name}`}
              onPress={() => setOpenDialog('replace')}
            />
          )}
        </View>
      </ListGroup>
      {openDialog === 'rename' && (
        <RenameRegisterDialog register={register} onClose={closeDialog} />
      )}
      {openDialog === 'replace' && (
        <ReplaceDeviceDialog register={register} onClose={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: spacing.xs,
  },
});
