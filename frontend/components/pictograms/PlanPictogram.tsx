import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { ColorName } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { PresetSize } from '@/domain/cabin/sizePresets';
import { type Span, subtractSpan } from '@/domain/cabinLayout/shapes';
import { WALL_NAMES, type WallName } from '@/domain/cabinLayout/types';
import { getWallWidthMm } from '@/domain/cabinLayout/wallGeometry';

import { createCenteredSpan, traceSpan } from './planPaths';

const WALL_STROKE_POINTS = 2;

interface PlanPictogramProps {
  size: PresetSize;
  mmPerPoint: number;
  /** Defaults to a centered front door. */
  openings?: Partial<Record<WallName, Span>>;
  wallColor: ColorName;
  /** Room around the walls for `children`. */
  marginPoints?: number;
}

/** A cabin seen from above. `children` are SVG elements in millimeters from the rear left corner. */
export function PlanPictogram({
  size,
  mmPerPoint,
  openings,
  wallColor,
  marginPoints = 3,
  children,
}: PropsWithChildren<PlanPictogramProps>): ReactNode {
  const { colors } = useTheme();
  const marginMm = marginPoints * mmPerPoint;
  const widthMm = size.cabinWidthMm + 2 * marginMm;
  const depthMm = size.cabinDepthMm + 2 * marginMm;
  const allOpenings = { front: createCenteredSpan('front', size.doorWidthMm, size), ...openings };
  const wallPaths = WALL_NAMES.flatMap((wall) =>
    subtractSpan({ left: 0, right: getWallWidthMm(wall, size) }, allOpenings[wall] ?? null).map((span) =>
      traceSpan(wall, span, size),
    ),
  );

  return (
    <Svg
      width={widthMm / mmPerPoint}
      height={depthMm / mmPerPoint}
      viewBox={`${-marginMm} ${-marginMm} ${widthMm} ${depthMm}`}
    >
      <Rect width={size.cabinWidthMm} height={size.cabinDepthMm} fill={colors.surface} />
      <Path
        d={wallPaths.join('')}
        stroke={colors[wallColor]}
        strokeWidth={WALL_STROKE_POINTS * mmPerPoint}
        strokeLinecap="round"
      />
      {children}
    </Svg>
  );
}
