import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { FittedAmount } from '@/components/FittedAmount';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { applyOpacity, type Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

const PULSE_DURATION_MS = 1100;

interface CardStatusProps {
  icon: IconName;
  tone: Tone;
  amountCents: number;
  headline: string;
  caption?: string;
  isPulsing?: boolean;
}

function Rings({ color, ringWidth }: { color: string; ringWidth: number }): ReactElement {
  const scale = useSharedValue(0.9);
  useEffect(() => {
    scale.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const backgroundColor = applyOpacity(color, 0.06);
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.outerRing,
        { backgroundColor, padding: ringWidth },
        pulseStyle,
      ]}
    >
      <View style={[styles.innerRing, { backgroundColor }]} />
    </Animated.View>
  );
}

export function CardStatus({
  icon,
  tone,
  amountCents,
  headline,
  caption,
  isPulsing,
}: CardStatusProps): ReactElement {
  const { tones } = useTheme();
  const { formatMoney } = useFormat();
  const { isNarrow } = useLayout();
  const ringWidth = isNarrow ? 10 : 19;
  return (
    <View style={styles.status}>
      <View style={isPulsing && { padding: 2 * ringWidth }}>
        {isPulsing && <Rings color={tones[tone].solid} ringWidth={ringWidth} />}
        <IconBadge icon={icon} tone={tone} shape="circle" size={isNarrow ? 48 : 88} />
      </View>
      <FittedAmount variant={isNarrow ? 'amount' : 'amountLarge'} fittingLength={10} align="center">
        {formatMoney(amountCents)}
      </FittedAmount>
      <Text role="alert" aria-live="polite" variant="heading" align="center">
        {headline}
      </Text>
      {Boolean(caption) && (
        <Text color="muted" align="center" isTabular>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },

  outerRing: { borderRadius: radii.pill },
  innerRing: { flex: 1, borderRadius: radii.pill },
});
