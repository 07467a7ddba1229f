import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import type { MoreStackParamList } from '@/core/navigation/more-routes';
import { lockRegister } from '@/core/session/cashier-sign-in';
import { selectActiveAccount, selectCashier } from '@/core/session/selectors';
import { accountListOpened } from '@/core/session/slice';
import type { Right } from '@/domain/rights';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { PrintersRow, SyncStatusRow } from './settings/StatusRows';
import { SignOutDialog } from './SignOutDialog';

const MANAGEMENT_LINKS = [
  { route: 'Exports', key: 'exportArchive', icon: 'archive-outline', right: 'export' },
  { route: 'Users', key: 'accounts.users', icon: 'people-outline', right: 'manageUsers' },
  {
    route: 'Registers',
    key: 'accounts.registers',
    icon: 'calculator-outline',
    right: 'manageUsers',
  },
  { route: 'Company', key: 'accounts.company', icon: 'business-outline', right: 'manageUsers' },
  { route: 'AuditLog', key: 'accounts.auditLog', icon: 'time-outline', right: 'manageUsers' },
] as const satisfies { route: string; key: string; icon: IconName; right: Right }[];

export function MoreScreen({
  navigation,
}: NativeStackScreenProps<MoreStackParamList, 'More'>): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectActiveAccount);
  const cashier = useAppSelector(selectCashier);
  const [isSigningOut, setIsSigningOut] = useState(false);
  if (!account || !cashier) return null;

  const { organisation, register } = account.session;
  const managementLinks = MANAGEMENT_LINKS.filter(({ right }) => cashier.rights.includes(right));

  return (
    <Screen header={<ScreenHeader title={t('common.tabs.more')} subtitle={organisation.name} />}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={cashier.name} size={48} isSelected />}
          title={cashier.name}
          caption={t('accounts.switchCashier')}
          hasChevron
          onPress={() => dispatch(lockRegister())}
        />
      </ListGroup>

      <SectionLabel>{register?.name}</SectionLabel>
      <ListGroup>
        <PrintersRow onPress={() => navigation.navigate('Printers')} />
        <SyncStatusRow onPress={() => navigation.navigate('SyncStatus')} />
        <ListRow
          icon="settings-outline"
          title={t('accounts.settings.title')}
          caption={t('accounts.settings.caption')}
          hasChevron
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>

      {managementLinks.length > 0 && (
        <>
          <SectionLabel>{t('accounts.more.management')}</SectionLabel>
          <ListGroup>
            {managementLinks.map(({ route, key, icon }) => (
              <ListRow
                key={route}
                icon={icon}
                title={t(`${key}.title`)}
                caption={t(`${key}.caption`)}
                hasChevron
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </ListGroup>
        </>
      )}

      <SectionLabel>{t('accounts.more.account')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="swap-horizontal-outline"
          title={t('accounts.switchAccount')}
          caption={account.email}
          hasChevron
          onPress={() => dispatch(accountListOpened())}
        />
        <ListRow
          icon="log-out-outline"
          tone="error"
          title={t('accounts.signOut.confirm')}
          onPress={() => setIsSigningOut(true)}
        />
      </ListGroup>
      {isSigningOut && <SignOutDialog account={account} onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
