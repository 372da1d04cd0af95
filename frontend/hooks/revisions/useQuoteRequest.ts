import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { ExportRefusedError } from '@/domain/quotation/exportRefusedError';
import { summarizeChanges } from '@/domain/revisions/revisionHistory';
import { replySchema } from '@/domain/tickets/tickets';
import { useDraftCompletion, useTicketDraft } from '@/hooks/tickets/useTicketDraft';
import { createRevisionListQuery, createRevisionQuery } from '@/queries/revisionQueries';
import { invalidateTickets } from '@/queries/ticketQueries';
import { describeError } from '@/services/errors';
import { requestQuote } from '@/services/tickets';
import type { Project, TicketMessage } from '@/types/api';
import type { Revision } from '@/types/revisions';
import { normalizeText } from '@/utils/text';

import { useRevisionIssuer } from './useRevisionIssuer';

interface QuoteRequest {
  text: string;
  changeText: (text: string) => void;
  discardDraft: () => void;
  sendRequest: (onSent: (ticketId: string) => void) => void;
  isSending: boolean;
  textErrorMessage: string | undefined;
  sendErrorMessage: string | null;
}

export function useQuoteRequest(project: Project): QuoteRequest {
  const { apiClient, queryClient, sync, ticketDrafts } = useAccount();
  const draftName = `quoteRequest/${project.id}`;
  const draft = useTicketDraft(draftName);
  const completeDraft = useDraftCompletion(draftName);
  const issueRevision = useRevisionIssuer();
  const listQuery = createRevisionListQuery(apiClient, project.id);

  /** Staff have not seen the revisions in between, so `revision.changes` would be incomplete for them. */
  async function listChangesSinceLastRequest(revision: Revision): Promise<string[]> {
    const { items, openTicketId } = await queryClient.fetchQuery(listQuery);
    const entry = items.find(({ ticketId }) => ticketId !== null && ticketId === openTicketId);
    const sentRevision = entry && (await queryClient.fetchQuery(createRevisionQuery(apiClient, entry.id)));
    return sentRevision ? summarizeChanges(sentRevision.content, revision.content) : [];
  }

  async function sendRevision(): Promise<TicketMessage> {
    const revision = await issueRevision(project, 'quoteRequest');
    await sync.waitForRevision(revision.id);
    const request = {
      revisionId: revision.id,
      body: normalizeText(draft.text) || `Please quote for revision ${revision.letter}.`,
      revisionChanges: await listChangesSinceLastRequest(revision),
    };
    const sendDraft = (): Promise<TicketMessage> =>
      requestQuote(apiClient, { ...request, id: ticketDrafts.open(draftName).id });

    const message = await sendDraft();
    if (message.revision?.id === revision.id) {
      return message;
    }
    // The draft's id belongs to a request whose response was lost, and the project has changed since.
    ticketDrafts.replace(draftName, draftName, draft);
    return sendDraft();
  }

  const { mutate, error, isPending } = useMutation({
    mutationFn: sendRevision,
    onSuccess(message) {
      completeDraft(message);
      invalidateTickets(queryClient, message.ticketId);
      void queryClient.prefetchQuery(listQuery);
    },
  });

  return {
    text: draft.text,
    changeText: (text) => ticketDrafts.update(draftName, { text }),
    discardDraft: () => ticketDrafts.remove(draftName),
    sendRequest: (onSent) => mutate(undefined, { onSuccess: ({ ticketId }) => onSent(ticketId) }),
    isSending: isPending,
    textErrorMessage: replySchema.safeParse(draft.text).error?.issues[0]?.message,
    sendErrorMessage:
      error && `Not sent. ${error instanceof ExportRefusedError ? error.message : describeError(error)}`,
  };
}
