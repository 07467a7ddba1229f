import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PrinterConfig } from '@/domain/api/printers';
import { useRequest } from '@/hooks/use-request';
import { useToast } from '@/hooks/use-toast';
import { usePrinterChanges } from '../use-printer-changes';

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
  const { saveConfig } = usePrinterChanges();
  const { sendRequest, isBusy, errorText } = useRequest();

  async function saveAndClose(printer: PrinterConfig): Promise<void> {
    await saveConfig(printer);
    showToast(t('printing.toasts.saved', { name: printer.name }));
    navigation.getParent()?.goBack();
  }

  return { finishWizard: (printer) => sendRequest(() => saveAndClose(printer)), isBusy, errorText };
}
