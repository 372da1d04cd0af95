import uniq from 'lodash/uniq';
import { Color, Vector3, type Texture, type Vector2Tuple, type Vector4Tuple } from 'three';

import { createUniformGroup, type UniformGroup } from '../materials/uniforms';
import { definePackedStruct } from '../shaders/packedStruct';

export type RoomName = 'cabin' | 'landing';

/** The shaders read these as `room.<name>`. Lengths are metres; plan bounds are minimum x and z, then maximum. */
export interface RoomValues {
  minCorner: Vector3;
  maxCorner: Vector3;
  /** The range of x of the front and rear doors, and the range of z of a side door, as plan bounds. */
  doorBounds: Vector4Tuple;
  doorHeight: number;
  ambientColor: Color;
  /** The walls' mean albedo, which tints the light in corners. */
  wallColor: Color;
  floorBounceColor: Color;
  lampColor: Color;
  /** Whether the mean color of `lightTintMap` tints the light. */
  hasLightTint: boolean;
  downlightIntensity: number;
  downlightCount: number;
  downlightColumnCount: number;
  /** The x and z of the first downlight, and the grid's pitch along each. */
  downlightOrigin: Vector2Tuple;
  downlightPitch: Vector2Tuple;
  /** At the outer and the inner edge of a downlight's beam. */
  beamCosines: Vector2Tuple;
  areaLightRadiance: number;
  areaLightBounds: Vector4Tuple;
  coveRadiance: number;
  coveWidth: number;
  /** 1 for each of the left, rear and right walls whose finish is a mirror. */
  mirrorWalls: number[];
  /** The corners of a box around the mirror. */
  mirrorMin: Vector3;
  mirrorMax: Vector3;
}

export interface RoomLighting extends Partial<RoomValues> {
  ambientColor: Color;
  /** World x and z. They must form an evenly spaced grid. */
  downlights: Vector2Tuple[];
}

/** The uniforms that all materials of a room share. */
interface RoomUniforms {
  roomOpacity: number;
  lightTintMap: Texture | null;
  captureMap: Texture | null;
  hasCapture: boolean;
}

interface Room extends UniformGroup<RoomUniforms> {
  /** The `materialData` of each material in the room. */
  materialDataArrays: Float32Array[];
}

export type Rooms = Record<RoomName, Room>;

export const ROOM_STRUCT = definePackedStruct<RoomValues>('room', {
  minCorner: new Vector3(),
  maxCorner: new Vector3(),
  doorBounds: [0, 0, 0, 0],
  doorHeight: 0,
  ambientColor: new Color('white'),
  wallColor: new Color('black'),
  floorBounceColor: new Color('black'),
  lampColor: new Color('white'),
  hasLightTint: false,
  downlightIntensity: 0,
  downlightCount: 0,
  downlightColumnCount: 1,
  downlightOrigin: [0, 0],
  downlightPitch: [0, 0],
  beamCosines: [0.54, 0.76],
  areaLightRadiance: 0,
  areaLightBounds: [0, 0, 0, 0],
  coveRadiance: 0,
  coveWidth: 0,
  mirrorWalls: [0, 0, 0],
  mirrorMin: new Vector3(),
  mirrorMax: new Vector3(),
});

export function createRoom(): Room {
  const uniformGroup = createUniformGroup<RoomUniforms>({
    roomOpacity: 1,
    lightTintMap: null,
    captureMap: null,
    hasCapture: false,
  });
  return { ...uniformGroup, materialDataArrays: [] };
}

export function setRoomLighting(room: Room, { downlights, ...values }: RoomLighting): void {
  const columnXs = uniq(downlights.map(([x]) => x));
  const [firstX = 0, secondX = 0] = columnXs;
  const [firstZ = 0, secondZ = 0] = uniq(downlights.map(([, z]) => z));
  const roomData = new Float32Array(4 * ROOM_STRUCT.endIndex);
  ROOM_STRUCT.write(roomData, {
    ...values,
    downlightCount: downlights.length,
    downlightColumnCount: columnXs.length,
    downlightOrigin: [firstX, firstZ],
    downlightPitch: [secondX - firstX, secondZ - firstZ],
  });
  room.materialDataArrays.forEach((materialData) => materialData.set(roomData));
}
