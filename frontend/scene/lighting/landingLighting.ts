import { Color, type Box3, type Vector3Tuple } from 'three';

import { LANDING_DOWNLIGHTS } from '../roomBounds';
import { METERS_PER_MM } from '../units';
import { packDownlights, type RoomValues } from './room';

const AMBIENT_COLOR: Vector3Tuple = [0.5, 0.49, 0.48];
const FLOOR_BOUNCE_COLOR: Vector3Tuple = [0.1, 0.1, 0.09];
const LAMP_COLOR: Vector3Tuple = [1, 0.95, 0.87];
const LAMP_INTENSITIES: Vector3Tuple = [0.8, 1.7, 0];
const AREA_LIGHT_METERS = { halfWidth: 1.2, nearDistance: 0.9, farDistance: 2.6 };

/** The landing's lights belong to the building, so they ignore the cabin's switch and color temperature. */
export function computeLandingLighting({ min }: Box3): Partial<RoomValues> {
  const { halfWidth, nearDistance, farDistance } = AREA_LIGHT_METERS;
  const downlightZ = min.z + LANDING_DOWNLIGHTS.wallDistanceMm * METERS_PER_MM;
  return {
    ...packDownlights(LANDING_DOWNLIGHTS.offsetsMm.map((offsetMm) => [offsetMm * METERS_PER_MM, downlightZ])),
    ambientColor: new Color(...AMBIENT_COLOR),
    floorBounceColor: new Color(...FLOOR_BOUNCE_COLOR),
    lampColor: new Color(...LAMP_COLOR),
    lampIntensities: LAMP_INTENSITIES,
    areaLightBounds: [-halfWidth, min.z + nearDistance, halfWidth, min.z + farDistance],
  };
}
