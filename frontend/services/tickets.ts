import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { TicketStatus } from '@/domain/tickets/tickets';
import type { NewTicket, NewTicketMessage, TicketDetail, TicketMessage, TicketPage } from '@/types/api';

import { createResourceSchema, parseResponse } from './schemas';

/** The caller's own tickets, or the staff queue with an optional status filter. */
export type TicketListScope =
  { viewerRole: 'requester'; status?: never } | { viewerRole: 'agent'; status?: TicketStatus };

const pageSchema = createResourceSchema<TicketPage>({ items: z.array(z.unknown()) });
const ticketSchema = createResourceSchema<TicketDetail>({ id: z.string(), messages: z.array(z.unknown()) });
const messageSchema = createResourceSchema<TicketMessage>({ id: z.string(), body: z.string() });

export async function fetchTicketPage(
  client: AxiosInstance,
  { viewerRole, status }: TicketListScope,
  cursor: string | null,
): Promise<TicketPage> {
  const url = viewerRole === 'agent' ? '/staff/tickets' : '/tickets';
  return parseResponse(await client.get(url, { params: { status, cursor } }), pageSchema);
}

export async function fetchTicket(client: AxiosInstance, ticketId: string): Promise<TicketDetail> {
  return parseResponse(await client.get(`/tickets/${ticketId}`), ticketSchema);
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

export async function updateTicketStatus(
  client: AxiosInstance,
  ticketId: string,
  status: TicketStatus,
): Promise<TicketDetail> {
  return parseResponse(await client.patch(`/tickets/${ticketId}/status`, { status }), ticketSchema);
}
