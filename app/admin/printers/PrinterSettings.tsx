import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/SwitchRow';
import type { PrinterConfig } from '@/domain/api/printers';
import { useRequest } from '@/hooks/use-request';
import { useToast } from '@/hooks/use-toast';
import { RequestDialog } from '../RequestDialog';
import { TextDialog } from '../TextDialog';
import { DefaultKindSwitches } from './DefaultKindSwitches';
import { describeConnection } from './printer-text';
import { usePrinterChanges } from './use-printer-changes';

interface PrinterSettingsProps {
  printer: PrinterConfig;
  onEditConnection: () => void;
}

export function PrinterSettings({ printer, onEditConnection }: PrinterSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { saveConfig, removeConfig } = usePrinterChanges();
  const edit = useRequest();
  const [dialog, setDialog] = useState<'rename' | 'remove' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const { name } = printer;

  function saveChanges(changes: Partial<PrinterConfig>): void {
    void edit.sendRequest(() => saveConfig({ ...printer, ...changes }));
  }

  async function confirmRemoval(): Promise<void> {
    await removeConfig(printer.id);
    showToast(t('printing.toasts.removed', { name }));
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
        <TextDialog
          title={t('printing.detail.renameTitle')}
          field={{ label: t('printing.wizard.defaults.name') }}
          initialText={name}
          onSave={(newName) => saveConfig({ ...printer, name: newName })}
          onClose={closeDialog}
        />
      )}
      {dialog === 'remove' && (
        <RequestDialog
          title={t('printing.detail.removeTitle', { name })}
          message={t('printing.detail.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={confirmRemoval}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
