import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Money that the cashier has to return by hand. The server tracks refunds on the card terminal. */
export interface OpenPayOut {
  orderNumber: string;
  method: 'cash' | 'card_external';
  amountCents: number;
}

/** A cancellation from before its request until its refund is paid out or known not to be owed. */
export interface CancellationAttempt {
  reversalId: string;
  registerId: string;
  /** Server time. */
  sentAtMs: number;
  /** Null until the server has confirmed the reversal. */
  payOut: OpenPayOut | null;
}

export interface OrdersState {
  /** The attempts whose reply was lost to a network failure or a crash. */
  interruptedCancellations: CancellationAttempt[];
}

const initialState: OrdersState = { interruptedCancellations: [] };

function removeAttempt(state: OrdersState, reversalId: string): void {
  state.interruptedCancellations = state.interruptedCancellations.filter(
    (attempt) => attempt.reversalId !== reversalId,
  );
}

export const ordersSlice = createSlice({
  name: 'orders',
  initialState,
  reducers: {
    /** Adds the attempt, or replaces the one with the same `reversalId`. */
    interruptedCancellationSet(state, { payload: attempt }: PayloadAction<CancellationAttempt>) {
      removeAttempt(state, attempt.reversalId);
      state.interruptedCancellations.push(attempt);
    },
    interruptedCancellationRemoved(state, { payload: reversalId }: PayloadAction<string>) {
      removeAttempt(state, reversalId);
    },
  },
});

export const { interruptedCancellationSet, interruptedCancellationRemoved } = ordersSlice.actions;
