import { screen } from '@testing-library/react-native';

import { ALL_SURFACES, buildProject } from '@/__tests__/support/factories';
import { loseResponse } from '@/__tests__/support/fakeApi';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { setOffline } from '@/__tests__/support/network';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { buildRevision, buildRevisionContent } from '@/__tests__/support/revisionFactories';
import { startRevisionServer } from '@/__tests__/support/revisionServer';
import { QuoteRequestScreen } from '@/app/revisions/QuoteRequestScreen';
import { SummaryScreen } from '@/app/summary/SummaryScreen';

jest.useFakeTimers();

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'DE', measurementSystem: 'metric' }],
}));

jest.mock('@/hooks/scene/useSnapshotRenderer', () => ({
  useSnapshotRenderer: () => async () => [{ uri: 'data:image/jpeg;base64,dmlldw==', hasAllTextures: true }],
}));

const params = { projectId: 'project-1' };

function startServer(revisions = [], values = {}) {
  const project = buildProject({
    id: params.projectId,
    ...ALL_SURFACES,
    revisionCount: revisions.length,
    ...values,
  });
  return startRevisionServer(revisions, { projects: [project] });
}

function renderRequest(server = startServer()) {
  return renderScreen('QuoteRequest', QuoteRequestScreen, { params, server });
}

test('sends a new revision with the message, then opens the ticket', async () => {
  const { server, navigation } = await renderRequest();
  await fillField('Message', ' Two cabins. ');

  await pressButton('Send');

  expect(server.listQuoteMessages()).toMatchObject([{ body: 'Two cabins.', revision: { letter: 'A' } }]);
  expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Ticket']);
});

test('an unchanged project sends its exported revision, and needs no message', async () => {
  const { server } = await renderRequest(startServer([buildRevision({ id: 'exported' })]));

  await pressButton('Send');

  expect(server.listQuoteMessages()).toMatchObject([
    { body: 'Please quote for revision A.', revision: { id: 'exported' } },
  ]);
});

test('a later request names every change since the revision that staff have', async () => {
  const revisions = [
    buildRevision({ ticketId: 'ticket-1' }),
    buildRevision({ letter: 'B', content: buildRevisionContent({ wallOptionId: 'wall-2' }) }),
  ];
  const { server } = await renderRequest(
    startServer(revisions, { wallOptionId: 'wall-2', floorOptionId: 'floor-2' }),
  );

  await pressButton('Send');

  expect(server.listQuoteMessages()[0].revisionChanges).toEqual(['Walls to Oak', 'Floors to Terrazzo']);
});

test('Retry after a lost response sends one request', async () => {
  const { server } = await renderRequest();
  server.once('POST /quote-requests', loseResponse);
  await pressButton('Send');

  await pressButton('Retry');

  expect(server.listQuoteMessages()).toHaveLength(1);
});

test('a design changed after a lost response is still sent', async () => {
  const { server } = await renderRequest();
  server.once('POST /quote-requests', loseResponse);
  await fillField('Message', 'Two cabins.');
  await pressButton('Send');
  await screen.unmountAsync();
  server.projectsById.get(params.projectId).floorOptionId = 'floor-2';
  await renderRequest(server);

  await pressButton('Send');

  expect(server.listQuoteMessages().map(({ revision }) => revision.letter)).toEqual(['A', 'B']);
});

test('offline, Send is disabled with the reason', async () => {
  await renderRequest();

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText(/needs a connection/)).toBeVisible();
});

test.each([
  ['mentions an open request', 'ticket-1', 1],
  ['mentions no request if none is open', null, 0],
])('the delete confirmation %s', async (_name, ticketId, expectedCount) => {
  await renderScreen('Summary', SummaryScreen, {
    params,
    server: startServer([buildRevision({ ticketId })]),
  });

  await pressButton('Project actions');
  await pressButton(/Delete/);

  expect(screen.queryAllByText(/Staff will lose the design/)).toHaveLength(expectedCount);
});
