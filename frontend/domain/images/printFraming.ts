// The framing gestures call these functions on the UI thread. A worklet must be defined before its callers.
'worklet';

import type { PrintTransform } from '@/types/api';
import type { Size } from '@/types/size';

/*
 * A print is described as seen from the entrance, looking up: the door side is at the top.
 * `rotationDegrees` (clockwise) applies first; `centerX` and `centerY` are fractions of the rotated image.
 */

export interface PanelSize {
  widthMm: number;
  depthMm: number;
}

/** The region that fills the panel, in fractions of the rotated image with the origin at its top left. */
export interface PrintCrop extends Size {
  x: number;
  y: number;
  rotationDegrees: PrintTransform['rotationDegrees'];
}

/** The box of the unrotated image relative to a frame. Rotating it about its centre frames the print. */
export interface PrintPlacement extends Size {
  left: number;
  top: number;
  rotationDegrees: PrintTransform['rotationDegrees'];
}

/** At this zoom the image just covers the panel. */
const MIN_PRINT_ZOOM = 1;
const MAX_PRINT_ZOOM = 4;

export const DEFAULT_PRINT_TRANSFORM: PrintTransform = {
  zoom: MIN_PRINT_ZOOM,
  centerX: 0.5,
  centerY: 0.5,
  rotationDegrees: 0,
};

const NEXT_ROTATION_DEGREES = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;
const MIN_VISIBLE_FRACTION = 1e-4;

// lodash is not available on the UI thread.
function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function rotateSize({ width, height }: Size, rotationDegrees: number): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns a region with the panel's aspect ratio that lies inside the image, whatever `transform` holds. */
export function computePrintCrop(
  imageSize: Size,
  panel: PanelSize,
  transform: PrintTransform | null,
): PrintCrop {
  const { zoom, centerX, centerY, rotationDegrees } = transform ?? DEFAULT_PRINT_TRANSFORM;
  const rotatedSize = rotateSize(imageSize, rotationDegrees);
  const relativeAspectRatio = panel.widthMm / panel.depthMm / (rotatedSize.width / rotatedSize.height);
  const clampedZoom = clamp(zoom, MIN_PRINT_ZOOM, MAX_PRINT_ZOOM);
  const width = Math.min(1, relativeAspectRatio) / clampedZoom;
  const height = Math.min(1, 1 / relativeAspectRatio) / clampedZoom;

  return {
    x: clamp(centerX - width / 2, 0, 1 - width),
    y: clamp(centerY - height / 2, 0, 1 - height),
    width,
    height,
    rotationDegrees,
  };
}

/** Positions the whole image so that `crop` fills a frame of `frameSize`. The result has the frame's unit. */
export function computePrintPlacement(crop: PrintCrop, frameSize: Size): PrintPlacement {
  const rotatedSize = { width: frameSize.width / crop.width, height: frameSize.height / crop.height };
  const { width, height } = rotateSize(rotatedSize, crop.rotationDegrees);

  return {
    left: (0.5 - crop.x) * rotatedSize.width - width / 2,
    top: (0.5 - crop.y) * rotatedSize.height - height / 2,
    width,
    height,
    rotationDegrees: crop.rotationDegrees,
  };
}

/** Turns the print a quarter clockwise about the point at the panel's centre. */
export function rotatePrint(transform: PrintTransform): PrintTransform {
  return {
    zoom: transform.zoom,
    centerX: 1 - transform.centerY,
    centerY: transform.centerX,
    rotationDegrees: NEXT_ROTATION_DEGREES[transform.rotationDegrees],
  };
}

/** Distances and positions are fractions of the panel. */
export interface PrintAdjustment {
  translationX?: number;
  translationY?: number;
  scale?: number;
  /** The point that `scale` leaves in place; the panel's centre by default. */
  focalX?: number;
  focalY?: number;
}

/** Moves and scales the print, stopping where an edge of the image reaches the panel's edge. */
export function adjustPrint(
  imageSize: Size,
  panel: PanelSize,
  transform: PrintTransform,
  { translationX = 0, translationY = 0, scale = 1, focalX = 0.5, focalY = 0.5 }: PrintAdjustment,
): PrintTransform {
  const crop = computePrintCrop(imageSize, panel, transform);
  const zoom = clamp(transform.zoom * scale, MIN_PRINT_ZOOM, MAX_PRINT_ZOOM);
  const cropScale = transform.zoom / zoom;
  const adjustedCrop = computePrintCrop(imageSize, panel, {
    zoom,
    centerX: crop.x + crop.width * (focalX + (0.5 - focalX - translationX) * cropScale),
    centerY: crop.y + crop.height * (focalY + (0.5 - focalY - translationY) * cropScale),
    rotationDegrees: transform.rotationDegrees,
  });

  return {
    zoom,
    centerX: adjustedCrop.x + adjustedCrop.width / 2,
    centerY: adjustedCrop.y + adjustedCrop.height / 2,
    rotationDegrees: transform.rotationDegrees,
  };
}

/** Tests whether `adjustment` would visibly change the framing. */
export function canAdjustPrint(
  imageSize: Size,
  panel: PanelSize,
  transform: PrintTransform,
  adjustment: PrintAdjustment,
): boolean {
  const crop = computePrintCrop(imageSize, panel, transform);
  const adjustedCrop = computePrintCrop(
    imageSize,
    panel,
    adjustPrint(imageSize, panel, transform, adjustment),
  );
  const change = Math.hypot(
    adjustedCrop.x - crop.x,
    adjustedCrop.y - crop.y,
    adjustedCrop.width - crop.width,
  );
  return change > MIN_VISIBLE_FRACTION;
}
