import { z } from 'zod';

import { formatPhoneNumber } from '@/domain/account/phoneNumbers';
import { createTextSchema } from '@/domain/textSchema';
import type { Ticket } from '@/types/api';
import type { Choice } from '@/types/choice';
import { countCodePoints } from '@/utils/text';

export type TicketStatus = Ticket['status'];
export type TicketType = Ticket['type'];

/** A staff member is the requester, not an agent, on their own ticket. */
export type TicketRole = 'requester' | 'agent';

/** An absent value matches every ticket. */
export type TicketFilter = Partial<Pick<Ticket, 'status' | 'type'>>;

const MIN_SUBJECT_LENGTH = 3;
const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_SUBJECT_LENGTH = 100;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_ATTACHMENT_COUNT = 3;

export const TICKET_TYPE_LABELS: Record<TicketType, string> = {
  QuoteRequest: 'Quote request',
  FeatureRequest: 'Feature request',
  Support: 'Support',
};

const STATUS_LABELS: Record<TicketStatus, string> = {
  Open: 'Open',
  InProgress: 'In progress',
  AwaitingUser: 'Awaiting user',
  Resolved: 'Resolved',
  Closed: 'Closed',
};

/** The statuses that only staff set. A requester's reply sets Open, and either party sets Closed. */
export const AGENT_STATUS_CHOICES: Choice<TicketStatus>[] = [
  { value: 'InProgress', label: STATUS_LABELS.InProgress, description: 'Someone is working on it' },
  {
    value: 'AwaitingUser',
    label: STATUS_LABELS.AwaitingUser,
    description: 'Returns to Open when they reply',
  },
  { value: 'Resolved', label: STATUS_LABELS.Resolved, description: 'They can still reply to reopen it' },
];

export const STATUS_FILTER_CHOICES: Choice<TicketStatus | undefined>[] = [
  { value: undefined, label: 'Any status' },
  ...Object.entries(STATUS_LABELS).map(([status, label]) => ({ value: status as TicketStatus, label })),
];

export const TYPE_FILTER_CHOICES: Choice<TicketType | undefined>[] = [
  { value: undefined, label: 'All types' },
  ...Object.entries(TICKET_TYPE_LABELS).map(([type, label]) => ({ value: type as TicketType, label })),
];

export function getStatusLabel(status: TicketStatus, viewerRole: TicketRole): string {
  return status === 'AwaitingUser' && viewerRole === 'requester'
    ? 'Awaiting your reply'
    : STATUS_LABELS[status];
}

export function getRequesterName({ displayName, phone }: Ticket['requester']): string {
  return displayName ?? formatPhoneNumber(phone);
}

function createBoundedTextSchema(minLength: number, maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine(
    (text) => countCodePoints(text) >= minLength,
    `Use at least ${minLength} characters.`,
  );
}

export const replySchema = createTextSchema(MAX_MESSAGE_LENGTH);

export const ticketFormSchema = z.object({
  type: z.custom<TicketType>(),
  subject: createBoundedTextSchema(MIN_SUBJECT_LENGTH, MAX_SUBJECT_LENGTH),
  description: createBoundedTextSchema(MIN_DESCRIPTION_LENGTH, MAX_MESSAGE_LENGTH),
  projectId: z.string().nullable(),
});

export type TicketFormValues = z.infer<typeof ticketFormSchema>;
