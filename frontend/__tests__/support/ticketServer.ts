import { randomUUID } from 'node:crypto';

import filter from 'lodash/filter';
import pickBy from 'lodash/pickBy';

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
    revision: null,
    revisionChanges: [],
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
    projectId: overrides.project?.id ?? null,
    project: null,
    isProjectDeleted: false,
    isUnread: false,
    messages: [buildMessage()],
    olderMessagesCursor: null,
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
      items: filter(tickets, pickBy({ status: query.status, type: query.type })),
      nextCursor: null,
    },
  }));
  server.on('GET /tickets/:id', ({ params }) =>
    findTicket(params.id) ? { data: findTicket(params.id) } : buildErrorResponse(404, 'not_found'),
  );
  server.on('GET /staff/tickets/:id/materials', () => ({ data: { items: [] } }));
  server.on('GET /tickets/unread', () => ({
    data: { ownCount: filter(tickets, 'isUnread').length, queueCount: 0 },
  }));
  server.on('POST /tickets/:id/read', ({ params }) => {
    findTicket(params.id).isUnread = false;
    return {};
  });
  server.on('POST /tickets', ({ body: { description, attachmentFileIds, ...values } }) => {
    if (!findTicket(values.id)) {
      const message = buildMessage({ ticketId: values.id, body: description, attachmentFileIds });
      tickets.push(buildTicket({ ...values, messages: [message] }));
    }
    return { data: findTicket(values.id) };
  });
  server.on('POST /tickets/:id/messages', ({ params, body }) => {
    const { messages } = findTicket(params.id);
    if (!messages.some(({ id }) => id === body.id)) {
      messages.push(buildMessage({ ...body, ticketId: params.id, authorId: server.user.id }));
    }
    return { data: messages.find(({ id }) => id === body.id) };
  });
  server.on('PATCH /tickets/:id/status', ({ params, body }) => ({
    data: Object.assign(findTicket(params.id), body),
  }));
  return server;
}
