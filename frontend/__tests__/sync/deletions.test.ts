import { onlineManager } from '@tanstack/react-query';
import { addHours } from 'date-fns/addHours';

import { buildProject } from '@/__tests__/support/factories';
import { buildErrorResponse, failWithNetworkError } from '@/__tests__/support/fakeApi';
import { launchWithProject } from '@/__tests__/support/syncApp';
import { flushPromises } from '@/__tests__/support/timers';

const project = buildProject({ name: 'Lobby A', ceilingUploadId: 'print-1' });

jest.useFakeTimers();

const formatTimeFromNow = (offsetMs: number) => new Date(Date.now() + offsetMs).toISOString();

test("another phone's later edit keeps a project that was deleted offline, with a message", async () => {
  const { server, app } = await launchWithProject(project);
  onlineManager.setOnline(false);
  app.deleteProject(project.id);
  await jest.advanceTimersByTimeAsync(1000);
  server.updateProject(project.id, { notes: 'Later', updatedAt: formatTimeFromNow(0) });

  onlineManager.setOnline(true);
  await flushPromises();

  expect(server.projectsById.has(project.id)).toBe(true);
  expect(app.getProjects()).toHaveLength(1);
  expect(app.getMessages()).toEqual([
    "“Lobby A” wasn't deleted, because it was changed later on another device.",
  ]);
});

test("a deletion under a fast clock does not override another phone's later edit", async () => {
  const { server, app } = await launchWithProject(project);
  const startTimeMs = Date.now();
  onlineManager.setOnline(false);
  jest.setSystemTime(addHours(startTimeMs, 6));
  app.deleteProject(project.id);
  jest.setSystemTime(startTimeMs + 1000);
  server.updateProject(project.id, { notes: 'Later', updatedAt: formatTimeFromNow(0) });

  onlineManager.setOnline(true);
  await flushPromises();

  expect(server.projectsById.has(project.id)).toBe(true);
});

test("an edit after another phone's deletion restores the whole project", async () => {
  const { server, app } = await launchWithProject(project);
  server.deleteProject(project.id, formatTimeFromNow(-1000));

  app.editProject(project.id, { notes: 'Later' });
  await flushPromises();

  expect(server.projectsById.get(project.id)).toMatchObject({ ceilingUploadId: 'print-1', notes: 'Later' });
});

test('a list that reports the deletion first does not discard the later edit', async () => {
  const { server, app } = await launchWithProject(project);
  server.deleteProject(project.id, formatTimeFromNow(-1000));
  server.once('PATCH /projects/:id', failWithNetworkError);
  app.editProject(project.id, { notes: 'Later' });
  await flushPromises();

  await app.refetchProjects();
  await jest.runAllTimersAsync();

  expect(server.projectsById.get(project.id)?.notes).toBe('Later');
});

test("another phone's later deletion drops all edits of the project with one message", async () => {
  const { server, app } = await launchWithProject(project);
  onlineManager.setOnline(false);
  app.editProject(project.id, { wallOptionId: 'wall-1' });
  app.editProject(project.id, { floorOptionId: 'floor-1' });
  await jest.advanceTimersByTimeAsync(1000);
  server.deleteProject(project.id, formatTimeFromNow(0));

  onlineManager.setOnline(true);
  await flushPromises();

  expect(app.getProjects()).toEqual([]);
  expect(app.getQueuedEdits()).toEqual([]);
  expect(app.getMessages()).toEqual([expect.stringMatching(/“Lobby A”.*deleted on another device/)]);
});

test('a refetch removes a project that another phone deleted, without a request or a message', async () => {
  const { server, app } = await launchWithProject(project);
  server.deleteProject(project.id);

  await app.refetchProjects();

  expect([app.getProjects(), app.getQueuedEdits(), app.getMessages()]).toEqual([[], [], []]);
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
  server.deleteProject(project.id);

  app.editProject(project.id, { wallOptionId: 'wall-1' });
  app.deleteProject(project.id);
  await flushPromises();

  expect(app.getQueuedEdits()).toEqual([]);
  expect(app.getMessages()).toEqual([]);
});

test('a deletion waits for the duplicate that shares its print', async () => {
  const { server, app } = await launchWithProject(project);
  server.once('POST /projects', failWithNetworkError);

  app.duplicateProject(project.id);
  app.deleteProject(project.id);
  await flushPromises();

  expect(server.findRequests('DELETE /projects/:id')).toEqual([]);
});
