import { buildCatalog, buildDoorFinish } from './factories';
import { type ServerData, startFakeServer } from './fakeServer';

export const UPLOAD_COLOR = '#40444A';

/** A fake server that accepts staff's changes to the catalog. */
export function startStaffCatalogServer({ catalog = buildCatalog(), ...data }: ServerData = {}) {
  const server = startFakeServer({ catalog, ...data });
  server.on('POST /staff/catalog', () => ({ status: 201, data: {} }));
  server.on('PATCH /staff/catalog/:id', () => ({}));
  server.on('PUT /staff/catalog/:id/position', () => ({}));
  server.on('GET /staff/textures/:id/color', () => ({ data: { baseColor: UPLOAD_COLOR } }));
  server.on('POST /staff/door-finishes', ({ body }) => {
    const finish = buildDoorFinish(body);
    catalog.doorFinishes.push(finish);
    return { status: 201, data: finish };
  });
  server.on('PATCH /staff/door-finishes/:id', () => ({}));
  server.on('GET /staff/templates', () => ({ data: { items: catalog.templates } }));
  server.on('POST /staff/templates', () => ({ status: 201, data: {} }));
  server.on('PATCH /staff/templates/:id', () => ({}));

  return { ...server, listBodies: (route: string) => server.findRequests(route).map(({ body }) => body) };
}
