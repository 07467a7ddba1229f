import {
  type ShopCheckInList,
  shopCheckInListSchema,
  type ShopRedeemResult,
  shopRedeemResultSchema,
} from './order-schemas';
import { getEventPath, type ShopTransport } from './transport';

export interface ShopRedemption {
  secret: string;
  listId: number;
  /** A repeated request with the same nonce succeeds without a second check-in. */
  nonce: string;
  scannedAt: Date;
  /** Records an entry that has already happened, whether the ticket is valid or not. */
  isForced: boolean;
}

export interface ShopCheckInClient {
  listCheckInLists(eventSlug: string): Promise<ShopCheckInList[]>;
  /** A refused ticket is a result with `status` "error" and a `reason`. */
  redeemTicket(redemption: ShopRedemption): Promise<ShopRedeemResult>;
}

export function createCheckInClient({ send, readAll }: ShopTransport): ShopCheckInClient {
  return {
    listCheckInLists: (eventSlug) =>
      readAll(`${getEventPath(eventSlug)}checkinlists/`, shopCheckInListSchema),
    redeemTicket: ({ secret, listId, nonce, scannedAt, isForced }) =>
      send({
        method: 'POST',
        path: 'checkinrpc/redeem/',
        body: {
          secret,
          lists: [listId],
          nonce,
          datetime: scannedAt.toISOString(),
          force: isForced,
          questions_supported: false,
        },
        responseSchema: shopRedeemResultSchema,
        resultStatuses: [400, 404],
      }),
  };
}
