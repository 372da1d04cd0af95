import '@/__tests__/support/nativeFormData';

import { ALL_SURFACES, buildProject, buildUser } from '@/__tests__/support/factories';
import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { type FakeServer, startFakeServer } from '@/__tests__/support/fakeServer';
import { launchApp, launchWithProject } from '@/__tests__/support/syncApp';
import { flushPromises } from '@/__tests__/support/timers';

const project = buildProject({ name: 'Lobby A' });

jest.useFakeTimers();

describe('after a backup is restored', () => {
  async function launchWithBackup() {
    const { server, app } = await launchWithProject(project);
    return { server, app, restoreBackup: server.createBackup() };
  }

  test('a newer project is sent again as it was', async () => {
    const { server, app, restoreBackup } = await launchWithBackup();
    const projectId = app.createProject({ name: 'Tower B', ...ALL_SURFACES });
    app.finishProject(projectId);
    await jest.advanceTimersByTimeAsync(1000);
    const expectedProject = server.projectsById.get(projectId);

    restoreBackup();
    await app.refetchProjects();
    await flushPromises();

    expect(server.projectsById.get(projectId)).toEqual({ ...expectedProject, status: 'Complete' });
  });

  test('the response to a new edit reveals a lost one, which is sent again', async () => {
    const { server, app, restoreBackup } = await launchWithBackup();
    app.editProject(project.id, { floorOptionId: 'floor-1' });
    await flushPromises();

    restoreBackup();
    app.editProject(project.id, { notes: 'Later' });
    await flushPromises();

    expect(server.projectsById.get(project.id)).toMatchObject({ floorOptionId: 'floor-1', notes: 'Later' });
  });

  test.each([
    ['the session', buildUser()],
    ['the account', buildUser({ id: 'new-id' })],
  ])('that lacks %s, the next sign-in sends the projects and keeps the prints', async (_name, user) => {
    const { server, app } = await launchWithProject(project);
    await app.services.fileCache.save('print-1', 'file:///print.jpg');
    server.on('(GET /projects|POST /auth/refresh)', () => buildErrorResponse(401, 'unauthorized'));
    await app.refetchProjects();
    await app.close();
    server.on('POST /auth/verify', async (_request, forward) => ({
      data: { ...(await forward()).data, user },
    }));

    await app.session.verifyCode(user.phone, '123456');
    const restoredServer = startFakeServer({ user });
    const nextApp = await launchApp(restoredServer, { storage: app.storage });

    expect([...restoredServer.projectsById.keys()]).toEqual([project.id]);
    expect(await nextApp.services.fileCache.listKeys()).toEqual(['print-1']);
  });
});

test('an edit that stays not found after its project is recreated is retried with a delay', async () => {
  const { server, app } = await launchWithProject(project);
  server.on('PATCH /projects/:id', () => buildErrorResponse(404, 'not_found'));

  app.editProject(project.id, { name: 'Tower B' });
  await flushPromises();

  expect(server.findRequests('PATCH /projects/:id')).toHaveLength(2);
  expect(app.getProject(project.id)?.name).toBe('Tower B');
});

describe('a duplicate whose print the server has deleted', () => {
  function refusePrintUntilUploaded(server: FakeServer) {
    const fieldErrors = { ceilingUploadId: ['Unknown print.'] };
    server.on('POST /projects', ({ body }, forward) => {
      const uploadedIds = server.findRequests('POST /files').flatMap((upload) => upload.body.getAll('id'));
      return body.ceilingUploadId && !uploadedIds.includes(body.ceilingUploadId)
        ? buildErrorResponse(422, 'validation_failed', { fieldErrors })
        : forward();
    });
  }

  async function launchWithDeletedPrint() {
    const environment = await launchWithProject({ ...project, ceilingUploadId: 'print-1', notes: 'Oak' });
    refusePrintUntilUploaded(environment.server);
    return environment;
  }

  test("is created with the phone's copy of the print", async () => {
    const { server, app } = await launchWithDeletedPrint();
    await app.services.fileCache.save('print-1', 'file:///print.jpg');

    const copyId = app.duplicateProject(project.id);
    await flushPromises();

    expect(server.projectsById.get(copyId)?.ceilingUploadId).toBe('print-1');
    expect(app.getMessages()).toEqual([]);
  });

  test('is created without a print that the phone lacks too, with a message', async () => {
    const { server, app } = await launchWithDeletedPrint();

    const copyId = app.duplicateProject(project.id);
    await flushPromises();

    expect(server.projectsById.get(copyId)).toMatchObject({ ceilingUploadId: null, notes: 'Oak' });
    expect(app.getMessages()).toEqual([expect.stringMatching(/no longer available/)]);
  });

  test('stays queued during a media outage, and blocks no other project', async () => {
    const { server, app } = await launchWithDeletedPrint();
    await app.services.fileCache.save('print-1', 'file:///print.jpg');
    server.on('POST /files', () => buildErrorResponse(503, 'storage_unavailable'));

    const copyId = app.duplicateProject(project.id);
    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();

    expect(server.projectsById.get(project.id)?.name).toBe('Tower B');
    expect(app.getQueuedEdits()).toMatchObject([{ projectId: copyId }]);
  });
});
