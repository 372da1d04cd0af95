import { useImagePrefetch } from '@/hooks/useImagePrefetch';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useSharedFileCleanup } from '@/hooks/useSharedFileCleanup';

/** Runs the work that lasts while a user is signed in, without rendering the navigator again. */
export function BackgroundTasks(): null {
  useImagePrefetch();
  useLiveUpdates();
  useSharedFileCleanup();
  return null;
}
