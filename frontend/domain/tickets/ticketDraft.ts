import { z } from 'zod';

import type { TicketMessage } from '@/types/api';
import { normalizeText } from '@/utils/text';

import type { TicketFormValues } from './tickets';

const draftImageSchema = z.object({
  /** The key of the image's copy on the phone. */
  id: z.string(),
  mimeType: z.enum(['image/jpeg', 'image/png']),
  /** Null until the image is uploaded. */
  fileId: z.string().nullable(),
});

export const ticketDraftSchema = z.object({
  /** The client id of every attempt to send the draft, so that the server stores it once. */
  id: z.string(),
  text: z.string(),
  images: z.array(draftImageSchema),
  /** Present in the draft of a new ticket. */
  ticketFields: z
    .object({
      type: z.custom<TicketFormValues['type']>(),
      subject: z.string(),
      projectId: z.string().nullable(),
    })
    .optional(),
});

export type DraftImage = z.infer<typeof draftImageSchema>;
/** An unsent ticket, reply or quote request. */
export type TicketDraft = z.infer<typeof ticketDraftSchema>;
export type DraftContent = Omit<TicketDraft, 'id'>;

export const EMPTY_DRAFT: DraftContent = { text: '', images: [] };

export function isDraftEmpty({ text, images, ticketFields }: DraftContent): boolean {
  return images.length === 0 && normalizeText(text + (ticketFields?.subject ?? '')) === '';
}

/**
 * Returns the part of `draft` that `storedMessage` lacks. It is empty unless the draft was edited after an
 * attempt whose response was lost, since the server keeps the first version of an id.
 */
export function findUnsentContent(draft: DraftContent, storedMessage: TicketMessage): DraftContent {
  return {
    text: normalizeText(draft.text) === normalizeText(storedMessage.body) ? '' : draft.text,
    images: draft.images.filter(({ fileId }) => !fileId || !storedMessage.attachmentFileIds.includes(fileId)),
  };
}
