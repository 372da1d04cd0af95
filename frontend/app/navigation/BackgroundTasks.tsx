import { useImagePrefetch } from '@/hooks/useImagePrefetch';
import { useSharedFileCleanup } from '@/hooks/useSharedFileCleanup';

/** Runs the work that lasts while a user is signed in, without rendering the navigator again. */
export function BackgroundTasks(): null {
  useImagePrefetch();
  useSharedFileCleanup();
  return null;
}
