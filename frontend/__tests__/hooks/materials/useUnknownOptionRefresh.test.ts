import { act } from '@testing-library/react-native';

import { buildProject } from '@/__tests__/support/factories';
import { buildMaterial } from '@/__tests__/support/materialRoutes';
import { renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useUnknownOptionRefresh } from '@/hooks/materials/useUnknownOptionRefresh';
import { useProjectsQuery } from '@/hooks/projects/useProjects';

function useRefreshedCatalog() {
  useUnknownOptionRefresh();
  return { catalog: useCatalog().catalog, refetchProjects: useProjectsQuery().refetch };
}

test("another phone's material is fetched when a project that uses it arrives", async () => {
  const { server, result } = await renderSignedInHook(useRefreshedCatalog);
  const material = buildMaterial();
  server.materialsById.set(material.id, material);
  server.createProject(buildProject({ rearWallOptionId: material.id }));

  await act(() => result.current.refetchProjects());

  expect(result.current.catalog.options).toContainEqual(material);
});

test('an option that stays unknown causes one refetch', async () => {
  const { server } = await renderSignedInHook(useRefreshedCatalog, {
    projects: [buildProject({ floorOptionId: 'unknown' })],
  });

  expect(server.findRequests('GET /materials')).toHaveLength(2);
});
