import type { WallSide } from '@/types/design';
import { HANDRAIL_HEIGHT_MM } from '@/domain/cabinLayout/handrails';
import { getCenter, getWidth, type Point } from '@/domain/cabinLayout/shapes';
import type { CabinLayout, DoorLeaf, WallLayout } from '@/domain/cabinLayout/types';

import type { Markup } from '../markup';
import type { Canvas } from './canvas';

// Below every fitting except a full-height mirror.
const KEY_HEIGHT_MM = 450;
const ARROW = { heightMm: 1100, leafFraction: 0.5, headMm: 35 };

function getWallKeyPosition({ outline, mirror }: WallLayout): Point {
  const isCenterMirrored = mirror && mirror.bottom < KEY_HEIGHT_MM;
  return { x: isCenterMirrored ? mirror.left / 2 : getCenter(outline).x, y: KEY_HEIGHT_MM };
}

export function drawWallElevation(canvas: Canvas, { walls }: CabinLayout, side: WallSide): Markup {
  const { outline, skirting, panels, inlays, mirror } = walls[side];
  const handrail = walls[side].handrails.at(-1)?.outline ?? null;
  const controlPanel = walls[side].controlPanel?.outline ?? null;
  const part = side === 'rear' ? 'rearWall' : 'wall';
  const shapes = [
    canvas.drawFinish(panels, part),
    canvas.drawFinish(skirting ? [skirting, ...inlays] : inlays, 'trim'),
    mirror && [canvas.drawRectangle(mirror, 'glass'), canvas.drawKey(getCenter(mirror), 'mirror')],
    controlPanel && [
      canvas.drawRectangle(controlPanel, 'fitting'),
      canvas.drawKey(getCenter(controlPanel), 'controlPanel'),
    ],
    handrail && [canvas.drawRectangle(handrail, 'fitting'), canvas.drawKey(getCenter(handrail), 'handrail')],
    canvas.drawRectangle(outline, 'section'),
    canvas.drawKey(getWallKeyPosition(walls[side]), part),
  ];
  const frontWallToControlPanel =
    controlPanel &&
    (side === 'left'
      ? { left: 0, right: controlPanel.left }
      : { left: controlPanel.right, right: outline.right });

  return canvas.composeDrawing(outline, shapes, {
    bottom: mirror ?? frontWallToControlPanel ?? handrail,
    right: handrail && { bottom: 0, top: HANDRAIL_HEIGHT_MM },
  });
}

/** The drafting symbol for a hinged leaf: two dashed lines that meet at the hinge side. */
function drawSwingSymbol(canvas: Canvas, { outline }: DoorLeaf): Markup {
  const hinge = { x: outline.right, y: getCenter(outline).y };
  return canvas.drawPolyline(
    [{ x: outline.left, y: outline.top }, hinge, { x: outline.left, y: 0 }],
    'movement',
  );
}

function drawSlideArrow(canvas: Canvas, { outline, travelMm }: DoorLeaf): Markup[] {
  const direction = Math.sign(travelMm);
  const halfLengthMm = (direction * getWidth(outline) * ARROW.leafFraction) / 2;
  const tip = { x: getCenter(outline).x + halfLengthMm, y: ARROW.heightMm };
  const barbX = tip.x - direction * ARROW.headMm;
  return [
    canvas.drawPolyline([{ ...tip, x: tip.x - 2 * halfLengthMm }, tip]),
    canvas.drawPolyline([{ x: barbX, y: tip.y + ARROW.headMm }, tip, { x: barbX, y: tip.y - ARROW.headMm }]),
  ];
}

export function drawFrontElevation(canvas: Canvas, front: WallLayout): Markup {
  const { outline, trimPanels: panels } = front;
  const { opening = outline, leaves = [], hingeEdge } = front.entrance ?? {};
  const { x } = getCenter(outline);
  const shapes = [
    canvas.drawFinish(panels, 'trim'),
    leaves.map((leaf) => [
      canvas.drawFinish([leaf.outline], 'door'),
      leaf.window && canvas.drawRectangle(leaf.window, 'glass'),
      hingeEdge ? drawSwingSymbol(canvas, leaf) : drawSlideArrow(canvas, leaf),
    ]),
    canvas.drawRectangle(opening, 'opening'),
    canvas.drawRectangle(outline, 'section'),
    canvas.drawKey({ x, y: KEY_HEIGHT_MM }, 'door'),
    canvas.drawKey({ x, y: (opening.top + outline.top) / 2 }, 'trim'),
  ];
  return canvas.composeDrawing(outline, shapes, { bottom: opening, right: opening });
}
