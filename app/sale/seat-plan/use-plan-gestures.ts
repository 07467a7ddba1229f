import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  positionCamera,
  type CameraLimits,
  getPanRanges,
  toPlanPoint,
} from '@/domain/seating/camera';
import type { Point } from '@/domain/seating/seat-plan';
import type { PlanCamera } from './use-plan-camera';

export const SEAT_TAP_TEST_ID = 'seat-tap';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_DISTANCE_DP = 14;
const DOUBLE_TAP_ZOOM_FACTOR = 2;
const PAN_START_DISTANCE_DP = 8;

function recordTap(
  firstTap: SharedValue<Point & { timeMs: number }>,
  point: Point,
): 'first' | 'second' {
  'worklet';
  const previous = firstTap.get();
  const timeMs = Date.now();
  const isSecond =
    timeMs - previous.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(point.x - previous.x, point.y - previous.y) < DOUBLE_TAP_DISTANCE_DP;
  if (!isSecond) firstTap.set({ ...point, timeMs });
  return isSecond ? 'second' : 'first';
}

/** `handleTap` receives plan coordinates and returns whether it hit a seat. */
export function usePlanGestures(
  camera: PlanCamera,
  limits: CameraLimits,
  handleTap: (planPoint: Point, scale: number) => boolean,
): ComposedGesture {
  const { x, y, scale, getCamera, setCamera, zoomAt, redraw } = camera;
  const firstTap = useSharedValue({ x: 0, y: 0, timeMs: 0 });
  const isFirstTapHandled = useSharedValue(false);

  const reportTap = (planPoint: Point, tapScale: number): void => {
    isFirstTapHandled.set(handleTap(planPoint, tapScale));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      'worklet';
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      const focalPoint = { x: focalX, y: focalY };
      const planPoint = toPlanPoint(getCamera(), focalPoint);
      setCamera(positionCamera(limits, planPoint, focalPoint, scale.get() * scaleChange));
    })
    .onEnd(() => {
      'worklet';
      redraw();
    });

  const pan = Gesture.Pan()
    .minDistance(PAN_START_DISTANCE_DP)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const planPoint = toPlanPoint(getCamera(), { x: 0, y: 0 });
      setCamera(positionCamera(limits, planPoint, { x: changeX, y: changeY }, scale.get()));
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      const ranges = getPanRanges(limits, scale.get());
      x.set(
        withDecay({ velocity: velocityX, clamp: ranges.x }, (isFinished) => {
          'worklet';
          if (isFinished) redraw();
        }),
      );
      y.set(withDecay({ velocity: velocityY, clamp: ranges.y }));
    });

  // One gesture recognises both taps, because a separate double tap would delay every selection.
  const tap = Gesture.Tap()
    .withTestId(SEAT_TAP_TEST_ID)
    .maxDistance(PAN_START_DISTANCE_DP)
    .onEnd((event) => {
      'worklet';
      const point = { x: event.x, y: event.y };
      if (recordTap(firstTap, point) === 'second') {
        if (isFirstTapHandled.get()) return;
        const isAtMaxScale = scale.get() >= limits.maxScale;
        zoomAt(point, isAtMaxScale ? limits.minScale : scale.get() * DOUBLE_TAP_ZOOM_FACTOR);
        return;
      }
      isFirstTapHandled.set(true);
      if (scale.get() < limits.minTapScale) zoomAt(point, limits.selectionScale);
      else scheduleOnRN(reportTap, toPlanPoint(getCamera(), point), scale.get());
    });

  return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
}
