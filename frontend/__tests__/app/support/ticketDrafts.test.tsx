import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { buildErrorResponse, failWithNetworkError, loseResponse } from '@/__tests__/support/fakeApi';
import { createFakeImages } from '@/__tests__/support/imageFixtures';
import { attachImage, fillField, pressButton } from '@/__tests__/support/interactions';
import { createMemoryStorage } from '@/__tests__/support/memoryAdapters';
import { renderSignedIn } from '@/__tests__/support/renderSignedIn';
import { buildTicket, startTicketServer } from '@/__tests__/support/ticketServer';
import { Stack } from '@/app/navigation/Stack';
import { NewTicketScreen } from '@/app/support/NewTicketScreen';
import { SupportScreen } from '@/app/support/SupportScreen';
import { TicketScreen } from '@/app/support/TicketScreen';

jest.useFakeTimers();

const REPLY_ROUTE = 'POST /tickets/:id/messages';

async function startApp(tickets = [buildTicket()]) {
  const server = startTicketServer(tickets);
  const storage = createMemoryStorage();
  const renderApp = () =>
    renderSignedIn(
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={SupportScreen} />
          <Stack.Screen name="Ticket" component={TicketScreen} />
          <Stack.Screen name="NewTicket" component={NewTicketScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
      { server, adapters: { images: createFakeImages(), storage } },
    );
  async function restartApp() {
    await screen.unmountAsync();
    await renderApp();
  }
  await renderApp();
  return { server, storage, tickets, restartApp };
}

async function openThread() {
  await pressButton(/Fluted walnut panels/);
}

async function writeReply() {
  await openThread();
  await fillField('Reply', '25 mm, please.');
  await attachImage();
}

async function writeTicket() {
  await pressButton('New ticket');
  await fillField('Subject', 'Rib width');
  await fillField('Description', 'Ribs of 25 mm, please.');
}

describe('an unsent reply', () => {
  test('is sent with its image after a restart', async () => {
    const { tickets, restartApp } = await startApp();
    await writeReply();

    await restartApp();
    await openThread();
    await pressButton('Send reply');

    expect(tickets[0].messages.at(-1)).toMatchObject({
      body: '25 mm, please.',
      attachmentFileIds: ['file-1'],
    });
  });

  test('is sent with an image whose upload met an expired sign-in', async () => {
    const { server, tickets, restartApp } = await startApp();
    server.once('POST /files', () => buildErrorResponse(401, 'unauthorized'));
    server.once('POST /auth/refresh', () => buildErrorResponse(401, 'unauthorized'));
    await writeReply();

    await restartApp();
    await openThread();
    await pressButton('Send reply');

    expect(tickets[0].messages.at(-1)).toMatchObject({
      body: '25 mm, please.',
      attachmentFileIds: ['file-2'],
    });
  });

  test('leaves no image on the phone once it is sent', async () => {
    const { storage } = await startApp();
    await writeReply();

    await pressButton('Send reply');

    expect(await storage.openFileCache('user-1-drafts').listKeys()).toEqual([]);
  });

  test('is stored once when it is repeated after a lost response and a restart', async () => {
    const { server, tickets, restartApp } = await startApp();
    server.once(REPLY_ROUTE, loseResponse);
    await writeReply();
    await pressButton('Send reply');

    await restartApp();
    await openThread();
    await pressButton('Send reply');

    expect(tickets[0].messages).toHaveLength(2);
  });

  test('can be sent in its edited form after a lost response', async () => {
    const { server, tickets } = await startApp();
    server.once(REPLY_ROUTE, loseResponse);
    await writeReply();
    await pressButton('Send reply');
    await fillField('Reply', '30 mm, please.');
    await pressButton('Send reply');

    await pressButton('Send reply');

    expect(tickets[0].messages.slice(1).map(({ body }) => body)).toEqual([
      '25 mm, please.',
      '30 mm, please.',
    ]);
  });

  test('moves to a new ticket with its image and project when the ticket has closed', async () => {
    const { server, tickets } = await startApp([buildTicket({ projectId: 'project-1' })]);
    await writeReply();
    tickets[0].status = 'Closed';
    server.on(REPLY_ROUTE, () => buildErrorResponse(409, 'ticket_closed'));
    await pressButton('Send reply');

    await pressButton('New ticket');
    await fillField('Subject', 'Rib width');
    await pressButton('Send ticket');

    expect(tickets[1]).toMatchObject({
      projectId: 'project-1',
      messages: [{ body: '25 mm, please.', attachmentFileIds: ['file-1'] }],
    });
  });
});

describe('an unsent ticket', () => {
  test('is offered on the Support tab after a restart', async () => {
    const { restartApp } = await startApp();
    await writeTicket();

    await restartApp();
    await pressButton('Continue');

    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Rib width');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Ribs of 25 mm, please.');
  });

  test('is removed by Discard', async () => {
    const { restartApp } = await startApp();
    await writeTicket();

    await pressButton('Close');
    await pressButton('Discard');
    await restartApp();

    expect(screen.queryByText('You have an unsent ticket.')).toBeNull();
  });

  test('that is edited after a lost response opens no second ticket, and keeps the edit', async () => {
    const { server, tickets } = await startApp([]);
    server.once('POST /tickets', loseResponse);
    await writeTicket();
    await pressButton('Send ticket');

    await fillField('Description', 'Ribs of 30 mm, please.');
    await pressButton('Retry');

    expect(tickets).toHaveLength(1);
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Ribs of 30 mm, please.');
  });

  test('does not show a linked project that cannot be fetched as deleted', async () => {
    const { server } = await startApp([buildTicket({ status: 'Closed', projectId: 'project-1' })]);
    server.on('GET /projects', failWithNetworkError);
    await openThread();

    await pressButton('New ticket');

    expect(screen.getByRole('button', { name: 'Linked project: Project not loaded yet' })).toBeOnTheScreen();
  });
});
