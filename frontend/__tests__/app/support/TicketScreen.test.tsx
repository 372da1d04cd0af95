import { screen } from '@testing-library/react-native';

import { ALL_SURFACES, buildCatalogOption, buildProject } from '@/__tests__/support/factories';
import { buildErrorResponse, failWithNetworkError } from '@/__tests__/support/fakeApi';
import { holdNextRequest } from '@/__tests__/support/heldRequests';
import { attachImage, chooseOption, fillField, pressButton } from '@/__tests__/support/interactions';
import { renderTicket, renderTicketAsStaff, sendReply } from '@/__tests__/support/renderTicket';
import { buildRevision } from '@/__tests__/support/revisionFactories';
import { buildMessage, buildTicket } from '@/__tests__/support/ticketServer';

jest.useFakeTimers();

const REPLY_ROUTE = 'POST /tickets/:id/messages';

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
