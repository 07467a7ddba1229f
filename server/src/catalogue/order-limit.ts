import { type RawBuilder, sql } from 'kysely';
import type { OrderLimit } from '@/domain/api/catalogue';

/** An expression over a row of `price_categories`. */
export const ORDER_LIMIT: RawBuilder<OrderLimit | null> = sql`
  case when coalesce(min_per_order, max_per_order) is not null then json_build_object(
    'itemId', shop_item_id, 'minCount', min_per_order, 'maxCount', max_per_order
  ) end`;
