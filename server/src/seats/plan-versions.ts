import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import {
  type ConvertedLayout,
  convertLayout,
  SeatPlanError,
} from '@/domain/seating/convert-layout';
import type { SeatPlan } from '@/domain/seating/seat-plan';
import { shopLayoutSchema } from '@/domain/seating/shop-layout';
import type { Database } from '../database/schema';
import type { SeatedSlot } from './seated-slot';

// Increment it when `convertLayout` changes its output, so that stored plans are converted again.
const PLAN_FORMAT = 1;

export interface PlanVersion {
  version: string;
  categoryNames: string[];
}

export function calculatePlanVersion(layoutHash: string): string {
  return createHash('sha256').update(`${PLAN_FORMAT}/${layoutHash}`).digest('hex').slice(0, 16);
}

async function convertStoredLayout(database: Database, slot: SeatedSlot): Promise<ConvertedLayout> {
  const { layout } = await database
    .selectFrom('seatingPlans')
    .select('layout')
    .where('id', '=', slot.seatingPlanId)
    .where('layoutHash', '=', slot.layoutHash)
    .executeTakeFirstOrThrow(
      () => new ApiError('unavailable', `Seating plan ${slot.seatingPlanId} has just changed`),
    );
  const result = shopLayoutSchema.safeParse(layout);
  if (!result.success) {
    const field = result.error.issues[0]?.path.join('.');
    throw new ApiError('seat_plan_unusable', `The layout has an invalid field "${field}"`);
  }
  try {
    return convertLayout(result.data);
  } catch (error) {
    throw error instanceof SeatPlanError
      ? new ApiError('seat_plan_unusable', error.message)
      : error;
  }
}

async function createPlanVersion(
  database: Database,
  slot: SeatedSlot,
  version: string,
): Promise<PlanVersion> {
  const { organisationId } = slot;
  const { plan, seatGuids } = await convertStoredLayout(database, slot);
  const categoryNames = plan.categories.map(({ name }) => name);
  const planVersion = { version, categoryNames };
  await database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto('seatPlanVersions')
      .values({ ...planVersion, organisationId, plan: JSON.stringify(plan) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('version')
      .executeTakeFirst();
    if (!insertedRow) return;
    await sql`
      insert into plan_seats (organisation_id, plan_version, seat_index, seat_guid, category_name)
      select ${organisationId}, ${version}, position - 1, seat_guid, category_name
      from unnest(
        ${seatGuids}::text[],
        ${plan.seats.categoryIndex.map((index) => categoryNames[index])}::text[]
      ) with ordinality as seat (seat_guid, category_name, position)`.execute(transaction);
  });
  return planVersion;
}

/** Converts the slot's layout on first use. */
export async function getCurrentPlanVersion(
  database: Database,
  slot: SeatedSlot,
): Promise<PlanVersion> {
  const version = calculatePlanVersion(slot.layoutHash);
  const storedVersion = await database
    .selectFrom('seatPlanVersions')
    .select(['version', 'categoryNames'])
    .where('organisationId', '=', slot.organisationId)
    .where('version', '=', version)
    .executeTakeFirst();
  return storedVersion ?? createPlanVersion(database, slot, version);
}

export async function getSeatPlan(
  database: Database,
  organisationId: string,
  version: string,
): Promise<SeatPlan> {
  const { plan } = await database
    .selectFrom('seatPlanVersions')
    .select('plan')
    .where('organisationId', '=', organisationId)
    .where('version', '=', version)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `No seat plan has the version ${version}`),
    );
  return plan;
}
