import {
  type Circle,
  createCenteredRectangle,
  listCorners,
  type Point,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';

import { estimateTextWidth } from '../textMetrics';
import type { Layer, Shape, ShapeTree } from './types';

export function drawLine(layer: Layer, points: Point[]): Shape {
  return { type: 'polyline', layer, points, isClosed: false };
}

export function drawPolygon(layer: Layer, points: Point[], tint?: string): Shape {
  return { type: 'polyline', layer, points, isClosed: true, tint };
}

export function drawRectangle(layer: Layer, rectangle: Rectangle, tint?: string): Shape {
  return drawPolygon(layer, listCorners(rectangle), tint);
}

export function drawCircle(layer: Layer, { x, y, radius }: Circle): Shape {
  return { type: 'circle', layer, x, y, radius };
}

export function flattenShapes(tree: ShapeTree): Shape[] {
  if (Array.isArray(tree)) {
    return tree.flatMap(flattenShapes);
  }
  return tree ? [tree] : [];
}

/** Moves `shape` by a rigid `transform`. Text keeps its direction. */
export function mapShapePoints(shape: Shape, transform: (point: Point) => Point): Shape {
  return shape.type === 'polyline'
    ? { ...shape, points: shape.points.map(transform) }
    : { ...shape, ...transform(shape) };
}

function listExtremePoints(shape: Shape): Point[] {
  switch (shape.type) {
    case 'polyline':
      return shape.points;
    case 'circle':
      return listCorners(createCenteredRectangle(shape, 2 * shape.radius, 2 * shape.radius));
    case 'text': {
      const { x, y, text, fontSizeMm, anchor, isVertical } = shape;
      const lengthMm = estimateTextWidth(text, fontSizeMm);
      const offsetMm = anchor === 'start' ? lengthMm / 2 : 0;
      return listCorners(
        isVertical
          ? createCenteredRectangle({ x, y: y + offsetMm }, fontSizeMm, lengthMm)
          : createCenteredRectangle({ x: x + offsetMm, y }, lengthMm, fontSizeMm),
      );
    }
  }
}

export function computeBounds(shapes: Shape[]): Rectangle {
  const points = shapes.flatMap(listExtremePoints);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return { left: Math.min(...xs), bottom: Math.min(...ys), right: Math.max(...xs), top: Math.max(...ys) };
}
