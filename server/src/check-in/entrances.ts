import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { sql } from 'kysely';
import { LATE_ENTRY_MS } from '@/domain/admission';
import type { CheckInCount, Entrance, EntranceEvent } from '@/domain/api/check-in';
import { toZonedDate } from '@/domain/dates';
import type { Database } from '../database/schema';
import type { Principal } from '../http/principal';

const MAX_EVENT_COUNT = 30;
const MAX_SLOT_COUNT = 12;

export async function listEntranceEvents(
  database: Database,
  organisationId: string,
): Promise<EntranceEvent[]> {
  const { rows } = await sql<EntranceEvent>`
    select id, title, venue, has_time_slots, slots.time_slots
    from events, lateral (
      select min(starts_at) as starts_at,
        json_agg(json_build_object('id', id, 'startsAt', starts_at) order by starts_at) as time_slots
      from (
        select id, starts_at from time_slots
        where event_id = events.id and not is_withdrawn
          and ends_at > ${new Date(Date.now() - LATE_ENTRY_MS)}
        order by ends_at limit ${MAX_SLOT_COUNT}
      ) as next_slots
    ) as slots
    where organisation_id = ${organisationId} and not is_withdrawn and starts_at is not null
    order by starts_at, shop_slug limit ${MAX_EVENT_COUNT}
  `.execute(database);
  return rows.map((event) => ({
    ...event,
    timeSlots: event.timeSlots.map(({ id, startsAt }) => ({
      id,
      startsAt: new Date(startsAt).toISOString(),
    })),
  }));
}

/** Counts paid tickets. One that was cancelled after its scan is in neither number. */
export async function countCheckIns(
  database: Database,
  { organisationId, timeZone }: Principal,
  { eventId, timeSlotId }: Entrance,
): Promise<CheckInCount> {
  const today = startOfDay(toZonedDate(Date.now(), timeZone));
  const slotFilter = timeSlotId
    ? sql`time_slots.id = ${timeSlotId}`
    : sql`(shop_subevent_id is null
        or ends_at > ${new Date(today)} and starts_at < ${new Date(addDays(today, 1))})`;
  const { rows } = await sql<CheckInCount>`
    with slots as (
      select array(
        select id from time_slots
        where organisation_id = ${organisationId} and event_id = ${eventId} and ${slotFilter}
      ) as ids
    ), paid_tickets as (
      select id from tickets, slots
      where time_slot_id = any (ids)
        and not exists (select from cancelled_tickets where ticket_id = tickets.id)
      union all
      select online_tickets.id
      from slots, online_tickets join online_orders on online_orders.id = online_order_id
      where time_slot_id = any (ids) and status = 'paid' and not is_cancelled
    )
    select count(*) as ticket_count,
      count(*) filter (where id in (
        select ticket_id from check_ins, slots where time_slot_id = any (ids)
      )) as admitted_count
    from paid_tickets
  `.execute(database);
  return rows[0] ?? { admittedCount: 0, ticketCount: 0 };
}
