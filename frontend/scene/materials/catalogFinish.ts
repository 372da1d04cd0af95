import { Color, MathUtils, Matrix3, type Texture, type Vector2Tuple } from 'three';

import type { CatalogOption, DoorFinish, Material } from '@/types/api';
import type { PixelSize } from '@/types/graphics';

import { METERS_PER_MM } from '../units';
import { createGray, type Finish, type TextureMap } from './finish';
import { MATERIAL_PRESETS } from './materialPresets';

/** A catalog option or a door finish. */
export type FinishSource = Pick<DoorFinish, 'baseColor' | 'material' | 'textureFileId' | 'textureWidthMm'> &
  Partial<Pick<CatalogOption, 'repeatMode'>>;

const UNSELECTED_COLOR = '#B4B5B7';
/** Above the base color's darkest sRGB channel; the lower level ignores JPEG noise. */
const FROST_LEVEL_OFFSETS: Vector2Tuple = [0.015, 0.11];
/** A physical reflection is invisible on a pale surface, which then looks matt. */
const PALE_REFLECTANCE_GAIN = 2.6;
/** Keeps a black metal from looking like black paint. */
const METAL_SHEEN_ALBEDO = 0.028;
/** Bands of the same relative contrast are less visible on a darker metal. */
const DARK_METAL = { maxAlbedo: 0.35, bandGain: 1 };
const GRAZING_REFLECTANCE = 0.8;
/** At the physical value, a dark polished floor disappears under the walls' reflection. */
const FLOOR_GRAZING_REFLECTANCE = 0.3;
const MIN_TEXEL_LEVEL = 0.01;
const SATIN_TEXTURE_CONTRAST = 0.4;
const WALL_BAND_FACTOR = 0.85;
const MAX_HANDRAIL_REFLECTION_ROUGHNESS = 0.3;
const MAX_GLOSSY_ROUGHNESS = 0.1;
/**
 * A true reflection holds only the featureless foot of the walls, and is faint on pale stone.
 * The roughness keeps the handrail's reflection from looking like an inlay.
 */
const GLOSSY_FLOOR: Partial<Finish> = {
  roughness: 0.14,
  viewSlopeBias: 1,
  reflectionContrast: 0.35,
  sheenStrength: 0,
};
const DOOR_MASK_LEVELS: Vector2Tuple = [0.97, 0.1];
const DOOR_FROST_LIGHTENING = 0.55;

export function findTexture(source: FinishSource | null, textures: TextureMap): Texture | undefined {
  return source?.textureFileId ? textures.get(source.textureFileId) : undefined;
}

function computeRepeatsPerMm(texture: Texture, textureWidthMm: number): Vector2Tuple {
  const { width, height }: PixelSize = texture.image;
  return [1 / textureWidthMm, width / height / textureWidthMm];
}

/** Returns the darkest sRGB channel of `hexColor`, the value by which the shader detects a pattern. */
export function computePatternLevel(hexColor: string): number {
  return Math.min(...new Color(hexColor).convertLinearToSRGB().toArray());
}

export function createPattern(
  texture: Texture,
  textureWidthMm: number,
  patternLevels: Vector2Tuple,
): Partial<Finish> {
  const [repeatsX, repeatsY] = computeRepeatsPerMm(texture, textureWidthMm);
  return {
    patternMap: texture,
    patternScale: [repeatsX / METERS_PER_MM, repeatsY / METERS_PER_MM],
    patternLevels,
  };
}

function createEtchedPattern(source: FinishSource, texture: Texture): Partial<Finish> {
  const level = computePatternLevel(source.baseColor);
  return createPattern(texture, source.textureWidthMm, [
    level + FROST_LEVEL_OFFSETS[0],
    level + FROST_LEVEL_OFFSETS[1],
  ]);
}

/** Returns the values of a finish that do not depend on its texture, and the factor for its albedo. */
function computeSurfaceValues(material: Material, baseColor: Color): [Partial<Finish>, number] {
  const { colorGain = 1, ...preset } = MATERIAL_PRESETS[material];
  const { metalness = 0, roughness = 1, reflectance = 0, bandStrength = 0 } = preset;
  const peakAlbedo = Math.max(baseColor.r, baseColor.g, baseColor.b);
  const darkness = 1 - MathUtils.smoothstep(peakAlbedo, 0, DARK_METAL.maxAlbedo);
  const values = {
    ...preset,
    bandStrength: bandStrength * (1 + DARK_METAL.bandGain * darkness),
    colorOffset: createGray(METAL_SHEEN_ALBEDO * metalness * darkness),
    reflectance: reflectance * (1 + PALE_REFLECTANCE_GAIN * peakAlbedo),
    grazingReflectance: GRAZING_REFLECTANCE * (1 - roughness),
  };
  return [values, Math.min(colorGain, 1 / peakAlbedo)];
}

/** A null or existing `source` is matt gray. A source whose texture is not loaded shows its base color. */
export function createCatalogFinish(source: FinishSource | null, textures: TextureMap): Partial<Finish> {
  if (!source || source.material === 'existing') {
    return { colorScale: new Color(source?.baseColor ?? UNSELECTED_COLOR) };
  }
  const baseColor = new Color(source.baseColor);
  const [values, gain] = computeSurfaceValues(source.material, baseColor);
  const texture = findTexture(source, textures);
  if (!texture) {
    return { ...values, colorScale: baseColor.multiplyScalar(gain) };
  }

  return {
    ...values,
    ...(source.material === 'etchedMetal' && createEtchedPattern(source, texture)),
    colorMap: texture,
    seedWeight: (source.repeatMode ?? 'natural') === 'natural' ? values.seedWeight : 0,
    colorScale: createGray(gain),
    meanTexelLevel: Math.max(baseColor.g, MIN_TEXEL_LEVEL),
    mapTransform: new Matrix3()
      .makeScale(...computeRepeatsPerMm(texture, source.textureWidthMm))
      .translate(0.5, 0.5),
  };
}

/** For walls, doors and trim. The texture of satin metal is mostly relief: as albedo it looks like cloth. */
export function createSheetFinish(source: FinishSource | null, textures: TextureMap): Partial<Finish> {
  const finish = createCatalogFinish(source, textures);
  if (source?.material !== 'satinMetal' || !finish.colorMap) {
    return finish;
  }
  const { colorScale = createGray(1), colorOffset = createGray(0) } = finish;
  const meanAlbedo = new Color(source.baseColor).multiply(colorScale);
  return {
    ...finish,
    colorScale: colorScale.multiplyScalar(SATIN_TEXTURE_CONTRAST),
    colorOffset: meanAlbedo.multiplyScalar(1 - SATIN_TEXTURE_CONTRAST).add(colorOffset),
  };
}

/** A wall reflects the lamps and the handrail, so it needs weaker bands than a door on the landing. */
export function createWallFinish(wall: FinishSource | null, textures: TextureMap): Partial<Finish> {
  const finish = createSheetFinish(wall, textures);
  const { bandStrength = 0, roughness = 1 } = finish;
  return {
    ...finish,
    bandStrength: bandStrength * WALL_BAND_FACTOR,
    hasHandrailReflection: roughness < MAX_HANDRAIL_REFLECTION_ROUGHNESS,
  };
}

export function createFloorFinish(floor: FinishSource | null, textures: TextureMap): Partial<Finish> {
  const finish = createCatalogFinish(floor, textures);
  const { roughness = 1, metalness = 0 } = finish;
  return {
    ...finish,
    ...(roughness < MAX_GLOSSY_ROUGHNESS && metalness === 0 && GLOSSY_FLOOR),
    grazingReflectance: FLOOR_GRAZING_REFLECTANCE * (1 - roughness) ** 2,
  };
}

/** A door option's texture is an etch mask in which black is frosted, mirrored about the centre joint. */
export function createDoorEtching(door: CatalogOption | null, textures: TextureMap): Partial<Finish> {
  const mask = findTexture(door, textures);
  if (!door || !mask || door.material === 'existing') {
    return {};
  }
  return {
    ...createPattern(mask, door.textureWidthMm, DOOR_MASK_LEVELS),
    isPatternMirrored: true,
    patternLightening: DOOR_FROST_LIGHTENING,
  };
}
