import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

export const SWATCH_SIZE_POINTS = 48;
const RING_WIDTH_POINTS = 2;

interface SwatchButtonProps {
  label: string;
  /** The corner radius of the picture inside the ring. */
  borderRadius: number;
  isSelected: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

/** A radio button of a SwatchRow, which shows its children as a picture. */
export function SwatchButton({
  label,
  borderRadius,
  isSelected,
  isLoading = false,
  onPress,
  children,
}: PropsWithChildren<SwatchButtonProps>): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      aria-busy={isLoading}
      onPress={onPress}
      style={[
        styles.ring,
        isSelected && styles.selectedRing,
        { borderRadius: borderRadius + 2 * RING_WIDTH_POINTS },
      ]}
    >
      <View style={[styles.picture, { borderRadius }]}>{children}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: SWATCH_SIZE_POINTS,
    height: SWATCH_SIZE_POINTS,
    padding: RING_WIDTH_POINTS,
    borderWidth: RING_WIDTH_POINTS,
    borderColor: colors.surface,
  },
  selectedRing: { borderColor: colors.primary },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.divider,
  },
}));
