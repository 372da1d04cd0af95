import range from 'lodash/range';

import { WALL_SIDES } from '@/domain/design/walls';
import type { WallSide } from '@/types/design';

import { computeControlPanelPosition } from './controlPanel';
import {
  divideEvenly,
  getWidth,
  subtractSpan,
  type Circle,
  type PathPoint,
  type Rectangle,
  type Span,
} from './shapes';
import { type BuildableCabin, type HandrailEnd, type HandrailLayout } from './types';
import { getWallWidthMm } from './wallGeometry';

/** Of the centre line. */
export const HANDRAIL_HEIGHT_MM = 900;
/** From the wall to the handrail's centre line. */
export const HANDRAIL_OFFSET_MM = 62;
/** EN 81-70 requires a grip of 30 to 45 mm, edge radii of 10 mm or more, and a top edge at 900 ± 25 mm. */
export const HANDRAIL_SECTIONS = {
  round: { heightMm: 38, depthMm: 38, edgeRadiusMm: 19 },
  flat: { heightMm: 44, depthMm: 30, edgeRadiusMm: 10 },
};

const RETURN_RADIUS_MM = 44;
const CORNER_RADIUS_MM = 130;
/** A negative angle turns toward the wall. Each of a corner's two walls has half of its arc. */
const BENDS: Record<HandrailEnd, { radiusMm: number; angleRadians: number }> = {
  return: { radiusMm: RETURN_RADIUS_MM, angleRadians: -Math.PI / 2 },
  corner: { radiusMm: CORNER_RADIUS_MM, angleRadians: Math.PI / 4 },
};
const BEND_SEGMENT_COUNT = 4;
/** From the corner of the cabin to the end of the centre line. */
const CORNER_DISTANCES_MM: Record<HandrailEnd, number> = {
  return: 110,
  corner: HANDRAIL_OFFSET_MM + CORNER_RADIUS_MM * (1 - Math.SQRT1_2),
};
const CONTROL_PANEL_CLEARANCE_MM = 90;
const MIN_SPAN_MM = 280;
const BRACKET = { radiusMm: 23, cornerDistanceMm: 150, maxPitchMm: 1000 };

type HandrailSpan = Span & Pick<HandrailLayout, 'leftEnd' | 'rightEnd'>;

/** Lists the points of a right end, from the end of the straight part; x is 0 at the last. */
function listEndPoints(end: HandrailEnd): PathPoint[] {
  const { radiusMm, angleRadians } = BENDS[end];
  const arc = range(BEND_SEGMENT_COUNT + 1).map((index) => {
    const angle = (Math.abs(angleRadians) * index) / BEND_SEGMENT_COUNT;
    return {
      x: radiusMm * (Math.sin(angle) - Math.sin(Math.abs(angleRadians))),
      y: HANDRAIL_OFFSET_MM + Math.sign(angleRadians) * radiusMm * (1 - Math.cos(angle)),
      headingRadians: Math.sign(angleRadians) * angle,
    };
  });
  return end === 'return' ? [...arc, { x: 0, y: 0, headingRadians: angleRadians }] : arc;
}

const END_POINTS: Record<HandrailEnd, PathPoint[]> = {
  return: listEndPoints('return'),
  corner: listEndPoints('corner'),
};
/** The length of each bend, less its extent along the wall. */
const BEND_ALLOWANCES_MM: Record<HandrailEnd, number> = {
  return: RETURN_RADIUS_MM * (Math.PI / 2 - 2) + HANDRAIL_OFFSET_MM,
  corner: CORNER_RADIUS_MM * (Math.PI / 4 - Math.SQRT1_2),
};

/** Returns the centre line from left to right; `x` is the elevation's, and `y` the distance from the wall. */
export function listCenterLinePoints({ outline, leftEnd, rightEnd }: HandrailLayout): PathPoint[] {
  return [
    ...END_POINTS[leftEnd]
      .map(({ x, y, headingRadians }) => ({ x: outline.left - x, y, headingRadians: -headingRadians }))
      .reverse(),
    ...END_POINTS[rightEnd].map((point) => ({ ...point, x: outline.right + point.x })),
  ];
}

/** Lists the spans of `side`, up to its corners, that have room for a handrail beside the control panel. */
function listFreeSpans(cabin: BuildableCabin, side: WallSide): Span[] {
  const wall = { left: 0, right: getWallWidthMm(side, cabin.size) };
  if (side !== cabin.controlPanelWall) {
    return [wall];
  }
  const { left, right } = computeControlPanelPosition(cabin);
  const clearance = { left: left - CONTROL_PANEL_CLEARANCE_MM, right: right + CONTROL_PANEL_CLEARANCE_MM };
  return subtractSpan(wall, clearance).filter(
    (span) => getWidth(span) - CORNER_DISTANCES_MM.return >= MIN_SPAN_MM,
  );
}

export function hasRoomForHandrail(cabin: BuildableCabin, side: WallSide): boolean {
  return listFreeSpans(cabin, side).length > 0;
}

/** A handrail continues around a corner if that of `neighbor` reaches its `neighborEdge`. */
function getCornerEnd(
  cabin: BuildableCabin,
  neighbor: WallSide | undefined,
  neighborEdge: keyof Span,
): HandrailEnd {
  if (!neighbor || !cabin.handrailWalls.includes(neighbor)) {
    return 'return';
  }
  const cornerMm = neighborEdge === 'left' ? 0 : getWallWidthMm(neighbor, cabin.size);
  return listFreeSpans(cabin, neighbor).some((span) => span[neighborEdge] === cornerMm) ? 'corner' : 'return';
}

function listHandrailSpans(cabin: BuildableCabin, side: WallSide): HandrailSpan[] {
  const sideIndex = WALL_SIDES.indexOf(side);
  const leftEnd = getCornerEnd(cabin, WALL_SIDES[sideIndex - 1], 'right');
  const rightEnd = getCornerEnd(cabin, WALL_SIDES[sideIndex + 1], 'left');
  const wallWidthMm = getWallWidthMm(side, cabin.size);
  return listFreeSpans(cabin, side).map(({ left, right }) => ({
    left: left === 0 ? CORNER_DISTANCES_MM[leftEnd] : left,
    right: right === wallWidthMm ? right - CORNER_DISTANCES_MM[rightEnd] : right,
    leftEnd: left === 0 ? leftEnd : 'return',
    rightEnd: right === wallWidthMm ? rightEnd : 'return',
  }));
}

/** A returned end is a support itself. No bracket is fixed through a mirror. */
function listBrackets({ left, right, leftEnd, rightEnd }: HandrailSpan, mirror: Rectangle | null): Circle[] {
  const { radiusMm: radius, cornerDistanceMm, maxPitchMm } = BRACKET;
  const firstMm = Math.round(leftEnd === 'corner' ? left + cornerDistanceMm : left);
  const lastMm = Math.round(rightEnd === 'corner' ? right - cornerDistanceMm : right);
  const isOnMirror = (x: number): boolean =>
    mirror !== null &&
    mirror.bottom < HANDRAIL_HEIGHT_MM &&
    x + radius > mirror.left &&
    x - radius < mirror.right;
  return divideEvenly(firstMm, lastMm, Math.ceil((lastMm - firstMm) / maxPitchMm))
    .filter((x) => x !== left && x !== right && !isOnMirror(x))
    .map((x) => ({ x, y: HANDRAIL_HEIGHT_MM, radius }));
}

export function computeHandrails(
  cabin: BuildableCabin,
  side: WallSide,
  mirror: Rectangle | null,
): HandrailLayout[] {
  if (cabin.handrailStyle === 'none' || !cabin.handrailWalls.includes(side)) {
    return [];
  }
  const halfHeightMm = HANDRAIL_SECTIONS[cabin.handrailStyle].heightMm / 2;
  return listHandrailSpans(cabin, side).map((span) => {
    const { left, right, leftEnd, rightEnd } = span;
    return {
      outline: {
        left,
        right,
        bottom: HANDRAIL_HEIGHT_MM - halfHeightMm,
        top: HANDRAIL_HEIGHT_MM + halfHeightMm,
      },
      leftEnd,
      rightEnd,
      lengthMm: Math.round(getWidth(span) + BEND_ALLOWANCES_MM[leftEnd] + BEND_ALLOWANCES_MM[rightEnd]),
      brackets: listBrackets(span, mirror),
    };
  });
}
