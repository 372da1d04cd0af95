import { randomUUID } from 'node:crypto';

import type { TicketDetail, TicketMessage } from '@/types/api';

import { buildUser } from './factories';
import { buildErrorResponse } from './fakeApi';
import { type ServerData, startFakeServer } from './fakeServer';

const CREATED_AT = '2026-03-04T12:00:00.000Z';

export const STAFF_USER = buildUser({ id: 'staff-1', phone: '+12025550100', isStaff: true });

export function buildMessage(overrides: Partial<TicketMessage> = {}): TicketMessage {
  return {
    id: randomUUID(),
    ticketId: 'ticket-1',
    authorId: 'user-1',
    isStaff: false,
    body: 'My client would like fluted walnut.',
    attachmentFileIds: [],
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTicket(overrides: Partial<TicketDetail> = {}): TicketDetail {
  return {
    id: randomUUID(),
    ownerId: 'user-1',
    requester: { phone: '+12025550123', displayName: null },
    type: 'Support',
    subject: 'Fluted walnut panels',
    status: 'Open',
    projectId: null,
    project: null,
    isProjectDeleted: false,
    messages: [buildMessage()],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Starts a fake server with ticket routes, which read and modify `tickets`. */
export function startTicketServer(tickets: TicketDetail[], serverData: ServerData = {}) {
  const server = startFakeServer(serverData);
  const findTicket = (id: string) => tickets.find((ticket) => ticket.id === id);

  server.on('GET /tickets', () => ({ data: { items: tickets, nextCursor: null } }));
  server.on('GET /staff/tickets', ({ query }) => ({
    data: {
      items: tickets.filter(({ status }) => !query.status || status === query.status),
      nextCursor: null,
    },
  }));
  server.on('GET /tickets/:id', ({ params }) =>
    findTicket(params.id) ? { data: findTicket(params.id) } : buildErrorResponse(404, 'not_found'),
  );
  server.on('POST /tickets', ({ body }) => ({ status: 201, data: buildTicket({ id: body.id }) }));
  server.on('POST /tickets/:id/messages', ({ params, body }) => {
    const message = buildMessage({ ...body, authorId: server.user.id });
    findTicket(params.id).messages.push(message);
    return { status: 201, data: message };
  });
  server.on('PATCH /tickets/:id/status', ({ params, body }) => ({
    data: Object.assign(findTicket(params.id), body),
  }));
  return server;
}
