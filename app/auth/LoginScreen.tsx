import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import type { AuthStackParamList } from '@/core/navigation/auth-routes';
import { selectUnsyncedEntries } from '@/core/outbox/selectors';
import { selectActiveAccount } from '@/core/session/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { AuthHeading } from './AuthHeading';
import { LoginCard } from './LoginCard';
import { SwitchAccountButton } from './SwitchAccountButton';

/** The first sign-in on this device, or the return of the active account after its sign-out. */
export function LoginScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAppSelector(selectActiveAccount);
  const unsyncedCount = useAppSelector((state) => selectUnsyncedEntries(state).length);

  return (
    <Screen width="narrow" contentStyle={styles.content}>
      <AuthHeading
        title={t(account ? 'accounts.login.againTitle' : 'accounts.login.title')}
        subtitle={
          account
            ? t('accounts.login.againSubtitle', { name: account.session.organisation.name })
            : t('accounts.login.subtitle')
        }
      />
      {unsyncedCount > 0 && (
        <Banner
          title={t('accounts.unsyncedCount', { count: unsyncedCount })}
          message={t('accounts.signOut.unsynced')}
        />
      )}
      <LoginCard key={account?.id} email={account?.email} />
      {account && <SwitchAccountButton />}
    </Screen>
  );
}

/** Opens from the list of accounts. */
export function AccountLoginScreen({
  navigation,
  route,
}: NativeStackScreenProps<AuthStackParamList, 'AccountLogin'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  return (
    <Screen width="narrow" contentStyle={styles.content}>
      <AuthHeading
        title={t(email ? 'accounts.login.againTitle' : 'accounts.list.add')}
        subtitle={t('accounts.login.subtitle')}
      />
      <LoginCard email={email} />
      <Button variant="text" size="small" label={t('common.back')} onPress={navigation.goBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
