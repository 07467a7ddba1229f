import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Columns } from '@/components/Columns';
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
import { useLayout } from '@/hooks/use-layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { FiscalStatusRow } from './fiscal/FiscalStatusRow';
import { CardTerminalRow, PrintersRow, SyncStatusRow } from './settings/StatusRows';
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
  const { isTablet } = useLayout();
  const account = useAppSelector(selectActiveAccount);
  const cashier = useAppSelector(selectCashier);
  const [isSigningOut, setIsSigningOut] = useState(false);
  if (!account || !cashier) return null;

  const { organisation, register } = account.session;
  const managementLinks = MANAGEMENT_LINKS.filter(({ right }) => cashier.rights.includes(right));

  const registerSection = (
    <>
      <SectionLabel numberOfLines={1}>{register?.name}</SectionLabel>
      <ListGroup>
        <PrintersRow onPress={() => navigation.navigate('Printers')} />
        {isTablet && <CardTerminalRow onPress={() => navigation.navigate('CardTerminal')} />}
        {isTablet && <FiscalStatusRow onPress={() => navigation.navigate('FiscalStatus')} />}
        <SyncStatusRow onPress={() => navigation.navigate('SyncStatus')} />
        <ListRow
          icon="settings-outline"
          title={t('accounts.settings.title')}
          caption={t('accounts.settings.caption')}
          hasChevron
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </>
  );
  const managementSection = managementLinks.length > 0 && (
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
  );
  const accountSection = (
    <>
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
    </>
  );

  return (
    <Screen
      width="full"
      header={<ScreenHeader title={t('common.tabs.more')} subtitle={organisation.name} />}
    >
      <ListGroup>
        <ListRow
          leading={<Avatar name={cashier.name} size={48} isSelected />}
          title={cashier.name}
          caption={t('accounts.switchCashier')}
          hasChevron
          onPress={() => dispatch(lockRegister())}
        />
      </ListGroup>

      <Columns
        left={registerSection}
        right={
          <>
            {managementSection}
            {accountSection}
          </>
        }
      />
      {isSigningOut && <SignOutDialog account={account} onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
