import type { PixelSize } from '@/types/graphics';

// A full phone screen at about 2 pixels a point; at 3 pixels a point it has 3 million.
const MAX_DRAFT_PIXEL_COUNT = 1_400_000;
// A target takes 8 bytes a pixel for color and depth.
const MAX_SUPERSAMPLED_PIXEL_COUNT = 4_000_000;
const MAX_SUPERSAMPLING_FACTOR = 2;
// Below this factor, resampling blurs textures more than it smooths edges.
const MIN_SUPERSAMPLING_FACTOR = 1.4;
const SHARED_PIXEL_COUNT = MAX_SUPERSAMPLED_PIXEL_COUNT / 2;

function scaleSize({ width, height }: PixelSize, factor: number): PixelSize {
  return { width: Math.round(width * factor), height: Math.round(height * factor) };
}

function computeFactor({ width, height }: PixelSize, pixelCount: number): number {
  return Math.sqrt(pixelCount / (width * height));
}

/** Returns the resolution of a frame that must appear quickly: a change, or a step of an animation. */
export function computeDraftSize(outputSize: PixelSize): PixelSize {
  return scaleSize(outputSize, Math.min(1, computeFactor(outputSize, MAX_DRAFT_PIXEL_COUNT)));
}

/** Returns the resolution of an anti-aliased still frame, or `outputSize` if that needs too much memory. */
export function computeSupersampledSize(outputSize: PixelSize): PixelSize {
  const factor = Math.min(MAX_SUPERSAMPLING_FACTOR, computeFactor(outputSize, MAX_SUPERSAMPLED_PIXEL_COUNT));
  return scaleSize(outputSize, factor < MIN_SUPERSAMPLING_FACTOR ? 1 : factor);
}

/** Returns the largest size with the aspect of `viewSize` that a still picture can have and be anti-aliased. */
export function computeShareSize(viewSize: PixelSize): PixelSize {
  return scaleSize(viewSize, computeFactor(viewSize, SHARED_PIXEL_COUNT));
}
