import { Color, type Box3, type Vector3Tuple } from 'three';

import { packDownlights, type RoomValues } from './room';

const AMBIENT_COLOR: Vector3Tuple = [0.5, 0.49, 0.48];
const FLOOR_BOUNCE_COLOR: Vector3Tuple = [0.1, 0.1, 0.09];
const LAMP_COLOR: Vector3Tuple = [1, 0.95, 0.87];
const LAMP_INTENSITIES: Vector3Tuple = [0.8, 1.7, 0];
const DOWNLIGHT_X_METERS = [-1.15, 0, 1.15];
const DOWNLIGHT_WALL_DISTANCE_METERS = 0.36;
const AREA_LIGHT_METERS = { halfWidth: 1.2, nearDistance: 0.9, farDistance: 2.6 };

/** The landing's lights belong to the building, so they ignore the cabin's switch and color temperature. */
export function computeLandingLighting({ min }: Box3): Partial<RoomValues> {
  const { halfWidth, nearDistance, farDistance } = AREA_LIGHT_METERS;
  return {
    ...packDownlights(DOWNLIGHT_X_METERS.map((x) => [x, min.z + DOWNLIGHT_WALL_DISTANCE_METERS])),
    ambientColor: new Color(...AMBIENT_COLOR),
    floorBounceColor: new Color(...FLOOR_BOUNCE_COLOR),
    lampColor: new Color(...LAMP_COLOR),
    lampIntensities: LAMP_INTENSITIES,
    areaLightBounds: [-halfWidth, min.z + nearDistance, halfWidth, min.z + farDistance],
  };
}
