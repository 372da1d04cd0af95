import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/config/theme';

/** Returns the factor by which a length that holds text must grow for the system text size. */
export function useFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
