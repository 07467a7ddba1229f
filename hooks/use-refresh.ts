import { useState } from 'react';

export interface RefreshState {
  isRefreshing: boolean;
  refresh: () => void;
}

/** The state of a refresh that the user starts. A background poll does not set `isRefreshing`. */
export function useRefresh(load: () => unknown): RefreshState {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void Promise.resolve(load()).finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, refresh };
}
