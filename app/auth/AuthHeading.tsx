import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BrandMark } from '@/components/BrandMark';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/layout';

// Below this height, the PIN keypad needs the space of the brand mark.
const BRAND_MARK_MIN_HEIGHT = 740;

interface AuthHeadingProps {
  title: string;
  subtitle: string;
  /** Shortens a long subtitle where the screen must not scroll. */
  isCompact?: boolean;
}

export function AuthHeading({ title, subtitle, isCompact }: AuthHeadingProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.heading}>
      {height >= BRAND_MARK_MIN_HEIGHT && (
        <View style={styles.mark}>
          <BrandMark />
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text
        color="muted"
        align="center"
        numberOfLines={isCompact ? 1 : undefined}
        ellipsizeMode="middle"
      >
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2, marginBottom: spacing.sm },
  mark: { marginVertical: spacing.sm },
});
