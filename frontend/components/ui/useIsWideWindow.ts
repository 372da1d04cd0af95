import { useColumnMargin } from './useColumnMargin';

/** Returns whether the window is wider than the content column, as on a tablet. */
export function useIsWideWindow(): boolean {
  return useColumnMargin() > 0;
}
