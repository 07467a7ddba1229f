import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { activeAccountChanged } from '@/core/session/slice';
import type { ApiFailure } from '@/domain/api/errors';
import type { SeatAvailability } from '@/domain/api/seats';
import { parseSeatId } from '@/domain/seating/seat-id';
import type { SeatPlan } from '@/domain/seating/seat-plan';
import { replaceSeatState } from '@/domain/seating/seat-states';

export interface SlotSeats extends SeatAvailability {
  timeSlotId: string;
  plan: SeatPlan;
}

/** Why seats have left the cart. */
export type SeatLoss = { kind: 'taken' | 'expired' } | { kind: 'failed'; failure: ApiFailure };

export type SeatNotice = SeatLoss & { seatLabels: string[] };

export interface SeatsState {
  /** The slot whose plan is on screen, which is polled. */
  openTimeSlotId: string | null;
  /** The slot that was loaded last. It is kept, so that the next sale opens it at once. */
  slotSeats: SlotSeats | null;
  isShopInSync: boolean;
  loadFailure: ApiFailure | null;
  /** Oldest first, at most one of each kind. */
  notices: SeatNotice[];
  /** The cart line whose price the cashier is choosing. */
  priceChoiceLineId: string | null;
  /** The tile from which the plan was opened. Seats of its category are added at its price. */
  preferredPriceCategoryId: string | null;
}

const initialState: SeatsState = {
  openTimeSlotId: null,
  slotSeats: null,
  isShopInSync: true,
  loadFailure: null,
  notices: [],
  priceChoiceLineId: null,
  preferredPriceCategoryId: null,
};

export const seatsSlice = createSlice({
  name: 'seats',
  initialState,
  reducers: {
    /** Also repeats a failed load. */
    seatPlanOpened(state, { payload: timeSlotId }: PayloadAction<string>) {
      state.openTimeSlotId = timeSlotId;
      state.loadFailure = null;
    },
    seatPricePreferred(state, { payload: priceCategoryId }: PayloadAction<string | null>) {
      state.preferredPriceCategoryId = priceCategoryId;
    },
    seatPlanClosed(state) {
      state.openTimeSlotId = null;
    },
    /** `slotSeats` is null if nothing has changed. */
    seatsPolled(
      state,
      { payload }: PayloadAction<{ slotSeats: SlotSeats | null; isShopInSync: boolean }>,
    ) {
      if (payload.slotSeats) state.slotSeats = payload.slotSeats;
      state.isShopInSync = payload.isShopInSync;
      state.loadFailure = null;
    },
    seatPollFailed(state, { payload: failure }: PayloadAction<ApiFailure>) {
      state.loadFailure = failure;
    },
    /** Shows the seats as sold until the next poll. */
    seatsMarkedSold({ slotSeats }, { payload: seatIds }: PayloadAction<string[]>) {
      for (const seat of seatIds.map(parseSeatId)) {
        if (!slotSeats || seat?.timeSlotId !== slotSeats.timeSlotId) continue;
        if (seat.planVersion !== slotSeats.planVersion) continue;
        slotSeats.states = replaceSeatState(slotSeats.states, seat.seatIndex, 'sold');
        slotSeats.revision = '';
      }
    },
    seatNoticeAdded(state, { payload: notice }: PayloadAction<SeatNotice>) {
      const existingNotice = state.notices.find(({ kind }) => kind === notice.kind);
      if (existingNotice) existingNotice.seatLabels.push(...notice.seatLabels);
      else state.notices.push(notice);
      state.priceChoiceLineId = null;
    },
    seatNoticeDismissed(state) {
      state.notices.shift();
    },
    seatPriceChoiceOpened(state, { payload: lineId }: PayloadAction<string>) {
      state.priceChoiceLineId = lineId;
    },
    seatPriceChoiceClosed(state) {
      state.priceChoiceLineId = null;
    },
  },
  extraReducers: (builder) => builder.addCase(activeAccountChanged, () => initialState),
});

export const {
  seatPlanOpened,
  seatPricePreferred,
  seatPlanClosed,
  seatsPolled,
  seatPollFailed,
  seatsMarkedSold,
  seatNoticeAdded,
  seatNoticeDismissed,
  seatPriceChoiceOpened,
  seatPriceChoiceClosed,
} = seatsSlice.actions;
