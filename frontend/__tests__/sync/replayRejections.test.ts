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
    expect(app.messages).toEqual(["A change to “Lobby A” wasn't accepted and has been undone."]);
  });

  test('an error code from a newer server does not block the queue', async () => {
    const { server, app } = await launchWithProject(project);
    server.on(EDIT_ROUTE, () => buildErrorResponse(409, 'project_locked'));

    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();

    expect(app.getQueuedEdits()).toEqual([]);
  });

  test('a deletion on another phone drops all edits of the project with one message', async () => {
    const { server, app } = await launchWithProject(project);
    server.projectsById.clear();

    app.editProject(project.id, { wallOptionId: 'wall-1' });
    app.editProject(project.id, { floorOptionId: 'floor-1' });
    await flushPromises();

    expect(app.getProjects()).toEqual([]);
    expect(app.getQueuedEdits()).toEqual([]);
    expect(app.messages).toEqual([expect.stringMatching(/“Lobby A”.*deleted on another device/)]);
  });

  test('a repeated create of a project that another phone deleted removes it', async () => {
    const { server, app } = await launchWithProject(project);
    server.once('POST /projects', () => buildErrorResponse(404, 'not_found'));

    const projectId = app.createProject({ name: 'Tower B' });
    await flushPromises();

    expect(app.getProject(projectId)).toBeUndefined();
  });

  test('a project deleted on both phones produces no message', async () => {
    const { server, app } = await launchWithProject(project);
    server.projectsById.clear();

    app.editProject(project.id, { wallOptionId: 'wall-1' });
    app.deleteProject(project.id);
    await flushPromises();

    expect(app.getQueuedEdits()).toEqual([]);
    expect(app.messages).toEqual([]);
  });

  test('a rejected thumbnail produces no message', async () => {
    const { server, app } = await launchWithProject(project);
    server.once(EDIT_ROUTE, () => buildErrorResponse(422, 'validation_failed'));

    app.editProject(project.id, { thumbnailFileId: 'thumbnail-1' });
    await flushPromises();

    expect(app.getQueuedEdits()).toEqual([]);
    expect(app.messages).toEqual([]);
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
    const { server, app } = await launchWithProject(project);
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
