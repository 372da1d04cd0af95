import {
  DEFAULT_CORNERS,
  findNearestCorner,
  listClockwiseCorners,
  moveCorner,
} from '@/domain/textures/sampleCorners';

test("a corner stops at the photo's edge", () => {
  expect(moveCorner(DEFAULT_CORNERS, 'topRight', { x: 0.5, y: -0.5 }).topRight).toEqual({ x: 1, y: 0 });
});

test('the nearest corner is measured on the screen, not in fractions of the photo', () => {
  const corners = { ...DEFAULT_CORNERS, topLeft: { x: 0.4, y: 0.3 }, topRight: { x: 0.5, y: 0 } };

  expect(findNearestCorner(corners, { x: 0.5, y: 0.3 }, { width: 400, height: 100 })).toBe('topRight');
});

test('handles that were dragged across each other give the same corners', () => {
  const { topLeft, topRight } = DEFAULT_CORNERS;
  const crossedCorners = { ...DEFAULT_CORNERS, topLeft: topRight, topRight: topLeft };

  expect(listClockwiseCorners(crossedCorners)).toEqual([
    [0.25, 0.25],
    [0.75, 0.25],
    [0.75, 0.75],
    [0.25, 0.75],
  ]);
});

test('a tilted plank starts at its top left, although both left corners are above its center', () => {
  const corners = {
    topLeft: { x: 0.15, y: 0.2 },
    topRight: { x: 0.9, y: 0.6 },
    bottomRight: { x: 0.85, y: 0.8 },
    bottomLeft: { x: 0.1, y: 0.4 },
  };

  expect(listClockwiseCorners(corners).slice(0, 2)).toEqual([
    [0.15, 0.2],
    [0.9, 0.6],
  ]);
});
