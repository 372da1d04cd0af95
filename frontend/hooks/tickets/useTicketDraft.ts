import { useQuery } from '@tanstack/react-query';
import compact from 'lodash/compact';
import findKey from 'lodash/findKey';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import {
  type DraftContent,
  EMPTY_DRAFT,
  findUnsentContent,
  isDraftEmpty,
} from '@/domain/tickets/ticketDraft';
import type { TicketMessage } from '@/types/api';
import { showToast } from '@/utils/showToast';

export function useTicketDraft(draftName: string): DraftContent {
  const { ticketDrafts } = useAccount();
  return useStore(ticketDrafts.store, (drafts) => drafts[draftName] ?? EMPTY_DRAFT);
}

/** Returns the draft name of a new ticket that was neither sent nor discarded. */
export function useUnsentTicketName(): string | undefined {
  const { ticketDrafts } = useAccount();
  return useStore(ticketDrafts.store, (drafts) =>
    findKey(drafts, (draft) => draft.ticketFields && !isDraftEmpty(draft)),
  );
}

export function useDraftImageUri(imageId: string): string | undefined {
  const { ticketDrafts } = useAccount();
  const { data: image } = useQuery({
    queryKey: ['draftImage', imageId],
    queryFn: async () => (await ticketDrafts.imageCache.find(imageId)) ?? null,
    staleTime: Infinity,
  });
  return image?.uri;
}

/** Returns a function that removes a sent draft. What the stored message lacks moves to the reply box. */
export function useDraftCompletion(draftName: string): (storedMessage: TicketMessage) => void {
  const { ticketDrafts } = useAccount();

  return (storedMessage) => {
    const unsentContent = findUnsentContent(ticketDrafts.open(draftName), storedMessage);
    if (isDraftEmpty(unsentContent)) {
      ticketDrafts.remove(draftName);
      return;
    }
    const { ticketId } = storedMessage;
    const otherReply = draftName === ticketId ? EMPTY_DRAFT : ticketDrafts.open(ticketId);
    ticketDrafts.replace(draftName, ticketId, {
      text: compact([otherReply.text, unsentContent.text]).join('\n'),
      images: [...otherReply.images, ...unsentContent.images],
    });
    showToast('Your first version had already arrived. Your changes are in the reply box, not yet sent.');
  };
}
