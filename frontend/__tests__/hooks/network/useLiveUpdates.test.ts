import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { io } from 'socket.io-client';

import { buildCatalog } from '@/__tests__/support/factories';
import { createFakeSocket } from '@/__tests__/support/fakeSocket';
import { setOffline } from '@/__tests__/support/network';
import { renderScreen, renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { buildTicket, startTicketServer } from '@/__tests__/support/ticketServer';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useLiveUpdates } from '@/hooks/network/useLiveUpdates';
import { useTicket } from '@/hooks/tickets/useTicket';
import { useTicketList } from '@/hooks/tickets/useTicketList';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

beforeEach(() => {
  jest.mocked(io).mockImplementation(createFakeSocket);
  focusManager.setFocused(true);
});

function useDisplayedData() {
  useLiveUpdates();
  return {
    threadStatus: useTicket('ticket-1').data?.status,
    listStatus: useTicketList({ viewerRole: 'requester' }).tickets?.[0].status,
    catalogRevision: useCatalog().catalog?.revision,
  };
}

function startServer() {
  const ticket = buildTicket({ id: 'ticket-1' });
  const catalog = buildCatalog({ revision: 1 });
  return { ticket, catalog, server: startTicketServer([ticket], { catalog }) };
}

function getLatestSocket() {
  return jest.mocked(io).mock.results.at(-1).value;
}

async function receiveEvent(event, payload?) {
  await act(async () => getLatestSocket().receive(event, payload));
}

async function setInBackground(isInBackground) {
  await act(async () => focusManager.setFocused(!isInBackground));
}

test('ticketChanged updates the open thread and the list', async () => {
  const { server, ticket } = startServer();
  const { result } = await renderSignedInHook(useDisplayedData, { server });
  ticket.status = 'Resolved';

  await receiveEvent('ticketChanged', { ticketId: 'ticket-1' });

  expect(result.current).toMatchObject({ threadStatus: 'Resolved', listStatus: 'Resolved' });
});

test("another ticket's change does not refetch the open thread", async () => {
  const { server } = startServer();
  await renderSignedInHook(useDisplayedData, { server });

  await receiveEvent('ticketChanged', { ticketId: 'ticket-2' });

  expect(server.findRequests('GET /tickets/:id')).toHaveLength(1);
});

test("a change during the thread's first request replaces that request", async () => {
  const { server, ticket } = startServer();
  server.once('GET /tickets/:id', () => new Promise(() => {}));
  const { result } = await renderSignedInHook(useDisplayedData, { server });
  ticket.status = 'Resolved';

  await receiveEvent('ticketChanged', { ticketId: 'ticket-1' });

  expect(result.current.threadStatus).toBe('Resolved');
});

test('a covered list is refetched once, when it is shown again', async () => {
  function ListScreen() {
    useDisplayedData();
    return null;
  }
  const { server, navigation } = await renderScreen('Tabs', ListScreen, { server: startServer().server });
  await act(async () => navigation.navigate('NewTicket'));
  await receiveEvent('ticketChanged', { ticketId: 'ticket-1' });
  await receiveEvent('ticketChanged', { ticketId: 'ticket-2' });

  await act(async () => navigation.goBack());

  expect(server.findRequests('GET /tickets')).toHaveLength(2);
});

test('catalogChanged updates the catalog', async () => {
  const { server, catalog } = startServer();
  const { result } = await renderSignedInHook(useDisplayedData, { server });
  catalog.revision = 2;

  await receiveEvent('catalogChanged', { revision: 2 });

  expect(result.current.catalogRevision).toBe(2);
});

test('a connection fetches the changes that were missed before it', async () => {
  const { server, ticket, catalog } = startServer();
  const { result } = await renderSignedInHook(useDisplayedData, { server });
  ticket.status = 'Resolved';
  catalog.revision = 2;

  await receiveEvent('connect');

  expect(result.current).toEqual({ threadStatus: 'Resolved', listStatus: 'Resolved', catalogRevision: 2 });
});

test.each([
  ['the background', setInBackground],
  ['being offline', setOffline],
])('returning from %s replaces the socket', async (_, setSuspended) => {
  await renderSignedInHook(useLiveUpdates);
  const firstSocket = getLatestSocket();

  await setSuspended(true);
  await setSuspended(false);

  expect(firstSocket.disconnect).toHaveBeenCalledTimes(1);
  expect(io).toHaveBeenCalledTimes(2);
});
