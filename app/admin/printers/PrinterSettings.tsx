import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/SwitchRow';
import { removePrinter, savePrinter } from '@/core/printing/printers';
import type { PrinterConfig } from '@/domain/api/printers';
import { useToast } from '@/hooks/use-toast';
import { DefaultKindSwitches } from './DefaultKindSwitches';
import { describeConnection } from './printer-text';
import { RenamePrinterDialog } from './RenamePrinterDialog';
import { usePrinterChange } from './use-printer-change';

interface PrinterSettingsProps {
  printer: PrinterConfig;
  onEditConnection: () => void;
}

export function PrinterSettings({ printer, onEditConnection }: PrinterSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const edit = usePrinterChange();
  const removal = usePrinterChange();
  const [dialog, setDialog] = useState<'rename' | 'remove' | null>(null);
  const { name } = printer;

  function saveChanges(changes: Partial<PrinterConfig>): void {
    void edit.submitChange(savePrinter({ ...printer, ...changes }));
  }

  async function confirmRemoval(): Promise<void> {
    const isRemoved = await removal.submitChange(removePrinter(printer.id));
    if (isRemoved) showToast(t('printing.toasts.removed', { name }));
  }

  return (
    <>
      {edit.errorText && <Banner tone="error" title={edit.errorText} />}
      <DefaultKindSwitches
        printer={printer}
        isDisabled={edit.isBusy}
        onChange={(defaultKinds) => saveChanges({ defaultKinds })}
      />
      <SectionLabel>{t('printing.detail.settings')}</SectionLabel>
      <ListGroup>
        <ListRow
          hasChevron
          icon="pencil-outline"
          title={t('printing.detail.name')}
          caption={name}
          onPress={() => setDialog('rename')}
        />
        <ListRow
          hasChevron
          icon={printer.connection.type === 'lan' ? 'git-network-outline' : 'bluetooth'}
          title={t('printing.detail.connection')}
          caption={describeConnection(t, printer.connection)}
          onPress={onEditConnection}
        />
        {printer.kind === 'receipt' && (
          <SwitchRow
            icon="cash-outline"
            title={t('printing.detail.drawer')}
            value={printer.hasDrawer}
            isDisabled={edit.isBusy}
            onChange={(hasDrawer) => saveChanges({ hasDrawer })}
          />
        )}
      </ListGroup>
      <Button
        variant="danger"
        label={t('printing.detail.remove')}
        onPress={() => setDialog('remove')}
      />
      {dialog === 'rename' && (
        <RenamePrinterDialog printer={printer} onClose={() => setDialog(null)} />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={dialog === 'remove'}
        title={t('printing.detail.removeTitle', { name })}
        message={t('printing.detail.removeMessage')}
        confirmLabel={t('common.remove')}
        isBusy={removal.isBusy}
        error={removal.errorText}
        onConfirm={confirmRemoval}
        onCancel={() => setDialog(null)}
      />
    </>
  );
}
