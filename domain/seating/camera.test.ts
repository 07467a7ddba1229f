import {
  adaptCamera,
  positionCamera,
  getCameraLimits,
  getFittedCamera,
  isDrawingStale,
  toPlanPoint,
} from './camera';

const viewport = { width: 400, height: 400 };
const limits = getCameraLimits({ left: -100, top: 0, right: 1900, bottom: 1000 }, 10, viewport);

describe('getFittedCamera', () => {
  it('shows the whole plan, centred', () => {
    expect(getFittedCamera(limits)).toEqual({ scale: 0.2, x: 20, y: 100 });
  });
});

describe('positionCamera', () => {
  it('keeps the plan point under the finger', () => {
    const camera = positionCamera(limits, { x: 700, y: 500 }, { x: 50, y: 300 }, 2);

    expect(toPlanPoint(camera, { x: 50, y: 300 })).toEqual({ x: 700, y: 500 });
  });

  it('stops at the edge of the plan', () => {
    const camera = positionCamera(limits, { x: 1900, y: 1000 }, { x: 0, y: 0 }, 1);

    expect(camera).toEqual({ scale: 1, x: -1500, y: -600 });
  });

  it('stops at the largest scale', () => {
    expect(positionCamera(limits, { x: 0, y: 0 }, { x: 0, y: 0 }, 100).scale).toBe(3.2);
  });
});

describe('adaptCamera', () => {
  const zoomedCamera = { scale: 1, x: -500, y: -300 };
  const resizeTo = (width: number, height: number) =>
    getCameraLimits({ left: -100, top: 0, right: 1900, bottom: 1000 }, 10, { width, height });

  it('keeps a fitted plan fitted', () => {
    expect(adaptCamera(getFittedCamera(limits), limits, resizeTo(800, 400)).scale).toBe(0.4);
  });

  it('keeps the centre of a zoomed plan when the width changes', () => {
    expect(adaptCamera(zoomedCamera, limits, resizeTo(600, 200))).toEqual({
      scale: 1,
      x: -400,
      y: -400,
    });
  });

  it('does not move a zoomed plan when only the height changes', () => {
    expect(adaptCamera(zoomedCamera, limits, resizeTo(400, 200))).toEqual(zoomedCamera);
  });
});

describe('isDrawingStale', () => {
  const drawnCamera = { scale: 1, x: 0, y: 0 };

  it.each([
    [{ scale: 1, x: -40, y: 0 }, false],
    [{ scale: 1, x: -60, y: 0 }, true],
    [{ scale: 1.4, x: -80, y: -80 }, false],
    [{ scale: 1.6, x: -120, y: -120 }, true],
    [{ scale: 0.7, x: 60, y: 60 }, true],
  ])('for %j is %s', (camera, expected) => {
    expect(isDrawingStale(drawnCamera, camera, viewport)).toBe(expected);
  });
});
