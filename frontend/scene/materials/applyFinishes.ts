import { Color, Matrix3, type Texture } from 'three';

import type { CabinLayout } from '@/domain/cabinLayout/types';
import type { CabinDesign } from '@/types/design';

import { POCKET_MARGIN_MM } from '../parts/entrance';
import { METERS_PER_MM } from '../units';
import type { BuiltInTextures } from './builtInTextures';
import {
  createCatalogFinish,
  createDoorEtching,
  createFloorFinish,
  type FinishSource,
} from './catalogFinish';
import { createCeilingFinishes } from './ceilingFinishes';
import type { Materials } from './createMaterials';
import { createFinish, createGray, type Finish, type TextureMap } from './finish';
import { SLOT_NAMES, type MaterialSlot } from './slots';
import { setUniforms } from './uniforms';

const SATIN_STEEL: FinishSource = {
  baseColor: '#C9CCCF',
  material: 'satinMetal',
  textureFileId: null,
  textureWidthMm: 0,
};
const METAL_TRIM = { metalness: 0.84, roughness: 0.2, bandStrength: 0.25, colorGain: 1.4 };
const INLAY_STONE = { albedo: 0.016, veinContrast: 0.16, reflectance: 0.022, roughness: 0.25 };
const CAPTURED_MIRROR_RADIANCE = { on: 0.6, off: 0.15 };
const SHELL_COLOR = '#1B1B1D';
const BACKDROP_COLOR = '#42434A';
const LIGHTS_OFF_SURROUND_FACTOR = 0.35;
const GROUND_SHADOW_OPACITY = 0.5;
const LANDING_STONE = { widthMm: 1900, heightMm: 1100, wallColor: '#CFCDC9', floorColor: '#4E4D4C' };
const LANDING_FLOOR = { roughness: 0.14, reflectance: 0.16 };

/** A fitting takes the color of `source` without its grain; metal ones are buffed brighter than sheet. */
function createTrimFinish(source: FinishSource): Partial<Finish> {
  const finish = createCatalogFinish(source, new Map());
  if (!finish.metalness) {
    return finish;
  }
  const { colorGain, ...metal } = METAL_TRIM;
  return { ...metal, colorScale: createFinish(finish).colorScale.multiplyScalar(colorGain) };
}

/** The negative of the floor's texture: its dark veins become pale veins in black stone. */
function createInlayFinish({ floor }: CabinDesign, floorFinish: Partial<Finish>): Partial<Finish> {
  const { albedo, veinContrast, ...polish } = INLAY_STONE;
  if (!floor || !floorFinish.colorMap) {
    return { ...polish, colorScale: createGray(albedo) };
  }
  const channelScales = new Color(floor.baseColor)
    .toArray()
    .map((mean) => -veinContrast / Math.max(mean, albedo));
  return {
    ...floorFinish,
    ...polish,
    colorScale: new Color().fromArray(channelScales),
    colorOffset: createGray(albedo + veinContrast),
  };
}

/** A capture has no mirror pass, so it shows the mirror in the mean color of what faces it. */
function createMirrorFinish({ walls, doorFinish, lightsOn }: CabinDesign): Partial<Finish> {
  const meanColor = new Color(walls.left?.baseColor ?? 'silver').lerp(
    new Color(doorFinish?.baseColor ?? 'silver'),
    0.5,
  );
  return {
    colorScale: meanColor.multiplyScalar(
      lightsOn ? CAPTURED_MIRROR_RADIANCE.on : CAPTURED_MIRROR_RADIANCE.off,
    ),
  };
}

function createStoneFinish(colorMap: Texture, color: string): Partial<Finish> {
  const mapTransform = new Matrix3().makeScale(1 / LANDING_STONE.widthMm, 1 / LANDING_STONE.heightMm);
  return { colorMap, mapTransform, seedWeight: 1, colorScale: new Color(color) };
}

function createFinishes(
  design: CabinDesign,
  layout: CabinLayout,
  textures: TextureMap,
  stoneTexture: Texture,
): Record<MaterialSlot, Partial<Finish>> {
  const doorFinish = createCatalogFinish(design.doorFinish, textures);
  const doorLeaf = {
    ...doorFinish,
    ...createDoorEtching(design.door, textures),
    ...(layout.cabin.doorOperation !== 'swing' && {
      slideLimit: (design.size.doorWidthMm / 2 + POCKET_MARGIN_MM) * METERS_PER_MM,
    }),
  };
  const steel = createTrimFinish(SATIN_STEEL);
  const floor = createFloorFinish(design.floor, textures);
  const surroundFactor = design.lightsOn ? 1 : LIGHTS_OFF_SURROUND_FACTOR;
  return {
    ...createCeilingFinishes(design, textures),
    leftWall: createCatalogFinish(design.walls.left, textures),
    rightWall: createCatalogFinish(design.walls.right, textures),
    leftGlass: {},
    rearGlass: {},
    rightGlass: {},
    secondLanding: {},
    bumperInsert: { colorScale: createGray(0.03) },
    rearWall: createCatalogFinish(design.walls.rear, textures),
    floor,
    floorInlay: createInlayFinish(design, floor),
    trimSheet: createCatalogFinish(layout.cabin.trimFinish, textures),
    doorLeaf,
    trim: createTrimFinish(layout.cabin.trimFinish ?? SATIN_STEEL),
    steel,
    glass: doorLeaf,
    mirror: createMirrorFinish(design),
    signage: {},
    shell: { colorScale: new Color(SHELL_COLOR).multiplyScalar(surroundFactor) },
    backdrop: { colorScale: new Color(BACKDROP_COLOR).multiplyScalar(surroundFactor) },
    groundShadow: { colorScale: createGray(0), overlayOpacity: GROUND_SHADOW_OPACITY },
    landingDoorFinish: doorFinish,
    landingDoorLeaf: doorLeaf,
    landingSteel: steel,
    landingGlass: doorLeaf,
    landingUnlit: {},
    landingWall: createStoneFinish(stoneTexture, LANDING_STONE.wallColor),
    landingFloor: { ...createStoneFinish(stoneTexture, LANDING_STONE.floorColor), ...LANDING_FLOOR },
  };
}

export function applyFinishes(
  materials: Materials,
  design: CabinDesign,
  layout: CabinLayout,
  textures: TextureMap,
  builtInTextures: BuiltInTextures,
): void {
  const defaultFinish = createFinish({ colorMap: builtInTextures.white, patternMap: builtInTextures.white });
  const finishes = createFinishes(design, layout, textures, builtInTextures.stone);
  for (const slot of SLOT_NAMES) {
    setUniforms(materials[slot].uniforms, { ...defaultFinish, ...finishes[slot] });
  }
}
