import { Box3, Vector3, type Matrix4 } from 'three';

import { listCorners, type Rectangle } from '@/domain/cabinLayout/shapes';
import type { WallName } from '@/domain/cabinLayout/types';

import type { SceneState } from './sceneState';

export function listWorldCorners(area: Rectangle, placement: Matrix4): Vector3[] {
  return listCorners(area).map(({ x, y }) => new Vector3(x, y, 0).applyMatrix4(placement));
}

/** Returns the world bounds of the door opening in `wallName`, or null if that wall has no entrance. */
export function computeOpeningBounds({ layout, placements }: SceneState, wallName: WallName): Box3 | null {
  const { entrance } = layout.walls[wallName];
  return entrance && new Box3().setFromPoints(listWorldCorners(entrance.opening, placements[wallName]));
}
