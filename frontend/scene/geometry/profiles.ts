import range from 'lodash/range';
import { MathUtils } from 'three';

/** A point of the cross-section that is swept around a rectangle or circle. */
interface ProfilePoint {
  /** Distance inward from the outline. */
  insetMm: number;
  /** Distance in front of the surface. */
  depthMm: number;
  /** Angle of the normal: 0 (the default) faces the viewer, 90 outward and -90 inward. */
  tiltDegrees?: number;
  /** Color multiplier, for occlusion in creases. Defaults to 1. */
  shade?: number;
}

/** Ordered from the outside to the inside. Two points at one position make a hard edge. */
export type Profile = ProfilePoint[];

const ROD_SEGMENT_COUNT = 8;

/** The normal turns from the side to the face across the bevel, which shades as a radius. */
export function createSlabProfile(faceDepthMm: number, thicknessMm: number, bevelMm = 0): Profile {
  return [
    { insetMm: 0, depthMm: faceDepthMm - thicknessMm, tiltDegrees: 90 },
    { insetMm: 0, depthMm: faceDepthMm - bevelMm, tiltDegrees: 90 },
    { insetMm: bevelMm, depthMm: faceDepthMm },
  ];
}

/** A raised band of `widthMm` with rounded edges. */
export function createBeadProfile(widthMm: number, baseDepthMm: number, heightMm: number): Profile {
  const depthMm = baseDepthMm + heightMm;
  return [
    { insetMm: 0, depthMm: baseDepthMm, tiltDegrees: 80 },
    { insetMm: widthMm / 4, depthMm, tiltDegrees: 6 },
    { insetMm: (widthMm * 3) / 4, depthMm, tiltDegrees: -6 },
    { insetMm: widthMm, depthMm: baseDepthMm, tiltDegrees: -80 },
  ];
}

/** Makes a round bar of a rectangle whose short side is `2 * radiusMm`. */
export function createRodProfile(radiusMm: number, centerDepthMm: number): Profile {
  return range(ROD_SEGMENT_COUNT, -1).map((index) => {
    const angle = (Math.PI * index) / ROD_SEGMENT_COUNT;
    return {
      insetMm: radiusMm * (1 - Math.sin(angle)),
      depthMm: centerDepthMm + radiusMm * Math.cos(angle),
      tiltDegrees: MathUtils.radToDeg(angle),
    };
  });
}

/** A flat face with a darker margin: half of a joint that needs no backing behind it. */
export function createJointProfile(depthMm: number, marginMm: number, shade: number): Profile {
  return [
    { insetMm: 0, depthMm, shade },
    { insetMm: marginMm, depthMm, shade },
    { insetMm: marginMm, depthMm },
  ];
}

/** Fades in toward the outline from `widthMm` outside it, for the overlay materials. */
export function createHaloProfile(widthMm: number, depthMm: number): Profile {
  return [
    { insetMm: -widthMm, depthMm, shade: 0 },
    { insetMm: 0, depthMm },
  ];
}
