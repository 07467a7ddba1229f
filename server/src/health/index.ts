import { sql } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import { healthEndpoint, readinessEndpoint } from '@/domain/api/health';
import type { ServerFeature } from '../feature';
import { defineRoute } from '../http/route';

export const healthFeature: ServerFeature = {
  routes: [
    defineRoute(healthEndpoint, async () => ({ serverTime: new Date().toISOString() })),
    defineRoute(readinessEndpoint, async ({ context }) => {
      try {
        await sql`select 1`.execute(context.database);
      } catch (error) {
        context.logger.warn({ err: error }, 'Readiness check failed');
        throw new ApiError('unavailable', 'The database does not answer');
      }
      return {};
    }),
  ],
};
