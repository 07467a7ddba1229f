import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  adaptCamera,
  positionCamera,
  type Camera,
  type CameraLimits,
  getFittedCamera,
  isDrawingStale,
  toPlanPoint,
} from '@/domain/seating/camera';
import type { Point } from '@/domain/seating/seat-plan';

const ANIMATION = { duration: 220 };

/** The functions are worklets, for the UI thread and the JavaScript thread alike. */
export interface PlanCamera {
  x: SharedValue<number>;
  y: SharedValue<number>;
  scale: SharedValue<number>;
  /** The camera that the drawing is made for. It follows the live camera in steps. */
  drawnCamera: Camera;
  getCamera: () => Camera;
  setCamera: (camera: Camera) => void;
  animateCamera: (camera: Camera) => void;
  /** Animates to `scale`, keeping the plan still under `viewportPoint`. */
  zoomAt: (viewportPoint: Point, scale: number) => void;
  /** Draws again for the live camera, which makes the plan sharp after a zoom. */
  redraw: () => void;
}

export function usePlanCamera(limits: CameraLimits): PlanCamera {
  const [drawnCamera, setDrawnCamera] = useState(() => getFittedCamera(limits));
  const x = useSharedValue(drawnCamera.x);
  const y = useSharedValue(drawnCamera.y);
  const scale = useSharedValue(drawnCamera.scale);
  const requestedCamera = useSharedValue(drawnCamera);
  const previousLimits = useRef(limits);

  const getCamera = (): Camera => {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  };

  const setCamera = (camera: Camera): void => {
    'worklet';
    x.set(camera.x);
    y.set(camera.y);
    scale.set(camera.scale);
  };

  const requestDrawing = (camera: Camera): void => {
    'worklet';
    const requested = requestedCamera.get();
    if (camera.scale === requested.scale && camera.x === requested.x && camera.y === requested.y)
      return;
    requestedCamera.set(camera);
    scheduleOnRN(setDrawnCamera, camera);
  };

  const redraw = (): void => {
    'worklet';
    requestDrawing(getCamera());
  };

  const animateCamera = (camera: Camera): void => {
    'worklet';
    x.set(withTiming(camera.x, ANIMATION));
    y.set(withTiming(camera.y, ANIMATION));
    scale.set(
      withTiming(camera.scale, ANIMATION, (isFinished) => {
        'worklet';
        if (isFinished) requestDrawing(camera);
      }),
    );
  };

  const zoomAt = (viewportPoint: Point, targetScale: number): void => {
    'worklet';
    animateCamera(
      positionCamera(limits, toPlanPoint(getCamera(), viewportPoint), viewportPoint, targetScale),
    );
  };

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), scale: scale.get() }),
    (camera) => {
      if (isDrawingStale(requestedCamera.get(), camera, limits.viewport)) requestDrawing(camera);
    },
  );

  const adaptToLimits = useEffectEvent((newLimits: CameraLimits) => {
    animateCamera(adaptCamera(getCamera(), previousLimits.current, newLimits));
    previousLimits.current = newLimits;
  });
  useEffect(() => adaptToLimits(limits), [limits]);

  return { x, y, scale, drawnCamera, getCamera, setCamera, animateCamera, zoomAt, redraw };
}
