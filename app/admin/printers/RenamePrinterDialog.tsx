import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/FormDialog';
import { FormTextField } from '@/components/FormTextField';
import { savePrinter } from '@/core/printing/printers';
import type { PrinterConfig } from '@/domain/api/printers';
import { useNameForm } from './use-name-form';
import { usePrinterChange } from './use-printer-change';

interface RenamePrinterDialogProps {
  printer: PrinterConfig;
  onClose: () => void;
}

export function RenamePrinterDialog({ printer, onClose }: RenamePrinterDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useNameForm(printer.name);
  const { submitChange, isBusy, errorText } = usePrinterChange();
  const submit = handleSubmit(async ({ name }) => {
    if (await submitChange(savePrinter({ ...printer, name }))) onClose();
  });
  return (
    <FormDialog
      isVisible
      title={t('printing.wizard.editTitle')}
      isDirty={formState.isDirty}
      isBusy={isBusy}
      error={errorText}
      onSubmit={submit}
      onCancel={onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('printing.wizard.defaults.name')}
        onSubmitEditing={() => void submit()}
      />
    </FormDialog>
  );
}
