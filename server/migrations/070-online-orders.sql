-- Orders that were placed in the shop. The catalogue ids are computed from the shop's ids and have
-- no foreign key: an order can arrive before its event, or belong to a slot that was never synced.
create table online_orders (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  event_id uuid not null,
  shop_event_slug text not null,
  code text not null,
  status text not null check (status in ('pending', 'paid', 'expired', 'cancelled')),
  total_cents bigint not null,
  created_at timestamptz not null,
  modified_at timestamptz not null,
  buyer_name text,
  buyer_email text,
  -- Once set, the import stores no name and no e-mail address for this order and its tickets.
  buyer_erased_at timestamptz
);
create index on online_orders (organisation_id, code);

create table online_tickets (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  online_order_id uuid not null references online_orders,
  shop_position_id bigint not null,
  position_number integer not null,
  code text collate "C" not null,
  time_slot_id uuid not null,
  price_category_id uuid not null,
  seat_labels jsonb,
  price_cents bigint not null,
  is_cancelled boolean not null,
  is_blocked boolean not null,
  holder_name text,
  holder_email text
);
create index on online_tickets (online_order_id);
create index on online_tickets (organisation_id, code);
create index on online_tickets (time_slot_id);

-- The first entry of a box-office ticket or an online ticket. The primary key admits a ticket once.
create table check_ins (
  ticket_id uuid primary key,
  organisation_id uuid not null references organisations,
  time_slot_id uuid not null,
  ticket_code text not null,
  checked_in_at timestamptz not null,
  -- Null if the ticket was scanned with the shop's own app.
  scan_id uuid,
  -- When the shop was last known to have this entry; null while it has to be sent.
  confirmed_at timestamptz,
  next_push_at timestamptz
);
create index on check_ins (time_slot_id);
create index on check_ins (next_push_at) where next_push_at is not null;
