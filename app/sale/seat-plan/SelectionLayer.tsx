import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { PlanSeat } from '@/domain/seating/prepared-plan';
import { createCheckPath, createSeatPath } from '@/domain/seating/seat-paths';
import { useTheme } from '@/hooks/use-theme';
import { applyOpacity } from '@/theme/colors';
import { getSeatStyles } from './plan-colors';
import { PlanSurface, type SurfaceGeometry } from './PlanSurface';
import { SeatShapes } from './SeatShapes';

// Keeps the cart's seats easy to find in an overview of thousands.
const MIN_HALO_WIDTH_DP = 7;

interface SelectionLayerProps extends SurfaceGeometry {
  seats: readonly PlanSeat[];
  radius: number;
}

/** The cart's seats, on a surface of their own above the plan. */
export function SelectionLayer({
  seats,
  radius,
  region,
  scale,
}: SelectionLayerProps): ReactElement | null {
  const theme = useTheme();
  if (seats.length === 0) return null;
  return (
    <PlanSurface region={region} scale={scale}>
      <Path
        d={createSeatPath(seats)}
        fill="none"
        stroke={applyOpacity(theme.colors.primary, 0.3)}
        strokeWidth={Math.max(radius * 0.55, MIN_HALO_WIDTH_DP / scale)}
      />
      <SeatShapes seats={seats} style={getSeatStyles(theme).inCart} radius={radius} />
      <Path
        d={createCheckPath(seats)}
        fill="none"
        stroke={theme.colors.onPrimary}
        strokeWidth={radius * 0.17}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </PlanSurface>
  );
}
