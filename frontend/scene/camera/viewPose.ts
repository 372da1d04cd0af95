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

function computeUncoveredFractions(framing: Partial<CameraFraming> = {}): Size {
  const { topInsetFraction = 0, bottomInsetFraction = 0, leftInsetFraction = 0 } = framing;
  return { width: 1 - leftInsetFraction, height: 1 - topInsetFraction - bottomInsetFraction };
}

/** Changes only the lens, so the eye stays clear of the walls. */
function applyFraming(pose: CameraPose, framing: CameraFraming): CameraPose {
  const { zoom, centerHeightMm, topInsetFraction, bottomInsetFraction = 0, leftInsetFraction = 0 } = framing;
  const halfFovTangent = pose.halfFovTangent / (zoom * computeUncoveredFractions(framing).height);
  const centerHeightMeters =
    centerHeightMm === undefined ? pose.focusHeightMeters : centerHeightMm * METERS_PER_MM;
  const insetShiftMeters = (topInsetFraction - bottomInsetFraction) * halfFovTangent * pose.distanceMeters;
  return {
    ...pose,
    halfFovTangent,
    focusHeightMeters: centerHeightMeters + insetShiftMeters,
    shiftXFraction: leftInsetFraction / 2,
  };
}

export function computeViewPose({ design, preset, facedWall, framing, size }: CameraView): CameraPose {
  const uncoveredFractions = computeUncoveredFractions(framing);
  const aspect = (size.width * uncoveredFractions.width) / (size.height * uncoveredFractions.height);
  const presetPose = computePresetPose(preset, design.size, aspect, resolveCabin(design));
  const pose = framing ? applyFraming(presetPose, framing) : presetPose;
  return facedWall ? { ...pose, yawRadians: YAW_SIGNS[facedWall] * Math.abs(pose.yawRadians) } : pose;
}
