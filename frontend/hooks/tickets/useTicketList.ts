import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { type ManualRefresh, useManualRefresh } from '@/hooks/network/useManualRefresh';
import { TICKET_LIST_QUERY_KEY } from '@/queries/ticketQueries';
import { fetchTicketPage, type TicketListScope } from '@/services/tickets';
import type { Ticket, TicketPage } from '@/types/api';

interface TicketListResult extends ManualRefresh {
  tickets: Ticket[] | undefined;
  error: Error | null;
  hasNextPage: boolean;
  isNextPageLoading: boolean;
  isNextPageError: boolean;
  loadNextPage: () => void;
}

export function useTicketList(scope: TicketListScope): TicketListResult {
  const { apiClient } = useAccount();
  const {
    data,
    failureReason,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: [...TICKET_LIST_QUERY_KEY, scope],
    queryFn: ({ pageParam }) => fetchTicketPage(apiClient, scope, pageParam),
    initialPageParam: null as TicketPage['nextCursor'],
    getNextPageParam: (page) => page.nextCursor,
    // A refetch requests every loaded page, so a hidden list waits until it is shown again.
    subscribed: useIsFocused(),
  });
  const tickets = data?.pages.flatMap((page) => page.items);

  function loadNextPage(): void {
    if (hasNextPage) {
      // By default this cancels a running refetch, and with it a live update.
      void fetchNextPage({ cancelRefetch: false });
    }
  }

  return {
    ...useManualRefresh(refetch),
    tickets,
    error: failureReason,
    hasNextPage,
    isNextPageLoading: isFetchingNextPage,
    isNextPageError: isFetchNextPageError,
    loadNextPage,
  };
}
