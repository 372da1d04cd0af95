import type { ReactNode } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes } from '@/config/theme';
import {
  CORNER_LABELS,
  type CornerName,
  describePosition,
  type PhotoPoint,
  type SampleCorners,
} from '@/domain/textures/sampleCorners';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

interface CornerHandleProps {
  name: CornerName;
  /** The position after the last drag, for screen readers. */
  position: PhotoPoint;
  liveCorners: SharedValue<SampleCorners>;
  /** The photo's outline within the parent. */
  frame: LayoutRectangle;
  isSelected: boolean;
  onPress: () => void;
}

export function CornerHandle({
  name,
  position,
  liveCorners,
  frame,
  isSelected,
  onPress,
}: CornerHandleProps): ReactNode {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = liveCorners.get()[name];
    return {
      transform: [{ translateX: frame.x + x * frame.width }, { translateY: frame.y + y * frame.height }],
    };
  });

  return (
    <Animated.View style={[styles.anchor, positionStyle]}>
      <Touchable
        role="radio"
        aria-label={`${CORNER_LABELS[name]}, ${describePosition(position)}`}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.target}
      >
        <View style={[styles.dot, isSelected && styles.selectedDot]} />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', left: -sizes.touchTarget / 2, top: -sizes.touchTarget / 2 },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 10,
    borderRadius: radii.full,
    backgroundColor: colors.onOverlayDisabled,
  },
  dot: {
    flex: 1,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onOverlay,
    backgroundColor: colors.onOverlay,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
  selectedDot: { backgroundColor: colors.primary },
}));
