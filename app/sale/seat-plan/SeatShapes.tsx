import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { PlanSeat } from '@/domain/seating/prepared-plan';
import { createDotPath, createSeatPath } from '@/domain/seating/seat-paths';
import type { SeatStyle } from './plan-colors';

interface SeatShapesProps {
  seats: readonly PlanSeat[];
  style: SeatStyle;
  radius: number;
  /** If set, the seats are plain dots of this colour. */
  dotColor?: string;
}

/** Any number of seats in one style, as one native view. */
export function SeatShapes({
  seats,
  style,
  radius,
  dotColor,
}: SeatShapesProps): ReactElement | null {
  if (seats.length === 0) return null;
  if (dotColor) {
    return (
      <Path
        d={createDotPath(seats)}
        fill="none"
        stroke={dotColor}
        strokeWidth={2 * radius}
        strokeLinecap="round"
      />
    );
  }
  return (
    <Path
      d={createSeatPath(seats)}
      fill={style.fill}
      stroke={style.stroke}
      strokeWidth={radius * 0.11}
      strokeDasharray={style.isDashed ? [radius * 0.3, radius * 0.2] : undefined}
    />
  );
}
