import type { Texture, Vector2Tuple } from 'three';

import { getWidth, type Rectangle } from '@/domain/cabinLayout/shapes';
import type { CatalogOption } from '@/types/api';

import type { SceneState } from '../sceneState';
import { METERS_PER_MM } from '../units';
import { computeCabinLighting } from './cabinLighting';
import { computeLandingLighting } from './landingLighting';
import type { RoomName, Rooms } from './room';

function isMirror(wall: CatalogOption | null): boolean {
  return wall?.material === 'mirror' || wall?.material === 'polishedMetal';
}

/** Returns the half width and the lower edge of `mirror`, which is centred and reaches the ceiling. */
function computeMirrorExtent(mirror: Rectangle | null): Vector2Tuple {
  return mirror ? [(getWidth(mirror) / 2) * METERS_PER_MM, mirror.bottom * METERS_PER_MM] : [0, 0];
}

/** The mean color of each texture in `lightTintMaps` tints that room's light. */
export function applyLighting(
  rooms: Rooms,
  { design, layout, bounds }: SceneState,
  lightTintMaps: Record<RoomName, Texture>,
): void {
  const { doorWidthMm, doorHeightMm } = design.size;
  const doorOpening: Vector2Tuple = [(doorWidthMm / 2) * METERS_PER_MM, doorHeightMm * METERS_PER_MM];
  for (const name of ['cabin', 'landing'] as const) {
    const { min, max } = bounds[name];
    rooms[name].set({ roomMin: min, roomMax: max, doorOpening, lightTintMap: lightTintMaps[name] });
  }
  rooms.cabin.set({
    ...computeCabinLighting(design, layout),
    mirrorWalls: [Number(isMirror(design.walls.left)), Number(isMirror(design.walls.rear))],
    rearMirror: computeMirrorExtent(layout.walls.rear.mirror),
  });
  rooms.landing.set(computeLandingLighting(bounds.landing));
}
