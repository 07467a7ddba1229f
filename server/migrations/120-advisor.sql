create table advisor_grants (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  email text not null,
  language text not null,
  -- The hash finds the grant. The encrypted copy lets the mail job and the manager pass the link on.
  token_hash bytea not null unique,
  encrypted_token text not null,
  mail_state text not null default 'pending' check (mail_state in ('pending', 'sent', 'failed')),
  created_at timestamptz not null default now(),
  expires_at timestamptz not null,
  revoked_at timestamptz
);
create index advisor_grants_newest on advisor_grants (organisation_id, created_at);

create table advisor_accesses (
  id bigint generated always as identity primary key,
  grant_id uuid not null references advisor_grants,
  resource text not null,
  subject text,
  outcome text not null,
  client_ip text not null,
  accessed_at timestamptz not null default now()
);
create index advisor_accesses_newest on advisor_accesses (grant_id, id);

create trigger forbid_change before update or delete or truncate on advisor_accesses
  for each statement execute function forbid_change();
