import fc from 'fast-check';

import {
  adjustPrint,
  computePrintCrop,
  computePrintPlacement,
  DEFAULT_PRINT_TRANSFORM,
  rotatePrint,
} from '@/domain/images/printFraming';

const LANDSCAPE_IMAGE = { width: 2000, height: 1000 };
const SQUARE_PANEL = { widthMm: 1000, depthMm: 1000 };

const buildTransform = (overrides) => ({ ...DEFAULT_PRINT_TRANSFORM, ...overrides });

const pixelCount = fc.integer({ min: 512, max: 2048 });
const lengthMm = fc.integer({ min: 500, max: 2700 });
const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const framingArbitrary = fc.record({
  image: fc.record({ width: pixelCount, height: pixelCount }),
  panel: fc.record({ widthMm: lengthMm, depthMm: lengthMm }),
  transform: fc.record({
    zoom: fc.double({ min: 1, max: 4, noNaN: true }),
    centerX: fraction,
    centerY: fraction,
    rotationDegrees: fc.constantFrom(0, 90, 180, 270),
  }),
});

describe('computePrintCrop', () => {
  test('a null transform covers the panel with the centre of the image', () => {
    const crop = computePrintCrop(LANDSCAPE_IMAGE, SQUARE_PANEL, null);

    expect(crop).toEqual({ x: 0.25, y: 0, width: 0.5, height: 1, rotationDegrees: 0 });
  });

  test('a quarter turn swaps the cropped axis', () => {
    const crop = computePrintCrop(LANDSCAPE_IMAGE, SQUARE_PANEL, buildTransform({ rotationDegrees: 90 }));

    expect(crop).toEqual({ x: 0, y: 0.25, width: 1, height: 0.5, rotationDegrees: 90 });
  });

  test('the crop always lies inside the image', () => {
    const property = fc.property(framingArbitrary, ({ image, panel, transform }) => {
      const crop = computePrintCrop(image, panel, transform);

      expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(0);
      expect(Math.max(crop.x + crop.width, crop.y + crop.height)).toBeLessThanOrEqual(1);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('computePrintPlacement', () => {
  test('the image is never stretched', () => {
    const property = fc.property(framingArbitrary, ({ image, panel, transform }) => {
      const crop = computePrintCrop(image, panel, transform);

      const placement = computePrintPlacement(crop, { width: panel.widthMm, height: panel.depthMm });

      expect(placement.width / placement.height).toBeCloseTo(image.width / image.height);
    });

    fc.assert(property, { seed: 1 });
  });

  test('a rotated image is placed by its unrotated box', () => {
    const transform = buildTransform({ rotationDegrees: 90, centerY: 0 });
    const crop = computePrintCrop(LANDSCAPE_IMAGE, SQUARE_PANEL, transform);

    const placement = computePrintPlacement(crop, { width: 100, height: 100 });

    expect(placement).toEqual({ left: -50, top: 50, width: 200, height: 100, rotationDegrees: 90 });
  });
});

describe('rotatePrint', () => {
  test('the framed detail follows a clockwise turn', () => {
    const topLeftDetail = buildTransform({ zoom: 4, centerX: 0.25, centerY: 0.125 });

    const transform = rotatePrint(topLeftDetail);

    expect(transform).toEqual({ zoom: 4, centerX: 0.875, centerY: 0.25, rotationDegrees: 90 });
  });

  test('a turn from 270 degrees returns to 0', () => {
    expect(rotatePrint(buildTransform({ rotationDegrees: 270 })).rotationDegrees).toBe(0);
  });
});

describe('adjustPrint', () => {
  const adjustDefaultPrint = (adjustment) =>
    adjustPrint(LANDSCAPE_IMAGE, SQUARE_PANEL, DEFAULT_PRINT_TRANSFORM, adjustment);

  test('dragging right reveals the left of the image', () => {
    expect(adjustDefaultPrint({ translationX: 0.2 }).centerX).toBeCloseTo(0.4);
  });

  test('dragging stops at the edge of the image', () => {
    expect(adjustDefaultPrint({ translationX: 5, translationY: 5 })).toMatchObject({
      centerX: 0.25,
      centerY: 0.5,
    });
  });

  test('pinching keeps the focal point in place', () => {
    const transform = adjustDefaultPrint({ scale: 2, focalX: 0, focalY: 0 });

    expect(computePrintCrop(LANDSCAPE_IMAGE, SQUARE_PANEL, transform)).toMatchObject({ x: 0.25, y: 0 });
  });

  test.each([
    [0.5, 1],
    [10, 4],
  ])('a scale of %d is limited to a zoom of %d', (scale, expectedZoom) => {
    expect(adjustDefaultPrint({ scale }).zoom).toBe(expectedZoom);
  });
});
