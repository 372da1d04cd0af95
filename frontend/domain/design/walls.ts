import capitalize from 'lodash/capitalize';
import isEqual from 'lodash/isEqual';

import type { DesignValues, WallLayoutName, WallSide } from '@/types/design';

export const WALL_SIDES: readonly WallSide[] = ['left', 'rear', 'right'];

export const WALL_LAYOUT_NAMES: readonly WallLayoutName[] = [
  'threePanels',
  'twoPanels',
  'centerFeature',
  'horizontalBands',
  'fluted',
  'wainscot',
  'grid',
];

/** The option of all walls, and the override of each. */
export const WALL_OPTION_FIELDS = [
  'wallOptionId',
  'leftWallOptionId',
  'rearWallOptionId',
  'rightWallOptionId',
] as const;

/** Lists the walls that show a wall option: those without an entrance. */
export function listFinishedWalls({
  secondEntranceWall,
}: Pick<DesignValues, 'secondEntranceWall'>): WallSide[] {
  return WALL_SIDES.filter((side) => side !== secondEntranceWall);
}

export function getWallOptionId(values: DesignValues, side: WallSide): string | null {
  return values[`${side}WallOptionId`] ?? values.wallOptionId;
}

/** Names one or two walls, given in the order of WALL_SIDES. */
export function describeWalls(sides: readonly WallSide[]): string {
  if (isEqual(sides, ['left', 'right'])) {
    return 'Side walls';
  }
  return capitalize(`${sides.join(' and ')} ${sides.length === 1 ? 'wall' : 'walls'}`);
}

/** Returns the side wall that is in `sides` without the other. The Corner view hides one, and turns to this. */
export function findSingleSideWall(sides: readonly WallSide[]): 'left' | 'right' | undefined {
  const sideWalls = sides.filter((side) => side !== 'rear');
  return sideWalls.length === 1 ? sideWalls[0] : undefined;
}
