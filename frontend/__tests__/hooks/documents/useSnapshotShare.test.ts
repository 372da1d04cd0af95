import { act } from '@testing-library/react-native';

import { buildDesign, buildProject } from '@/__tests__/support/factories';
import { renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { advanceTime } from '@/__tests__/support/timers';
import { INTERIOR_VIEW } from '@/config/graphics';
import { useSnapshotShare } from '@/hooks/documents/useSnapshotShare';
import { showToast } from '@/utils/showToast';

const mockRenderSnapshots = jest.fn();

jest.mock('@/hooks/scene/useSnapshotRenderer', () => ({ useSnapshotRenderer: () => mockRenderSnapshots }));
jest.mock('@/utils/showToast');

const VIEW_URI = 'data:image/jpeg;base64,corner';

async function shareSnapshot() {
  const { result, adapters } = await renderSignedInHook(() => useSnapshotShare(buildProject()));
  await act(async () => result.current.shareSnapshot(buildDesign(), INTERIOR_VIEW));
  return adapters.documents;
}

test('a caption that never appears is reported', async () => {
  jest.useFakeTimers();
  mockRenderSnapshots.mockResolvedValue([{ uri: VIEW_URI, hasAllTextures: true }]);

  await shareSnapshot();
  await advanceTime(10_000);

  expect(showToast).toHaveBeenLastCalledWith(expect.stringContaining("couldn't make a 3D image"), 'error');
});

test('a picture that lacks a texture is refused', async () => {
  mockRenderSnapshots.mockResolvedValue([{ uri: VIEW_URI, hasAllTextures: false }]);

  const documents = await shareSnapshot();

  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('Connect to the internet'), 'error');
  expect(documents.shareJpeg).not.toHaveBeenCalled();
});

test('sharing without a GPU is reported', async () => {
  mockRenderSnapshots.mockRejectedValue(new Error('No GPU.'));

  await shareSnapshot();

  expect(showToast).toHaveBeenCalledWith(expect.stringContaining("couldn't make a 3D image"), 'error');
});
