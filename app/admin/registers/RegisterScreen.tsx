import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { MoreStackParamList } from '@/core/navigation/more-routes';
import { useListRegistersQuery } from '@/core/session/administration';
import { OfflineEditBanner } from '../OfflineEditBanner';
import { RegisterDetail } from './RegisterDetail';

export function RegisterScreen({
  navigation,
  route,
}: NativeStackScreenProps<MoreStackParamList, 'Register'>): ReactElement {
  const { t } = useTranslation();
  const { data } = useListRegistersQuery();
  const register = data?.registers.find(({ id }) => id === route.params.registerId);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('accounts.settings.register')}
          subtitle={t('accounts.registers.title')}
          onBack={navigation.goBack}
        />
      }
      banner={<OfflineEditBanner />}
    >
      {register && <RegisterDetail register={register} />}
    </Screen>
  );
}
