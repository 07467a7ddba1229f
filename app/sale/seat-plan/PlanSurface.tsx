import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { Bounds } from '@/domain/seating/seat-plan';

export interface SurfaceGeometry {
  region: Bounds;
  /** The zoom at which one pixel of the surface is one pixel of the screen. */
  scale: number;
}

/**
 * An SVG of `region` in plan coordinates. It is laid out at its size on screen and scaled down to
 * plan units, so that the camera's transform cancels that and the platform rasterises it sharply.
 */
export function PlanSurface({
  region,
  scale,
  children,
}: SurfaceGeometry & { children: ReactNode }): ReactElement {
  const width = Math.ceil((region.right - region.left) * scale);
  const height = Math.ceil((region.bottom - region.top) * scale);
  return (
    <View
      style={{
        position: 'absolute',
        width,
        height,
        pointerEvents: 'none',
        transformOrigin: 'left top',
        transform: [{ translateX: region.left }, { translateY: region.top }, { scale: 1 / scale }],
      }}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`${region.left} ${region.top} ${width / scale} ${height / scale}`}
      >
        {children}
      </Svg>
    </View>
  );
}
