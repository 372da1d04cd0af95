import type { Box3, Matrix4, Vector3Tuple } from 'three';

import {
  createCenteredRectangle,
  createGrid,
  createRectangle,
  divideEvenly,
  divideRectangle,
  getCenter,
  getHeight,
  hasOverlap,
  insetRectangle,
  subtractRectangle,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';
import type { BuildableCabin } from '@/domain/cabinLayout/types';

import { computeTextureSeed, type PartBuilder } from '../geometry/partBuilder';
import { createJointProfile, type Profile } from '../geometry/profiles';
import { addDisc, addPanel, addPlane } from '../geometry/shapes';
import type { MaterialSlot } from '../materials/slots';
import {
  computeLandingHeightMm,
  LANDING_DEPTH_MM,
  LANDING_DOWNLIGHTS,
  LANDING_WIDTH_MM,
} from '../roomBounds';
import { buildLandingPortal, computePortalOutline } from './landingPortal';
import { defineShape, type Part, type PartShape } from './part';
import { computeRoomPlacements } from './placements';
import { getCurrentFloorLabel, LAYER_SPACING_MM, SIGN_BLACK } from './signage';

const WALL_TILE_PROFILE = createJointProfile(0, 2.5, 0.42);
const FLOOR_TILE_PROFILE = createJointProfile(0, 4, 2.6);
// A shadow gap, then the occlusion along the walls.
const CEILING_PROFILE: Profile = [
  { insetMm: 0, depthMm: 0, shade: 0.08 },
  { insetMm: 36, depthMm: 0, shade: 0.08 },
  { insetMm: 36, depthMm: 0, shade: 0.55 },
  { insetMm: 900, depthMm: 0 },
];
const DOWNLIGHT_RADIUS_MM = 42;
const WALL_TILES = { columnCount: 3, rowCount: 3 };
const FLOOR_TILES = { columnCount: 11, rowCount: 6 };
const SHADOW_GAP_MM = 9;
const SKIRTING_HEIGHT_MM = 70;
const SKIRTING_COLOR: Vector3Tuple = [0.035, 0.034, 0.034];
const CEILING_COLOR: Vector3Tuple = [0.56, 0.55, 0.52];
/** Closes the hairline cracks between the room's separately transformed faces. */
const SEAM_OVERLAP_MM = 10;

// The wall behind the camera appears only in reflections. Tall bands of contrast make a polished door read
// as metal, where a window's grid would make it read as glazing.
const OPPOSITE_WALL = {
  bayCount: 5,
  pilasterWidthMm: 440,
  lightWidthMm: 36,
  bottomShade: 0.14,
  layerSpacingMm: 30,
};
const BAY_COLOR: Vector3Tuple = [0.85, 0.84, 0.81];
const PILASTER_COLOR: Vector3Tuple = [0.4, 0.37, 0.34];
const LAMP_COLOR: Vector3Tuple = [1.7, 1.6, 1.45];

function addTiles(builder: PartBuilder, slot: MaterialSlot, tiles: Rectangle[], profile: Profile): void {
  tiles.forEach((tile, index) => {
    addPanel(builder.getWriter(slot, { textureSeed: computeTextureSeed(index) }), tile, profile);
  });
}

function buildDoorWall(
  builder: PartBuilder,
  { outline, opening }: Record<'outline' | 'opening', Rectangle>,
): void {
  const portal = computePortalOutline(opening);
  const columnEdges = [
    ...divideEvenly(-SEAM_OVERLAP_MM, portal.left, WALL_TILES.columnCount),
    ...divideEvenly(portal.right, outline.right + SEAM_OVERLAP_MM, WALL_TILES.columnCount),
  ];
  const rowEdges = [...divideEvenly(0, portal.top, WALL_TILES.rowCount), outline.top];
  const tiles = createGrid(columnEdges, rowEdges).filter((tile) => !hasOverlap(tile, opening));
  addTiles(builder, 'landingWall', tiles, WALL_TILE_PROFILE);

  const clearance = insetRectangle(opening, -SHADOW_GAP_MM);
  for (const gap of subtractRectangle(insetRectangle(portal, -SHADOW_GAP_MM), clearance)) {
    addPlane(builder.getWriter('landingUnlit', { tint: SIGN_BLACK }), gap, LAYER_SPACING_MM);
  }
  const skirting = { ...outline, bottom: -SEAM_OVERLAP_MM, top: SKIRTING_HEIGHT_MM };
  for (const strip of subtractRectangle(skirting, clearance)) {
    addPlane(builder.getWriter('landingUnlit', { tint: SKIRTING_COLOR }), strip, 2 * LAYER_SPACING_MM);
  }
}

function buildSideWall(builder: PartBuilder, outline: Rectangle): void {
  const tiles = divideRectangle(outline, WALL_TILES.columnCount, WALL_TILES.rowCount);
  addTiles(builder, 'landingWall', tiles, WALL_TILE_PROFILE);
}

function buildOppositeWall(builder: PartBuilder, outline: Rectangle): void {
  const { bayCount, pilasterWidthMm, lightWidthMm, bottomShade, layerSpacingMm } = OPPOSITE_WALL;
  const addLayer = (area: Rectangle, tint: Vector3Tuple, layerIndex: number): void =>
    addPlane(builder.getWriter('landingUnlit', { tint }), area, layerIndex * layerSpacingMm, bottomShade);
  addLayer(outline, BAY_COLOR, 0);
  for (const x of divideEvenly(0, outline.right, bayCount)) {
    const center = { x, y: getCenter(outline).y };
    addLayer(createCenteredRectangle(center, pilasterWidthMm, getHeight(outline)), PILASTER_COLOR, 1);
    addLayer(createCenteredRectangle(center, lightWidthMm, getHeight(outline)), LAMP_COLOR, 2);
  }
}

function buildFloor(builder: PartBuilder, outline: Rectangle): void {
  const tiles = divideRectangle(outline, FLOOR_TILES.columnCount, FLOOR_TILES.rowCount);
  addTiles(builder, 'landingFloor', tiles, FLOOR_TILE_PROFILE);
}

function buildCeiling(builder: PartBuilder, outline: Rectangle): void {
  const ceilingWriter = builder.getWriter('landingUnlit', { tint: CEILING_COLOR });
  addPanel(ceilingWriter, insetRectangle(outline, -SEAM_OVERLAP_MM), CEILING_PROFILE);
  for (const offsetMm of LANDING_DOWNLIGHTS.offsetsMm) {
    const center = { x: getCenter(outline).x + offsetMm, y: outline.top - LANDING_DOWNLIGHTS.wallDistanceMm };
    addDisc(
      builder.getWriter('landingUnlit', { tint: LAMP_COLOR }),
      { ...center, radius: DOWNLIGHT_RADIUS_MM },
      LAYER_SPACING_MM,
    );
  }
}

function createLandingPart(name: string, placement: Matrix4, shape: PartShape): Part {
  return { name, group: 'landing', placement, shape };
}

export function listLandingParts(cabin: BuildableCabin, bounds: Box3): Part[] {
  const { size } = cabin;
  const placements = computeRoomPlacements(bounds);
  const heightMm = computeLandingHeightMm(size);
  const outline = createRectangle(0, 0, LANDING_WIDTH_MM, heightMm);
  const sideOutline = createRectangle(0, -SEAM_OVERLAP_MM, LANDING_DEPTH_MM, heightMm);
  const plan = createRectangle(0, 0, LANDING_WIDTH_MM, LANDING_DEPTH_MM);
  const doorCenter = { x: LANDING_WIDTH_MM / 2, y: size.doorHeightMm / 2 };
  const opening = createCenteredRectangle(doorCenter, size.doorWidthMm, size.doorHeightMm);
  const portalShape = defineShape(buildLandingPortal, { opening, floorLabel: getCurrentFloorLabel(cabin) });
  return [
    createLandingPart('landingPortal', placements.rear, portalShape),
    createLandingPart('landingDoorWall', placements.rear, defineShape(buildDoorWall, { outline, opening })),
    createLandingPart('landingLeftWall', placements.left, defineShape(buildSideWall, sideOutline)),
    createLandingPart('landingRightWall', placements.right, defineShape(buildSideWall, sideOutline)),
    createLandingPart('landingOppositeWall', placements.front, defineShape(buildOppositeWall, outline)),
    createLandingPart('landingFloor', placements.floor, defineShape(buildFloor, plan)),
    createLandingPart('landingCeiling', placements.ceiling, defineShape(buildCeiling, plan)),
  ];
}
