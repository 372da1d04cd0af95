import type { Revision } from '@/types/revisions';

import { buildErrorResponse } from './fakeApi';
import type { ServerData } from './fakeServer';
import { buildMessage, startTicketServer } from './ticketServer';

/** Starts a fake server with the routes of one project's `revisions`, which are oldest first. */
export function startRevisionServer(revisions: Revision[], serverData: ServerData = {}) {
  const server = startTicketServer([], serverData);
  const messagesById = new Map();
  const findRevision = (id: string) => revisions.find((revision) => revision.id === id);

  server.on('GET /projects/:id/revisions', () => ({
    data: {
      items: [...revisions].reverse(),
      latest: revisions.at(-1) ?? null,
      openTicketId: revisions.find(({ ticketId }) => ticketId)?.ticketId ?? null,
    },
  }));
  server.on('POST /projects/:id/revisions', ({ params, body }) => {
    if (!findRevision(body.id)) {
      revisions.push({ ...body, projectId: params.id, ticketId: null });
    }
    return { data: findRevision(body.id) };
  });
  server.on('GET /revisions/:id', ({ params }) =>
    findRevision(params.id) ? { data: findRevision(params.id) } : buildErrorResponse(404, 'not_found'),
  );
  server.on('POST /quote-requests', ({ body: { revisionId, ...values } }) => {
    if (!messagesById.has(values.id)) {
      const revision = Object.assign(findRevision(revisionId), { ticketId: 'ticket-1' });
      messagesById.set(values.id, buildMessage({ ...values, revision }));
    }
    return { data: messagesById.get(values.id) };
  });
  return { ...server, revisions, listQuoteMessages: () => [...messagesById.values()] };
}
