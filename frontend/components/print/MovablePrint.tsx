import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  adjustPrint,
  computePrintCrop,
  computePrintPlacement,
  type PrintAdjustment,
} from '@/domain/images/printFraming';
import type { PrintFraming } from '@/hooks/images/usePrintFraming';

interface MovablePrintProps {
  framing: PrintFraming;
  /** The panel's outline within the parent. */
  frame: LayoutRectangle;
}

/** The whole image, following drags and pinches anywhere in the parent. */
export function MovablePrint({ framing, frame }: MovablePrintProps): ReactNode {
  const { image, panel, liveTransform, commitLiveTransform } = framing;
  // The layout size is constant and gestures change only the transform, which needs no layout pass.
  const { width, height } = computePrintPlacement(computePrintCrop(image, panel, null), frame);

  const placementStyle = useAnimatedStyle(() => {
    const placement = computePrintPlacement(computePrintCrop(image, panel, liveTransform.get()), frame);
    return {
      transform: [
        { translateX: frame.x + placement.left + (placement.width - width) / 2 },
        { translateY: frame.y + placement.top + (placement.height - height) / 2 },
        { rotate: `${placement.rotationDegrees}deg` },
        { scale: placement.width / width },
      ],
    };
  });

  function adjustLiveTransform(adjustment: PrintAdjustment): void {
    'worklet';
    liveTransform.set(adjustPrint(image, panel, liveTransform.get(), adjustment));
  }

  const dragGesture = Gesture.Pan()
    .withTestId('print-drag')
    .minDistance(0)
    // Android otherwise tracks the last finger, so the image would drift during a pinch.
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      adjustLiveTransform({ translationX: changeX / frame.width, translationY: changeY / frame.height }),
    )
    .onEnd(() => scheduleOnRN(commitLiveTransform));

  const pinchGesture = Gesture.Pinch()
    .withTestId('print-pinch')
    .onChange(({ scaleChange, focalX, focalY }) =>
      adjustLiveTransform({
        scale: scaleChange,
        focalX: (focalX - frame.x) / frame.width,
        focalY: (focalY - frame.y) / frame.height,
      }),
    )
    .onEnd(() => scheduleOnRN(commitLiveTransform));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(dragGesture, pinchGesture)}>
      <View
        accessible
        role="img"
        aria-label="Your print on the ceiling panel"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[styles.print, { width, height }, placementStyle]}>
          <Image
            source={{ uri: image.uri }}
            accessibilityLabel=""
            contentFit="fill"
            allowDownscaling={false}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The server flattens transparency on white.
  print: { backgroundColor: 'white', pointerEvents: 'none' },
});
