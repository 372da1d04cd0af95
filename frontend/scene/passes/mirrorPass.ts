import {
  Box2,
  Color,
  CullFaceBack,
  CullFaceFront,
  Vector2,
  Vector3,
  Vector4,
  type Matrix4,
  type PerspectiveCamera,
  type Plane,
} from 'three';

import type { Mirror } from '../mirror';
import type { PartGroup } from '../parts/part';
import type { SceneGraph } from '../sceneGraph';

const MIRROR_REFLECTANCE = new Color(0.86, 0.87, 0.87);

interface View {
  camera: PerspectiveCamera;
  worldToClip: Matrix4;
  /** In pixels. */
  size: Vector2;
  isDraft: boolean;
}

/** Returns the pixels that `mirror` can cover: the whole viewport if it is partly behind the eye. */
function computeScissor(mirror: Mirror, { worldToClip, size }: View): Box2 {
  const viewport = new Box2(new Vector2(), size);
  const pixels = mirror.corners
    .map(({ x, y, z }) => new Vector4(x, y, z).applyMatrix4(worldToClip))
    .filter(({ w }) => w > 0)
    .map(({ x, y, w }) => new Vector2(x / w + 1, y / w + 1).multiply(size).divideScalar(2).round());
  if (pixels.length > 0 && pixels.length < mirror.corners.length) {
    return viewport;
  }
  return new Box2().setFromPoints(pixels).expandByScalar(1).intersect(viewport);
}

/** Returns the length, per unit of depth, of the longest ray in the camera's frustum. */
function computeMaxRayLength({ projectionMatrixInverse, near }: PerspectiveCamera): number {
  const lengths = [-1, 1].flatMap((x) =>
    [-1, 1].map((y) => new Vector3(x, y, -1).applyMatrix4(projectionMatrixInverse).length()),
  );
  return Math.max(...lengths) / near;
}

/** Lengyel's oblique near plane. It removes what is behind the mirror, such as the landing beyond a side wall. */
function setNearPlane({ elements }: Matrix4, { normal, constant }: Plane, maxRayLength: number): void {
  [normal.x, normal.y, normal.z, constant].forEach((coefficient, column) => {
    elements[4 * column + 2] = (2 * coefficient) / maxRayLength - (elements[4 * column + 3] ?? 0);
  });
}

/** Draws the reflected scene inside a scissor, which needs neither a stencil nor a render target. */
export function renderMirrorPass(
  { renderer, renderPass }: SceneGraph,
  mirror: Mirror,
  view: View,
  visibleGroups: PartGroup[],
): void {
  const scissor = computeScissor(mirror, view);
  if (scissor.isEmpty() || mirror.plane.distanceToPoint(view.camera.position) <= 0) {
    return;
  }
  const worldToClip = view.worldToClip.clone().multiply(mirror.reflection);
  setNearPlane(worldToClip, mirror.plane, computeMaxRayLength(view.camera));
  const eyePosition = view.camera.position.clone().applyMatrix4(mirror.reflection);

  const scissorSize = scissor.getSize(new Vector2());
  renderer.setScissor(scissor.min.x, scissor.min.y, scissorSize.x, scissorSize.y);
  renderer.setScissorTest(true);
  // The reflection reverses the winding of every triangle.
  renderer.state.setCullFace(CullFaceFront);
  renderPass({
    worldToClip,
    eyePosition,
    visibleGroups,
    radianceScale: MIRROR_REFLECTANCE,
    isDraft: view.isDraft,
  });
  renderer.state.setCullFace(CullFaceBack);
  renderer.clearDepth();
  renderer.setScissorTest(false);
}
