import { fireEventAsync, screen } from '@testing-library/react-native';

import { ALL_SURFACES, buildProject } from '@/__tests__/support/factories';
import { chooseOption, fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { CabinDetailsScreen } from '@/app/details/CabinDetailsScreen';
import { CabinFormLayout } from '@/components/cabin/CabinFormLayout';
import { savePreference } from '@/services/preferences';

const project = buildProject({ ...ALL_SURFACES, status: 'Complete', lightsOn: false });

async function renderDetails(units = 'millimeters') {
  await savePreference('units', units);
  return renderScreen('CabinDetails', CabinDetailsScreen, {
    params: { projectId: project.id },
    projects: [project],
  });
}

test('the size and the fittings are saved together', async () => {
  const { server } = await renderDetails();

  await fillField('Width', '1,600 mm');
  await chooseOption('Flat');
  await chooseOption('Full height');
  await chooseOption('Right');
  await chooseOption('Warm');
  await pressButton('Save details');

  expect(server.projectsById.get(project.id)).toMatchObject({
    cabinWidthMm: 1600,
    handrailStyle: 'flat',
    mirrorStyle: 'full',
    controlPanelSide: 'right',
    colorTemperatureKelvin: 3000,
  });
});

test('notes saved while sizes show in inches leave the project Complete', async () => {
  const { server } = await renderDetails('inches');

  await fillField('Notes', ' Match the lobby. ');
  await pressButton('Save details');

  expect(server.projectsById.get(project.id)).toMatchObject({
    notes: 'Match the lobby.',
    status: 'Complete',
  });
});

test('pasted notes are saved without the characters that the server refuses', async () => {
  const { server } = await renderDetails();

  await fillField('Notes', 'Match\0 the lobby.');
  await pressButton('Save details');

  expect(server.projectsById.get(project.id).notes).toBe('Match the lobby.');
});

test("the light color is previewed although the project's lights are off", async () => {
  await renderDetails();

  await chooseOption('Warm');

  const { design } = screen.UNSAFE_getByType(CabinFormLayout).props;
  expect(design).toMatchObject({ lightsOn: true, colorTemperatureKelvin: 3000 });
});

test('saving closes the screen without a question', async () => {
  const { navigation } = await renderDetails();
  await chooseOption('Flat');

  await pressButton('Save details');

  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});

test.each([
  ['Door width', '1050', 'Enter 550 to 1000 mm to fit this cabin.'],
  ['Notes', 'a'.repeat(1001), 'Use 1000 characters or fewer.'],
])('an invalid %s is reported and nothing is saved', async (label, text, expected) => {
  const { server } = await renderDetails();

  await fillField(label, text);
  await pressButton('Save details');

  expect(screen.getByText(expected)).toBeVisible();
  expect(server.findRequests('PATCH /projects/:id')).toEqual([]);
});

test('closing with a change asks before discarding it', async () => {
  const { navigation } = await renderDetails();
  await chooseOption('Flat');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeVisible();
  expect(navigation.getCurrentRoute().name).toBe('CabinDetails');
});

test('Discard closes the screen', async () => {
  const { navigation } = await renderDetails();
  await chooseOption('Flat');
  await pressButton('Close');

  await pressButton('Discard');

  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});

describe('a cabin too narrow for its door', () => {
  const DOOR_ERROR = 'Enter 550 to 800 mm to fit this cabin.';

  async function renderNarrowCabin() {
    await renderDetails();
    await fillField('Width', '900');
    await fireEventAsync(screen.getByLabelText('Width'), 'blur');
  }

  test('is reported at the door width on leaving the field', async () => {
    await renderNarrowCabin();

    expect(screen.getByText(DOOR_ERROR)).toBeOnTheScreen();
  });

  test('is no longer reported once it is widened', async () => {
    await renderNarrowCabin();

    await fillField('Width', '1200');

    expect(screen.queryByText(DOOR_ERROR)).toBeNull();
  });
});
