import range from 'lodash/range';

/** A range of x in millimetres. */
export interface Span {
  left: number;
  right: number;
}

/** Edges in millimetres; y increases from `bottom` to `top`. */
export interface Rectangle extends Span {
  bottom: number;
  top: number;
}

/** Coordinates in millimetres. */
export interface Point {
  x: number;
  y: number;
}

/** A point of a path, and the angle of the path there from the x axis. */
export interface PathPoint extends Point {
  headingRadians: number;
}

/** Centre and radius in millimetres. */
export interface Circle extends Point {
  radius: number;
}

export function createRectangle(left: number, bottom: number, right: number, top: number): Rectangle {
  return { left, bottom, right, top };
}

export function createCenteredRectangle({ x, y }: Point, widthMm: number, heightMm: number): Rectangle {
  return createRectangle(x - widthMm / 2, y - heightMm / 2, x + widthMm / 2, y + heightMm / 2);
}

export function getWidth({ left, right }: Span): number {
  return right - left;
}

export function getHeight({ bottom, top }: Rectangle): number {
  return top - bottom;
}

export function getShortSide(rectangle: Rectangle): number {
  return Math.min(getWidth(rectangle), getHeight(rectangle));
}

export function getArea(rectangle: Rectangle): number {
  return getWidth(rectangle) * getHeight(rectangle);
}

export function getCenter({ left, bottom, right, top }: Rectangle): Point {
  return { x: (left + right) / 2, y: (bottom + top) / 2 };
}

/** A negative `insetMm` enlarges the rectangle. */
export function insetRectangle({ left, bottom, right, top }: Rectangle, insetMm: number): Rectangle {
  return createRectangle(left + insetMm, bottom + insetMm, right - insetMm, top - insetMm);
}

export function containsPoint({ left, bottom, right, top }: Rectangle, { x, y }: Point): boolean {
  return x >= left && x <= right && y >= bottom && y <= top;
}

/** Rectangles that only share an edge do not overlap. */
export function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.bottom < second.top &&
    second.bottom < first.top
  );
}

/** Returns the parts of `source` outside `hole`: full-height sides, then the parts below and above it. */
export function subtractRectangle(source: Rectangle, hole: Rectangle | null): Rectangle[] {
  if (!hole || !hasOverlap(source, hole)) {
    return [source];
  }
  const left = Math.max(source.left, hole.left);
  const right = Math.min(source.right, hole.right);
  return [
    { ...source, right: left },
    { ...source, left: right },
    createRectangle(left, source.bottom, right, hole.bottom),
    createRectangle(left, hole.top, right, source.top),
  ].filter((part) => getWidth(part) > 0 && getHeight(part) > 0);
}

export function subtractRectangles(sources: Rectangle[], holes: (Rectangle | null)[]): Rectangle[] {
  return holes.reduce((parts, hole) => parts.flatMap((part) => subtractRectangle(part, hole)), sources);
}

/** Returns the parts of `source` to the left and right of `hole`. */
export function subtractSpan({ left, right }: Span, hole: Span | null): Span[] {
  const parts = hole
    ? [
        { left, right: hole.left },
        { left: hole.right, right },
      ]
    : [{ left, right }];
  return parts.filter((part) => getWidth(part) > 0);
}

/** Returns the `partCount + 1` edges of equal parts, rounded to whole millimetres. */
export function divideEvenly(startMm: number, endMm: number, partCount: number): number[] {
  return range(partCount + 1).map((index) => Math.round(startMm + ((endMm - startMm) * index) / partCount));
}

/** Returns the cells between consecutive ascending edges, column by column. */
export function createGrid(columnEdges: number[], rowEdges: number[]): Rectangle[] {
  const rows = listSpans(rowEdges);
  return listSpans(columnEdges).flatMap(({ left, right }) =>
    rows.map((row) => createRectangle(left, row.left, right, row.right)),
  );
}

export function divideRectangle(area: Rectangle, columnCount: number, rowCount: number): Rectangle[] {
  return createGrid(
    divideEvenly(area.left, area.right, columnCount),
    divideEvenly(area.bottom, area.top, rowCount),
  );
}

/** Returns the spans between consecutive ascending edges. */
export function listSpans(edges: number[]): Span[] {
  return edges.flatMap((left, index) => {
    const right = edges[index + 1];
    return right === undefined ? [] : [{ left, right }];
  });
}

export function listCorners({ left, bottom, right, top }: Rectangle): [Point, Point, Point, Point] {
  return [
    { x: left, y: bottom },
    { x: right, y: bottom },
    { x: right, y: top },
    { x: left, y: top },
  ];
}
