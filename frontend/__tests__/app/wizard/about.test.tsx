import { fireEventAsync, screen } from '@testing-library/react-native';

import { ALL_SURFACES, buildCatalogOption } from '@/__tests__/support/factories';
import { pressButton } from '@/__tests__/support/interactions';
import { renderWizard } from '@/__tests__/support/renderWizard';
import { savePreference } from '@/services/preferences';

async function openAbout(values) {
  const option = buildCatalogOption({ id: 'teak', name: 'Teak', surface: 'wall', ...values });
  await savePreference('units', 'millimeters');
  await renderWizard({ ...ALL_SURFACES, currentStep: 2, wallOptionId: option.id }, [option]);
  await pressButton('About Teak');
}

test('About shows the description and the specifications of the selected option', async () => {
  await openAbout({
    description: 'Oiled teak.',
    code: 'WL-15',
    thicknessMm: 16,
    massKgPerM2: 11,
    fireClass: 'B-s1, d0',
    priceBand: 3,
  });

  for (const text of ['Oiled teak.', 'WL-15', '16 mm', '11 kg/m²', 'B-s1, d0', 'Premium']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('About leaves out a row without a value', async () => {
  await openAbout({ thicknessMm: null, massKgPerM2: null, fireClass: null, priceBand: null });

  expect(screen.getByText('Code')).toBeOnTheScreen();
  expect(screen.queryByText(/Thickness|Mass|Fire class|Price band/)).toBeNull();
});

test.each([
  [false, 1],
  [true, 0],
])('a swatch with isPlainColor=%s has %d scale bars', async (isPlainColor, expectedCount) => {
  await openAbout({ textureWidthMm: 800, isPlainColor });

  await fireEventAsync(screen.getByTestId('scaled-swatch'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 100 } },
  });

  expect(screen.queryAllByText('200 mm')).toHaveLength(expectedCount);
});

test('the selected door finish has an About of its own', async () => {
  await renderWizard({ ...ALL_SURFACES, currentStep: 1 });

  await pressButton(`About ${ALL_SURFACES.doorFinish}`);

  expect(screen.getByRole('img', { name: `Swatch of ${ALL_SURFACES.doorFinish}` })).toBeOnTheScreen();
});
