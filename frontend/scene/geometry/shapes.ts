import range from 'lodash/range';
import { MathUtils, type Vector3Tuple } from 'three';

import {
  getCenter,
  insetRectangle,
  type Circle,
  type Point,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';

import type { ShapeWriter } from './partBuilder';
import type { Profile, ProfilePoint } from './profiles';

const FRONT_NORMAL: Vector3Tuple = [0, 0, 1];
/** Keeps a circle's polygon within about 0.3 mm of the true curve. */
const SEGMENTS_PER_ROOT_MM = 4;
const LINE_CAP_FRACTION = 0.35;

/** A position on an outline, with the outward normal and the displacement per millimetre of inset. */
interface OutlinePoint extends Point {
  normal: Point;
  insetDirection: Point;
}

export function listCorners({ left, bottom, right, top }: Rectangle): [Point, Point, Point, Point] {
  return [
    { x: left, y: bottom },
    { x: right, y: bottom },
    { x: right, y: top },
    { x: left, y: top },
  ];
}

function listCirclePoints({ x, y, radius }: Circle): OutlinePoint[] {
  const segmentCount = Math.ceil(SEGMENTS_PER_ROOT_MM * Math.sqrt(radius));
  return range(segmentCount + 1).map((index) => {
    const angle = (2 * Math.PI * index) / segmentCount;
    const normal = { x: Math.cos(angle), y: Math.sin(angle) };
    const insetDirection = { x: -normal.x, y: -normal.y };
    return { x: x + radius * normal.x, y: y + radius * normal.y, normal, insetDirection };
  });
}

function addProfileVertex(writer: ShapeWriter, point: OutlinePoint, profilePoint: ProfilePoint): number {
  const { insetMm, depthMm, tiltDegrees = 0, shade } = profilePoint;
  const tilt = tiltDegrees * MathUtils.DEG2RAD;
  const sine = Math.sin(tilt);
  return writer.addVertex(
    [point.x + point.insetDirection.x * insetMm, point.y + point.insetDirection.y * insetMm, depthMm],
    [point.normal.x * sine, point.normal.y * sine, Math.cos(tilt)],
    shade,
  );
}

/** Sweeps `profile` along `path`, which runs counter-clockwise around the shape. */
function addSweep(writer: ShapeWriter, path: OutlinePoint[], profile: Profile): void {
  path.forEach((point, pathIndex) => {
    profile.forEach((profilePoint, profileIndex) => {
      const vertex = addProfileVertex(writer, point, profilePoint);
      const previousVertex = vertex - profile.length;
      if (pathIndex > 0 && profileIndex > 0) {
        writer.addFace([previousVertex - 1, vertex - 1, vertex, previousVertex]);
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
      const insetDirection = { x: Math.sign(center.x - x), y: Math.sign(center.y - y) };
      return { x, y, normal, insetDirection };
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
  const insetDirection = { x: 1, y: 0 };
  const path = [outline.top, outline.bottom].map((y) => ({ x: outline.left, y, normal, insetDirection }));
  addSweep(writer, path, profile);
}

/** A straight line, slightly extended so that consecutive lines join without a notch. */
export function addLine(
  writer: ShapeWriter,
  start: Point,
  end: Point,
  widthMm: number,
  depthMm: number,
): void {
  const scale = widthMm / 2 / Math.hypot(end.x - start.x, end.y - start.y);
  const alongX = (end.x - start.x) * scale;
  const alongY = (end.y - start.y) * scale;
  const capX = alongX * LINE_CAP_FRACTION;
  const capY = alongY * LINE_CAP_FRACTION;
  const corners = [
    { x: start.x - capX + alongY, y: start.y - capY - alongX },
    { x: end.x + capX + alongY, y: end.y + capY - alongX },
    { x: end.x + capX - alongY, y: end.y + capY + alongX },
    { x: start.x - capX - alongY, y: start.y - capY + alongX },
  ];
  addPolygon(writer, corners, depthMm);
}
