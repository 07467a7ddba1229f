import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { PrinterScreenProps } from '@/core/navigation/printer-routes';
import { checkPrinters } from '@/core/printing/printers';
import { selectPrinterHealth, selectPrinters } from '@/core/printing/selectors';
import { printTestPage } from '@/core/printing/setup';
import { selectHasRight } from '@/core/session/selectors';
import type { PrinterProfile } from '@/services/printer/printer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { FaultBanner } from './FaultBanner';
import { PrinterCard } from './PrinterCard';
import { PrinterSettings } from './PrinterSettings';

export function PrinterDetailScreen({
  navigation,
  route,
}: PrinterScreenProps<'PrinterDetail'>): ReactElement | null {
  const { printerId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const printer = useAppSelector(selectPrinters).find(({ id }) => id === printerId);
  const health = useAppSelector((state) => selectPrinterHealth(state, printerId));
  const canSetUp = useAppSelector((state) => selectHasRight(state, 'setupPrinters'));
  const [isTesting, setIsTesting] = useState(false);

  useEffect(() => {
    if (!printer) navigation.popTo('PrinterList');
  }, [navigation, printer]);

  async function testPrinter(profile: PrinterProfile): Promise<void> {
    setIsTesting(true);
    const result = await dispatch(printTestPage(profile));
    setIsTesting(false);
    if (result.status === 'sent') showToast(t('printing.toasts.testPageSent'));
    else showToast(t(`printing.faults.${result.fault}`), { tone: 'error' });
    await dispatch(checkPrinters());
  }

  if (!printer) return null;
  return (
    <Screen
      header={
        <ScreenHeader
          title={printer.name}
          subtitle={t(`printing.kinds.${printer.kind}`)}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          icon="print-outline"
          label={t('printing.wizard.test.print')}
          isBusy={isTesting}
          onPress={() => void testPrinter(printer)}
        />
      }
    >
      <PrinterCard printer={printer} />
      {health && health !== 'ready' && health !== 'paper_low' && (
        <FaultBanner fault={health} connection={printer.connection} />
      )}
      {canSetUp && (
        <PrinterSettings
          printer={printer}
          onEditConnection={() =>
            navigation.navigate('PrinterWizard', { screen: 'ConnectionStep', params: { printer } })
          }
        />
      )}
    </Screen>
  );
}
