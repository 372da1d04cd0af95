import range from 'lodash/range';
import { MathUtils, type Vector2Tuple } from 'three';

import type { Point } from '@/domain/cabinLayout/shapes';

import type { ShapeWriter } from './partBuilder';
import { addLine } from './shapes';

/** A polyline in a box from -1 to 1. */
type Stroke = Vector2Tuple[];

const ARC_SEGMENT_COUNT = 14;
const STROKE_WIDTH_FRACTION = 0.12;

function createArc([x, y]: Vector2Tuple, radius: number, startDegrees: number, endDegrees: number): Stroke {
  return range(ARC_SEGMENT_COUNT + 1).map((index) => {
    const angle = MathUtils.degToRad(MathUtils.lerp(startDegrees, endDegrees, index / ARC_SEGMENT_COUNT));
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}

// Strokes stay sharp at any zoom and need no texture.
// prettier-ignore
const GLYPH_STROKES = {
  ground: [[...createArc([0, 0], 0.95, 45, 355), [0.15, -0.08]]],
  one: [[[-0.35, 0.65], [0.1, 1], [0.1, -1]]],
  two: [[...createArc([0, 0.45], 0.55, 165, -40), [-0.58, -1], [0.6, -1]]],
  three: [createArc([0, 0.53], 0.47, 160, -90), createArc([0, -0.47], 0.53, 90, -165)],
  four: [[[0.3, -1], [0.3, 1], [-0.65, -0.45], [0.7, -0.45]]],
  five: [[[0.5, 1], [-0.35, 1], ...createArc([0, -0.38], 0.62, 135, -155)]],
  six: [[[0.2, 1], ...createArc([0, -0.42], 0.58, 150, 510)]],
  up: [[[-0.75, -0.35], [0, 0.45], [0.75, -0.35]]],
  down: [[[-0.75, 0.35], [0, -0.45], [0.75, 0.35]]],
  open: [[[-0.45, 0.65], [-1.1, 0], [-0.45, -0.65]], [[0.45, 0.65], [1.1, 0], [0.45, -0.65]]],
  close: [[[-1, 0.65], [-0.35, 0], [-1, -0.65]], [[1, 0.65], [0.35, 0], [1, -0.65]]],
  alarm: [[[0.8, -0.55], ...createArc([0, 0.35], 0.55, 0, 180), [-0.8, -0.55], [0.8, -0.55]], [[-0.1, -0.95], [0.1, -0.95]]],
} satisfies Record<string, Stroke[]>;

export type Glyph = keyof typeof GLYPH_STROKES;

export function addGlyph(
  writer: ShapeWriter,
  glyph: Glyph,
  center: Point,
  heightMm: number,
  depthMm: number,
): void {
  const toPoint = ([x, y]: Vector2Tuple): Point => ({
    x: center.x + (x * heightMm) / 2,
    y: center.y + (y * heightMm) / 2,
  });
  for (const stroke of GLYPH_STROKES[glyph]) {
    stroke.map(toPoint).forEach((end, index, points) => {
      const start = points[index - 1];
      if (start) {
        addLine(writer, start, end, heightMm * STROKE_WIDTH_FRACTION, depthMm);
      }
    });
  }
}
