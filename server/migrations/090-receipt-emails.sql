create table receipt_emails (
  id uuid primary key,
  organisation_id uuid not null references organisations,
  order_id uuid not null references orders,
  -- Buyer data: null once the message is sent, given up or erased.
  email text,
  language text not null,
  created_at timestamptz not null default now(),
  sent_at timestamptz
);
create index receipt_emails_waiting on receipt_emails (order_id) where email is not null;
