import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { radii, spacing } from '@/config/theme';
import type { CornerName, SampleCorners } from '@/domain/textures/sampleCorners';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { Size } from '@/types/size';

const DIAMETER_POINTS = 100;
const ZOOM_SCALE = 3;

interface CornerMagnifierProps {
  uri: string;
  /** The size at which the editor displays the photo. */
  photoSize: Size;
  editorWidth: number;
  corners: SharedValue<SampleCorners>;
  draggedCorner: SharedValue<CornerName | null>;
}

/** Enlarges the photo around the corner that is being dragged, on the other side of the editor. */
export function CornerMagnifier({
  uri,
  photoSize,
  editorWidth,
  corners,
  draggedCorner,
}: CornerMagnifierProps): ReactNode {
  const styles = useStyles();
  const width = photoSize.width * ZOOM_SCALE;
  const height = photoSize.height * ZOOM_SCALE;
  const rightOffset = editorWidth - DIAMETER_POINTS - 2 * spacing.lg;

  const lensStyle = useAnimatedStyle(() => {
    const name = draggedCorner.get();
    const isOnRight = name !== null && corners.get()[name].x < 0.5;
    return { opacity: name ? 1 : 0, transform: [{ translateX: isOnRight ? rightOffset : 0 }] };
  });
  const photoStyle = useAnimatedStyle(() => {
    const { x, y } = corners.get()[draggedCorner.get() ?? 'topLeft'];
    return { transform: [{ translateX: -x * width }, { translateY: -y * height }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.lens, lensStyle]}>
      <Animated.View style={[styles.photo, photoStyle]}>
        <Image source={{ uri }} accessibilityLabel="" cachePolicy="none" style={{ width, height }} />
      </Animated.View>
      <Icon name="add" size={32} color="onOverlay" />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lens: {
    position: 'absolute',
    top: spacing.lg,
    left: spacing.lg,
    width: DIAMETER_POINTS,
    height: DIAMETER_POINTS,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onOverlay,
    backgroundColor: colors.sceneBackground,
    pointerEvents: 'none',
  },
  photo: { position: 'absolute', left: '50%', top: '50%' },
}));
