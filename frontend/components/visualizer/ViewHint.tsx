import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { radii, spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { describeFigure } from '@/domain/cabin/describeFigure';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { CabinDesign, ScaleFigure } from '@/types/design';

/** States the size of `figure`, or without one, how to use the view. */
export function ViewHint({ design, figure }: { design: CabinDesign; figure?: ScaleFigure }): ReactNode {
  const styles = useStyles();
  const { units } = usePreferences();

  return (
    <View aria-live="polite" style={styles.hint}>
      <OverlayLabel variant="caption">
        {figure ? describeFigure(figure, design, units) : 'Drag, or tap a surface'}
      </OverlayLabel>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
}));
