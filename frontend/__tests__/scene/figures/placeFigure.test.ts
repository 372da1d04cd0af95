import fc from 'fast-check';

import { designArbitrary } from '@/__tests__/support/designArbitraries';
import { buildCabinSize, buildDesign } from '@/__tests__/support/factories';
import { placeFigure } from '@/scene/figures/placeFigure';
import { buildVertexData } from '@/scene/geometry/partBuilder';
import { createGeometry } from '@/scene/geometry/vertexData';
import { createSceneState } from '@/scene/sceneState';

function placeInCabin(figure, widthMm, depthMm) {
  return placeFigure(figure, createSceneState(buildDesign({ size: buildCabinSize(widthMm, depthMm) })));
}

function computeModelBoundsMm(figure) {
  const [model] = placeInCabin(figure, 1100, 1400).parts;
  const geometry = createGeometry(buildVertexData(model.shape.build).map(([, data]) => data));
  geometry.computeBoundingBox();
  return geometry.boundingBox;
}

test('the person is as tall as stated', () => {
  expect(computeModelBoundsMm('person').max.y).toBeCloseTo(1750, 0);
});

test.each(['person', 'wheelchair'])('the %s passes through no wall of any cabin', (figure) => {
  const modelBounds = computeModelBoundsMm(figure);

  const property = fc.property(designArbitrary, (design) => {
    const state = createSceneState(design);
    const placedFigure = placeFigure(figure, state);
    fc.pre(placedFigure !== null);

    const worldBounds = modelBounds.clone().applyMatrix4(placedFigure.parts[0].placement);

    expect(state.bounds.cabin.expandByScalar(0.001).containsBox(worldBounds)).toBe(true);
  });

  fc.assert(property, { seed: 1 });
});

test.each([
  [700, 1200, true],
  [1200, 700, true],
  [1199, 1199, false],
])('a wheelchair in a %i × %i cabin is placed: %s', (widthMm, depthMm, isPlaced) => {
  expect(placeInCabin('wheelchair', widthMm, depthMm) !== null).toBe(isPlaced);
});
