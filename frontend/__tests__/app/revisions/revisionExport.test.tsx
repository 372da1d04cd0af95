import { screen } from '@testing-library/react-native';

import { ALL_SURFACES, buildCatalog, buildProject, buildUser } from '@/__tests__/support/factories';
import { pressButton } from '@/__tests__/support/interactions';
import { createMemoryStorage } from '@/__tests__/support/memoryAdapters';
import { setOffline } from '@/__tests__/support/network';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { buildRevision } from '@/__tests__/support/revisionFactories';
import { startRevisionServer } from '@/__tests__/support/revisionServer';
import { STAFF_USER } from '@/__tests__/support/ticketServer';
import { RevisionScreen } from '@/app/revisions/RevisionScreen';
import { SummaryScreen } from '@/app/summary/SummaryScreen';

jest.useFakeTimers();

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'DE', measurementSystem: 'metric' }],
}));

jest.mock('@/hooks/scene/useSnapshotRenderer', () => ({
  useSnapshotRenderer: () => async () => [{ uri: 'data:image/jpeg;base64,dmlldw==', hasAllTextures: true }],
}));

const projectId = 'project-1';
const PRINT_VALUES = { ceilingOptionId: null, ceilingUploadId: 'print-1' };

function startServer(revisions = [], values = {}, serverData = {}) {
  const project = buildProject({
    id: projectId,
    ...ALL_SURFACES,
    revisionCount: revisions.length,
    ...values,
  });
  return startRevisionServer(revisions, { projects: [project], ...serverData });
}

function renderSummary(server, storage = createMemoryStorage()) {
  return renderScreen('Summary', SummaryScreen, { params: { projectId }, server, adapters: { storage } });
}

function listLetters({ revisions }) {
  return revisions.map(({ letter }) => letter);
}

test('exporting twice without a change creates one revision', async () => {
  const { server, adapters } = await renderSummary(startServer());

  await pressButton('Export PDF');
  await pressButton('Export PDF');

  expect(adapters.documents.sharePdf).toHaveBeenCalledTimes(2);
  expect(listLetters(server)).toEqual(['A']);
});

test('exporting a changed project lists the next revision with its changes', async () => {
  await renderSummary(startServer([buildRevision()], { floorOptionId: 'floor-2' }));

  await pressButton('Export PDF');

  expect(screen.getByRole('button', { name: /Revision B/ })).toHaveTextContent(/Floors to Terrazzo/);
});

test('the title says when the project differs from its newest revision', async () => {
  await renderSummary(startServer([buildRevision()], { floorOptionId: 'floor-2' }));

  expect(screen.getByText(/Edited since A$/)).toBeVisible();
});

test('a revision exported offline outlasts a restart and reaches the server', async () => {
  const server = startServer();
  await renderSummary(server);
  await setOffline(true);
  await pressButton('Export PDF');
  await screen.unmountAsync();
  await renderSummary(server);

  await setOffline(false);

  expect(listLetters(server)).toEqual(['A']);
});

test('after a restart offline, an unchanged project keeps its revision', async () => {
  const server = startServer([buildRevision()]);
  await renderSummary(server);
  await screen.unmountAsync();
  await setOffline(true);
  await renderSummary(server);

  await pressButton('Export PDF');
  await setOffline(false);

  expect(listLetters(server)).toEqual(['A']);
});

test("another phone's revision is sent again after a restored backup", async () => {
  const server = startServer([buildRevision(), buildRevision({ letter: 'B' })]);
  const storage = createMemoryStorage();
  await renderSummary(server, storage);
  await screen.unmountAsync();
  server.revisions.pop();

  await renderSummary(server, storage);

  expect(listLetters(server)).toEqual(['A', 'B']);
});

test('a project with 200 revisions is refused with the reason', async () => {
  const { adapters } = await renderSummary(startServer([], { revisionCount: 200 }));

  await pressButton('Export PDF');

  expect(screen.getByText(/can have 200 revisions/)).toBeOnTheScreen();
  expect(adapters.documents.sharePdf).not.toHaveBeenCalled();
});

test("a project with a newer version's value is not exported with a substitute", async () => {
  const { adapters } = await renderSummary(startServer([], { mirrorStyle: 'oval' }));

  await pressButton('Export PDF');

  expect(screen.getByText(/Update Liftelier first/)).toBeOnTheScreen();
  expect(adapters.documents.sharePdf).not.toHaveBeenCalled();
});

test.each([
  ['the designer', buildUser({ companyName: 'Renamed Ltd', logoFileId: 'logo-2' })],
  ['staff', STAFF_USER],
])(
  '%s can export the same PDF after the project, its print and the catalog have changed',
  async (_name, user) => {
    const designer = buildUser({ companyName: 'Example Lifts', logoFileId: 'logo-1' });
    const summary = await renderSummary(startServer([], PRINT_VALUES, { user: designer }));
    await pressButton('Export PDF');
    await screen.unmountAsync();
    const { revisions } = summary.server;
    const options = buildCatalog().options.map((option) => ({
      ...option,
      name: 'Renamed',
      textureFileId: 'new',
      thumbnailFileId: 'new',
    }));
    const changedValues = {
      name: 'Tower B',
      floorOptionId: 'floor-2',
      ...PRINT_VALUES,
      ceilingUploadId: 'print-2',
    };
    const server = startServer(revisions, changedValues, {
      user,
      catalog: buildCatalog({ revision: 2, options }),
    });
    // The fake encoder derives an image's content from its path, which must not depend on the user.
    const storage = { openFileCache: () => createMemoryStorage().openFileCache(designer.id) };
    const { adapters } = await renderScreen('Revision', RevisionScreen, {
      params: { revisionId: revisions[0].id },
      server,
      adapters: { storage },
    });

    await pressButton('Export PDF');

    const [expectedArguments] = summary.adapters.documents.sharePdf.mock.calls;
    expect(expectedArguments[0].html).toContain('Walnut');
    expect(adapters.documents.sharePdf.mock.calls).toEqual([expectedArguments]);
  },
);
