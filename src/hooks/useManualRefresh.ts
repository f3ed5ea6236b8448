import { useCallback, useState } from 'react';

export interface ManualRefresh {
  isRefreshing: boolean;
  startRefresh: () => void;
}

/** Tracks a refresh that the user started, so that background polling shows no spinner. */
export function useManualRefresh(refresh: () => Promise<unknown>): ManualRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const startRefresh = useCallback(() => {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }, [refresh]);
  return { isRefreshing, startRefresh };
}
