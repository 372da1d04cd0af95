import fc from 'fast-check';
import compact from 'lodash/compact';
import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';

import { designArbitrary } from '@/__tests__/support/designArbitraries';
import { computeCabinLayout } from '@/domain/cabinLayout/computeCabinLayout';
import { listCenterLinePoints } from '@/domain/cabinLayout/handrails';
import {
  createCenteredRectangle,
  getArea,
  getShortSide,
  hasOverlap,
  insetRectangle,
  type Circle,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';
import { WALL_NAMES, type CabinLayout, type WallLayout } from '@/domain/cabinLayout/types';
import { convertWallToPlan } from '@/domain/cabinLayout/wallGeometry';

function assertForAllLayouts(assertLayout: (layout: CabinLayout) => void) {
  const property = fc.property(designArbitrary, (design) => assertLayout(computeCabinLayout(design)));
  fc.assert(property, { seed: 1, numRuns: 400 });
}

function assertForAllWalls(assertWall: (wall: WallLayout) => void) {
  assertForAllLayouts(({ walls }) => Object.values(walls).forEach(assertWall));
}

function expectDisjointWithin(outline: Rectangle, areas: Rectangle[]) {
  const protrudingAreas = areas.filter(
    ({ left, bottom, right, top }) =>
      left < outline.left || bottom < outline.bottom || right > outline.right || top > outline.top,
  );
  const overlappingAreas = areas.filter((area, index) =>
    areas.slice(index + 1).some((other) => hasOverlap(area, other)),
  );
  expect({ protrudingAreas, overlappingAreas }).toEqual({ protrudingAreas: [], overlappingAreas: [] });
}

function expectExactTiling(outline: Rectangle, tiles: Rectangle[]) {
  expectDisjointWithin(outline, tiles);
  expect(Math.min(...tiles.map(getShortSide))).toBeGreaterThan(0);
  expect(sumBy(tiles, getArea)).toBe(getArea(outline));
}

function computeBoundingSquare(circle: Circle) {
  return createCenteredRectangle(circle, 2 * circle.radius, 2 * circle.radius);
}

test('panels, glass, trim, mirror, door leaves and a flush control panel fill each wall exactly', () => {
  assertForAllWalls((wall) => {
    const { panels, panes, trimPanels, frame, skirting, mirror, entrance, controlPanel } = wall;
    const leaves = entrance?.leaves.map((leaf) => leaf.outline) ?? [];
    const singleAreas = compact([skirting, mirror, controlPanel?.isFlush && controlPanel.outline]);

    expectExactTiling(wall.outline, [
      ...panels,
      ...panes,
      ...trimPanels,
      ...frame,
      ...leaves,
      ...singleAreas,
    ]);
  });
});

test('no new wall panel is narrower than 100 mm', () => {
  assertForAllWalls(({ status, panels }) => {
    expect(panels.filter((panel) => status !== 'existing' && getShortSide(panel) < 100)).toEqual([]);
  });
});

test('a window lies within its door leaf', () => {
  assertForAllWalls(({ entrance }) => {
    for (const leaf of entrance?.leaves ?? []) {
      expectDisjointWithin(leaf.outline, compact([leaf.window]));
    }
  });
});

test('sliding leaves clear the opening at the end of their travel', () => {
  assertForAllWalls(({ entrance }) => {
    const obstructingLeaves = entrance?.leaves.filter(({ outline, travelMm }) => {
      const openOutline = { ...outline, left: outline.left + travelMm, right: outline.right + travelMm };
      return !entrance.hingeEdge && hasOverlap(openOutline, entrance.opening);
    });

    expect(obstructingLeaves ?? []).toEqual([]);
  });
});

test('an entrance wall has no fitting', () => {
  assertForAllLayouts(({ walls }) => {
    const fittings = Object.values(walls)
      .filter((wall) => wall.entrance)
      .flatMap((wall) => compact([wall.mirror, wall.controlPanel, ...wall.handrails, ...wall.bumperRails]));

    expect(fittings).toEqual([]);
  });
});

test('the fittings are on exactly the walls that the resolved cabin names', () => {
  assertForAllLayouts(({ cabin, walls }) => {
    expect({
      controlPanel: WALL_NAMES.filter((name) => walls[name].controlPanel),
      mirror: WALL_NAMES.filter((name) => walls[name].mirror),
      handrail: WALL_NAMES.filter((name) => walls[name].handrails.length > 0),
    }).toEqual({
      controlPanel: [cabin.controlPanelWall],
      mirror: cabin.mirrorStyle === 'none' ? [] : [cabin.mirrorWall],
      handrail: cabin.handrailWalls,
    });
  });
});

test('mirror, control panel and handrail brackets do not overlap', () => {
  assertForAllWalls(({ outline, mirror, handrails, controlPanel }) => {
    const brackets = handrails.flatMap((handrail) => handrail.brackets.map(computeBoundingSquare));

    expectDisjointWithin(outline, compact([mirror, controlPanel?.outline, ...brackets]));
  });
});

test('rails, buttons and the display do not overlap', () => {
  assertForAllWalls(({ outline, skirting, handrails, bumperRails, controlPanel }) => {
    const rails = [...handrails.map((handrail) => handrail.outline), ...bumperRails];
    const buttons = controlPanel?.buttons.map(computeBoundingSquare) ?? [];

    expectDisjointWithin(outline, compact([skirting, controlPanel?.display, ...rails, ...buttons]));
  });
});

test('a control panel plate lies on a single panel, clear of the inlays', () => {
  assertForAllLayouts(({ cabin, walls }) => {
    const { controlPanel, panels, trimPanels, panes, frame, inlays } = walls[cabin.controlPanelWall];

    const coveredAreas = [...panels, ...trimPanels, ...panes, ...frame, ...inlays].filter(
      (area) => controlPanel && hasOverlap(area, controlPanel.outline),
    );

    expect(coveredAreas).toHaveLength(controlPanel?.isFlush ? 0 : 1);
  });
});

test('every button is on its control panel, between 900 and 1200 mm high', () => {
  assertForAllWalls(({ controlPanel }) => {
    for (const { outline, buttons } of compact([controlPanel])) {
      expectDisjointWithin({ ...outline, bottom: 900, top: 1200 }, buttons.map(computeBoundingSquare));
    }
  });
});

test('on a wall of 1100 mm or more, every button is 400 mm from both corners', () => {
  assertForAllWalls(({ outline, controlPanel }) => {
    const buttons = outline.right >= 1100 ? (controlPanel?.buttons ?? []) : [];

    expectDisjointWithin(insetRectangle(outline, 400), buttons.map(computeBoundingSquare));
  });
});

test('every handrail end touches its wall or the end of another handrail', () => {
  assertForAllLayouts(({ cabin, walls }) => {
    const freeEnds = WALL_NAMES.flatMap((name) =>
      walls[name].handrails
        .map(listCenterLinePoints)
        .flatMap((points) => compact([points.at(0), points.at(-1)]))
        .filter((point) => point.y > 0)
        .map((point) => convertWallToPlan(name, point, cabin.size)),
    );

    const endCounts = countBy(freeEnds, ({ x, y }) => `${Math.round(x)},${Math.round(y)}`);

    expect(Object.values(endCounts).filter((count) => count !== 2)).toEqual([]);
  });
});

test('the field and the surround fill the ceiling exactly', () => {
  assertForAllLayouts(({ ceiling }) =>
    expectExactTiling(ceiling.outline, [ceiling.field, ...ceiling.surround]),
  );
});

test('ceiling panels fill the ceiling body exactly', () => {
  assertForAllLayouts(({ ceiling }) => expectExactTiling(ceiling.body, ceiling.panels));
});

test('lights lie within the ceiling body and do not overlap', () => {
  assertForAllLayouts(({ ceiling }) => {
    const roundLights = compact([...ceiling.downlights, ceiling.lightRing]).map(computeBoundingSquare);

    expectDisjointWithin(ceiling.body, [...roundLights, ...ceiling.lightPanels]);
  });
});

test('a medallion lies inside the floor border', () => {
  assertForAllLayouts(({ floor }) => {
    expectDisjointWithin(floor.field, compact([floor.medallion]).map(computeBoundingSquare));
  });
});
