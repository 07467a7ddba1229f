import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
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

interface ScreenProps {
  /** A `ScreenHeader`. It takes over the top safe area. */
  header?: ReactNode;
  /** Full-width banners between the header and the content. */
  banner?: ReactNode;
  /** The primary action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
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
  layout = 'scroll',
  width = 'regular',
  onRefresh,
  isRefreshing = false,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();

  const maxWidth = width === 'full' ? undefined : maxWidths[width] + 2 * gutter;
  const columnStyle = [styles.column, { maxWidth, paddingHorizontal: gutter }];
  const paddingBottom = Math.max(insets.bottom + spacing.xs, gutter);
  const paddedStyle = [
    columnStyle,
    { paddingTop: gutter, paddingBottom: footer ? spacing.md : paddingBottom },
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
      {layout === 'scroll' ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={Boolean(onRefresh)}
          contentContainerStyle={[styles.scrollContent, paddedStyle]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.muted}
                colors={[colors.primary]}
                progressBackgroundColor={colors.card}
              />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, layout === 'fixed' ? paddedStyle : contentStyle]}>
          {children}
        </View>
      )}
      {Boolean(footer) && <View style={[columnStyle, { paddingBottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center', gap: spacing.md },
});
