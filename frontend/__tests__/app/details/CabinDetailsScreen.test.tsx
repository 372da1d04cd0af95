import { screen } from '@testing-library/react-native';

import { chooseOption, fillField, pressButton } from '@/__tests__/support/interactions';
import { setOffline } from '@/__tests__/support/network';
import { renderDetails } from '@/__tests__/support/renderDetails';

const NOTES_LABEL = 'Notes for the PDF';

test('a save is one edit that holds only what was changed', async () => {
  const { server, saveDetails } = await renderDetails({ section: 'fittings', units: 'inches' });
  await chooseOption('Flat');
  await chooseOption('Notes');
  await fillField(NOTES_LABEL, ' Match\0 the lobby. ');

  await saveDetails();

  expect(server.findRequests('PATCH /projects/:id').map(({ body }) => body)).toEqual([
    { handrailStyle: 'flat', notes: 'Match the lobby.', updatedAt: expect.any(String) },
  ]);
});

test("another phone's change neither replaces typed text nor is overwritten", async () => {
  const { server, project, saveDetails } = await renderDetails();
  await fillField('Width', '1600');

  server.projectsById.set(project.id, {
    ...project,
    cabinWidthMm: 1200,
    cabinDepthMm: 2100,
    notes: 'Theirs',
  });
  await setOffline(true);
  await setOffline(false);

  expect(await saveDetails()).toMatchObject({ cabinWidthMm: 1600, cabinDepthMm: 2100, notes: 'Theirs' });
});

test.each([
  ['size', 'Door width', '1050', 'Enter 550 to 1000 mm to fit this cabin.'],
  ['notes', NOTES_LABEL, 'a'.repeat(1001), 'Use 1000 characters or fewer.'],
])('Save returns to an error in the %s section and saves nothing', async (section, label, text, expected) => {
  const { server, saveDetails } = await renderDetails({ section });
  await fillField(label, text);
  await chooseOption('Entrances');

  await saveDetails();

  expect(screen.getByText(expected)).toBeVisible();
  expect(server.findRequests('PATCH /projects/:id')).toEqual([]);
});

test('the full-screen button opens the visualizer on the draft without saving it', async () => {
  const { server, navigation } = await renderDetails();
  await fillField('Width', '1600');

  await pressButton('View full screen');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Visualizer',
    params: { design: { size: { cabinWidthMm: 1600 } } },
  });
  expect(server.findRequests('PATCH /projects/:id')).toEqual([]);
});

test('saving closes the screen without a question', async () => {
  const { navigation, saveDetails } = await renderDetails();
  await fillField('Width', '1600');

  await saveDetails();

  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});

test('closing with a change asks before discarding it', async () => {
  const { navigation } = await renderDetails();
  await fillField('Width', '1600');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeVisible();
  expect(navigation.getCurrentRoute().name).toBe('CabinDetails');
});

test('closing after only a change of units asks nothing', async () => {
  const { navigation } = await renderDetails();
  await chooseOption('ft, in');

  await pressButton('Close');

  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});
