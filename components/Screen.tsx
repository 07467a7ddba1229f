import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { maxWidths, spacing } from '@/theme/layout';
import { PullToRefresh } from './PullToRefresh';

interface ScreenProps {
  /** A `ScreenHeader`. It takes over the top safe area. */
  header?: ReactNode;
  /** Full-width banners between the header and the content. */
  banner?: ReactNode;
  /** The primary action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Shown on tablets only, beside the content and the footer. */
  sidePanel?: ReactNode;
  /**
   * `scroll` pads and scrolls the content and `fixed` only pads it. `bare` leaves padding, width
   * and the bottom safe area to the content, for virtualised lists and split panes.
   */
  layout?: 'scroll' | 'fixed' | 'bare';
  width?: 'narrow' | 'regular' | 'full';
  onRefresh?: () => void;
  isRefreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  banner,
  footer,
  sidePanel,
  layout = 'scroll',
  width = 'regular',
  onRefresh,
  isRefreshing = false,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { gutter, isTablet } = useLayout();
  const insets = useSafeAreaInsets();

  const maxWidth = width === 'full' ? undefined : maxWidths[width] + 2 * gutter;
  const columnStyle = [styles.column, { maxWidth, paddingHorizontal: gutter }];
  const paddingBottom = Math.max(insets.bottom + spacing.xs, gutter);
  const paddedStyle = [
    columnStyle,
    { paddingTop: gutter, paddingBottom: footer ? spacing.xs : paddingBottom },
    contentStyle,
  ];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: header ? 0 : insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      {banner}
      <View style={styles.panes}>
        <View style={styles.fill}>
          {layout === 'scroll' ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={Boolean(onRefresh)}
              contentContainerStyle={[styles.scrollContent, paddedStyle]}
              refreshControl={
                onRefresh && <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
              }
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, layout === 'fixed' ? paddedStyle : contentStyle]}>
              {children}
            </View>
          )}
          {Boolean(footer) && (
            <View style={[columnStyle, styles.footer, { paddingBottom }]}>{footer}</View>
          )}
        </View>
        {isTablet && sidePanel}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  scrollContent: { flexGrow: 1 },
  footer: { paddingTop: spacing.sm },
  column: { width: '100%', alignSelf: 'center', gap: spacing.md },
});
