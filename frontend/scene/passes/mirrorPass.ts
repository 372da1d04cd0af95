import { Box2, Vector2, Vector3, Vector4, type PerspectiveCamera, type Vector3Tuple } from 'three';

import type { Rectangle } from '@/domain/cabinLayout/shapes';

import { listCorners } from '../geometry/shapes';
import { extendIntoPlenum } from '../parts/shell';
import { preparePass, type SceneGraph } from '../sceneGraph';
import type { SceneState } from '../sceneState';
import { computeRoomVisibility } from './visibility';

const MIRROR_REFLECTANCE: Vector3Tuple = [0.84, 0.87, 0.87];

/** Returns the pixels that `mirror` can cover: the whole viewport if a corner is behind the near plane. */
function computeScissor(
  mirror: Rectangle,
  state: SceneState,
  camera: PerspectiveCamera,
  size: Vector2,
): Box2 {
  const viewport = new Box2(new Vector2(), size);
  const corners = listCorners(extendIntoPlenum(mirror, state.layout.walls.rear.outline)).map(({ x, y }) =>
    new Vector3(x, y, 0).applyMatrix4(state.placements.rear).project(camera),
  );
  if (corners.some((corner) => Math.abs(corner.z) > 1)) {
    return viewport;
  }
  const pixels = corners.map(({ x, y }) => new Vector2(x + 1, y + 1).multiply(size).divideScalar(2).round());
  return new Box2().setFromPoints(pixels).expandByScalar(1).intersect(viewport);
}

/** Draws the scene reflected in the rear wall, which needs neither a stencil nor a render target. */
export function renderMirrorPass(
  graph: SceneGraph,
  state: SceneState,
  camera: PerspectiveCamera,
  hasLanding: boolean,
): void {
  const { renderer, root } = graph;
  const { mirror } = state.layout.walls.rear;
  const mirrorZ = state.bounds.cabin.min.z;
  if (!mirror || camera.position.z <= mirrorZ) {
    return;
  }
  const { width, height } = renderer.getCurrentViewport(new Vector4());
  const scissor = computeScissor(mirror, state, camera, new Vector2(width, height));
  if (scissor.isEmpty()) {
    return;
  }

  preparePass(
    graph,
    { ...computeRoomVisibility(true, hasLanding), rear: false },
    {
      eyePosition: camera.position.clone().setZ(2 * mirrorZ - camera.position.z),
      passTint: MIRROR_REFLECTANCE,
      mirrorTransform: [-1, 2 * mirrorZ],
    },
  );
  const scissorSize = scissor.getSize(new Vector2());
  renderer.setScissor(scissor.min.x, scissor.min.y, scissorSize.x, scissorSize.y);
  renderer.setScissorTest(true);
  renderer.render(root, camera);
  renderer.clearDepth();
  renderer.setScissorTest(false);
}
