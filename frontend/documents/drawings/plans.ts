import compact from 'lodash/compact';
import range from 'lodash/range';

import { listCenterLinePoints } from '@/domain/cabinLayout/handrails';
import {
  getCenter,
  getShortSide,
  getWidth,
  insetRectangle,
  type Point,
  type Rectangle,
  type Span,
  subtractSpan,
} from '@/domain/cabinLayout/shapes';
import {
  type DoorLeaf,
  type EntranceLayout,
  WALL_NAMES,
  type WallLayout,
  type WallName,
} from '@/domain/cabinLayout/types';
import { convertWallToPlan } from '@/domain/cabinLayout/wallGeometry';
import { BUMPER_RAIL } from '@/domain/cabinLayout/walls';

import { drawBubble, drawKey, drawStatusTag, getTint } from './annotations';
import { type DimensionChain, drawDimensions } from './dimensions';
import { drawCircle, drawLine, drawPolygon, drawRectangle, flattenShapes, mapShapePoints } from './shapes';
import type { DrawingContext, ShapeTree } from './types';

export const ELEVATION_NUMBERS: Record<WallName, number> = { front: 3, left: 4, rear: 5, right: 6 };

// Thin parts are drawn thicker than they are, so that they remain visible at the smallest scale.
const SYMBOL_DEPTH_MM = 28;
const DOOR_TRACK_PITCH_MM = 42;

const SWING_SEGMENT_COUNT = 16;
const VIEW_MARKER = {
  distancePx: 15,
  arrowBasePx: 20,
  arrowTipPx: 28,
  arrowHalfWidthPx: 5,
  minPlanSidePx: 100,
};
const KEY_OFFSET_PX = 13;
const WALL_DIRECTIONS: Record<WallName, Point> = {
  front: { x: 0, y: -1 },
  left: { x: -1, y: 0 },
  rear: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};

/** `drawWall` returns shapes whose x is the elevation's, and whose y is the distance into the cabin. */
function drawEachWall(
  { schedule: { layout } }: DrawingContext,
  drawWall: (wall: WallLayout) => ShapeTree,
): ShapeTree {
  return WALL_NAMES.map((wallName) =>
    flattenShapes(drawWall(layout.walls[wallName])).map((shape) =>
      mapShapePoints(shape, (point) => convertWallToPlan(wallName, point, layout.cabin.size)),
    ),
  );
}

function drawWallSection({ outline, entrance }: WallLayout): ShapeTree {
  return subtractSpan(outline, entrance && entrance.opening).map(({ left, right }) =>
    drawLine('wall', [
      { x: left, y: 0 },
      { x: right, y: 0 },
    ]),
  );
}

function extrudeSpan({ left, right }: Span, depthMm = SYMBOL_DEPTH_MM, distanceMm = 0): Rectangle {
  return { left, right, bottom: distanceMm, top: distanceMm + depthMm };
}

function drawSwing(opening: Span, hingeEdge: keyof Span): ShapeTree {
  const hinge = { x: opening[hingeEdge], y: -DOOR_TRACK_PITCH_MM };
  const direction = hingeEdge === 'left' ? 1 : -1;
  const arc = range(SWING_SEGMENT_COUNT + 1).map((index) => {
    const angle = (index / SWING_SEGMENT_COUNT) * (Math.PI / 2);
    return {
      x: hinge.x + direction * getWidth(opening) * Math.cos(angle),
      y: hinge.y - getWidth(opening) * Math.sin(angle),
    };
  });
  return drawLine('travel', [...arc, hinge]);
}

function getOpenSpan({ outline, travelMm }: DoorLeaf): Span {
  return { left: outline.left + travelMm, right: outline.right + travelMm };
}

function drawDoor({ status, opening, leaves, hingeEdge }: EntranceLayout): ShapeTree {
  return (
    status === 'selected' &&
    leaves.map((leaf) => {
      const distanceMm = -(leaf.trackIndex + 1) * DOOR_TRACK_PITCH_MM;
      return [
        hingeEdge
          ? drawSwing(opening, hingeEdge)
          : drawRectangle('travel', extrudeSpan(getOpenSpan(leaf), SYMBOL_DEPTH_MM, distanceMm)),
        drawRectangle('door', extrudeSpan(leaf.outline, SYMBOL_DEPTH_MM, distanceMm)),
      ];
    })
  );
}

function drawWallContents({
  panes,
  mirror,
  bumperRails,
  controlPanel,
  handrails,
  entrance,
}: WallLayout): ShapeTree {
  return [
    bumperRails.slice(0, 1).map((rail) => drawRectangle('fitting', extrudeSpan(rail, BUMPER_RAIL.depthMm))),
    compact([...panes, mirror]).map((glass) => drawRectangle('glazing', extrudeSpan(glass))),
    controlPanel && drawRectangle('fitting', extrudeSpan(controlPanel.outline)),
    handrails.map((handrail) => drawLine('fitting', listCenterLinePoints(handrail))),
    entrance && drawDoor(entrance),
  ];
}

function drawFittingKeys(
  context: DrawingContext,
  { controlPanel, handrails: [handrail] }: WallLayout,
): ShapeTree {
  const y = SYMBOL_DEPTH_MM + KEY_OFFSET_PX * context.mmPerPx;
  return [
    controlPanel && drawKey(context, 'controlPanel', { x: getCenter(controlPanel.outline).x, y }),
    handrail && drawKey(context, 'handrail', { x: getCenter(handrail.outline).x, y }),
  ];
}

/** Draws a numbered arrow toward each wall, which refers to its elevation. */
function drawViewMarkers(context: DrawingContext, outline: Rectangle): ShapeTree {
  const { mmPerPx } = context;
  const { distancePx, arrowBasePx, arrowTipPx, arrowHalfWidthPx, minPlanSidePx } = VIEW_MARKER;
  const center = getCenter(outline);
  return (
    getShortSide(outline) >= minPlanSidePx * mmPerPx &&
    WALL_NAMES.map((wallName) => {
      const { x, y } = WALL_DIRECTIONS[wallName];
      const toPoint = (forwardPx: number, sidewaysPx = 0): Point => ({
        x: center.x + (x * forwardPx + y * sidewaysPx) * mmPerPx,
        y: center.y + (y * forwardPx + x * sidewaysPx) * mmPerPx,
      });
      return [
        drawPolygon('key', [
          toPoint(arrowBasePx, -arrowHalfWidthPx),
          toPoint(arrowTipPx),
          toPoint(arrowBasePx, arrowHalfWidthPx),
        ]),
        drawBubble(context, 'note', String(ELEVATION_NUMBERS[wallName]), toPoint(distancePx)),
      ];
    })
  );
}

/** Lists the chains beside `wallName`: its opening, the room that open doors need, and its length. */
function listWallChains({ schedule: { layout } }: DrawingContext, wallName: WallName): DimensionChain[] {
  const { outline, entrance } = layout.walls[wallName];
  const axis = WALL_DIRECTIONS[wallName].x === 0 ? 'x' : 'y';
  const listStops = (spans: Span[]): number[] =>
    spans
      .flatMap(({ left, right }) => [left, right])
      .map((x) => convertWallToPlan(wallName, { x, y: 0 }, layout.cabin.size)[axis]);
  if (!entrance) {
    return [{ stopsMm: listStops([outline]) }];
  }
  const travelStops = listStops([entrance.opening, ...entrance.leaves.map(getOpenSpan)]);
  const isSliding = entrance.status === 'selected' && !entrance.hingeEdge;
  return compact([
    { stopsMm: listStops([outline, entrance.opening]) },
    isSliding && {
      stopsMm: [Math.min(...travelStops), Math.max(...travelStops)],
      suffix: ' over open doors',
    },
  ]);
}

function drawPlanDimensions(context: DrawingContext, outline: Rectangle): ShapeTree {
  const { secondEntranceWall } = context.schedule.layout.cabin;
  const clearOutline = insetRectangle(outline, -DOOR_TRACK_PITCH_MM);
  const hasSideEntrance = secondEntranceWall === 'left' || secondEntranceWall === 'right';
  return [
    // A rear entrance is in line with the front one, so the top edge is free for the overall width.
    drawDimensions(context, clearOutline, 'top', [{ stopsMm: [outline.left, outline.right] }]),
    drawDimensions(context, clearOutline, 'bottom', listWallChains(context, 'front')),
    drawDimensions(context, clearOutline, 'left', listWallChains(context, 'left')),
    hasSideEntrance && drawDimensions(context, clearOutline, 'right', listWallChains(context, 'right')),
  ];
}

export function drawFloorPlan(context: DrawingContext): ShapeTree {
  const { status, outline, field, borderWidthMm, medallion } = context.schedule.layout.floor;
  const keyCenter = { x: getCenter(outline).x, y: borderWidthMm + KEY_OFFSET_PX * context.mmPerPx };
  return [
    status === 'selected' && [
      drawRectangle('finish', outline, getTint(context, 'floor')),
      borderWidthMm > 0 && drawRectangle('finish', field),
      medallion && drawCircle('finish', medallion),
      drawKey(context, 'floor', keyCenter),
    ],
    drawEachWall(context, drawWallContents),
    drawEachWall(context, (wall) => [drawWallSection(wall), drawFittingKeys(context, wall)]),
    drawStatusTag(context, 'floor', status, { ...outline, top: 2 * keyCenter.y }),
    drawViewMarkers(context, outline),
    drawPlanDimensions(context, outline),
  ];
}

/** A reflected ceiling plan would show a print mirrored, so its panel is only outlined. */
export function drawCeilingPlan(context: DrawingContext): ShapeTree {
  const { status, outline, body, field, surround, hasCoveLight, panels, downlights, lightPanels, lightRing } =
    context.schedule.layout.ceiling;
  const hasSurround = surround.length > 0;
  const mainPanel = hasSurround ? field : body;
  const center = getCenter(outline);
  return [
    status === 'selected' && [
      hasCoveLight && [drawRectangle('light', outline), drawRectangle('fitting', body)],
      lightRing && [
        drawCircle('light', lightRing),
        drawCircle('fitting', { ...lightRing, radius: lightRing.innerRadius }),
      ],
      panels.map((panel) =>
        drawRectangle('finish', panel, getTint(context, hasSurround ? 'trim' : 'ceiling')),
      ),
      lightPanels.map((panel) => drawRectangle('light', panel)),
      downlights.map((downlight) => drawCircle('light', downlight)),
      drawDimensions(context, outline, 'bottom', [{ stopsMm: [mainPanel.left, mainPanel.right] }]),
      drawDimensions(context, outline, 'right', [{ stopsMm: [mainPanel.bottom, mainPanel.top] }]),
    ],
    drawEachWall(context, drawWallSection),
    status === 'selected' && drawKey(context, 'ceiling', center),
    hasSurround && drawKey(context, 'trim', { x: center.x, y: field.bottom / 2 }),
    drawStatusTag(context, 'ceiling', status, outline),
    drawDimensions(context, outline, 'top', [{ stopsMm: [outline.left, outline.right] }]),
    drawDimensions(context, outline, 'left', [{ stopsMm: [outline.bottom, outline.top] }]),
  ];
}
