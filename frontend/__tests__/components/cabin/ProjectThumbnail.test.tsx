import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { ProjectThumbnail } from '@/components/cabin/ProjectThumbnail';
import { Button } from '@/components/ui/Button';
import { useProjectActions, useProjects } from '@/hooks/projects/useProjects';

import { setAppState } from '../../support/appState';
import { ALL_SURFACES, buildCatalog, buildProject } from '../../support/factories';
import { buildErrorResponse } from '../../support/fakeApi';
import { createFakeGraphics, getSnapshotUri } from '../../support/fakeGraphics';
import { pressButton } from '../../support/interactions';
import { setOffline } from '../../support/network';
import { renderScreen } from '../../support/renderSignedIn';
import { advanceTime } from '../../support/timers';

const PROJECT_ID = 'project-1';

function ListScreen() {
  const project = useProjects().projects?.[0];
  const { editProject } = useProjectActions();
  return (
    <>
      {project && <ProjectThumbnail project={project} />}
      <Button label="Change floor" onPress={() => editProject(PROJECT_ID, { floorOptionId: 'floor-2' })} />
    </>
  );
}

async function renderThumbnail(thumbnailFileId: string | null, graphics = createFakeGraphics()) {
  const projects = [buildProject({ ...ALL_SURFACES, id: PROJECT_ID, thumbnailFileId })];
  return { graphics, ...(await renderScreen('Tabs', ListScreen, { projects, adapters: { graphics } })) };
}

async function waitForRenderAndUpload() {
  await advanceTime(1_000);
  await advanceTime(1_000);
}

function listImageUris() {
  return screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source.uri);
}

beforeEach(() => jest.useFakeTimers());

test('a stored thumbnail is shown without rendering', async () => {
  const { graphics } = await renderThumbnail('stored');

  await waitForRenderAndUpload();

  expect(listImageUris()).toEqual([expect.stringContaining('stored')]);
  expect(graphics.createOffscreenContext).not.toHaveBeenCalled();
});

test('a missing thumbnail is rendered and stored on the server', async () => {
  const { server } = await renderThumbnail(null);

  await waitForRenderAndUpload();

  expect(server.projectsById.get(PROJECT_ID).thumbnailFileId).toBe('file-1');
});

test('a design change removes the previous thumbnail at once', async () => {
  await renderThumbnail('stored');

  await pressButton('Change floor');

  expect(listImageUris()).toEqual([]);
});

test('a design changed offline gets a new thumbnail', async () => {
  await renderThumbnail('stored');
  await setOffline(true);

  await pressButton('Change floor');
  await waitForRenderAndUpload();

  expect(listImageUris()).toEqual([getSnapshotUri(1)]);
});

test('a thumbnail that lacks a texture is rendered again before it is uploaded', async () => {
  const { adapters, server } = await renderThumbnail(null);
  await setOffline(true);
  await waitForRenderAndUpload();

  await setOffline(false);
  await waitForRenderAndUpload();

  const { save } = adapters.storage.openFileCache(server.user.id);
  expect(save.mock.calls).toEqual([['file-1', getSnapshotUri(2)]]);
});

test('nothing is rendered once another screen covers the list', async () => {
  const { graphics, navigation } = await renderThumbnail(null);

  await act(async () => navigation.navigate('Wizard'));
  await waitForRenderAndUpload();

  expect(graphics.createOffscreenContext).not.toHaveBeenCalled();
});

test('an interrupted thumbnail is rendered on return to the list', async () => {
  const { navigation } = await renderThumbnail(null);
  await act(async () => navigation.navigate('Wizard'));

  await act(async () => navigation.goBack());
  await waitForRenderAndUpload();

  expect(listImageUris()).toHaveLength(1);
});

test('rendering waits while the app is inactive', async () => {
  const { graphics } = await renderThumbnail(null);
  await setAppState('inactive');

  await waitForRenderAndUpload();
  expect(graphics.createOffscreenContext).not.toHaveBeenCalled();
  await setAppState('active');
  await waitForRenderAndUpload();

  expect(listImageUris()).toHaveLength(1);
});

test('a thumbnail that the server refuses to attach is uploaded only once', async () => {
  const { server } = await renderThumbnail(null);
  server.on('PATCH /projects/:id', () => buildErrorResponse(403, 'forbidden'));

  await waitForRenderAndUpload();
  await waitForRenderAndUpload();

  expect(server.findRequests('POST /files')).toHaveLength(1);
});

test('a thumbnail that a catalog change cleared is stored again', async () => {
  const { server } = await renderThumbnail(null);
  await waitForRenderAndUpload();
  await setOffline(true);
  server.on('GET /catalog', () => ({ data: buildCatalog({ revision: 2 }) }));
  server.projectsById.get(PROJECT_ID).thumbnailFileId = null;

  await setOffline(false);
  await waitForRenderAndUpload();

  expect(server.projectsById.get(PROJECT_ID).thumbnailFileId).toBe('file-2');
});

test('a thumbnail is not stored while the catalog may be outdated', async () => {
  const { server } = await renderThumbnail(null);
  await setOffline(true);
  server.on('GET /catalog', () => buildErrorResponse(500, 'internal_error'));

  await setOffline(false);
  await waitForRenderAndUpload();

  expect(server.findRequests('POST /files')).toEqual([]);
});

test('without a GPU the thumbnail shows a swatch per surface', async () => {
  const graphics = createFakeGraphics();
  graphics.createOffscreenContext.mockRejectedValue(new Error('No GPU.'));
  await renderThumbnail(null, graphics);

  await waitForRenderAndUpload();

  expect(listImageUris()).toEqual(
    ['finish', 'wall-1', 'ceiling-1', 'floor-1'].map((id) => expect.stringContaining(`${id}-thumbnail`)),
  );
});
