import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** The height of the 3D view that continues behind the panel's rounded corners. */
export const PANEL_OVERLAP_POINTS = 16;
const LARGE_TEXT_MIN_HEIGHT_POINTS = 410;

/** The surface below the 3D view. */
export function WizardPanel({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.panel, { minHeight: useIsLargeText() ? LARGE_TEXT_MIN_HEIGHT_POINTS : '44%' }]}>
      {children}
    </View>
  );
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
