import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { maxWidths, spacing } from '@/theme/layout';
import { ExportActions, ExportFields } from './ExportFields';
import { useExportForm } from './use-export-form';

/** The export form beside the archive, on a tablet. */
export function NewExportPane({
  onSetUpAccounting,
}: {
  onSetUpAccounting: () => void;
}): ReactElement {
  const { colors } = useTheme();
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const form = useExportForm('audit');

  return (
    <View style={[styles.pane, { borderColor: colors.border, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={[styles.stack, { padding: gutter }]}>
        <ExportFields form={form} />
      </ScrollView>
      <View style={[styles.stack, { paddingHorizontal: gutter, paddingBottom: gutter }]}>
        <ExportActions form={form} onSetUpAccounting={onSetUpAccounting} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { width: '45%', maxWidth: maxWidths.narrow + 2 * spacing.xxl, borderRightWidth: 1 },
  stack: { gap: spacing.md },
});
