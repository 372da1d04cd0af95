import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

const RING_WIDTH_POINTS = 2;
/** The space around a picture that its ring occupies. */
export const RING_INSET_POINTS = 2 * RING_WIDTH_POINTS;

interface SelectionRingProps extends PropsWithChildren {
  isSelected: boolean;
  /** The corner radius of the picture inside the ring. */
  borderRadius: number;
  /** A SelectionMarker above the picture. */
  marker?: ReactNode;
  /** Gives the ring its size. */
  style: StyleProp<ViewStyle>;
  pictureStyle?: StyleProp<ViewStyle>;
}

/** Clips its children to a picture, which has a ring around it while it is selected. */
export function SelectionRing({
  isSelected,
  borderRadius,
  marker,
  style,
  pictureStyle,
  children,
}: SelectionRingProps): ReactNode {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.ring,
        isSelected && styles.selectedRing,
        { borderRadius: borderRadius + RING_INSET_POINTS },
        style,
      ]}
    >
      <View style={[styles.picture, { borderRadius }, pictureStyle]}>{children}</View>
      {marker}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: { padding: RING_WIDTH_POINTS, borderWidth: RING_WIDTH_POINTS, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceVariant,
  },
}));
