import { useWindowDimensions } from 'react-native';

import { useFontScale } from '@/hooks/ui/useFontScale';

const MIN_REGULAR_WIDTH_POINTS = 375;

/** Returns whether the wizard's buttons need their compact form at the current text size. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH_POINTS * useFontScale();
}
