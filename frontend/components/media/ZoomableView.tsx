import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

/** Limits a translation so that the scaled content still covers the window along that axis. */
function clampOffset(offset: number, windowLength: number, scale: number): number {
  'worklet';
  const maxOffset = (windowLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills the window and magnifies its children by pinch or double tap. */
export function ZoomableView({ children }: PropsWithChildren): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
        offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => {
        const isZoomed = scale.get() > 1;
        if (!isZoomed) {
          offsetX.set((width / 2 - x) * (DOUBLE_TAP_SCALE - 1));
          offsetY.set((height / 2 - y) * (DOUBLE_TAP_SCALE - 1));
        }
        scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { ...StyleSheet.absoluteFill, overflow: 'hidden' } });
