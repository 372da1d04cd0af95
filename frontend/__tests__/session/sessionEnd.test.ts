import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { buildAuthSession, buildProject, buildUser } from '@/__tests__/support/factories';
import { API_URL, buildErrorResponse, failWithNetworkError } from '@/__tests__/support/fakeApi';
import { launchWithProject } from '@/__tests__/support/syncApp';
import { flushPromises } from '@/__tests__/support/timers';
import { createHttpClient } from '@/services/httpClient';
import { createSessionManager } from '@/session/sessionManager';

const STATUS_ROUTE = 'GET /accounts/:id/status';
const project = buildProject();

jest.useFakeTimers();

async function launchWithRevokedSession() {
  const { server, app } = await launchWithProject(project);
  server.on('(PATCH .+|POST /auth/refresh)', () => buildErrorResponse(401, 'unauthorized'));
  await app.services.fileCache.save('print-1', 'file:///print.jpg');

  async function editAndClose() {
    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();
    await app.close();
  }
  return { server, app, editAndClose };
}

describe('an account that another phone deleted', () => {
  test('ends the session with that reason and leaves no data', async () => {
    const { server, app, editAndClose } = await launchWithRevokedSession();
    server.on(STATUS_ROUTE, () => ({ data: { isDeleted: true } }));

    await editAndClose();

    expect(app.session.getEndReason()).toBe('accountDeletion');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await app.services.fileCache.listKeys()).toEqual([]);
  });

  test('is not reported as expired while its status is unknown', async () => {
    const { server, app, editAndClose } = await launchWithRevokedSession();
    server.on(STATUS_ROUTE, failWithNetworkError);

    await editAndClose();

    expect(app.session.store.getState().status).toBe('signedIn');
  });

  test("after this session expired loses its data at the number's next sign-in", async () => {
    const { server, app, editAndClose } = await launchWithRevokedSession();
    await editAndClose();
    server.on(STATUS_ROUTE, () => ({ data: { isDeleted: true } }));
    server.on('POST /auth/verify', () => ({ data: buildAuthSession({ user: buildUser({ id: 'new-id' }) }) }));

    await app.session.verifyCode(server.user.phone, '123456');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

test("another number's sign-in does not take over an expired account's data", async () => {
  const { server, app, editAndClose } = await launchWithRevokedSession();
  await editAndClose();
  const expectedKeys = await AsyncStorage.getAllKeys();
  const user = buildUser({ id: 'user-2', phone: '+12025550199' });
  server.on('POST /auth/verify', () => ({ data: buildAuthSession({ user }) }));

  await app.session.verifyCode(user.phone, '123456');

  expect(await AsyncStorage.getAllKeys()).toEqual(expectedKeys);
});

test("a sign-in fails, and moves no data, while the status of the number's previous account is unknown", async () => {
  const { server, app, editAndClose } = await launchWithRevokedSession();
  await editAndClose();
  const expectedKeys = await AsyncStorage.getAllKeys();
  const user = buildUser({ id: 'user-2', phone: server.user.phone });
  server.on('POST /auth/verify', () => ({ data: buildAuthSession({ user }) }));
  server.on(STATUS_ROUTE, () => buildErrorResponse(503, 'unavailable'));

  await expect(app.session.verifyCode(user.phone, '123456')).rejects.toThrow();

  expect(await AsyncStorage.getAllKeys()).toEqual(expectedKeys);
});

describe('a sign-out while offline', () => {
  async function signOutOffline() {
    const { server, app } = await launchWithProject(project);
    onlineManager.setOnline(false);
    await app.session.signOut();
    await flushPromises();
    onlineManager.setOnline(true);
    return { server, app };
  }

  test('revokes the session at the next start', async () => {
    const { server, app } = await signOutOffline();

    await createSessionManager(createHttpClient(API_URL), app.storage).restore();
    await flushPromises();

    expect(server.findRequests('POST /auth/logout')).toHaveLength(1);
    expect(await app.storage.revocations.read()).toBeNull();
  });

  test('forgets a token that the server has already revoked', async () => {
    const { server, app } = await signOutOffline();
    server.on('POST /auth/refresh', () => buildErrorResponse(401, 'unauthorized'));

    await app.session.revokeEndedSessions();

    expect(await app.storage.revocations.read()).toBeNull();
  });
});
