import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { WallSide } from '@/types/design';

import { createCenteredSpan, traceSpan } from './planPaths';
import { PlanPictogram } from './PlanPictogram';

const SIZE = { cabinWidthMm: 1400, cabinDepthMm: 1300, doorWidthMm: 800 };
const MM_PER_POINT = 44;
const MARK_STROKE_MM = 5 * MM_PER_POINT;
const MARK_LENGTHS_MM = { door: 400, fitting: 1100 };

interface WallPictogramProps {
  /** Null marks no wall. */
  wall: WallSide | null;
  mark: keyof typeof MARK_LENGTHS_MM;
  isSelected: boolean;
}

/** A small plan with a door or a fitting on one wall. */
export function WallPictogram({ wall, mark, isSelected }: WallPictogramProps): ReactNode {
  const { colors } = useTheme();
  const isDoor = mark === 'door';

  return (
    <PlanPictogram
      size={SIZE}
      mmPerPoint={MM_PER_POINT}
      openings={wall && isDoor ? { [wall]: createCenteredSpan(wall, SIZE.doorWidthMm, SIZE) } : undefined}
      wallColor={isDoor ? 'onSurfaceVariant' : 'outline'}
    >
      {wall && (
        <Path
          d={traceSpan(wall, createCenteredSpan(wall, MARK_LENGTHS_MM[mark], SIZE), SIZE)}
          stroke={isSelected || isDoor ? colors.primary : colors.onSurfaceMuted}
          strokeWidth={MARK_STROKE_MM}
          strokeLinecap="round"
        />
      )}
    </PlanPictogram>
  );
}
