import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

interface PageIndicatorProps {
  labels: string[];
  pageIndex: number;
  /** The alternative to swiping. */
  onPress: () => void;
}

export function PageIndicator({ labels, pageIndex, onPress }: PageIndicatorProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={`${labels[pageIndex]}, ${pageIndex + 1} of ${labels.length}. Next picture`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <OverlayLabel variant="captionStrong" style={styles.label}>
          {labels[pageIndex]}
        </OverlayLabel>
        {labels.map((label, index) => (
          <View key={label} style={[styles.dot, index === pageIndex && styles.selectedDot]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  label: { marginEnd: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.full, backgroundColor: colors.onOverlayDisabled },
  selectedDot: { width: 16, backgroundColor: colors.onOverlay },
}));
