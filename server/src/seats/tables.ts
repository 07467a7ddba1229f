import type { Generated } from 'kysely';
import type { SeatPlan } from '@/domain/seating/seat-plan';
import type { SeatState } from '@/domain/seating/seat-states';
import type { Json, NullableTimestamp, Timestamp } from '../database/columns';

/** Identifies a seat across versions of its plan. */
export interface SeatKey {
  timeSlotId: string;
  seatGuid: string;
}

export type SeatTables = {
  seatPlanVersions: {
    organisationId: string;
    version: string;
    plan: Json<SeatPlan>;
    categoryNames: string[];
  };
  planSeats: {
    organisationId: string;
    planVersion: string;
    seatIndex: number;
    seatGuid: string;
    categoryName: string;
  };
  shopSeatStates: SeatKey & { state: SeatState; observedAt: Timestamp };
  seatSyncs: {
    timeSlotId: string;
    dueAt: Timestamp;
    blockedSeatsReadAt: NullableTimestamp;
    isInSync: Generated<boolean>;
  };
  seatHolds: SeatKey & {
    id: Generated<string>;
    organisationId: string;
    registerId: string;
    priceCategoryId: string;
    expiresAt: Timestamp;
    shopPositionId: number | null;
    releasedAt: NullableTimestamp;
    removedFromShopAt: NullableTimestamp;
  };
  seatClaims: SeatKey & { orderId: string; ticketId: string; releasedAt: NullableTimestamp };
};
