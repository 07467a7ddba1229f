import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import type { AuthStackParamList } from '@/core/navigation/auth-routes';
import { switchAccount } from '@/core/session/organiser-sign-in';
import { selectAccounts } from '@/core/session/selectors';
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
