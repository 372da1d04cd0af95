import { focusManager, onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { ALL_SURFACES, buildProject } from '@/__tests__/support/factories';
import { buildErrorResponse, failWithNetworkError } from '@/__tests__/support/fakeApi';
import { holdNextResponse } from '@/__tests__/support/heldRequests';
import { launchApp, launchWithProject } from '@/__tests__/support/syncApp';
import { flushPromises } from '@/__tests__/support/timers';
import { computeRetryDelayMs } from '@/sync/retryPolicy';

const EDIT_ROUTE = 'PATCH /projects/:id';
const project = buildProject({ name: 'Lobby A' });

jest.useFakeTimers();

describe('delivery', () => {
  test('a project created, designed and finished offline arrives whole and Complete on reconnect', async () => {
    const { server, app } = await launchWithProject(project);
    onlineManager.setOnline(false);
    const projectId = app.createProject({ name: 'Tower B' });
    app.editProject(projectId, ALL_SURFACES);
    app.finishProject(projectId);

    onlineManager.setOnline(true);
    await flushPromises();

    expect(server.projectsById.get(projectId)).toMatchObject({ ...ALL_SURFACES, status: 'Complete' });
    expect(app.getQueuedEdits()).toEqual([]);
  });

  test('replay continues after a listener has thrown', async () => {
    const { server, app } = await launchWithProject(project);
    const unsubscribe = app.services.sync.replay.store.subscribe(() => {
      throw new Error('Listener failed.');
    });
    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();
    unsubscribe();

    app.editProject(project.id, { name: 'Tower C' });
    await flushPromises();

    expect(server.projectsById.get(project.id)?.name).toBe('Tower C');
  });

  test('only one request is in flight', async () => {
    const { server, app } = await launchWithProject(project);
    holdNextResponse(server, EDIT_ROUTE);

    app.editProject(project.id, { name: 'Tower B' });
    app.editProject(project.id, { name: 'Tower C' });
    await flushPromises();

    expect(server.findRequests(EDIT_ROUTE)).toHaveLength(1);
  });

  test('an edit arrives exactly once when the app ends right after the tap', async () => {
    const { server, app } = await launchWithProject(project);
    onlineManager.setOnline(false);
    app.editProject(project.id, { floorOptionId: 'floor-1' });
    await app.close();
    onlineManager.setOnline(true);

    await (await launchApp(server)).close();
    await launchApp(server);

    expect(server.findRequests(EDIT_ROUTE)).toMatchObject([{ body: { floorOptionId: 'floor-1' } }]);
  });

  test('an edit repeats with its original timestamp when the app ends during the request', async () => {
    const { server, app } = await launchWithProject(project);
    holdNextResponse(server, EDIT_ROUTE);
    app.editProject(project.id, { floorOptionId: 'floor-1' });
    await jest.advanceTimersByTimeAsync(5000);
    await app.close();

    await launchApp(server);

    const [firstRequest, ...repeatedRequests] = server.findRequests(EDIT_ROUTE);
    expect(repeatedRequests).toMatchObject([{ body: firstRequest.body }]);
  });

  test('a create whose response is lost produces no duplicate', async () => {
    const { server, app } = await launchWithProject(project);
    server.once('POST /projects', (request, forward) => forward().then(() => failWithNetworkError(request)));

    app.createProject({ name: 'Tower B' });
    await jest.runAllTimersAsync();

    expect(server.findRequests('POST /projects')).toHaveLength(2);
    expect([...server.projectsById.values()]).toMatchObject([{ name: 'Lobby A' }, { name: 'Tower B' }]);
  });

  test('a return to the foreground retries without waiting for the timer', async () => {
    const { server, app } = await launchWithProject(project);
    server.once(EDIT_ROUTE, failWithNetworkError);
    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();

    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await flushPromises();

    expect(server.projectsById.get(project.id)?.name).toBe('Tower B');
  });
});

describe('refetch', () => {
  test('a slow refetch does not restore the value before a confirmed edit', async () => {
    const { server, app } = await launchWithProject(project);
    const releaseList = holdNextResponse(server, 'GET /projects');
    void app.refetchProjects();
    await flushPromises();
    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();

    releaseList();
    await flushPromises();

    expect(app.getProject(project.id)?.name).toBe('Tower B');
  });

  test('a slow refetch does not restore a deleted project', async () => {
    const { server, app } = await launchWithProject(project);
    const releaseList = holdNextResponse(server, 'GET /projects');
    void app.refetchProjects();
    await flushPromises();
    app.deleteProject(project.id);
    await flushPromises();

    releaseList();
    await flushPromises();

    expect(app.getProjects()).toEqual([]);
  });

  test("a refetch shows another phone's change beneath a queued edit", async () => {
    const { server, app } = await launchWithProject(project);
    server.on(EDIT_ROUTE, failWithNetworkError);
    app.editProject(project.id, { name: 'Tower B' });
    server.projectsById.set(project.id, { ...project, floorOptionId: 'floor-2' });

    await app.refetchProjects();

    expect(app.getProject(project.id)).toMatchObject({ name: 'Tower B', floorOptionId: 'floor-2' });
  });
});

describe('transient failures', () => {
  test.each([
    ['a timeout', () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED))],
    ["the API's 500", () => buildErrorResponse(500, 'internal_error')],
    ["the API's 408", () => buildErrorResponse(408, 'bad_request')],
    ["the API's 404 for an unknown route", () => buildErrorResponse(404, 'bad_request')],
    ["a proxy's 403", () => ({ status: 403, data: '<h1>Blocked</h1>' })],
    ["a proxy's 404", () => ({ status: 404, data: 'Not Found' })],
    ["a proxy's JSON error", () => ({ status: 403, data: { code: 'POLICY_DENIED', message: 'Denied' } })],
    ["a captive portal's page", () => ({ status: 200, data: '<h1>Hotel Wi-Fi</h1>' })],
    ["a captive portal's JSON", () => ({ status: 200, data: { captive: true } })],
  ])('%s keeps the edit until a retry succeeds', async (_name, respond) => {
    const { server, app } = await launchWithProject(project);
    server.once(EDIT_ROUTE, respond);

    app.editProject(project.id, { name: 'Tower B' });
    await jest.runAllTimersAsync();

    expect(server.projectsById.get(project.id)?.name).toBe('Tower B');
    expect(app.getMessages()).toEqual([]);
  });

  test("a captive portal's 200 does not confirm a delete", async () => {
    const { server, app } = await launchWithProject(project);
    server.once('DELETE /projects/:id', () => ({ data: { captive: true } }));

    app.deleteProject(project.id);
    await jest.runAllTimersAsync();

    expect(server.projectsById.size).toBe(0);
  });

  test('a new edit does not shorten the wait after a 429', async () => {
    const { server, app } = await launchWithProject(project);
    server.once(EDIT_ROUTE, () => buildErrorResponse(429, 'rate_limited', { retryAfterSeconds: 90 }));
    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();

    app.editProject(project.id, { name: 'Tower C' });
    await jest.advanceTimersByTimeAsync(89_999);

    expect(server.findRequests(EDIT_ROUTE)).toHaveLength(1);
  });
});

describe('backoff', () => {
  test.each([
    [1, 1000, 2000],
    [3, 4000, 8000],
    [6, 30_000, 60_000],
    [5000, 30_000, 60_000],
  ])('failure %i waits from %i to %i ms', (failureCount, minDelayMs, maxDelayMs) => {
    const delayMs = computeRetryDelayMs(new Error('Network Error'), failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(minDelayMs);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  });
});
