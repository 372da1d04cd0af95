import type { Vector3Tuple } from 'three';

import { listButtonLabels } from '@/domain/cabinLayout/controlPanel';
import { getCenter, getHeight, type Circle, type Rectangle } from '@/domain/cabinLayout/shapes';
import type { BuildableCabin } from '@/domain/cabinLayout/types';

import { SYMBOL_STROKES, type Stroke } from '../geometry/glyphs';
import { addStrokes, listLabelStrokes } from '../geometry/lettering';
import type { PartBuilder, ShapeWriter } from '../geometry/partBuilder';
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
/** The fractions are of the button's radius. */
const BUTTON = { bezelWidthFraction: 0.22, bezelHeightMm: 4, faceOverlapMm: 0.6, glyphHeightFraction: 0.78 };
/** Fractions of the digit height. */
const INDICATOR = { arrowHeight: 0.55, arrowOffset: 0.75, labelOffset: 0.3, offsetPerCharacter: 0.2 };

function getSignWriter({ builder, unlitSlot }: Faceplate, tint: Vector3Tuple): ShapeWriter {
  return builder.getWriter(unlitSlot, { tint });
}

/** The indicators show the cabin passing the building's middle floor. */
export function getCurrentFloorLabel(cabin: BuildableCabin): string {
  const labels = listButtonLabels(cabin);
  return labels[Math.floor(labels.length / 2)] ?? '';
}

export function addButton(plate: Faceplate, strokes: Stroke[], button: Circle, isLit: boolean): void {
  const bezelWriter = isLit ? getSignWriter(plate, SIGN_AMBER) : plate.builder.getWriter(plate.trimSlot);
  const bezelWidthMm = button.radius * BUTTON.bezelWidthFraction;
  const faceDepthMm = plate.depthMm + BUTTON.bezelHeightMm;
  addRing(bezelWriter, button, [
    { insetMm: 0, depthMm: plate.depthMm, tiltDegrees: 70 },
    { insetMm: bezelWidthMm, depthMm: faceDepthMm },
  ]);

  addDisc(
    getSignWriter(plate, SIGN_BLACK),
    { ...button, radius: button.radius - bezelWidthMm + BUTTON.faceOverlapMm },
    faceDepthMm,
  );
  const glyphWriter = getSignWriter(plate, isLit ? SIGN_AMBER : SIGN_WHITE);
  addStrokes(
    glyphWriter,
    strokes,
    button,
    button.radius * BUTTON.glyphHeightFraction,
    faceDepthMm + LAYER_SPACING_MM,
  );
}

/** The arrow is above `label` on a display that has the height for it, and otherwise to its left. */
export function addFloorIndicator(
  plate: Faceplate,
  outline: Rectangle,
  label: string,
  digitHeightMm: number,
): void {
  const screenDepthMm = plate.depthMm + LAYER_SPACING_MM;
  addPlane(getSignWriter(plate, DISPLAY_TOP_COLOR), outline, screenDepthMm, DISPLAY_BOTTOM_SHADE);

  const { x, y } = getCenter(outline);
  const isStacked = getHeight(outline) > 2 * digitHeightMm;
  const arrowOffsetMm = digitHeightMm * INDICATOR.arrowOffset;
  const labelOffsetMm = digitHeightMm * INDICATOR.labelOffset;
  const labelOverhangMm = digitHeightMm * INDICATOR.offsetPerCharacter * (label.length - 1);
  const arrowCenter = isStacked
    ? { x, y: y + arrowOffsetMm }
    : { x: x - 2 * labelOffsetMm - labelOverhangMm, y };
  const labelCenter = isStacked ? { x, y: y - labelOffsetMm } : { x: x + labelOffsetMm, y };
  const depthMm = screenDepthMm + LAYER_SPACING_MM;
  addStrokes(
    getSignWriter(plate, SIGN_AMBER),
    SYMBOL_STROKES.up,
    arrowCenter,
    digitHeightMm * INDICATOR.arrowHeight,
    depthMm,
  );
  addStrokes(getSignWriter(plate, SIGN_WHITE), listLabelStrokes(label), labelCenter, digitHeightMm, depthMm);
}
