import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/use-layout';
import { ThemeContext, useTheme } from '@/hooks/use-theme';
import { Screen } from './Screen';

interface ListDetailScreenProps extends ComponentProps<typeof Screen> {
  /** A `Screen` without a header. Only a tablet shows it. */
  detail: ReactElement | undefined;
  /** Makes the detail the narrower pane, for a summary of the content. */
  isSummary?: boolean;
}

/** A `Screen` whose content and footer become the left pane while there is a detail to show. */
export function ListDetailScreen({
  header,
  banner,
  detail,
  isSummary,
  ...listProps
}: ListDetailScreenProps): ReactElement {
  const theme = useTheme();
  const { isTablet } = useLayout();
  const { bottom } = useSafeAreaInsets();
  if (!isTablet || !detail) return <Screen header={header} banner={banner} {...listProps} />;

  const { background, card, border } = theme.colors;
  // The detail pane is itself a card, so the cards in it take the background color.
  const detailTheme = { ...theme, colors: { ...theme.colors, background: card, card: background } };
  return (
    <Screen header={header} banner={banner} layout="bare" contentStyle={styles.panes}>
      <SafeAreaInsetsContext value={{ top: 0, left: 0, right: 0, bottom }}>
        <View style={isSummary ? styles.wide : styles.narrow}>
          <Screen {...listProps} />
        </View>
        <View
          style={[isSummary ? styles.summary : styles.wide, styles.detail, { borderColor: border }]}
        >
          <ThemeContext value={detailTheme}>{detail}</ThemeContext>
        </View>
      </SafeAreaInsetsContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  narrow: { width: '40%', minWidth: 330 },
  wide: { flex: 1 },
  summary: { width: 360 },
  detail: { borderLeftWidth: 1 },
});
