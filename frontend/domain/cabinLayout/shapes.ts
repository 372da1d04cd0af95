import range from 'lodash/range';

/** Edges in millimetres; y increases from `bottom` to `top`. */
export interface Rectangle {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

/** Coordinates in millimetres. */
export interface Point {
  x: number;
  y: number;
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

export function getWidth({ left, right }: Rectangle): number {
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

/** Returns the `partCount + 1` edges of equal parts, rounded to whole millimetres. */
export function divideEvenly(startMm: number, endMm: number, partCount: number): number[] {
  return range(partCount + 1).map((index) => Math.round(startMm + ((endMm - startMm) * index) / partCount));
}

/** Returns the cells between consecutive ascending edges, column by column. */
export function createGrid(columnEdges: number[], rowEdges: number[]): Rectangle[] {
  return listIntervals(columnEdges).flatMap(([left, right]) =>
    listIntervals(rowEdges).map(([bottom, top]) => createRectangle(left, bottom, right, top)),
  );
}

export function divideRectangle(area: Rectangle, columnCount: number, rowCount: number): Rectangle[] {
  return createGrid(
    divideEvenly(area.left, area.right, columnCount),
    divideEvenly(area.bottom, area.top, rowCount),
  );
}

function listIntervals(edges: number[]): [number, number][] {
  return edges.flatMap((start, index): [number, number][] => {
    const end = edges[index + 1];
    return end === undefined ? [] : [[start, end]];
  });
}
