import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { toPlanPoint } from '@/domain/seating/camera';
import { createGlyphRun } from '@/domain/seating/glyph-run';
import { listRowsCrossing } from '@/domain/seating/plan-drawing';
import type { PreparedPlan } from '@/domain/seating/prepared-plan';
import type { Bounds } from '@/domain/seating/seat-plan';
import { useTheme } from '@/hooks/use-theme';
import { GlyphText } from './GlyphText';
import { PlanSurface } from './PlanSurface';
import type { PlanCamera } from './use-plan-camera';

const WIDTH_DP = 26;
const FONT_SIZE_DP = 12;

interface RowRulerProps {
  plan: PreparedPlan;
  region: Bounds;
  camera: Pick<PlanCamera, 'y' | 'scale' | 'drawnCamera'>;
}

/** Pins the numbers of rows to the left edge once zooming has moved their own out of view. */
export function RowRuler({
  plan,
  region,
  camera: { y, scale, drawnCamera },
}: RowRulerProps): ReactElement | null {
  const { colors } = useTheme();
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: y.get() }, { scale: scale.get() }],
  }));
  const width = WIDTH_DP / drawnCamera.scale;
  const labels = listRowsCrossing(plan, toPlanPoint(drawnCamera, { x: WIDTH_DP, y: 0 }).x)
    .filter((label) => label.y >= region.top && label.y <= region.bottom)
    .map((label) => ({ ...label, x: width / 2 }));
  if (labels.length === 0) return null;

  const fontSize = Math.min(FONT_SIZE_DP / drawnCamera.scale, plan.typicalSeatRadius * 1.5);
  return (
    <View style={[styles.ruler, { backgroundColor: colors.card, borderRightColor: colors.border }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.camera, cameraStyle]}>
        <PlanSurface region={{ ...region, left: 0, right: width }} scale={drawnCamera.scale}>
          <GlyphText run={createGlyphRun(labels, fontSize)} color={colors.muted} />
        </PlanSurface>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: WIDTH_DP,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  camera: { transformOrigin: 'left top' },
});
