-- A shop layout converted for the app. A version is derived from the layout's hash and never
-- changes, so a seat id stays valid after the plan has been edited in the shop.
create table seat_plan_versions (
  organisation_id uuid not null references organisations,
  version text not null,
  plan json not null,
  category_names text[] not null,
  primary key (organisation_id, version)
);

create table plan_seats (
  organisation_id uuid not null,
  plan_version text not null,
  seat_index integer not null,
  seat_guid text not null,
  category_name text not null,
  primary key (organisation_id, plan_version, seat_index),
  foreign key (organisation_id, plan_version) references seat_plan_versions
);

-- A seat without a row is free in the shop.
create table shop_seat_states (
  time_slot_id uuid not null references time_slots,
  seat_guid text not null,
  state text not null check (state in ('free', 'held', 'sold', 'blocked')),
  observed_at timestamptz not null,
  primary key (time_slot_id, seat_guid)
);

create table seat_syncs (
  time_slot_id uuid primary key references time_slots,
  due_at timestamptz not null,
  blocked_seats_read_at timestamptz,
  is_in_sync boolean not null default false
);

-- A hold counts until released_at or expires_at. Its cart position in the shop counts until
-- removed_from_shop_at or expires_at.
create table seat_holds (
  id uuid primary key default gen_random_uuid(),
  organisation_id uuid not null references organisations,
  register_id uuid not null references registers,
  time_slot_id uuid not null references time_slots,
  seat_guid text not null,
  price_category_id uuid not null references price_categories,
  expires_at timestamptz not null,
  shop_position_id integer,
  released_at timestamptz,
  removed_from_shop_at timestamptz
);
create index on seat_holds (time_slot_id, seat_guid);

-- Not unique per seat: a paid order is recorded even if its seat has been sold again.
create table seat_claims (
  order_id uuid not null,
  ticket_id uuid not null,
  time_slot_id uuid not null references time_slots,
  seat_guid text not null,
  released_at timestamptz,
  primary key (order_id, ticket_id)
);
create index on seat_claims (time_slot_id, seat_guid);
