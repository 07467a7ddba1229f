import type { ShopSyncErrorKind } from '@/domain/api/catalogue';
import type { GeneratedTimestamp, NullableJson, NullableTimestamp } from '../database/columns';

export const SHOP_SYNC_KINDS = ['catalogue', 'quotas', 'orders'] as const;

export type ShopSyncKind = (typeof SHOP_SYNC_KINDS)[number];

/** Where an interrupted first import of the order feed continues. Both are on the shop's clock. */
export interface ImportCheckpoint {
  /** The creation time of the last stored order. */
  createdSince: string;
  /** The cursor of the import's first page, which covers changes to the orders already stored. */
  nextModifiedSince: string | null;
}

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
    importCheckpoint: NullableJson<ImportCheckpoint>;
  };
}
