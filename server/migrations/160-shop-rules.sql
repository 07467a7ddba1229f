-- The shop limits an item, so all variations of the item share these counts.
alter table price_categories
  add column min_per_order integer,
  add column max_per_order integer;

-- The position of an unfinished first import of the order feed.
alter table shop_sync_states add column import_checkpoint jsonb;
