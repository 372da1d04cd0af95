import { fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildProject } from '@/__tests__/support/factories';
import { failWithNetworkError } from '@/__tests__/support/fakeApi';
import { buildPreparedImage } from '@/__tests__/support/imageFixtures';
import { pressButton } from '@/__tests__/support/interactions';
import { createMemoryStorage } from '@/__tests__/support/memoryAdapters';
import { renderTicket, sendReply } from '@/__tests__/support/renderTicket';
import { buildMessage, buildTicket, startTicketServer } from '@/__tests__/support/ticketServer';

jest.useFakeTimers();

test('names each day once', async () => {
  const times = ['2026-03-04T11:00:00Z', '2026-03-04T11:30:00Z', '2026-03-06T11:00:00Z'];

  await renderTicket(buildTicket({ messages: times.map((createdAt) => buildMessage({ createdAt })) }));

  expect(screen.getAllByText(/Mar 2026/)).toHaveLength(2);
});

test("attributes a deleted staff account's reply to Support", async () => {
  await renderTicket(buildTicket({ messages: [buildMessage({ authorId: null, isStaff: true })] }));

  expect(screen.getByText(/^Support · \d+:\d\d$/)).toBeOnTheScreen();
});

test.each([
  {
    title: 'follows messages that arrived during a scroll to the end',
    offsets: [200, 600],
    scrollCount: 1,
  },
  { title: 'stays in position for a reader who scrolled up', offsets: [600, 200], scrollCount: 0 },
])('$title', async ({ offsets, scrollCount }) => {
  await renderTicket();
  const [thread] = screen.UNSAFE_getAllByType(ScrollView);
  const sizes = { contentSize: { height: 2000 }, layoutMeasurement: { height: 700 } };
  for (const y of offsets) {
    await fireEventAsync.scroll(thread, { nativeEvent: { ...sizes, contentOffset: { y } } });
  }

  await fireEventAsync(thread, 'contentSizeChange');

  expect(thread.instance.scrollToEnd).toHaveBeenCalledTimes(scrollCount);
});

test('clears the unread mark up to its newest message', async () => {
  const ticket = buildTicket({
    isUnread: true,
    messages: [buildMessage(), buildMessage({ id: 'newest' })],
  });

  const { server } = await renderTicket(ticket);

  expect(server.findRequests('POST /tickets/:id/read')).toMatchObject([{ body: { messageId: 'newest' } }]);
});

test('keeps earlier messages in order after a reply refetches it', async () => {
  const ticket = buildTicket({
    messages: [buildMessage({ body: 'Line 3' })],
    olderMessagesCursor: 'page-2',
  });
  const { server } = await renderTicket(ticket);
  const items = [buildMessage({ body: 'Line 2' }), buildMessage({ body: 'Line 1' })];
  server.on('GET /tickets/:id/messages', () => ({ data: { items, nextCursor: null } }));
  await pressButton('Show earlier messages');

  await sendReply('Line 4');

  const lines = screen.getAllByText(/^Line/).map(({ props }) => props.children);
  expect(lines).toEqual(['Line 1', 'Line 2', 'Line 3', 'Line 4']);
  expect(screen.queryByText('Show earlier messages')).toBeNull();
});

test("pages through a message's images full screen", async () => {
  await renderTicket(buildTicket({ messages: [buildMessage({ attachmentFileIds: ['a', 'b'] })] }));

  await pressButton('View image 1 of 2');
  await pressButton('Next image');

  expect(screen.getByRole('img', { name: 'Image 2 of 2' })).toBeOnTheScreen();
});

test('loads a full-screen image on Retry after a failed download', async () => {
  const storage = createMemoryStorage();
  const { download } = storage.openFileCache('user-1');
  download.mockRejectedValue(new Error('Download failed.'));
  const ticket = buildTicket({ messages: [buildMessage({ attachmentFileIds: ['a'] })] });
  await renderTicket(ticket, startTicketServer([ticket]), storage);
  await pressButton('View image 1 of 1');
  download.mockResolvedValue(buildPreparedImage());

  await pressButton('Retry');

  expect(screen.getByRole('img', { name: 'Image 1 of 1' })).not.toBeEmptyElement();
});

test("opens the owner's linked project", async () => {
  const { navigation } = await renderTicket(buildTicket({ project: buildProject({ id: 'project-1' }) }));

  await pressButton(/Lobby A/);

  expect(navigation.getCurrentRoute().params).toEqual({ projectId: 'project-1' });
});

test('marks a deleted project', async () => {
  await renderTicket(buildTicket({ isProjectDeleted: true }));

  expect(screen.getByText('Project deleted')).toBeOnTheScreen();
});

test('of a deleted account says so', async () => {
  await renderTicket(buildTicket(), startTicketServer([]));

  expect(screen.getByText('Ticket deleted')).toBeOnTheScreen();
});

test('loads on Retry after a failure', async () => {
  const ticket = buildTicket();
  const server = startTicketServer([ticket]);
  server.once('GET /tickets/:id', failWithNetworkError);
  await renderTicket(ticket, server);

  await pressButton('Retry');

  expect(screen.getByText(ticket.messages[0].body)).toBeOnTheScreen();
});
