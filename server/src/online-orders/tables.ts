import type { LocalizedText } from '@/domain/api/catalogue';
import type { NullableJson, NullableTimestamp, Timestamp } from '../database/columns';

export type OnlineOrderStatus = 'pending' | 'paid' | 'expired' | 'cancelled';

export interface OnlineOrderTables {
  onlineOrders: {
    id: string;
    organisationId: string;
    eventId: string;
    shopEventSlug: string;
    code: string;
    status: OnlineOrderStatus;
    totalCents: number;
    createdAt: Timestamp;
    modifiedAt: Timestamp;
    buyerName: string | null;
    buyerEmail: string | null;
    buyerErasedAt: NullableTimestamp;
  };
  onlineTickets: {
    id: string;
    organisationId: string;
    onlineOrderId: string;
    shopPositionId: number;
    positionNumber: number;
    code: string;
    timeSlotId: string;
    priceCategoryId: string;
    seatLabels: NullableJson<LocalizedText>;
    priceCents: number;
    /** Also true for each ticket of a cancelled order. */
    isCancelled: boolean;
    isBlocked: boolean;
    holderName: string | null;
    holderEmail: string | null;
  };
  checkIns: {
    /** The id of a box-office ticket or of an online ticket. */
    ticketId: string;
    organisationId: string;
    timeSlotId: string;
    ticketCode: string;
    checkedInAt: Timestamp;
    scanId: string | null;
    confirmedAt: NullableTimestamp;
    nextPushAt: NullableTimestamp;
  };
}
