import { focusManager, onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { ALL_SURFACES, buildProject } from '@/__tests__/support/factories';
import { buildErrorResponse, failWithNetworkError } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { holdNextResponse } from '@/__tests__/support/heldRequests';
import { launchApp } from '@/__tests__/support/syncApp';
import { flushPromises } from '@/__tests__/support/timers';
import { computeRetryDelayMs } from '@/sync/retryPolicy';

const EDIT_ROUTE = 'PATCH /projects/:id';
const project = buildProject({ name: 'Lobby A' });

jest.useFakeTimers();

async function launchWithProject() {
  const server = startFakeServer({ projects: [project] });
  return { server, app: await launchApp(server) };
}

describe('delivery', () => {
  test('a project created, designed and finished offline arrives whole and Complete on reconnect', async () => {
    const { server, app } = await launchWithProject();
    onlineManager.setOnline(false);
    const projectId = app.createProject({ name: 'Tower B' });
    app.editProject(projectId, ALL_SURFACES);
    app.finishProject(projectId);

    onlineManager.setOnline(true);
    await flushPromises();

    expect(server.projectsById.get(projectId)).toMatchObject({ ...ALL_SURFACES, status: 'Complete' });
    expect(app.getQueuedEdits()).toEqual([]);
  });

  test('only one request is in flight', async () => {
    const { server, app } = await launchWithProject();
    holdNextResponse(server, EDIT_ROUTE);

    app.editProject(project.id, { name: 'Tower B' });
    app.editProject(project.id, { name: 'Tower C' });
    await flushPromises();

    expect(server.findRequests(EDIT_ROUTE)).toHaveLength(1);
  });

  test('an edit arrives exactly once when the app ends right after the tap', async () => {
    const { server, app } = await launchWithProject();
    onlineManager.setOnline(false);
    app.editProject(project.id, { floorOptionId: 'floor-1' });
    await app.close();
    onlineManager.setOnline(true);

    await (await launchApp(server)).close();
    await launchApp(server);

    expect(server.findRequests(EDIT_ROUTE)).toMatchObject([{ body: { floorOptionId: 'floor-1' } }]);
  });

  test('an edit repeats with its original timestamp when the app ends during the request', async () => {
    const { server, app } = await launchWithProject();
    holdNextResponse(server, EDIT_ROUTE);
    app.editProject(project.id, { floorOptionId: 'floor-1' });
    await jest.advanceTimersByTimeAsync(5000);
    await app.close();

    await launchApp(server);

    const [firstRequest, ...repeatedRequests] = server.findRequests(EDIT_ROUTE);
    expect(repeatedRequests).toMatchObject([{ body: firstRequest.body }]);
  });

  test('a create whose response is lost produces no duplicate', async () => {
    const { server, app } = await launchWithProject();
    server.once('POST /projects', (request, forward) => forward().then(() => failWithNetworkError(request)));

    app.createProject({ name: 'Tower B' });
    await jest.runAllTimersAsync();

    expect(server.findRequests('POST /projects')).toHaveLength(2);
    expect([...server.projectsById.values()]).toMatchObject([{ name: 'Lobby A' }, { name: 'Tower B' }]);
  });

  test('a return to the foreground retries without waiting for the timer', async () => {
    const { server, app } = await launchWithProject();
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
    const { server, app } = await launchWithProject();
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
    const { server, app } = await launchWithProject();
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
    const { server, app } = await launchWithProject();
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
    const { server, app } = await launchWithProject();
    server.once(EDIT_ROUTE, respond);

    app.editProject(project.id, { name: 'Tower B' });
    await jest.runAllTimersAsync();

    expect(server.projectsById.get(project.id)?.name).toBe('Tower B');
    expect(app.messages).toEqual([]);
  });

  test("a captive portal's 200 does not confirm a delete", async () => {
    const { server, app } = await launchWithProject();
    server.once('DELETE /projects/:id', () => ({ data: { captive: true } }));

    app.deleteProject(project.id);
    await jest.runAllTimersAsync();

    expect(server.projectsById.size).toBe(0);
  });

  test('a new edit does not shorten the wait after a 429', async () => {
    const { server, app } = await launchWithProject();
    server.once(EDIT_ROUTE, () => buildErrorResponse(429, 'rate_limited', { retryAfterSeconds: 90 }));
    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();

    app.editProject(project.id, { name: 'Tower C' });
    await jest.advanceTimersByTimeAsync(89_999);

    expect(server.findRequests(EDIT_ROUTE)).toHaveLength(1);
  });
});

describe('rejections', () => {
  test("the API's 403 drops one edit, reports it and continues", async () => {
    const { server, app } = await launchWithProject();
    server.once(EDIT_ROUTE, () => buildErrorResponse(403, 'forbidden'));

    app.editProject(project.id, { wallOptionId: 'wall-1' });
    app.editProject(project.id, { floorOptionId: 'floor-1' });
    await flushPromises();

    expect(app.getProject(project.id)).toMatchObject({ wallOptionId: null, floorOptionId: 'floor-1' });
    expect(app.getQueuedEdits()).toEqual([]);
    expect(app.messages).toEqual(["A change to “Lobby A” wasn't accepted and has been undone."]);
  });

  test('an error code from a newer server does not block the queue', async () => {
    const { server, app } = await launchWithProject();
    server.on(EDIT_ROUTE, () => buildErrorResponse(409, 'project_locked'));

    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();

    expect(app.getQueuedEdits()).toEqual([]);
  });

  test('a deletion on another phone drops all edits of the project with one message', async () => {
    const { server, app } = await launchWithProject();
    server.projectsById.clear();

    app.editProject(project.id, { wallOptionId: 'wall-1' });
    app.editProject(project.id, { floorOptionId: 'floor-1' });
    await flushPromises();

    expect(app.getProjects()).toEqual([]);
    expect(app.getQueuedEdits()).toEqual([]);
    expect(app.messages).toEqual([expect.stringMatching(/“Lobby A”.*deleted on another device/)]);
  });

  test('a repeated create of a project that another phone deleted removes it', async () => {
    const { server, app } = await launchWithProject();
    server.once('POST /projects', () => buildErrorResponse(404, 'not_found'));

    const projectId = app.createProject({ name: 'Tower B' });
    await flushPromises();

    expect(app.getProject(projectId)).toBeUndefined();
  });

  test('a project deleted on both phones produces no message', async () => {
    const { server, app } = await launchWithProject();
    server.projectsById.clear();

    app.editProject(project.id, { wallOptionId: 'wall-1' });
    app.deleteProject(project.id);
    await flushPromises();

    expect(app.getQueuedEdits()).toEqual([]);
    expect(app.messages).toEqual([]);
  });

  test('a rejected thumbnail produces no message', async () => {
    const { server, app } = await launchWithProject();
    server.once(EDIT_ROUTE, () => buildErrorResponse(422, 'validation_failed'));

    app.editProject(project.id, { thumbnailFileId: 'thumbnail-1' });
    await flushPromises();

    expect(app.getQueuedEdits()).toEqual([]);
    expect(app.messages).toEqual([]);
  });
});

describe('a rejected create', () => {
  async function launchWithRejectedCreate() {
    const { server, app } = await launchWithProject();
    server.once('POST /projects', () => buildErrorResponse(409, 'project_limit_reached'));
    const rejectedId = app.createProject({ name: 'Tower B' });
    app.editProject(rejectedId, { floorOptionId: 'floor-1' });
    await flushPromises();
    return { server, app, rejectedId };
  }

  test('stays on the phone with its edits, and reports the reason', async () => {
    const { app, rejectedId } = await launchWithRejectedCreate();

    expect(app.getProject(rejectedId)?.floorOptionId).toBe('floor-1');
    expect(app.messages).toEqual([expect.stringMatching(/“Tower B”.*project limit/)]);
  });

  test('blocks no other project', async () => {
    const { server, app } = await launchWithRejectedCreate();

    app.editProject(project.id, { name: 'Lobby C' });
    await flushPromises();

    expect([...server.projectsById.values()]).toMatchObject([{ name: 'Lobby C' }]);
  });

  test('is sent again after another project is deleted', async () => {
    const { server, app } = await launchWithRejectedCreate();

    app.deleteProject(project.id);
    await flushPromises();

    expect([...server.projectsById.values()]).toMatchObject([{ name: 'Tower B', floorOptionId: 'floor-1' }]);
  });

  test('leaves the queue when the user deletes the project', async () => {
    const { app, rejectedId } = await launchWithRejectedCreate();

    app.deleteProject(rejectedId);
    await flushPromises();

    expect(app.getQueuedEdits()).toEqual([]);
    expect(app.getProject(rejectedId)).toBeUndefined();
  });
});

describe('a duplicate whose print has been deleted', () => {
  async function launchWithDuplicate() {
    const { server, app } = await launchWithProject();
    const fieldErrors = { ceilingUploadId: ['Unknown print.'] };
    server.on('POST /projects', ({ body }, forward) =>
      body.ceilingUploadId ? buildErrorResponse(422, 'validation_failed', { fieldErrors }) : forward(),
    );
    const projectId = app.createProject({ name: 'Tower B', ceilingUploadId: 'deleted-upload' });
    await flushPromises();
    return { server, app, projectId };
  }

  test('asks for another ceiling', async () => {
    const { app } = await launchWithDuplicate();

    expect(app.messages).toEqual([expect.stringMatching(/print has been deleted. Choose a ceiling/)]);
  });

  test('is created once another ceiling is chosen', async () => {
    const { server, app, projectId } = await launchWithDuplicate();

    app.editProject(projectId, { ceilingOptionId: 'ceiling-1' });
    await flushPromises();

    expect(server.projectsById.get(projectId)?.ceilingOptionId).toBe('ceiling-1');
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
