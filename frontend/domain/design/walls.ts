import type { DesignValues, WallSide } from '@/types/design';

export const WALL_SIDES: readonly WallSide[] = ['left', 'rear', 'right'];

/** Lists the walls that show a wall option: those without an entrance. */
export function listFinishedWalls({
  secondEntranceWall,
}: Pick<DesignValues, 'secondEntranceWall'>): WallSide[] {
  return WALL_SIDES.filter((side) => side !== secondEntranceWall);
}

export function getWallOptionId(values: DesignValues, side: WallSide): string | null {
  return values[`${side}WallOptionId`] ?? values.wallOptionId;
}
