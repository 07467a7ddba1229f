import type { ServerFeature } from '../feature';
import { retrySigning } from './signing';

export const fiscalFeature: ServerFeature = {
  intervals: [{ name: 'fiscal-retry', intervalMs: 10_000, run: retrySigning }],
};
