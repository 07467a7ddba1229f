import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import type { AuthStackParamList } from '@/core/navigation/auth-routes';
import { switchAccount } from '@/core/session/organiser-sign-in';
import { selectAccounts, selectActiveAccountId } from '@/core/session/selectors';
import type { Account } from '@/core/session/slice';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { AccountRow } from './AccountRow';
import { AuthHeading } from './AuthHeading';

export function AccountsScreen({
  navigation,
}: NativeStackScreenProps<AuthStackParamList, 'Accounts'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accounts = useAppSelector(selectAccounts);

  const activeAccountId = useAppSelector(selectActiveAccountId);
  const isFocused = useIsFocused();

  // The list is the root of its stack, so Android's back button would close the app.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !activeAccountId) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dispatch(switchAccount(activeAccountId));
      return true;
    });
    return () => subscription.remove();
  }, [dispatch, isFocused, activeAccountId]);

  function openAccount({ id, email, isSignedIn }: Account): void {
    if (isSignedIn) dispatch(switchAccount(id));
    else navigation.navigate('AccountLogin', { email });
  }

  return (
    <Screen width="narrow" contentStyle={styles.content}>
      <AuthHeading title={t('accounts.list.title')} subtitle={t('accounts.list.subtitle')} />
      <ListGroup>
        {accounts.map((account) => (
          <AccountRow key={account.id} account={account} onPress={() => openAccount(account)} />
        ))}
      </ListGroup>
      <Button
        variant="tonal"
        icon="add"
        label={t('accounts.list.add')}
        onPress={() => navigation.navigate('AccountLogin', {})}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
