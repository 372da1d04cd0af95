import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/config/theme';

/** Returns the extra padding with which a Footer clears the home indicator. The keyboard may cover it. */
export function useFooterInset(): number {
  return Math.max(useSafeAreaInsets().bottom - spacing.md, 0);
}
