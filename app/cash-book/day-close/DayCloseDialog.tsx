import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { closeDay, TerminalEndOfDayError } from '@/core/cash-book/day-close';
import { readBlockers } from '@/core/cash-book/day-close-blockers';
import { selectIsDayOpen } from '@/core/cash-book/selectors';
import type { CashBookScreenProps } from '@/core/navigation/cash-book-routes';
import { useErrorText } from '@/hooks/use-error-text';
import { useHaptics } from '@/hooks/use-haptics';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { CountComparison } from './CountComparison';

interface DayCloseDialogProps {
  isVisible: boolean;
  amounts: { expectedCents: number; countedCents: number };
  navigation: CashBookScreenProps<'DayClose'>['navigation'];
  onCancel: () => void;
}

/** Confirms and runs the day close. It leaves the screen as soon as the day is closed. */
export function DayCloseDialog({
  isVisible,
  amounts,
  navigation,
  onCancel,
}: DayCloseDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const { playSuccess, playError } = useHaptics();
  const isDayOpen = useAppSelector(selectIsDayOpen);
  const [{ isBusy, error: failure }, setAttempt] = useState<{ isBusy: boolean; error?: unknown }>({
    isBusy: false,
  });

  // A close whose reply was lost finishes in the background.
  useEffect(() => {
    if (!isDayOpen && !isBusy) navigation.popToTop();
  }, [isDayOpen, isBusy, navigation]);

  function describeFailure(error: unknown): string {
    const causes = readBlockers(error).map(
      (blocker) => `${t(`cashBook.close.blockers.${blocker.kind}`, blocker)}.`,
    );
    return [...causes, getErrorText(error)].join(' ');
  }

  async function submitDayClose(isTerminalSkipped: boolean): Promise<void> {
    setAttempt({ isBusy: true });
    try {
      const report = await dispatch(closeDay({ isTerminalSkipped }));
      playSuccess();
      navigation.replace('DayReport', { dayId: report.day.id, closedReport: report });
    } catch (error) {
      playError();
      setAttempt({ isBusy: false, error });
    }
  }

  const sharedProps = {
    isVisible: isVisible && isDayOpen,
    onConfirm: () => void submitDayClose(false),
    onCancel() {
      setAttempt({ isBusy: false });
      onCancel();
    },
  };

  if (failure instanceof TerminalEndOfDayError) {
    return (
      <ConfirmDialog
        {...sharedProps}
        title={t('card.settings.endOfDayFailed')}
        message={t(`card.reasons.${failure.reason}`)}
        confirmLabel={t('common.retry')}
      >
        <Button
          variant="outline"
          label={t('cashBook.close.skipTerminal')}
          onPress={() => void submitDayClose(true)}
        />
      </ConfirmDialog>
    );
  }
  return (
    <ConfirmDialog
      {...sharedProps}
      title={t('cashBook.close.confirmTitle')}
      message={t('cashBook.close.confirmMessage')}
      confirmLabel={t('cashBook.close.confirm')}
      isBusy={isBusy}
      error={failure ? describeFailure(failure) : undefined}
    >
      <CountComparison {...amounts} />
    </ConfirmDialog>
  );
}
