import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailHeading } from '@/components/DetailHeading';
import { EmptyState } from '@/components/EmptyState';
import { IconBadge } from '@/components/IconBadge';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { selectRegister } from '@/core/session/selectors';
import type { RegisterOverview } from '@/domain/api/administration';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { RenameRegisterDialog } from './RenameRegisterDialog';
import { ReplaceDeviceDialog } from './ReplaceDeviceDialog';

export function RegisterDetail({ register }: { register: RegisterOverview }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isThisDevice = useAppSelector((state) => selectRegister(state)?.id === register.id);
  const [openDialog, setOpenDialog] = useState<'rename' | 'replace' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const { name, binding } = register;
  const deviceText = isThisDevice
    ? t('accounts.registers.thisDevice')
    : binding && t('accounts.chooseRegister.inUse', binding);

  return (
    <>
      <DetailHeading
        leading={<IconBadge icon="calculator-outline" size={56} />}
        title={name}
        subtitle={deviceText ?? t('accounts.chooseRegister.free')}
      />
      <Button
        variant="outline"
        size="small"
        label={t('accounts.rename')}
        onPress={() => setOpenDialog('rename')}
      />
      <SectionLabel>{t('accounts.registers.device')}</SectionLabel>
      {binding ? (
        <>
          <ListGroup>
            <KeyValueRow isInset label={t('accounts.name')} value={binding.deviceName} />
            <KeyValueRow
              isInset
              label={t('accounts.registers.boundAt')}
              value={formatDate(binding.boundAt)}
            />
            <KeyValueRow
              isInset
              label={t('accounts.settings.numberPrefix')}
              value={binding.numberPrefix}
            />
          </ListGroup>
          <Text variant="caption" color="muted">
            {t('accounts.registers.replaceHint')}
          </Text>
          <Button
            variant="danger"
            label={t('accounts.registers.replace')}
            onPress={() => setOpenDialog('replace')}
          />
        </>
      ) : (
        <Card>
          <EmptyState
            icon="tablet-landscape-outline"
            tone="neutral"
            title={t('accounts.registers.noDevice')}
            message={t('accounts.registers.noDeviceMessage')}
          />
        </Card>
      )}
      {openDialog === 'rename' && (
        <RenameRegisterDialog register={register} onClose={closeDialog} />
      )}
      {openDialog === 'replace' && (
        <ReplaceDeviceDialog register={register} onClose={closeDialog} />
      )}
    </>
  );
}
