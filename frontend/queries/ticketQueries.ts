import type { QueryClient, QueryKey } from '@tanstack/react-query';

export const TICKET_LIST_QUERY_KEY = ['ticketList'] as const;
const TICKET_QUERY_KEY = ['ticket'] as const;

export function getTicketQueryKey(ticketId: string): QueryKey {
  return [...TICKET_QUERY_KEY, ticketId];
}

/** Refetches the displayed lists and the thread of `ticketId`, or every displayed thread without it. */
export function invalidateTickets(queryClient: QueryClient, ticketId?: string): void {
  for (const queryKey of [ticketId ? getTicketQueryKey(ticketId) : TICKET_QUERY_KEY, TICKET_LIST_QUERY_KEY]) {
    // Invalidation alone joins a first request in flight, whose response may predate the change.
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
  }
}
