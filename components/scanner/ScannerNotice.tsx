import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { useLayout } from '@/hooks/use-layout';
import type { Tone } from '@/theme/colors';
import { maxWidths, spacing } from '@/theme/layout';

interface ScannerNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** Takes the viewfinder's space and says why there is none. */
export function ScannerNotice({
  icon,
  title,
  message,
  tone,
  action,
}: ScannerNoticeProps): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <Card style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        {!isNarrow && <IconBadge icon={icon} tone={tone} shape="circle" size={72} />}
        <Text role="heading" variant="heading" align="center" style={styles.text}>
          {title}
        </Text>
        <Text color="muted" align="center" style={styles.text}>
          {message}
        </Text>
        {action && <Button variant="tonal" size="small" {...action} style={styles.action} />}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  text: { maxWidth: maxWidths.narrow },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
