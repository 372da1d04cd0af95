import { Color, Matrix3, type Texture, type Vector2Tuple, type Vector3Tuple } from 'three';

import { ROOM_STRUCT } from '../lighting/room';
import { definePackedStruct } from '../shaders/packedStruct';

/** The shaders read these as `finish.<name>`. */
interface FinishValues {
  hasColorMap: boolean;
  /** From millimetres on the surface to the coordinates of `colorMap`. */
  mapTransform: Matrix3;
  /** 1 shifts the texture by each panel's seed; 0 keeps it continuous across joints. */
  seedWeight: number;
  /** The albedo, or an unlit material's radiance, is `texel * colorScale + colorOffset`. */
  colorScale: Color;
  colorOffset: Color;
  metalness: number;
  roughness: number;
  /** Of a non-metal at normal incidence. */
  reflectance: number;
  grazingReflectance: number;
  /** The slope that brushing adds to the reflection lobe across the grain. */
  brushSlope: number;
  /** The normal's slope across and along the grain per relative deviation of a texel from `meanTexelLevel`. */
  bumpSlopes: Vector2Tuple;
  /** The mean of the linear green channel of `colorMap`. */
  meanTexelLevel: number;
  /** The slope of a polished sheet's ripples. */
  waviness: number;
  /** From 0 to 1: how far a metal's reflection is replaced by neutral light, which preserves its own color. */
  neutrality: number;
  /** The contrast of the light and dark bands on metal. */
  bandStrength: number;
  /** Radians per metre, horizontally and vertically. */
  bandFrequencies: Vector2Tuple;
  /** Steepens the view of a floor, which then reflects the upper walls and the lamps. */
  viewSlopeBias: number;
  /** The largest fraction by which a reflection scales the diffuse light. */
  reflectionContrast: number;
  /** The brightness of the slanted streak on a glossy non-metal. */
  sheenStrength: number;
  hasHandrailReflection: boolean;
  /** Repeats of `patternMap` per metre; zero without a pattern. */
  patternScale: Vector2Tuple;
  /** The values of the darkest channel of `patternMap` at no coverage and at full coverage. */
  patternLevels: Vector2Tuple;
  isPatternMirrored: boolean;
  patternEmission: Color;
  patternLightening: number;
  /** Minimum x, maximum x and z in metres: vertices beyond that z are clamped to the range of x. */
  slideLimits: Vector3Tuple;
  overlayOpacity: number;
}

export interface Finish extends Omit<FinishValues, 'hasColorMap'> {
  colorMap: Texture;
  /** Where a metal is etched, or a ceiling luminous. */
  patternMap: Texture;
}

/** Loaded textures by file id. */
export type TextureMap = ReadonlyMap<string, Texture>;

const UNREACHABLE_Z_METERS = 100;

export function createGray(level: number): Color {
  return new Color(level, level, level);
}

const DEFAULT_VALUES: FinishValues = {
  hasColorMap: false,
  mapTransform: new Matrix3(),
  seedWeight: 0,
  colorScale: createGray(1),
  colorOffset: createGray(0),
  metalness: 0,
  roughness: 1,
  reflectance: 0,
  grazingReflectance: 0,
  brushSlope: 0,
  bumpSlopes: [0, 0],
  meanTexelLevel: 1,
  waviness: 0,
  neutrality: 0,
  bandStrength: 0,
  bandFrequencies: [6.2, 0],
  viewSlopeBias: 0,
  reflectionContrast: 0,
  sheenStrength: 0,
  hasHandrailReflection: false,
  patternScale: [0, 0],
  patternLevels: [0, 1],
  isPatternMirrored: false,
  patternEmission: createGray(0),
  patternLightening: 0,
  slideLimits: [0, 0, UNREACHABLE_Z_METERS],
  overlayOpacity: 0,
};

export const FINISH_STRUCT = definePackedStruct('finish', DEFAULT_VALUES, ROOM_STRUCT.endIndex);
