import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import isMatch from 'lodash/isMatch';
import { useEffect } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useAccount } from '@/contexts/AccountContext';
import { isDraftEmpty } from '@/domain/tickets/ticketDraft';
import { ticketFormSchema, type TicketFormValues } from '@/domain/tickets/tickets';
import { getTicketQueryKey, invalidateTickets } from '@/queries/ticketQueries';
import { describeError, getApiError } from '@/services/errors';
import { createTicket } from '@/services/tickets';
import { showToast } from '@/utils/showToast';

import { type AttachmentDraft, useAttachments } from './useAttachments';
import { useDraftCompletion, useTicketDraft } from './useTicketDraft';

interface TicketForm {
  form: UseFormReturn<TicketFormValues>;
  attachmentDraft: AttachmentDraft;
  submitTicket: (onCreated: (ticketId: string) => void) => void;
  isSending: boolean;
  hasUnsavedChanges: boolean;
  discardDraft: () => void;
  errorMessage: string | null;
}

function describeSendError(error: Error): string {
  return getApiError(error)?.code === 'not_found'
    ? 'The linked project has been deleted. Choose another project, or none.'
    : describeError(error);
}

export function useTicketForm(draftName = 'newTicket'): TicketForm {
  const { apiClient, queryClient, sync, ticketDrafts } = useAccount();
  const draft = useTicketDraft(draftName);
  const attachmentDraft = useAttachments(draftName);
  const completeDraft = useDraftCompletion(draftName);
  const form = useForm<TicketFormValues>({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: {
      type: 'Support',
      subject: '',
      projectId: null,
      ...draft.ticketFields,
      description: draft.text,
    },
  });
  const [text, type, subject, projectId] = useWatch({
    control: form.control,
    name: ['description', 'type', 'subject', 'projectId'],
  });
  const { mutate, error, isPending } = useMutation({
    async mutationFn(values: TicketFormValues) {
      if (values.projectId) {
        await sync.waitForCreate(values.projectId);
      }
      const { id } = ticketDrafts.open(draftName);
      return attachmentDraft.sendWithAttachments((attachmentFileIds) =>
        createTicket(apiClient, { ...values, id, attachmentFileIds }),
      );
    },
    onSuccess(ticket, values) {
      queryClient.setQueryData(getTicketQueryKey(ticket.id), ticket);
      invalidateTickets(queryClient, ticket.id);
      if (!isMatch(ticket, { type: values.type, subject: values.subject, projectId: values.projectId })) {
        showToast('This ticket had already arrived, so it keeps its first subject, type and project.');
      }
      const [firstMessage] = ticket.messages;
      if (firstMessage) {
        completeDraft(firstMessage);
      }
    },
  });

  useEffect(() => {
    ticketDrafts.update(draftName, { text, ticketFields: { type, subject, projectId } });
  }, [draftName, projectId, subject, text, ticketDrafts, type]);

  return {
    form,
    attachmentDraft,
    submitTicket: (onCreated) =>
      void form.handleSubmit((values) => mutate(values, { onSuccess: ({ id }) => onCreated(id) }))(),
    isSending: isPending,
    hasUnsavedChanges: !isDraftEmpty(draft),
    discardDraft: () => ticketDrafts.remove(draftName),
    errorMessage: error && `Not sent. ${describeSendError(error)}`,
  };
}
