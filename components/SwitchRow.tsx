import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useHaptics } from '@/hooks/use-haptics';
import { useTheme } from '@/hooks/use-theme';
import { radii } from '@/theme/layout';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'caption' | 'icon' | 'tone' | 'leading' | 'isDisabled' | 'style'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

/** The whole row is the switch, so that the touch target is large and has one label. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { playTap } = useHaptics();
  const offColor = scheme === 'dark' ? colors.muted : colors.card;
  const thumbPosition = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
    }),
    [value],
  );

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      accessibilityLabel={rowProps.title}
      onPress={() => {
        playTap();
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.border }]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: value ? colors.onPrimary : offColor },
              thumbPosition,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    boxShadow: '0 1px 3px #0b122040',
  },
});
