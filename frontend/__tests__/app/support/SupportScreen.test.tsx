import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { pressButton } from '@/__tests__/support/interactions';
import { setOffline } from '@/__tests__/support/network';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { buildTicket, startTicketServer } from '@/__tests__/support/ticketServer';
import { SupportScreen } from '@/app/support/SupportScreen';

jest.useFakeTimers();

function renderSupport(server) {
  return renderScreen('Tabs', SupportScreen, { server });
}

test('a row shows the subject, type, update date and status', async () => {
  await renderSupport(startTicketServer([buildTicket({ type: 'FeatureRequest', status: 'AwaitingUser' })]));

  expect(screen.getByRole('button', { name: /Fluted walnut panels/ })).toHaveTextContent(
    /Feature request · Updated 4 Mar 2026.*Awaiting your reply/,
  );
});

test('a row opens its ticket', async () => {
  const { navigation } = await renderSupport(startTicketServer([buildTicket({ id: 'ticket-7' })]));

  await pressButton(/Fluted walnut panels/);

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Ticket', params: { ticketId: 'ticket-7' } });
});

test('the empty state opens the form', async () => {
  const { navigation } = await renderSupport(startTicketServer([]));

  await pressButton('Open a ticket');

  expect(navigation.getCurrentRoute().name).toBe('NewTicket');
});

test('a skeleton is shown until the first page arrives', async () => {
  const server = startTicketServer([]);
  server.on('GET /tickets', () => new Promise(() => {}));

  await renderSupport(server);

  expect(screen.getByRole('progressbar', { name: 'Loading tickets' })).toBeOnTheScreen();
});

test.each([
  ['a server error', buildErrorResponse(500, 'internal_error')],
  ["a captive portal's page", { data: '<html>Accept the terms</html>' }],
])('Retry loads the list after %s', async (_, response) => {
  const server = startTicketServer([buildTicket()]);
  server.once('GET /tickets', () => response);
  await renderSupport(server);

  await pressButton('Retry');

  expect(screen.getByText('Fluted walnut panels')).toBeOnTheScreen();
});

test('loaded tickets stay visible offline, below a banner', async () => {
  await renderSupport(startTicketServer([buildTicket()]));

  await setOffline(true);

  expect(screen.getByText("You're offline. Tickets need a connection.")).toBeOnTheScreen();
  expect(screen.getByText('Fluted walnut panels')).toBeOnTheScreen();
});
