import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const CORNERS = [
  { cx: 92, cy: 48 },
  { cx: 214, cy: 56 },
  { cx: 232, cy: 170 },
  { cx: 68, cy: 158 },
];
const SLAB_PATH = `M${CORNERS.map(({ cx, cy }) => `${cx} ${cy}`).join('L')}Z`;
const VIEWFINDER_PATH =
  'M30 50V32a14 14 0 0 1 14-14h18M238 18h18a14 14 0 0 1 14 14v18M270 170v18a14 14 0 0 1-14 14h-18M62 202H44a14 14 0 0 1-14-14v-18';
const MAIN_VEINS_PATH =
  'M74 132c24-2 30-24 54-28s26-24 46-28 14-12 22-21M132 162c12-20 34-16 46-32s28-12 44-26';
const FINE_VEINS_PATH =
  'M128 104c-2-16-14-20-12-34s-4-14-6-20M178 130c10 8 8 22 22 37M150 92c12 6 14 22 28 38M84 88c12 2 20-8 32-12M104 116c4 14-4 26 2 44';

/** A slab of green marble in a viewfinder, with its corners marked. It fills its parent. */
export function SampleArtwork(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 300 220" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor="#38705C" />
          <Stop offset={1} stopColor="#15382D" />
        </LinearGradient>
      </Defs>
      <Path d={SLAB_PATH} transform="translate(1 7)" fill="#0C221B" />
      <Path d={SLAB_PATH} fill={`url(#${gradientId})`} />
      <G fill="none" strokeLinecap="round">
        <Path d={MAIN_VEINS_PATH} stroke="white" strokeOpacity={0.55} strokeWidth={1.4} />
        <Path d={FINE_VEINS_PATH} stroke="white" strokeOpacity={0.25} />
        <Path d={VIEWFINDER_PATH} stroke={colors.outline} strokeWidth={4} />
      </G>
      {CORNERS.map((corner) => (
        <Circle key={corner.cx} {...corner} r={8} fill={colors.primary} stroke="white" strokeWidth={3} />
      ))}
    </Svg>
  );
}
