import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';

import { getPlateOutline } from '@/domain/cabinLayout/controlPanel';
import { HANDRAIL_HEIGHT_MM } from '@/domain/cabinLayout/handrails';
import { getCenter, getWidth } from '@/domain/cabinLayout/shapes';
import type { DoorLeaf, EntranceLayout, WallLayout, WallName } from '@/domain/cabinLayout/types';
import { getScheduleRow } from '@/domain/quotation/finishSchedule';
import { listWallRegions, type Region, type RegionKind } from '@/domain/quotation/regions';

import { drawHorizontalArrow, drawKey, drawStatusTag, drawTag, getTint } from './annotations';
import { drawDimensions, drawLevels, type Level } from './dimensions';
import { drawCircle, drawLine, drawRectangle } from './shapes';
import type { DrawingContext, Layer, ShapeTree } from './types';

const REGION_LAYERS: Record<RegionKind, Layer> = {
  panel: 'panel',
  pane: 'glazing',
  mirror: 'glazing',
  edging: 'finish',
  field: 'finish',
  opening: 'wall',
  controlPanel: 'fitting',
};
const WINDOW_TINT = '#60A5FA';
const ARROW_HEIGHT_MM = 1000;
const DOOR_KEY_HEIGHT_MM = 400;
const RAIL_KEY_INSET_MM = 90;
const MAX_UNCROWDED_PANEL_COUNT = 4;
const CONTROL_KEY_OFFSET_PX = 12;

/** Only the joints of a wall without a new finish are placeholders; its openings and fittings are real. */
function isPlaceholder({ kind, status }: Region): boolean {
  return kind === 'panel' && status !== 'selected';
}

function drawRegion(context: DrawingContext, { kind, part, outline }: Region): ShapeTree {
  const isTinted = kind === 'panel' || kind === 'edging';
  return drawRectangle(REGION_LAYERS[kind], outline, isTinted ? getTint(context, part) : undefined);
}

/** The drafting symbol for a hinged leaf is two dashed lines that meet at the hinge side. */
function drawLeafMovement(
  context: DrawingContext,
  { hingeEdge }: EntranceLayout,
  { outline, travelMm }: DoorLeaf,
): ShapeTree {
  const center = getCenter(outline);
  if (hingeEdge) {
    const latchX = outline[hingeEdge === 'left' ? 'right' : 'left'];
    const hinge = { x: outline[hingeEdge], y: center.y };
    return drawLine('travel', [{ x: latchX, y: outline.top }, hinge, { x: latchX, y: outline.bottom }]);
  }
  const lengthMm = (Math.sign(travelMm) * getWidth(outline)) / 2;
  return drawHorizontalArrow(context, { x: center.x - lengthMm / 2, y: ARROW_HEIGHT_MM }, lengthMm);
}

function drawDoor(context: DrawingContext, entrance: EntranceLayout): ShapeTree {
  const { status, opening, leaves } = entrance;
  if (status !== 'selected') {
    return drawStatusTag(context, 'door', status, opening);
  }
  return [
    leaves.map((leaf) => [
      drawRectangle('door', leaf.outline, getTint(context, 'door')),
      leaf.window && drawRectangle('door', leaf.window, WINDOW_TINT),
      drawLeafMovement(context, entrance, leaf),
    ]),
    drawKey(context, 'door', { x: getCenter(opening).x, y: DOOR_KEY_HEIGHT_MM }),
  ];
}

function drawFittings(
  context: DrawingContext,
  { inlays, controlPanel, bumperRails, handrails }: WallLayout,
): ShapeTree {
  const rails = [
    ...bumperRails.map((outline) => ({ part: 'bumperRail', outline }) as const),
    ...handrails.map(({ outline }) => ({ part: 'handrail', outline }) as const),
  ];
  return [
    inlays.map((inlay) => drawRectangle('fitting', inlay)),
    rails.map(({ part, outline }) => [
      drawRectangle('fitting', outline),
      drawKey(context, part, { x: outline.right - RAIL_KEY_INSET_MM, y: getCenter(outline).y }),
    ]),
    controlPanel && [
      !controlPanel.isFlush && drawRectangle('fitting', controlPanel.outline),
      drawRectangle('fitting', controlPanel.display),
      // Without floor labels, the number of buttons is a placeholder.
      context.schedule.layout.cabin.floorLabels &&
        controlPanel.buttons.map((button) => drawCircle('fitting', button)),
      drawKey(context, 'controlPanel', {
        x: getCenter(controlPanel.outline).x,
        y: controlPanel.display.bottom - CONTROL_KEY_OFFSET_PX * context.mmPerPx,
      }),
    ],
  ];
}

function drawMarks(context: DrawingContext, wallName: WallName): ShapeTree {
  return context.panels
    .filter(({ wall }) => wall === wallName)
    .map(({ mark, key, outlines }) =>
      outlines.map((outline, index) =>
        drawTag(context, { layer: 'mark', text: mark, key: index === 0 ? key : undefined }, outline),
      ),
    );
}

/** Marks the skirting, or the bottom rail of a glazing frame. */
function drawEdgingKey(context: DrawingContext, regions: Region[]): ShapeTree {
  const edgings = regions.filter(({ kind, outline }) => kind === 'edging' && outline.bottom === 0);
  const edging = maxBy(edgings, ({ outline }) => getWidth(outline));
  return edging && drawKey(context, edging.part, getCenter(edging.outline));
}

/** States the extent of each handrail, and the distance from the left corner to a plate. */
function drawFittingDimensions(context: DrawingContext, wall: WallLayout): ShapeTree {
  const plate = getPlateOutline(wall);
  return [
    wall.handrails.map(({ outline }) =>
      drawDimensions(context, outline, 'top', [{ stopsMm: [outline.left, outline.right] }]),
    ),
    plate &&
      drawDimensions(context, { ...plate, bottom: plate.top }, 'bottom', [{ stopsMm: [0, plate.left] }]),
  ];
}

function listLevels({ schedule }: DrawingContext, wall: WallLayout): Level[] {
  const { outline, entrance, skirting, mirror, handrails, bumperRails } = wall;
  const plate = getPlateOutline(wall);
  const plateKey = getScheduleRow(schedule, 'controlPanel').key;
  return compact([
    { heightMm: outline.top, label: 'Ceiling' },
    entrance && { heightMm: entrance.opening.top, label: 'Door head' },
    skirting && { heightMm: skirting.top, label: 'Skirting' },
    mirror && mirror.bottom !== skirting?.top && { heightMm: mirror.bottom, label: 'Mirror' },
    handrails.length > 0 && { heightMm: HANDRAIL_HEIGHT_MM, label: 'Handrail' },
    plate && { heightMm: plate.top, label: `Top of ${plateKey}` },
    plate && { heightMm: plate.bottom, label: `Base of ${plateKey}` },
    ...bumperRails.map((rail) => ({ heightMm: getCenter(rail).y, label: 'Bumper' })),
  ]);
}

function drawWallDimensions(context: DrawingContext, wall: WallLayout, regions: Region[]): ShapeTree {
  const { outline } = wall;
  const outlines = [outline, ...regions.map((region) => region.outline)];
  const columns = { stopsMm: outlines.flatMap(({ left, right }) => [left, right]) };
  const rows = { stopsMm: outlines.flatMap(({ bottom, top }) => [bottom, top]) };
  const overall = { stopsMm: [outline.left, outline.right] };
  const hasJoints = columns.stopsMm.some((stop) => !overall.stopsMm.includes(stop));
  return [
    drawDimensions(context, outline, 'bottom', hasJoints ? [columns, overall] : [overall]),
    drawDimensions(context, outline, 'left', [rows]),
    drawLevels(context, outline, listLevels(context, wall)),
  ];
}

/** Draws a wall as seen from inside the cabin. */
export function drawElevation(context: DrawingContext, wallName: WallName): ShapeTree {
  const { layout } = context.schedule;
  const wall = layout.walls[wallName];
  const [placeholders, regions] = partition(listWallRegions(layout, wallName), isPlaceholder);
  const blankRegion = maxBy(placeholders, ({ outline }) => getWidth(outline));
  return [
    regions.map((region) => drawRegion(context, region)),
    wall.entrance && drawDoor(context, wall.entrance),
    drawRectangle('wall', wall.outline),
    drawFittings(context, wall),
    // Among the marks of several rows of panels, these dimensions would be unreadable.
    wall.panels.length <= MAX_UNCROWDED_PANEL_COUNT && drawFittingDimensions(context, wall),
    drawMarks(context, wallName),
    drawEdgingKey(context, regions),
    blankRegion && drawStatusTag(context, blankRegion.part, blankRegion.status, blankRegion.outline),
    drawWallDimensions(context, wall, regions),
  ];
}
