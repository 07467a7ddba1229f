import { refreshCatalogue } from '@/core/catalogue/poll';
import { healthCheckRequested } from '@/core/connection/slice';
import { type RefreshState, useRefresh } from '@/hooks/use-refresh';
import { useAppDispatch } from '@/hooks/use-store';

export function useCatalogueRefresh(): RefreshState {
  const dispatch = useAppDispatch();
  return useRefresh(() => {
    dispatch(healthCheckRequested());
    return dispatch(refreshCatalogue());
  });
}
