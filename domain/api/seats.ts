import { z } from 'zod';
import { SEAT_ID_PATTERN } from '@/domain/seating/seat-id';
import { seatPlanSchema } from '@/domain/seating/seat-plan';
import { defineEndpoint } from './endpoint';
import { emptyResponseSchema, idParamsSchema, idSchema, timestampSchema } from './fields';

export const seatErrorStatuses = {
  seat_taken: 409,
  seat_category_sold_out: 409,
  seat_not_on_sale: 409,
  seat_plan_changed: 409,
  seat_plan_unusable: 422,
  seat_hold_unavailable: 503,
} as const;

const refusedSeatsSchema = z.object({ seatIds: z.array(z.string()) });

/** The seats that an error's `details` name. Empty if the error is not about particular seats. */
export function getRefusedSeatIds({ details }: { details?: unknown }): string[] {
  return refusedSeatsSchema.safeParse(details).data?.seatIds ?? [];
}

const seatParamsSchema = z.object({ id: z.string().regex(SEAT_ID_PATTERN) });
const planVersionSchema = z.string().regex(/^[0-9a-f]{16}$/);

/** The content of a version never changes. */
export const seatPlanEndpoint = defineEndpoint({
  method: 'GET',
  path: '/seat-plans/:version',
  access: 'sell',
  params: z.object({ version: planVersionSchema }),
  response: seatPlanSchema,
});

const seatAvailabilitySchema = z.object({
  /** Pass it as `since` in the next poll. */
  revision: z.string(),
  planVersion: planVersionSchema,
  /** See `SEAT_STATE_CODES`. Seats that the calling register holds are reported as free. */
  states: z.string(),
  /** For each category of the plan, the price categories in which its seats are sold. */
  priceCategoryIds: z.array(z.array(idSchema)),
});

export type SeatAvailability = z.infer<typeof seatAvailabilitySchema>;

/** Polling a time slot also keeps its seats in sync with the shop. */
export const seatAvailabilityEndpoint = defineEndpoint({
  method: 'GET',
  path: '/time-slots/:id/seats',
  access: 'sell',
  params: idParamsSchema,
  query: z.object({ since: z.string().max(64).optional() }),
  response: z.object({
    /** Null if nothing has changed since the revision `since`. */
    availability: seatAvailabilitySchema.nullable(),
    /** False until the shop has answered, and while its latest sync has failed. */
    isShopInSync: z.boolean(),
  }),
});

/** Holding a seat that this register already holds starts the 10 minutes again. */
export const holdSeatEndpoint = defineEndpoint({
  method: 'POST',
  path: '/seats/:id/hold',
  access: 'sell',
  params: seatParamsSchema,
  body: z.object({ priceCategoryId: idSchema }),
  response: z.object({ expiresAt: timestampSchema }),
});

/** Succeeds also when this register does not hold the seat. */
export const releaseSeatEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/seats/:id/hold',
  access: 'sell',
  params: seatParamsSchema,
  response: emptyResponseSchema,
});
