import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { TicketStatus } from '@/domain/tickets/tickets';
import { getTicketQueryKey, invalidateTickets } from '@/queries/ticketQueries';
import { fetchTicket, updateTicketStatus } from '@/services/tickets';
import type { TicketDetail } from '@/types/api';

export function useTicket(ticketId: string): UseQueryResult<TicketDetail> {
  const { apiClient } = useAccount();
  return useQuery({ queryKey: getTicketQueryKey(ticketId), queryFn: () => fetchTicket(apiClient, ticketId) });
}

export function useUpdateTicketStatus(
  ticketId: string,
): UseMutationResult<TicketDetail, Error, TicketStatus> {
  const { apiClient, queryClient } = useAccount();
  return useMutation({
    mutationFn: (status) => updateTicketStatus(apiClient, ticketId, status),
    onSuccess: (ticket) => queryClient.setQueryData(getTicketQueryKey(ticketId), ticket),
    // Also after a failure, whose cause may be that the other party has closed the ticket.
    onSettled: () => invalidateTickets(queryClient, ticketId),
  });
}
