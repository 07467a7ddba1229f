import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { SectionLabel } from '@/components/SectionLabel';
import type { WizardStepProps } from '@/core/navigation/printer-routes';
import { printTestPage, type TestPrintResult } from '@/core/printing/setup';
import { PRINTER_COLUMN_COUNTS, type PrinterFeedback } from '@/domain/api/printers';
import { useHaptics } from '@/hooks/use-haptics';
import { useAppDispatch } from '@/hooks/use-store';
import { FaultBanner } from '../FaultBanner';
import { StepLayout } from './StepLayout';

function SentBanners({ feedback }: { feedback: PrinterFeedback }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="success"
        title={t(`printing.wizard.test.${feedback === 'confirmation' ? 'printed' : 'sent'}`)}
        message={t('printing.wizard.test.checkPage')}
      />
      {feedback === 'none' && <Banner title={t('printing.wizard.test.noFeedback')} />}
    </>
  );
}

export function TestStep({ navigation, route }: WizardStepProps<'TestStep'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { playSuccess, playError } = useHaptics();
  const [columnCount, setColumnCount] = useState(route.params.printer.columnCount);
  const [test, setTest] = useState<TestPrintResult | { status: 'idle' | 'printing' }>({
    status: 'idle',
  });
  const printer = { ...route.params.printer, columnCount };

  async function runTest(): Promise<void> {
    setTest({ status: 'printing' });
    const result = await dispatch(printTestPage(printer));
    setTest(result);
    if (result.status === 'sent') playSuccess();
    else playError();
  }

  const footer =
    test.status === 'sent' ? (
      <>
        <Button variant="outline" label={t('printing.wizard.test.printAgain')} onPress={runTest} />
        <Button
          label={t('common.continue')}
          onPress={() =>
            navigation.navigate('DefaultsStep', {
              printer: { ...printer, feedback: test.feedback },
            })
          }
        />
      </>
    ) : (
      <Button
        icon="print-outline"
        label={t(test.status === 'failed' ? 'common.retry' : 'printing.wizard.test.print')}
        isBusy={test.status === 'printing'}
        onPress={runTest}
      />
    );

  return (
    <StepLayout name="test" printer={printer} footer={footer}>
      {test.status === 'sent' && <SentBanners feedback={test.feedback} />}
      {test.status === 'failed' && (
        <FaultBanner fault={test.fault} connection={printer.connection} />
      )}
      <SectionLabel>{t('printing.wizard.test.paperWidth')}</SectionLabel>
      <ListGroup>
        {PRINTER_COLUMN_COUNTS.map((count) => (
          <RadioRow
            key={count}
            title={t(`printing.paperWidths.columns${count}`)}
            caption={t('printing.wizard.test.columnCount', { count })}
            isSelected={count === columnCount}
            isDisabled={test.status === 'printing'}
            onPress={() => {
              setColumnCount(count);
              if (count !== columnCount) setTest({ status: 'idle' });
            }}
          />
        ))}
      </ListGroup>
    </StepLayout>
  );
}
