import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { DoubleTapGuard } from './DoubleTapGuard';
import { layoutStyles } from './layoutStyles';

/**
 * The bar that holds a screen's main action, clear of the home indicator. Give it a new `key` when a press
 * replaces that action with another, so that a double tap does not run both.
 */
export function Footer({
  hasDivider = true,
  children,
}: PropsWithChildren<{ hasDivider?: boolean }>): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.bar, hasDivider && styles.divider, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      <View style={[layoutStyles.column, styles.content]}>{children}</View>
      <DoubleTapGuard />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingTop: spacing.md, backgroundColor: colors.surface },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
