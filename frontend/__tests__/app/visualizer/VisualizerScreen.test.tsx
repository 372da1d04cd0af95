import { fireEventAsync, screen } from '@testing-library/react-native';

import { VisualizerScreen } from '@/app/visualizer/VisualizerScreen';

import { ALL_SURFACES, buildProject } from '../../support/factories';
import { failWithNetworkError } from '../../support/fakeApi';
import { startFakeServer } from '../../support/fakeServer';
import { chooseOption, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderSignedIn';
import { advanceTime } from '../../support/timers';

const PROJECT = buildProject(ALL_SURFACES);

function renderVisualizer(params = {}, server = startFakeServer({ projects: [PROJECT] })) {
  return renderScreen('Visualizer', VisualizerScreen, {
    params: { projectId: PROJECT.id, ...params },
    server,
  });
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [undefined, 'Inside'],
  ['ceilingUp', 'Ceiling-up'],
  ['floor', 'Corner'],
])('the route preset %s selects %s', async (preset, expectedLabel) => {
  await renderVisualizer({ preset });

  expect(screen.getByRole('radio', { name: expectedLabel })).toBeChecked();
});

test('the lights switch is saved to the project', async () => {
  const { server } = await renderVisualizer();

  await fireEventAsync.press(screen.getByRole('switch', { name: 'Lights' }));
  await advanceTime(1_000);

  expect(server.projectsById.get(PROJECT.id).lightsOn).toBe(false);
});

test('opening the doors moves the camera to the entrance', async () => {
  await renderVisualizer();

  await pressButton('Open doors');

  expect(screen.getByRole('img', { name: /doors open/ })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Entrance' })).toBeChecked();
});

test('the doors open from within while standing inside', async () => {
  await renderVisualizer();
  await chooseOption('Stand inside');

  await pressButton('Open doors');

  expect(screen.getByRole('img', { name: /doors open/ })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Stand inside' })).toBeChecked();
});

test('"Upload ceiling print" offers the gallery and the camera', async () => {
  await renderVisualizer();

  await pressButton('Upload ceiling print');

  expect(screen.getByText('Choose from gallery')).toBeOnTheScreen();
  expect(screen.getByText('Take a photo')).toBeOnTheScreen();
});

test('a catalog that fails to load offers Retry', async () => {
  const server = startFakeServer({ projects: [PROJECT] });
  server.on('GET /catalog', failWithNetworkError);

  await renderVisualizer({}, server);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});
