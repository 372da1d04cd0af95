import { useMutation } from '@tanstack/react-query';
import unionBy from 'lodash/unionBy';
import { useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { replySchema } from '@/domain/tickets/tickets';
import { useIdempotentRequest } from '@/hooks/network/useIdempotentRequest';
import { getTicketQueryKey, invalidateTickets } from '@/queries/ticketQueries';
import { createTicketMessage } from '@/services/tickets';
import type { NewTicketMessage, TicketDetail } from '@/types/api';
import { countCodePoints, normalizeText } from '@/utils/text';

import { type AttachmentDraft, useAttachments } from './useAttachments';

export interface ReplyDraft {
  text: string;
  changeText: (text: string) => void;
  attachmentDraft: AttachmentDraft;
  sendReply: () => void;
  isEmpty: boolean;
  isValid: boolean;
  isSending: boolean;
  lengthErrorMessage: string | null;
  sendError: Error | null;
}

export function useReplyDraft(ticketId: string): ReplyDraft {
  const { apiClient, queryClient } = useAccount();
  const attachmentDraft = useAttachments();
  const [text, setText] = useState('');
  const sendMessage = useIdempotentRequest((newMessage: NewTicketMessage) =>
    createTicketMessage(apiClient, ticketId, newMessage),
  );
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: (body: string) =>
      attachmentDraft.sendWithAttachments((attachmentFileIds) => sendMessage({ body, attachmentFileIds })),
    onSuccess(message) {
      // A live update may have delivered the message before this response.
      queryClient.setQueryData<TicketDetail>(
        getTicketQueryKey(ticketId),
        (ticket) => ticket && { ...ticket, messages: unionBy(ticket.messages, [message], 'id') },
      );
      setText('');
      attachmentDraft.clearAttachments();
    },
    onSettled: () => invalidateTickets(queryClient, ticketId),
  });
  const length = countCodePoints(normalizeText(text));
  const lengthIssue = replySchema.safeParse(text).error?.issues[0];

  function changeText(nextText: string): void {
    setText(nextText);
    if (error) {
      reset();
    }
  }

  return {
    text,
    changeText,
    attachmentDraft,
    sendReply: () => mutate(normalizeText(text)),
    isEmpty: length === 0 && attachmentDraft.attachments.length === 0,
    isValid: length > 0 && !lengthIssue,
    isSending: isPending,
    lengthErrorMessage: lengthIssue ? `${lengthIssue.message} This reply has ${length}.` : null,
    sendError: error,
  };
}
