import range from 'lodash/range';

import type { PathPoint, Point } from '@/domain/cabinLayout/shapes';

import type { ShapeWriter } from './partBuilder';

/** A point of a tube's cross-section: x toward the viewer and y up, from the centre line. */
interface SectionPoint extends Point {
  normal: Point;
}

const QUADRANT_SEGMENT_COUNT = 3;

/** Returns a closed rounded rectangle, which is a circle if `edgeRadiusMm` is half of both sides. */
export function createSection(size: Record<'heightMm' | 'depthMm' | 'edgeRadiusMm', number>): SectionPoint[] {
  const { heightMm, depthMm, edgeRadiusMm } = size;
  const points = range(4).flatMap((quadrant) => {
    const centerX = (quadrant === 0 || quadrant === 3 ? 1 : -1) * (depthMm / 2 - edgeRadiusMm);
    const centerY = (quadrant < 2 ? 1 : -1) * (heightMm / 2 - edgeRadiusMm);
    const hasStraightSides = centerX !== 0 || centerY !== 0;
    return range(QUADRANT_SEGMENT_COUNT + (hasStraightSides ? 1 : 0)).map((index) => {
      const angle = (Math.PI / 2) * (quadrant + index / QUADRANT_SEGMENT_COUNT);
      const normal = { x: Math.cos(angle), y: Math.sin(angle) };
      return { x: centerX + edgeRadiusMm * normal.x, y: centerY + edgeRadiusMm * normal.y, normal };
    });
  });
  return [...points, ...points.slice(0, 1)];
}

/** Sweeps `section` along a level `path`, which runs from left to right and whose y is the depth. */
export function addTube(
  writer: ShapeWriter,
  path: PathPoint[],
  heightMm: number,
  section: SectionPoint[],
): void {
  path.forEach((pathPoint, pathIndex) => {
    const sine = Math.sin(pathPoint.headingRadians);
    const cosine = Math.cos(pathPoint.headingRadians);
    section.forEach(({ x, y, normal }, sectionIndex) => {
      const vertex = writer.addVertex(
        [pathPoint.x - x * sine, heightMm + y, pathPoint.y + x * cosine],
        [-normal.x * sine, normal.y, normal.x * cosine],
      );
      const previousVertex = vertex - section.length;
      if (pathIndex > 0 && sectionIndex > 0) {
        writer.addFace([previousVertex - 1, vertex - 1, vertex, previousVertex]);
      }
    });
  });
}

/** Closes a tube at `pathPoint`; `direction` is -1 at its left end and 1 at its right end. */
export function addTubeCap(
  writer: ShapeWriter,
  pathPoint: PathPoint,
  heightMm: number,
  section: SectionPoint[],
  direction: -1 | 1,
): void {
  const sine = Math.sin(pathPoint.headingRadians);
  const cosine = Math.cos(pathPoint.headingRadians);
  const vertices = section
    .slice(1)
    .map(({ x, y }) =>
      writer.addVertex(
        [pathPoint.x - x * sine, heightMm + y, pathPoint.y + x * cosine],
        [direction * cosine, 0, direction * sine],
      ),
    );
  writer.addFace(direction === 1 ? vertices.reverse() : vertices);
}
