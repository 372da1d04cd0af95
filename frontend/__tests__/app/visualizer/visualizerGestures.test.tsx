import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { VisualizerScreen } from '@/app/visualizer/VisualizerScreen';

import { ALL_SURFACES, buildProject } from '../../support/factories';
import { chooseOption, pressButton } from '../../support/interactions';
import { deliverContext, displayCaptionedPicture, setLayout, tapCabin } from '../../support/liveCabin';
import { CAPTURED_VIEW_URI } from '../../support/memoryAdapters';
import { renderScreen } from '../../support/renderSignedIn';
import { advanceTime } from '../../support/timers';

const mockRenderSnapshots = jest.fn(async (_design, [{ width, height }]) => [
  { uri: 'data:image/jpeg;base64,dmlldw==', width, height, hasAllTextures: true },
]);

jest.mock('@/hooks/scene/useSnapshotRenderer', () => ({ useSnapshotRenderer: () => mockRenderSnapshots }));

const REAR_WALL_POINT = { x: 195, y: 500 };
const MIRROR_POINT = { x: 195, y: 330 };

async function startCabinView() {
  await setLayout({ width: 390, height: 844 });
  await deliverContext();
}

async function renderVisualizer(projectValues = {}) {
  const project = buildProject({ ...ALL_SURFACES, ...projectValues });
  const rendered = await renderScreen('Visualizer', VisualizerScreen, {
    params: { projectId: project.id },
    projects: [project],
  });
  await startCabinView();
  return rendered;
}

async function turnCabin() {
  const view = screen.getByRole('img', { name: /^3D view/ });
  await fireEventAsync(view, 'accessibilityAction', { nativeEvent: { actionName: 'dragLeft' } });
}

async function shareView() {
  await pressButton('Share this view');
  await displayCaptionedPicture();
  const [, [view]] = mockRenderSnapshots.mock.lastCall;
  return view;
}

beforeEach(() => jest.useFakeTimers());

describe('tapping', () => {
  test('a tapped wall is named until the camera moves', async () => {
    await renderVisualizer();

    await tapCabin(REAR_WALL_POINT);
    expect(screen.getByText('Rear wall')).toBeVisible();
    await turnCabin();

    expect(screen.queryByText('Rear wall')).toBeNull();
  });

  test.each([
    ['wall', REAR_WALL_POINT, { name: 'Wizard', params: { step: 2, walls: ['rear'], isSingleStep: true } }],
    ['mirror', MIRROR_POINT, { name: 'CabinDetails', params: { fitting: 'mirror' } }],
  ])('"Change" opens the choices of the tapped %s', async (_name, point, expectedRoute) => {
    const { navigation } = await renderVisualizer();

    await tapCabin(point);
    await pressButton('Change');

    expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('after a change from the list of finishes, the camera is where it was', async () => {
    const { navigation } = await renderVisualizer();
    await turnCabin();
    const { pose } = await shareView();

    await pressButton('Finishes');
    await pressButton('Change: Ceiling');
    await advanceTime(1_000);
    await act(async () => navigation.goBack());
    await startCabinView();

    expect((await shareView()).pose).toEqual(pose);
  });
});

describe('scale figures', () => {
  test('there is no figure by default', async () => {
    await renderVisualizer();

    expect(screen.getByRole('radio', { name: 'No figure' })).toBeChecked();
  });

  test('a wheelchair that does not fit is explained', async () => {
    await renderVisualizer({ cabinWidthMm: 1000, cabinDepthMm: 1000 });

    await chooseOption('Wheelchair');

    expect(screen.getByText(/^A wheelchair of .* doesn't fit in this cabin$/)).toBeVisible();
  });
});

describe('sharing', () => {
  test('the picture follows the camera', async () => {
    await renderVisualizer();
    const { pose } = await shareView();

    await turnCabin();

    expect((await shareView()).pose.yawRadians).not.toBe(pose.yawRadians);
  });

  test('the picture has the doors, the figure and the lights of the screen', async () => {
    await renderVisualizer({ lightsOn: false });
    await pressButton('Open doors');
    await chooseOption('Person');

    await shareView();

    expect(mockRenderSnapshots).toHaveBeenLastCalledWith(
      expect.anything(),
      [expect.objectContaining({ isDoorOpen: true, figure: 'person' })],
      { lightsOn: false },
    );
  });

  test("the project's name is the caption and the file name", async () => {
    const { adapters } = await renderVisualizer({ name: 'فندق الميناء' });

    await pressButton('Share this view');
    expect(screen.getAllByText('فندق الميناء', { includeHiddenElements: true })).toHaveLength(2);
    await displayCaptionedPicture();

    expect(adapters.documents.shareJpeg).toHaveBeenCalledWith(CAPTURED_VIEW_URI, 'فندق الميناء.jpg');
  });
});
