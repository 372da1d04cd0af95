import { MathUtils, Vector3, type PerspectiveCamera } from 'three';

import type { CabinSize } from '@/types/design';

import { computeCabinBounds } from '../roomBounds';
import type { CameraPose } from './types';

const FAR_PLANE_METERS = 24;
/** The shell, the door pockets and the ground shadow lie outside the cabin's bounds. */
const NEAR_PLANE_SAFETY_FACTOR = 0.75;
/** No surface of the landing is nearer to an eye within the Entrance view's limits. */
const LANDING_CLEARANCE_METERS = 0.9;
/** The landing fades within this range of `landingFraction`, when the eye is nearly in front of the door. */
const LANDING_FADE = { min: 0.45, max: 0.95 };

export function computeEyePosition(pose: CameraPose): Vector3 {
  const { distanceMeters, yawRadians, eyeHeightMeters, focusXMeters, focusZMeters } = pose;
  const position = new Vector3().setFromCylindricalCoords(distanceMeters, yawRadians, eyeHeightMeters);
  return position.add(new Vector3(focusXMeters, 0, focusZMeters));
}

export function computeLandingOpacity({ landingFraction }: CameraPose): number {
  return MathUtils.smoothstep(landingFraction, LANDING_FADE.min, LANDING_FADE.max);
}

export function applyPose(
  camera: PerspectiveCamera,
  pose: CameraPose,
  size: CabinSize,
  aspect: number,
): void {
  const focusPitch = Math.atan2(pose.focusHeightMeters - pose.eyeHeightMeters, pose.distanceMeters);
  const pitch = focusPitch * pose.tiltFraction;
  const shiftTangent = Math.tan(focusPitch - pitch);
  const halfFovTangent = pose.halfFovTangent / pose.zoom;
  camera.position.copy(computeEyePosition(pose));
  camera.rotation.set(pitch, pose.yawRadians, 0, 'YXZ');
  camera.updateMatrixWorld();

  // Android guarantees a 16-bit depth buffer only, so the near plane is as far out as the view allows.
  const cabinClearance = computeCabinBounds(size).distanceToPoint(camera.position);
  const clearance =
    pose.landingFraction > 0 ? Math.min(cabinClearance, LANDING_CLEARANCE_METERS) : cabinClearance;
  const sideTangent = halfFovTangent * aspect * (1 + 2 * Math.abs(pose.shiftXFraction));
  const cornerRayLength = Math.hypot(1, sideTangent, halfFovTangent + Math.abs(shiftTangent));
  camera.near = (clearance * NEAR_PLANE_SAFETY_FACTOR) / cornerRayLength;
  camera.far = FAR_PLANE_METERS;
  camera.fov = 2 * MathUtils.radToDeg(Math.atan(halfFovTangent));
  camera.setViewOffset(
    aspect,
    1,
    -pose.shiftXFraction * aspect,
    -shiftTangent / (2 * halfFovTangent),
    aspect,
    1,
  );
}
