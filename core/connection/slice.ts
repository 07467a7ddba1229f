import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  /** False from a failed health request until the next answered one. */
  isOnline: boolean;
  /** Server time minus device time, as last measured. */
  serverTimeOffsetMs: number;
}

const initialState: ConnectionState = { isOnline: true, serverTimeOffsetMs: 0 };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionConfirmed(state) {
      state.isOnline = true;
    },
    connectionLost(state) {
      state.isOnline = false;
    },
    serverTimeOffsetMeasured(state, { payload: offsetMs }: PayloadAction<number>) {
      state.serverTimeOffsetMs = offsetMs;
    },
  },
});

export const { connectionConfirmed, connectionLost, serverTimeOffsetMeasured } =
  connectionSlice.actions;

export const healthCheckRequested = createAction('connection/healthCheckRequested');

export const connectionPersistedKeys = ['serverTimeOffsetMs'] as const;
