import { onlineManager } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';

import { buildProject } from '@/__tests__/support/factories';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { launchApp } from '@/__tests__/support/syncApp';
import { flushPromises } from '@/__tests__/support/timers';

const SERVER_TIME = new Date('2026-03-02T12:00:00Z');
const project = buildProject({ updatedAt: '2026-03-02T11:00:00.000Z' });

jest.useFakeTimers();

function startServerWithDateHeader() {
  const server = startFakeServer({ projects: [project] });
  server.on('GET /projects', async (_request, forward) => ({
    ...(await forward()),
    headers: { date: SERVER_TIME.toUTCString() },
  }));
  return server;
}

describe.each([
  ['fast', 1],
  ['slow', -1],
])('a clock that is a day %s', (_name, offsetDays) => {
  test("stamps edits with the server's time, also after an offline restart", async () => {
    jest.setSystemTime(addDays(SERVER_TIME, offsetDays));
    const server = startServerWithDateHeader();
    await (await launchApp(server)).close();
    onlineManager.setOnline(false);
    const app = await launchApp(server);

    app.editProject(project.id, { name: 'Tower B' });

    expect(app.getProject(project.id)?.updatedAt).toBe(SERVER_TIME.toISOString());
  });

  test("keeps its edits in order without knowing the server's time", async () => {
    jest.setSystemTime(addDays(SERVER_TIME, offsetDays));
    const server = startFakeServer({ projects: [project] });
    const app = await launchApp(server);

    app.editProject(project.id, { name: 'First' });
    app.editProject(project.id, { name: 'Second' });
    await flushPromises();

    expect(server.projectsById.get(project.id)?.name).toBe('Second');
  });
});

test('edits stay in order when the clock is set back between two offline launches', async () => {
  jest.setSystemTime(addDays(SERVER_TIME, 1));
  const server = startFakeServer({ projects: [project] });
  const app = await launchApp(server);
  onlineManager.setOnline(false);
  app.editProject(project.id, { currentStep: 2 });
  await app.close();
  jest.setSystemTime(SERVER_TIME);

  (await launchApp(server)).editProject(project.id, { currentStep: 3 });
  onlineManager.setOnline(true);
  await flushPromises();

  expect(server.projectsById.get(project.id)?.currentStep).toBe(3);
});

test('a clock within the tolerance of the Date header is not corrected', async () => {
  jest.setSystemTime(SERVER_TIME.getTime() + 900);
  const app = await launchApp(startServerWithDateHeader());

  app.editProject(project.id, { name: 'Tower B' });

  expect(app.getProject(project.id)?.updatedAt).toBe('2026-03-02T12:00:00.900Z');
});

test('edits after a fast clock is corrected and synchronised have the right time', async () => {
  jest.setSystemTime(SERVER_TIME);
  const app = await launchApp(startServerWithDateHeader());
  onlineManager.setOnline(false);
  jest.setSystemTime(addDays(SERVER_TIME, 1));
  app.editProject(project.id, { name: 'Tower B' });
  jest.setSystemTime(SERVER_TIME);
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(1000);

  app.editProject(project.id, { name: 'Tower C' });

  expect(app.getProject(project.id)?.updatedAt).toBe('2026-03-02T12:00:01.000Z');
});
