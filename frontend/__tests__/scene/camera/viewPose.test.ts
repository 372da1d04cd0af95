import { PerspectiveCamera, Vector3 } from 'three';

import { buildCabinSize, buildDesign } from '@/__tests__/support/factories';
import { applyPose } from '@/scene/camera/applyPose';
import { computeViewPose } from '@/scene/camera/viewPose';
import { computeCabinBounds } from '@/scene/roomBounds';

const VIEW_SIZE = { width: 390, height: 350 };
const FRAMING = { zoom: 1, topInsetFraction: 0, leftInsetFraction: 1 / 3 };

test.each([
  [1100, 1400],
  [2400, 3100],
])('a %i × %i cabin stands between the left inset and the right edge', (widthMm, depthMm) => {
  const design = buildDesign({ size: buildCabinSize(widthMm, depthMm) });
  const { min, max } = computeCabinBounds(design.size);
  const corners = [min.x, max.x].flatMap((x) => [min.z, max.z].map((z) => new Vector3(x, 0, z)));
  const camera = new PerspectiveCamera();

  const pose = computeViewPose({ design, preset: 'corner', framing: FRAMING, size: VIEW_SIZE });
  applyPose(camera, pose, design.size, VIEW_SIZE.width / VIEW_SIZE.height);

  const xFractions = corners.map((corner) => (corner.project(camera).x + 1) / 2);
  expect(Math.min(...xFractions)).toBeGreaterThan(FRAMING.leftInsetFraction);
  expect(Math.max(...xFractions)).toBeLessThan(1);
});

test('a cabin stands between the top and bottom insets', () => {
  const design = buildDesign();
  const { min, max } = computeCabinBounds(design.size);
  const framing = { zoom: 1, topInsetFraction: 0.25, bottomInsetFraction: 0.1 };
  const camera = new PerspectiveCamera();

  const pose = computeViewPose({ design, preset: 'corner', framing, size: VIEW_SIZE });
  applyPose(camera, pose, design.size, VIEW_SIZE.width / VIEW_SIZE.height);

  const projectNearestEdge = (y) => (new Vector3(max.x, y, max.z).project(camera).y + 1) / 2;
  expect(projectNearestEdge(min.y)).toBeGreaterThan(framing.bottomInsetFraction);
  expect(projectNearestEdge(max.y)).toBeLessThan(1 - framing.topInsetFraction);
});
