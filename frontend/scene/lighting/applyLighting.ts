import type { Color, Texture, Vector4Tuple } from 'three';

import { WALL_SIDES } from '@/domain/design/walls';

import { isMirrorFinish } from '../materials/materialPresets';
import type { Mirror } from '../mirror';
import type { SceneState } from '../sceneState';
import { METERS_PER_MM } from '../units';
import { computeOpeningBounds } from '../worldShapes';
import { computeCabinLighting } from './cabinLighting';
import { computeLandingLighting } from './landingLighting';
import { setRoomLighting, type RoomName, type Rooms } from './room';

/** Gives the mirror's flat bounds a thickness, so that a traced ray ends inside them. */
const MIRROR_TOLERANCE_METERS = 0.001;

function computeDoorBounds(state: SceneState): Vector4Tuple {
  const front = computeOpeningBounds(state, 'front');
  const side = computeOpeningBounds(state, 'left') ?? computeOpeningBounds(state, 'right');
  return [front?.min.x ?? 0, side?.min.z ?? 0, front?.max.x ?? 0, side?.max.z ?? 0];
}

/** The mean color of `lightTintMap` tints the cabin's light. Returns each room's ambient color. */
export function applyLighting(
  rooms: Rooms,
  state: SceneState,
  mirror: Mirror | null,
  lightTintMap: Texture | undefined,
): Record<RoomName, Color> {
  const { layout, bounds } = state;
  const doors = {
    doorBounds: computeDoorBounds(state),
    doorHeight: layout.cabin.size.doorHeightMm * METERS_PER_MM,
  };
  const mirrorBounds = mirror?.bounds.clone().expandByScalar(MIRROR_TOLERANCE_METERS);
  const lighting = {
    cabin: {
      ...computeCabinLighting(layout),
      hasLightTint: lightTintMap !== undefined,
      mirrorWalls: WALL_SIDES.map((side) => Number(isMirrorFinish(layout.cabin.walls[side]))),
      mirrorMin: mirrorBounds?.min,
      mirrorMax: mirrorBounds?.max,
    },
    landing: computeLandingLighting(bounds.landing),
  };
  for (const name of ['cabin', 'landing'] as const) {
    setRoomLighting(rooms[name], {
      ...lighting[name],
      ...doors,
      minCorner: bounds[name].min,
      maxCorner: bounds[name].max,
    });
  }
  rooms.cabin.set({ lightTintMap: lightTintMap ?? null });
  return { cabin: lighting.cabin.ambientColor, landing: lighting.landing.ambientColor };
}
