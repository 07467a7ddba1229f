import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import type { PrinterConfig } from '@/domain/api/printers';
import { spacing } from '@/theme/layout';
import { describePrinter, KIND_ICONS } from './printer-text';
import { PrinterPills } from './PrinterPills';

interface PrinterCardProps {
  printer: PrinterConfig;
  /** Undefined where no detail pane shows the printer. */
  isSelected?: boolean;
  onPress: () => void;
}

export function PrinterCard({ printer, isSelected, onPress }: PrinterCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card isSelected={isSelected} onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <IconBadge icon={KIND_ICONS[printer.kind]} size={48} />
        <View style={styles.texts}>
          <Text variant="subheading" numberOfLines={2}>
            {printer.name}
          </Text>
          <Text variant="caption" color="muted">
            {describePrinter(t, printer)}
          </Text>
        </View>
        {isSelected === undefined && <Icon name="chevron-forward" size={18} color="muted" />}
      </View>

      <PrinterPills printer={printer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
