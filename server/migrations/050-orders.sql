-- The tables that every sale writes have no foreign key to organisations or cashiers, because each
-- insert would share-lock the same few rows.

-- An order between the choice of a payment method and its payment or abort. Holds no buyer data.
create table open_orders (
  id uuid primary key,
  organisation_id uuid not null,
  register_id uuid not null references registers,
  cashier_id uuid not null,
  event_title text not null,
  tickets jsonb not null,
  total_cents integer not null,
  started_at timestamptz not null,
  opened_at timestamptz not null default now()
);

-- The id is that of the abort's fiscal record. order_id can name an order that was never opened.
create table order_aborts (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  order_id uuid not null
);
create index order_aborts_order on order_aborts (order_id);

-- Paid orders. The id is also that of the sale's fiscal record.
create table orders (
  id uuid primary key,
  organisation_id uuid not null,
  register_id uuid not null references registers,
  cashier_id uuid not null,
  cashier_name text not null,
  number text not null,
  record_number integer not null,
  event_id uuid not null,
  event_title text not null,
  venue text not null,
  language text not null,
  ticket_count integer not null check (ticket_count > 0),
  total_cents integer not null check (total_cents >= 0),
  payment jsonb not null,
  started_at timestamptz not null,
  paid_at timestamptz not null
);
create unique index orders_number on orders (organisation_id, record_number, number);
create index orders_register on orders (register_id, paid_at, id);

-- Catalogue ids have no foreign key: a sale is booked even if its event was withdrawn meanwhile.
create table tickets (
  id uuid primary key,
  order_id uuid not null references orders,
  position_index integer not null,
  code text collate "C" not null unique,
  time_slot_id uuid not null,
  slot_starts_at timestamptz not null,
  price_category_id uuid not null,
  price_category_name text not null,
  price_cents integer not null check (price_cents >= 0),
  vat_rate_percent smallint not null check (vat_rate_percent in (0, 7, 19)),
  seat_id text,
  seat_label text,
  unique (order_id, position_index)
);

-- Buyer data of open and paid orders, kept apart so that it can be erased.
create table ticket_holders (
  order_id uuid not null,
  ticket_id uuid not null,
  name text,
  email text,
  primary key (order_id, ticket_id)
);

-- Box-office orders only: an online order has its own column.
create table buyer_data_erasures (
  order_id uuid primary key,
  erased_at timestamptz not null default now()
);

create table order_flags (
  order_id uuid not null references orders,
  flag text not null,
  organisation_id uuid not null references organisations,
  acknowledged_at timestamptz,
  primary key (order_id, flag)
);
create index order_flags_unacknowledged on order_flags (organisation_id)
  where acknowledged_at is null;

-- The reversing order of a cancellation. The id is also that of its fiscal record.
create table reversals (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  order_id uuid not null references orders,
  register_id uuid not null references registers,
  cashier_id uuid not null references cashiers,
  cashier_name text not null,
  number text not null,
  reason text not null,
  total_cents integer not null check (total_cents <= 0),
  created_at timestamptz not null,
  unique (organisation_id, number)
);
create index reversals_order on reversals (order_id);

-- The primary key allows one refund per ticket.
create table cancelled_tickets (
  ticket_id uuid primary key references tickets,
  reversal_id uuid not null references reversals
);

-- The refund of a reversal whose order was paid on the card terminal. Due while settled_at is null.
create table terminal_refunds (
  reversal_id uuid primary key references reversals,
  organisation_id uuid not null references organisations,
  settled_at timestamptz,
  terminal jsonb,
  manager_note text
);
create index terminal_refunds_due on terminal_refunds (organisation_id) where settled_at is null;

-- order_id and ticket_ids name box-office or online orders and tickets.
create table reprints (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  order_id uuid not null,
  cashier_id uuid not null references cashiers,
  document text not null,
  ticket_ids uuid[] not null,
  printed_at timestamptz not null
);
create index reprints_order on reprints (order_id);

-- Will-call: the first print of an online ticket. The primary key allows one.
create table ticket_pickups (
  ticket_id uuid primary key,
  pickup_id uuid not null,
  cashier_id uuid not null references cashiers,
  picked_up_at timestamptz not null default now()
);

-- What the shop should hold for an order, and the work that is left to get there.
create table shop_orders (
  order_id uuid primary key,
  organisation_id uuid not null,
  event_id uuid not null,
  code text not null,
  positions jsonb not null,
  cart_ids text[] not null,
  target_state text not null check (target_state in ('pending', 'paid', 'abandoned')),
  -- Rises with each change of ours, so that a run notices a change that it has not seen.
  revision integer not null default 1,
  is_created boolean not null default false,
  -- Null when no work is left.
  next_attempt_at timestamptz,
  failure_count integer not null default 0,
  -- Part of each idempotency key, because the shop replays a refusal for the same key.
  refusal_count integer not null default 0,
  refusal jsonb,
  changed_at timestamptz not null default now()
);
create index shop_orders_due on shop_orders (organisation_id, next_attempt_at)
  where next_attempt_at is not null;
create index shop_orders_refused on shop_orders (organisation_id)
  where refusal is not null and target_state = 'paid';
create unique index shop_orders_code on shop_orders (organisation_id, code);

-- Locks an order id until the commit, then reads its state. One statement cannot do both, because
-- its snapshot is older than the lock. A function does it in one round trip.
create function lock_order(caller_organisation_id uuid, locked_id uuid)
returns table (
  open_order json, paid_order json, is_aborted boolean, has_fiscal_record boolean, is_foreign boolean
) language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtextextended('order:' || locked_id, 0));
  return query select
    (
      select json_build_object('registerId', register_id, 'startedAt', started_at, 'tickets', tickets)
      from open_orders where id = locked_id
    ),
    (
      select json_build_object(
        'number', number, 'recordNumber', record_number, 'totalCents', total_cents
      ) from orders where id = locked_id
    ),
    exists (
      select from order_aborts
      where order_id = locked_id and organisation_id = caller_organisation_id
    ),
    exists (select from fiscal_records where id = locked_id),
    exists (
      select from shop_orders
      where order_id = locked_id and organisation_id <> caller_organisation_id
    );
end;
$$;

do $$
declare table_name text;
begin
  foreach table_name in array
    array['order_aborts', 'orders', 'tickets', 'reversals', 'cancelled_tickets']
  loop
    execute format(
      'create trigger forbid_change before update or delete or truncate on %I
         for each statement execute function forbid_change()', table_name);
  end loop;
end;
$$;
