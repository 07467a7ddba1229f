import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { closeDay, TerminalEndOfDayError, updateCashCount } from '@/core/cash-book/day-close';
import { readBlockers } from '@/core/cash-book/day-close-blockers';
import {
  selectCashBalanceCents,
  selectDayCloseDraft,
  selectIsDayOpen,
} from '@/core/cash-book/selectors';
import type { CashBookScreenProps } from '@/core/navigation/cash-book-routes';
import { openDrawer } from '@/core/printing/drawer';
import { selectDrawerPrinter } from '@/core/printing/selectors';
import { selectRegister } from '@/core/session/selectors';
import { summariseCount } from '@/domain/day-close';
import { useErrorText } from '@/hooks/use-error-text';
import { useHaptics } from '@/hooks/use-haptics';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { BlockerList } from './BlockerList';
import { CashCounter } from './CashCounter';
import { CountComparison } from './CountComparison';
import { useDayCloseBlockers } from './use-day-close-blockers';

interface Confirmation {
  isBusy: boolean;
  error?: unknown;
}

export function DayCloseScreen({ navigation }: CashBookScreenProps<'DayClose'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const { playSuccess, playError } = useHaptics();
  const registerName = useAppSelector((state) => selectRegister(state)?.name);
  const expectedCents = useAppSelector(selectCashBalanceCents);
  const { count } = useAppSelector(selectDayCloseDraft);
  const isDayOpen = useAppSelector(selectIsDayOpen);
  const hasDrawer = useAppSelector((state) => selectDrawerPrinter(state) !== null);
  const blockers = useDayCloseBlockers();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const { countedCents } = summariseCount(count);
  const isBusy = confirmation?.isBusy ?? false;

  // A close whose reply was lost finishes in the background.
  useEffect(() => {
    if (!isDayOpen && !isBusy) navigation.popToTop();
  }, [isDayOpen, isBusy, navigation]);

  function describeFailure(error: unknown): string {
    if (error instanceof TerminalEndOfDayError) {
      return `${t('cashBook.close.terminalFailed')} ${t(`card.reasons.${error.reason}`)}`;
    }
    const causes = readBlockers(error).map(
      (blocker) => `${t(`cashBook.close.blockers.${blocker.kind}`, blocker)}.`,
    );
    return [...causes, getErrorText(error)].join(' ');
  }

  async function confirm(isTerminalSkipped: boolean): Promise<void> {
    setConfirmation({ isBusy: true });
    try {
      const report = await dispatch(closeDay({ isTerminalSkipped }));
      playSuccess();
      navigation.replace('DayReport', { dayId: report.day.id, closedReport: report });
    } catch (error) {
      playError();
      setConfirmation({ isBusy: false, error });
    }
  }

  const amounts = { expectedCents, countedCents };
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('cashBook.close.title')}
          subtitle={registerName}
          onBack={navigation.goBack}
        />
      }
      footer={
        <View style={styles.footer}>
          <CountComparison {...amounts} isUncounted={countedCents === 0} />
          {blockers.length > 0 && (
            <Text variant="caption" color="warning" align="center">
              {t('cashBook.close.blockedHint')}
            </Text>
          )}
          <Button
            label={t('cashBook.close.submit')}
            icon="lock-closed-outline"
            isDisabled={blockers.length > 0}
            onPress={() => setConfirmation({ isBusy: false })}
          />
        </View>
      }
    >
      {blockers.length > 0 && (
        <BlockerList
          blockers={blockers}
          onShowFiscalStatus={() => navigation.navigate('FiscalStatus')}
        />
      )}
      {hasDrawer && (
        <Button
          variant="outline"
          size="small"
          icon="file-tray-outline"
          label={t('cashBook.close.openDrawer')}
          onPress={() => void dispatch(openDrawer('day-close-count'))}
        />
      )}
      <CashCounter count={count} onChange={(changes) => dispatch(updateCashCount(changes))} />
      <ConfirmDialog
        isVisible={confirmation !== null && isDayOpen}
        title={t('cashBook.close.confirmTitle')}
        message={t('cashBook.close.confirmMessage')}
        confirmLabel={t('cashBook.close.confirm')}
        isBusy={isBusy}
        error={confirmation?.error ? describeFailure(confirmation.error) : undefined}
        onConfirm={() => void confirm(false)}
        onCancel={() => setConfirmation(null)}
      >
        <CountComparison {...amounts} />
        {confirmation?.error instanceof TerminalEndOfDayError && (
          <Button
            variant="outline"
            label={t('cashBook.close.skipTerminal')}
            onPress={() => void confirm(true)}
          />
        )}
      </ConfirmDialog>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm, paddingTop: spacing.sm } });
