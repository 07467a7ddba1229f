import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import type { Tone } from '@/theme/colors';
import { radii } from '@/theme/layout';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'primary' }: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.pill },
});
