import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { printDayReport } from '@/core/cash-book/print-documents';
import type { DayReport } from '@/domain/api/day-close';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';

export function PrintReportButton({ report }: { report: DayReport }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  return (
    <Button
      variant="tonal"
      icon="print-outline"
      label={t(report.close ? 'cashBook.report.printZ' : 'cashBook.report.printInterim')}
      onPress={() => {
        showToast(t('cashBook.report.printing'));
        void dispatch(printDayReport(report, { isReprint: true }));
      }}
    />
  );
}
