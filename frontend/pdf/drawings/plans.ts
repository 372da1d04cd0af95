import { WALL_SIDES } from '@/domain/design/walls';
import type { WallSide } from '@/types/design';
import { computeOpening } from '@/domain/cabinLayout/entrances';
import { HANDRAIL_OFFSET_MM } from '@/domain/cabinLayout/handrails';
import { createRectangle, getCenter, type Rectangle } from '@/domain/cabinLayout/shapes';
import { type CabinLayout } from '@/domain/cabinLayout/types';

import type { Content, Markup } from '../markup';
import type { Canvas } from './canvas';

// Thin parts are drawn thicker than they are, so that they remain visible at the smallest scale.
const SYMBOL_DEPTH_MM = 30;
const DOOR_TRACK_PITCH_MM = 40;

/** Draws the walls in section, open at the door. */
function drawEnclosure(canvas: Canvas, { floor: { outline }, cabin }: CabinLayout): Markup {
  const opening = computeOpening(cabin, 'front');
  const corners = [
    { x: opening.left, y: 0 },
    { x: 0, y: 0 },
    { x: 0, y: outline.top },
    { x: outline.right, y: outline.top },
    { x: outline.right, y: 0 },
    { x: opening.right, y: 0 },
  ];
  return canvas.drawPolyline(corners, 'section');
}

/** Converts a fitting from elevation to plan coordinates. `offsetMm` is from the wall to its centre line. */
function projectFitting(fitting: Rectangle, side: WallSide, plan: Rectangle, offsetMm: number): Rectangle {
  const [near, far] = [offsetMm - SYMBOL_DEPTH_MM / 2, offsetMm + SYMBOL_DEPTH_MM / 2];
  switch (side) {
    case 'left':
      return createRectangle(near, fitting.left, far, fitting.right);
    case 'rear':
      return createRectangle(fitting.left, plan.top - far, fitting.right, plan.top - near);
    case 'right':
      return createRectangle(
        plan.right - far,
        plan.top - fitting.right,
        plan.right - near,
        plan.top - fitting.left,
      );
  }
}

function drawFittings(canvas: Canvas, { walls, floor }: CabinLayout, side: WallSide): Content {
  const { mirror, controlPanel, handrails } = walls[side];
  const toPlan = (fitting: Rectangle, offsetMm = SYMBOL_DEPTH_MM / 2): Rectangle =>
    projectFitting(fitting, side, floor.outline, offsetMm);
  return [
    mirror && canvas.drawRectangle(toPlan(mirror), 'glass'),
    controlPanel && canvas.drawRectangle(toPlan(controlPanel.outline), 'fitting'),
    handrails.map(({ outline }) => canvas.drawRectangle(toPlan(outline, HANDRAIL_OFFSET_MM), 'fitting')),
  ];
}

function drawDoorLeaves(canvas: Canvas, { walls: { front } }: CabinLayout): Markup[] {
  // The front wall's elevation is seen from inside, so its x runs against the plan's.
  const widthMm = front.outline.right;
  return (front.entrance?.leaves ?? []).map(({ outline, trackIndex }) => {
    const bottom = -(trackIndex + 1) * DOOR_TRACK_PITCH_MM;
    const leaf = createRectangle(
      widthMm - outline.right,
      bottom,
      widthMm - outline.left,
      bottom + SYMBOL_DEPTH_MM,
    );
    return canvas.drawRectangle(leaf, 'fitting');
  });
}

export function drawFloorPlan(canvas: Canvas, layout: CabinLayout): Markup {
  const { outline, field, borderWidthMm, medallion } = layout.floor;
  const shapes = [
    canvas.drawFinish([outline], 'floor'),
    borderWidthMm > 0 && canvas.drawRectangle(field),
    medallion && canvas.drawCircle(medallion),
    WALL_SIDES.map((side) => drawFittings(canvas, layout, side)),
    drawDoorLeaves(canvas, layout),
    drawEnclosure(canvas, layout),
    canvas.drawKey(getCenter(outline), 'floor'),
  ];
  return canvas.composeDrawing(outline, shapes, { bottom: layout.walls.front.entrance?.opening });
}

/** A reflected ceiling plan would show a print mirrored, so its panel is only outlined. */
export function drawCeilingPlan(canvas: Canvas, layout: CabinLayout): Markup {
  const { outline, body, hasCoveLight, panels, downlights, lightPanels, lightRing } = layout.ceiling;
  const shapes = [
    hasCoveLight && [canvas.drawRectangle(outline, 'light'), canvas.drawRectangle(body, 'fitting')],
    lightRing && [
      canvas.drawCircle(lightRing, 'light'),
      canvas.drawCircle({ ...lightRing, radius: lightRing.innerRadius }, 'fitting'),
    ],
    canvas.drawFinish(panels, 'ceiling'),
    lightPanels.map((panel) => canvas.drawRectangle(panel, 'light')),
    downlights.map((downlight) => canvas.drawCircle(downlight, 'light')),
    drawEnclosure(canvas, layout),
    canvas.drawKey(getCenter(outline), 'ceiling'),
  ];
  const mainPanel = lightPanels.length === 1 ? lightPanels[0] : body;
  return canvas.composeDrawing(outline, shapes, { bottom: mainPanel, right: mainPanel });
}
