import { buildPickedFile, buildPreparedImage, createFakeImages } from '@/__tests__/support/imageFixtures';
import { renderScreen } from '@/__tests__/support/renderSignedIn';
import { usePickRecovery } from '@/hooks/images/usePickRecovery';
import { loadPickTarget, savePickTarget } from '@/services/pickRecord';
import { showToast } from '@/utils/showToast';

jest.mock('@/utils/showToast');

const CEILING_TARGET = { projectId: 'project-1', surface: 'ceiling' };

let images;

beforeEach(() => {
  images = createFakeImages();
  images.getInterruptedPick.mockResolvedValue(buildPickedFile());
});

function FirstScreen() {
  usePickRecovery();
  return null;
}

async function startApp() {
  const { navigation } = await renderScreen('Tabs', FirstScreen, { adapters: { images } });
  return navigation.getRootState().routes;
}

test("an interrupted capture opens on its project's framing screen, above the ceiling step", async () => {
  await savePickTarget('user-1', CEILING_TARGET);

  const routes = await startApp();

  expect(routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'Wizard', params: { projectId: 'project-1', step: 3 } },
    { name: 'PrintFraming', params: { projectId: 'project-1', image: buildPreparedImage() } },
  ]);
});

test('an interrupted photo of a sample opens in Your sample, above its step', async () => {
  const target = { projectId: 'project-1', surface: 'wall', walls: ['rear'] };
  await savePickTarget('user-1', target);

  const routes = await startApp();

  expect(routes.slice(1)).toMatchObject([
    { name: 'Wizard', params: { projectId: 'project-1', step: 2 } },
    { name: 'OwnSample', params: { ...target, photo: buildPreparedImage() } },
  ]);
});

test("another user's interrupted capture is not opened", async () => {
  await savePickTarget('user-2', CEILING_TARGET);

  expect(await startApp()).toHaveLength(1);
});

test('a record without a capture is discarded', async () => {
  await savePickTarget('user-1', CEILING_TARGET);
  images.getInterruptedPick.mockResolvedValue(null);

  const routes = await startApp();

  expect(routes).toHaveLength(1);
  expect(await loadPickTarget('user-1')).toBeUndefined();
});

test('earlier picks are deleted when there is nothing to recover', async () => {
  await startApp();

  expect(images.deletePickedImages).toHaveBeenCalledTimes(1);
});

test('a recovered capture is not deleted', async () => {
  await savePickTarget('user-1', CEILING_TARGET);

  await startApp();

  expect(images.deletePickedImages).not.toHaveBeenCalled();
});

test('a capture that cannot be decoded is reported', async () => {
  await savePickTarget('user-1', CEILING_TARGET);
  images.convertImage.mockRejectedValue(new Error('Decoding failed.'));

  await startApp();

  expect(showToast).toHaveBeenCalledWith(expect.stringContaining("We couldn't open this image"), 'error');
});
