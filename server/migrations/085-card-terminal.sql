-- A register without a row has no terminal and shows the e-mail prompt.
create table card_settings (
  register_id uuid primary key references registers,
  organisation_id uuid not null references organisations,
  terminal_id text,
  -- Address and password as JSON; null while no terminal is paired.
  encrypted_terminal text,
  email_prompt_after_card boolean not null default true,
  -- Recovery reads the terminal's last transaction, so a terminal serves one register.
  constraint card_settings_terminal unique (organisation_id, terminal_id)
);

-- Outcomes that a manager recorded because the terminal could not tell.
create table card_outcomes (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  cashier_id uuid not null references cashiers,
  purpose text not null check (purpose in ('payment', 'refund')),
  subject_id uuid not null,
  amount_cents integer not null,
  is_booked boolean not null,
  reason text not null,
  created_at timestamptz not null default now()
);
create trigger forbid_change before update or delete or truncate on card_outcomes
  for each statement execute function forbid_change();
