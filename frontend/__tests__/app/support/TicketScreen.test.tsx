import { fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { ALL_SURFACES, buildCatalogOption, buildProject } from '@/__tests__/support/factories';
import { buildErrorResponse, failWithNetworkError } from '@/__tests__/support/fakeApi';
import { holdNextRequest } from '@/__tests__/support/heldRequests';
import { buildPreparedImage, createFakeImages } from '@/__tests__/support/imageFixtures';
import { attachImage, chooseOption, fillField, pressButton } from '@/__tests__/support/interactions';
import { createMemoryStorage } from '@/__tests__/support/memoryAdapters';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { buildRevision } from '@/__tests__/support/revisionFactories';
import { buildMessage, buildTicket, STAFF_USER, startTicketServer } from '@/__tests__/support/ticketServer';
import { TicketScreen } from '@/app/support/TicketScreen';

jest.useFakeTimers();

const REPLY_ROUTE = 'POST /tickets/:id/messages';

function renderTicket(ticket = buildTicket(), server = startTicketServer([ticket]), storage = {}) {
  const adapters = { images: createFakeImages(), storage };
  return renderScreen('Ticket', TicketScreen, { params: { ticketId: ticket.id }, server, adapters });
}

function renderTicketAsStaff(ticket) {
  return renderTicket(ticket, startTicketServer([ticket], { user: STAFF_USER }));
}

async function sendReply(text) {
  await fillField('Reply', text);
  await pressButton('Send reply');
}

describe('the thread', () => {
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
});

describe('a reply', () => {
  test('moves from the reply box to the thread with its image', async () => {
    await renderTicket();
    await attachImage();

    await sendReply('Here is a photo.');

    expect(screen.getByText('Here is a photo.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'View image 1 of 1' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
    expect(screen.queryByRole('button', { name: 'Remove image 1' })).toBeNull();
  });

  test('cannot be blank', async () => {
    await renderTicket();

    await fillField('Reply', ' \n ');

    expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
  });

  test('of 2001 characters is refused with its length', async () => {
    await renderTicket();

    await fillField('Reply', 'a'.repeat(2001));

    expect(screen.getByRole('alert')).toHaveTextContent(/2000 characters or fewer. This reply has 2001/);
    expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
  });

  test('in flight cannot be edited', async () => {
    const { server } = await renderTicket();
    holdNextRequest(server, REPLY_ROUTE);
    await sendReply('Thanks.');

    await fillField('Reply', 'Thanks. Also');

    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Thanks.');
  });

  test('is retried with the same id, text and image', async () => {
    const { server } = await renderTicket();
    server.once(REPLY_ROUTE, failWithNetworkError);
    await attachImage();
    await sendReply('Thanks.');

    await pressButton('Retry');

    const [failedRequest, retriedRequest] = server.findRequests(REPLY_ROUTE);
    expect(retriedRequest.body).toEqual(failedRequest.body);
  });

  test('that repeats a delivered one gets a new id', async () => {
    const { server } = await renderTicket();
    await sendReply('Yes.');

    await sendReply('Yes.');

    const [firstRequest, secondRequest] = server.findRequests(REPLY_ROUTE);
    expect(secondRequest.body.id).not.toBe(firstRequest.body.id);
  });

  test('to a ticket closed meanwhile stays in the disabled reply box', async () => {
    const ticket = buildTicket();
    const { server } = await renderTicket(ticket);
    ticket.status = 'Closed';
    server.on(REPLY_ROUTE, () => buildErrorResponse(409, 'ticket_closed'));

    await sendReply('One more thing');

    expect(screen.getByLabelText('Reply')).toBeDisabled();
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('One more thing');
  });
});

describe('closing', () => {
  test('disables the reply box and removes the actions', async () => {
    await renderTicket();

    await pressButton('Close ticket');
    await pressButton('Close ticket');

    expect(screen.getByLabelText('Reply')).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Close ticket' })).toBeNull();
  });

  test('reports a failure inside the dialog', async () => {
    const { server } = await renderTicket();
    server.on('PATCH /tickets/:id/status', () => buildErrorResponse(500, 'internal_error'));

    await pressButton('Close ticket');
    await pressButton('Close ticket');

    expect(screen.getByRole('alert')).toHaveTextContent(/having trouble/);
  });
});

describe('staff', () => {
  test('set the status', async () => {
    await renderTicketAsStaff(buildTicket());

    await pressButton('Set status');
    await chooseOption(/Awaiting user/);

    expect(screen.getByTestId('ticket-summary')).toHaveTextContent(/Awaiting user/);
  });

  test("read the linked project's design without leaving the ticket", async () => {
    const project = buildProject(ALL_SURFACES);
    const { navigation } = await renderTicketAsStaff(buildTicket({ project }));

    await pressButton(/Lobby A/);

    expect(screen.getByText('Black marble')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('Ticket');
  });

  test("see the designer's own material in the linked project", async () => {
    const { server } = await renderTicketAsStaff(
      buildTicket({ project: buildProject({ wallOptionId: 'own-1' }) }),
    );
    const material = buildCatalogOption({ id: 'own-1', name: 'Lobby marble', ownerId: 'user-1' });
    server.on('GET /staff/tickets/:id/materials', () => ({ data: { items: [material] } }));

    await pressButton(/View design/);

    expect(screen.getByText(/Lobby marble/)).toBeOnTheScreen();
  });

  test('open a sent revision beside the one sent before it', async () => {
    const revisions = [buildRevision({ id: 'first' }), null, buildRevision({ id: 'third', letter: 'C' })];
    const messages = revisions.map((revision) => buildMessage({ revision }));
    const { navigation } = await renderTicketAsStaff(buildTicket({ type: 'QuoteRequest', messages }));

    await pressButton('Open revision C');

    expect(navigation.getCurrentRoute().params).toEqual({ revisionId: 'third', previousRevisionId: 'first' });
  });

  test('see an edit made after they opened the ticket', async () => {
    const ticket = buildTicket({ project: buildProject(ALL_SURFACES) });
    await renderTicketAsStaff(ticket);
    ticket.project.floorOptionId = 'floor-2';

    await pressButton(/View design/);

    expect(screen.getByText('Terrazzo')).toBeOnTheScreen();
  });

  test("are told that a closed ticket's project is no longer shared", async () => {
    await renderTicketAsStaff(buildTicket({ status: 'Closed', projectId: 'project-1' }));

    expect(screen.getByText('Project no longer shared')).toBeOnTheScreen();
  });
});

test('a designer is not offered Set status', async () => {
  await renderTicket();

  expect(screen.queryByRole('button', { name: 'Set status' })).toBeNull();
});
