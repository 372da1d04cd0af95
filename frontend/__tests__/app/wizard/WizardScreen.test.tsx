import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import {
  ALL_SURFACES,
  buildCatalog,
  buildCatalogOption,
  buildDoorFinish,
  buildProject,
} from '@/__tests__/support/factories';
import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { chooseOption, pressButton, pressControl } from '@/__tests__/support/interactions';
import { setOffline } from '@/__tests__/support/network';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { WizardScreen } from '@/app/wizard/WizardScreen';

afterEach(() => jest.restoreAllMocks());

async function renderWizard(values = {}, extraOptions = []) {
  const project = buildProject(values);
  const catalog = buildCatalog({ options: [...buildCatalog().options, ...extraOptions] });
  const { server, navigation } = await renderScreen('Wizard', WizardScreen, {
    params: { projectId: project.id },
    projects: [project],
    catalog,
  });
  return { server, navigation, getSavedProject: () => server.projectsById.get(project.id) };
}

test('Next is disabled without a selection', async () => {
  await renderWizard();

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a selection enables Next', async () => {
  await renderWizard();

  await chooseOption('Centre opening');

  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test("another door is saved with that door's first finish", async () => {
  const { getSavedProject } = await renderWizard(ALL_SURFACES);

  await chooseOption('Side opening');

  expect(getSavedProject()).toMatchObject({ doorOptionId: 'door-2', doorFinish: 'Brass' });
});

test('a tap on the selected door keeps its finish', async () => {
  await renderWizard({ doorOptionId: 'door-1', doorFinish: 'Brass' });

  await chooseOption('Centre opening');

  expect(screen.getByRole('radio', { name: 'Brass' })).toBeChecked();
});

test('a finish is busy while its texture downloads', async () => {
  const project = buildProject(ALL_SURFACES);
  const doorFinishes = [buildDoorFinish(), buildDoorFinish({ name: 'Brass', textureFileId: 'brass' })];
  const { adapters } = await renderScreen('Wizard', WizardScreen, {
    params: { projectId: project.id },
    projects: [project],
    catalog: buildCatalog({ doorFinishes }),
  });
  adapters.storage.openFileCache('user-1').download.mockReturnValue(new Promise(() => {}));

  await chooseOption('Brass');

  expect(screen.getByRole('radio', { name: 'Brass' })).toBeBusy();
});

test("the full-screen view opens with the step's camera", async () => {
  const { navigation } = await renderWizard({ currentStep: 3 });

  await pressButton('View full screen');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Visualizer', params: { preset: 'ceilingUp' } });
});

test('Next saves the step', async () => {
  const { getSavedProject } = await renderWizard(ALL_SURFACES);

  await pressButton('Next');

  expect(getSavedProject().currentStep).toBe(2);
});

test('Back returns to the previous step', async () => {
  await renderWizard({ ...ALL_SURFACES, currentStep: 3 });

  await pressButton('Back');

  expect(screen.getByRole('tab', { name: /Walls/ })).toBeSelected();
});

test("Android's back button returns to the previous step", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderWizard({ ...ALL_SURFACES, currentStep: 3 });
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByRole('tab', { name: /Walls/ })).toBeSelected();
});

test('a completed step opens from the step bar', async () => {
  await renderWizard({ ...ALL_SURFACES, currentStep: 4 });

  await pressControl('tab', /Walls/);

  expect(screen.getByRole('radio', { name: 'Walnut' })).toBeChecked();
});

test('steps after an incomplete one are disabled', async () => {
  await renderWizard();

  expect(screen.getByRole('tab', { name: 'Walls' })).toBeDisabled();
});

test('a category hides the options of other categories', async () => {
  await renderWizard({ currentStep: 2 }, [buildCatalogOption({ name: 'Travertine', category: 'Stone' })]);

  await chooseOption('Stone');

  expect(screen.getByRole('radio', { name: 'Travertine' })).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Walnut' })).toBeNull();
});

test('the rear wall takes an option of its own', async () => {
  const { getSavedProject } = await renderWizard({ ...ALL_SURFACES, currentStep: 2 });

  await pressButton('All walls');
  await chooseOption('Rear wall');
  await chooseOption('Oak');

  expect(getSavedProject()).toMatchObject({ wallOptionId: 'wall-1', rearWallOptionId: 'wall-2' });
});

test("the route's wall target is selected", async () => {
  const project = buildProject({ ...ALL_SURFACES, rearWallOptionId: 'wall-2' });
  const params = { projectId: project.id, step: 2, wallTarget: 'rear' };

  await renderScreen('Wizard', WizardScreen, { params, projects: [project] });

  expect(screen.getByRole('radio', { name: 'Oak' })).toBeChecked();
});

test('a rear wall chosen first leads on to the side walls', async () => {
  const { getSavedProject } = await renderWizard({ currentStep: 2 });
  await pressButton('All walls');
  await chooseOption('Rear wall');
  await chooseOption('Oak');

  await pressButton('Choose');
  await chooseOption('Walnut');

  expect(getSavedProject()).toMatchObject({ leftWallOptionId: 'wall-1', rearWallOptionId: 'wall-2' });
});

test('a retired selection is marked Discontinued and is absent from the grid', async () => {
  const teak = buildCatalogOption({ name: 'Teak', active: false });

  await renderWizard({ wallOptionId: teak.id, currentStep: 2 }, [teak]);

  expect(screen.getByText('Teak')).toBeVisible();
  expect(screen.getByText('Discontinued')).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Teak' })).toBeNull();
});

test('a retired rear wall is marked Discontinued while the side walls are being chosen', async () => {
  const teak = buildCatalogOption({ name: 'Teak', active: false });

  await renderWizard({ wallOptionId: 'wall-1', rearWallOptionId: teak.id, currentStep: 2 }, [teak]);

  expect(screen.getByText('Discontinued')).toBeVisible();
});

test('Finish completes the project and opens its Summary', async () => {
  const { getSavedProject, navigation } = await renderWizard({ ...ALL_SURFACES, currentStep: 4 });

  await pressButton('Finish');

  expect(getSavedProject().status).toBe('Complete');
  expect(navigation.getRootState().routes.map((route) => route.name)).toEqual(['Tabs', 'Summary']);
});

test('Finish opens a step that was skipped', async () => {
  await renderWizard({ ...ALL_SURFACES, wallOptionId: null, currentStep: 4 });

  await pressButton('Finish');

  expect(screen.getByRole('tab', { name: 'Walls' })).toBeSelected();
});

test('an offline selection is reported as saved on this phone', async () => {
  await renderWizard();
  await setOffline(true);

  await chooseOption('Centre opening');

  expect(screen.getByText('Saved on this phone')).toBeVisible();
});

test('Retry loads a catalog that failed to load', async () => {
  const project = buildProject();
  const server = startFakeServer({ projects: [project] });
  server.on('GET /catalog', () => buildErrorResponse(500, 'internal_error'));
  await renderScreen('Wizard', WizardScreen, { params: { projectId: project.id }, server });
  server.on('GET /catalog', () => ({ data: buildCatalog() }));

  await pressButton('Retry');

  expect(screen.getByRole('radio', { name: 'Centre opening' })).toBeVisible();
});

test('another project in the same screen opens on its own step', async () => {
  const projects = [buildProject(), buildProject({ ...ALL_SURFACES, currentStep: 4 })];
  const params = { projectId: projects[0].id };
  const { navigation } = await renderScreen('Wizard', WizardScreen, { params, projects });

  await act(async () => navigation.navigate('Wizard', { projectId: projects[1].id }));

  expect(screen.getByRole('tab', { name: /Floors/ })).toBeSelected();
});

describe('history', () => {
  test('Undo restores the door with its finish', async () => {
    const door = { doorOptionId: 'door-2', doorFinish: 'Hairline steel' };
    const { getSavedProject } = await renderWizard(door);
    await chooseOption('Centre opening');

    await pressButton('Undo');

    expect(getSavedProject()).toMatchObject(door);
  });

  test('Undo restores a print with its framing', async () => {
    const print = {
      ceilingUploadId: 'print-1',
      printTransform: { zoom: 2, centerX: 0.4, centerY: 0.5, rotationDegrees: 90 },
    };
    const { getSavedProject } = await renderWizard({ ...print, currentStep: 3 });
    await chooseOption('Cove');

    await pressButton('Undo');

    expect(getSavedProject()).toMatchObject({ ...print, ceilingOptionId: null });
  });

  test('Redo repeats undone changes in order', async () => {
    const { getSavedProject } = await renderWizard({ currentStep: 2 });
    await chooseOption('Walnut');
    await chooseOption('Oak');
    await pressButton('Undo');
    await pressButton('Undo');

    await pressButton('Redo');

    expect(getSavedProject().wallOptionId).toBe('wall-1');
  });

  test('a new selection ends the redo history', async () => {
    await renderWizard({ currentStep: 2 });
    await chooseOption('Walnut');
    await pressButton('Undo');

    await chooseOption('Oak');

    expect(screen.queryByRole('button', { name: 'Redo' })).toBeNull();
  });

  test('the lights switch is not a step to undo', async () => {
    await renderWizard({ currentStep: 3 });

    await pressControl('switch', 'Lights on');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
