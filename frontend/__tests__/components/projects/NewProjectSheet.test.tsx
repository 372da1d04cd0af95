import { screen } from '@testing-library/react-native';

import { ALL_SURFACES, buildCatalog, buildTemplate } from '@/__tests__/support/factories';
import { failWithNetworkError } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { chooseOption, fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { ProjectsScreen } from '@/app/projects/ProjectsScreen';
import { DEFAULT_DESIGN_VALUES } from '@/domain/projects/projectRules';
import { savePreference } from '@/services/preferences';

const catalog = buildCatalog({ templates: [buildTemplate()] });

async function openSheet(units = 'millimeters', server = startFakeServer({ catalog })) {
  await savePreference('units', units);
  const { navigation } = await renderScreen('Tabs', ProjectsScreen, { server });
  await pressButton('New project');
  return { navigation, listSavedProjects: () => [...server.projectsById.values()] };
}

test('the defaults create a blank cabin named by the date', async () => {
  const { listSavedProjects } = await openSheet();

  await pressButton('Create project');

  expect(listSavedProjects()).toMatchObject([
    { ...DEFAULT_DESIGN_VALUES, name: expect.stringMatching(/^Cabin \d+ \w{3} \d{4}$/) },
  ]);
});

test('the new project opens in the wizard', async () => {
  const { navigation, listSavedProjects } = await openSheet();

  await pressButton('Create project');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Wizard',
    params: { projectId: listSavedProjects()[0].id },
  });
});

test('a template sets every surface', async () => {
  const { listSavedProjects } = await openSheet();

  await chooseOption('Boardroom');
  await pressButton('Create project');

  expect(listSavedProjects()).toMatchObject([{ ...ALL_SURFACES, rearWallOptionId: 'wall-2' }]);
});

test("the type of lift replaces a template's size, and nothing else of it", async () => {
  const template = buildTemplate({
    design: { ...ALL_SURFACES, cabinHeightMm: 2600, controlPanelSide: 'right' },
  });
  const server = startFakeServer({ catalog: buildCatalog({ templates: [template] }) });
  const { listSavedProjects } = await openSheet('millimeters', server);

  await chooseOption(template.name);
  await pressButton('Create project');

  expect(listSavedProjects()).toMatchObject([{ cabinHeightMm: 2300, controlPanelSide: 'right' }]);
});

test('templates show progress until the catalog has loaded', async () => {
  const server = startFakeServer();
  server.on('GET /catalog', () => new Promise(() => {}));

  await openSheet('millimeters', server);

  expect(screen.getByLabelText('Loading templates')).toBeVisible();
});

test('Retry loads templates that failed to load', async () => {
  const server = startFakeServer({ catalog });
  const restoreNetwork = server.on('GET /catalog', failWithNetworkError);
  await openSheet('millimeters', server);
  restoreNetwork();

  await pressButton('Retry');

  expect(screen.getByRole('radio', { name: 'Boardroom' })).toBeVisible();
});

test.each([
  ['Home', 'millimeters', { cabinWidthMm: 900, cabinDepthMm: 1200, doorWidthMm: 700, bumperRailCount: 0 }],
  ['Hospital bed', 'millimeters', { cabinDepthMm: 2400, doorWidthMm: 1300, bumperRailCount: 2 }],
  ['Hospital bed', 'inches', { cabinWidthMm: 1727, cabinDepthMm: 2743, doorWidthMm: 1219 }],
  ['Apartment', 'inches', DEFAULT_DESIGN_VALUES],
])('the type %s in %s sets the size, door and fittings', async (name, units, expected) => {
  const { listSavedProjects } = await openSheet(units);

  await chooseOption(name);
  await pressButton('Create project');

  expect(listSavedProjects()).toMatchObject([expected]);
});

test('dismissing the sheet with a typed name asks first', async () => {
  await openSheet();
  await fillField('Name', 'Lobby A');

  await pressButton('Dismiss');

  expect(screen.getByText('Discard changes?')).toBeVisible();
});
