/** The states of a time slot's seats are one string with one character per seat index. */

export const SEAT_STATE_CODES = { free: 'f', held: 'h', sold: 's', blocked: 'b' } as const;

export type SeatState = keyof typeof SEAT_STATE_CODES;

export const SEAT_HOLD_DURATION_MS = 10 * 60_000;

const STATES_BY_CODE: Record<string, SeatState> = { f: 'free', h: 'held', s: 'sold' };

export function getSeatState(states: string, seatIndex: number): SeatState {
  return STATES_BY_CODE[states.charAt(seatIndex)] ?? 'blocked';
}

export function replaceSeatState(states: string, seatIndex: number, state: SeatState): string {
  return states.slice(0, seatIndex) + SEAT_STATE_CODES[state] + states.slice(seatIndex + 1);
}
