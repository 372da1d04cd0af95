import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import pickBy from 'lodash/pickBy';
import takeRightWhile from 'lodash/takeRightWhile';

import { buildUser } from '@/__tests__/support/factories';
import { failWithNetworkError } from '@/__tests__/support/fakeApi';
import { type FakeServer, startFakeServer } from '@/__tests__/support/fakeServer';
import { launchApp } from '@/__tests__/support/syncApp';
import { EMPTY_HISTORY, recordEdit, revertEdit } from '@/domain/design/editHistory';

jest.useFakeTimers();

const SIX_HOURS_MS = 6 * 3_600_000;
const EDITS = {
  editNotes: (value: string) => ({ notes: value }),
  editFloor: (value: string) => ({ floorOptionId: value }),
  editCeiling: (value: string) => ({ ceilingOptionId: value }),
  editPrint: (value: string) => ({ ceilingUploadId: value }),
};
const EVENT_TYPES = [
  ...Object.keys(EDITS),
  ...['undo', 'disconnect', 'reconnect', 'refetch', 'loseResponse', 'backUp', 'restoreBackup'],
];

function createEventsArbitrary(types: string[], clockErrorsMs: number[]) {
  const event = fc.record({
    type: fc.constantFrom(...types),
    phoneIndex: fc.constantFrom(0, 1),
    clockErrorMs: fc.constantFrom(...clockErrorsMs),
  });
  return fc.array(event, { maxLength: 30, size: 'max' });
}

async function launchPhone(server: FakeServer, index: number) {
  const app = await launchApp(server, { user: buildUser({ id: `phone-${index}` }) });
  const phone = { app, isConnected: true, history: EMPTY_HISTORY };
  app.services.apiClient.interceptors.request.use((config) =>
    phone.isConnected ? config : failWithNetworkError({ config }),
  );
  app.subscribeToEdits((project, changes) => (phone.history = recordEdit(phone.history, project, changes)));
  return phone;
}

function undoEdit(phone, projectId: string) {
  const project = phone.app.getProject(projectId);
  const reversal = project && revertEdit(phone.history, project, 'undo');
  if (reversal) {
    phone.app.editProject(projectId, reversal.changes);
    phone.history = reversal.history;
  }
}

/** A phone's recovery edits reach the other phone in the round after the one that sends them. */
async function synchronizePhones(phones) {
  phones.forEach((phone) => (phone.isConnected = true));
  await jest.runAllTimersAsync();
  for (const { app } of [...phones, ...phones, ...phones]) {
    await app.refetchProjects();
    await jest.runAllTimersAsync();
  }
}

/** Runs `events` on two phones that share one project, and returns the users' actions and the final state. */
async function runEvents(events) {
  await AsyncStorage.clear();
  const server = startFakeServer();
  let restoreBackup = server.createBackup();
  const phones = [await launchPhone(server, 0), await launchPhone(server, 1)];
  const projectId = phones[0].app.createProject({ name: 'Lobby A' });
  await synchronizePhones(phones);
  const actions = [];
  phones.forEach(({ app }) => app.subscribeToEdits((_project, changes) => actions.push({ app, changes })));

  const handlers = {
    undo: (phone) => undoEdit(phone, projectId),
    disconnect: (phone) => (phone.isConnected = false),
    reconnect: (phone) => (phone.isConnected = true),
    refetch: ({ app }) => app.refetchProjects(),
    loseResponse: () =>
      server.once('(POST|PATCH|DELETE) .+', (request, forward) =>
        forward().then(() => failWithNetworkError(request)),
      ),
    backUp: () => (restoreBackup = server.createBackup()),
    restoreBackup: () => restoreBackup(),
    delete({ app }) {
      actions.push({ app, isDeletion: true });
      app.deleteProject(projectId);
    },
  };
  for (const [index, { type, phoneIndex, clockErrorMs }] of events.entries()) {
    jest.setSystemTime(Date.now() + clockErrorMs);
    if (type in EDITS) {
      phones[phoneIndex].app.editProject(projectId, EDITS[type](`value-${index}`));
    } else {
      handlers[type](phones[phoneIndex]);
    }
    jest.setSystemTime(Date.now() - clockErrorMs);
    await jest.advanceTimersByTimeAsync(2000);
  }
  await synchronizePhones(phones);
  await Promise.all(phones.map(({ app }) => app.close()));
  return { actions, apps: phones.map(({ app }) => app), serverProject: server.projectsById.get(projectId) };
}

function mergeChanges(actions) {
  return Object.assign({}, ...actions.map(({ changes }) => changes));
}

async function assertForEvents(eventsArbitrary, assertOutcome) {
  const property = fc.asyncProperty(eventsArbitrary, async (events) =>
    assertOutcome(await runEvents(events)),
  );
  await fc.assert(property, { seed: 20_260_302, numRuns: 50 });
}

describe('two phones with lost responses, undo and restored backups', () => {
  test("show the server's state in the end, despite deletions and wrong clocks", () =>
    assertForEvents(
      createEventsArbitrary([...EVENT_TYPES, 'delete'], [0, SIX_HOURS_MS, -SIX_HOURS_MS]),
      ({ apps, serverProject }) => {
        const expectedProjects = serverProject ? [serverProject] : [];

        expect(apps.map((app) => app.getProjects())).toEqual([expectedProjects, expectedProjects]);
        expect(apps.flatMap((app) => app.getQueuedEdits())).toEqual([]);
      },
    ));

  test('keep the newest value of every field edited after the last deletion', () =>
    assertForEvents(createEventsArbitrary([...EVENT_TYPES, 'delete'], [0]), ({ actions, serverProject }) => {
      const laterActions = takeRightWhile(actions, ({ isDeletion }) => !isDeletion);

      expect(serverProject ?? {}).toMatchObject(mergeChanges(laterActions));
    }));

  test('keep the last value of every field that only one phone edited, despite wrong clocks', () =>
    assertForEvents(
      createEventsArbitrary(EVENT_TYPES, [0, SIX_HOURS_MS, -SIX_HOURS_MS]),
      ({ actions, serverProject }) => {
        const countEditors = (name: string) =>
          new Set(actions.filter(({ changes }) => name in changes).map(({ app }) => app)).size;

        expect(serverProject).toMatchObject(
          pickBy(mergeChanges(actions), (_value, name) => countEditors(name) === 1),
        );
      },
    ));
});
