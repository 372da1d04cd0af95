import { act, screen } from '@testing-library/react-native';

import { buildProject } from '@/__tests__/support/factories';
import { buildErrorResponse, failWithNetworkError } from '@/__tests__/support/fakeApi';
import { holdNextRequest } from '@/__tests__/support/heldRequests';
import { createFakeImages } from '@/__tests__/support/imageFixtures';
import { attachImage, chooseOption, fillField, pressButton } from '@/__tests__/support/interactions';
import { setOffline } from '@/__tests__/support/network';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { startTicketServer } from '@/__tests__/support/ticketServer';
import { NewTicketScreen } from '@/app/support/NewTicketScreen';

jest.useFakeTimers();

async function renderFilledForm() {
  const server = startTicketServer([], { projects: [buildProject({ id: 'project-1', name: 'Lobby A' })] });
  const environment = await renderScreen('NewTicket', NewTicketScreen, {
    server,
    adapters: { images: createFakeImages() },
  });
  await fillField('Subject', ' Fluted walnut ');
  await fillField('Description', 'For the rear wall, please.\n');
  return environment;
}

function listSentTickets(server) {
  return server.findRequests('POST /tickets').map(({ body }) => body);
}

test('the ticket is sent with its type, trimmed text, project and images', async () => {
  const { server } = await renderFilledForm();
  await chooseOption('Feature request');
  await pressButton('Linked project: No project');
  await chooseOption(/Lobby A/);
  await attachImage();

  await pressButton('Send ticket');

  expect(listSentTickets(server)).toEqual([
    {
      id: expect.any(String),
      type: 'FeatureRequest',
      subject: 'Fluted walnut',
      description: 'For the rear wall, please.',
      projectId: 'project-1',
      attachmentFileIds: ['file-1'],
    },
  ]);
});

test("the new ticket's thread replaces the form", async () => {
  const { navigation } = await renderFilledForm();

  await pressButton('Send ticket');

  expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Ticket']);
});

test('a short subject is a field error, and nothing is sent', async () => {
  const { server } = await renderFilledForm();
  await fillField('Subject', 'Hi');

  await pressButton('Send ticket');

  expect(screen.getByRole('alert')).toHaveTextContent(/Use at least 3 characters/);
  expect(listSentTickets(server)).toEqual([]);
});

test('a fourth image cannot be added', async () => {
  await renderFilledForm();

  await attachImage();
  await attachImage();
  await attachImage();

  expect(screen.queryByRole('button', { name: 'Add image' })).toBeNull();
});

test('a removed image is not sent', async () => {
  const { server } = await renderFilledForm();
  await attachImage();
  await attachImage();

  await pressButton('Remove image 1');
  await pressButton('Send ticket');

  expect(listSentTickets(server)[0].attachmentFileIds).toEqual(['file-2']);
});

test('an upload shows its progress', async () => {
  const { server } = await renderFilledForm();
  holdNextRequest(server, 'POST /files');
  await attachImage();

  await act(async () => server.findRequests('POST /files')[0].config.onUploadProgress({ progress: 0.4 }));

  expect(screen.getByRole('progressbar', { name: 'Uploading image 1' })).toHaveAccessibilityValue({
    now: 40,
  });
});

test('removing an image aborts its upload', async () => {
  const { server } = await renderFilledForm();
  holdNextRequest(server, 'POST /files');
  await attachImage();

  await pressButton('Remove image 1');

  expect(server.findRequests('POST /files')[0].config.signal.aborted).toBe(true);
});

test('sending waits for a running upload', async () => {
  const { server } = await renderFilledForm();
  const releaseUpload = holdNextRequest(server, 'POST /files');
  await attachImage();

  await pressButton('Send ticket');
  await act(async () => releaseUpload());

  expect(listSentTickets(server)).toMatchObject([{ attachmentFileIds: ['file-1'] }]);
});

test('sending repeats a failed upload', async () => {
  const { server } = await renderFilledForm();
  server.once('POST /files', failWithNetworkError);
  await attachImage();

  await pressButton('Send ticket');

  expect(listSentTickets(server)).toMatchObject([{ attachmentFileIds: ['file-2'] }]);
});

test('a refused upload names its cause', async () => {
  const { server } = await renderFilledForm();
  server.once('POST /files', () => buildErrorResponse(413, 'storage_quota_exceeded'));

  await attachImage();

  expect(screen.getByRole('alert')).toHaveTextContent(/An image wasn't uploaded. Your storage is full/);
});

test('Retry repeats the request with the same ticket id and file ids', async () => {
  const { server } = await renderFilledForm();
  await attachImage();
  server.once('POST /tickets', failWithNetworkError);
  await pressButton('Send ticket');

  await pressButton('Retry');

  const [failedTicket, retriedTicket] = listSentTickets(server);
  expect(retriedTicket).toEqual(failedTicket);
});

test('an image that already belongs to another ticket is uploaded again', async () => {
  const { server } = await renderFilledForm();
  await attachImage();
  const fieldErrors = { attachmentFileIds: ['Belongs to another ticket.'] };
  server.once('POST /tickets', () => buildErrorResponse(422, 'validation_failed', { fieldErrors }));

  await pressButton('Send ticket');

  expect(listSentTickets(server).at(-1).attachmentFileIds).toEqual(['file-2']);
});

test('sending offline says so and keeps the text', async () => {
  await renderFilledForm();
  await setOffline(true);

  await pressButton('Send ticket');

  expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue(' Fluted walnut ');
});

test('a linked project that was deleted on another phone is named as the cause', async () => {
  const { server } = await renderFilledForm();
  server.on('POST /tickets', () => buildErrorResponse(404, 'not_found'));

  await pressButton('Send ticket');

  expect(screen.getByRole('alert')).toHaveTextContent(/The linked project has been deleted/);
});

test('leaving a changed form asks first', async () => {
  await renderFilledForm();

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
