import type { TimeSlot } from '@/domain/api/catalogue';
import { ApiError } from '@/domain/api/errors';
import type { Database } from '../database/schema';

export interface SeatedSlot {
  id: string;
  organisationId: string;
  seatingPlanId: string;
  layoutHash: string;
  seatCategories: TimeSlot['seatCategories'];
  shopSlug: string;
  shopSubeventId: number | null;
}

/** Throws `not_found` unless the organisation has this time slot and it has a seating plan. */
export async function getSeatedSlot(
  database: Database,
  organisationId: string,
  timeSlotId: string,
): Promise<SeatedSlot> {
  return database
    .selectFrom('timeSlots as slot')
    .innerJoin('events as event', 'event.id', 'slot.eventId')
    .innerJoin('seatingPlans as plan', 'plan.id', 'slot.seatingPlanId')
    .select(['slot.id', 'slot.organisationId', 'slot.seatCategories', 'slot.shopSubeventId'])
    .select(['event.shopSlug', 'plan.id as seatingPlanId', 'plan.layoutHash'])
    .where('slot.id', '=', timeSlotId)
    .where('slot.organisationId', '=', organisationId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `No seated time slot has the id ${timeSlotId}`),
    );
}

/** The price categories in which seats of the plan's category `categoryName` are sold. */
export function getPriceCategoryIds(
  { seatCategories }: SeatedSlot,
  categoryName: string,
): string[] {
  return (Object.hasOwn(seatCategories, categoryName) && seatCategories[categoryName]) || [];
}
