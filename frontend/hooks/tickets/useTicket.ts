import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { TicketStatus } from '@/domain/tickets/tickets';
import { getTicketQueryKey, invalidateTickets, keepOlderMessages } from '@/queries/ticketQueries';
import { fetchMessagePage, fetchTicket, updateTicketStatus } from '@/services/tickets';
import type { TicketDetail, TicketMessagePage } from '@/types/api';

export function useTicket(ticketId: string): UseQueryResult<TicketDetail> {
  const { apiClient, queryClient } = useAccount();
  return useQuery({
    queryKey: getTicketQueryKey(ticketId),
    queryFn: async () => keepOlderMessages(queryClient, await fetchTicket(apiClient, ticketId)),
  });
}

/** The mutation takes the ticket's `olderMessagesCursor`, and prepends that page to its thread. */
export function useOlderMessages(ticketId: string): UseMutationResult<TicketMessagePage, Error, string> {
  const { apiClient, queryClient } = useAccount();
  return useMutation({
    mutationFn: (cursor) => fetchMessagePage(apiClient, ticketId, cursor),
    onSuccess: ({ items, nextCursor }, cursor) =>
      queryClient.setQueryData<TicketDetail>(getTicketQueryKey(ticketId), (ticket) =>
        ticket?.olderMessagesCursor === cursor
          ? {
              ...ticket,
              messages: [...items].reverse().concat(ticket.messages),
              olderMessagesCursor: nextCursor,
            }
          : ticket,
      ),
  });
}

export function useUpdateTicketStatus(
  ticketId: string,
): UseMutationResult<TicketDetail, Error, TicketStatus> {
  const { apiClient, queryClient } = useAccount();
  return useMutation({
    mutationFn: (status) => updateTicketStatus(apiClient, ticketId, status),
    onSuccess: (ticket) =>
      queryClient.setQueryData(getTicketQueryKey(ticketId), keepOlderMessages(queryClient, ticket)),
    // Also after a failure, whose cause may be that the other party has closed the ticket.
    onSettled: () => invalidateTickets(queryClient, ticketId),
  });
}
