import { MathUtils } from 'three';

import type { BuildableCabin } from '@/domain/cabinLayout/types';
import type { CameraPose } from '@/types/camera';
import type { CabinSize, CameraPreset } from '@/types/design';

import { computeLandingBounds } from '../roomBounds';
import { computeCabinExtent, METERS_PER_MM } from '../units';
import { fitHorizontalSurface } from './fitHorizontalSurface';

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
  sideMarginMeters: 0.38,
  topMarginMeters: 0.36,
  bottomMarginMeters: 0.14,
};
const CORNER = {
  yawRadians: MathUtils.degToRad(34),
  clearanceMeters: 3.4,
  eyeHeightFraction: 0.56,
  maxEyeHeightFraction: 1.3,
  widthMarginFactor: 1.05,
  heightMarginMeters: 0.09,
};
const INSIDE = {
  halfFovTangent: 0.8,
  eyeHeightFraction: 0.58,
  rearWallMarginFactor: 1.2,
  /** The part of the front wall's height that a wide view shows; it includes the control panel. */
  minFrontHeightFraction: 0.45,
};
const STANDING = {
  /** The first view is turned from the front wall toward its corner, by this much in a square cabin. */
  maxTurnRadians: MathUtils.degToRad(25),
  eyeHeightMeters: 1.6,
  /** A smaller value moves the near plane in, until joints z-fight with 16 depth bits. */
  wallClearanceMeters: 0.28,
  /** 96° along the view's longer side. */
  halfFovTangent: 1.11,
  /** The lens is shifted down, so that a level view includes the floor. */
  shiftTangent: 0.28,
};
const CEILING_UP = { eyeDropMeters: 1.65, marginFactor: 1.005 };
const FLOOR = {
  /** The eye is this far behind the side wall, which is therefore hidden. */
  sideClearanceMeters: 0.3,
  frontClearanceMeters: 1,
  eyeHeightMeters: 1.5,
  marginFactor: 1.02,
};
const MIN_EYE_HEIGHT_METERS = 0.35;
/** Keeps a view of the floor or ceiling from becoming edge-on. */
const MIN_SUBJECT_OFFSET_METERS = 0.8;

const DEFAULT_POSE = {
  shiftXFraction: 0,
  focusXMeters: 0,
  focusZMeters: 0,
  yawRadians: 0,
  tiltFraction: 0,
  zoom: 1,
  landingFraction: 0,
  yawLimitsRadians: null,
  pitchRadians: 0,
  standingPathMeters: null,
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
    ...DEFAULT_POSE,
    focusHeightMeters: top - halfHeight,
    focusXMeters: (landing.min.x + landing.max.x) / 2,
    focusZMeters: landing.min.z,
    yawRadians: ENTRANCE.yawRadians,
    distanceMeters: ENTRANCE.distanceMeters,
    eyeHeightMeters: ENTRANCE.eyeHeightMeters,
    halfFovTangent: Math.max(halfHeight, halfWidth / aspect) / ENTRANCE.distanceMeters,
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
    ...DEFAULT_POSE,
    focusHeightMeters: MathUtils.lerp(eyeHeightMeters, height / 2, distanceMeters / fittedDistance),
    yawRadians: CORNER.yawRadians,
    distanceMeters,
    eyeHeightMeters,
    halfFovTangent: Math.max(verticalTangent, horizontalTangent / aspect),
    eyeHeightLimitsMeters: { min: MIN_EYE_HEIGHT_METERS, max: height * CORNER.maxEyeHeightFraction },
  };
}

/** One-point perspective through the hidden front wall, whose width is that of the view. */
function computeInsidePose(size: CabinSize, aspect: number): CameraPose {
  const { halfWidth, halfDepth, height } = computeCabinExtent(size);
  const frontHalfHeight = Math.max(halfWidth / aspect, (height * INSIDE.minFrontHeightFraction) / 2);
  const distanceMeters = Math.max(
    halfDepth + frontHalfHeight / INSIDE.halfFovTangent,
    computeBoundingRadius(size) + MIN_CLEARANCE_METERS,
  );
  const eyeHeightMeters = height * INSIDE.eyeHeightFraction;
  const frontTangent = frontHalfHeight / (distanceMeters - halfDepth);
  const rearWallTangent = ((height / 2) * INSIDE.rearWallMarginFactor) / (distanceMeters + halfDepth);
  // The centre ray passes through the middle of the front wall.
  const centerSlope = (height / 2 - eyeHeightMeters) / Math.max(distanceMeters - halfDepth, height / 2);
  return {
    ...DEFAULT_POSE,
    focusHeightMeters: eyeHeightMeters + centerSlope * distanceMeters,
    distanceMeters,
    eyeHeightMeters,
    halfFovTangent: Math.max(frontTangent, rearWallTangent),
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
    ...DEFAULT_POSE,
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
    ...DEFAULT_POSE,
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

function computeStandingPose(size: CabinSize, aspect: number): CameraPose {
  const { halfWidth, halfDepth } = computeCabinExtent(size);
  const { eyeHeightMeters, wallClearanceMeters } = STANDING;
  return {
    ...DEFAULT_POSE,
    focusHeightMeters: eyeHeightMeters - STANDING.shiftTangent,
    yawRadians: Math.PI - STANDING.maxTurnRadians * Math.min(halfWidth / halfDepth, 1),
    distanceMeters: 1,
    eyeHeightMeters,
    halfFovTangent: STANDING.halfFovTangent / Math.max(aspect, 1),
    eyeHeightLimitsMeters: { min: eyeHeightMeters, max: eyeHeightMeters },
    standingPathMeters: { x: halfWidth - wallClearanceMeters, z: halfDepth - wallClearanceMeters },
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
  standing: computeStandingPose,
};

/** `aspect` is the view's width over its height. A view faces the control panel or, from within, an off-centre door. */
export function computePresetPose(
  preset: CameraPreset,
  size: CabinSize,
  aspect: number,
  arrangement = DEFAULT_ARRANGEMENT,
): CameraPose {
  const pose = POSE_FUNCTIONS[preset](size, aspect, arrangement);
  const { controlPanelWall, doorPosition } = arrangement;
  const facedSide = preset === 'standing' && doorPosition !== 'center' ? doorPosition : controlPanelWall;
  return facedSide === 'right' ? { ...pose, yawRadians: -pose.yawRadians } : pose;
}
