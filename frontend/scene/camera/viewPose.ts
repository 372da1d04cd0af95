import { resolveCabin } from '@/domain/cabinLayout/resolveCabin';
import type { CameraPose } from '@/types/camera';
import type { CabinDesign, CameraFraming, CameraPreset } from '@/types/design';
import type { Size } from '@/types/size';

import { METERS_PER_MM } from '../units';
import { computePresetPose } from './presets';

const YAW_SIGNS = { left: 1, right: -1 };

/** What the camera shows until a gesture moves it. */
export interface CameraView {
  design: CabinDesign;
  preset: CameraPreset;
  /** The side wall that an oblique preset faces. It defaults to the control panel's. */
  facedWall?: 'left' | 'right';
  framing?: CameraFraming;
  size: Size;
}

/** Changes only the lens, so the eye stays clear of the walls. */
function applyFraming(
  pose: CameraPose,
  { zoom, centerHeightMm, topInsetFraction, leftInsetFraction = 0 }: CameraFraming,
): CameraPose {
  const halfFovTangent = pose.halfFovTangent / (zoom * (1 - topInsetFraction));
  const centerHeightMeters =
    centerHeightMm === undefined ? pose.focusHeightMeters : centerHeightMm * METERS_PER_MM;
  const insetShiftMeters = topInsetFraction * halfFovTangent * pose.distanceMeters;
  return {
    ...pose,
    halfFovTangent,
    focusHeightMeters: centerHeightMeters + insetShiftMeters,
    shiftXFraction: leftInsetFraction / 2,
  };
}

export function computeViewPose({ design, preset, facedWall, framing, size }: CameraView): CameraPose {
  const uncoveredWidth = size.width * (1 - (framing?.leftInsetFraction ?? 0));
  const presetPose = computePresetPose(
    preset,
    design.size,
    uncoveredWidth / size.height,
    resolveCabin(design),
  );
  const pose = framing ? applyFraming(presetPose, framing) : presetPose;
  return facedWall ? { ...pose, yawRadians: YAW_SIGNS[facedWall] * Math.abs(pose.yawRadians) } : pose;
}
