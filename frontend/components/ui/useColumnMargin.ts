import { useWindowDimensions } from 'react-native';

import { sizes } from '@/config/theme';

/** Returns the width on each side of `layoutStyles.column`, which is 0 on a phone. */
export function useColumnMargin(): number {
  return Math.max((useWindowDimensions().width - sizes.maxContentWidth) / 2, 0);
}
