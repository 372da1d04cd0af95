import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildErrorResponse, loseResponse } from '@/__tests__/support/fakeApi';
import { chooseOption, fillField, pressButton } from '@/__tests__/support/interactions';
import { pickPhoto, renderOwnSample } from '@/__tests__/support/renderOwnSample';
import { advanceTime } from '@/__tests__/support/timers';

const DEBOUNCE_MS = 500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderSettings() {
  const environment = await renderOwnSample();
  await pickPhoto();
  await pressButton('Next');
  return environment;
}

describe('a photographed sample', () => {
  test('is saved with its defaults and applied to the selected wall only', async () => {
    const { getSavedProject, listMaterials, navigation } = await renderSettings();

    await pressButton('Use on rear wall');

    expect(listMaterials()).toMatchObject([
      { name: 'Sample 1', textureFileId: 'prepared-1', textureWidthMm: 300 },
    ]);
    expect(getSavedProject()).toMatchObject({
      rearWallOptionId: listMaterials()[0].id,
      leftWallOptionId: null,
    });
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });

  test('is saved with settings that the preview has not shown yet', async () => {
    const { listMaterials } = await renderSettings();

    await fillField('Real width', '450');
    await chooseOption('Tiles');
    await chooseOption('Wood');
    await pressButton('Use on rear wall');

    expect(listMaterials()).toMatchObject([{ textureWidthMm: 450, repeatMode: 'tile', material: 'wood' }]);
  });

  test('is prepared once for a quick series of changes', async () => {
    const { listTextureRequests } = await renderSettings();

    await pressButton('Lighter');
    await pressButton('Lighter');
    await pressButton('Turn left');
    await advanceTime(DEBOUNCE_MS);

    expect(listTextureRequests().slice(1)).toMatchObject([{ brightnessStops: 0.5, quarterTurns: 3 }]);
  });

  test('is not prepared again for settings that it has had', async () => {
    const { listTextureRequests } = await renderSettings();
    await chooseOption('Pattern');
    await advanceTime(DEBOUNCE_MS);

    await chooseOption('Natural');
    await advanceTime(DEBOUNCE_MS);

    expect(listTextureRequests()).toHaveLength(2);
  });

  test('is not saved with a width out of range', async () => {
    const { listMaterials } = await renderSettings();

    await fillField('Real width', '9000');
    await pressButton('Use on rear wall');

    expect(screen.getByText('Enter 50 to 3000 mm.')).toBeOnTheScreen();
    expect(listMaterials()).toEqual([]);
  });

  test('opens full screen without being saved', async () => {
    const { listMaterials, navigation } = await renderSettings();

    await pressButton('View full screen');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Visualizer',
      params: { design: { walls: { rear: { textureFileId: 'prepared-1' } } } },
    });
    expect(listMaterials()).toEqual([]);
  });

  test('keeps its settings while the corners are corrected', async () => {
    const { listTextureRequests } = await renderSettings();
    await fillField('Real width', '450');

    await pressButton('Adjust corners');
    await pressButton('Move left');
    await pressButton('Next');
    await advanceTime(DEBOUNCE_MS);

    const { sampleWidthMm, corners } = listTextureRequests().at(-1);
    expect([sampleWidthMm, corners[0]]).toEqual([450, [0.24, 0.25]]);
  });

  test('says how long a rate limit lasts, and updates the preview on request', async () => {
    const { server } = await renderSettings();
    server.once('POST /textures', () => buildErrorResponse(429, 'rate_limited', { retryAfterSeconds: 40 }));

    await fillField('Real width', '800');
    await advanceTime(DEBOUNCE_MS);
    expect(screen.getByText(/Try again in 40 seconds/)).toBeOnTheScreen();
    await pressButton('Update preview');

    expect(screen.getByText('≈ 400 mm')).toBeOnTheScreen();
  });

  test('keeps its name when the account has too many samples', async () => {
    const { server } = await renderSettings();
    server.once('POST /materials', () => buildErrorResponse(409, 'material_limit_reached'));
    await fillField('Name', 'Lobby marble');

    await pressButton('Use on rear wall');

    expect(screen.getByText(/limit of 200 samples/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lobby marble');
  });

  test('exists once, with its latest name, after a lost response and a retry', async () => {
    const { server, listMaterials } = await renderSettings();
    server.once('POST /materials', loseResponse);
    await pressButton('Use on rear wall');

    await fillField('Name', 'Lobby marble');
    await pressButton('Use on rear wall');

    expect(listMaterials()).toMatchObject([{ name: 'Lobby marble' }]);
  });
});

describe('a plain color', () => {
  test("is saved with the supplier's reference and applied to the floor", async () => {
    const { getSavedProject, listMaterials } = await renderOwnSample({ surface: 'floor' });
    await chooseOption('Plain colour');

    await fillField('Colour code', 'c84');
    await fillField('Supplier reference', ' RAL 8004 ');
    await pressButton('Use on the floor');

    expect(listMaterials()).toMatchObject([{ surface: 'floor', baseColor: '#CC8844', code: 'RAL 8004' }]);
    expect(getSavedProject().floorOptionId).toBe(listMaterials()[0].id);
  });

  async function showHuesOfRed() {
    await renderOwnSample();
    await chooseOption('Plain colour');
    await fillField('Colour code', '#FF0000');
    await fireEventAsync(screen.getByTestId('hue-area', { includeHiddenElements: true }), 'layout', {
      nativeEvent: { layout: { width: 360, height: 44 } },
    });
  }

  test('follows a drag along the hues', async () => {
    await showHuesOfRed();

    await act(async () => fireGestureHandler(getByGestureTestId('hue-area'), [{ x: 0 }, { x: 240 }]));

    expect(screen.getByLabelText('Colour code')).toHaveDisplayValue('#0000FF');
  });

  test('takes the hue where a tap began, whatever position its last event reports', async () => {
    await showHuesOfRed();
    const { onBegin, onFinalize } = getByGestureTestId('hue-area').handlers;

    await act(async () => onBegin({ x: 240, y: 22 }));
    await act(async () => onFinalize({ x: -16, y: -400 }));

    expect(screen.getByLabelText('Colour code')).toHaveDisplayValue('#0000FF');
  });

  test('is not saved with an unreadable code', async () => {
    const { listMaterials } = await renderOwnSample();
    await chooseOption('Plain colour');

    await fillField('Colour code', 'RAL 8004');
    await pressButton('Use on rear wall');

    expect(screen.getByText(/Enter a hex colour/)).toBeOnTheScreen();
    expect(listMaterials()).toEqual([]);
  });

  test('that was left unreadable does not block a photo', async () => {
    const { listMaterials } = await renderOwnSample();
    await chooseOption('Plain colour');
    await fillField('Colour code', 'RAL 8004');

    await chooseOption('Photo');
    await pickPhoto();
    await pressButton('Next');
    await pressButton('Use on rear wall');

    expect(listMaterials()).toMatchObject([{ textureFileId: 'prepared-1' }]);
  });
});
