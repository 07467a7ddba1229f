import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { mayHavePrinted, type PrintJobFilter } from '@/core/printing/print-job';
import { retryPrintJobs } from '@/core/printing/print-queue';
import { printJobsFailed } from '@/core/printing/run-queue';
import { selectFailedJobs, selectIsPaperLow } from '@/core/printing/selectors';
import { drawerAttempted } from '@/core/printing/slice';
import { addAppListener } from '@/core/thunk';
import { useHaptics } from '@/hooks/use-haptics';
import { useAppDispatch, useAppStore } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { describeJobs } from './printer-text';

/** Tells the cashier about printing problems on whatever screen is open. */
export function usePrintToasts(): void {
  const { t } = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { playError } = useHaptics();

  const showFailedJobs = useEffectEvent((filter: PrintJobFilter) => {
    const jobs = selectFailedJobs(store.getState(), filter);
    const fault = jobs[0]?.fault;
    if (!fault) return;
    const faultText = t(`printing.faults.${fault}`);
    playError();
    showToast(t('printing.toasts.notPrinted', { documents: describeJobs(t, jobs) }), {
      tone: 'error',
      caption: jobs.some(mayHavePrinted)
        ? t('printing.toasts.mayHavePrinted', { fault: faultText })
        : faultText,
      onRetry: () => void dispatch(retryPrintJobs(filter)),
    });
  });

  const showDrawerFailure = useEffectEvent(() => {
    const caption = t('printing.toasts.drawerFailedCaption');
    showToast(t('printing.toasts.drawerFailed'), { tone: 'warning', caption });
  });

  const showPaperLow = useEffectEvent(() => {
    showToast(t('printing.toasts.paperLow'), { tone: 'warning' });
  });

  useEffect(() => {
    // What failed before a restart or under the previous cashier.
    showFailedJobs({});
    const listeners = [
      addAppListener({
        actionCreator: printJobsFailed,
        effect: ({ payload: { jobs } }) => {
          const groupIds = new Set(jobs.map(({ groupId }) => groupId));
          showFailedJobs(groupIds.size === 1 ? { groupId: jobs[0]?.groupId } : {});
        },
      }),
      addAppListener({
        predicate: (action) => drawerAttempted.match(action) && action.payload.result === 'failed',
        effect: () => showDrawerFailure(),
      }),
      addAppListener({
        predicate: (_action, state, previousState) =>
          selectIsPaperLow(state) && !selectIsPaperLow(previousState),
        effect: () => showPaperLow(),
      }),
    ];
    const removeFunctions = listeners.map((listener) => dispatch(listener));
    return () => removeFunctions.forEach((removeListener) => removeListener());
  }, [dispatch]);
}
