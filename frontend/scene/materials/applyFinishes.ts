import isEqual from 'lodash/isEqual';
import { Color, Matrix3, type Texture } from 'three';

import type { BuildableCabin } from '@/domain/cabinLayout/types';
import { WALL_SIDES } from '@/domain/design/walls';
import type { WallSide } from '@/types/design';

import { POCKET_MARGIN_MM } from '../parts/entrance';
import type { SceneState } from '../sceneState';
import { METERS_PER_MM } from '../units';
import { computeOpeningBounds } from '../worldShapes';
import {
  createCatalogFinish,
  createDoorEtching,
  createFloorFinish,
  createSheetFinish,
  createWallFinish,
  type FinishSource,
} from './catalogFinish';
import { createCeilingFinishes } from './ceilingFinishes';
import type { Materials } from './createMaterials';
import { createGray, FINISH_STRUCT, type Finish, type TextureMap } from './finish';
import { MATERIAL_PRESETS } from './materialPresets';
import { SLOT_NAMES, type MaterialSlot, type SlotAliases } from './slots';
import { setUniforms } from './uniforms';

const SATIN_STEEL: FinishSource = {
  baseColor: '#C9CCCF',
  material: 'satinMetal',
  textureFileId: null,
  textureWidthMm: 0,
};
const METAL_TRIM = { metalness: 0.92, roughness: 0.2, neutrality: 0.65, bandStrength: 0.25, colorGain: 1.3 };
const INLAY_STONE = { albedo: 0.016, veinContrast: 0.16, reflectance: 0.022, roughness: 0.25 };
const CAPTURED_MIRROR_RADIANCE = { on: 0.6, off: 0.15 };
const BACKDROP_COLOR = '#42434A';
const LIGHTS_OFF_SURROUND_FACTOR = 0.35;
const SHADOW_OPACITY = { on: 1, off: 0.6 };
const BUMPER_RUBBER = { colorScale: createGray(0.03), roughness: 0.55, reflectance: 0.03 };
const SECOND_LANDING_COLOR = '#B9B6B0';
const LANDING_STONE = { widthMm: 1900, heightMm: 1100, wallColor: '#CFCDC9', floorColor: '#4E4D4C' };
const LANDING_FLOOR = { roughness: 0.14, reflectance: 0.16 };

/** A fitting takes the color of `source` without its grain; metal ones are buffed brighter than sheet. */
function createTrimFinish(source: FinishSource): Partial<Finish> {
  const finish = createCatalogFinish(source, new Map());
  if (!finish.metalness) {
    return finish;
  }
  const { colorGain, ...metal } = METAL_TRIM;
  return { ...metal, colorScale: finish.colorScale?.multiplyScalar(colorGain) };
}

/** Doors and trim take more of the cabin's color than walls, which mostly reflect themselves. */
function reduceNeutrality({ neutrality = 0, ...finish }: Partial<Finish>): Partial<Finish> {
  return { ...finish, neutrality: neutrality * METAL_TRIM.neutrality };
}

/** The negative of the floor's texture: its dark veins become pale veins in black stone. */
function createInlayFinish({ floor }: BuildableCabin, floorFinish: Partial<Finish>): Partial<Finish> {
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
function createMirrorFinish({ walls, mirrorWall, trimFinish, lightsOn }: BuildableCabin): Partial<Finish> {
  const meanColor = new Color(walls[mirrorWall]?.baseColor ?? 'silver').lerp(
    new Color(trimFinish?.baseColor ?? 'silver'),
    0.5,
  );
  return { colorScale: meanColor.multiplyScalar(CAPTURED_MIRROR_RADIANCE[lightsOn ? 'on' : 'off']) };
}

/** The base color of clear or tinted glass is its transmittance. */
function createGlassWallFinish(wall: FinishSource | null): Partial<Finish> {
  return { ...MATERIAL_PRESETS.clearGlass, colorScale: new Color(wall?.baseColor) };
}

/** Crops the front door's sliding leaves at their pockets. */
function computeSlideLimits(state: SceneState): Finish['slideLimits'] | undefined {
  const opening = computeOpeningBounds(state, 'front');
  if (!opening || state.layout.walls.front.entrance?.hingeEdge) {
    return undefined;
  }
  const margin = POCKET_MARGIN_MM * METERS_PER_MM;
  return [opening.min.x - margin, opening.max.x + margin, opening.max.z];
}

function createStoneFinish(colorMap: Texture, color: string): Partial<Finish> {
  const mapTransform = new Matrix3().makeScale(1 / LANDING_STONE.widthMm, 1 / LANDING_STONE.heightMm);
  return { colorMap, mapTransform, seedWeight: 1, colorScale: new Color(color) };
}

function createFinishes(
  state: SceneState,
  textures: TextureMap,
  stoneTexture: Texture,
): Record<MaterialSlot, Partial<Finish>> {
  const { cabin } = state.layout;
  const doorFinish = createSheetFinish(
    cabin.door?.material === 'existing' ? cabin.door : cabin.doorFinish,
    textures,
  );
  const doorLeaf = {
    ...doorFinish,
    ...createDoorEtching(cabin.door, textures),
    slideLimits: computeSlideLimits(state),
  };
  const steel = createTrimFinish(SATIN_STEEL);
  const floor = createFloorFinish(cabin.floor, textures);
  const surroundFactor = cabin.lightsOn ? 1 : LIGHTS_OFF_SURROUND_FACTOR;
  return {
    ...createCeilingFinishes(cabin, textures),
    leftWall: createWallFinish(cabin.walls.left, textures),
    rearWall: createWallFinish(cabin.walls.rear, textures),
    rightWall: createWallFinish(cabin.walls.right, textures),
    leftGlass: createGlassWallFinish(cabin.walls.left),
    rearGlass: createGlassWallFinish(cabin.walls.rear),
    rightGlass: createGlassWallFinish(cabin.walls.right),
    floor,
    floorInlay: createInlayFinish(cabin, floor),
    doorLeaf: reduceNeutrality(doorLeaf),
    trimSheet: reduceNeutrality(createSheetFinish(cabin.trimFinish, textures)),
    trim: createTrimFinish(cabin.trimFinish ?? SATIN_STEEL),
    bumperInsert: BUMPER_RUBBER,
    steel,
    glass: doorLeaf,
    mirror: createMirrorFinish(cabin),
    unlit: {},
    backdrop: { colorScale: new Color(BACKDROP_COLOR).multiplyScalar(surroundFactor) },
    shadow: {
      colorScale: createGray(0),
      overlayOpacity: SHADOW_OPACITY[cabin.lightsOn ? 'on' : 'off'],
    },
    secondLanding: createStoneFinish(stoneTexture, SECOND_LANDING_COLOR),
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
  state: SceneState,
  textures: TextureMap,
  stoneTexture: Texture,
): void {
  const finishes = createFinishes(state, textures, stoneTexture);
  for (const slot of SLOT_NAMES) {
    const { colorMap = null, patternMap = null } = finishes[slot];
    const { uniforms } = materials[slot];
    FINISH_STRUCT.write(uniforms.materialData?.value, { ...finishes[slot], hasColorMap: colorMap !== null });
    setUniforms(uniforms, { colorMap, patternMap });
  }
}

/** Walls with equal options share the material of the first of them. Each wall may hold its own copy. */
export function computeWallAliases({ walls }: BuildableCabin): SlotAliases {
  const findSlot = (side: WallSide): MaterialSlot =>
    `${WALL_SIDES.find((other) => isEqual(walls[other], walls[side])) ?? side}Wall`;
  return { rearWall: findSlot('rear'), rightWall: findSlot('right') };
}
