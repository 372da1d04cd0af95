import { useImagePrefetch } from '@/hooks/useImagePrefetch';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useTemporaryFileCleanup } from '@/hooks/useTemporaryFileCleanup';

/** Runs the work that lasts while a user is signed in, without rendering the navigator again. */
export function BackgroundTasks(): null {
  useImagePrefetch();
  useLiveUpdates();
  useTemporaryFileCleanup();
  return null;
}
