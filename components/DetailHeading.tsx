import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { Text } from './Text';

interface DetailHeadingProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
}

// A longer title is set in a smaller size.
const MAX_TITLE_LENGTH = 20;

/** Names the item that a detail pane or screen shows. */
export function DetailHeading({ leading, title, subtitle }: DetailHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text role="heading" variant={title.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
          {title}
        </Text>
        <Text color="muted">{subtitle}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
