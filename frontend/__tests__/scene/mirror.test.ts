import { Vector3 } from 'three';

import { buildCabinSize, buildDesign } from '@/__tests__/support/factories';
import { findMirror } from '@/scene/mirror';
import { createSceneState } from '@/scene/sceneState';

const SIZE = buildCabinSize(1600, 1400);

test.each([
  ['left', [-1.6, 1, 0]],
  ['rear', [0, 1, -1.4]],
  ['right', [1.6, 1, 0]],
])("a mirror on the %s wall shows the cabin's centre at %j", (mirrorWall, expectedImage) => {
  const mirror = findMirror(createSceneState(buildDesign({ size: SIZE, mirrorStyle: 'half', mirrorWall })));

  const image = new Vector3(0, 1, 0).applyMatrix4(mirror.reflection);

  expect(image.distanceTo(new Vector3(...expectedImage))).toBeCloseTo(0);
  expect(mirror.plane.distanceToPoint(image)).toBeLessThan(0);
});

test('a cabin without a mirror has none', () => {
  expect(findMirror(createSceneState(buildDesign({ mirrorStyle: 'none' })))).toBeNull();
});
