import '@/__tests__/support/nativeFormData';

import { buildProject } from '@/__tests__/support/factories';
import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { buildMaterial } from '@/__tests__/support/materialRoutes';
import { launchApp } from '@/__tests__/support/syncApp';
import { flushPromises } from '@/__tests__/support/timers';
import { createCatalogQuery } from '@/queries/catalogQuery';

const material = buildMaterial({ code: 'Quarry 7' });
const project = buildProject({ wallOptionId: material.id });

jest.useFakeTimers();

async function launchWithLostMaterial(lostMaterial = material) {
  const server = startFakeServer({ projects: [project], materials: [lostMaterial] });
  const app = await launchApp(server);
  const fetchCatalog = () =>
    app.services.queryClient.fetchQuery({ ...createCatalogQuery(app.services), staleTime: 0 });
  await fetchCatalog();
  await app.services.fileCache.save(lostMaterial.textureFileId, 'file:///texture.jpg');
  server.materialsById.clear();
  return { server, app, fetchCatalog };
}

test('a catalog fetch sends a lost material again with its texture', async () => {
  const { server, fetchCatalog } = await launchWithLostMaterial();

  await fetchCatalog();

  expect(server.findRequests('POST /files').flatMap(({ body }) => body.getAll('id'))).toEqual([
    material.textureFileId,
  ]);
  expect(server.materialsById.get(material.id)).toEqual(material);
});

test('a lost plain color is sent without a texture', async () => {
  const { server, fetchCatalog } = await launchWithLostMaterial({ ...material, isPlainColor: true });

  await fetchCatalog();

  expect(server.findRequests('POST /materials')).toMatchObject([
    { body: { textureFileId: null, baseColor: material.baseColor } },
  ]);
});

test('a lost material that cannot be sent stays in the catalog', async () => {
  const { server, fetchCatalog } = await launchWithLostMaterial();
  server.on('POST /materials', () => buildErrorResponse(429, 'rate_limited'));

  const catalog = await fetchCatalog();

  expect(catalog.options).toContainEqual(material);
});

test('a lost project keeps its lost material, even before the catalog is fetched', async () => {
  const { server, app } = await launchWithLostMaterial();
  server.projectsById.clear();
  const refusal = buildErrorResponse(422, 'validation_failed', {
    fieldErrors: { wallOptionId: ['Unknown.'] },
  });
  server.on('POST /projects', ({ body }, forward) =>
    body.wallOptionId && !server.materialsById.has(body.wallOptionId) ? refusal : forward(),
  );

  await app.refetchProjects();
  await flushPromises();

  expect(server.projectsById.get(project.id).wallOptionId).toBe(material.id);
});
