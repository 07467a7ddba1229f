import {
  holdSeatEndpoint,
  releaseSeatEndpoint,
  seatAvailabilityEndpoint,
  seatPlanEndpoint,
} from '@/domain/api/seats';
import { requireBinding } from '../accounts/record-origin';
import type { ServerFeature } from '../feature';
import type { Principal } from '../http/principal';
import { defineRoute } from '../http/route';
import { getSeatAvailability } from './availability';
import { holdSeat, releaseHold, type SeatRequest } from './holds';
import { getSeatPlan } from './plan-versions';
import { syncSeatsIfDue } from './seat-sync';
import { getSeatedSlot } from './seated-slot';
import { sweepHolds } from './shop-holds';

function toSeatRequest(principal: Principal, seatId: string): SeatRequest {
  const { registerId } = requireBinding(principal);
  return { organisationId: principal.organisationId, registerId, seatId };
}

export const seatsFeature: ServerFeature = {
  routes: [
    defineRoute(seatPlanEndpoint, ({ context, principal, params }) =>
      getSeatPlan(context.database, principal.organisationId, params.version),
    ),
    defineRoute(seatAvailabilityEndpoint, async ({ context, principal, params, query }) => {
      const { registerId } = requireBinding(principal);
      const slot = await getSeatedSlot(context.database, principal.organisationId, params.id);
      const isShopInSync = await syncSeatsIfDue(context, slot);
      const availability = await getSeatAvailability(context.database, slot, registerId);
      return {
        availability: availability.revision === query.since ? null : availability,
        isShopInSync,
      };
    }),
    defineRoute(holdSeatEndpoint, async ({ context, principal, params, body }) => {
      const expiresAt = await holdSeat(context, {
        ...toSeatRequest(principal, params.id),
        ...body,
      });
      return { expiresAt: expiresAt.toISOString() };
    }),
    defineRoute(releaseSeatEndpoint, async ({ context, principal, params }) => {
      await releaseHold(context, toSeatRequest(principal, params.id));
      return {};
    }),
  ],
  intervals: [
    {
      name: 'seat hold sweep',
      intervalMs: 5000,
      run: (context) =>
        context.advisoryLocks.tryWithLock('seat-hold-sweep', () => sweepHolds(context)),
    },
  ],
};
