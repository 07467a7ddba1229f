-- Makes a table append-only:
--   create trigger forbid_change before update or delete or truncate on TABLE
--     for each statement execute function forbid_change();
create function forbid_change() returns trigger language plpgsql as $$
begin
  raise exception 'table % is append-only: % is not allowed', tg_table_name, tg_op
    using errcode = 'restrict_violation';
end;
$$;
