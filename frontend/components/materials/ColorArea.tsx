import type { HsvColor } from 'colord';
import clamp from 'lodash/clamp';
import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import { radii } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

const THUMB_SIZE_POINTS = 26;

/** Fractions of the area's width and height, from its top left. */
interface AreaPosition {
  x: number;
  y: number;
}

interface ColorAreaProps {
  testId: string;
  thumb: AreaPosition & { color: string };
  getChanges: (position: AreaPosition) => Partial<HsvColor>;
  onDrag: (changes: Partial<HsvColor>) => void;
  onDragEnd: (changes: Partial<HsvColor>) => void;
  style: StyleProp<ViewStyle>;
}

/** A thumb that follows a finger over its children, which are gradients. */
export function ColorArea({
  testId,
  thumb,
  getChanges,
  onDrag,
  onDragEnd,
  style,
  children,
}: PropsWithChildren<ColorAreaProps>): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 1, height: 1 });
  const lastChangesRef = useRef<Partial<HsvColor>>({});

  const handleTouch = useLatestCallback(({ x, y }: { x: number; y: number }) => {
    lastChangesRef.current = getChanges({ x: clamp(x / size.width, 0, 1), y: clamp(y / size.height, 0, 1) });
    onDrag(lastChangesRef.current);
  });
  // iOS sends a tap's last event after the touch has gone, so that event's position is not reliable.
  const handleTouchEnd = useLatestCallback(() => onDragEnd(lastChangesRef.current));

  // A tap ends without activating the gesture, so this uses `onFinalize` instead of `onEnd`.
  const dragGesture = Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch)
    .onFinalize(handleTouchEnd);

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        testID={testId}
        collapsable={false}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        style={style}
      >
        {children}
        <View
          style={[
            styles.thumb,
            { left: `${thumb.x * 100}%`, top: `${thumb.y * 100}%`, backgroundColor: thumb.color },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE_POINTS,
    height: THUMB_SIZE_POINTS,
    margin: -THUMB_SIZE_POINTS / 2,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onOverlay,
    boxShadow: `0 1px 4px ${colors.scrim}`,
    pointerEvents: 'none',
  },
}));
