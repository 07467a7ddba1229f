import type { ShopSyncErrorKind } from '@/domain/api/catalogue';
import type { GeneratedTimestamp, NullableTimestamp } from '../database/columns';

export const SHOP_SYNC_KINDS = ['catalogue', 'quotas', 'orders'] as const;

export type ShopSyncKind = (typeof SHOP_SYNC_KINDS)[number];

export interface ShopTables {
  shopConnections: {
    organisationId: string;
    baseUrl: string;
    organizerSlug: string;
    encryptedToken: string;
    salesChannel: string;
  };
  shopSyncStates: {
    organisationId: string;
    kind: ShopSyncKind;
    dueAt: GeneratedTimestamp;
    succeededAt: NullableTimestamp;
    failedAt: NullableTimestamp;
    errorKind: ShopSyncErrorKind | null;
    errorMessage: string | null;
    /** The cursor of the order feed, on the shop's clock. */
    modifiedSince: string | null;
  };
}
