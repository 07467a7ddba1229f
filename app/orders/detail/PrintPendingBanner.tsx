import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { describeJobs } from '@/app/admin/printers/printer-text';
import { Banner } from '@/components/Banner';
import { retryPrintJobs } from '@/core/printing/print-queue';
import { selectFailedJobs } from '@/core/printing/selectors';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';

/** Retry prints the originals that still wait, where a reprint would add a second copy. */
export function PrintPendingBanner({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filter = { groupId: orderId };
  const jobs = useAppSelector((state) => selectFailedJobs(state, filter), shallowEqual);
  const fault = jobs[0]?.fault;
  if (!fault) return null;
  return (
    <Banner
      icon="print-outline"
      title={t('printing.toasts.notPrinted', { documents: describeJobs(t, jobs) })}
      message={t(`printing.faults.${fault}`)}
      action={{ label: t('common.retry'), onPress: () => void dispatch(retryPrintJobs(filter)) }}
    />
  );
}
