import { useFontScale } from '@/hooks/ui/useFontScale';

const MIN_LARGE_FONT_SCALE = 1.4;

/** Returns whether the system text size is one at which text needs the full width of its container. */
export function useIsLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
