import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

/** A trolley against a wall's bumper rails. */
export function TrolleyPictogram(): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg width={80} height={68}>
      <Rect x={18} y={26} width={26} height={22} rx={4} fill={colors.outline} />
      <Rect x={47} y={32} width={17} height={16} rx={4} fill={colors.onSurfaceMuted} opacity={0.7} />
      <Path
        d="M2 66H77V2M5 15h7v36h54"
        fill="none"
        stroke={colors.onSurfaceVariant}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={22} cy={59} r={5} fill={colors.onSurfaceMuted} />
      <Circle cx={56} cy={59} r={5} fill={colors.onSurfaceMuted} />
      <Rect x={69} y={27} width={7} height={10} rx={3} fill={colors.primary} />
      <Rect x={69} y={46} width={7} height={10} rx={3} fill={colors.primary} />
    </Svg>
  );
}
