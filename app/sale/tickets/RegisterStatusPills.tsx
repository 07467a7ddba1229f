import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/StatusPill';
import { selectIsLastReceiptUnsigned } from '@/core/checkout/selectors';
import { selectFailedJobCount, selectPrinters } from '@/core/printing/selectors';
import type { RootState } from '@/core/thunk';
import { useAppSelector } from '@/hooks/use-store';

function selectPrinterStatus(state: RootState): 'printerReady' | 'printerFailed' | 'noPrinter' {
  if (selectPrinters(state).length === 0) return 'noPrinter';
  return selectFailedJobCount(state) > 0 ? 'printerFailed' : 'printerReady';
}

export function RegisterStatusPills(): ReactElement {
  const { t } = useTranslation();
  const printerStatus = useAppSelector(selectPrinterStatus);
  const isUnsigned = useAppSelector(selectIsLastReceiptUnsigned);
  return (
    <>
      <StatusPill
        icon="print-outline"
        tone={printerStatus === 'printerReady' ? 'neutral' : 'warning'}
        label={t(`sale.status.${printerStatus}`)}
      />
      <StatusPill
        icon={isUnsigned ? 'shield-outline' : 'shield-checkmark-outline'}
        tone={isUnsigned ? 'warning' : 'neutral'}
        label={t(isUnsigned ? 'sale.result.tseFailure' : 'sale.status.tse')}
      />
    </>
  );
}
