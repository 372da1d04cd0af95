import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { isWorkletFunction } from 'react-native-worklets';

import { buildProject } from '@/__tests__/support/factories';
import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { holdNextRequest } from '@/__tests__/support/heldRequests';
import { buildPreparedImage } from '@/__tests__/support/imageFixtures';
import { pressButton } from '@/__tests__/support/interactions';
import { createMemoryStorage } from '@/__tests__/support/memoryAdapters';
import { setOffline } from '@/__tests__/support/network';
import { flushUpdates, renderScreen, renderSignedIn } from '@/__tests__/support/renderSignedIn';
import { PrintFramingScreen } from '@/app/print/PrintFramingScreen';
import { FramedPrint } from '@/components/print/FramedPrint';
import { computePrintPanel } from '@/domain/cabinLayout/ceiling';
import {
  adjustPrint,
  computePrintCrop,
  computePrintPlacement,
  DEFAULT_PRINT_TRANSFORM,
} from '@/domain/images/printFraming';

async function renderFraming({ image, storage, ...projectValues }) {
  const project = buildProject(projectValues);
  const environment = await renderScreen('PrintFraming', PrintFramingScreen, {
    params: { projectId: project.id, image },
    projects: [project],
    adapters: { storage },
  });
  return { ...environment, project, getSavedProject: () => environment.server.projectsById.get(project.id) };
}

async function renderNewPrint(image = buildPreparedImage()) {
  const environment = await renderFraming({ image, ceilingOptionId: 'ceiling-1' });
  await fireEventAsync(screen.getByTestId('framing-stage'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 460 } },
  });
  return environment;
}

function getUploadConfig(server) {
  return server.findRequests('POST /files')[0].config;
}

describe('a new print', () => {
  test("is framed in the ceiling panel's proportions", async () => {
    const { project } = await renderNewPrint();
    const { widthMm, depthMm } = computePrintPanel(project);

    const [, { width, height }] = screen.getByTestId('print-frame').props.style;

    expect(width / height).toBeCloseTo(widthMm / depthMm);
  });

  test('replaces the catalog ceiling once it is uploaded', async () => {
    const { getSavedProject, navigation } = await renderNewPrint();

    await pressButton('Use');

    expect(getSavedProject()).toMatchObject({ ceilingOptionId: null, ceilingUploadId: 'file-1' });
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });

  test('is not discarded by going back without a question', async () => {
    const { navigation } = await renderNewPrint();

    await act(async () => navigation.goBack());

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('is not uploaded after Cancel', async () => {
    const { server, navigation } = await renderNewPrint();

    await pressButton('Cancel');

    expect(server.findRequests('POST /files')).toEqual([]);
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });
});

describe('framing', () => {
  test('with the buttons is saved with the print', async () => {
    const { getSavedProject } = await renderNewPrint();

    await pressButton('Rotate a quarter turn');
    await pressButton('Zoom in');
    await pressButton('Move up');
    await pressButton('Use');

    expect(getSavedProject().printTransform).toMatchObject({ zoom: 1.25, rotationDegrees: 90 });
    expect(getSavedProject().printTransform.centerY).toBeGreaterThan(0.5);
  });

  test('with a pinch is saved with the print', async () => {
    const { getSavedProject } = await renderNewPrint();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('print-pinch'), [{ scale: 1 }, { scale: 3 }]),
    );
    await pressButton('Use');

    expect(getSavedProject().printTransform.zoom).toBe(3);
  });

  test('states the resolution at full size', async () => {
    await renderNewPrint();

    expect(screen.getByText(/33 ppi at full size$/)).toBeOnTheScreen();
  });

  test.each([
    [1536, /^Only 8 ppi at full size.* Zoom out to sharpen it/],
    [768, /^Only 4 ppi at full size.* Print from a larger original/],
  ])('a zoomed image %d px high gives a warning with advice that can help', async (height, expected) => {
    await renderNewPrint(buildPreparedImage({ height }));

    await act(async () =>
      fireGestureHandler(getByGestureTestId('print-pinch'), [{ scale: 1 }, { scale: 4 }]),
    );

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('with a drag to the edge of the image disables only that direction', async () => {
    await renderNewPrint();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('print-drag'), [{ translationX: 0 }, { translationX: 900 }]),
    );

    expect(screen.getByRole('button', { name: 'Move right' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Move left' })).toBeEnabled();
  });
});

test('the functions that gestures call can run on the UI thread', () => {
  expect([adjustPrint, computePrintCrop, computePrintPlacement].every(isWorkletFunction)).toBe(true);
});

describe('the upload', () => {
  test('shows its progress and cannot be started twice', async () => {
    const { server } = await renderNewPrint();
    holdNextRequest(server, 'POST /files');
    await pressButton('Use');

    await act(async () => getUploadConfig(server).onUploadProgress({ progress: 0.64 }));

    expect(screen.getByRole('progressbar', { name: 'Uploading print' })).toHaveAccessibilityValue({
      now: 64,
    });
    expect(screen.getByRole('button', { name: 'Use' })).toBeDisabled();
  });

  test('is aborted by Cancel, leaving the design as it was', async () => {
    const { server, project, getSavedProject } = await renderNewPrint();
    const releaseUpload = holdNextRequest(server, 'POST /files');
    await pressButton('Use');

    await pressButton('Cancel');
    releaseUpload();
    await flushUpdates();

    expect(getUploadConfig(server).signal.aborted).toBe(true);
    expect(getSavedProject()).toEqual(project);
  });

  test('leaves the design as it was when it fails', async () => {
    const { server, project, getSavedProject } = await renderNewPrint();
    server.on('POST /files', () => buildErrorResponse(500, 'internal_error'));

    await pressButton('Use');

    expect(screen.getByText(/Your print wasn't uploaded/)).toBeOnTheScreen();
    expect(getSavedProject()).toEqual(project);
  });

  test('keeps the framing for Retry', async () => {
    const { server, getSavedProject } = await renderNewPrint();
    server.once('POST /files', () => buildErrorResponse(500, 'internal_error'));
    await pressButton('Rotate a quarter turn');
    await pressButton('Use');

    await pressButton('Retry');

    expect(getSavedProject().printTransform.rotationDegrees).toBe(90);
  });

  test('repeats its file id on Retry, so a lost response stores no second file', async () => {
    const { server } = await renderNewPrint();
    server.once('POST /files', () => buildErrorResponse(500, 'internal_error'));
    await pressButton('Use');

    await pressButton('Retry');

    const [firstId, secondId] = server.findRequests('POST /files').map(({ body }) => body.getAll('id')[0]);
    expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
  });

  test('fails with "You\'re offline" without a connection', async () => {
    await renderNewPrint();
    await setOffline(true);

    await pressButton('Use');

    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
  });
});

describe('the current print', () => {
  const currentPrint = {
    ceilingUploadId: 'print-1',
    printTransform: { ...DEFAULT_PRINT_TRANSFORM, zoom: 2 },
  };

  test('asks before a changed framing is discarded', async () => {
    const { navigation } = await renderFraming(currentPrint);
    await pressButton('Zoom in');

    await act(async () => navigation.goBack());

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('is reframed from its saved framing without an upload', async () => {
    const { server, getSavedProject } = await renderFraming(currentPrint);

    await pressButton('Zoom in');
    await pressButton('Use');

    expect(getSavedProject()).toMatchObject({ ceilingUploadId: 'print-1', printTransform: { zoom: 2.5 } });
    expect(server.findRequests('POST /files')).toEqual([]);
  });

  test('can be loaded again after a failed download', async () => {
    const storage = createMemoryStorage();
    const { download } = storage.openFileCache('user-1');
    download.mockRejectedValue(new Error('Download failed.'));
    await renderFraming({ ...currentPrint, storage });

    download.mockResolvedValue(buildPreparedImage());
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Use' })).toBeEnabled();
  });

  test('is reported as missing when another device has replaced it', async () => {
    await renderFraming({ ceilingOptionId: 'ceiling-1' });

    expect(screen.getByRole('heading', { name: 'No print to frame' })).toBeOnTheScreen();
  });
});

describe('FramedPrint', () => {
  test('the framed region covers a view of other proportions without being stretched', async () => {
    const squareCabin = buildProject({ cabinWidthMm: 1400, cabinDepthMm: 1400 });
    const leftEdge = { zoom: 1, centerX: 0, centerY: 0.5, rotationDegrees: 0 };
    await renderSignedIn(
      <FramedPrint print={{ fileId: 'print-1', transform: leftEdge }} size={squareCabin} />,
    );

    await fireEventAsync(screen.getByRole('img', { name: 'Your print' }), 'layout', {
      nativeEvent: { layout: { width: 120, height: 60 } },
    });

    // The cached test image has an aspect ratio of 4:3.
    expect(screen.UNSAFE_getByProps({ fileId: 'print-1' }).props.style).toMatchObject({
      left: 0,
      top: -30,
      width: 160,
      height: 120,
    });
  });
});
