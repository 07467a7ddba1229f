import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { savePrinter } from '@/core/printing/printers';
import type { PrinterConfig } from '@/domain/api/printers';
import { useToast } from '@/hooks/use-toast';
import { usePrinterChange } from '../use-printer-change';

interface FinishWizard {
  /** Saves `printer` and closes the wizard. After a failure the step stays open. */
  finishWizard: (printer: PrinterConfig) => Promise<void>;
  isBusy: boolean;
  errorText: string | undefined;
}

export function useFinishWizard(): FinishWizard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { submitChange, isBusy, errorText } = usePrinterChange();

  async function finishWizard(printer: PrinterConfig): Promise<void> {
    if (!(await submitChange(savePrinter(printer)))) return;
    showToast(t('printing.toasts.saved', { name: printer.name }));
    navigation.getParent()?.goBack();
  }

  return { finishWizard, isBusy, errorText };
}
