import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { PRINTER_KINDS, type PrinterConfig } from '@/domain/api/printers';
import { spacing } from '@/theme/layout';
import { describeConnection, KIND_ICONS } from './printer-text';
import { PrinterHealthPill } from './PrinterHealthPill';

interface PrinterCardProps {
  printer: PrinterConfig;
  onPress?: () => void;
}

export function PrinterCard({ printer, onPress }: PrinterCardProps): ReactElement {
  const { t } = useTranslation();
  const defaultKinds = PRINTER_KINDS.filter((kind) => printer.defaultKinds.includes(kind));
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <IconBadge icon={KIND_ICONS[printer.kind]} size={48} />
        <View style={styles.texts}>
          <Text variant="subheading" numberOfLines={2}>
            {printer.name}
          </Text>
          <Text variant="caption" color="muted">
            {describeConnection(t, printer.connection)} ·{' '}
            {t(`printing.paperWidths.columns${printer.columnCount}`)}
          </Text>
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      </View>
      <View style={styles.pills}>
        <PrinterHealthPill printerId={printer.id} />
        {defaultKinds.map((kind) => (
          <StatusPill key={kind} tone="primary" label={t(`printing.documentKinds.${kind}`)} />
        ))}
        {defaultKinds.length === 0 && <StatusPill label={t('printing.list.spare')} />}
        {printer.hasDrawer && <StatusPill label={t('printing.list.drawer')} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
