import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type Control, useForm } from 'react-hook-form';

import { useAccount } from '@/contexts/AccountContext';
import { ticketFormSchema, type TicketFormValues } from '@/domain/tickets/tickets';
import { useIdempotentRequest } from '@/hooks/network/useIdempotentRequest';
import { getTicketQueryKey, invalidateTickets } from '@/queries/ticketQueries';
import { describeError, getApiError } from '@/services/errors';
import { createTicket } from '@/services/tickets';
import type { NewTicket } from '@/types/api';

import { type AttachmentDraft, useAttachments } from './useAttachments';

interface TicketForm {
  control: Control<TicketFormValues>;
  attachmentDraft: AttachmentDraft;
  submitTicket: (onCreated: (ticketId: string) => void) => void;
  isSending: boolean;
  hasUnsavedChanges: boolean;
  errorMessage: string | null;
}

function describeSendError(error: Error): string {
  return getApiError(error)?.code === 'not_found'
    ? 'The linked project has been deleted. Choose another project, or none.'
    : describeError(error);
}

export function useTicketForm({
  projectId = null,
  description = '',
}: Partial<TicketFormValues> = {}): TicketForm {
  const { apiClient, queryClient, sync } = useAccount();
  const attachmentDraft = useAttachments();
  const sendTicket = useIdempotentRequest((newTicket: NewTicket) => createTicket(apiClient, newTicket));
  const { control, formState, handleSubmit } = useForm<TicketFormValues>({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: { type: 'Support', subject: '', description, projectId },
  });
  const { mutate, error, isPending } = useMutation({
    async mutationFn(values: TicketFormValues) {
      if (values.projectId) {
        await sync.waitForCreate(values.projectId);
      }
      return attachmentDraft.sendWithAttachments((attachmentFileIds) =>
        sendTicket({ ...values, attachmentFileIds }),
      );
    },
    onSuccess(ticket) {
      queryClient.setQueryData(getTicketQueryKey(ticket.id), ticket);
      invalidateTickets(queryClient, ticket.id);
    },
  });
  const hasContent = formState.isDirty || description !== '' || attachmentDraft.attachments.length > 0;

  return {
    control,
    attachmentDraft,
    submitTicket: (onCreated) =>
      void handleSubmit((values) => mutate(values, { onSuccess: ({ id }) => onCreated(id) }))(),
    isSending: isPending,
    hasUnsavedChanges: hasContent,
    errorMessage: error && `Not sent. ${describeSendError(error)}`,
  };
}
