import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useIsOffline } from '@/hooks/network/useIsOffline';
import { invalidateTickets, TICKET_LIST_QUERY_KEY } from '@/queries/ticketQueries';
import { fetchUnreadCounts, markTicketRead } from '@/services/tickets';
import type { TicketDetail, UnreadCounts } from '@/types/api';
import { createErrorLogger } from '@/utils/logger';

export function useUnreadCounts(): UnreadCounts {
  const { apiClient } = useAccount();
  const { data = { ownCount: 0, queueCount: 0 } } = useQuery({
    queryKey: [...TICKET_LIST_QUERY_KEY, 'unreadCounts'],
    queryFn: () => fetchUnreadCounts(apiClient),
  });
  return data;
}

/** Clears the unread mark of `ticket` while its thread is on screen. */
export function useMarkTicketRead(ticket: TicketDetail): void {
  const { apiClient, queryClient } = useAccount();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const unreadMessageId = ticket.isUnread ? ticket.messages.at(-1)?.id : undefined;
  const { mutate } = useMutation({
    mutationFn: (messageId: string) => markTicketRead(apiClient, ticket.id, messageId),
    onSuccess: () => invalidateTickets(queryClient, ticket.id),
    onError: createErrorLogger('Marking a ticket as read'),
  });

  useEffect(() => {
    if (unreadMessageId && isFocused && !isOffline) {
      mutate(unreadMessageId);
    }
  }, [isFocused, isOffline, mutate, unreadMessageId]);
}
