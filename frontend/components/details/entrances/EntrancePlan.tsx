import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { formatPlanPoint, traceSpan } from '@/components/pictograms/planPaths';
import { PlanPictogram } from '@/components/pictograms/PlanPictogram';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getCenter, getWidth } from '@/domain/cabinLayout/shapes';
import { type CabinLayout, type EntranceLayout, WALL_NAMES, type WallName } from '@/domain/cabinLayout/types';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { CabinSize } from '@/types/design';

const PLAN_SIZE_POINTS = 80;
const PLAN_MARGIN_POINTS = 18;
const LEAF_STROKE_POINTS = 3.5;
const ARROW_POINTS = { offset: 11, halfLength: 7, head: 3.5 };
const SWING_DEPTH_POINTS = 14;

interface DoorPaths {
  leaves: string;
  arrows: string;
}

/** Traces a swing door ajar, or sliding leaves with an arrow for each. */
function traceDoor(
  wall: WallName,
  { opening, leaves, hingeEdge }: EntranceLayout,
  size: CabinSize,
  mmPerPoint: number,
): DoorPaths {
  const formatPoint = (xMm: number, outwardPoints: number): string =>
    formatPlanPoint(wall, { x: xMm, y: -outwardPoints * mmPerPoint }, size);
  if (hingeEdge) {
    const freeEdgeMm = hingeEdge === 'left' ? opening.right : opening.left;
    return {
      leaves: `M${formatPoint(opening[hingeEdge], 0)}L${formatPoint(freeEdgeMm, SWING_DEPTH_POINTS)}`,
      arrows: '',
    };
  }

  const { offset, halfLength, head } = ARROW_POINTS;
  const gapMm = LEAF_STROKE_POINTS * mmPerPoint * 0.8;
  const arrows = leaves
    .filter(({ travelMm }) => travelMm !== 0)
    .map(({ outline, travelMm }) => {
      const direction = Math.sign(travelMm);
      const reachMm = direction * Math.min(halfLength * mmPerPoint, getWidth(outline) / 3);
      const { x } = getCenter(outline);
      const tip = formatPoint(x + reachMm, offset);
      const headXMm = x + reachMm - direction * head * mmPerPoint;
      return `M${formatPoint(x - reachMm, offset)}L${tip}M${formatPoint(headXMm, offset - head)}L${tip}L${formatPoint(headXMm, offset + head)}`;
    });
  return {
    leaves: leaves
      .map(({ outline }) =>
        traceSpan(wall, { left: outline.left + gapMm, right: outline.right - gapMm }, size),
      )
      .join(''),
    arrows: arrows.join(''),
  };
}

/** The cabin's own plan with its doors. It repeats the choices beside it, so screen readers skip it. */
export function EntrancePlan({ layout: { cabin, walls } }: { layout: CabinLayout }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { size } = cabin;
  const mmPerPoint = Math.max(size.cabinWidthMm, size.cabinDepthMm) / PLAN_SIZE_POINTS;
  const doors = WALL_NAMES.flatMap((wall) =>
    walls[wall].entrance ? [traceDoor(wall, walls[wall].entrance, size, mmPerPoint)] : [],
  );
  const labelProps = {
    variant: 'caption',
    color: 'onSurfaceVariant',
    align: 'center',
    maxFontSizeMultiplier: 1,
  } as const;

  return (
    <View aria-hidden style={styles.plan}>
      <Text {...labelProps}>Rear</Text>
      <View style={styles.row}>
        <Text {...labelProps} style={[styles.sideLabel, { transform: [{ rotate: '-90deg' }] }]}>
          Left
        </Text>
        <PlanPictogram
          size={size}
          mmPerPoint={mmPerPoint}
          openings={mapValues(walls, ({ entrance }) => entrance?.opening)}
          wallColor="onSurfaceVariant"
          marginPoints={PLAN_MARGIN_POINTS}
        >
          <G fill="none" stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round">
            <Path
              d={doors.map(({ leaves }) => leaves).join('')}
              strokeWidth={LEAF_STROKE_POINTS * mmPerPoint}
            />
            <Path d={doors.map(({ arrows }) => arrows).join('')} strokeWidth={1.5 * mmPerPoint} />
          </G>
        </PlanPictogram>
        <Text {...labelProps} style={[styles.sideLabel, { transform: [{ rotate: '90deg' }] }]}>
          Right
        </Text>
      </View>
      <Text {...labelProps}>Front</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plan: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  // The negative margins leave the rotated label the width of one line.
  sideLabel: { width: 40, marginHorizontal: -15 },
}));
