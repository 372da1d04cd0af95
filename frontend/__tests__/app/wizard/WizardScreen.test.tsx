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
import { renderWizard } from '@/__tests__/support/renderWizard';
import { WizardScreen } from '@/app/wizard/WizardScreen';

afterEach(() => jest.restoreAllMocks());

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

test('a retired selection is marked Discontinued and is absent from the grid', async () => {
  const teak = buildCatalogOption({ name: 'Teak', active: false });

  await renderWizard({ wallOptionId: teak.id, currentStep: 2 }, [teak]);

  expect(screen.getByText('Teak')).toBeVisible();
  expect(screen.getByText('Discontinued')).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Teak' })).toBeNull();
});

test('a retired rear wall is marked Discontinued', async () => {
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

test.each([1, 2, 4])('step %i has a switch while the lights are off', async (currentStep) => {
  await renderWizard({ ...ALL_SURFACES, currentStep, lightsOn: false });

  await pressControl('switch', 'Lights off');

  expect(screen.getByRole('switch', { name: 'Lights on' })).toBeChecked();
});

test('the Floors step has no switch while the lights are on', async () => {
  await renderWizard({ ...ALL_SURFACES, currentStep: 4 });

  expect(screen.queryByRole('switch')).toBeNull();
});

test('Keep existing completes the Doors step without a finish', async () => {
  const existingDoor = buildCatalogOption({
    surface: 'door',
    name: 'Keep existing',
    material: 'existing',
    finishes: [],
  });
  await renderWizard(ALL_SURFACES, [existingDoor]);

  await chooseOption('Keep existing');

  expect(screen.getByText('The doors keep their present finish')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});
