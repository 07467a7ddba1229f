import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusPill } from '@/components/StatusPill';
import { selectPrinterHealth } from '@/core/printing/selectors';
import { PRINTER_KINDS, type PrinterConfig } from '@/domain/api/printers';
import { useAppSelector } from '@/hooks/use-store';

function PrinterHealthPill({ printerId }: { printerId: string }): ReactElement {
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

/** The printer's health and what it is used for. */
export function PrinterPills({ printer }: { printer: PrinterConfig }): ReactElement {
  const { t } = useTranslation();
  const defaultKinds = PRINTER_KINDS.filter((kind) => printer.defaultKinds.includes(kind));
  return (
    <View style={styles.pills}>
      <PrinterHealthPill printerId={printer.id} />
      {defaultKinds.map((kind) => (
        <StatusPill key={kind} tone="primary" label={t(`printing.documentKinds.${kind}`)} />
      ))}
      {defaultKinds.length === 0 && <StatusPill label={t('printing.list.spare')} />}
      {printer.hasDrawer && <StatusPill label={t('printing.list.drawer')} />}
    </View>
  );
}

const styles = StyleSheet.create({ pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
