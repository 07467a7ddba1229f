import type { ServerFeature } from '@/server/src/feature';

export const seatsFeature: ServerFeature = {};
