import type { AppThunk, StopFunction } from '@/core/thunk';

export function startCart(): AppThunk<Promise<StopFunction>> {
  return async () => () => undefined;
}
