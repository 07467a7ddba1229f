import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import type { ToastData } from '@/hooks/use-toast';
import { maxWidths, shadows, spacing } from '@/theme/layout';
import { Button } from './Button';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TONE_ICONS } from './tone-icons';

interface ToastCardProps extends ToastData {
  message: ReactNode;
  onHide: () => void;
}

export function ToastCard({
  message,
  caption,
  tone = 'success',
  action,
  onHide,
}: ToastCardProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const actionButton = action && (
    <Button
      variant="text"
      label={action.label}
      onPress={() => {
        onHide();
        action.onPress();
      }}
    />
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!(isNarrow && action) && <IconBadge icon={TONE_ICONS[tone]} tone={tone} size={36} />}
        <View accessible role="alert" aria-live="assertive" style={styles.texts}>
          <Text variant="bodyStrong">{message}</Text>
          {Boolean(caption) && (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          )}
        </View>
        {actionButton ?? (
          <IconButton icon="close" label={t('common.close')} color="muted" onPress={onHide} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '94%',
    maxWidth: maxWidths.narrow,
    // The toast container clips its children, so the margins leave room for the shadow.
    marginTop: spacing.xs,
    marginBottom: spacing.xl,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    boxShadow: shadows.floating,
    pointerEvents: 'auto',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, paddingLeft: spacing.xs },
});
