import type { Point } from '@/domain/cabinLayout/shapes';

import { CHARACTER_STROKES, type Stroke } from './glyphs';
import type { ShapeWriter } from './partBuilder';
import { FRONT_NORMAL } from './shapes';

const STROKE_WIDTH_FRACTION = 0.1;
/** A stroke that turns more sharply starts a new strip, because a mitre there would be a spike. */
const MIN_SMOOTH_TURN_COSINE = 0.8;
/** A strip extends by this fraction of its half width, so that two strips join without a notch. */
const CAP_FRACTION = 0.5;
const CHARACTER_PITCH = 1.9;
/** Each further character shrinks a label by this fraction, so that three fit on a button. */
const SHRINKAGE_PER_CHARACTER = 0.21;

/** Returns the strokes of `label`, centred on the origin. */
export function listLabelStrokes(label: string): Stroke[] {
  const scale = 1 - SHRINKAGE_PER_CHARACTER * (label.length - 1);
  return label.split('').flatMap((character, index) => {
    const offset = (index - (label.length - 1) / 2) * CHARACTER_PITCH;
    return (CHARACTER_STROKES[character] ?? []).map((stroke): Stroke =>
      stroke.map((point) => [(point[0] + offset) * scale, point[1] * scale]),
    );
  });
}

function computeDirection(start: Point, end: Point): Point {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

/** Consecutive segments share their vertices, which halves the cost of a control panel's labels. */
function addPolyline(writer: ShapeWriter, points: Point[], halfWidthMm: number, depthMm: number): void {
  // `capSign` is -1 at the start of a strip, 1 at its end and 0 within it.
  const addCrossEdge = (point: Point, direction: Point, capSign: number): void => {
    const alongX = direction.x * halfWidthMm;
    const alongY = direction.y * halfWidthMm;
    const x = point.x + alongX * capSign * CAP_FRACTION;
    const y = point.y + alongY * capSign * CAP_FRACTION;
    const right = writer.addVertex([x + alongY, y - alongX, depthMm], FRONT_NORMAL);
    const left = writer.addVertex([x - alongY, y + alongX, depthMm], FRONT_NORMAL);
    if (capSign >= 0) {
      writer.addFace([right - 2, right, left, left - 2]);
    }
  };
  let incoming: Point | undefined;
  points.forEach((point, index) => {
    const nextPoint = points[index + 1];
    const outgoing = nextPoint && computeDirection(point, nextPoint);
    if (incoming && outgoing && incoming.x * outgoing.x + incoming.y * outgoing.y > MIN_SMOOTH_TURN_COSINE) {
      addCrossEdge(point, { x: (incoming.x + outgoing.x) / 2, y: (incoming.y + outgoing.y) / 2 }, 0);
    } else {
      if (incoming) {
        addCrossEdge(point, incoming, 1);
      }
      if (outgoing) {
        addCrossEdge(point, outgoing, -1);
      }
    }
    incoming = outgoing;
  });
}

export function addStrokes(
  writer: ShapeWriter,
  strokes: Stroke[],
  center: Point,
  heightMm: number,
  depthMm: number,
): void {
  const scale = heightMm / 2;
  for (const stroke of strokes) {
    const points = stroke.map((point) => ({
      x: center.x + point[0] * scale,
      y: center.y + point[1] * scale,
    }));
    addPolyline(writer, points, scale * STROKE_WIDTH_FRACTION, depthMm);
  }
}
