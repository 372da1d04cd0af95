import capitalize from 'lodash/capitalize';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/config/theme';
import { describeWalls, WALL_SIDES } from '@/domain/design/walls';
import type { WallTarget } from '@/hooks/design/useWallTarget';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { WallSide } from '@/types/design';

export const WALL_PLAN_WIDTH_POINTS = 3 * sizes.touchTarget;
const WALL_LENGTH_POINTS = 56;
const WALL_THICKNESS_POINTS = 26;
const ALL_BUTTON_SIZE_POINTS = 40;
// The plan has a fixed size.
const MAX_LABEL_SCALE = 1.2;
const WALL_ROTATIONS: Record<WallSide, string> = { left: '-90deg', rear: '0deg', right: '90deg' };

export interface WallPlanProps {
  secondEntranceWall: WallSide | null;
  wallTarget: WallTarget;
}

function DoorSymbol(): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.door}>
      <View style={styles.doorLeaf} />
      <View style={styles.doorLeaf} />
    </View>
  );
}

function PlanWall({ side, secondEntranceWall, wallTarget }: WallPlanProps & { side: WallSide }): ReactNode {
  const styles = useStyles();
  const targetStyle = [styles.target, side === 'rear' && styles.rearTarget];
  const rotation = { transform: [{ rotate: WALL_ROTATIONS[side] }] };
  const isSelected = wallTarget.walls.includes(side);

  if (side === secondEntranceWall) {
    return (
      <View accessible role="img" aria-label={`${describeWalls([side])}: entrance`} style={targetStyle}>
        <View style={rotation}>
          <DoorSymbol />
        </View>
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={describeWalls([side])}
      aria-checked={isSelected && !wallTarget.isAllWalls}
      onPress={() => wallTarget.toggleWall(side)}
      style={targetStyle}
    >
      <View style={[styles.shape, styles.wall, isSelected && styles.selectedWall, rotation]}>
        <Text
          variant="captionStrong"
          color={isSelected ? 'onPrimary' : 'onOverlay'}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {capitalize(side)}
        </Text>
      </View>
    </Touchable>
  );
}

/** The cabin from above, with the front entrance at the bottom. */
export function WallPlan(props: WallPlanProps): ReactNode {
  const styles = useStyles();
  const { isAllWalls, selectWalls } = props.wallTarget;

  return (
    <View role="group" aria-label="Apply to" style={styles.plan}>
      <PlanWall {...props} side="rear" />
      <View style={styles.middleRow}>
        <PlanWall {...props} side="left" />
        <Touchable
          role="checkbox"
          aria-label="All walls"
          aria-checked={isAllWalls}
          onPress={() => selectWalls(WALL_SIDES)}
          style={[styles.target, styles.allTarget]}
        >
          <View style={[styles.shape, styles.allButton, isAllWalls && styles.selectedAllButton]}>
            <Text
              variant="captionStrong"
              color={isAllWalls ? 'onOverlaySelected' : 'onOverlay'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              All
            </Text>
          </View>
        </Touchable>
        <PlanWall {...props} side="right" />
      </View>
      <DoorSymbol />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plan: {
    alignItems: 'center',
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
  },
  middleRow: { height: WALL_LENGTH_POINTS, flexDirection: 'row' },
  target: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  rearTarget: { width: 2 * sizes.touchTarget, height: sizes.touchTarget },
  allTarget: { paddingBottom: spacing.sm },
  shape: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.onOverlayDisabled,
  },
  wall: { width: WALL_LENGTH_POINTS, height: WALL_THICKNESS_POINTS, borderRadius: spacing.sm },
  selectedWall: { borderColor: colors.primary, backgroundColor: colors.primary },
  allButton: { width: ALL_BUTTON_SIZE_POINTS, height: ALL_BUTTON_SIZE_POINTS, borderRadius: radii.full },
  selectedAllButton: { backgroundColor: colors.overlaySelected },
  door: { flexDirection: 'row', gap: 2 },
  doorLeaf: { width: 20, height: 3, borderRadius: radii.full, backgroundColor: colors.onOverlayDisabled },
}));
