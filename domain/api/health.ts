import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { emptyResponseSchema, timestampSchema } from './fields';

/** Answers without touching the database. The app decides by it whether it is offline. */
export const healthEndpoint = defineEndpoint({
  method: 'GET',
  path: '/health',
  access: 'public',
  response: z.object({ serverTime: timestampSchema }),
});

/** Answers 200 only while the database answers. */
export const readinessEndpoint = defineEndpoint({
  method: 'GET',
  path: '/ready',
  access: 'public',
  response: emptyResponseSchema,
});
