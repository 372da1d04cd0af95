import { Color, Vector3, type Texture, type Vector2Tuple, type Vector3Tuple, type Vector4Tuple } from 'three';

import { createUniformGroup, type UniformGroup } from '../materials/uniforms';
import { MAX_DOWNLIGHT_COUNT } from '../shaders/lighting';

export type RoomName = 'cabin' | 'landing';

/** The uniforms that all materials of a room share. The shaders document each of them. */
export interface RoomValues {
  roomMin: Vector3;
  roomMax: Vector3;
  roomOpacity: number;
  doorOpening: Vector2Tuple;
  ambientColor: Color;
  floorBounceColor: Color;
  lampColor: Color;
  lampIntensities: Vector3Tuple;
  lightTintMap: Texture | null;
  downlightPositions: Float32Array;
  downlightCount: number;
  beamCosines: Vector2Tuple;
  areaLightBounds: Vector4Tuple;
  handrailPlan: Vector4Tuple;
  handrailSection: Vector2Tuple;
  mirrorWalls: Vector2Tuple;
  rearMirror: Vector2Tuple;
  captureMap: Texture | null;
  captureOrigin: Vector3;
  captureSize: number;
}

export type Room = UniformGroup<RoomValues>;
export type Rooms = Record<RoomName, Room>;

export const WIDE_BEAM_COSINES: Vector2Tuple = [0.54, 0.76];

/** `positions` are world x and z. The array always has the length that the shader declares. */
export function packDownlights(
  positions: Vector2Tuple[],
): Pick<RoomValues, 'downlightPositions' | 'downlightCount'> {
  const downlightPositions = new Float32Array(2 * MAX_DOWNLIGHT_COUNT);
  downlightPositions.set(positions.flat());
  return { downlightPositions, downlightCount: positions.length };
}

export function createRoomUniforms(): Room {
  return createUniformGroup<RoomValues>({
    roomMin: new Vector3(),
    roomMax: new Vector3(),
    roomOpacity: 1,
    doorOpening: [0, 0],
    ambientColor: new Color(),
    floorBounceColor: new Color(),
    lampColor: new Color(),
    lampIntensities: [0, 0, 0],
    lightTintMap: null,
    ...packDownlights([]),
    beamCosines: WIDE_BEAM_COSINES,
    areaLightBounds: [0, 0, 0, 0],
    handrailPlan: [0, 0, 0, 0],
    handrailSection: [0, 0],
    mirrorWalls: [0, 0],
    rearMirror: [0, 0],
    captureMap: null,
    captureOrigin: new Vector3(),
    captureSize: 0,
  });
}
