import { Vector2 } from 'three';

import { DEFAULT_PRINT_TRANSFORM } from '@/domain/images/printFraming';
import { computePrintMapping } from '@/scene/materials/printMapping';
import type { PrintTransform } from '@/types/api';

const PANEL = { widthMm: 1000, depthMm: 1000 };

/** Returns the texture coordinates at the panel's left corner on the door side. (0, 1) is the image's top left. */
function mapDoorSideLeftCorner(transform: Partial<PrintTransform>, imageSize = { width: 800, height: 800 }) {
  const mapping = computePrintMapping(imageSize, PANEL, { ...DEFAULT_PRINT_TRANSFORM, ...transform });
  return new Vector2(-500, -500).applyMatrix3(mapping).toArray();
}

test.each([
  { rotationDegrees: 0, corner: 'top left', u: 0, v: 1 },
  { rotationDegrees: 90, corner: 'bottom left', u: 0, v: 0 },
  { rotationDegrees: 180, corner: 'bottom right', u: 1, v: 0 },
  { rotationDegrees: 270, corner: 'top right', u: 1, v: 1 },
] as const)(
  "at $rotationDegrees degrees, the image's $corner is at the left of the door side",
  ({ rotationDegrees, u, v }) => {
    expect(mapDoorSideLeftCorner({ rotationDegrees })).toEqual([expect.closeTo(u), expect.closeTo(v)]);
  },
);

test('a wide image is cropped at its sides instead of stretched', () => {
  const coordinates = mapDoorSideLeftCorner({}, { width: 1600, height: 800 });

  expect(coordinates).toEqual([expect.closeTo(0.25), expect.closeTo(1)]);
});

test('zoom and centre select the framed region', () => {
  const coordinates = mapDoorSideLeftCorner({ zoom: 2, centerX: 0.75, centerY: 0.35 });

  expect(coordinates).toEqual([expect.closeTo(0.5), expect.closeTo(0.9)]);
});
