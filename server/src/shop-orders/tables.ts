import type { Generated } from 'kysely';
import type {
  GeneratedTimestamp,
  Json,
  NullableJson,
  NullableTimestamp,
} from '../database/columns';

export interface PositionTarget {
  ticketId: string;
  code: string;
  timeSlotId: string;
  priceCategoryId: string;
  priceCents: number;
  seatId: string | null;
  seatGuid: string | null;
}

export interface ShopRefusal {
  kind: 'seat' | 'quota' | 'other';
  message: string;
  /** The seats that the shop named, for the kind `seat`. */
  seatIds: string[];
}

export interface ShopOrderTables {
  shopOrders: {
    orderId: string;
    organisationId: string;
    eventId: string;
    code: string;
    positions: Json<PositionTarget[]>;
    cartIds: string[];
    targetState: 'pending' | 'paid' | 'abandoned';
    revision: Generated<number>;
    isCreated: Generated<boolean>;
    nextAttemptAt: NullableTimestamp;
    failureCount: Generated<number>;
    refusalCount: Generated<number>;
    refusal: NullableJson<ShopRefusal>;
    changedAt: GeneratedTimestamp;
  };
}
