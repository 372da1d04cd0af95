import { Matrix4, Triangle, Vector3 } from 'three';

import { createRectangle } from '@/domain/cabinLayout/shapes';
import { buildVertexData } from '@/scene/geometry/partBuilder';
import { addPlane } from '@/scene/geometry/shapes';
import { createGeometry, transformVertexData } from '@/scene/geometry/vertexData';

const [[, SQUARE]] = buildVertexData((builder) =>
  addPlane(builder.getWriter('floor'), createRectangle(0, 0, 1, 1), 0),
);

function getTriangle(geometry, triangleIndex) {
  const indices = geometry.index.array.slice(3 * triangleIndex, 3 * triangleIndex + 3);
  return new Triangle().setFromAttributeAndIndices(geometry.getAttribute('position'), ...indices);
}

test('a merged geometry has the triangles of each source at its own placement', () => {
  const movedSquare = transformVertexData(SQUARE, new Matrix4().makeTranslation(0, 0, 5), 0);

  const geometry = createGeometry([SQUARE, movedSquare]);

  expect([0, 1, 2, 3].map((index) => getTriangle(geometry, index).getMidpoint(new Vector3()).z)).toEqual([
    0, 0, 5, 5,
  ]);
});

test.each([
  ['rotating', new Matrix4().makeRotationY(1).setPosition(3, 4, 5)],
  ['mirroring', new Matrix4().makeScale(1, 1, -1)],
])('after a %s placement, the winding agrees with the normal', (_name, placement) => {
  const geometry = createGeometry([transformVertexData(SQUARE, placement, 0)]);

  const vertexNormal = new Vector3().fromBufferAttribute(geometry.getAttribute('normal'), 0);

  expect(getTriangle(geometry, 0).getNormal(new Vector3()).dot(vertexNormal)).toBeCloseTo(1);
});
