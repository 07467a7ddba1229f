create table printers (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  register_id uuid not null references registers,
  name text not null,
  kind text not null check (kind in ('ticket', 'card', 'receipt')),
  connection jsonb not null,
  column_count integer not null,
  feedback text not null check (feedback in ('confirmation', 'status', 'none')),
  has_drawer boolean not null,
  created_at timestamptz not null default now()
);
create index on printers (register_id);

-- The printer to which a register sends each kind of document.
create table default_printers (
  register_id uuid not null references registers,
  kind text not null check (kind in ('ticket', 'card', 'receipt')),
  printer_id uuid not null references printers on delete cascade,
  primary key (register_id, kind)
);
create index on default_printers (printer_id);
