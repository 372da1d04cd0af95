import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

/** The height of the 3D view that continues behind the panel's rounded corners. */
export const PANEL_OVERLAP_POINTS = 16;

/** The surface below the 3D view. */
export function WizardPanel({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  // A percentage has no effect inside WizardBody's scroll view.
  const minHeight = useIsLargeText() ? windowHeight / 3 : '44%';

  return <View style={[styles.panel, { minHeight }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    marginTop: -PANEL_OVERLAP_POINTS,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
