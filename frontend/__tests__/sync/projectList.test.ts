import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { buildProject } from '@/__tests__/support/factories';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { holdNextResponse } from '@/__tests__/support/heldRequests';
import { launchApp, launchWithProject } from '@/__tests__/support/syncApp';
import { flushPromises } from '@/__tests__/support/timers';

const project = buildProject({ name: 'Lobby A' });

jest.useFakeTimers();

test('an unchanged list is not downloaded again after a restart', async () => {
  const { server, app } = await launchWithProject(project);
  await app.close();
  const responses = [];
  server.on('GET /projects', async (_request, forward) => {
    responses.push(await forward());
    return responses.at(-1);
  });

  const restartedApp = await launchApp(server);

  expect(responses).toEqual([{ data: undefined }]);
  expect(restartedApp.getProjects()).toEqual([project]);
});

describe('a sign-in with unsent edits and a slow list', () => {
  async function signInWithUnsentEdit() {
    const server = startFakeServer({ projects: [project, buildProject({ name: 'Other' })] });
    const previousApp = await launchApp(server);
    onlineManager.setOnline(false);
    previousApp.editProject(project.id, { name: 'Tower B' });
    await previousApp.session.signOut();
    await previousApp.close();
    onlineManager.setOnline(true);
    const releaseList = holdNextResponse(server, 'GET /projects');
    return { app: await launchApp(server), releaseList };
  }

  test('neither stores the edited projects as the list nor calls them complete', async () => {
    const { app } = await signInWithUnsentEdit();

    expect(await AsyncStorage.getItem('cache/user-1/v1/projectIds')).toBeNull();
    expect(app.services.sync.displayedProjects.getState().isComplete).toBe(false);
  });

  test('shows every project once the list arrives', async () => {
    const { app, releaseList } = await signInWithUnsentEdit();

    releaseList();
    await flushPromises();

    expect(app.getProjects()).toMatchObject([{ name: 'Tower B' }, { name: 'Other' }]);
  });
});
