import { useMutation } from '@tanstack/react-query';
import unionBy from 'lodash/unionBy';

import { useAccount } from '@/contexts/AccountContext';
import { replySchema } from '@/domain/tickets/tickets';
import { getTicketQueryKey, invalidateTickets } from '@/queries/ticketQueries';
import { createTicketMessage } from '@/services/tickets';
import type { TicketDetail } from '@/types/api';
import { countCodePoints, normalizeText } from '@/utils/text';

import { type AttachmentDraft, useAttachments } from './useAttachments';
import { useDraftCompletion, useTicketDraft } from './useTicketDraft';

export interface ReplyDraft {
  text: string;
  changeText: (text: string) => void;
  attachmentDraft: AttachmentDraft;
  sendReply: () => void;
  /** Turns the reply, with its images, into the draft of a new ticket, and returns that draft's name. */
  moveToNewTicket: () => string;
  isValid: boolean;
  isSending: boolean;
  lengthErrorMessage: string | null;
  sendError: Error | null;
}

export function useReplyDraft({ id: ticketId, projectId }: TicketDetail): ReplyDraft {
  const { apiClient, queryClient, ticketDrafts } = useAccount();
  const { text, images } = useTicketDraft(ticketId);
  const attachmentDraft = useAttachments(ticketId);
  const completeDraft = useDraftCompletion(ticketId);
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn(body: string) {
      const { id } = ticketDrafts.open(ticketId);
      return attachmentDraft.sendWithAttachments((attachmentFileIds) =>
        createTicketMessage(apiClient, ticketId, { id, body, attachmentFileIds }),
      );
    },
    onSuccess(message) {
      // A live update may have delivered the message before this response.
      queryClient.setQueryData<TicketDetail>(
        getTicketQueryKey(ticketId),
        (ticket) => ticket && { ...ticket, messages: unionBy(ticket.messages, [message], 'id') },
      );
      completeDraft(message);
    },
    onSettled: () => invalidateTickets(queryClient, ticketId),
  });
  const length = countCodePoints(normalizeText(text));
  const lengthIssue = replySchema.safeParse(text).error?.issues[0];

  function changeText(nextText: string): void {
    ticketDrafts.update(ticketId, { text: nextText });
    if (error) {
      reset();
    }
  }

  function moveToNewTicket(): string {
    const draftName = `newTicket/${ticketDrafts.open(ticketId).id}`;
    const ticketFields = { type: 'Support', subject: '', projectId } as const;
    ticketDrafts.replace(ticketId, draftName, { text, images, ticketFields });
    return draftName;
  }

  return {
    text,
    changeText,
    attachmentDraft,
    sendReply: () => mutate(normalizeText(text)),
    moveToNewTicket,
    isValid: length > 0 && !lengthIssue,
    isSending: isPending,
    lengthErrorMessage: lengthIssue ? `${lengthIssue.message} This reply has ${length}.` : null,
    sendError: error,
  };
}
