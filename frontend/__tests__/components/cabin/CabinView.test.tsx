import { act, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { PixelRatio, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { create } from 'zustand';

import { CabinView } from '@/components/cabin/CabinView';
import { CONTEXT_TIMEOUT_MS } from '@/config/graphics';

import { setAppState } from '../../support/appState';
import { buildCatalogOption, buildDesign } from '../../support/factories';
import { createFakeGlContext } from '../../support/fakeGlContext';
import { countTextureUploads, createFakeGraphics } from '../../support/fakeGraphics';
import { deliverContext, setLayout, SETTLE_MS } from '../../support/liveCabin';
import { renderScreen } from '../../support/renderSignedIn';
import { advanceTime } from '../../support/timers';

const NOTICE = /3D view isn't available/;

async function renderCabinView() {
  const graphics = createFakeGraphics();
  const useProps = create(() => ({ design: buildDesign(), preset: 'corner' }));
  function CabinScreen() {
    return <CabinView isInteractive {...useProps()} />;
  }
  const { navigation } = await renderScreen('Wizard', CabinScreen, { adapters: { graphics } });
  await setLayout({ width: 390, height: 380 });
  return { graphics, navigation, setProps: (props) => act(async () => useProps.setState(props)) };
}

function buildFloorDesign(id: string) {
  return buildDesign({ floor: buildCatalogOption({ id, surface: 'floor' }) });
}

function findLastCallIndex(gl, callName) {
  return gl.calls.findLastIndex(({ name }) => name === callName);
}

function getView() {
  return screen.getByRole('img', { name: /^3D view/ });
}

beforeEach(() => jest.useFakeTimers());

describe('drawing', () => {
  test('the view describes the design', async () => {
    await renderCabinView();

    expect(getView()).toHaveAccessibleName(/Walls: Walnut.*Floors: Black marble.*Lights on, doors closed/);
  });

  test('every frame ends with endFrameEXP', async () => {
    await renderCabinView();

    const gl = await deliverContext();

    expect(gl.countCalls('endFrameEXP')).toBe(2);
    expect(gl.calls.at(-1).name).toBe('endFrameEXP');
  });

  test('only Android waits for the previous frame', async () => {
    await renderCabinView();

    const gl = await deliverContext();

    expect(gl.countCalls('flushEXP')).toBe(Platform.select({ android: 2, ios: 0 }));
  });

  test('an idle view makes no GL call', async () => {
    await renderCabinView();
    const gl = await deliverContext();
    const callCount = gl.calls.length;

    await advanceTime(60_000);

    expect(gl.calls.length).toBe(callCount);
  });

  test('the view is busy from a change until its final frame', async () => {
    const { setProps } = await renderCabinView();
    await deliverContext();

    await setProps({ design: buildFloorDesign('slate') });
    expect(getView()).toBeBusy();
    await advanceTime(SETTLE_MS);

    expect(getView()).not.toBeBusy();
  });

  test('a drag draws a frame', async () => {
    await renderCabinView();
    const gl = await deliverContext();
    const frameCount = gl.countCalls('endFrameEXP');

    fireGestureHandler(getByGestureTestId('camera-drag'), [{ translationX: 0 }, { translationX: 40 }]);
    await advanceTime(1);

    expect(gl.countCalls('endFrameEXP')).toBeGreaterThan(frameCount);
  });

  test('the viewport follows the layout in pixels', async () => {
    await renderCabinView();
    const gl = await deliverContext();

    await setLayout({ width: 300, height: 200 });
    await advanceTime(SETTLE_MS);

    const { args } = gl.calls.findLast(({ name }) => name === 'viewport');
    expect(args).toEqual([0, 0, 300 * PixelRatio.get(), 200 * PixelRatio.get()]);
  });
});

describe('textures', () => {
  test('a texture is decoded once however often it is selected', async () => {
    const { setProps } = await renderCabinView();
    const gl = await deliverContext();

    for (const floorId of ['slate', 'oak', 'slate']) {
      await setProps({ design: buildFloorDesign(floorId) });
      await advanceTime(SETTLE_MS);
    }

    expect(countTextureUploads(gl, 'slate-texture')).toBe(1);
  });

  test('a design is drawn in its base color while its texture loads', async () => {
    const { graphics } = await renderCabinView();
    graphics.loadTextureSource.mockReturnValue(new Promise(() => {}));

    const gl = await deliverContext();

    expect(gl.countCalls('endFrameEXP')).toBeGreaterThan(0);
    expect(getView()).toBeBusy();
  });

  test('a texture that arrives after a later change is not drawn', async () => {
    const { graphics, setProps } = await renderCabinView();
    const gl = await deliverContext();
    let finishLoad;
    graphics.loadTextureSource.mockReturnValueOnce(new Promise((resolve) => (finishLoad = resolve)));
    await setProps({ design: buildFloorDesign('slate') });
    await setProps({ design: buildFloorDesign('oak') });

    finishLoad({ localUri: 'file:///slate-texture.jpg', width: 8, height: 8 });
    await advanceTime(SETTLE_MS);

    expect(countTextureUploads(gl, 'slate-texture')).toBe(0);
    expect(countTextureUploads(gl, 'oak-texture')).toBe(1);
  });

  test('the view settles and stays idle while a texture keeps failing', async () => {
    const { graphics } = await renderCabinView();
    graphics.loadTextureSource.mockRejectedValue(new Error('Unreadable file.'));
    const gl = await deliverContext();

    await advanceTime(60_000);

    expect(getView()).not.toBeBusy();
    expect(gl.countCalls('endFrameEXP')).toBe(2);
  });

  test('a failed texture is retried', async () => {
    const { graphics, setProps } = await renderCabinView();
    const gl = await deliverContext();
    graphics.loadTextureSource.mockRejectedValueOnce(new Error('Unreadable file.'));

    await setProps({ design: buildFloorDesign('slate') });
    await advanceTime(5_000);

    expect(countTextureUploads(gl, 'slate-texture')).toBe(1);
  });
});

describe('upcoming textures', () => {
  test('they are uploaded without drawing', async () => {
    const { setProps } = await renderCabinView();
    const gl = await deliverContext();
    const drawCallCount = gl.countCalls('drawElements');

    await setProps({ upcomingTextureIds: ['slate-texture'] });
    await advanceTime(SETTLE_MS);

    expect(countTextureUploads(gl, 'slate-texture')).toBe(1);
    expect(gl.countCalls('drawElements')).toBe(drawCallCount);
  });

  test('they are submitted to the GPU before the next frame', async () => {
    const { setProps } = await renderCabinView();
    const gl = await deliverContext();

    await setProps({ upcomingTextureIds: ['slate-texture'] });
    await advanceTime(SETTLE_MS);

    const submitCallName = Platform.select({ android: 'flushEXP', ios: 'endFrameEXP' });
    expect(findLastCallIndex(gl, submitCallName)).toBeGreaterThan(findLastCallIndex(gl, 'texSubImage2D'));
  });

  test('they wait for the final frame', async () => {
    const { setProps } = await renderCabinView();
    const gl = await deliverContext();

    await setProps({ design: buildFloorDesign('oak'), upcomingTextureIds: ['slate-texture'] });
    await advanceTime(SETTLE_MS);

    expect(findLastCallIndex(gl, 'texSubImage2D')).toBeGreaterThan(findLastCallIndex(gl, 'drawElements'));
  });

  test('they are not uploaded while the app is inactive', async () => {
    const { setProps } = await renderCabinView();
    const gl = await deliverContext();
    await setAppState('inactive');

    await setProps({ upcomingTextureIds: ['slate-texture'] });
    await advanceTime(SETTLE_MS);

    expect(countTextureUploads(gl, 'slate-texture')).toBe(0);
  });
});

describe('a print that fails to load', () => {
  const MESSAGE = "Your print hasn't loaded yet";

  async function selectUnreadablePrint() {
    const { graphics, setProps } = await renderCabinView();
    await deliverContext();
    graphics.loadTextureSource.mockRejectedValueOnce(new Error('Unreadable file.'));
    await setProps({ design: buildDesign({ ceiling: null, print: { fileId: 'print-1', transform: null } }) });
    await advanceTime(SETTLE_MS);
    return setProps;
  }

  test('shows a notice', async () => {
    await selectUnreadablePrint();

    expect(screen.getByText(MESSAGE)).toBeVisible();
  });

  test('loses its notice as soon as it is replaced', async () => {
    const setProps = await selectUnreadablePrint();

    await setProps({ design: buildDesign() });

    expect(screen.queryByText(/loaded yet/)).toBeNull();
  });

  test('loses its notice once a retry succeeds', async () => {
    await selectUnreadablePrint();

    await advanceTime(5_000);

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});

describe('context lifecycle', () => {
  test('a second context replaces the first', async () => {
    const { setProps } = await renderCabinView();
    const firstGl = await deliverContext();
    await setProps({ design: buildFloorDesign('slate') });
    const firstCallCount = firstGl.calls.length;

    const secondGl = await deliverContext();

    expect(firstGl.calls.length).toBe(firstCallCount);
    expect(countTextureUploads(secondGl, 'slate-texture')).toBe(1);
    expect(getView()).not.toBeBusy();
  });

  test('a context that was destroyed without an event is not a GPU failure', async () => {
    await renderCabinView();

    await deliverContext(createFakeGlContext({ getParameter: () => undefined }));

    expect(screen.queryByText(NOTICE)).toBeNull();
    expect(getView()).toBeBusy();
  });

  test('an inactive app makes no GL call', async () => {
    await renderCabinView();
    await setAppState('inactive');

    const gl = await deliverContext();

    expect(gl.calls.length).toBe(0);
  });

  test('a change made while the app is inactive is drawn on return', async () => {
    const { setProps } = await renderCabinView();
    const gl = await deliverContext();
    await setAppState('inactive');
    await setProps({ design: buildFloorDesign('slate') });
    await advanceTime(SETTLE_MS);

    await setAppState('active');
    await advanceTime(SETTLE_MS);

    expect(countTextureUploads(gl, 'slate-texture')).toBe(1);
  });

  test('a covered screen has no GLView', async () => {
    const { navigation } = await renderCabinView();

    await act(async () => navigation.navigate('Visualizer'));

    expect(screen.UNSAFE_queryByType(GLView)).toBeNull();
  });

  test('the view of a covered screen loads nothing after its return', async () => {
    const { graphics, navigation, setProps } = await renderCabinView();
    await deliverContext();
    await act(async () => navigation.navigate('Visualizer'));
    await setProps({ design: buildFloorDesign('slate') });
    graphics.loadTextureSource.mockClear();

    await act(async () => navigation.goBack());
    await setLayout({ width: 390, height: 380 });
    await advanceTime(SETTLE_MS);

    expect(graphics.loadTextureSource).not.toHaveBeenCalled();
  });

  test('time in the background does not count toward the context timeout', async () => {
    await renderCabinView();

    await setAppState('background');
    await advanceTime(2 * CONTEXT_TIMEOUT_MS);
    await setAppState('active');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

describe('swatch fallback', () => {
  test('swatches appear when no context arrives', async () => {
    await renderCabinView();

    await advanceTime(CONTEXT_TIMEOUT_MS);

    expect(screen.getByText(NOTICE)).toBeVisible();
    expect(getView()).toHaveAccessibleName(/Walls: Walnut/);
  });

  test.each([
    ['on OpenGL ES 2', { supportsWebGL2: false }],
    ['when the driver rejects a shader', { getProgramParameter: () => false }],
  ])('swatches appear %s', async (_condition, overrides) => {
    await renderCabinView();

    await deliverContext(createFakeGlContext(overrides));

    expect(screen.getByText(NOTICE)).toBeVisible();
  });
});
