import range from 'lodash/range';
import { MathUtils } from 'three';

import { getShortSide, getWidth, type Rectangle } from '@/domain/cabinLayout/shapes';
import type { PanelProfile } from '@/domain/cabinLayout/types';

import type { ShapeWriter } from '../geometry/partBuilder';
import type { Profile } from '../geometry/profiles';
import { addPanel, addVerticalExtrusion } from '../geometry/shapes';

// Joints under 5 mm alias.
export const JOINT_WIDTH_MM = 6;
export const SHEET_BOW_RADIANS = 0.014;

// The dark edge keeps a joint visible at a grazing angle, where the panel hides the shell behind it.
const FLAT_PROFILE: Profile = [
  { insetMm: 0, depthMm: -4, tiltDegrees: 90, shade: 0.05 },
  { insetMm: 0, depthMm: -1, tiltDegrees: 90, shade: 0.3 },
  { insetMm: 2, depthMm: 0 },
];

// A stile, a bolection moulding, a groove and a bevelled field.
const RAISED_PROFILE: Profile = [
  { insetMm: -3, depthMm: 0 },
  { insetMm: 44, depthMm: 0 },
  { insetMm: 52, depthMm: 0, shade: 0.45 },
  { insetMm: 52, depthMm: 0, tiltDegrees: 75, shade: 0.6 },
  { insetMm: 59, depthMm: 8, tiltDegrees: 10, shade: 1.45 },
  { insetMm: 70, depthMm: 4, tiltDegrees: -40 },
  { insetMm: 76, depthMm: -2, tiltDegrees: -60, shade: 0.35 },
  { insetMm: 82, depthMm: -2, tiltDegrees: 24, shade: 0.55 },
  { insetMm: 110, depthMm: 5, tiltDegrees: 24, shade: 1.25 },
  { insetMm: 110, depthMm: 5, shade: 1.05 },
];
/** Narrower panels get a proportionally narrower moulding. */
const RAISED_FULL_SIZE_MM = 340;

// A cushion edge with a line of pale thread.
const PADDED_PROFILE: Profile = [
  { insetMm: -2, depthMm: -3, tiltDegrees: 65, shade: 0.35 },
  { insetMm: 7, depthMm: 2, tiltDegrees: 36, shade: 0.85 },
  { insetMm: 15, depthMm: 3, tiltDegrees: 22, shade: 0.7 },
  { insetMm: 17, depthMm: 3, tiltDegrees: 22, shade: 2.3 },
  { insetMm: 20, depthMm: 3, tiltDegrees: 22, shade: 0.8 },
  { insetMm: 48, depthMm: 5, tiltDegrees: 9 },
  { insetMm: 130, depthMm: 6, shade: 1.08 },
];
const PADDED_FULL_SIZE_MM = 280;

const FLUTE = { pitchMm: 48, heightMm: 7, segmentCount: 4, maxTiltDegrees: 48, creaseShade: 0.16 };

function fitProfile(profile: Profile, outline: Rectangle, fullSizeMm: number): Profile {
  const scale = Math.min(1, getShortSide(outline) / fullSizeMm);
  return profile.map((point) => ({ ...point, insetMm: Math.min(point.insetMm, point.insetMm * scale) }));
}

function createFlutedProfile(widthMm: number): Profile {
  const stepCount = Math.round(widthMm / FLUTE.pitchMm) * FLUTE.segmentCount;
  return range(stepCount + 1).map((step) => {
    // From -1 in a crease through 0 on the crest of a rib.
    const ribPosition = (2 * (step % FLUTE.segmentCount)) / FLUTE.segmentCount - 1;
    const heightFraction = 1 - ribPosition * ribPosition;
    return {
      insetMm: (widthMm * step) / stepCount,
      depthMm: FLUTE.heightMm * heightFraction - 1,
      tiltDegrees: heightFraction === 0 ? 0 : -FLUTE.maxTiltDegrees * ribPosition,
      shade: MathUtils.lerp(FLUTE.creaseShade, 1.15, heightFraction),
    };
  });
}

export const PANEL_WRITERS: Record<PanelProfile, (writer: ShapeWriter, outline: Rectangle) => void> = {
  flat: (writer, outline) => addPanel(writer, outline, FLAT_PROFILE, SHEET_BOW_RADIANS),
  fluted: (writer, outline) => addVerticalExtrusion(writer, outline, createFlutedProfile(getWidth(outline))),
  raised: (writer, outline) =>
    addPanel(writer, outline, fitProfile(RAISED_PROFILE, outline, RAISED_FULL_SIZE_MM)),
  padded: (writer, outline) =>
    addPanel(writer, outline, fitProfile(PADDED_PROFILE, outline, PADDED_FULL_SIZE_MM)),
};
