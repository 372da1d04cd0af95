import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { MAX_HEADER_FONT_SCALE, radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { SheetPicture } from './SheetPicture';

const ENTRY_OFFSET_POINTS = 120;
const CLOSING_DRAG_POINTS = 80;
const SLIDE_SPRING = { duration: 220, dampingRatio: 1 };

interface SheetPanelProps {
  title: string;
  picture?: ReactNode;
  isFullHeight: boolean;
  onClose: () => void;
}

/** The surface of a Sheet. It slides in, and closes when its header is dragged down. */
export function SheetPanel({
  title,
  picture,
  isFullHeight,
  onClose,
  children,
}: PropsWithChildren<SheetPanelProps>): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(ENTRY_OFFSET_POINTS);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withSpring(0, SLIDE_SPRING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      offset.set(withSpring(0, SLIDE_SPRING));
      if (translationY > CLOSING_DRAG_POINTS) {
        scheduleOnRN(onClose);
      }
    });

  return (
    <Animated.View style={[layoutStyles.column, styles.panel, isFullHeight && layoutStyles.fill, slideStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          {picture ? (
            <SheetPicture onClose={onClose}>{picture}</SheetPicture>
          ) : (
            <View style={styles.handle} />
          )}
          <View style={styles.titleRow}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            {!picture && <IconButton icon="close" label="Dismiss" variant="muted" onPress={onClose} />}
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: 10,
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  title: { flex: 1, minWidth: 0 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
