import intersection from 'lodash/intersection';
import xor from 'lodash/xor';
import { useState } from 'react';

import { listFinishedWalls } from '@/domain/design/walls';
import type { WallSide } from '@/types/design';

/** The walls that an option chosen in the Walls step applies to. */
export interface WallTarget {
  /** Never empty, and never an entrance. */
  walls: WallSide[];
  isAllWalls: boolean;
  selectWalls: (sides: readonly WallSide[]) => void;
  /** Adds or removes a wall. After `selectWalls` or `endSelection`, it selects that wall alone. */
  toggleWall: (side: WallSide) => void;
  /** Called when an option is applied, so that choosing the next wall's option does not overwrite it. */
  endSelection: () => void;
}

export function useWallTarget(
  secondEntranceWall: WallSide | null,
  initialSides: readonly WallSide[],
): WallTarget {
  const [sides, setSides] = useState(initialSides);
  const [isSelecting, setIsSelecting] = useState(false);
  const finishedWalls = listFinishedWalls({ secondEntranceWall });
  const selectedWalls = intersection(finishedWalls, sides);
  const walls = selectedWalls.length > 0 ? selectedWalls : finishedWalls;
  const isAllWalls = walls.length === finishedWalls.length;

  function selectWalls(nextSides: readonly WallSide[]): void {
    setSides(nextSides);
    setIsSelecting(false);
  }

  function toggleWall(side: WallSide): void {
    setSides(isSelecting && !isAllWalls ? xor(walls, [side]) : [side]);
    setIsSelecting(true);
  }

  return { walls, isAllWalls, selectWalls, toggleWall, endSelection: () => setIsSelecting(false) };
}
