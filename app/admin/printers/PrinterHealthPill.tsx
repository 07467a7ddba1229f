import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/StatusPill';
import { selectPrinterHealth } from '@/core/printing/selectors';
import { useAppSelector } from '@/hooks/use-store';

export function PrinterHealthPill({ printerId }: { printerId: string }): ReactElement {
  const { t } = useTranslation();
  const health = useAppSelector((state) => selectPrinterHealth(state, printerId));
  switch (health) {
    case null:
      return <StatusPill hasDot label={t('printing.health.checking')} />;
    case 'ready':
      return <StatusPill hasDot tone="success" label={t('printing.health.ready')} />;
    case 'paper_low':
    case 'paper_out':
    case 'cover_open':
    case 'device_error':
      return <StatusPill hasDot tone="warning" label={t(`printing.health.${health}`)} />;
    default:
      return <StatusPill hasDot tone="error" label={t('printing.health.offline')} />;
  }
}
