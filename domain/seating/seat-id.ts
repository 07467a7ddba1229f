/** A seat id names one seat of one time slot. Only the seating modules look inside it. */

export interface SeatReference {
  timeSlotId: string;
  /** A seat index has a meaning only within one version of the plan. */
  planVersion: string;
  seatIndex: number;
}

export const SEAT_ID_PATTERN =
  /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.([0-9a-f]{16})\.(\d{1,5})$/;

export function createSeatId({ timeSlotId, planVersion, seatIndex }: SeatReference): string {
  return `${timeSlotId}.${planVersion}.${seatIndex}`;
}

export function parseSeatId(seatId: string): SeatReference | null {
  const [, timeSlotId, planVersion, seatIndex] = SEAT_ID_PATTERN.exec(seatId) ?? [];
  if (!timeSlotId || !planVersion) return null;
  return { timeSlotId, planVersion, seatIndex: Number(seatIndex) };
}
