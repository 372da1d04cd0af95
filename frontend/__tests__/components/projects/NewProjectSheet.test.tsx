import { screen } from '@testing-library/react-native';

import { buildTemplate } from '@/__tests__/support/buildTemplate';
import { ALL_SURFACES, buildCatalog } from '@/__tests__/support/factories';
import { chooseOption, fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { ProjectsScreen } from '@/app/projects/ProjectsScreen';
import { DEFAULT_DESIGN_VALUES } from '@/domain/projectRules';
import { savePreference } from '@/services/preferences';

async function openSheet(units = 'millimeters') {
  await savePreference('units', units);
  const catalog = buildCatalog({ templates: [buildTemplate()] });
  const { server, navigation } = await renderScreen('Tabs', ProjectsScreen, { catalog });
  await pressButton('New project');
  return { navigation, listSavedProjects: () => [...server.projectsById.values()] };
}

async function chooseSize(name) {
  await pressButton(/Cabin size/);
  await chooseOption(name);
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

test.each(['millimeters', 'inches'])('a preset shown in %s is saved exactly', async (units) => {
  const { listSavedProjects } = await openSheet(units);

  await chooseSize(/17 persons/);
  await pressButton('Create project');

  expect(listSavedProjects()).toMatchObject([{ cabinWidthMm: 2000, cabinDepthMm: 1400, doorWidthMm: 1100 }]);
});

test('a size typed in inches is saved in millimeters', async () => {
  const { listSavedProjects } = await openSheet('inches');
  await chooseSize('Custom size');

  await fillField('Width', '43,5');
  await pressButton('Create project');

  expect(listSavedProjects()).toMatchObject([{ cabinWidthMm: 1105 }]);
});

test('a size out of range names the range and creates nothing', async () => {
  const { listSavedProjects } = await openSheet();
  await chooseSize('Custom size');

  await fillField('Width', '5,000');
  await pressButton('Create project');

  expect(screen.getByText('Enter 800 to 2400 mm.')).toBeVisible();
  expect(listSavedProjects()).toEqual([]);
});

test('dismissing the sheet with a typed name asks first', async () => {
  await openSheet();
  await fillField('Name', 'Lobby A');

  await pressButton('Dismiss');

  expect(screen.getByText('Discard changes?')).toBeVisible();
});
