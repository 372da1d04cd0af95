import { MathUtils, Matrix3 } from 'three';

import { computePrintCrop, type PanelSize } from '@/domain/images/printFraming';
import type { PrintTransform } from '@/types/api';
import type { PixelSize } from '@/types/graphics';

/** Maps plan millimetres from the centre of `panel` to the texture coordinates of the framed print. */
export function computePrintMapping(
  imageSize: PixelSize,
  panel: PanelSize,
  transform: PrintTransform | null,
): Matrix3 {
  const crop = computePrintCrop(imageSize, panel, transform);
  return (
    new Matrix3()
      // Plan y and image y both increase away from the door. The origin becomes the rotated image's centre.
      .makeScale(crop.width / panel.widthMm, crop.height / panel.depthMm)
      .translate(crop.x + crop.width / 2 - 0.5, crop.y + crop.height / 2 - 0.5)
      .premultiply(new Matrix3().makeRotation(-MathUtils.degToRad(crop.rotationDegrees)))
      // Texture coordinates start at the bottom left.
      .scale(1, -1)
      .translate(0.5, 0.5)
  );
}
