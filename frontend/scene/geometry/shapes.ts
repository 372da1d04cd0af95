import memoize from 'lodash/memoize';
import range from 'lodash/range';
import { MathUtils, type Vector3Tuple } from 'three';

import {
  getCenter,
  insetRectangle,
  listCorners,
  type Circle,
  type Point,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';

import type { ShapeWriter } from './partBuilder';
import type { Profile } from './profiles';

export const FRONT_NORMAL: Vector3Tuple = [0, 0, 1];
/** Keeps a circle's polygon within about 0.5 mm of the true curve. */
const SEGMENTS_PER_ROOT_MM = 3.2;

/** A position on an outline, with the outward normal and the displacement per millimetre of outset. */
interface OutlinePoint extends Point {
  normal: Point;
  outsetDirection: Point;
}

/** Returns the outward normals of a circle's vertices; the last repeats the first. */
const listCircleNormals = memoize((segmentCount: number): Point[] =>
  range(segmentCount + 1).map((index) => {
    const angle = (2 * Math.PI * index) / segmentCount;
    return { x: Math.cos(angle), y: Math.sin(angle) };
  }),
);

function listCirclePoints({ x, y, radius }: Circle): OutlinePoint[] {
  return listCircleNormals(Math.ceil(SEGMENTS_PER_ROOT_MM * Math.sqrt(radius))).map((normal) => ({
    x: x + radius * normal.x,
    y: y + radius * normal.y,
    normal,
    outsetDirection: normal,
  }));
}

/** Sweeps `profile` along `path`, which runs counter-clockwise around the shape. */
function addSweep(writer: ShapeWriter, path: OutlinePoint[], profile: Profile): void {
  profile.forEach(({ insetMm, depthMm, tiltDegrees = 0, shade }, profileIndex) => {
    const sine = Math.sin(tiltDegrees * MathUtils.DEG2RAD);
    const cosine = Math.cos(tiltDegrees * MathUtils.DEG2RAD);
    path.forEach(({ x, y, normal, outsetDirection }, pathIndex) => {
      const vertex = writer.addVertex(
        [x - outsetDirection.x * insetMm, y - outsetDirection.y * insetMm, depthMm],
        [normal.x * sine, normal.y * sine, cosine],
        shade,
      );
      const outerVertex = vertex - path.length;
      if (pathIndex > 0 && profileIndex > 0) {
        writer.addFace([outerVertex - 1, outerVertex, vertex, vertex - 1]);
      }
    });
  });
}

/** `points` form a convex polygon, counter-clockwise. */
export function addPolygon(writer: ShapeWriter, points: Point[], depthMm: number): void {
  writer.addFace(points.map(({ x, y }) => writer.addVertex([x, y, depthMm], FRONT_NORMAL)));
}

/** The shade is 1 at the top edge and `bottomShade` at the bottom edge. */
export function addPlane(writer: ShapeWriter, outline: Rectangle, depthMm: number, bottomShade = 1): void {
  writer.addFace(
    listCorners(outline).map(({ x, y }) =>
      writer.addVertex([x, y, depthMm], FRONT_NORMAL, y === outline.bottom ? bottomShade : 1),
    ),
  );
}

/** Sweeps `profile` around `outline` with mitred corners, leaving the middle open. */
export function addFrame(writer: ShapeWriter, outline: Rectangle, profile: Profile): void {
  const center = getCenter(outline);
  const addSide = (points: Point[], normal: Point): void => {
    const path = points.map(({ x, y }) => {
      const outsetDirection = { x: Math.sign(x - center.x), y: Math.sign(y - center.y) };
      return { x, y, normal, outsetDirection };
    });
    addSweep(writer, path, profile);
  };
  const [bottomLeft, bottomRight, topRight, topLeft] = listCorners(outline);
  addSide([bottomLeft, bottomRight], { x: 0, y: -1 });
  addSide([topRight, topLeft], { x: 0, y: 1 });
  // The middle points match those of addPanel's face; a T-junction would leave pinholes.
  addSide([bottomRight, { x: outline.right, y: center.y }, topRight], { x: 1, y: 0 });
  addSide([topLeft, { x: outline.left, y: center.y }, bottomLeft], { x: -1, y: 0 });
}

/**
 * A frame closed by a face. `bowRadians` turns the face's normal outward at its left and right edges: sheet
 * material is never quite flat, and the reflection then breaks at every joint.
 */
export function addPanel(writer: ShapeWriter, outline: Rectangle, profile: Profile, bowRadians = 0): void {
  addFrame(writer, outline, profile);
  const { insetMm = 0, depthMm = 0, shade = 1 } = profile.at(-1) ?? {};
  const face = insetRectangle(outline, insetMm);
  // In a tilted view, the far end of a full-height triangle can lie in the eye's plane, where rasterizers
  // lose interpolation precision. With two halves, the affected one is outside the view.
  const middleY = getCenter(face).y;
  for (const half of [
    { ...face, top: middleY },
    { ...face, bottom: middleY },
  ]) {
    writer.addFace(
      listCorners(half).map(({ x, y }) =>
        writer.addVertex([x, y, depthMm], [x === face.left ? -bowRadians : bowRadians, 0, 1], shade),
      ),
    );
  }
}

/** Sweeps `profile` around `circle`, leaving the middle open. */
export function addRing(writer: ShapeWriter, circle: Circle, profile: Profile): void {
  addSweep(writer, listCirclePoints(circle), profile);
}

export function addDisc(writer: ShapeWriter, circle: Circle, depthMm: number): void {
  addPolygon(writer, listCirclePoints(circle).slice(1), depthMm);
}

/** Extrudes `profile` over the height of `outline`, with insets measured from its left edge. */
export function addVerticalExtrusion(writer: ShapeWriter, outline: Rectangle, profile: Profile): void {
  const normal = { x: -1, y: 0 };
  const path = [outline.top, outline.bottom].map((y) => ({
    x: outline.left,
    y,
    normal,
    outsetDirection: normal,
  }));
  addSweep(writer, path, profile);
}
