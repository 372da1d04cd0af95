import fc from 'fast-check';
import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import { designArbitrary } from '@/__tests__/support/designArbitraries';
import { computeCabinLayout } from '@/domain/cabinLayout/computeCabinLayout';
import { HANDRAIL_OFFSET_MM, HANDRAIL_SECTIONS, listHandrailBrackets } from '@/domain/cabinLayout/fittings';
import {
  createCenteredRectangle,
  getArea,
  getShortSide,
  hasOverlap,
  type Circle,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';
import type { CabinLayout } from '@/domain/cabinLayout/types';

function assertForAllLayouts(assertLayout: (layout: CabinLayout) => void) {
  const property = fc.property(designArbitrary, (design) => assertLayout(computeCabinLayout(design)));
  fc.assert(property, { seed: 1, numRuns: 400 });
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
  expect(sumBy(tiles, getArea)).toBe(getArea(outline));
}

function computeBoundingSquare(circle: Circle) {
  return createCenteredRectangle(circle, 2 * circle.radius, 2 * circle.radius);
}

test('skirting, panels and mirror fill each wall exactly', () => {
  assertForAllLayouts(({ walls }) => {
    for (const { outline, skirting, panels, mirror } of Object.values(walls)) {
      expectExactTiling(outline, compact([skirting, mirror, ...panels]));
    }
  });
});

test('no wall panel is narrower than 100 mm', () => {
  assertForAllLayouts(({ walls }) => {
    const panels = Object.values(walls).flatMap((wall) => wall.panels);

    expect(Math.min(...panels.map(getShortSide))).toBeGreaterThanOrEqual(100);
  });
});

test('returns, transom and door leaves fill the front wall exactly', () => {
  assertForAllLayouts(({ front }) => {
    expectExactTiling(front.outline, [...front.panels, ...front.leaves.map((leaf) => leaf.outline)]);
  });
});

test('a window lies within its door leaf', () => {
  assertForAllLayouts(({ front }) => {
    for (const leaf of front.leaves) {
      expectDisjointWithin(leaf.outline, compact([leaf.window]));
    }
  });
});

test('sliding leaves clear the opening at the end of their travel', () => {
  assertForAllLayouts(({ front }) => {
    fc.pre(!front.isHinged);

    const openOutlines = front.leaves.map(({ outline, travelMm }) => ({
      ...outline,
      left: outline.left + travelMm,
      right: outline.right + travelMm,
    }));

    expect(openOutlines.filter((outline) => hasOverlap(outline, front.opening))).toEqual([]);
  });
});

test('skirting, mirror, control panel and handrail brackets lie on their wall and do not overlap', () => {
  assertForAllLayouts(({ walls }) => {
    for (const { outline, skirting, mirror, handrail, controlPanel } of Object.values(walls)) {
      const brackets = handrail ? listHandrailBrackets(handrail).map(computeBoundingSquare) : [];

      expectDisjointWithin(outline, compact([skirting, mirror, controlPanel, ...brackets]));
    }
  });
});

test('a handrail covers neither the control panel nor a half mirror', () => {
  assertForAllLayouts(({ walls }) => {
    for (const { outline, skirting, mirror, handrail, controlPanel } of Object.values(walls)) {
      const halfMirror = mirror?.bottom === skirting.top ? null : mirror;

      expectDisjointWithin(outline, compact([handrail, controlPanel, halfMirror]));
    }
  });
});

test('fittings end clear of the door and of the handrail on the adjoining wall', () => {
  const handrailProjectionMm = HANDRAIL_OFFSET_MM + HANDRAIL_SECTIONS.round.depthMm / 2;

  assertForAllLayouts(({ walls }) => {
    const cornerDistances = Object.values(walls).flatMap(({ outline, handrail, controlPanel }) =>
      compact([handrail, controlPanel]).flatMap(({ left, right }) => [left, outline.right - right]),
    );

    expect(Math.min(...cornerDistances)).toBeGreaterThan(handrailProjectionMm);
  });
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
