import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { TicketDetail } from '@/types/api';

export const TICKET_LIST_QUERY_KEY = ['ticketList'] as const;
const TICKET_QUERY_KEY = ['ticket'] as const;

export function getTicketQueryKey(ticketId: string): QueryKey {
  return [...TICKET_QUERY_KEY, ticketId];
}

/** Prepends the older messages that are already loaded, unless that would leave a gap in the thread. */
export function keepOlderMessages(queryClient: QueryClient, ticket: TicketDetail): TicketDetail {
  const loadedTicket = queryClient.getQueryData<TicketDetail>(getTicketQueryKey(ticket.id)) ?? ticket;
  const olderCount = loadedTicket.messages.findIndex(({ id }) => id === ticket.messages[0]?.id);
  if (olderCount <= 0) {
    return ticket;
  }
  return {
    ...ticket,
    messages: [...loadedTicket.messages.slice(0, olderCount), ...ticket.messages],
    olderMessagesCursor: loadedTicket.olderMessagesCursor,
  };
}

/** Refetches the displayed lists and the thread of `ticketId`, or every displayed thread without it. */
export function invalidateTickets(queryClient: QueryClient, ticketId?: string): void {
  for (const queryKey of [ticketId ? getTicketQueryKey(ticketId) : TICKET_QUERY_KEY, TICKET_LIST_QUERY_KEY]) {
    // Invalidation alone joins a first request in flight, whose response may predate the change.
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
  }
}
