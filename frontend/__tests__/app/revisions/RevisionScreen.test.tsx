import { screen } from '@testing-library/react-native';
import omit from 'lodash/omit';

import { ALL_SURFACES, buildProject } from '@/__tests__/support/factories';
import { failWithNetworkError } from '@/__tests__/support/fakeApi';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { buildRevision, buildRevisionContent } from '@/__tests__/support/revisionFactories';
import { startRevisionServer } from '@/__tests__/support/revisionServer';
import { STAFF_USER } from '@/__tests__/support/ticketServer';
import { RevisionScreen } from '@/app/revisions/RevisionScreen';
import { VisualizerScreen } from '@/app/visualizer/VisualizerScreen';

jest.useFakeTimers();

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'DE', measurementSystem: 'metric' }],
}));

jest.mock('@/hooks/scene/useSnapshotRenderer', () => ({
  useSnapshotRenderer: () => async () => [{ uri: 'data:image/jpeg;base64,dmlldw==', hasAllTextures: true }],
}));

function startServer(content = buildRevisionContent({ floorOptionId: 'floor-2' }), serverData = {}) {
  const revisions = [buildRevision({ id: 'first' }), buildRevision({ id: 'second', letter: 'B', content })];
  return startRevisionServer(revisions, {
    projects: [buildProject({ id: 'project-1', ...ALL_SURFACES })],
    ...serverData,
  });
}

function renderRevision(server = startServer()) {
  return renderScreen('Revision', RevisionScreen, {
    params: { revisionId: 'second', previousRevisionId: 'first' },
    server,
  });
}

test('shows each change with its earlier value', async () => {
  await renderRevision();

  expect(screen.getByText('Floors: Terrazzo')).toBeVisible();
  expect(screen.getByText('Was Black marble')).toBeVisible();
});

test('staff can neither edit nor restore', async () => {
  await renderRevision(startServer(undefined, { user: STAFF_USER, projects: [] }));

  expect(screen.getByText('Read-only')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Edit|Restore|Add/ })).toBeNull();
});

test("Restore gives the project the revision's design and returns to its Summary", async () => {
  const { server, navigation } = await renderRevision();

  await pressButton('Restore');
  await pressButton('Restore');

  expect(server.projectsById.get('project-1').floorOptionId).toBe('floor-2');
  expect(navigation.getCurrentRoute().name).toBe('Summary');
});

test.each([
  [/Panel schedule/, /B.*\.csv$/],
  [/Drawings/, /B.*\.dxf$/],
])('%s shares a file named with the letter', async (buttonName, expectedFileName) => {
  const { adapters } = await renderRevision();

  await pressButton(buttonName);

  expect(adapters.documents.shareText.mock.calls[0][1]).toMatch(expectedFileName);
});

test('a field added since the revision was frozen has its default', async () => {
  const content = buildRevisionContent({ colorTemperatureKelvin: 3000 });

  await renderRevision(startServer({ ...content, project: omit(content.project, 'colorTemperatureKelvin') }));

  expect(screen.getByText(/4000 K/)).toBeVisible();
});

test("a newer version's value is not shown as another", async () => {
  await renderRevision(startServer(buildRevisionContent({ mirrorStyle: 'oval' })));

  expect(screen.getByText('Update Liftelier')).toBeVisible();
});

test('says so when the revision was deleted', async () => {
  await renderRevision(startRevisionServer([]));

  expect(screen.getByText('Revision deleted')).toBeVisible();
});

test('loads on Retry after a failure', async () => {
  const server = startServer();
  server.once('GET /revisions/:id', failWithNetworkError);
  await renderRevision(server);

  await pressButton('Retry');

  expect(screen.getByText('Read-only')).toBeVisible();
});

test("the visualiser names a revision's finishes without offering a change", async () => {
  await renderScreen('Visualizer', VisualizerScreen, {
    params: { revisionId: 'second' },
    server: startServer(),
  });

  await pressButton('Finishes');

  expect(screen.getByText('Rear wall')).toBeOnTheScreen();
  expect(screen.queryByText('Change')).toBeNull();
});

test('the visualiser shows a revision without Upload', async () => {
  await renderScreen('Visualizer', VisualizerScreen, {
    params: { revisionId: 'second' },
    server: startServer(),
  });

  expect(screen.getByRole('heading', { name: 'Revision B · Lobby A' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Upload ceiling print' })).toBeNull();
});
