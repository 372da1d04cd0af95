import { getLocales } from 'expo-localization';

import { loadPreferences, savePreference } from '@/services/preferences';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['US', 'inches'],
  ['IN', 'millimeters'],
  [null, 'millimeters'],
])('the region %s defaults to %s', async (regionCode, units) => {
  getLocales.mockReturnValue([{ regionCode }]);

  expect(await loadPreferences()).toEqual({ appearance: 'system', units });
});

test("saved units override the region's default", async () => {
  getLocales.mockReturnValue([{ regionCode: 'US' }]);

  await savePreference('units', 'millimeters');

  expect(await loadPreferences()).toMatchObject({ units: 'millimeters' });
});
