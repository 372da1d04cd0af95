import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { failWithNetworkError, type RouteHandler } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { launchApp } from '@/__tests__/support/syncApp';

jest.useFakeTimers();

describe('random event sequences', () => {
  const FAULTS: Record<string, RouteHandler> = {
    loseRequest: failWithNetworkError,
    loseResponse: (request, forward) => forward().then(() => failWithNetworkError(request)),
    delayResponse: (_request, forward) =>
      forward().then((response) => new Promise((resolve) => setTimeout(resolve, 3000, response))),
    failAtProxy: () => ({ status: 502, data: 'Bad Gateway' }),
  };

  const eventArbitrary = fc.oneof(
    fc.constant('edit'),
    fc.constantFrom('disconnect', 'reconnect', 'restart', 'refetch', 'advanceTime'),
    fc.constantFrom(...Object.keys(FAULTS)),
  );

  /** Creates a project, runs `events`, then reconnects. Each edit writes a distinct note. */
  async function runEvents(events: string[]) {
    await AsyncStorage.clear();
    const server = startFakeServer();
    const writtenNotes: string[] = [];
    const appliedNotes = new Set<string | undefined>();
    server.on('PATCH /projects/:id', ({ params }, forward) =>
      forward().finally(() => appliedNotes.add(server.projectsById.get(params.id)?.notes)),
    );
    let app = await launchApp(server);
    onlineManager.setOnline(false);
    const projectId = app.createProject({ name: 'Lobby A' });

    const handlers: Record<string, () => unknown> = {
      disconnect: () => onlineManager.setOnline(false),
      reconnect: () => onlineManager.setOnline(true),
      refetch: () => void app.refetchProjects(),
      advanceTime: () => jest.advanceTimersByTimeAsync(2000),
      edit() {
        writtenNotes.push(`Note ${writtenNotes.length}`);
        app.editProject(projectId, { notes: writtenNotes.at(-1) });
      },
      async restart() {
        await app.close();
        app = await launchApp(server);
      },
    };
    for (const event of events) {
      if (event in FAULTS) {
        server.once(
          server.projectsById.has(projectId) ? 'PATCH /projects/:id' : 'POST /projects',
          FAULTS[event],
        );
      } else {
        await handlers[event]();
      }
      expect(app.getProject(projectId)?.notes).toBe(writtenNotes.at(-1) ?? '');
    }

    onlineManager.setOnline(true);
    await jest.runAllTimersAsync();
    await app.close();
    return { writtenNotes, appliedNotes: [...appliedNotes], queuedEdits: app.getQueuedEdits() };
  }

  test('random disconnects, faults and restarts lose, hide and reorder no queued edit', async () => {
    const property = fc.asyncProperty(
      fc.array(eventArbitrary, { maxLength: 40, size: 'max' }),
      async (events) => {
        const { writtenNotes, appliedNotes, queuedEdits } = await runEvents(events);

        expect(appliedNotes).toEqual(writtenNotes);
        expect(queuedEdits).toEqual([]);
      },
    );

    await fc.assert(property, { seed: 20_260_302, numRuns: 200 });
  });
});
