import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { activeAccountChanged } from '@/core/session/slice';
import type { CartLine, Offer, TicketHolder } from '@/domain/cart';

export interface CartState {
  /** Null while the cart is empty. */
  id: string | null;
  /** Server time of the first item, which the receipt prints as the start of the transaction. */
  startedAt: string | null;
  /** Incremented by each edit. An open order is valid only for the revision that it copied. */
  revision: number;
  lines: CartLine[];
}

const initialState: CartState = {
  id: null,
  startedAt: null,
  revision: 0,
  lines: [],
};

/** Screens edit the cart through the thunks of `edit-cart.ts`, which check limits and locks. */
export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** Adds `line`, or replaces the line with the same id. */
    lineSet(state, action: PayloadAction<{ line: CartLine; cartId: string; now: string }>) {
      const { line, cartId, now } = action.payload;
      const index = state.lines.findIndex(({ id }) => id === line.id);
      state.lines[index === -1 ? state.lines.length : index] = line;
      state.id ??= cartId;
      state.startedAt ??= now;
      state.revision += 1;
    },
    linesRemoved(state, { payload: lineIds }: PayloadAction<string[]>) {
      const lines = state.lines.filter(({ id }) => !lineIds.includes(id));
      if (lines.length === state.lines.length) return state;
      if (lines.length === 0) return initialState;
      return { ...state, lines, revision: state.revision + 1 };
    },
    linesReplaced(state, { payload: lines }: PayloadAction<CartLine[]>) {
      state.lines = lines;
      state.revision += 1;
    },
    /** The payload maps line ids to their holders. An empty object turns personalisation off. */
    holdersSet(state, { payload }: PayloadAction<Record<string, TicketHolder[]>>) {
      for (const line of state.lines) line.holders = payload[line.id] ?? [];
      state.revision += 1;
    },
    /** The payload maps line ids to their offers in the current catalogue. */
    offersUpdated(state, { payload }: PayloadAction<Record<string, Offer>>) {
      for (const line of state.lines) line.offer = payload[line.id] ?? line.offer;
      state.revision += 1;
    },
    /** Not an edit: an open order stays valid. */
    seatHoldUpdated(
      state,
      { payload }: PayloadAction<{ lineId: string; holdExpiresAt: string | null }>,
    ) {
      const seat = state.lines.find(({ id }) => id === payload.lineId)?.seat;
      if (seat) seat.holdExpiresAt = payload.holdExpiresAt;
    },
    /** The cart's tickets are paid, so its seats must not be released. */
    cartSold: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(activeAccountChanged, () => initialState),
});

export const {
  lineSet,
  linesRemoved,
  linesReplaced,
  holdersSet,
  offersUpdated,
  seatHoldUpdated,
  cartSold,
} = cartSlice.actions;

export const cartPersistedKeys = ['id', 'startedAt', 'revision', 'lines'] as const;
