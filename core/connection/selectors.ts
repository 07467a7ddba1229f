import type { RootState } from '@/core/thunk';

export function selectIsOnline(state: RootState): boolean {
  return state.connection.isOnline;
}

export function selectServerTimeOffsetMs(state: RootState): number {
  return state.connection.serverTimeOffsetMs;
}

/** Listener predicate for the transition from offline to online. */
export function hasReconnected(_action: unknown, state: RootState, previous: RootState): boolean {
  return selectIsOnline(state) && !selectIsOnline(previous);
}
