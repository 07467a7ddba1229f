import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { ListDetailScreen } from '@/components/ListDetailScreen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/Skeleton';
import type { MoreStackParamList } from '@/core/navigation/more-routes';
import { useListRegistersQuery } from '@/core/session/administration';
import { selectOrganisation, selectRegister } from '@/core/session/selectors';
import type { RegisterOverview } from '@/domain/api/administration';
import { useLayout } from '@/hooks/use-layout';
import { useRefresh } from '@/hooks/use-refresh';
import { useAppSelector } from '@/hooks/use-store';
import { OfflineEditBanner } from '../OfflineEditBanner';
import { NewRegisterDialog } from './NewRegisterDialog';
import { RegisterDetail } from './RegisterDetail';

export function RegistersScreen({
  navigation,
}: NativeStackScreenProps<MoreStackParamList, 'Registers'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const organisationName = useAppSelector((state) => selectOrganisation(state)?.name);
  const ownId = useAppSelector((state) => selectRegister(state)?.id);
  const { data, error, isLoading, isFetching, refetch } = useListRegistersQuery();
  const { isRefreshing, refresh } = useRefresh(refetch);
  const [selectedId, setSelectedId] = useState(ownId);
  const [isAdding, setIsAdding] = useState(false);
  const selectedRegister = data?.registers.find(({ id }) => id === selectedId);

  function openRegister(registerId: string): void {
    setSelectedId(registerId);
    if (!isTablet) navigation.navigate('Register', { registerId });
  }

  const renderRow = ({ id, name, binding }: RegisterOverview): ReactElement => (
    <ListRow
      key={id}
      icon="calculator-outline"
      tone={binding ? 'primary' : 'neutral'}
      title={name}
      caption={
        id === ownId
          ? t('accounts.registers.thisDevice')
          : (binding?.deviceName ?? t('accounts.registers.noDevice'))
      }
      valueCaption={binding?.numberPrefix}
      hasChevron={!isTablet}
      isSelected={isTablet && id === selectedId}
      onPress={() => openRegister(id)}
    />
  );

  return (
    <>
      <ListDetailScreen
        isRefreshing={isRefreshing}
        onRefresh={refresh}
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
        detail={
          selectedRegister && (
            <Screen key={selectedId}>
              <RegisterDetail register={selectedRegister} />
            </Screen>
          )
        }
      >
        {isLoading && <SkeletonList rowCount={3} />}
        {error && !data && <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />}
        {data && <ListGroup>{data.registers.map(renderRow)}</ListGroup>}
      </ListDetailScreen>
      {data && isAdding && (
        <NewRegisterDialog
          registerCount={data.registers.length}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
