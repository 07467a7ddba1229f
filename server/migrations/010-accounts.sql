create table organisations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  login_email text not null unique check (login_email = lower(login_email)),
  password_hash text not null,
  time_zone text not null,
  street text,
  postal_code text,
  city text,
  tax_number text,
  vat_id text,
  venue_name text,
  venue_street text,
  venue_postal_code text,
  venue_city text,
  created_at timestamptz not null default now()
);

create table devices (
  id uuid primary key default gen_random_uuid(),
  organisation_id uuid not null references organisations,
  installation_id uuid not null,
  name text not null,
  -- Null while the device is signed out, which also suspends its cashier sessions.
  token_hash bytea unique,
  created_at timestamptz not null default now(),
  unique (organisation_id, installation_id)
);

create table registers (
  id uuid primary key default gen_random_uuid(),
  organisation_id uuid not null references organisations,
  name text not null,
  created_at timestamptz not null default now()
);
create index on registers (organisation_id);

create table register_bindings (
  id uuid primary key default gen_random_uuid(),
  organisation_id uuid not null references organisations,
  register_id uuid not null references registers,
  device_id uuid not null references devices,
  -- Counts the register's bindings. Index 0 is reserved for records that the server creates.
  binding_index integer not null check (binding_index > 0),
  number_prefix text not null,
  created_at timestamptz not null default now(),
  ended_at timestamptz,
  unique (register_id, binding_index),
  unique (organisation_id, number_prefix)
);
create unique index on register_bindings (register_id) where ended_at is null;
create unique index on register_bindings (device_id) where ended_at is null;

create table cashiers (
  id uuid primary key default gen_random_uuid(),
  organisation_id uuid not null references organisations,
  name text not null,
  rights text[] not null,
  is_active boolean not null default true,
  pin_hash text not null,
  pin_version integer not null default 1,
  failed_attempt_count integer not null default 0,
  locked_until timestamptz,
  created_at timestamptz not null default now()
);
create index on cashiers (organisation_id);

create table cashier_sessions (
  token_hash bytea primary key,
  device_id uuid not null references devices,
  cashier_id uuid not null references cashiers,
  created_at timestamptz not null default now()
);
create index on cashier_sessions (device_id, cashier_id, created_at);

-- rate-limiter-flexible defines the columns of this table.
create table login_attempts (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table audit_log (
  id bigint generated always as identity primary key,
  organisation_id uuid not null references organisations,
  cashier_id uuid references cashiers,
  cashier_name text,
  action text not null,
  details jsonb not null,
  created_at timestamptz not null default now()
);
create index on audit_log (organisation_id, id);
create trigger forbid_change before update or delete or truncate on audit_log
  for each statement execute function forbid_change();
