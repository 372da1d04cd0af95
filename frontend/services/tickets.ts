import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { TicketFilter, TicketRole, TicketStatus } from '@/domain/tickets/tickets';
import type {
  CatalogOption,
  NewTicket,
  NewTicketMessage,
  TicketDetail,
  TicketMessage,
  TicketMessagePage,
  TicketPage,
  UnreadCounts,
} from '@/types/api';
import type { NewQuoteRequest } from '@/types/revisions';

import { materialListSchema } from './catalogSchema';
import { createResourceSchema, parseResponse, projectSchema } from './schemas';

/** The caller's own tickets, or the staff queue, which can be filtered. */
export interface TicketListScope extends TicketFilter {
  viewerRole: TicketRole;
}

const pageSchema = createResourceSchema<TicketPage>({ items: z.array(z.unknown()) });
const ticketSchema = createResourceSchema<TicketDetail>({
  id: z.string(),
  messages: z.array(z.unknown()),
}).transform((ticket) => ({ ...ticket, project: projectSchema.nullable().parse(ticket.project) }));
const messageSchema = createResourceSchema<TicketMessage>({ id: z.string(), body: z.string() });
const messagePageSchema = createResourceSchema<TicketMessagePage>({ items: z.array(z.unknown()) });
const unreadCountsSchema = createResourceSchema<UnreadCounts>({ ownCount: z.number() });

export async function fetchTicketPage(
  client: AxiosInstance,
  { viewerRole, ...filter }: TicketListScope,
  cursor: string | null,
): Promise<TicketPage> {
  const url = viewerRole === 'agent' ? '/staff/tickets' : '/tickets';
  return parseResponse(await client.get(url, { params: { ...filter, cursor } }), pageSchema);
}

export async function fetchTicket(client: AxiosInstance, ticketId: string): Promise<TicketDetail> {
  return parseResponse(await client.get(`/tickets/${ticketId}`), ticketSchema);
}

export async function fetchMessagePage(
  client: AxiosInstance,
  ticketId: string,
  cursor: string,
): Promise<TicketMessagePage> {
  return parseResponse(
    await client.get(`/tickets/${ticketId}/messages`, { params: { cursor } }),
    messagePageSchema,
  );
}

/** Staff only: the designer's own materials in the ticket's linked project. */
export async function fetchTicketMaterials(
  client: AxiosInstance,
  ticketId: string,
): Promise<CatalogOption[]> {
  return parseResponse(await client.get(`/staff/tickets/${ticketId}/materials`), materialListSchema).items;
}

export async function fetchUnreadCounts(client: AxiosInstance): Promise<UnreadCounts> {
  return parseResponse(await client.get('/tickets/unread'), unreadCountsSchema);
}

export async function markTicketRead(
  client: AxiosInstance,
  ticketId: string,
  messageId: string,
): Promise<void> {
  await client.post(`/tickets/${ticketId}/read`, { messageId });
}

export async function createTicket(client: AxiosInstance, newTicket: NewTicket): Promise<TicketDetail> {
  return parseResponse(await client.post('/tickets', newTicket), ticketSchema);
}

export async function createTicketMessage(
  client: AxiosInstance,
  ticketId: string,
  newMessage: NewTicketMessage,
): Promise<TicketMessage> {
  return parseResponse(await client.post(`/tickets/${ticketId}/messages`, newMessage), messageSchema);
}

export async function requestQuote(client: AxiosInstance, request: NewQuoteRequest): Promise<TicketMessage> {
  return parseResponse(await client.post('/quote-requests', request), messageSchema);
}

export async function updateTicketStatus(
  client: AxiosInstance,
  ticketId: string,
  status: TicketStatus,
): Promise<TicketDetail> {
  return parseResponse(await client.patch(`/tickets/${ticketId}/status`, { status }), ticketSchema);
}
