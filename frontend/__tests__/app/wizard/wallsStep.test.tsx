import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ALL_SURFACES, buildCatalogOption } from '@/__tests__/support/factories';
import { chooseOption, pressButton, pressControl } from '@/__tests__/support/interactions';
import { deliverContext, setLayout, tapCabin } from '@/__tests__/support/liveCabin';
import { renderWizard } from '@/__tests__/support/renderWizard';

const WALNUT_WALLS = { ...ALL_SURFACES, currentStep: 2 };

afterEach(() => jest.restoreAllMocks().useRealTimers());

test('all walls are selected by default, also when they differ', async () => {
  await renderWizard({ ...WALNUT_WALLS, rearWallOptionId: 'wall-2' });

  expect(screen.getByRole('checkbox', { name: 'All walls' })).toBeChecked();
});

test("the route's walls are selected", async () => {
  await renderWizard({ ...WALNUT_WALLS, rearWallOptionId: 'wall-2' }, [], { walls: ['rear'] });

  expect(screen.getByRole('radio', { name: 'Oak' })).toBeChecked();
});

test('a tap on a wall of the 3D cabin selects that wall', async () => {
  jest.useFakeTimers();
  await renderWizard(WALNUT_WALLS);
  await setLayout({ width: 750, height: 400 });
  await deliverContext();

  await tapCabin({ x: 500, y: 200 });

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Rear wall');
});

test('options tried on the side walls of a blank project leave the rear wall blank', async () => {
  const { getSavedProject } = await renderWizard({ currentStep: 2 });
  await pressControl('checkbox', 'Left wall');
  await pressControl('checkbox', 'Right wall');

  await chooseOption('Walnut');
  await chooseOption('Oak');

  expect(getSavedProject()).toMatchObject({
    wallOptionId: null,
    leftWallOptionId: 'wall-2',
    rearWallOptionId: null,
    rightWallOptionId: 'wall-2',
  });
});

test('a wall tapped after an option is selected alone', async () => {
  await renderWizard(WALNUT_WALLS);
  await pressControl('checkbox', 'Rear wall');
  await chooseOption('Oak');

  await pressControl('checkbox', 'Left wall');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Left wall');
});

test('a rear wall chosen first leads on to the side walls', async () => {
  const { getSavedProject } = await renderWizard({ currentStep: 2, rearWallOptionId: 'wall-2' });

  await pressButton('Choose');
  await chooseOption('Walnut');

  expect(getSavedProject().rearWallOptionId).toBe('wall-2');
  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('an entrance wall cannot be selected', async () => {
  await renderWizard({ ...WALNUT_WALLS, secondEntranceWall: 'rear' });

  expect(screen.queryByRole('checkbox', { name: 'Rear wall' })).toBeNull();
});

test('a small phone chooses the walls in a sheet', async () => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 1 });
  const { getSavedProject } = await renderWizard(WALNUT_WALLS);

  await pressButton('All walls');
  await chooseOption('Right wall');
  await chooseOption('Oak');

  expect(getSavedProject()).toMatchObject({ wallOptionId: 'wall-1', rightWallOptionId: 'wall-2' });
});

test('a panel layout stays when the material changes', async () => {
  const { getSavedProject } = await renderWizard(WALNUT_WALLS);
  await chooseOption('Grid');

  await chooseOption('Oak');

  expect(getSavedProject()).toMatchObject({ wallOptionId: 'wall-2', wallLayout: 'grid' });
});

test.each(['existing', 'clearGlass'])('walls of the material %s offer no layout', async (material) => {
  const option = buildCatalogOption({ material });

  await renderWizard({ wallOptionId: option.id, currentStep: 2 }, [option]);

  expect(screen.getByText('Only new, solid walls have a panel layout')).toBeVisible();
});
