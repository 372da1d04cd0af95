import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { isWorkletFunction } from 'react-native-worklets';

import { buildErrorResponse, failWithNetworkError } from '@/__tests__/support/fakeApi';
import { holdNextRequest } from '@/__tests__/support/heldRequests';
import { buildPickedFile, buildPreparedImage, TEXT_HEADER } from '@/__tests__/support/imageFixtures';
import { chooseOption, pressButton } from '@/__tests__/support/interactions';
import { pickPhoto, renderOwnSample } from '@/__tests__/support/renderOwnSample';
import { findNearestCorner, moveCorner } from '@/domain/textures/sampleCorners';

test('a drag beside a corner moves that corner by the same distance', async () => {
  const { listTextureRequests } = await renderOwnSample();
  await pickPhoto();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('corner-drag'), [
      { x: 340, y: 160, translationX: 0, translationY: 0 },
      { translationX: 0, translationY: 0 },
      { translationX: 50, translationY: -50 },
    ]),
  );
  await pressButton('Next');

  expect(listTextureRequests()[0].corners[1]).toEqual([0.875, 0.125]);
});

test('the functions that a drag calls on the UI thread are worklets', async () => {
  await renderOwnSample();
  await pickPhoto();

  const { onBegin, onChange, onEnd, onFinalize } = getByGestureTestId('corner-drag').handlers;

  const functions = [onBegin, onChange, onEnd, onFinalize, findNearestCorner, moveCorner];
  expect(functions.map(isWorkletFunction)).not.toContain(false);
});

test('a corner can be selected and moved with buttons', async () => {
  await renderOwnSample();
  await pickPhoto();

  await chooseOption(/^Bottom left corner/);
  await pressButton('Move left');
  await pressButton('Move down');

  expect(screen.getByRole('radio', { name: 'Bottom left corner, 24% across, 76% down' })).toBeChecked();
});

test('a file that is no image is refused with the reason', async () => {
  const { images } = await renderOwnSample();
  images.pickFile.mockResolvedValue(buildPickedFile({ header: TEXT_HEADER }));

  await pressButton('Choose from gallery');

  expect(screen.getByText(/This file isn't an image/)).toBeOnTheScreen();
});

test('refused corners are explained and stay where they were put', async () => {
  const { server } = await renderOwnSample();
  server.once('POST /textures', () => buildErrorResponse(422, 'sample_too_small'));
  await pickPhoto();
  await pressButton('Move right');

  await pressButton('Next');

  expect(screen.getByText(/The marked area is too small/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Top left corner, 26% across, 25% down' })).toBeOnTheScreen();
});

test('a full storage is reported before the corners are marked', async () => {
  const { server } = await renderOwnSample();
  server.once('POST /files', () => buildErrorResponse(409, 'storage_quota_exceeded'));

  await pickPhoto();

  expect(screen.getByText(/Your storage is full/)).toBeOnTheScreen();
});

test('Next repeats a failed upload and continues', async () => {
  const { server } = await renderOwnSample();
  server.once('POST /files', failWithNetworkError);
  await pickPhoto();

  await pressButton('Next');

  expect(screen.getByLabelText('Real width')).toBeOnTheScreen();
});

test('Next waits for an upload that is still running', async () => {
  const { server } = await renderOwnSample();
  const releaseUpload = holdNextRequest(server, 'POST /files');
  await pickPhoto();

  await pressButton('Next');
  expect(screen.getByText('Uploading photo')).toBeOnTheScreen();
  await act(async () => releaseUpload());

  expect(screen.getByLabelText('Real width')).toBeOnTheScreen();
});

test('leaving with a photo asks first', async () => {
  await renderOwnSample();
  await pickPhoto();

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a photo that the screen is opened with is uploaded and can be marked', async () => {
  const { listTextureRequests } = await renderOwnSample({ photo: buildPreparedImage() });

  await pressButton('Next');

  expect(listTextureRequests()).toMatchObject([{ photoFileId: 'file-1' }]);
});
