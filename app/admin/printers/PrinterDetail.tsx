import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DetailHeading } from '@/components/DetailHeading';
import { IconBadge } from '@/components/IconBadge';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { PrinterScreenProps } from '@/core/navigation/printer-routes';
import { checkPrinters } from '@/core/printing/printers';
import { selectPrinterHealth } from '@/core/printing/selectors';
import { printTestPage } from '@/core/printing/setup';
import { selectHasRight } from '@/core/session/selectors';
import type { PrinterConfig } from '@/domain/api/printers';
import { useRefresh } from '@/hooks/use-refresh';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { FaultBanner } from './FaultBanner';
import { describePrinter, KIND_ICONS } from './printer-text';
import { PrinterPills } from './PrinterPills';
import { PrinterSettings } from './PrinterSettings';

interface PrinterDetailProps {
  printer: PrinterConfig;
  /** Absent in a detail pane. */
  header?: ReactElement;
}

export function PrinterDetail({ printer, header }: PrinterDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<PrinterScreenProps<'PrinterDetail'>['navigation']>();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const health = useAppSelector((state) => selectPrinterHealth(state, printer.id));
  const canSetUp = useAppSelector((state) => selectHasRight(state, 'setupPrinters'));
  const { isRefreshing, refresh } = useRefresh(() => dispatch(checkPrinters()));
  const [isTesting, setIsTesting] = useState(false);

  async function testPrinter(): Promise<void> {
    setIsTesting(true);
    const result = await dispatch(printTestPage(printer));
    setIsTesting(false);
    if (result.status === 'sent') showToast(t('printing.toasts.testPageSent'));
    else showToast(t(`printing.faults.${result.fault}`), { tone: 'error' });
    await dispatch(checkPrinters());
  }

  return (
    <Screen
      isRefreshing={isRefreshing}
      onRefresh={refresh}
      header={header}
      footer={
        <Button
          variant={header ? 'primary' : 'tonal'}
          icon="print-outline"
          label={t('printing.wizard.test.print')}
          isBusy={isTesting}
          onPress={() => void testPrinter()}
        />
      }
    >
      <DetailHeading
        leading={<IconBadge icon={KIND_ICONS[printer.kind]} size={56} />}
        title={printer.name}
        subtitle={describePrinter(t, printer)}
      />
      <PrinterPills printer={printer} />
      {health && health !== 'ready' && health !== 'paper_low' && (
        <FaultBanner fault={health} connection={printer.connection} />
      )}
      {canSetUp ? (
        <PrinterSettings
          printer={printer}
          onEditConnection={() =>
            navigation.navigate('PrinterWizard', { screen: 'ConnectionStep', params: { printer } })
          }
        />
      ) : (
        <Text color="muted">{t('printing.detail.withoutRight')}</Text>
      )}
    </Screen>
  );
}
