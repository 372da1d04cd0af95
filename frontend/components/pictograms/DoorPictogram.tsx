import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const WIDTH_POINTS = 68;
const HEIGHT_POINTS = 32;

/** Plan symbols for a door on, or opening to, the left. `leaves` are drawn thick and `lines` thin. */
const SYMBOLS = {
  centered: { leaves: 'M20 25H48', lines: 'M3 6V25H15M53 25H65V6' },
  offCenter: { leaves: 'M11 25H39', lines: 'M3 6V25H6M44 25H65V6' },
  centerOpening: { leaves: 'M10 24H31M37 24H58', lines: 'M28 10H11m5-5-5 5 5 5M40 10H57m-5-5 5 5-5 5' },
  sideOpening: { leaves: 'M10 21H35M33 27H58', lines: 'M48 9H20m5-5-5 5 5 5' },
  swing: { leaves: 'M21 5 36 27', lines: 'M8 4H20M48 4H60M48 4a27 27 0 0 1-9 20' },
};

interface DoorPictogramProps {
  symbol: keyof typeof SYMBOLS;
  isMirrored?: boolean;
  isSelected: boolean;
}

export function DoorPictogram({ symbol, isMirrored = false, isSelected }: DoorPictogramProps): ReactNode {
  const { colors } = useTheme();
  const { leaves, lines } = SYMBOLS[symbol];

  return (
    <Svg width={WIDTH_POINTS} height={HEIGHT_POINTS}>
      <G
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={isMirrored ? `matrix(-1 0 0 1 ${WIDTH_POINTS} 0)` : undefined}
      >
        <Path d={lines} stroke={colors.onSurfaceVariant} strokeWidth={1.75} />
        <Path d={leaves} stroke={isSelected ? colors.primary : colors.onSurfaceMuted} strokeWidth={4} />
      </G>
    </Svg>
  );
}
