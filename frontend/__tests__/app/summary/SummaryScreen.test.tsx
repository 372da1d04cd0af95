import { screen } from '@testing-library/react-native';

import { ALL_SURFACES, buildCatalog, buildCatalogOption, buildProject } from '@/__tests__/support/factories';
import { failWithNetworkError } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { pressButton } from '@/__tests__/support/interactions';
import { setOffline } from '@/__tests__/support/network';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { SummaryScreen } from '@/app/summary/SummaryScreen';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'DE', measurementSystem: 'metric' }],
}));

jest.mock('@/hooks/scene/useSnapshotRenderer', () => ({
  useSnapshotRenderer: () => async () => [{ uri: 'data:image/jpeg;base64,dmlldw==', hasAllTextures: true }],
}));

const projectId = 'project-1';
const PRINT_VALUES = { ceilingOptionId: null, ceilingUploadId: 'print-1' };

function renderSummary(values = {}, handleCatalogRequest = () => ({ data: buildCatalog() })) {
  const server = startFakeServer({ projects: [buildProject({ id: projectId, ...ALL_SURFACES, ...values })] });
  server.on('GET /catalog', handleCatalogRequest);
  return renderScreen('Summary', SummaryScreen, { params: { projectId }, server });
}

test.each([
  ["an option's name", {}, 'Centre opening'],
  ["an option's code", {}, 'Doors · DR-01'],
  ["an option's finish", { trimFinish: 'Brass' }, 'Hairline steel'],
  ['the status', { status: 'Complete' }, 'Complete'],
  ['a separate rear wall', { rearWallOptionId: 'wall-2' }, 'Rear wall · WL-02'],
  ["a print's panel size", PRINT_VALUES, '900 × 1200 mm'],
  ['the cabin details', { colorTemperatureKelvin: 3000 }, 'Warm, 3000 K'],
  ['the total mass', {}, '126 kg'],
  ['that the total leaves a surface out', { floorOptionId: null }, /^Partial estimate/],
  ['the accessibility checklist', {}, 'Accessibility'],
  ['an adjustment of the layout', { secondEntranceWall: 'rear' }, /^The mirror /],
  ['a job detail', { cabinCount: 2 }, '2 cabins'],
  ['the notes', { notes: 'Send samples first.' }, 'Send samples first.'],
])('shows %s', async (_name, values, expectedText) => {
  await renderSummary(values);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('marks a retired option as discontinued', async () => {
  const options = [buildCatalogOption({ id: 'floor-1', surface: 'floor', active: false })];

  await renderSummary({}, () => ({ data: buildCatalog({ options }) }));

  expect(screen.getByText('Discontinued')).toBeVisible();
});

test.each([
  ['View in 3D', 'Visualizer', {}],
  ['Edit step: Doors', 'Wizard', { step: 1 }],
  ['Edit step: Rear wall', 'Wizard', { step: 2, walls: ['rear'] }],
  ['Edit step: Floors', 'Wizard', { step: 4 }],
  ['Edit ceiling print', 'PrintFraming', {}],
  ['Edit size & fittings', 'CabinDetails', {}],
  [/Add notes/, 'CabinDetails', { section: 'notes' }],
  [/Add job details/, 'JobDetails', {}],
  ['Request a quote', 'QuoteRequest', {}],
])('"%s" opens %s', async (buttonName, routeName, params) => {
  const { navigation } = await renderSummary({ ...PRINT_VALUES, rearWallOptionId: 'wall-2' });

  await pressButton(buttonName);

  expect(navigation.getCurrentRoute()).toMatchObject({ name: routeName, params: { projectId, ...params } });
});

test('Finish completes a Draft that has all four surfaces', async () => {
  await renderSummary();

  await pressButton('Finish');

  expect(screen.getByText('Complete')).toBeVisible();
});

test('a Draft that lacks a surface has no Finish', async () => {
  await renderSummary({ floorOptionId: null });

  expect(screen.queryByRole('button', { name: 'Finish' })).toBeNull();
});

test('"Export PDF" is busy while the share sheet is open', async () => {
  const { adapters } = await renderSummary();
  adapters.documents.sharePdf.mockReturnValue(new Promise(() => {}));

  await pressButton('Export PDF');

  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeBusy();
});

test('offline, a banner appears and export stays available', async () => {
  await renderSummary();

  await setOffline(true);

  expect(screen.getByText(/You can still edit and export/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
});

test('shows a skeleton until the catalog has loaded', async () => {
  await renderSummary({}, () => new Promise(() => {}));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('Retry shows the summary after the catalog failed to load', async () => {
  const { server } = await renderSummary({}, failWithNetworkError);
  server.on('GET /catalog', () => ({ data: buildCatalog() }));

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Lobby A' })).toBeVisible();
});

test('says so when the project no longer exists', async () => {
  await renderSummary({ id: 'another-project' });

  expect(screen.getByText('Project deleted')).toBeVisible();
});
