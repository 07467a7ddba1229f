import type { Json, Timestamp } from '../database/columns';
import type { ShopCheckInList } from '../shop/order-schemas';

export interface CheckInTables {
  checkInLists: { eventId: string; lists: Json<ShopCheckInList[]>; fetchedAt: Timestamp };
}
