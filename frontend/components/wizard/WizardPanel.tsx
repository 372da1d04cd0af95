import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** The height of the 3D view that continues behind the panel's rounded corners. */
export const PANEL_OVERLAP_POINTS = 16;

/** The surface below the 3D view. */
export function WizardPanel({ children }: PropsWithChildren): ReactNode {
  const minHeight = useIsLargeText() ? '52%' : '44%';
  return <View style={[useStyles().panel, { minHeight }]}>{children}</View>;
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
