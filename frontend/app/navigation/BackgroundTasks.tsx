import { useUserRefresh } from '@/hooks/account/useUserRefresh';
import { useTemporaryFileCleanup } from '@/hooks/documents/useTemporaryFileCleanup';
import { useImagePrefetch } from '@/hooks/images/useImagePrefetch';
import { useUnknownOptionRefresh } from '@/hooks/materials/useUnknownOptionRefresh';
import { useLiveUpdates } from '@/hooks/network/useLiveUpdates';

/** Runs the work that lasts while a user is signed in, without rendering the navigator again. */
export function BackgroundTasks(): null {
  useImagePrefetch();
  useLiveUpdates();
  useTemporaryFileCleanup();
  useUnknownOptionRefresh();
  useUserRefresh();
  return null;
}
