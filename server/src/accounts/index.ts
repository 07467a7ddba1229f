import type { ServerFeature } from '@/server/src/feature';

export const accountsFeature: ServerFeature = {};
