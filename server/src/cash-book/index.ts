import type { ServerFeature } from '@/server/src/feature';

export const cashBookFeature: ServerFeature = {};
