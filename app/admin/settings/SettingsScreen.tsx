import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import type { MoreStackParamList } from '@/core/navigation/more-routes';
import {
  selectBinding,
  selectHasRight,
  selectRegister,
  selectTimeZone,
} from '@/core/session/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { FiscalStatusRow } from '../fiscal/FiscalStatusRow';
import { RenameRegisterDialog } from '../registers/RenameRegisterDialog';
import { CardTerminalRow, PrintersRow, SyncStatusRow } from './StatusRows';

export function SettingsScreen({
  navigation,
}: NativeStackScreenProps<MoreStackParamList, 'Settings'>): ReactElement | null {
  const { t } = useTranslation();
  const register = useAppSelector(selectRegister);
  const numberPrefix = useAppSelector((state) => selectBinding(state)?.numberPrefix ?? '');
  const timeZone = useAppSelector(selectTimeZone);
  const canManage = useAppSelector((state) => selectHasRight(state, 'manageUsers'));
  const [isRenaming, setIsRenaming] = useState(false);
  if (!register) return null;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('accounts.settings.title')}
          subtitle={register.name}
          onBack={navigation.goBack}
        />
      }
    >
      <SectionLabel>{t('accounts.settings.register')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="pricetag-outline"
          title={t('accounts.settings.registerName')}
          caption={register.name}
          hasChevron={canManage}
          onPress={canManage ? () => setIsRenaming(true) : undefined}
        />
        <PrintersRow onPress={() => navigation.navigate('Printers')} />
        <CardTerminalRow onPress={() => navigation.navigate('CardTerminal')} />
      </ListGroup>

      <SectionLabel>{t('accounts.settings.status')}</SectionLabel>
      <ListGroup>
        <FiscalStatusRow onPress={() => navigation.navigate('FiscalStatus')} />
        <SyncStatusRow onPress={() => navigation.navigate('SyncStatus')} />
      </ListGroup>

      <SectionLabel>{t('accounts.settings.about')}</SectionLabel>
      <ListGroup>
        <KeyValueRow isInset label={t('accounts.settings.numberPrefix')} value={numberPrefix} />
        <KeyValueRow isInset label={t('accounts.settings.timeZone')} value={timeZone} />
        <KeyValueRow
          isInset
          label={t('accounts.settings.version')}
          value={Constants.expoConfig?.version ?? '–'}
        />
      </ListGroup>

      {isRenaming && (
        <RenameRegisterDialog register={register} onClose={() => setIsRenaming(false)} />
      )}
    </Screen>
  );
}
