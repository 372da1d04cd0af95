import { act } from '@testing-library/react-native';
import { differenceInDays } from 'date-fns/differenceInDays';

import { renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { useSession } from '@/contexts/SessionContext';
import { useTemporaryFileCleanup } from '@/hooks/documents/useTemporaryFileCleanup';

function useCleanupWithSession() {
  useTemporaryFileCleanup();
  return useSession();
}

test('exports older than a day are deleted at start', async () => {
  const { adapters } = await renderSignedInHook(useTemporaryFileCleanup);

  const [time] = adapters.documents.deleteFilesSharedBefore.mock.lastCall;
  expect(differenceInDays(new Date(), time)).toBe(1);
});

test('nothing is deleted when the app unmounts while signed in', async () => {
  const { adapters, unmountAsync } = await renderSignedInHook(useTemporaryFileCleanup);

  await unmountAsync();

  expect(adapters.documents.deleteSharedFiles).not.toHaveBeenCalled();
  expect(adapters.images.deletePickedImages).not.toHaveBeenCalled();
});

test('exports and picked images are deleted at sign-out', async () => {
  const { adapters, result } = await renderSignedInHook(useCleanupWithSession);

  await act(() => result.current.signOut());

  expect(adapters.documents.deleteSharedFiles).toHaveBeenCalledTimes(1);
  expect(adapters.images.deletePickedImages).toHaveBeenCalledTimes(1);
});
