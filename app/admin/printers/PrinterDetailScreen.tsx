import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { PrinterScreenProps } from '@/core/navigation/printer-routes';
import { selectPrinters } from '@/core/printing/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { PrinterDetail } from './PrinterDetail';

export function PrinterDetailScreen({
  navigation,
  route,
}: PrinterScreenProps<'PrinterDetail'>): ReactElement | null {
  const { t } = useTranslation();
  const printer = useAppSelector(selectPrinters).find(({ id }) => id === route.params.printerId);

  useEffect(() => {
    if (!printer) navigation.popTo('PrinterList');
  }, [navigation, printer]);

  if (!printer) return null;
  return (
    <PrinterDetail
      printer={printer}
      header={
        <ScreenHeader
          title={t(`printing.kinds.${printer.kind}`)}
          subtitle={t('printing.title')}
          onBack={navigation.goBack}
        />
      }
    />
  );
}
