import { useState } from 'react';
import { refreshCatalogue } from '@/core/catalogue/poll';
import { healthCheckRequested } from '@/core/connection/slice';
import { useAppDispatch } from '@/hooks/use-store';

export function useCatalogueRefresh(): { refresh: () => void; isRefreshing: boolean } {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    setIsRefreshing(true);
    dispatch(healthCheckRequested());
    void dispatch(refreshCatalogue()).then(() => setIsRefreshing(false));
  };
  return { refresh, isRefreshing };
}
