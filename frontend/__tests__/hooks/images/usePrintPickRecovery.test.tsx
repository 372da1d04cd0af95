import { buildPickedFile, buildPreparedImage, createFakeImages } from '@/__tests__/support/imageFixtures';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { usePrintPickRecovery } from '@/hooks/images/usePrintPickRecovery';
import { loadPrintPickProjectId, savePrintPickProjectId } from '@/services/printPickRecord';
import { showToast } from '@/utils/showToast';

jest.mock('@/utils/showToast');

let images;

beforeEach(() => {
  images = createFakeImages();
  images.getInterruptedPick.mockResolvedValue(buildPickedFile());
});

function FirstScreen() {
  usePrintPickRecovery();
  return null;
}

async function startApp() {
  const { navigation } = await renderScreen('Tabs', FirstScreen, { adapters: { images } });
  return navigation.getRootState().routes;
}

test("an interrupted capture opens on its project's framing screen, above the ceiling step", async () => {
  await savePrintPickProjectId('user-1', 'project-1');

  const routes = await startApp();

  expect(routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'Wizard', params: { projectId: 'project-1', step: 3 } },
    { name: 'PrintFraming', params: { projectId: 'project-1', image: buildPreparedImage() } },
  ]);
});

test("another user's interrupted capture is not opened", async () => {
  await savePrintPickProjectId('user-2', 'project-1');

  expect(await startApp()).toHaveLength(1);
});

test('a record without a capture is discarded', async () => {
  await savePrintPickProjectId('user-1', 'project-1');
  images.getInterruptedPick.mockResolvedValue(null);

  const routes = await startApp();

  expect(routes).toHaveLength(1);
  expect(await loadPrintPickProjectId('user-1')).toBeNull();
});

test('earlier picks are deleted when there is nothing to recover', async () => {
  await startApp();

  expect(images.deletePickedImages).toHaveBeenCalledTimes(1);
});

test('a recovered capture is not deleted', async () => {
  await savePrintPickProjectId('user-1', 'project-1');

  await startApp();

  expect(images.deletePickedImages).not.toHaveBeenCalled();
});

test('a capture that cannot be decoded is reported', async () => {
  await savePrintPickProjectId('user-1', 'project-1');
  images.convertImage.mockRejectedValue(new Error('Decoding failed.'));

  await startApp();

  expect(showToast).toHaveBeenCalledWith(expect.stringContaining("We couldn't open this image"), 'error');
});
