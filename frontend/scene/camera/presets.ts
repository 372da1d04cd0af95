import { MathUtils } from 'three';

import { resolveCabin } from '@/domain/cabinLayout/resolveCabin';
import type { BuildableCabin } from '@/domain/cabinLayout/types';
import type { CabinDesign, CabinSize, CameraPreset } from '@/types/design';

import { computeLandingBounds } from '../roomBounds';
import { computeCabinExtent, METERS_PER_MM } from '../units';
import { fitHorizontalSurface } from './fitHorizontalSurface';
import type { CameraPose } from './types';

type CabinArrangement = Pick<BuildableCabin, 'controlPanelWall' | 'doorPosition'>;

const DEFAULT_ARRANGEMENT: CabinArrangement = { controlPanelWall: 'left', doorPosition: 'center' };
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
  widthMarginFactor: 1.13,
  heightMarginMeters: 0.1,
  snapshotZoom: 0.95,
};
const INSIDE = { halfFovTangent: 0.8, eyeHeightFraction: 0.58, rearWallMarginFactor: 1.3 };
const CEILING_UP = { eyeDropMeters: 1.65, marginFactor: 1.02 };
const FLOOR = {
  /** The eye is this far behind the side wall, which is therefore hidden. */
  sideClearanceMeters: 0.3,
  frontClearanceMeters: 1,
  eyeHeightMeters: 1.5,
  marginFactor: 1.06,
};
const MIN_EYE_HEIGHT_METERS = 0.35;
/** Keeps a view of the floor or ceiling from becoming edge-on. */
const MIN_SUBJECT_OFFSET_METERS = 0.8;

const CUTAWAY_POSE = {
  shiftXFraction: 0,
  focusXMeters: 0,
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

function computeEntrancePose(
  size: CabinSize,
  aspect: number,
  { doorPosition }: CabinArrangement,
): CameraPose {
  const landing = computeLandingBounds(size, doorPosition);
  const top = size.doorHeightMm * METERS_PER_MM + ENTRANCE.topMarginMeters;
  const halfHeight = (top + ENTRANCE.bottomMarginMeters) / 2;
  const halfWidth = (size.doorWidthMm * METERS_PER_MM) / 2 + ENTRANCE.sideMarginMeters;
  return {
    focusHeightMeters: top - halfHeight,
    shiftXFraction: 0,
    focusXMeters: (landing.min.x + landing.max.x) / 2,
    focusZMeters: landing.min.z,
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
  const { halfWidth, halfDepth, height } = computeCabinExtent(size);
  const radius = computeBoundingRadius(size);
  const distanceMeters = radius + CORNER.clearanceMeters;
  const nearCornerOffset = halfWidth * Math.sin(CORNER.yawRadians) + halfDepth * Math.cos(CORNER.yawRadians);
  const fittedDistance = distanceMeters - nearCornerOffset;
  const eyeHeightMeters = height * CORNER.eyeHeightFraction;
  const verticalTangent = (height / 2 + CORNER.heightMarginMeters) / fittedDistance;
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
  const rearWallHalfHeight = Math.max(height / 2, halfWidth / aspect);
  const rearWallTangent = (rearWallHalfHeight * INSIDE.rearWallMarginFactor) / (distanceMeters + halfDepth);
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

function computeCeilingUpPose(size: CabinSize, aspect: number): CameraPose {
  const extent = computeCabinExtent(size);
  const distanceMeters = computeBoundingRadius(size) + MIN_CLEARANCE_METERS;
  const eyeHeightMeters = extent.height - CEILING_UP.eyeDropMeters;
  const view = { distanceMeters, yawRadians: 0, surfaceOffset: CEILING_UP.eyeDropMeters, aspect };
  const { focusOffset, halfFovTangent } = fitHorizontalSurface(extent, view);
  return {
    ...CUTAWAY_POSE,
    focusHeightMeters: eyeHeightMeters + focusOffset,
    distanceMeters,
    eyeHeightMeters,
    tiltFraction: 1,
    halfFovTangent: halfFovTangent * CEILING_UP.marginFactor,
    eyeHeightLimitsMeters: { min: MIN_EYE_HEIGHT_METERS, max: extent.height - MIN_SUBJECT_OFFSET_METERS },
  };
}

function computeFloorPose(size: CabinSize, aspect: number): CameraPose {
  const extent = computeCabinExtent(size);
  const eyeX = extent.halfWidth + FLOOR.sideClearanceMeters;
  const eyeZ = extent.halfDepth + FLOOR.frontClearanceMeters;
  const distanceMeters = Math.hypot(eyeX, eyeZ);
  const yawRadians = Math.atan2(eyeX, eyeZ);
  const view = { distanceMeters, yawRadians, surfaceOffset: FLOOR.eyeHeightMeters, aspect };
  const { focusOffset, halfFovTangent } = fitHorizontalSurface(extent, view);
  return {
    ...CUTAWAY_POSE,
    focusHeightMeters: FLOOR.eyeHeightMeters - focusOffset,
    yawRadians,
    distanceMeters,
    eyeHeightMeters: FLOOR.eyeHeightMeters,
    tiltFraction: 1,
    halfFovTangent: halfFovTangent * FLOOR.marginFactor,
    eyeHeightLimitsMeters: {
      min: MIN_SUBJECT_OFFSET_METERS,
      max: extent.height * CORNER.maxEyeHeightFraction,
    },
  };
}

const POSE_FUNCTIONS: Record<
  CameraPreset,
  (size: CabinSize, aspect: number, arrangement: CabinArrangement) => CameraPose
> = {
  entrance: computeEntrancePose,
  corner: computeCornerPose,
  inside: computeInsidePose,
  ceilingUp: computeCeilingUpPose,
  floor: computeFloorPose,
};

/** `aspect` is the view's width over its height. Oblique views face the control panel. */
export function computePresetPose(
  preset: CameraPreset,
  size: CabinSize,
  aspect: number,
  arrangement = DEFAULT_ARRANGEMENT,
): CameraPose {
  const pose = POSE_FUNCTIONS[preset](size, aspect, arrangement);
  return arrangement.controlPanelWall === 'right' ? { ...pose, yawRadians: -pose.yawRadians } : pose;
}

/** For a still picture, in which the Corner view has a wider margin. */
export function computeSnapshotPose(preset: CameraPreset, design: CabinDesign, aspect: number): CameraPose {
  const pose = computePresetPose(preset, design.size, aspect, resolveCabin(design));
  return preset === 'corner' ? { ...pose, zoom: CORNER.snapshotZoom } : pose;
}
