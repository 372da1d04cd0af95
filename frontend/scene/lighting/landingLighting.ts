import { Color, type Box3, type Vector3Tuple } from 'three';

import { LANDING_DOWNLIGHTS } from '../roomBounds';
import { METERS_PER_MM } from '../units';
import type { RoomLighting } from './room';

const AMBIENT_COLOR: Vector3Tuple = [0.5, 0.49, 0.48];
const FLOOR_BOUNCE_COLOR: Vector3Tuple = [0.25, 0.25, 0.23];
const LAMP_COLOR: Vector3Tuple = [1, 0.95, 0.87];
const WALL_COLOR: Vector3Tuple = [0.5, 0.49, 0.47];
const LAMP_LEVELS = { downlightIntensity: 0.8, areaLightRadiance: 1.9 };
const AREA_LIGHT_METERS = { halfWidth: 1.2, nearDistance: 0.9, farDistance: 2.6 };

/** The landing's lights belong to the building, so they ignore the cabin's switch and color temperature. */
export function computeLandingLighting({ min, max }: Box3): RoomLighting {
  const { halfWidth, nearDistance, farDistance } = AREA_LIGHT_METERS;
  const centerX = (min.x + max.x) / 2;
  const downlightZ = min.z + LANDING_DOWNLIGHTS.wallDistanceMm * METERS_PER_MM;
  return {
    ...LAMP_LEVELS,
    downlights: LANDING_DOWNLIGHTS.offsetsMm.map((offsetMm) => [
      centerX + offsetMm * METERS_PER_MM,
      downlightZ,
    ]),
    ambientColor: new Color(...AMBIENT_COLOR),
    floorBounceColor: new Color(...FLOOR_BOUNCE_COLOR),
    lampColor: new Color(...LAMP_COLOR),
    wallColor: new Color(...WALL_COLOR),
    areaLightBounds: [centerX - halfWidth, min.z + nearDistance, centerX + halfWidth, min.z + farDistance],
  };
}
