import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { ALL_SURFACES, buildProject } from '@/__tests__/support/factories';
import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { fillField, pressButton, requestModalClose } from '@/__tests__/support/interactions';
import { setOffline } from '@/__tests__/support/network';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { ProjectsScreen } from '@/app/projects/ProjectsScreen';

jest.useFakeTimers();

const lobby = buildProject({
  ...ALL_SURFACES,
  name: 'Lobby A',
  updatedAt: '2026-03-05T12:00:00.000Z',
  createdAt: '2026-03-02T12:00:00.000Z',
});
const hotel = buildProject({ ...ALL_SURFACES, name: 'Hôtel Élysée', status: 'Complete' });

function renderProjects(projects = [lobby, hotel]) {
  return renderScreen('Tabs', ProjectsScreen, { projects });
}

async function runLobbyAction(label) {
  await pressButton('Actions for Lobby A');
  await pressButton(label);
}

test('an account without projects shows the empty state', async () => {
  await renderProjects([]);

  expect(screen.getByText('No projects yet')).toBeVisible();
});

test('a row shows the status and both dates', async () => {
  await renderProjects([lobby]);

  expect(screen.getByRole('button', { name: 'Lobby A' })).toHaveTextContent(
    /Draft.*Updated 5 Mar 2026.*Created 2 Mar 2026/,
  );
});

test.each([
  ['Draft', 'Wizard', lobby],
  ['Complete', 'Summary', hotel],
])('a %s project opens in the %s', async (_status, routeName, project) => {
  const { navigation } = await renderProjects();

  await pressButton(project.name);

  expect(navigation.getCurrentRoute()).toMatchObject({ name: routeName, params: { projectId: project.id } });
});

test('search ignores case and accents', async () => {
  await renderProjects();

  await fillField('Search projects', 'ELYSEE');

  expect(screen.getByText('Hôtel Élysée')).toBeOnTheScreen();
  expect(screen.queryByText('Lobby A')).toBeNull();
});

test('search finds a project by its client, which the row shows', async () => {
  await renderProjects([lobby, { ...hotel, clientName: 'Harbour Ltd' }]);

  await fillField('Search projects', 'harbour');

  expect(screen.getByText('Harbour Ltd')).toBeOnTheScreen();
  expect(screen.queryByText('Lobby A')).toBeNull();
});

test("Export PDF in a row's menu creates a revision", async () => {
  const { server } = await renderProjects();

  await runLobbyAction('Export PDF');

  expect(server.findRequests('POST /projects/:id/revisions')[0].body.letter).toBe('A');
});

test('a search without matches says so', async () => {
  await renderProjects();

  await fillField('Search projects', 'Penthouse');

  expect(screen.getByText('No matching projects')).toBeOnTheScreen();
});

test.each([
  [' Tower B ', 'Tower B'],
  ['🛗'.repeat(60), '🛗'.repeat(60)],
])('rename saves valid name %#', async (input, expected) => {
  const { server } = await renderProjects();
  await runLobbyAction('Rename');

  await fillField('Name', input);
  await pressButton('Save');

  expect(server.projectsById.get(lobby.id).name).toBe(expected);
});

test.each([
  ['Enter a name for the project.', '   '],
  ['Use 60 characters or fewer.', 'a'.repeat(61)],
])('rename reports "%s"', async (expected, input) => {
  await renderProjects();
  await runLobbyAction('Rename');

  await fillField('Name', input);
  await pressButton('Save');

  expect(screen.getByText(expected)).toBeVisible();
});

test("Android's back button asks before discarding a typed name", async () => {
  await renderProjects();
  await runLobbyAction('Rename');
  await fillField('Name', 'Tower B');

  await requestModalClose();
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tower B');
});

test("a typed name survives another phone's rename", async () => {
  const { server } = await renderProjects();
  await runLobbyAction('Rename');
  await fillField('Name', 'Tower B');

  server.projectsById.set(lobby.id, { ...lobby, name: 'Lobby C' });
  await setOffline(true);
  await setOffline(false);

  expect(screen.getByText('Lobby C', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tower B');
});

test('a cancelled name is not offered again', async () => {
  await renderProjects();
  await runLobbyAction('Rename');
  await fillField('Name', 'Tower B');
  await pressButton('Cancel');

  await runLobbyAction('Rename');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lobby A');
});

test('a project is not deleted before confirmation', async () => {
  const { server } = await renderProjects();

  await runLobbyAction('Delete');

  expect(server.projectsById.has(lobby.id)).toBe(true);
});

test('a project is deleted after confirmation', async () => {
  const { server } = await renderProjects();
  await runLobbyAction('Delete');

  await pressButton('Delete project');

  expect(server.projectsById.has(lobby.id)).toBe(false);
});

test('a duplicate made offline is listed as saved on this phone', async () => {
  await renderProjects();
  await setOffline(true);

  await runLobbyAction('Duplicate');

  expect(screen.getByRole('button', { name: 'Lobby A copy' })).toHaveTextContent(/Saved on this phone/);
});

test('a second duplicate gets a name of its own', async () => {
  await renderProjects();
  await runLobbyAction('Duplicate');

  await runLobbyAction('Duplicate');

  expect(screen.getByText('Lobby A copy 2')).toBeOnTheScreen();
});

test('Compare opens the two chosen projects', async () => {
  const { navigation } = await renderProjects();
  await runLobbyAction('Compare');

  await pressButton(hotel.name);

  expect(navigation.getCurrentRoute().params).toEqual({ projectIds: [lobby.id, hotel.id] });
});

test('a failed refresh is no longer reported while the next one runs', async () => {
  const { server } = await renderProjects();
  server.on('GET /projects', () => buildErrorResponse(500, 'internal_error'));
  await setOffline(true);
  await setOffline(false);
  expect(screen.getByText("We couldn't refresh your projects.")).toBeVisible();
  server.on('GET /projects', () => new Promise(() => {}));

  await pressButton('Retry');

  expect(screen.queryByText("We couldn't refresh your projects.")).toBeNull();
});

test('Retry loads a list that failed to load', async () => {
  const server = startFakeServer();
  server.on('GET /projects', () => buildErrorResponse(500, 'internal_error'));
  await renderScreen('Tabs', ProjectsScreen, { server });
  server.on('GET /projects', () => ({ data: { items: [lobby], deletions: [], version: '1' } }));

  await pressButton('Retry');

  expect(screen.getByText('Lobby A')).toBeOnTheScreen();
});

test('a project can be created although the list failed to load', async () => {
  const server = startFakeServer();
  server.on('GET /projects', () => buildErrorResponse(500, 'internal_error'));
  await renderScreen('Tabs', ProjectsScreen, { server });

  await pressButton('New project');
  await pressButton('Create project');

  expect(server.projectsById.size).toBe(1);
});

test('the list does not anchor visible rows, which would hide one that moves to the top', async () => {
  await renderProjects();

  expect(screen.UNSAFE_getByType(ScrollView).props.maintainVisibleContentPosition).toBeUndefined();
});
