import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { maxWidths, radii, spacing } from '@/theme/layout';
import { Text } from './Text';

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called by the backdrop and the Android back button. */
  onDismiss: () => void;
  /** False while a request runs, or while a tap on the backdrop would lose input. */
  isDismissable?: boolean;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom sheet on phones and a centred dialog on tablets. The content renders in a portal,
 * outside the screen's navigation context.
 */
export function Dialog({ isVisible, ...surfaceProps }: DialogProps): ReactElement | null {
  // A keyboard that is already open would cover the sheet. This runs before the portal mounts the
  // dialog's own fields, so their `autoFocus` still applies.
  useLayoutEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isVisible) return null;
  return (
    <Portal>
      <DialogSurface {...surfaceProps} />
    </Portal>
  );
}

function DialogSurface({
  title,
  message,
  onDismiss,
  isDismissable = true,
  footer,
  children,
}: Omit<DialogProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const shapeStyle = isTablet
    ? styles.dialog
    : [styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.lg) }];

  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={styles.viewport}>
        <Modal
          visible
          dismissable={isDismissable}
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.close')}
          style={isTablet ? styles.dialogPosition : styles.sheetPosition}
          contentContainerStyle={[styles.container, isTablet && styles.dialogContainer]}
        >
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            entering={FadeInDown.duration(160)}
            style={[styles.surface, shapeStyle, { backgroundColor: colors.card }]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              <View style={styles.texts}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {Boolean(message) && <Text color="muted">{message}</Text>}
              </View>
              {children}
            </ScrollView>
            {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  );
}

const PADDING = spacing.lg + spacing.xs;

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  sheetPosition: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: spacing.xl },
  dialogPosition: { alignItems: 'center', padding: spacing.xl },
  container: { maxHeight: '100%', flexShrink: 1, borderRadius: radii.sheet },
  dialogContainer: { width: maxWidths.narrow },
  surface: { flexShrink: 1 },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  dialog: { borderRadius: radii.sheet, paddingBottom: PADDING },
  content: { gap: spacing.lg, padding: PADDING, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  texts: { gap: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: PADDING },
});
