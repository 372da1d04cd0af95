import type { Vector3Tuple } from 'three';

import { getCenter, type Point, type Rectangle } from '@/domain/cabinLayout/shapes';

import { addGlyph, type Glyph } from '../geometry/glyphs';
import type { PartBuilder, ShapeWriter } from '../geometry/partBuilder';
import { createBeadProfile } from '../geometry/profiles';
import { addDisc, addPlane, addRing } from '../geometry/shapes';
import type { MaterialSlot } from '../materials/slots';

/** A plate that carries buttons or a display. */
export interface Faceplate {
  builder: PartBuilder;
  unlitSlot: MaterialSlot;
  trimSlot: MaterialSlot;
  depthMm: number;
}

export const SIGN_BLACK: Vector3Tuple = [0.012, 0.012, 0.014];
const DISPLAY_TOP_COLOR: Vector3Tuple = [0.03, 0.032, 0.04];
const DISPLAY_BOTTOM_SHADE = 0.2;
const SIGN_WHITE: Vector3Tuple = [0.95, 0.97, 1];
const SIGN_AMBER: Vector3Tuple = [1.2, 0.55, 0.12];
/** Separates stacked layers in a 16-bit depth buffer. */
export const LAYER_SPACING_MM = 2;
const BUTTON = { radiusMm: 23, bezelWidthMm: 5, bezelHeightMm: 4, glyphHeightMm: 17 };
const INDICATOR_ARROW_SCALE = 0.6;

function getSignWriter({ builder, unlitSlot }: Faceplate, tint: Vector3Tuple): ShapeWriter {
  return builder.getWriter(unlitSlot, { tint });
}

export function addButton(plate: Faceplate, glyph: Glyph, center: Point, isLit: boolean): void {
  const bezelWriter = isLit ? getSignWriter(plate, SIGN_AMBER) : plate.builder.getWriter(plate.trimSlot);
  const bezelProfile = createBeadProfile(BUTTON.bezelWidthMm, plate.depthMm, BUTTON.bezelHeightMm);
  addRing(bezelWriter, { ...center, radius: BUTTON.radiusMm }, bezelProfile);

  const faceDepthMm = plate.depthMm + LAYER_SPACING_MM;
  const face = { ...center, radius: BUTTON.radiusMm - BUTTON.bezelWidthMm / 2 };
  addDisc(getSignWriter(plate, SIGN_BLACK), face, faceDepthMm);
  const glyphWriter = getSignWriter(plate, isLit ? SIGN_AMBER : SIGN_WHITE);
  addGlyph(glyphWriter, glyph, center, BUTTON.glyphHeightMm, faceDepthMm + LAYER_SPACING_MM);
}

export function addFloorIndicator(plate: Faceplate, outline: Rectangle, digitHeightMm: number): void {
  const screenDepthMm = plate.depthMm + LAYER_SPACING_MM;
  addPlane(getSignWriter(plate, DISPLAY_TOP_COLOR), outline, screenDepthMm, DISPLAY_BOTTOM_SHADE);

  const { x, y } = getCenter(outline);
  const glyphDepthMm = screenDepthMm + LAYER_SPACING_MM;
  const arrowHeightMm = digitHeightMm * INDICATOR_ARROW_SCALE;
  const offsetMm = (digitHeightMm + arrowHeightMm) / 4;
  addGlyph(getSignWriter(plate, SIGN_AMBER), 'up', { x: x - offsetMm, y }, arrowHeightMm, glyphDepthMm);
  addGlyph(getSignWriter(plate, SIGN_WHITE), 'three', { x: x + offsetMm, y }, digitHeightMm, glyphDepthMm);
}
