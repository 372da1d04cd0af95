import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { useState } from 'react';

import { createDeferred } from '@/__tests__/support/heldRequests';
import { buildPickedFile, buildPreparedImage, createFakeImages } from '@/__tests__/support/imageFixtures';
import { pressButton } from '@/__tests__/support/interactions';
import { setOffline } from '@/__tests__/support/network';
import { flushUpdates, renderScreen } from '@/__tests__/support/renderSignedIn';
import { PrintPickerSheet } from '@/components/print/PrintPickerSheet';
import { ImagePickError } from '@/domain/images/imageRules';
import { loadPickTarget } from '@/services/pickRecord';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

function PickerScreen() {
  const [isVisible, setIsVisible] = useState(true);
  return <PrintPickerSheet projectId="project-1" isVisible={isVisible} onClose={() => setIsVisible(false)} />;
}

async function renderPicker() {
  const images = createFakeImages();
  return { images, ...(await renderScreen('Tabs', PickerScreen, { adapters: { images } })) };
}

test.each([
  ['Choose from gallery', 'gallery'],
  ['Take a photo', 'camera'],
])('"%s" opens the framing screen with an image from the %s', async (label, source) => {
  const { images, navigation } = await renderPicker();

  await pressButton(label);

  expect(images.pickFile).toHaveBeenCalledWith(source);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PrintFraming',
    params: { projectId: 'project-1', image: buildPreparedImage() },
  });
});

test('cancelling the system picker returns to the sheet', async () => {
  const { images } = await renderPicker();
  images.pickFile.mockResolvedValue(null);

  await pressButton('Choose from gallery');

  expect(screen.getByRole('heading', { name: 'Upload print' })).toBeOnTheScreen();
});

test('a refused file is explained in the sheet', async () => {
  const { images } = await renderPicker();
  images.pickFile.mockResolvedValue(buildPickedFile({ sizeBytes: 15 * 1024 * 1024 }));

  await pressButton('Choose from gallery');

  expect(screen.getByText(/It is 15 MB and the limit is 10 MB/)).toBeOnTheScreen();
});

test('a denied permission links to the settings', async () => {
  const { images } = await renderPicker();
  images.pickFile.mockRejectedValue(new ImagePickError({ code: 'permissionDenied', source: 'camera' }));
  await pressButton('Take a photo');

  await pressButton('Open Settings');

  expect(screen.getByText(/needs your permission to use the camera/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the gallery works after the camera permission was denied', async () => {
  const { images, navigation } = await renderPicker();
  images.pickFile.mockRejectedValueOnce(new ImagePickError({ code: 'permissionDenied', source: 'camera' }));
  await pressButton('Take a photo');

  await pressButton('Choose from gallery');

  expect(navigation.getCurrentRoute().name).toBe('PrintFraming');
});

test('no picker opens while offline', async () => {
  const { images } = await renderPicker();
  await setOffline(true);

  await pressButton('Choose from gallery');

  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  expect(images.pickFile).not.toHaveBeenCalled();
});

describe('while an image is being prepared', () => {
  async function startSlowPick() {
    const environment = await renderPicker();
    const { promise, resolve: finishConversion } = createDeferred();
    environment.images.convertImage.mockReturnValue(promise);
    await pressButton('Choose from gallery');
    return { ...environment, finishConversion };
  }

  test('another tap opens no second picker', async () => {
    const { images } = await startSlowPick();

    await pressButton('Take a photo');

    expect(screen.getByLabelText('Preparing image')).toBeOnTheScreen();
    expect(images.pickFile).toHaveBeenCalledTimes(1);
  });

  test('dismissing the sheet discards the image', async () => {
    const { navigation, finishConversion } = await startSlowPick();

    await pressButton('Dismiss');
    finishConversion(buildPreparedImage());
    await flushUpdates();

    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });
});

test('the project is recorded for recovery while the sheet is open', async () => {
  await renderPicker();

  expect(await loadPickTarget('user-1')).toEqual({ projectId: 'project-1', surface: 'ceiling' });
});

test('closing the sheet removes the recovery record', async () => {
  await renderPicker();

  await pressButton('Dismiss');

  expect(await loadPickTarget('user-1')).toBeUndefined();
});
