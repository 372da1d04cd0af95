import { buildCatalog } from '@/__tests__/support/factories';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { setOffline } from '@/__tests__/support/network';
import { renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { useCatalog } from '@/hooks/useCatalog';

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
