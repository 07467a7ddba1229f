import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewRegisterDialog } from '@/app/admin/registers/NewRegisterDialog';
import { ReplaceDeviceDialog } from '@/app/admin/registers/ReplaceDeviceDialog';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/Skeleton';
import { useListRegistersQuery } from '@/core/session/administration';
import { bindRegister } from '@/core/session/register-binding';
import { selectHasRight, selectOrganisation } from '@/core/session/selectors';
import type { RegisterOverview } from '@/domain/api/administration';
import { useRefresh } from '@/hooks/use-refresh';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { RegisterChoices } from './RegisterChoices';
import { SwitchAccountButton } from './SwitchAccountButton';

export function ChooseRegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const organisationName = useAppSelector((state) => selectOrganisation(state)?.name);
  const canManage = useAppSelector((state) => selectHasRight(state, 'manageUsers'));
  const { data, error, isLoading, isFetching, refetch } = useListRegistersQuery();
  const { isBusy, errorText, sendRequest } = useRequest();
  const { isRefreshing, refresh } = useRefresh(refetch);
  const [isAdding, setIsAdding] = useState(false);
  const [replacedRegister, setReplacedRegister] = useState<RegisterOverview | null>(null);
  const registers = data?.registers ?? [];
  const isInChecklist = navigation.canGoBack();

  async function bindThisDevice(registerId: string): Promise<void> {
    await dispatch(bindRegister(registerId)).catch((bindError: unknown) => {
      void refetch();
      throw bindError;
    });
    if (isInChecklist) navigation.goBack();
  }

  function chooseRegister(register: RegisterOverview): void {
    if (register.binding) setReplacedRegister(register);
    else void sendRequest(() => bindThisDevice(register.id));
  }

  return (
    <Screen
      width="narrow"
      header={
        <ScreenHeader
          title={t('accounts.chooseRegister.title')}
          subtitle={organisationName}
          onBack={isInChecklist ? navigation.goBack : undefined}
        />
      }
      footer={
        <>
          {errorText ? <Banner tone="error" title={errorText} /> : null}
          {data && canManage && (
            <Button
              variant={registers.length === 0 ? 'primary' : 'tonal'}
              icon="add"
              label={t('accounts.registers.add')}
              onPress={() => setIsAdding(true)}
            />
          )}
          {!isInChecklist && <SwitchAccountButton />}
        </>
      }
      isRefreshing={isRefreshing}
      onRefresh={refresh}
    >
      {isLoading && <SkeletonList rowCount={3} />}
      {error && !data && <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />}
      {data && registers.length === 0 && (
        <EmptyState
          icon="calculator-outline"
          title={t('accounts.chooseRegister.emptyTitle')}
          message={t(
            canManage
              ? 'accounts.chooseRegister.emptyMessage'
              : 'accounts.chooseRegister.askManager',
          )}
        />
      )}
      {registers.length > 0 && (
        <RegisterChoices
          registers={registers}
          canReplace={canManage}
          isBusy={isBusy}
          onChoose={chooseRegister}
        />
      )}
      {isAdding && (
        <NewRegisterDialog
          registerCount={registers.length}
          onCreated={bindThisDevice}
          onClose={() => setIsAdding(false)}
        />
      )}
      {replacedRegister && (
        <ReplaceDeviceDialog
          register={replacedRegister}
          onFreed={bindThisDevice}
          onClose={() => setReplacedRegister(null)}
        />
      )}
    </Screen>
  );
}
