import type { printing as source } from '../en/printing';

export const printing: typeof source = { errors: {} };
