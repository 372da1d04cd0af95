import { MathUtils, PerspectiveCamera, Vector3 } from 'three';

import type { Point } from '@/domain/cabinLayout/shapes';
import type { CameraPose } from '@/types/camera';
import type { CabinSize } from '@/types/design';
import type { Size } from '@/types/size';

import { computeCabinBounds } from '../roomBounds';

const FAR_PLANE_METERS = 24;
/** The shell, the door pockets and the ground shadow lie outside the cabin's bounds. */
const NEAR_PLANE_SAFETY_FACTOR = 0.75;
/** No surface of the landing is nearer to an eye within the Entrance view's limits. */
const LANDING_CLEARANCE_METERS = 0.9;
/** The landing fades within this range of `landingFraction`, when the eye is nearly in front of the door. */
const LANDING_FADE = { min: 0.45, max: 0.95 };

export function computeEyePosition(pose: CameraPose): Vector3 {
  const { distanceMeters, yawRadians, eyeHeightMeters, focusXMeters, focusZMeters } = pose;
  if (pose.standingPathMeters) {
    const { x, z } = pose.standingPathMeters;
    // Bulges the ellipse toward the corners.
    const easeOut = (fraction: number): number => Math.sin((Math.PI / 2) * fraction);
    return new Vector3(x * easeOut(Math.sin(yawRadians)), eyeHeightMeters, z * easeOut(Math.cos(yawRadians)));
  }
  const position = new Vector3().setFromCylindricalCoords(distanceMeters, yawRadians, eyeHeightMeters);
  return position.add(new Vector3(focusXMeters, 0, focusZMeters));
}

export function computeLandingOpacity({ landingFraction }: CameraPose): number {
  return MathUtils.smoothstep(landingFraction, LANDING_FADE.min, LANDING_FADE.max);
}

/** Returns the distance from `eye` to the nearest surface that the view can show. */
function computeClearance(eye: Vector3, pose: CameraPose, size: CabinSize): number {
  const bounds = computeCabinBounds(size);
  if (pose.standingPathMeters) {
    return Math.min(bounds.max.x - Math.abs(eye.x), bounds.max.y - eye.y, bounds.max.z - Math.abs(eye.z));
  }
  const cabinClearance = bounds.distanceToPoint(eye);
  return pose.landingFraction > 0 ? Math.min(cabinClearance, LANDING_CLEARANCE_METERS) : cabinClearance;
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
  camera.rotation.set(pitch + pose.pitchRadians, pose.yawRadians, 0, 'YXZ');
  camera.updateMatrixWorld();

  // Android guarantees a 16-bit depth buffer only, so the near plane is as far out as the view allows.
  const clearance = computeClearance(camera.position, pose, size);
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

export function createCamera(pose: CameraPose, cabinSize: CabinSize, viewSize: Size): PerspectiveCamera {
  const camera = new PerspectiveCamera();
  applyPose(camera, pose, cabinSize, viewSize.width / viewSize.height);
  return camera;
}

/** The result is in the unit of `viewSize`, from the view's top left corner. */
export function projectToView(worldPoint: Vector3, camera: PerspectiveCamera, viewSize: Size): Point {
  const { x, y } = worldPoint.clone().project(camera);
  return { x: ((1 + x) / 2) * viewSize.width, y: ((1 - y) / 2) * viewSize.height };
}
