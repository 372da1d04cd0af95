import { screen } from '@testing-library/react-native';

import { chooseOption, pressButton } from '@/__tests__/support/interactions';
import { renderWizard } from '@/__tests__/support/renderWizard';

const PRINT = {
  ceilingUploadId: 'print-1',
  printTransform: { zoom: 2, centerX: 0.4, centerY: 0.5, rotationDegrees: 90 },
};
const SAVED_PRINT = { savedPrintId: PRINT.ceilingUploadId, savedPrintTransform: PRINT.printTransform };

jest.useFakeTimers();

test('trying catalog ceilings saves the print with its framing', async () => {
  const { getSavedProject } = await renderWizard({ ...PRINT, currentStep: 3 });

  await chooseOption('Cove');

  expect(getSavedProject()).toMatchObject({ ...SAVED_PRINT, ceilingUploadId: null });
});

test("the saved print's tile restores it with its framing", async () => {
  const { getSavedProject } = await renderWizard({
    ...SAVED_PRINT,
    ceilingOptionId: 'ceiling-1',
    currentStep: 3,
  });

  await chooseOption('Your print');

  expect(getSavedProject()).toMatchObject({ ...PRINT, ceilingOptionId: null, savedPrintId: null });
});

test('Remove discards the saved print and keeps the ceiling', async () => {
  const { getSavedProject } = await renderWizard({
    ...SAVED_PRINT,
    ceilingOptionId: 'ceiling-1',
    currentStep: 3,
  });

  await pressButton('Remove your print');
  await pressButton('Remove');

  expect(getSavedProject()).toMatchObject({ savedPrintId: null, ceilingOptionId: 'ceiling-1' });
  expect(screen.queryByRole('radio', { name: 'Your print' })).toBeNull();
});
