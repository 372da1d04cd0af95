import fc from 'fast-check';

import { buildCabinSize } from '@/__tests__/support/factories';
import { computePrintRegion } from '@/documents/pdf/documentImages';

const SQUARE_CABIN = buildCabinSize(1400, 1400);
const IMAGE_SIZE = { width: 2000, height: 1000 };

test('an unframed print uses the largest centred region', () => {
  expect(computePrintRegion(IMAGE_SIZE, SQUARE_CABIN, null)).toEqual({
    originX: 500,
    originY: 0,
    width: 1000,
    height: 1000,
    rotationDegrees: 0,
  });
});

test.each([
  [0, 'top left', 0, 0],
  [90, 'bottom left', 0, 500],
  [180, 'bottom right', 1500, 500],
  [270, 'top right', 1500, 0],
])(
  "at %d° the frame's top left corner is the stored image's %s corner",
  (rotationDegrees, _corner, originX, originY) => {
    const region = computePrintRegion(IMAGE_SIZE, SQUARE_CABIN, {
      zoom: 2,
      centerX: 0,
      centerY: 0,
      rotationDegrees,
    });

    expect(region).toEqual({ originX, originY, width: 500, height: 500, rotationDegrees });
  },
);

test('a region never leaves the image, which Android would reject', () => {
  const side = fc.integer({ min: 512, max: 2048 });
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const transforms = fc.record({
    zoom: fraction.map((value) => 1 + 3 * value),
    centerX: fraction,
    centerY: fraction,
    rotationDegrees: fc.constantFrom(0, 90, 180, 270),
  });

  fc.assert(
    fc.property(side, side, transforms, (width, height, transform) => {
      const region = computePrintRegion({ width, height }, buildCabinSize(), transform);

      expect(Math.min(region.originX, region.originY)).toBeGreaterThanOrEqual(0);
      expect(region.originX + region.width).toBeLessThanOrEqual(width);
      expect(region.originY + region.height).toBeLessThanOrEqual(height);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
