import { onlineManager } from '@tanstack/react-query';
import times from 'lodash/times';

import { buildAuthSession, buildUser } from '@/__tests__/support/factories';
import { API_URL, buildErrorResponse, failWithNetworkError } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { holdNextResponse } from '@/__tests__/support/heldRequests';
import { createMemoryStorage } from '@/__tests__/support/memoryAdapters';
import { flushPromises } from '@/__tests__/support/timers';
import { createApiClient } from '@/services/apiClient';
import { createHttpClient } from '@/services/httpClient';
import { createSessionManager } from '@/session/sessionManager';

jest.useFakeTimers();

async function restoreWithExpiredAccessToken() {
  const server = startFakeServer();
  server.on('GET /projects', ({ config }, forward) =>
    config.headers.Authorization === 'Bearer expired' ? buildErrorResponse(401, 'unauthorized') : forward(),
  );
  const storage = createMemoryStorage();
  await storage.session.write(JSON.stringify(buildAuthSession({ accessToken: 'expired' })));
  const manager = createSessionManager(createHttpClient(API_URL), storage);
  await manager.restore();
  const apiClient = createApiClient(API_URL, manager.createTokenSource(server.user.id));
  return { server, storage, manager, apiClient };
}

describe('refresh', () => {
  test('ten simultaneous 401 responses cause one refresh', async () => {
    const { server, apiClient } = await restoreWithExpiredAccessToken();

    const responses = await Promise.all(times(10, () => apiClient.get('/projects')));

    expect(responses).toMatchObject(times(10, () => ({ status: 200 })));
    expect(server.findRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('a 401 that arrives after the refresh causes no second refresh', async () => {
    const { server, apiClient } = await restoreWithExpiredAccessToken();
    const releaseResponse = holdNextResponse(server, 'GET /projects');
    const slowRequest = apiClient.get('/projects');
    await apiClient.get('/projects');

    releaseResponse();
    await slowRequest;

    expect(server.findRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('a request is repeated only once', async () => {
    const { server, apiClient } = await restoreWithExpiredAccessToken();
    server.on('GET /projects', () => buildErrorResponse(401, 'unauthorized'));

    await expect(apiClient.get('/projects')).rejects.toThrow('401');

    expect(server.findRequests('GET /projects')).toHaveLength(2);
  });

  test('the rotated tokens are stored', async () => {
    const { server, storage, apiClient } = await restoreWithExpiredAccessToken();
    const rotatedSession = buildAuthSession();
    server.on('POST /auth/refresh', () => ({ data: rotatedSession }));

    await apiClient.get('/projects');

    expect(JSON.parse(await storage.session.read())).toEqual(rotatedSession);
  });

  test.each([
    ['a lost response', failWithNetworkError],
    ["the API's 503", () => buildErrorResponse(503, 'database_unavailable')],
    ["a proxy's 401", () => ({ status: 401, data: 'Unauthorized' })],
    ["a captive portal's 200", () => ({ data: { captive: true } })],
  ])('%s does not end the session', async (_name, respond) => {
    const { server, apiClient } = await restoreWithExpiredAccessToken();
    server.once('POST /auth/refresh', respond);
    await expect(apiClient.get('/projects')).rejects.toThrow();

    const response = await apiClient.get('/projects');

    expect(response.status).toBe(200);
  });

  test('a response that arrives after sign-out does not sign the user in again', async () => {
    const { server, manager } = await restoreWithExpiredAccessToken();
    const releaseResponse = holdNextResponse(server, 'POST /auth/refresh');
    void manager.createTokenSource(server.user.id).refreshSession();
    await manager.signOut();

    releaseResponse();
    await flushPromises();

    expect(manager.store.getState()).toEqual({ status: 'signedOut', endReason: 'signOut' });
  });
});

test("one user's client sends nothing after another user has signed in", async () => {
  const { server, manager, apiClient } = await restoreWithExpiredAccessToken();
  server.on('POST /auth/verify', () => ({ data: buildAuthSession({ user: buildUser({ id: 'user-2' }) }) }));
  await manager.verifyCode('+12025550199', '123456');

  await expect(apiClient.get('/projects')).rejects.toThrow('the session has ended');

  expect(server.findRequests('GET /projects')).toEqual([]);
});

test('a JSON request and its repeat time out after 15 s', async () => {
  const { server, apiClient } = await restoreWithExpiredAccessToken();

  await apiClient.get('/projects');

  expect(server.findRequests('GET /projects').map(({ config }) => config.timeout)).toEqual([15_000, 15_000]);
});

test('signing out works offline', async () => {
  const { storage, manager } = await restoreWithExpiredAccessToken();
  onlineManager.setOnline(false);

  await manager.signOut();

  expect(await storage.session.read()).toBeNull();
});

test('a token storage that throws on read leads to sign-in', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage.session, 'read').mockRejectedValue(new Error('Could not decrypt'));
  const manager = createSessionManager(createHttpClient(API_URL), storage);

  await manager.restore();

  expect(manager.store.getState()).toEqual({ status: 'signedOut' });
});

describe('user refresh', () => {
  test("stores another phone's display name", async () => {
    const { server, storage, manager, apiClient } = await restoreWithExpiredAccessToken();
    server.on('GET /me', () => ({ data: buildUser({ displayName: 'Studio North' }) }));

    await manager.refreshUser(apiClient);

    expect(manager.store.getState()).toMatchObject({ user: { displayName: 'Studio North' } });
    expect(await storage.session.read()).toContain('Studio North');
  });

  test('does not undo a name that was saved during its request', async () => {
    const { server, manager, apiClient } = await restoreWithExpiredAccessToken();
    const releaseResponse = holdNextResponse(server, 'GET /me');
    const refresh = manager.refreshUser(apiClient);
    await manager.updateUser(buildUser({ displayName: 'Newer' }));

    releaseResponse();
    await refresh;

    expect(manager.store.getState()).toMatchObject({ user: { displayName: 'Newer' } });
  });
});
