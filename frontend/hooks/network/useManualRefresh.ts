import { useState } from 'react';

export interface ManualRefresh {
  /** True during `refresh` only, so a background refetch shows no pull-to-refresh indicator. */
  isRefreshing: boolean;
  refresh: () => void;
}

export function useManualRefresh(refetch: () => Promise<unknown>): ManualRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, refresh };
}
