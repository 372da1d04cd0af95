import { buildProject } from '@/__tests__/support/factories';
import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { launchWithProject } from '@/__tests__/support/syncApp';
import { flushPromises } from '@/__tests__/support/timers';

const EDIT_ROUTE = 'PATCH /projects/:id';
const project = buildProject({ name: 'Lobby A' });

jest.useFakeTimers();

describe('rejections', () => {
  test("the API's 403 drops one edit, reports it and continues", async () => {
    const { server, app } = await launchWithProject(project);
    server.once(EDIT_ROUTE, () => buildErrorResponse(403, 'forbidden'));

    app.editProject(project.id, { wallOptionId: 'wall-1' });
    app.editProject(project.id, { floorOptionId: 'floor-1' });
    await flushPromises();

    expect(app.getProject(project.id)).toMatchObject({ wallOptionId: null, floorOptionId: 'floor-1' });
    expect(app.getQueuedEdits()).toEqual([]);
    expect(app.getMessages()).toEqual(["A change to “Lobby A” wasn't accepted and has been undone."]);
  });

  test('an error code from a newer server does not block the queue', async () => {
    const { server, app } = await launchWithProject(project);
    server.on(EDIT_ROUTE, () => buildErrorResponse(409, 'project_locked'));

    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();

    expect(app.getQueuedEdits()).toEqual([]);
  });

  test('a create with a finish that the server lacks is saved without it', async () => {
    const { server, app } = await launchWithProject(project);
    const fieldErrors = { trimFinish: ['Copper is not a door finish.'] };
    server.once('POST /projects', () => buildErrorResponse(422, 'validation_failed', { fieldErrors }));

    const projectId = app.createProject({ name: 'Tower B', trimFinish: 'Copper' });
    await flushPromises();

    expect(server.projectsById.get(projectId)).toMatchObject({ name: 'Tower B', trimFinish: null });
  });

  test('a rejected thumbnail produces no message', async () => {
    const { server, app } = await launchWithProject(project);
    server.once(EDIT_ROUTE, () => buildErrorResponse(422, 'validation_failed'));

    app.editProject(project.id, { thumbnailFileId: 'thumbnail-1' });
    await flushPromises();

    expect(app.getQueuedEdits()).toEqual([]);
    expect(app.getMessages()).toEqual([]);
  });
});

describe('a rejected create', () => {
  async function launchWithRejectedCreate() {
    const { server, app } = await launchWithProject(project);
    server.once('POST /projects', () => buildErrorResponse(409, 'project_limit_reached'));
    const rejectedId = app.createProject({ name: 'Tower B' });
    app.editProject(rejectedId, { floorOptionId: 'floor-1' });
    await flushPromises();
    return { server, app, rejectedId };
  }

  test('stays on the phone with its edits, and reports the reason', async () => {
    const { app, rejectedId } = await launchWithRejectedCreate();

    expect(app.getProject(rejectedId)?.floorOptionId).toBe('floor-1');
    expect(app.getMessages()).toEqual([expect.stringMatching(/“Tower B”.*project limit/)]);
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
