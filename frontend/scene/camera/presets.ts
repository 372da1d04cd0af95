import { MathUtils } from 'three';

import type { CabinDesign, CabinSize, CameraPreset } from '@/types/design';

import { computeLandingBounds } from '../roomBounds';
import { computeCabinExtent, METERS_PER_MM } from '../units';
import type { CameraPose } from './types';

/** From the cabin's bounding cylinder to the eye; with it no orbit can enter a wall. */
const MIN_CLEARANCE_METERS = 0.25;

const ENTRANCE = {
  yawRadians: MathUtils.degToRad(10),
  maxYawRadians: MathUtils.degToRad(42),
  distanceMeters: 2.6,
  eyeHeightMeters: 1.3,
  eyeHeightLimitsMeters: { min: 0.6, max: 2 },
  // The margins include the call buttons, the floor indicator and the sill.
  sideMarginMeters: 0.42,
  topMarginMeters: 0.36,
  bottomMarginMeters: 0.22,
};
const CORNER = {
  yawRadians: MathUtils.degToRad(34),
  clearanceMeters: 2.7,
  eyeHeightFraction: 0.56,
  maxEyeHeightFraction: 1.3,
  widthMarginFactor: 1.07,
  /**
   * The cabin's height fills the view at this fraction of its radius in front of its axis. A portrait view
   * shows the whole cabin; a wider one crops the empty near corner, so that the walls are larger.
   */
  fittedRadiusFraction: { portrait: 1.3, landscape: 0.62 },
  maxPortraitAspect: 0.8,
};
const INSIDE = { halfFovTangent: 0.8, eyeHeightFraction: 0.58, rearWallMarginFactor: 1.3 };
const CEILING_UP = { eyeDropMeters: 1.55, marginFactor: 1.02, rearWallMeters: 0.45 };
const FLOOR = {
  /** The eye is this far behind the side wall, which is therefore hidden. */
  sideClearanceMeters: 0.3,
  frontClearanceMeters: 1,
  eyeHeightMeters: 1.5,
  /** Fractions of the radius: a rectangle that needs the same view as the diagonally seen floor. */
  widthFraction: 0.74,
  depthFraction: 0.92,
  marginFactor: 1.04,
  rearWallMeters: 0.35,
};
const MIN_EYE_HEIGHT_METERS = 0.35;
/** Keeps a view of the floor or ceiling from becoming edge-on. */
const MIN_SUBJECT_OFFSET_METERS = 0.8;

const CUTAWAY_POSE = {
  focusZMeters: 0,
  yawRadians: 0,
  tiltFraction: 0,
  zoom: 1,
  landingFraction: 0,
  yawLimitsRadians: null,
};

function computeBoundingRadius(size: CabinSize): number {
  const { halfWidth, halfDepth } = computeCabinExtent(size);
  return Math.hypot(halfWidth, halfDepth);
}

function computeEntrancePose(size: CabinSize, aspect: number): CameraPose {
  const top = size.doorHeightMm * METERS_PER_MM + ENTRANCE.topMarginMeters;
  const halfHeight = (top + ENTRANCE.bottomMarginMeters) / 2;
  const halfWidth = (size.doorWidthMm * METERS_PER_MM) / 2 + ENTRANCE.sideMarginMeters;
  return {
    focusHeightMeters: top - halfHeight,
    focusZMeters: computeLandingBounds(size).min.z,
    yawRadians: ENTRANCE.yawRadians,
    distanceMeters: ENTRANCE.distanceMeters,
    eyeHeightMeters: ENTRANCE.eyeHeightMeters,
    tiltFraction: 0,
    halfFovTangent: Math.max(halfHeight, halfWidth / aspect) / ENTRANCE.distanceMeters,
    zoom: 1,
    landingFraction: 1,
    yawLimitsRadians: { min: -ENTRANCE.maxYawRadians, max: ENTRANCE.maxYawRadians },
    eyeHeightLimitsMeters: ENTRANCE.eyeHeightLimitsMeters,
  };
}

function computeCornerPose(size: CabinSize, aspect: number): CameraPose {
  const { height } = computeCabinExtent(size);
  const radius = computeBoundingRadius(size);
  const distanceMeters = radius + CORNER.clearanceMeters;
  const { portrait, landscape } = CORNER.fittedRadiusFraction;
  const radiusFraction = MathUtils.lerp(
    portrait,
    landscape,
    MathUtils.smoothstep(aspect, CORNER.maxPortraitAspect, 1),
  );
  const fittedDistance = distanceMeters - radius * radiusFraction;
  const eyeHeightMeters = height * CORNER.eyeHeightFraction;
  const verticalTangent = height / 2 / fittedDistance;
  const horizontalTangent = Math.tan(Math.asin(radius / distanceMeters)) * CORNER.widthMarginFactor;
  return {
    ...CUTAWAY_POSE,
    focusHeightMeters: MathUtils.lerp(eyeHeightMeters, height / 2, distanceMeters / fittedDistance),
    yawRadians: CORNER.yawRadians,
    distanceMeters,
    eyeHeightMeters,
    halfFovTangent: Math.max(verticalTangent, horizontalTangent / aspect),
    eyeHeightLimitsMeters: { min: MIN_EYE_HEIGHT_METERS, max: height * CORNER.maxEyeHeightFraction },
  };
}

/** One-point perspective through the hidden front wall, from where the interior fills the view. */
function computeInsidePose(size: CabinSize, aspect: number): CameraPose {
  const { halfWidth, halfDepth, height } = computeCabinExtent(size);
  const distanceMeters = Math.max(
    halfDepth + Math.min(height / 2, halfWidth / aspect) / INSIDE.halfFovTangent,
    computeBoundingRadius(size) + MIN_CLEARANCE_METERS,
  );
  const eyeHeightMeters = height * INSIDE.eyeHeightFraction;
  const rearWallTangent = ((height / 2) * INSIDE.rearWallMarginFactor) / (distanceMeters + halfDepth);
  // The centre ray passes through the middle of the front wall.
  const centerSlope = (height / 2 - eyeHeightMeters) / Math.max(distanceMeters - halfDepth, height / 2);
  return {
    ...CUTAWAY_POSE,
    focusHeightMeters: eyeHeightMeters + centerSlope * distanceMeters,
    distanceMeters,
    eyeHeightMeters,
    halfFovTangent: Math.max(INSIDE.halfFovTangent, rearWallTangent),
    eyeHeightLimitsMeters: { min: MIN_SUBJECT_OFFSET_METERS, max: height - MIN_SUBJECT_OFFSET_METERS / 2 },
  };
}

/**
 * Fits the floor or ceiling, `eyeOffset` metres below or above the eye, and `rearWallMeters` of the adjoining
 * wall. Returns the field of view and the vertical distance from the eye to the focus.
 */
function fitHorizontalSurface(
  { halfWidth, halfDepth }: { halfWidth: number; halfDepth: number },
  view: { distanceMeters: number; eyeOffset: number; aspect: number },
  { marginFactor, rearWallMeters }: { marginFactor: number; rearWallMeters: number },
): { focusOffset: number; halfFovTangent: number } {
  const { distanceMeters, eyeOffset, aspect } = view;
  const nearEdgeAngle = Math.atan2(eyeOffset, distanceMeters - halfDepth);
  const farEdgeAngle = Math.atan2(eyeOffset - rearWallMeters, distanceMeters + halfDepth);
  const halfAngle = (nearEdgeAngle - farEdgeAngle) / 2;
  const nearEdgeDepth = Math.hypot(eyeOffset, distanceMeters - halfDepth) * Math.cos(halfAngle);
  const fittedTangent = Math.max(Math.tan(halfAngle), halfWidth / nearEdgeDepth / aspect);
  // Spare height shows more wall instead of the backdrop beyond the near edge.
  const pitch = nearEdgeAngle - Math.atan(fittedTangent);
  const minPitch = farEdgeAngle / 2;
  return {
    focusOffset: distanceMeters * Math.tan(Math.max(pitch, minPitch)),
    halfFovTangent: fittedTangent * marginFactor,
  };
}

function computeCeilingUpPose(size: CabinSize, aspect: number): CameraPose {
  const extent = computeCabinExtent(size);
  const distanceMeters = computeBoundingRadius(size) + MIN_CLEARANCE_METERS;
  const eyeHeightMeters = extent.height - CEILING_UP.eyeDropMeters;
  const view = { distanceMeters, eyeOffset: CEILING_UP.eyeDropMeters, aspect };
  const { focusOffset, halfFovTangent } = fitHorizontalSurface(extent, view, CEILING_UP);
  return {
    ...CUTAWAY_POSE,
    focusHeightMeters: eyeHeightMeters + focusOffset,
    distanceMeters,
    eyeHeightMeters,
    tiltFraction: 1,
    halfFovTangent,
    eyeHeightLimitsMeters: { min: MIN_EYE_HEIGHT_METERS, max: extent.height - MIN_SUBJECT_OFFSET_METERS },
  };
}

function computeFloorPose(size: CabinSize, aspect: number): CameraPose {
  const radius = computeBoundingRadius(size);
  const { halfWidth, halfDepth, height } = computeCabinExtent(size);
  const eyeX = halfWidth + FLOOR.sideClearanceMeters;
  const eyeZ = halfDepth + FLOOR.frontClearanceMeters;
  const distanceMeters = Math.hypot(eyeX, eyeZ);
  const view = { distanceMeters, eyeOffset: FLOOR.eyeHeightMeters, aspect };
  const rotatedExtent = { halfWidth: radius * FLOOR.widthFraction, halfDepth: radius * FLOOR.depthFraction };
  const { focusOffset, halfFovTangent } = fitHorizontalSurface(rotatedExtent, view, FLOOR);
  return {
    ...CUTAWAY_POSE,
    focusHeightMeters: FLOOR.eyeHeightMeters - focusOffset,
    yawRadians: Math.atan2(eyeX, eyeZ),
    distanceMeters,
    eyeHeightMeters: FLOOR.eyeHeightMeters,
    tiltFraction: 1,
    halfFovTangent,
    eyeHeightLimitsMeters: { min: MIN_SUBJECT_OFFSET_METERS, max: height * CORNER.maxEyeHeightFraction },
  };
}

const POSE_FUNCTIONS: Record<CameraPreset, (size: CabinSize, aspect: number) => CameraPose> = {
  entrance: computeEntrancePose,
  corner: computeCornerPose,
  inside: computeInsidePose,
  ceilingUp: computeCeilingUpPose,
  floor: computeFloorPose,
};

/** `aspect` is the view's width over its height. Oblique views face the wall on `controlPanelSide`. */
export function computePresetPose(
  preset: CameraPreset,
  size: CabinSize,
  aspect: number,
  controlPanelSide: CabinDesign['controlPanelSide'] = 'left',
): CameraPose {
  const pose = POSE_FUNCTIONS[preset](size, aspect);
  return controlPanelSide === 'left' ? pose : { ...pose, yawRadians: -pose.yawRadians };
}
