import { useWindowDimensions } from 'react-native';

import { useFontScale } from '@/hooks/ui/useFontScale';

const MIN_REGULAR_WIDTH_POINTS = 375;

/** Returns whether a row of buttons needs its compact form at the current text size. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH_POINTS * useFontScale();
}
