import { colord } from 'colord';

import {
  createCenteredRectangle,
  getCenter,
  getHeight,
  getWidth,
  type Point,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';
import type { SelectionStatus } from '@/domain/cabinLayout/types';
import type { PartId } from '@/domain/design/designParts';
import { getScheduleRow } from '@/domain/quotation/finishSchedule';

import { estimateTextWidth } from '../textMetrics';
import { drawCircle, drawLine, drawRectangle } from './shapes';
import type { DrawingContext, Layer, Shape, ShapeTree, TextShape } from './types';

export const FONT_SIZE_PX = 8.5;
const BUBBLE_RADIUS_PX = 7.5;
const TAG = { heightPx: 14, paddingPx: 3, topDistancePx: 30, keyGapPx: 3 };
const ARROW_HEAD_PX = 3.5;
// A tint is translucent, which would turn a dark wood grey.
const TINT_SATURATION_FACTOR = 2;
const STATUS_NOTES = { unselected: 'Not selected', existing: 'Existing' };

export function drawText(
  { mmPerPx }: Pick<DrawingContext, 'mmPerPx'>,
  layer: Layer,
  text: string,
  { x, y, anchor = 'middle', isVertical = false }: Point & Partial<Pick<TextShape, 'anchor' | 'isVertical'>>,
): Shape {
  return { type: 'text', layer, text, x, y, anchor, isVertical, fontSizeMm: FONT_SIZE_PX * mmPerPx };
}

export function drawBubble(context: DrawingContext, layer: Layer, text: string, center: Point): Shape[] {
  return [
    drawCircle(layer, { ...center, radius: BUBBLE_RADIUS_PX * context.mmPerPx }),
    drawText(context, layer, text, center),
  ];
}

export function drawKey(context: DrawingContext, part: PartId, center: Point): Shape[] {
  return drawBubble(context, 'key', getScheduleRow(context.schedule, part).key, center);
}

export function getTint({ schedule }: DrawingContext, part: PartId): string | undefined {
  const { swatch } = getScheduleRow(schedule, part);
  if (!swatch) {
    return undefined;
  }
  const hsl = colord(swatch.color).toHsl();
  return colord({ ...hsl, s: hsl.s * TINT_SATURATION_FACTOR }).toHex();
}

interface Tag {
  layer: Layer;
  text: string;
  /** Drawn below or beside the text, if the area has room. */
  key?: string;
}

/** Draws boxed text near the top of `area`, turned upright if the area is narrow. */
export function drawTag(context: DrawingContext, { layer, text, key }: Tag, area: Rectangle): ShapeTree {
  const { mmPerPx } = context;
  const lengthMm = (estimateTextWidth(text, FONT_SIZE_PX) + 2 * TAG.paddingPx) * mmPerPx;
  const isVertical = getWidth(area) < Math.min(lengthMm, getHeight(area));
  const [widthMm, heightMm] = isVertical
    ? [TAG.heightPx * mmPerPx, lengthMm]
    : [lengthMm, TAG.heightPx * mmPerPx];
  const { x, y: middleY } = getCenter(area);
  const y = Math.max(middleY, area.top - TAG.topDistancePx * mmPerPx - heightMm / 2);
  const box = createCenteredRectangle({ x, y }, widthMm, heightMm);

  const radiusMm = BUBBLE_RADIUS_PX * mmPerPx;
  const distanceMm = TAG.keyGapPx * mmPerPx + radiusMm;
  const keyCenter =
    (box.bottom - distanceMm - radiusMm > area.bottom && { x, y: box.bottom - distanceMm }) ||
    (box.right + distanceMm + radiusMm < area.right && { x: box.right + distanceMm, y });
  return [
    drawRectangle(layer, box),
    drawText(context, layer, text, { x, y, isVertical }),
    key !== undefined && keyCenter && drawBubble(context, 'key', key, keyCenter),
  ];
}

/** Labels a surface for which nothing is to be made. */
export function drawStatusTag(
  context: DrawingContext,
  part: PartId,
  status: SelectionStatus,
  area: Rectangle,
): ShapeTree {
  const { key } = getScheduleRow(context.schedule, part);
  return status !== 'selected' && drawTag(context, { layer: 'note', text: STATUS_NOTES[status], key }, area);
}

export function drawHorizontalArrow(
  { mmPerPx }: DrawingContext,
  tail: Point,
  signedLengthMm: number,
): Shape[] {
  const headMm = ARROW_HEAD_PX * mmPerPx;
  const tip = { x: tail.x + signedLengthMm, y: tail.y };
  const barbX = tip.x - Math.sign(signedLengthMm) * headMm;
  return [
    drawLine('note', [tail, tip]),
    drawLine('note', [{ x: barbX, y: tip.y + headMm }, tip, { x: barbX, y: tip.y - headMm }]),
  ];
}
