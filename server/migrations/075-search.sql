-- One row per word of an order's names and per e-mail address, for box-office and online orders.
create table search_terms (
  organisation_id uuid not null,
  order_id uuid not null,
  ordered_at timestamptz not null,
  term text collate "C" not null,
  -- The words of the name that holds the term, each after a space.
  words text collate "C" not null
);

-- Covers the whole search, so that a common surname needs no table access.
create index search_terms_term on search_terms (organisation_id, term)
  include (ordered_at, order_id, words);
create index search_terms_order on search_terms (order_id);

-- An index-only scan depends on the visibility map, which only a vacuum updates.
alter table search_terms set (autovacuum_vacuum_insert_scale_factor = 0.01);
