import { screen } from '@testing-library/react-native';

import { buildProject } from '@/__tests__/support/factories';
import { failWithNetworkError } from '@/__tests__/support/fakeApi';
import { chooseOption, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { buildTicket, STAFF_USER, startTicketServer } from '@/__tests__/support/ticketServer';
import { StaffScreen } from '@/app/staff/StaffScreen';

jest.useFakeTimers();

function renderStaff(tickets = []) {
  return renderScreen('Tabs', StaffScreen, { server: startTicketServer(tickets, { user: STAFF_USER }) });
}

function startTwoPageServer() {
  const server = startTicketServer([buildTicket({ subject: 'Older ticket' })], { user: STAFF_USER });
  const firstPage = { items: [buildTicket({ subject: 'Newer ticket' })], nextCursor: 'page-2' };
  server.on('GET /staff/tickets', ({ query }, forward) =>
    query.cursor === 'page-2' ? forward() : { data: firstPage },
  );
  return server;
}

test('a queue row names the requester and the linked project', async () => {
  const requester = { phone: '+12025550123', displayName: 'Studio North' };

  await renderStaff([buildTicket({ requester, project: buildProject({ name: 'Tower B' }) })]);

  expect(screen.getByRole('button', { name: /Fluted walnut panels/ })).toHaveTextContent(
    /Studio North.*Tower B/,
  );
});

test('a requester without a display name is shown by phone number', async () => {
  await renderStaff([buildTicket()]);

  expect(screen.getByText('+1 202 555 0123')).toBeOnTheScreen();
});

test('a status chip filters the queue', async () => {
  await renderStaff([
    buildTicket({ subject: 'Unread' }),
    buildTicket({ subject: 'Fixed', status: 'Resolved' }),
  ]);

  await chooseOption('Resolved');

  expect(screen.getByText('Fixed')).toBeOnTheScreen();
  expect(screen.queryByText('Unread')).toBeNull();
});

test('a type chip filters the queue', async () => {
  await renderStaff([
    buildTicket({ subject: 'Fault' }),
    buildTicket({ subject: 'Idea', type: 'FeatureRequest' }),
  ]);

  await chooseOption('Feature request');

  expect(screen.getByText('Idea')).toBeOnTheScreen();
  expect(screen.queryByText('Fault')).toBeNull();
});

test('only an unread ticket is marked', async () => {
  await renderStaff([buildTicket({ isUnread: true }), buildTicket()]);

  expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
});

test('a filter without matches offers the whole queue', async () => {
  await renderStaff([buildTicket()]);
  await chooseOption('Closed');

  await pressButton('Show all tickets');

  expect(screen.getByText('Fluted walnut panels')).toBeOnTheScreen();
});

test('the next page loads when the end of the queue is in view', async () => {
  await renderScreen('Tabs', StaffScreen, { server: startTwoPageServer() });

  expect(screen.getAllByText(/er ticket$/).map(({ props }) => props.children)).toEqual([
    'Newer ticket',
    'Older ticket',
  ]);
});

test('a page that failed to load can be requested again', async () => {
  const server = startTwoPageServer();
  const restoreNetwork = server.on('GET /staff/tickets', (request, forward) =>
    request.query.cursor ? failWithNetworkError(request) : forward(),
  );
  await renderScreen('Tabs', StaffScreen, { server });
  restoreNetwork();

  await pressButton('Show older tickets');

  expect(screen.getByText('Older ticket')).toBeOnTheScreen();
});

test('the add button opens the editor for the listed surface', async () => {
  const { navigation } = await renderStaff();
  await chooseOption('Catalogue');
  await chooseOption('Walls');

  await pressButton('New wall');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'CatalogOption', params: { surface: 'wall' } });
});
