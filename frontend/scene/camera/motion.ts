import { MathUtils } from 'three';

import type { CameraPose, Interval } from '@/types/camera';

type NumericPoseField = Exclude<
  keyof CameraPose,
  'yawLimitsRadians' | 'eyeHeightLimitsMeters' | 'standingPathMeters'
>;

const FULL_TURN_RADIANS = 2 * Math.PI;
const YAW_RADIANS_PER_POINT = 0.008;
const EYE_METERS_PER_POINT = 0.006;
const ZOOM_LIMITS: Interval = { min: 0.8, max: 3 };
const TURN_RADIANS_PER_POINT = 0.005;
const PITCH_LIMITS_RADIANS: Interval = { min: MathUtils.degToRad(-60), max: MathUtils.degToRad(85) };

function clampToInterval(value: number, interval: Interval | null): number {
  return interval ? MathUtils.clamp(value, interval.min, interval.max) : value;
}

function turnStandingPose(pose: CameraPose, deltaXPoints: number, deltaYPoints: number): CameraPose {
  const radiansPerPoint = TURN_RADIANS_PER_POINT / pose.zoom;
  return {
    ...pose,
    yawRadians: pose.yawRadians + deltaXPoints * radiansPerPoint,
    pitchRadians: clampToInterval(pose.pitchRadians + deltaYPoints * radiansPerPoint, PITCH_LIMITS_RADIANS),
  };
}

/** Applies a drag, in screen points with y downward. The cabin follows the finger. */
export function orbitPose(pose: CameraPose, deltaXPoints: number, deltaYPoints: number): CameraPose {
  if (pose.standingPathMeters) {
    return turnStandingPose(pose, deltaXPoints, deltaYPoints);
  }
  const yawRadians = pose.yawRadians - deltaXPoints * YAW_RADIANS_PER_POINT;
  const eyeHeightMeters = pose.eyeHeightMeters + deltaYPoints * EYE_METERS_PER_POINT;
  return {
    ...pose,
    yawRadians: clampToInterval(yawRadians, pose.yawLimitsRadians),
    eyeHeightMeters: clampToInterval(eyeHeightMeters, pose.eyeHeightLimitsMeters),
  };
}

/** Multiplies the zoom by `scale`. Only the field of view changes, so the eye cannot reach a wall. */
export function zoomPose(pose: CameraPose, scale: number): CameraPose {
  return { ...pose, zoom: clampToInterval(pose.zoom * scale, ZOOM_LIMITS) };
}

/** Linear in `fraction` (0 to 1), along the shorter arc around the cabin. The limits are those of `end`. */
export function interpolatePose(start: CameraPose, end: CameraPose, fraction: number): CameraPose {
  if (fraction >= 1) {
    return end;
  }
  // The eye cannot enter or leave the cabin without crossing a wall, so the view cuts and then zooms in.
  if (Boolean(start.standingPathMeters) !== Boolean(end.standingPathMeters)) {
    return { ...end, zoom: MathUtils.lerp(ZOOM_LIMITS.min, end.zoom, fraction) };
  }
  const interpolateField = (field: NumericPoseField): number =>
    MathUtils.lerp(start[field], end[field], fraction);
  const yawChange =
    MathUtils.euclideanModulo(end.yawRadians - start.yawRadians + Math.PI, FULL_TURN_RADIANS) - Math.PI;
  return {
    ...end,
    focusHeightMeters: interpolateField('focusHeightMeters'),
    focusXMeters: interpolateField('focusXMeters'),
    focusZMeters: interpolateField('focusZMeters'),
    yawRadians: start.yawRadians + yawChange * fraction,
    distanceMeters: interpolateField('distanceMeters'),
    eyeHeightMeters: interpolateField('eyeHeightMeters'),
    pitchRadians: interpolateField('pitchRadians'),
    tiltFraction: interpolateField('tiltFraction'),
    halfFovTangent: interpolateField('halfFovTangent'),
    zoom: interpolateField('zoom'),
    shiftXFraction: interpolateField('shiftXFraction'),
    landingFraction: interpolateField('landingFraction'),
  };
}
