import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { OverlayButton } from '@/components/ui/OverlayButton';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useFontScale } from '@/hooks/ui/useFontScale';

const WINDOW_HEIGHT_FRACTION = 0.33;

/** The top of a sheet that starts with a picture. It does not scroll, so it shrinks as the text grows. */
export function SheetPicture({ onClose, children }: PropsWithChildren<{ onClose: () => void }>): ReactNode {
  const styles = useStyles();
  const height = (useWindowDimensions().height * WINDOW_HEIGHT_FRACTION) / useFontScale();

  return (
    <View style={[styles.frame, { height }]}>
      {children}
      <View style={styles.handle} />
      <OverlayButton isIconOnly icon="close" label="Dismiss" onPress={onClose} style={styles.closeButton} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    marginBottom: spacing.md,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    position: 'absolute',
    top: 10,
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onOverlayDisabled,
  },
  closeButton: { position: 'absolute', top: spacing.lg, right: spacing.lg },
}));
