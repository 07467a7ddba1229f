import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { MoreStackParamList } from '@/core/navigation/more-routes';
import { OfflineEditBanner } from '../OfflineEditBanner';
import { CashierDetail } from './CashierDetail';

export function CashierScreen({
  navigation,
  route,
}: NativeStackScreenProps<MoreStackParamList, 'Cashier'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('accounts.users.cashier')}
          subtitle={t('accounts.users.title')}
          onBack={navigation.goBack}
        />
      }
      banner={<OfflineEditBanner />}
    >
      <CashierDetail cashierId={route.params.cashierId} />
    </Screen>
  );
}
