import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/Skeleton';
import { useListRegistersQuery } from '@/core/session/administration';
import { selectOrganisation } from '@/core/session/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { OfflineEditBanner } from '../OfflineEditBanner';
import { RegisterCard } from './RegisterCard';
import { NewRegisterDialog } from './RegisterDialogs';

export function RegistersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisationName = useAppSelector((state) => selectOrganisation(state)?.name);
  const { data, error, isLoading, isFetching, refetch } = useListRegistersQuery();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('accounts.registers.title')}
          subtitle={organisationName}
          onBack={navigation.goBack}
        />
      }
      banner={data && <OfflineEditBanner />}
      footer={
        data && (
          <Button
            icon="add"
            label={t('accounts.registers.add')}
            onPress={() => setIsAdding(true)}
          />
        )
      }
      onRefresh={refetch}
    >
      {isLoading && <SkeletonList rowCount={3} />}
      {error && !data && <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />}
      {data?.registers.map((register) => (
        <RegisterCard key={register.id} register={register} />
      ))}
      {data && isAdding && (
        <NewRegisterDialog
          registerCount={data.registers.length}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
