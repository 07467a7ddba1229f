create table shop_connections (
  organisation_id uuid primary key references organisations,
  base_url text not null,
  organizer_slug text not null,
  encrypted_token text not null,
  sales_channel text not null
);

-- One row per organisation and kind of recurring read from the shop.
create table shop_sync_states (
  organisation_id uuid not null references shop_connections,
  kind text not null check (kind in ('catalogue', 'quotas', 'orders')),
  due_at timestamptz not null default now(),
  succeeded_at timestamptz,
  failed_at timestamptz,
  error_kind text,
  error_message text,
  modified_since text,
  primary key (organisation_id, kind)
);

-- change_id is the transaction that last changed a row. A register sends the snapshot of its last
-- poll and receives the rows whose transaction was not visible in it, so commit order is irrelevant.
create function set_change_id() returns trigger language plpgsql as $$
begin
  if new is not distinct from old then
    return null;
  end if;
  new.change_id := pg_current_xact_id();
  return new;
end;
$$;

-- Catalogue rows are withdrawn, never deleted: orders refer to them.
create table events (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  shop_slug text not null,
  title jsonb not null,
  venue jsonb not null,
  has_time_slots boolean not null,
  unsellable_reason text,
  is_withdrawn boolean not null default false,
  change_id xid8 not null default pg_current_xact_id()
);
create index on events (organisation_id, change_id);
create trigger set_change_id before update on events
  for each row execute function set_change_id();

create table event_sync_states (
  event_id uuid primary key references events,
  event_hash text not null,
  offers_hash text not null,
  modified_since text,
  synced_at timestamptz not null,
  fully_synced_at timestamptz not null
);

create table open_events (
  event_id uuid primary key references events,
  organisation_id uuid not null references organisations,
  opened_at timestamptz not null default now()
);
create index on open_events (organisation_id);

create table seating_plans (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  shop_plan_id integer not null,
  layout jsonb not null,
  layout_hash text not null
);

create table price_categories (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  event_id uuid not null references events,
  shop_item_id integer not null,
  shop_variation_id integer,
  sort_index integer not null,
  name jsonb not null,
  description jsonb not null,
  price_cents integer not null,
  vat_rate_percent smallint not null check (vat_rate_percent in (0, 7, 19)),
  requires_name boolean not null,
  available_from timestamptz,
  available_until timestamptz,
  unsellable_reason text,
  is_withdrawn boolean not null default false,
  change_id xid8 not null default pg_current_xact_id()
);
create index on price_categories (event_id);
create index on price_categories (organisation_id, change_id);
create trigger set_change_id before update on price_categories
  for each row execute function set_change_id();

create table time_slots (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  event_id uuid not null references events,
  shop_subevent_id integer,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  seating_plan_id uuid references seating_plans,
  seat_categories jsonb not null,
  offer_overrides jsonb not null,
  is_withdrawn boolean not null default false,
  change_id xid8 not null default pg_current_xact_id()
);
create index on time_slots (event_id, ends_at);
create index on time_slots (organisation_id, change_id);
create trigger set_change_id before update on time_slots
  for each row execute function set_change_id();

-- Availability is shop_available_count - reserved_count.
create table quotas (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  time_slot_id uuid not null references time_slots,
  shop_quota_id integer not null,
  price_category_ids uuid[] not null,
  size integer,
  shop_available_count integer,
  reserved_count integer not null default 0,
  fetched_at timestamptz not null,
  is_withdrawn boolean not null default false,
  change_id xid8 not null default pg_current_xact_id()
);
create index on quotas (time_slot_id);
create index on quotas (organisation_id, change_id);
create trigger set_change_id before update on quotas
  for each row when (
    (old.time_slot_id, old.price_category_ids, old.size, old.is_withdrawn,
      old.shop_available_count - old.reserved_count)
    is distinct from
    (new.time_slot_id, new.price_category_ids, new.size, new.is_withdrawn,
      new.shop_available_count - new.reserved_count)
  ) execute function set_change_id();

-- Sales (positive) and releases (negative) that shop_available_count does not include yet. They
-- sum to quotas.reserved_count. quota_id has no foreign key, whose share lock would make every sale
-- of a quota allocate a multixact.
create table quota_reservations (
  order_id uuid not null,
  quota_id uuid not null,
  ticket_count integer not null,
  included_at timestamptz
);
create index on quota_reservations (order_id);
create index on quota_reservations (quota_id);
