import { act, screen } from '@testing-library/react-native';

import { ALL_SURFACES, buildCatalog, buildProject, buildQueuedEdit } from '@/__tests__/support/factories';
import { buildErrorResponse, type RouteHandler } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { setOffline } from '@/__tests__/support/network';
import { renderScreen, renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useCabinDesign } from '@/hooks/design/useCabinDesign';
import { useProjectActions, useProjects } from '@/hooks/projects/useProjects';
import { useSyncStatus } from '@/hooks/projects/useSyncStatus';
import { describeError } from '@/services/errors';
import { createEditStorage } from '@/sync/editStorage';

describe('useProjects', () => {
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

  test('does not render a covered screen, and is current when the screen returns', async () => {
    const onRender = jest.fn();
    function ListScreen() {
      onRender();
      return <Text>{useProjects().projects?.map(({ name }) => name)}</Text>;
    }
    const { server, navigation } = await renderScreen('Tabs', ListScreen);
    await act(async () => navigation.navigate('NewTicket'));
    server.projectsById.set('project-1', buildProject({ name: 'Tower B' }));
    onRender.mockClear();

    await setOffline(true);
    await setOffline(false);
    const coveredRenderCount = onRender.mock.calls.length;
    await act(async () => navigation.goBack());

    expect(coveredRenderCount).toBe(0);
    expect(screen.getByText('Tower B')).toBeVisible();
  });

  test('loads the whole list when an edit is confirmed before the first fetch', async () => {
    const server = startFakeServer({ projects: [buildProject({ id: 'project-1' }), buildProject()] });
    await createEditStorage(server.user.id).save([buildQueuedEdit({ projectId: 'project-1' })]);

    const { result } = await renderSignedInHook(useProjects, { server });

    expect(result.current.projects).toMatchObject([{ name: 'Tower B' }, { name: 'Lobby A' }]);
  });
});

describe('useSyncStatus', () => {
  function useFirstProjectStatus() {
    const projectId = useProjects().projects?.[0]?.id ?? '';
    return { ...useProjectActions(), status: useSyncStatus(projectId) };
  }

  test.each<[string, string, RouteHandler]>([
    ['saved', 'the server has confirmed the edit', (_request, forward) => forward()],
    ['saving', 'the request is in flight', () => new Promise(() => {})],
    ['savedLocally', 'the server fails', () => buildErrorResponse(500, 'internal_error')],
    ['rejected', 'the server refuses the create', () => buildErrorResponse(409, 'project_limit_reached')],
  ])('is %s when %s', async (expectedStatus, _condition, respond) => {
    const { server, result } = await renderSignedInHook(useFirstProjectStatus);
    server.on('POST /projects', respond);

    await act(async () => result.current.createProject({ name: 'Lobby A' }));

    expect(result.current.status).toBe(expectedStatus);
  });

  test('is savedLocally while offline', async () => {
    const { result } = await renderSignedInHook(useFirstProjectStatus);
    await setOffline(true);

    await act(async () => result.current.createProject({ name: 'Lobby A' }));

    expect(result.current.status).toBe('savedLocally');
  });
});

describe('useCatalog', () => {
  const cachedCatalog = buildCatalog({ revision: 7 });

  beforeEach(async () => {
    const { unmountAsync } = await renderSignedInHook(useCatalog, { catalog: cachedCatalog });
    await unmountAsync();
  });

  test('an offline start returns the cached catalog', async () => {
    await setOffline(true);

    const { result } = await renderSignedInHook(useCatalog);

    expect(result.current.catalog).toEqual(cachedCatalog);
  });

  test('keeps the cached catalog when its revision is current', async () => {
    const server = startFakeServer();
    server.on('GET /catalog', () => ({ status: 204 }));

    const { result } = await renderSignedInHook(useCatalog, { server });

    expect(server.findRequests('GET /catalog')).toMatchObject([{ query: { since: 7 } }]);
    expect(result.current).toMatchObject({ catalog: cachedCatalog, error: null });
  });

  test('replaces the cached catalog with a newer revision', async () => {
    const { result } = await renderSignedInHook(useCatalog, { catalog: buildCatalog({ revision: 8 }) });

    expect(result.current.catalog?.revision).toBe(8);
  });
});

describe('useCabinDesign', () => {
  const project = buildProject(ALL_SURFACES);

  function useEditableDesign() {
    return { ...useProjectActions(), design: useCabinDesign(useProjects().projects?.[0]) };
  }

  test('keeps its identity after a rename', async () => {
    const { result } = await renderSignedInHook(useEditableDesign, { projects: [project] });
    const { design } = result.current;

    await act(async () => result.current.editProject(project.id, { name: 'Tower B' }));

    expect(result.current.design).toBe(design);
  });

  test('resolves a newly selected option', async () => {
    const { result } = await renderSignedInHook(useEditableDesign, { projects: [project] });

    await act(async () => result.current.editProject(project.id, { floorOptionId: 'floor-2' }));

    expect(result.current.design?.floor?.name).toBe('Terrazzo');
  });
});
