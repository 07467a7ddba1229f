import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListDetailScreen } from '@/components/ListDetailScreen';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { MoreStackParamList } from '@/core/navigation/more-routes';
import { selectCashier, selectOrganisation } from '@/core/session/selectors';
import { trySyncSession } from '@/core/session/sync-session';
import { useLayout } from '@/hooks/use-layout';
import { useRefresh } from '@/hooks/use-refresh';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { OfflineEditBanner } from '../OfflineEditBanner';
import { CashierDetail } from './CashierDetail';
import { CashierList } from './CashierList';
import { NewCashierDialog } from './NewCashierDialog';

export function UsersScreen({
  navigation,
}: NativeStackScreenProps<MoreStackParamList, 'Users'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const dispatch = useAppDispatch();
  const organisationName = useAppSelector((state) => selectOrganisation(state)?.name);
  const ownId = useAppSelector((state) => selectCashier(state)?.id);
  const { isRefreshing, refresh } = useRefresh(() => dispatch(trySyncSession()));
  const [selectedId, setSelectedId] = useState(ownId);
  const [isAdding, setIsAdding] = useState(false);

  function openCashier(cashierId: string): void {
    setSelectedId(cashierId);
    if (!isTablet) navigation.navigate('Cashier', { cashierId });
  }

  return (
    <>
      <ListDetailScreen
        isRefreshing={isRefreshing}
        onRefresh={refresh}
        header={
          <ScreenHeader
            title={t('accounts.users.title')}
            subtitle={organisationName}
            onBack={navigation.goBack}
          />
        }
        banner={<OfflineEditBanner />}
        footer={
          <Button icon="add" label={t('accounts.users.add')} onPress={() => setIsAdding(true)} />
        }
        detail={
          <Screen key={selectedId}>
            {selectedId ? <CashierDetail cashierId={selectedId} /> : null}
          </Screen>
        }
      >
        <CashierList selectedId={isTablet ? selectedId : undefined} onSelect={openCashier} />
      </ListDetailScreen>
      {isAdding && <NewCashierDialog onCreated={openCashier} onClose={() => setIsAdding(false)} />}
    </>
  );
}
