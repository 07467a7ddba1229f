/** SVG path data for any number of seats, so that a group of seats costs one view. */
import { roundCoordinate } from './geometry';
import type { PlanSeat } from './prepared-plan';

/** `createShape` returns relative commands from a seat's centre. It runs once per radius. */
function repeatShape(seats: readonly PlanSeat[], createShape: (radius: number) => string): string {
  const shapesByRadius = new Map<number, string>();
  return seats
    .map(({ x, y, radius }) => {
      const shape = shapesByRadius.get(radius) ?? createShape(radius);
      shapesByRadius.set(radius, shape);
      return `M${x} ${y}${shape}`;
    })
    .join('');
}

/** A rounded square per seat. */
export function createSeatPath(seats: readonly PlanSeat[]): string {
  return repeatShape(seats, (radius) => {
    const corner = roundCoordinate(radius * 0.7);
    const side = roundCoordinate(2 * (radius - corner));
    return (
      `m${-side / 2} ${-radius}h${side}q${corner} 0 ${corner} ${corner}` +
      `v${side}q0 ${corner} ${-corner} ${corner}h${-side}q${-corner} 0 ${-corner} ${-corner}` +
      `v${-side}q0 ${-corner} ${corner} ${-corner}z`
    );
  });
}

/** A point per seat, to be stroked with round caps. A fifth of the size of `createSeatPath`. */
export function createDotPath(seats: readonly PlanSeat[]): string {
  return repeatShape(seats, () => 'h.1');
}

export function createCrossPath(seats: readonly PlanSeat[]): string {
  return repeatShape(seats, (radius) => {
    const half = roundCoordinate(radius * 0.25);
    return `m${-half} ${-half}l${2 * half} ${2 * half}m0 ${-2 * half}l${-2 * half} ${2 * half}`;
  });
}

export function createCheckPath(seats: readonly PlanSeat[]): string {
  return repeatShape(seats, (radius) => {
    const step = roundCoordinate(radius * 0.25);
    return `m${-1.5 * step} 0l${step} ${step}l${2 * step} ${-2 * step}`;
  });
}
