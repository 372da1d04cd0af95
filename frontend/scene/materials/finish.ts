import { Color, Matrix3, type Texture, type Vector2Tuple } from 'three';

/** The uniforms of one material. The shaders document each of them. */
export interface Finish {
  colorMap: Texture | null;
  mapTransform: Matrix3;
  seedWeight: number;
  colorScale: Color;
  colorOffset: Color;
  metalness: number;
  roughness: number;
  reflectance: number;
  grainStretch: number;
  bandStrength: number;
  bandFrequencies: Vector2Tuple;
  waviness: number;
  viewSlopeBias: number;
  reflectionContrast: number;
  sheenStrength: number;
  patternMap: Texture | null;
  patternScale: Vector2Tuple;
  patternLevels: Vector2Tuple;
  isPatternMirrored: boolean;
  patternEmission: Color;
  patternLightening: number;
  slideLimit: number;
  overlayOpacity: number;
}

/** Loaded textures by file id. */
export type TextureMap = ReadonlyMap<string, Texture>;

const UNLIMITED_SLIDE_METERS = 100;
const DEFAULT_SHEEN_STRENGTH = 1.1;
const VERTICAL_BAND_FREQUENCIES: Vector2Tuple = [23, 0];

export function createGray(level: number): Color {
  return new Color(level, level, level);
}

export function createFinish(values: Partial<Finish>): Finish {
  return {
    colorMap: null,
    mapTransform: new Matrix3(),
    seedWeight: 0,
    colorScale: createGray(1),
    colorOffset: createGray(0),
    metalness: 0,
    roughness: 1,
    reflectance: 0,
    grainStretch: 0,
    bandStrength: 0,
    bandFrequencies: VERTICAL_BAND_FREQUENCIES,
    waviness: 0,
    viewSlopeBias: 0,
    reflectionContrast: 0,
    sheenStrength: DEFAULT_SHEEN_STRENGTH,
    patternMap: null,
    patternScale: [0, 0],
    patternLevels: [0, 1],
    isPatternMirrored: false,
    patternEmission: createGray(0),
    patternLightening: 0,
    slideLimit: UNLIMITED_SLIDE_METERS,
    overlayOpacity: 0,
    ...values,
  };
}
