import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ListDetailScreen } from '@/components/ListDetailScreen';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { updateCashCount } from '@/core/cash-book/day-close';
import { selectCashBalanceCents, selectDayCloseDraft } from '@/core/cash-book/selectors';
import type { CashBookScreenProps } from '@/core/navigation/cash-book-routes';
import { openDrawer } from '@/core/printing/drawer';
import { selectDrawerPrinter } from '@/core/printing/selectors';
import { selectRegister } from '@/core/session/selectors';
import { summariseCount } from '@/domain/day-close';
import { useLayout } from '@/hooks/use-layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { BlockerList } from './BlockerList';
import { CashCounter } from './CashCounter';
import { CountComparison } from './CountComparison';
import { DayCloseDialog } from './DayCloseDialog';
import { ExpectedCash } from './ExpectedCash';
import { useDayCloseBlockers } from './use-day-close-blockers';

export function DayCloseScreen({ navigation }: CashBookScreenProps<'DayClose'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isTablet } = useLayout();
  const registerName = useAppSelector((state) => selectRegister(state)?.name);
  const expectedCents = useAppSelector(selectCashBalanceCents);
  const { count } = useAppSelector(selectDayCloseDraft);
  const hasDrawer = useAppSelector((state) => selectDrawerPrinter(state) !== null);
  const blockers = useDayCloseBlockers();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isCountInvalid, setIsCountInvalid] = useState(false);
  const { countedCents } = summariseCount(count);
  const amounts = { expectedCents, countedCents };
  const isBlocked = blockers.length > 0;

  const blockerList = isBlocked && (
    <BlockerList
      blockers={blockers}
      onShowFiscalStatus={() => navigation.navigate('FiscalStatus')}
    />
  );
  const drawerButton = hasDrawer && (
    <Button
      variant="outline"
      size="small"
      icon="file-tray-outline"
      label={t('cashBook.close.openDrawer')}
      onPress={() => void dispatch(openDrawer('day-close-count'))}
    />
  );
  const footer = (
    <View style={styles.footer}>
      <CountComparison {...amounts} isUncounted={countedCents === 0} />
      {isBlocked && !isTablet && (
        <Text variant="caption" color="warning" align="center">
          {t('cashBook.close.blockedHint')}
        </Text>
      )}
      <Button
        label={t('cashBook.close.submit')}
        icon="lock-closed-outline"
        isDisabled={isBlocked || isCountInvalid}
        onPress={() => setIsConfirming(true)}
      />
    </View>
  );

  return (
    <>
      <ListDetailScreen
        isSummary
        header={
          <ScreenHeader
            title={t('cashBook.close.title')}
            subtitle={registerName}
            onBack={navigation.goBack}
          />
        }
        footer={!isTablet && footer}
        detail={
          <Screen footer={footer}>
            {blockerList}
            <ExpectedCash />
            {drawerButton}
          </Screen>
        }
      >
        {!isTablet && blockerList}
        {!isTablet && drawerButton}
        <CashCounter
          count={count}
          onChange={(changes, isInvalid = false) => {
            dispatch(updateCashCount(changes));
            setIsCountInvalid(isInvalid);
          }}
        />
      </ListDetailScreen>
      <DayCloseDialog
        isVisible={isConfirming}
        amounts={amounts}
        navigation={navigation}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm } });
