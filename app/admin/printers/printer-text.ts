import { Platform } from 'react-native';
import type { IconName } from '@/components/Icon';
import type { PrintFault } from '@/core/printing/print-job';
import type { PrinterConfig, PrinterConnection, PrinterKind } from '@/domain/api/printers';
import type { Translator } from '@/locales';

export const KIND_ICONS: Record<PrinterKind, IconName> = {
  receipt: 'receipt-outline',
  ticket: 'ticket-outline',
  card: 'id-card-outline',
};

export function describeConnection(t: Translator, connection: PrinterConnection): string {
  return connection.type === 'lan'
    ? `${connection.host}:${connection.port}`
    : t('printing.connections.bluetooth');
}

/** "192.168.1.50:9100 · 80 mm" */
export function describePrinter(t: Translator, { connection, columnCount }: PrinterConfig): string {
  return `${describeConnection(t, connection)} · ${t(`printing.paperWidths.columns${columnCount}`)}`;
}

/** "2 tickets, 1 receipt" */
export function describeJobs(t: Translator, jobs: readonly { kind: PrinterKind }[]): string {
  return (['ticket', 'card', 'receipt'] as const)
    .map((kind) => ({ kind, count: jobs.filter((job) => job.kind === kind).length }))
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) => t(`printing.documentCounts.${kind}`, { count }))
    .join(', ');
}

/** iOS does not report a denied local network permission: the printer just seems unreachable. */
function mayLackIosPermission(fault: PrintFault, connection?: PrinterConnection): boolean {
  return Platform.OS === 'ios' && fault === 'unreachable' && connection?.type === 'lan';
}

export function isFixableInSettings(fault: PrintFault, connection?: PrinterConnection): boolean {
  return (
    fault === 'bluetooth_permission_denied' ||
    fault === 'network_permission_denied' ||
    mayLackIosPermission(fault, connection)
  );
}

export function describeRemedy(
  t: Translator,
  fault: PrintFault,
  connection?: PrinterConnection,
): string {
  if (fault === 'bluetooth_permission_denied' && Platform.OS === 'android') {
    return t('printing.androidBluetoothRemedy');
  }
  const remedy = t(`printing.remedies.${fault}`);
  return mayLackIosPermission(fault, connection)
    ? `${remedy} ${t('printing.iosLocalNetworkRemedy')}`
    : remedy;
}
