-- check_ins itself is in 070, because the order feed writes it too.

-- A cache of the shop's check-in lists, one of which each scan has to name.
create table check_in_lists (
  event_id uuid primary key references events,
  lists jsonb not null,
  fetched_at timestamptz not null
);

create index tickets_time_slot on tickets (time_slot_id);
