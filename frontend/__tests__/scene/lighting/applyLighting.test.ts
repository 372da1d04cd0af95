import { Texture } from 'three';

import { buildDesign } from '@/__tests__/support/factories';
import { applyLighting } from '@/scene/lighting/applyLighting';
import { createRoomUniforms } from '@/scene/lighting/room';
import { createSceneState } from '@/scene/sceneState';
import { METERS_PER_MM } from '@/scene/units';
import type { CabinDesign } from '@/types/design';

function computeCabinUniforms(design: CabinDesign) {
  const rooms = { cabin: createRoomUniforms(), landing: createRoomUniforms() };
  applyLighting(rooms, createSceneState(design), { cabin: new Texture(), landing: new Texture() });
  return rooms.cabin.uniforms;
}

test.each(['half', 'full'] as const)('reflections use the outline of the %s mirror', (mirrorStyle) => {
  const design = buildDesign({ mirrorStyle });
  const centerMm = design.size.cabinWidthMm / 2;

  const [halfWidthMeters, bottomMeters] = computeCabinUniforms(design).rearMirror?.value ?? [];

  expect(createSceneState(design).layout.walls.rear.mirror).toEqual({
    left: expect.closeTo(centerMm - halfWidthMeters / METERS_PER_MM),
    right: expect.closeTo(centerMm + halfWidthMeters / METERS_PER_MM),
    bottom: expect.closeTo(bottomMeters / METERS_PER_MM),
    top: design.size.cabinHeightMm,
  });
});

test('a cabin without a mirror has an empty mirror outline', () => {
  const uniforms = computeCabinUniforms(buildDesign({ mirrorStyle: 'none' }));

  expect(uniforms.rearMirror?.value).toEqual([0, 0]);
});
