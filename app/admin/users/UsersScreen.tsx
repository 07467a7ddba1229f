import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { MoreStackParamList } from '@/core/navigation/more-routes';
import { selectCashier, selectOrganisation } from '@/core/session/selectors';
import { trySyncSession } from '@/core/session/sync-session';
import { useLayout } from '@/hooks/use-layout';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { spacing } from '@/theme/layout';
import { OfflineEditBanner } from '../OfflineEditBanner';
import { CashierDetail } from './CashierDetail';
import { CashierList } from './CashierList';
import { NewCashierDialog } from './NewCashierDialog';

export function UsersScreen({
  navigation,
}: NativeStackScreenProps<MoreStackParamList, 'Users'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isTablet, gutter } = useLayout();
  const dispatch = useAppDispatch();
  const organisationName = useAppSelector((state) => selectOrganisation(state)?.name);
  const ownId = useAppSelector((state) => selectCashier(state)?.id);
  const refresh = useRequest();
  const [selectedId, setSelectedId] = useState(ownId);
  const [isAdding, setIsAdding] = useState(false);

  function openCashier(cashierId: string): void {
    setSelectedId(cashierId);
    if (!isTablet) navigation.navigate('Cashier', { cashierId });
  }

  const header = (
    <ScreenHeader
      title={t('accounts.users.title')}
      subtitle={organisationName}
      onBack={navigation.goBack}
    />
  );
  const addButton = (
    <Button icon="add" label={t('accounts.users.add')} onPress={() => setIsAdding(true)} />
  );
  const paneStyle = [styles.pane, { padding: gutter }];

  return (
    <>
      {isTablet ? (
        <Screen
          header={header}
          banner={<OfflineEditBanner />}
          layout="bare"
          contentStyle={styles.split}
        >
          <View style={[styles.list, { borderColor: colors.border }]}>
            <ScrollView contentContainerStyle={paneStyle}>
              <CashierList selectedId={selectedId} onSelect={openCashier} />
              {addButton}
            </ScrollView>
          </View>
          <ScrollView style={styles.detail} contentContainerStyle={paneStyle}>
            {selectedId ? <CashierDetail key={selectedId} cashierId={selectedId} /> : null}
          </ScrollView>
        </Screen>
      ) : (
        <Screen
          header={header}
          banner={<OfflineEditBanner />}
          footer={addButton}
          isRefreshing={refresh.isBusy}
          onRefresh={() => void refresh.sendRequest(() => dispatch(trySyncSession()))}
        >
          <CashierList onSelect={openCashier} />
        </Screen>
      )}
      {isAdding && <NewCashierDialog onCreated={openCashier} onClose={() => setIsAdding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  split: { flexDirection: 'row' },
  list: { width: '40%', borderRightWidth: 1 },
  detail: { flex: 1 },
  pane: { gap: spacing.md },
});
