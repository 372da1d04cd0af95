import { renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { useSharedFileCleanup } from '@/hooks/useSharedFileCleanup';

test('earlier exports are deleted at start, and not again on a render', async () => {
  const { adapters, rerenderAsync } = await renderSignedInHook(useSharedFileCleanup);

  await rerenderAsync(undefined);

  expect(adapters.documents.deleteSharedFiles).toHaveBeenCalledTimes(1);
});

test('exports are deleted when the signed-in screens unmount', async () => {
  const { adapters, unmountAsync } = await renderSignedInHook(useSharedFileCleanup);
  adapters.documents.deleteSharedFiles.mockClear();

  await unmountAsync();

  expect(adapters.documents.deleteSharedFiles).toHaveBeenCalledTimes(1);
});
