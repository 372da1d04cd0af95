import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/config/theme';

/** Returns the padding that keeps the end of a sheet's content clear of the home indicator. */
export function useSheetBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}
