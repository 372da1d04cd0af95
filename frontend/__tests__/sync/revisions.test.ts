import '@/__tests__/support/nativeFormData';

import { buildCatalog, buildProject, buildUser } from '@/__tests__/support/factories';
import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { buildMaterial } from '@/__tests__/support/materialRoutes';
import { buildRevision, buildRevisionContent } from '@/__tests__/support/revisionFactories';
import { startRevisionServer } from '@/__tests__/support/revisionServer';
import { launchApp } from '@/__tests__/support/syncApp';
import { flushPromises } from '@/__tests__/support/timers';

const CREATE_ROUTE = 'POST /projects/:id/revisions';
const project = buildProject({ id: 'project-1', name: 'Lobby A' });

jest.useFakeTimers();

async function launchWithRevisions(letters: string[] = []) {
  const server = startRevisionServer([], { projects: [project] });
  const app = await launchApp(server);
  letters.forEach((letter) => app.addRevision(buildRevision({ letter })));
  await flushPromises();
  return { server, app };
}

test("a revision's missing print, logo and material images are uploaded", async () => {
  const { server, app } = await launchWithRevisions();
  const fileIds = ['print-1', 'logo-1', 'own-1-texture', 'own-1-thumbnail'];
  await Promise.all(fileIds.map((id) => app.services.fileCache.save(id, 'file:///image.jpg')));
  server.on('HEAD /files/:id', () => ({ status: 404 }));
  const content = buildRevisionContent(
    { ceilingOptionId: null, ceilingUploadId: 'print-1', wallOptionId: 'own-1' },
    { catalog: buildCatalog({ options: [buildMaterial()] }), user: buildUser({ logoFileId: 'logo-1' }) },
  );

  app.addRevision(buildRevision({ content }));
  await flushPromises();

  expect(server.findRequests('POST /files').flatMap(({ body }) => body.getAll('id'))).toEqual(fileIds);
});

test("a finish from the first release's cache is sent without its empty id", async () => {
  const { server, app } = await launchWithRevisions();
  const revision = buildRevision();
  revision.content.doorFinishes[0].id = '';

  app.addRevision(revision);
  await flushPromises();

  expect(server.revisions[0].content.doorFinishes[0]).not.toHaveProperty('id');
});

describe('a rejected revision', () => {
  const rejectedRevision = buildRevision();

  async function launchWithRejectedRevision() {
    const { server, app } = await launchWithRevisions();
    server.once(CREATE_ROUTE, () => buildErrorResponse(409, 'storage_quota_exceeded'));
    app.addRevision(rejectedRevision);
    await flushPromises();
    return { server, app };
  }

  test('is reported with the reason', async () => {
    const { app } = await launchWithRejectedRevision();

    expect(app.getMessages()).toEqual([expect.stringMatching(/revision A of “Lobby A”.*storage is full/)]);
  });

  test('is sent again after a restart', async () => {
    const { server, app } = await launchWithRejectedRevision();
    await app.close();

    await launchApp(server);

    expect(server.revisions).toEqual([rejectedRevision]);
  });

  test('blocks no later edit of its project', async () => {
    const { server, app } = await launchWithRejectedRevision();

    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();

    expect(server.projectsById.get(project.id).name).toBe('Tower B');
  });

  test("fails a request that waits for it with the server's error", async () => {
    const { app } = await launchWithRejectedRevision();

    await expect(app.services.sync.waitForRevision(rejectedRevision.id)).rejects.toThrow('Status 409');
  });
});

describe('after a backup is restored', () => {
  test('the next start sends every lost revision once', async () => {
    const { server, app } = await launchWithRevisions(['A', 'B', 'C']);
    await app.close();
    const restoredServer = startRevisionServer(server.revisions.slice(0, 1), {
      projects: [{ ...project, revisionCount: 1 }],
    });

    await launchApp(restoredServer, { storage: app.storage });

    expect(restoredServer.revisions).toEqual(server.revisions);
    expect(restoredServer.findRequests(CREATE_ROUTE)).toHaveLength(2);
  });

  test('a lost project is created again with its revisions', async () => {
    const { server, app } = await launchWithRevisions(['A', 'B']);
    const lostRevisions = server.revisions.splice(0);
    server.projectsById.clear();

    await app.refetchProjects();
    await flushPromises();

    expect(server.revisions).toEqual(lostRevisions);
  });
});

describe('the archive', () => {
  test('removes the revisions of a project that another phone has deleted', async () => {
    const { server, app } = await launchWithRevisions(['A']);
    server.deleteProject(project.id);

    await app.refetchProjects();
    await flushPromises();

    expect(await app.services.sync.revisionArchive.find(server.revisions[0].id)).toBeUndefined();
  });

  test('is removed at sign-out', async () => {
    const { server, app } = await launchWithRevisions(['A']);

    await app.session.signOut();
    await app.close();

    expect(await app.storage.openTextStore(server.user.id).listKeys()).toEqual([]);
  });
});
