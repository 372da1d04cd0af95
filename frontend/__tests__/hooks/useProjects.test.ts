import { buildProject, buildQueuedEdit } from '@/__tests__/support/factories';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { setOffline } from '@/__tests__/support/network';
import { renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { useProjects } from '@/hooks/useProjects';
import { describeError } from '@/services/errors';
import { createEditStorage } from '@/sync/editStorage';

test('reports being offline when there is no cache', async () => {
  await setOffline(true);

  const { result } = await renderSignedInHook(useProjects);

  expect(result.current.projects).toBeUndefined();
  expect(describeError(result.current.error)).toMatch(/^You're offline/);
});

test('refetches on reconnect', async () => {
  const { server, result } = await renderSignedInHook(useProjects);
  const project = buildProject();
  await setOffline(true);
  server.projectsById.set(project.id, project);

  await setOffline(false);

  expect(result.current.projects).toEqual([project]);
});

test('loads the whole list when an edit is confirmed before the first fetch', async () => {
  const server = startFakeServer({ projects: [buildProject({ id: 'project-1' }), buildProject()] });
  await createEditStorage(server.user.id).save([buildQueuedEdit({ projectId: 'project-1' })]);

  const { result } = await renderSignedInHook(useProjects, { server });

  expect(result.current.projects).toMatchObject([{ name: 'Tower B' }, { name: 'Lobby A' }]);
});
