import { screen } from '@testing-library/react-native';

import { ALL_SURFACES } from '@/__tests__/support/factories';
import { chooseOption, pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderWizard } from '@/__tests__/support/renderWizard';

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

test('Undo opens the step that it changes', async () => {
  await renderWizard({ ...ALL_SURFACES, currentStep: 2 });
  await chooseOption('Oak');
  await pressButton('Next');

  await pressButton('Undo');

  expect(screen.getByRole('radio', { name: 'Walnut' })).toBeChecked();
});
