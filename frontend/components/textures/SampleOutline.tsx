import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { CORNER_NAMES, type SampleCorners } from '@/domain/textures/sampleCorners';
import type { Size } from '@/types/size';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function buildOutlinePath(corners: SampleCorners, { width, height }: Size): string {
  'worklet';
  return `M${CORNER_NAMES.map((name) => `${corners[name].x * width} ${corners[name].y * height}`).join('L')}Z`;
}

/** Joins the corners, and dims the photo outside them. */
export function SampleOutline({
  corners,
  size,
}: {
  corners: SharedValue<SampleCorners>;
  size: Size;
}): ReactNode {
  const { colors } = useTheme();
  const outlineProps = useAnimatedProps(() => ({ d: buildOutlinePath(corners.get(), size) }));
  const maskProps = useAnimatedProps(() => ({
    d: `M0 0H${size.width}V${size.height}H0Z${buildOutlinePath(corners.get(), size)}`,
  }));

  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <AnimatedPath animatedProps={maskProps} fill="black" fillOpacity={0.3} fillRule="evenodd" />
      <AnimatedPath animatedProps={outlineProps} fill="none" stroke={colors.onOverlay} strokeWidth={2} />
    </Svg>
  );
}
