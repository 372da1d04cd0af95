import type { Point } from '@/domain/cabinLayout/shapes';

import { CHARACTER_STROKES, type Stroke } from './glyphs';
import type { ShapeWriter } from './partBuilder';
import { addLine } from './shapes';

const STROKE_WIDTH_FRACTION = 0.1;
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
    points.forEach((end, index) => {
      const start = points[index - 1];
      if (start) {
        addLine(writer, start, end, heightMm * STROKE_WIDTH_FRACTION, depthMm);
      }
    });
  }
}
