import type { PropsWithChildren, ReactNode } from 'react';

import { SelectionRing } from '@/components/ui/SelectionRing';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

export const SWATCH_SIZE_POINTS = 48;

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
    >
      <SelectionRing
        isSelected={isSelected}
        borderRadius={borderRadius}
        style={styles.ring}
        pictureStyle={styles.picture}
      >
        {children}
      </SelectionRing>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: { width: SWATCH_SIZE_POINTS, height: SWATCH_SIZE_POINTS },
  picture: { backgroundColor: colors.divider },
}));
