-- One row per word of an order's names and per e-mail address, for box-office and online orders.
create table search_terms (
  organisation_id uuid not null,
  order_id uuid not null,
  ordered_at timestamptz not null,
  term text collate "C" not null,
  -- The term and the other words of its name, each after a space.
  words text collate "C" not null,
  stem text collate "C" not null generated always as (left(term, 3)) stored
);

-- Both indexes cover a search. A rare prefix reads all its matches from the first one, and a
-- common prefix reads only its newest matches from the second one.
create index search_terms_term on search_terms (organisation_id, term)
  include (ordered_at, order_id, words);
create index search_terms_stem on search_terms (organisation_id, stem, ordered_at, order_id)
  include (words);
create index search_terms_order on search_terms (order_id);

-- An index-only scan depends on the visibility map, which only a vacuum updates.
alter table search_terms set (autovacuum_vacuum_insert_scale_factor = 0.01);
