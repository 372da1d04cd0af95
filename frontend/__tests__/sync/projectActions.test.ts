import { onlineManager } from '@tanstack/react-query';

import { ALL_SURFACES, buildProject } from '@/__tests__/support/factories';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { launchApp } from '@/__tests__/support/syncApp';

const olderProject = buildProject({ name: 'Older', updatedAt: '2026-03-02T10:00:00.123456+00:00' });
const newerProject = buildProject({
  ...ALL_SURFACES,
  name: 'Newer',
  status: 'Complete',
  thumbnailFileId: 'thumbnail-1',
  updatedAt: '2026-03-03T10:00:00+00:00',
});

jest.useFakeTimers();

async function launchOffline() {
  const app = await launchApp(startFakeServer({ projects: [olderProject, newerProject] }));
  onlineManager.setOnline(false);
  return app;
}

test('a rename moves the project to the top at once', async () => {
  const app = await launchOffline();

  app.editProject(olderProject.id, { name: 'Renamed' });

  expect(app.getProjects()).toMatchObject([{ name: 'Renamed' }, { name: 'Newer' }]);
});

test('a step change does not reorder the list', async () => {
  const app = await launchOffline();

  app.editProject(olderProject.id, { currentStep: 2 });

  expect(app.getProjects()).toMatchObject([{ name: 'Newer' }, { name: 'Older', currentStep: 2 }]);
});

test('an unchanged value queues nothing', async () => {
  const app = await launchOffline();

  app.editProject(newerProject.id, { floorOptionId: newerProject.floorOptionId });

  expect(app.getQueuedEdits()).toEqual([]);
});

test('finishing a project without all surfaces queues nothing', async () => {
  const app = await launchOffline();

  app.finishProject(olderProject.id);

  expect(app.getQueuedEdits()).toEqual([]);
});

test('an edit of a missing project queues nothing', async () => {
  const app = await launchOffline();

  app.editProject('deleted-project', { name: 'Renamed' });

  expect(app.getQueuedEdits()).toEqual([]);
});

test('a duplicate is a Draft with the displayed values', async () => {
  const app = await launchOffline();
  app.editProject(newerProject.id, { notes: 'Queued note' });

  const copyId = app.duplicateProject(newerProject.id);

  expect(app.getProject(copyId)).toMatchObject({
    ...ALL_SURFACES,
    name: 'Newer copy',
    notes: 'Queued note',
    status: 'Draft',
    thumbnailFileId: null,
  });
});

test('an edit preserves the identity of another project with queued edits', async () => {
  const app = await launchOffline();
  app.editProject(olderProject.id, { name: 'Renamed' });
  const displayedProject = app.getProject(olderProject.id);

  app.editProject(newerProject.id, { lightsOn: false });

  expect(app.getProject(olderProject.id)).toBe(displayedProject);
});

test('a refetch preserves the identity of a project that moved in the list', async () => {
  const server = startFakeServer({ projects: [newerProject, olderProject] });
  const app = await launchApp(server);
  const displayedProject = app.getProject(olderProject.id);
  server.deleteProject(newerProject.id);

  await app.refetchProjects();

  expect(app.getProjects()?.[0]).toBe(displayedProject);
});
