-- Working state: cashboxes, ledgers and the signing queue. Every other table here is append-only.

create table cashboxes (
  id uuid primary key default gen_random_uuid(),
  organisation_id uuid not null references organisations,
  register_id uuid unique references registers,
  base_url text not null,
  middleware_cashbox_id text not null unique,
  pos_system_id text not null,
  encrypted_access_token text not null,
  created_at timestamptz not null default clock_timestamp()
);
create index on cashboxes (organisation_id);

create table business_days (
  id uuid primary key default gen_random_uuid(),
  organisation_id uuid not null references organisations,
  register_id uuid not null references registers,
  z_number integer not null,
  business_date date not null,
  opened_at timestamptz not null,
  unique (register_id, z_number)
);
create index on business_days (organisation_id, business_date);

-- The row lock serialises a register's records.
create table register_ledgers (
  register_id uuid primary key references registers,
  organisation_id uuid not null references organisations,
  open_business_day_id uuid references business_days,
  last_bon_id integer not null default 0,
  last_server_record_number integer not null default 0,
  balance_cents bigint not null default 0,
  created_at timestamptz not null default now(),
  unique (register_id, organisation_id)
) with (fillfactor = 50);

-- No foreign key points to organisations or cashiers: every sale would share-lock those rows.
create table fiscal_records (
  id uuid primary key,
  organisation_id uuid not null,
  register_id uuid not null,
  type text not null check (type in (
    'sale', 'reversal', 'abort', 'float', 'cash_in', 'cash_out', 'difference', 'removal',
    'initial_operation', 'zero_receipt', 'daily_closing', 'monthly_closing', 'yearly_closing'
  )),
  business_day_id uuid references business_days,
  bon_id integer,
  bon_nr bigint,
  receipt_number text,
  cashier_id uuid,
  cashier_name text,
  started_at timestamptz not null,
  occurred_at timestamptz not null,
  received_at timestamptz not null default clock_timestamp(),
  total_cents bigint not null default 0,
  payment_type text check (payment_type in ('cash', 'debit_card', 'credit_card')),
  balance_after_cents bigint,
  event_id uuid,
  event_title text,
  cash_category text check (cash_category in ('transit', 'private', 'wages', 'other')),
  reason text,
  original_record_id uuid references fiscal_records,
  lines jsonb not null default '[]',
  vat_totals jsonb not null default '[]',
  foreign key (register_id, organisation_id)
    references register_ledgers (register_id, organisation_id),
  constraint fiscal_records_bon_nr_key unique (register_id, bon_nr),
  unique (business_day_id, bon_id)
);
create index on fiscal_records (register_id, received_at) where type = 'zero_receipt';
create index on fiscal_records (register_id, bon_id) where type = 'float';

create view cash_book_entries as
select
  id, organisation_id, register_id, business_day_id, bon_id, receipt_number,
  case type when 'reversal' then 'refund' when 'removal' then 'day_close' else type end as type,
  total_cents as amount_cents, balance_after_cents, cash_category as category, reason,
  cashier_id, cashier_name, occurred_at
from fiscal_records
where payment_type = 'cash' and (total_cents <> 0 or type = 'float');

create table signing_queue (
  id bigint generated always as identity primary key,
  register_id uuid not null,
  record_id uuid not null references fiscal_records,
  is_start boolean not null,
  operation_id uuid not null default gen_random_uuid(),
  request_body text not null,
  refusal text
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000);
create index on signing_queue (register_id, id);
create index on signing_queue (record_id);

-- A record without a row here is pending.
create table fiscal_results (
  record_id uuid primary key references fiscal_records,
  state text not null check (state in ('signed', 'failed')),
  signature jsonb,
  middleware_state text,
  failure_reason text,
  documented_by_cashier_id uuid references cashiers,
  created_at timestamptz not null default clock_timestamp(),
  check ((state = 'signed') = (signature is not null)),
  check ((state = 'failed') = (failure_reason is not null))
);

create table tse_devices (
  register_id uuid not null references registers,
  serial_number text not null,
  register_serial_number text not null,
  algorithm text not null,
  log_time_format text not null,
  public_key text not null,
  certificates jsonb not null,
  certification_id text,
  activated_at timestamptz not null,
  primary key (register_id, serial_number)
);

create table fiscal_outages (
  id uuid primary key default gen_random_uuid(),
  organisation_id uuid not null references organisations,
  register_id uuid not null references registers,
  kind text not null check (kind in ('middleware_unreachable', 'tse_failure', 'register_offline')),
  cause text not null,
  started_at timestamptz not null
);
create index on fiscal_outages (register_id, started_at);
create index on fiscal_outages (register_id) where kind <> 'register_offline';

create table fiscal_outage_ends (
  outage_id uuid primary key references fiscal_outages,
  ended_at timestamptz not null,
  zero_receipt_record_id uuid references fiscal_records
);

create table fiscal_outage_records (
  outage_id uuid not null references fiscal_outages,
  record_id uuid not null references fiscal_records,
  primary key (outage_id, record_id)
);
create index on fiscal_outage_records (record_id);

create view open_fiscal_outages as
select * from fiscal_outages
where kind <> 'register_offline'
  and not exists (select from fiscal_outage_ends where outage_id = fiscal_outages.id);

-- Explains the gap that a discarded outbox entry leaves in a register's BON_NR.
create table discarded_records (
  register_id uuid not null references registers,
  bon_nr bigint not null,
  reason text not null,
  cashier_id uuid not null references cashiers,
  created_at timestamptz not null default now(),
  primary key (register_id, bon_nr)
);

create table day_closes (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  register_id uuid not null references registers,
  business_day_id uuid not null unique references business_days,
  closing_record_id uuid not null references fiscal_records,
  closed_at timestamptz not null,
  cashier_id uuid not null references cashiers,
  cashier_name text not null,
  expected_cents bigint not null,
  counted_cents bigint not null,
  difference_cents bigint not null check (difference_cents = counted_cents - expected_cents),
  takings_cents bigint not null,
  denominations jsonb not null,
  master_data jsonb not null
);
create index on day_closes (organisation_id, closed_at);

do $$
declare
  table_name text;
begin
  foreach table_name in array array[
    'business_days', 'fiscal_records', 'fiscal_results', 'tse_devices', 'fiscal_outages',
    'fiscal_outage_ends', 'fiscal_outage_records', 'discarded_records', 'day_closes'
  ] loop
    execute format(
      'create trigger forbid_change before update or delete or truncate on %I
         for each statement execute function forbid_change()',
      table_name
    );
  end loop;
end;
$$;
