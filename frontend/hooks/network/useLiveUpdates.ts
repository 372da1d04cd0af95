import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { CATALOG_QUERY_KEY, PROJECTS_QUERY_KEY } from '@/queries/queryClient';
import { invalidateTickets } from '@/queries/ticketQueries';
import { subscribeToLiveUpdates } from '@/services/liveUpdates';

import { useIsOffline } from './useIsOffline';

/** Refetches tickets and the catalog when the server reports a change. Mount it once while signed in. */
export function useLiveUpdates(): void {
  const { apiUrl, getAccessToken, refreshSession, queryClient } = useAccount();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOffline = useIsOffline();
  // A phone drops the connection silently in the background, so each return opens a new one.
  const shouldConnect = isAppActive && !isOffline;

  useEffect(() => {
    if (!shouldConnect) {
      return undefined;
    }
    const invalidateCatalog = (): void => void queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY });
    return subscribeToLiveUpdates(
      apiUrl,
      { getAccessToken, refreshSession },
      {
        onConnect(): void {
          invalidateTickets(queryClient);
          invalidateCatalog();
        },
        onTicketChanged: (ticketId) => invalidateTickets(queryClient, ticketId),
        onCatalogChanged(): void {
          invalidateCatalog();
          // A change of an option's appearance clears the thumbnails of the projects that use it.
          void queryClient.invalidateQueries({ queryKey: PROJECTS_QUERY_KEY });
        },
      },
    );
  }, [apiUrl, getAccessToken, queryClient, refreshSession, shouldConnect]);
}
