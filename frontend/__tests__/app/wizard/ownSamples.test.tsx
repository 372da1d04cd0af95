import { screen } from '@testing-library/react-native';

import { ALL_SURFACES } from '@/__tests__/support/factories';
import { failWithNetworkError } from '@/__tests__/support/fakeApi';
import { chooseOption, fillField, pressButton } from '@/__tests__/support/interactions';
import { buildMaterial } from '@/__tests__/support/materialRoutes';
import { renderWizard } from '@/__tests__/support/renderWizard';

const WALLS_STEP = { ...ALL_SURFACES, currentStep: 2 };

test('Your sample opens for the selected walls', async () => {
  const { navigation } = await renderWizard(WALLS_STEP, [], { walls: ['rear'] });

  await pressButton('Your sample');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'OwnSample',
    params: { surface: 'wall', walls: ['rear'] },
  });
});

test('the limit of 200 samples is reported before a photo is taken', async () => {
  const materials = Array.from({ length: 200 }, (_, index) =>
    buildMaterial({ id: `own-${index}`, surface: 'floor' }),
  );
  const { navigation } = await renderWizard(WALLS_STEP, materials);

  await pressButton('Your sample');

  expect(screen.getByText(/limit of 200 samples/)).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('Wizard');
});

test('"All" lists the eight newest samples and the selected one, and "Own samples" lists every one', async () => {
  const materials = Array.from({ length: 12 }, (_, index) => buildMaterial({ id: `own-${index}` }));
  await renderWizard({ ...WALLS_STEP, wallOptionId: 'own-0' }, materials);
  expect(screen.getAllByRole('radio', { name: 'Lobby marble' })).toHaveLength(9);

  await chooseOption('Own samples');

  expect(screen.getAllByRole('radio', { name: 'Lobby marble' })).toHaveLength(12);
});

test('a sample is renamed without being selected', async () => {
  await renderWizard(WALLS_STEP, [buildMaterial()]);

  await pressButton('About Lobby marble');
  await pressButton('Rename');
  await fillField('Name', 'Atrium marble');
  await pressButton('Save');

  expect(screen.getByRole('radio', { name: 'Atrium marble' })).not.toBeChecked();
});

test('a failed rename keeps the typed name', async () => {
  const { server } = await renderWizard(WALLS_STEP, [buildMaterial()]);
  server.once('PATCH /materials/:id', failWithNetworkError);
  await pressButton('About Lobby marble');
  await pressButton('Rename');

  await fillField('Name', 'Atrium marble');
  await pressButton('Save');

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Atrium marble');
});

test('a removed sample leaves the grid and stays in the design', async () => {
  const { getSavedProject } = await renderWizard({ ...WALLS_STEP, wallOptionId: 'own-1' }, [buildMaterial()]);

  await pressButton('About Lobby marble');
  await pressButton('Remove');
  await pressButton('Remove');

  expect(screen.queryByRole('radio', { name: 'Lobby marble' })).toBeNull();
  expect(screen.getByText('Removed from your samples')).toBeOnTheScreen();
  expect(getSavedProject().wallOptionId).toBe('own-1');
});

test('undo brings a sample back', async () => {
  const materials = [buildMaterial(), buildMaterial({ id: 'own-2', name: 'Terracotta' })];
  const { getSavedProject } = await renderWizard(WALLS_STEP, materials);
  await chooseOption('Lobby marble');
  await chooseOption('Terracotta');

  await pressButton('Undo');

  expect(getSavedProject().wallOptionId).toBe('own-1');
});
