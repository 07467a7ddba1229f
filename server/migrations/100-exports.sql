create table export_jobs (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  format text not null check (format in ('dsfinvk', 'tse_tar', 'accounting')),
  from_date date not null,
  to_date date not null,
  -- Set for the automatic export of one closing.
  day_close_id uuid references day_closes,
  state text not null default 'queued' check (state in ('queued', 'running', 'done', 'failed')),
  progress real not null default 0,
  failure text,
  failure_count integer not null default 0,
  -- Null when no work is left. It stays set while the job runs, so that a crash repeats it.
  next_attempt_at timestamptz default now(),
  created_at timestamptz not null default clock_timestamp(),
  unique (day_close_id, format)
);
create index export_jobs_newest on export_jobs (organisation_id, created_at, id);
create index export_jobs_due on export_jobs (next_attempt_at) where next_attempt_at is not null;

create table archive_files (
  id uuid primary key references export_jobs,
  organisation_id uuid not null references organisations,
  file_name text not null,
  byte_count bigint not null,
  sha256 text not null,
  retain_until date not null,
  created_at timestamptz not null
);

-- A file is stored in parts, so that neither writing nor reading it holds it in memory.
create table archive_chunks (
  file_id uuid not null references archive_files deferrable initially deferred,
  chunk_index integer not null,
  data bytea not null,
  primary key (file_id, chunk_index)
);
-- The files are compressed already.
alter table archive_chunks alter column data set storage external;

create trigger forbid_change before update or delete or truncate on archive_files
  for each statement execute function forbid_change();
create trigger forbid_change before update or delete or truncate on archive_chunks
  for each statement execute function forbid_change();
-- A finished job holds its file's format and date range.
create trigger forbid_change before update or delete on export_jobs
  for each row when (old.state = 'done') execute function forbid_change();
