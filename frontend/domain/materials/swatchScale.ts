import findLast from 'lodash/findLast';

import { MM_PER_INCH } from '@/domain/cabin/lengths';
import type { LengthUnits } from '@/types/design';
import type { Size } from '@/types/size';

const MAX_WIDTH_FRACTION = 0.35;

const BAR_LENGTHS_MM: Record<LengthUnits, number[]> = {
  millimeters: [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000],
  inches: [0.125, 0.25, 0.5, 1, 2, 4, 6, 12, 24, 48].map((inches) => inches * MM_PER_INCH),
};

interface ScaleBar {
  lengthMm: number;
  widthPoints: number;
}

/** Returns a bar of a round length for a texture that covers `frame`, and is cropped to it. */
export function computeScaleBar(
  texture: Size & { widthMm: number },
  frame: Size,
  units: LengthUnits,
): ScaleBar | undefined {
  const textureWidthPoints = Math.max(frame.width, (frame.height * texture.width) / texture.height);
  const pointsPerMm = textureWidthPoints / texture.widthMm;
  const bars = BAR_LENGTHS_MM[units].map((lengthMm) => ({ lengthMm, widthPoints: lengthMm * pointsPerMm }));
  return findLast(bars, ({ widthPoints }) => widthPoints <= MAX_WIDTH_FRACTION * frame.width);
}
