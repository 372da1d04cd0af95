import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { radii, sizes, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

/** Says that the live view shows a plain color in place of an image. The view retries by itself. */
export function MissingTextureNotice({ isOnlyPrintMissing }: { isOnlyPrintMissing: boolean }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.overlay}>
      <View role="status" aria-live="polite" style={styles.notice}>
        <Icon name="cloud-offline-outline" size={18} color="onOverlay" />
        <OverlayLabel variant="captionStrong" style={styles.message}>
          {isOnlyPrintMissing ? "Your print hasn't loaded yet" : "Some finishes haven't loaded yet"}
        </OverlayLabel>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Centered, because the screens put their buttons along the view's edges.
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: sizes.touchTarget + spacing.lg,
    pointerEvents: 'none',
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.overlay,
  },
  message: { flexShrink: 1 },
}));
