import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/config/theme';

const column = { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' } as const;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Centers content at a readable width on tablets. */
  column,
  /** The `contentContainerStyle` of a scrolling page. */
  scrollContent: {
    ...column,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
