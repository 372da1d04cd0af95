import type { CatalogOption } from '@/types/api';

import { buildCatalogOption } from './factories';
import type { installFakeApi } from './fakeApi';

export function buildMaterial(overrides: Partial<CatalogOption> = {}) {
  const values = { id: 'own-1', ownerId: 'user-1', name: 'Lobby marble', code: '', category: 'Own samples' };
  return buildCatalogOption({ ...values, surface: 'wall', massKgPerM2: null, ...overrides });
}

/** Adds the routes of textures and own materials, and returns the stored materials by id. */
export function addMaterialRoutes(
  api: ReturnType<typeof installFakeApi>,
  ownerId: string,
  materials: CatalogOption[],
) {
  const materialsById = new Map(materials.map((material) => [material.id, material]));

  function saveMaterial(id: string, values: Partial<CatalogOption>) {
    const material = buildMaterial({ ownerId, ...materialsById.get(id), ...values });
    materialsById.set(id, { ...material, textureFileId: material.textureFileId ?? 'plain-color' });
    return materialsById.get(id);
  }

  api.on('POST /textures', ({ body }) => ({
    status: 201,
    data: {
      textureFileId: `prepared-${api.findRequests('POST /textures').length}`,
      textureWidthMm: body.sampleWidthMm,
      baseColor: '#2D4E61',
      sampleHeightMm: body.sampleHeightMm ?? body.sampleWidthMm / 2,
    },
  }));
  api.on('GET /materials', () => ({ data: { items: [...materialsById.values()] } }));
  api.on('POST /materials', ({ body }) =>
    materialsById.has(body.id)
      ? { data: materialsById.get(body.id) }
      : { status: 201, data: saveMaterial(body.id, body) },
  );
  api.on('PATCH /materials/:id', ({ params, body }) => ({ data: saveMaterial(params.id, body) }));
  api.on('DELETE /materials/:id', ({ params }) => {
    saveMaterial(params.id, { active: false });
    return {};
  });

  return materialsById;
}
