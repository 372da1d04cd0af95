import { screen } from '@testing-library/react-native';

import { chooseOption, fillField, pressButton } from '@/__tests__/support/interactions';
import { getTile, pressTile, renderDetails } from '@/__tests__/support/renderDetails';
import { CabinView } from '@/components/cabin/CabinView';

function getViewProps() {
  return screen.UNSAFE_getByType(CabinView).props;
}

test('a second entrance, a door position and a hand are saved', async () => {
  const { saveDetails } = await renderDetails({ section: 'entrances', doorOptionId: 'door-2' });

  await pressTile('Second entrance', 'Rear');
  await pressTile('Front door position', 'Left');
  await pressTile('Front door opens', 'To the right');

  expect(await saveDetails()).toMatchObject({
    secondEntranceWall: 'rear',
    doorPosition: 'left',
    doorHand: 'right',
  });
});

test.each([
  ['Trim', 'Trim finish', 'Brass', { trimFinish: 'Brass' }],
  ['Handrail', 'Walls', 'Rear', { handrailWalls: ['left', 'right'] }],
  ['Mirror', 'Mirror size', 'Full width', { mirrorStyle: 'fullWidth' }],
  ['Mirror', 'Wall', 'Right', { mirrorWall: 'right' }],
  ['Bumpers', 'Bumper rails', 'Two rows', { bumperRailCount: 2 }],
  ['Controls', 'Control panel style', 'Full height', { controlPanelStyle: 'fullHeight' }],
  ['Controls', 'Side', 'Right', { controlPanelSide: 'right' }],
  ['Light', 'Light colour', 'Warm', { colorTemperatureKelvin: 3000 }],
])('%s: %s "%s" is saved', async (fitting, groupLabel, name, expected) => {
  const { saveDetails } = await renderDetails({ section: 'fittings' });
  await chooseOption(fitting);

  await pressTile(groupLabel, name);

  expect(await saveDetails()).toMatchObject(expected);
});

test.each([
  ['b, g, 1-3', ['B', 'G', '1', '2', '3']],
  ['', null],
])('the floor labels %j are saved as %j', async (text, expected) => {
  const { saveDetails } = await renderDetails({ section: 'fittings', floorLabels: ['1', '2'] });
  await chooseOption('Controls');

  await fillField('Floor labels', text);

  expect((await saveDetails()).floorLabels).toEqual(expected);
});

test.each([
  ['Front door opens', 'To the left', { section: 'entrances' }, /^This door style opens from the centre/],
  [
    'Front door position',
    'Left',
    { section: 'entrances', doorWidthMm: 1000 },
    'The door fills the front wall.',
  ],
  ['Walls', 'Rear', { section: 'fittings', secondEntranceWall: 'rear' }, 'The rear wall is an entrance.'],
])('%s "%s" is disabled with its reason where it cannot apply', async (groupLabel, name, options, reason) => {
  await renderDetails(options);

  expect(getTile(groupLabel, name)).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('the adjustments that an entrance causes are named and explained', async () => {
  await renderDetails({ section: 'entrances' });
  await pressTile('Second entrance', 'Rear');

  await pressButton('Adjusted to fit: mirror, handrail.');

  expect(screen.getByText(/^The mirror moved to the right wall/)).toBeOnTheScreen();
});

test('an adjustment is not saved as a choice', async () => {
  const { saveDetails } = await renderDetails({ section: 'entrances' });

  await pressTile('Second entrance', 'Rear');

  expect(await saveDetails()).toMatchObject({ mirrorWall: 'rear', handrailWalls: ['left', 'rear', 'right'] });
});

test('the camera turns to the wall that the mirror has moved to', async () => {
  await renderDetails({ section: 'fittings', secondEntranceWall: 'rear' });

  await chooseOption('Mirror');

  expect(getViewProps().facedWall).toBe('right');
});

test("the light color is previewed although the project's lights are off", async () => {
  await renderDetails({ section: 'fittings', lightsOn: false });
  await chooseOption('Light');

  await chooseOption('Warm');

  expect(getViewProps().design).toMatchObject({ lightsOn: true, colorTemperatureKelvin: 3000 });
});
