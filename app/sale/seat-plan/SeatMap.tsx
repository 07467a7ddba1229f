import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  positionCamera,
  getCameraLimits,
  getDrawnRegion,
  type Size,
} from '@/domain/seating/camera';
import { getBounds, getCentre } from '@/domain/seating/geometry';
import { getDetailLevel } from '@/domain/seating/plan-drawing';
import { findSeatAt, type PlanSeat, type PreparedPlan } from '@/domain/seating/prepared-plan';
import type { Point } from '@/domain/seating/seat-plan';
import { PlanLayer } from './PlanLayer';
import { RowRuler } from './RowRuler';
import { SelectionLayer } from './SelectionLayer';
import { usePlanCamera } from './use-plan-camera';
import { usePlanGestures } from './use-plan-gestures';

const TAP_TOLERANCE_DP = 16;

export interface SeatMapHandle {
  zoomBy(factor: number): void;
  showSeats(seats: readonly PlanSeat[]): void;
}

interface SeatMapProps {
  plan: PreparedPlan;
  states: string;
  categoryColors: readonly (string | null)[];
  selectedSeats: readonly PlanSeat[];
  onSeatPress: (seat: PlanSeat) => void;
  ref?: Ref<SeatMapHandle>;
}

/** Fills its parent. Screen readers get `SeatList` instead. */
export function SeatMap(props: SeatMapProps): ReactElement {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View
      accessible
      role="img"
      aria-label={t('seats.plan.mapLabel')}
      style={styles.viewport}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another can report a size of zero.
        if (layout.width > 0 && layout.height > 0)
          setViewport({ width: layout.width, height: layout.height });
      }}
    >
      {viewport && <ZoomablePlan {...props} viewport={viewport} />}
    </View>
  );
}

function ZoomablePlan({
  plan,
  states,
  categoryColors,
  selectedSeats,
  onSeatPress,
  viewport,
  ref,
}: SeatMapProps & { viewport: Size }): ReactElement {
  const limits = getCameraLimits(plan.bounds, plan.typicalSeatRadius, viewport);
  const camera = usePlanCamera(limits);
  const { x, y, scale, drawnCamera } = camera;
  const region = getDrawnRegion(drawnCamera, viewport);

  const gesture = usePlanGestures(camera, limits, (planPoint: Point, tapScale: number) => {
    const seat = findSeatAt(plan, planPoint, TAP_TOLERANCE_DP / tapScale);
    if (seat) onSeatPress(seat);
    return seat !== null;
  });

  useImperativeHandle(ref, () => {
    const centre = { x: viewport.width / 2, y: viewport.height / 2 };
    return {
      zoomBy: (factor) => camera.zoomAt(centre, scale.get() * factor),
      showSeats(seats) {
        const targetScale = scale.get() < limits.minTapScale ? limits.selectionScale : scale.get();
        camera.animateCamera(
          positionCamera(limits, getCentre(getBounds(seats)), centre, targetScale),
        );
      },
    };
  });

  const cameraStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  const hasRuler =
    drawnCamera.scale > limits.minScale && getDetailLevel(plan, drawnCamera.scale) !== 'dots';

  // The ruler is outside the detector, so that a tap on it selects no seat beneath.
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.camera, cameraStyle]}>
            <PlanLayer
              plan={plan}
              states={states}
              categoryColors={categoryColors}
              region={region}
              scale={drawnCamera.scale}
            />
            <SelectionLayer
              seats={selectedSeats}
              radius={plan.typicalSeatRadius}
              region={region}
              scale={drawnCamera.scale}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {hasRuler && <RowRuler plan={plan} region={region} camera={{ y, scale, drawnCamera }} />}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  camera: { transformOrigin: 'left top', pointerEvents: 'none' },
});
