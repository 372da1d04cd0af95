import { Box3, Vector3 } from 'three';

import { computeDoorOffsetMm } from '@/domain/cabinLayout/entrances';
import type { CabinDesign, CabinSize } from '@/types/design';

import { computeCabinExtent, METERS_PER_MM } from './units';

/** From the inner face of the cabin's front wall to the face of the landing wall. */
export const LANDING_OFFSET_MM = 200;
export const LANDING_WIDTH_MM = 6400;
export const LANDING_DEPTH_MM = 3600;
/** Offsets from the door's centre line, and the distance from its wall. */
export const LANDING_DOWNLIGHTS = { offsetsMm: [-1150, 0, 1150], wallDistanceMm: 360 };
const LANDING_HEADROOM_MM = 720;

export function computeLandingHeightMm(size: CabinSize): number {
  return size.doorHeightMm + LANDING_HEADROOM_MM;
}

export function computeCabinBounds(size: CabinSize): Box3 {
  const { halfWidth, halfDepth, height } = computeCabinExtent(size);
  return new Box3(new Vector3(-halfWidth, 0, -halfDepth), new Vector3(halfWidth, height, halfDepth));
}

/** The landing is centred on the front door. */
export function computeLandingBounds(
  size: CabinSize,
  doorPosition: CabinDesign['doorPosition'] = 'center',
): Box3 {
  const centerXMm = computeDoorOffsetMm(size, doorPosition);
  const wallZMm = size.cabinDepthMm / 2 + LANDING_OFFSET_MM;
  const minMm = new Vector3(centerXMm - LANDING_WIDTH_MM / 2, 0, wallZMm);
  const maxMm = new Vector3(
    centerXMm + LANDING_WIDTH_MM / 2,
    computeLandingHeightMm(size),
    wallZMm + LANDING_DEPTH_MM,
  );
  return new Box3(minMm.multiplyScalar(METERS_PER_MM), maxMm.multiplyScalar(METERS_PER_MM));
}
