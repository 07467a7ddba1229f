create table accounting_settings (
  organisation_id uuid primary key references organisations,
  settings jsonb not null
);

-- A sign-in at DATEV that has been started and not yet returned.
create table datev_link_requests (
  state_hash text primary key,
  organisation_id uuid not null references organisations,
  cashier_id uuid not null references cashiers,
  encrypted_code_verifier text not null,
  language text not null,
  expires_at timestamptz not null
);

create table datev_links (
  organisation_id uuid primary key references organisations,
  -- "<consultant>-<client>"
  client_id text not null,
  -- Null once DATEV has refused the refresh token.
  encrypted_tokens text
);

-- The upload of one month's closings.
create table accounting_transfers (
  id uuid primary key default gen_random_uuid(),
  organisation_id uuid not null references organisations,
  variant text not null check (variant in ('connect', 'online_company')),
  client_id text not null,
  month text not null,
  closing_count integer not null,
  files jsonb not null,
  state text not null default 'pending'
    check (state in ('pending', 'succeeded', 'partial', 'failed')),
  -- Set before the first request that could make DATEV book the files.
  is_sent boolean not null default false,
  datev_job_id text,
  detail text,
  next_attempt_at timestamptz not null default now(),
  created_at timestamptz not null default clock_timestamp()
);
create index on accounting_transfers (organisation_id, created_at);
create index on accounting_transfers (next_attempt_at) where state = 'pending';

-- The primary key allows one transfer per closing, in whichever variant.
create table transferred_closings (
  day_close_id uuid primary key references day_closes,
  transfer_id uuid not null references accounting_transfers
);
create index on transferred_closings (transfer_id);
