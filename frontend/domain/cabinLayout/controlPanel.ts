import clamp from 'lodash/clamp';

import { createRectangle, getWidth, listSpans, type Rectangle, type Span } from './shapes';
import type { BuildableCabin, ControlButton, ControlPanelLayout, WallLayout } from './types';
import { getWallWidthMm, SKIRTING_HEIGHT_MM } from './wallGeometry';
import { getWallPattern } from './wallPatterns';

/** Shown in the 3D view while a design has no floor labels. */
const PLACEHOLDER_FLOOR_LABELS = ['G', '1', '2', '3', '4', '5'];
const SERVICE_ACTIONS = ['open', 'alarm', 'close'] as const;

// With the row of SERVICE_ACTIONS, both grids end below the 1200 mm limit of EN 81-70.
const BUTTON_BOTTOM_MM = 900;
const STANDARD_GRID = { radiusMm: 23, pitchMm: 62, maxFloorRowCount: 4 };
const COMPACT_GRID = { radiusMm: 17, pitchMm: 44, maxFloorRowCount: 6 };
const MAX_STANDARD_GRID_FLOOR_COUNT = 12;
const BUTTON_CORNER_DISTANCE_MM = 400;

const CONTENT_MARGINS_MM = { plate: 30, fullHeight: 45 };
const MIN_CONTENT_WIDTH_MM = 170;
const DISPLAY = { bottomMm: 1410, topMm: 1650 };
const PLATE = { bottomMm: 840, topMm: 1680, jointClearanceMm: 40 };

interface ButtonGrid {
  radiusMm: number;
  pitchMm: number;
  floorColumnCount: number;
  widthMm: number;
}

interface ControlPanelPosition extends Span {
  /** The full-height strip that the wall's joints and mirror must leave free; null if none is needed. */
  bay: Span | null;
}

export function listButtonLabels({ floorLabels }: Pick<BuildableCabin, 'floorLabels'>): readonly string[] {
  return floorLabels ?? PLACEHOLDER_FLOOR_LABELS;
}

function computeButtonGrid(floorCount: number): ButtonGrid {
  const { radiusMm, pitchMm, maxFloorRowCount } =
    floorCount > MAX_STANDARD_GRID_FLOOR_COUNT ? COMPACT_GRID : STANDARD_GRID;
  const floorColumnCount = Math.ceil(floorCount / maxFloorRowCount);
  const widthMm = Math.max((floorColumnCount - 1) * pitchMm + 2 * radiusMm, MIN_CONTENT_WIDTH_MM);
  return { radiusMm, pitchMm, floorColumnCount, widthMm };
}

/** Returns the range of centres that keeps the buttons clear of both corners, or else the wall's middle. */
function computeCenterRange(cabin: BuildableCabin, grid: ButtonGrid): Span {
  const wallWidthMm = getWallWidthMm(cabin.controlPanelWall, cabin.size);
  const middleMm = Math.floor(wallWidthMm / 2);
  const cornerDistanceMm = BUTTON_CORNER_DISTANCE_MM + grid.widthMm / 2;
  // In a through-car, the middle is equally near to both doors.
  const isCentered =
    cornerDistanceMm > middleMm || cabin.secondEntranceWall === 'rear' || cabin.controlPanelWall === 'rear';
  return isCentered
    ? { left: middleMm, right: middleMm }
    : { left: cornerDistanceMm, right: wallWidthMm - cornerDistanceMm };
}

/** Lists, front first, the wall's regular panels if they can carry a plate: those without a cross joint. */
function listMountingPanels(cabin: BuildableCabin): Span[] {
  const side = cabin.controlPanelWall;
  const pattern = getWallPattern(cabin, side);
  const hasMirror = cabin.mirrorStyle !== 'none' && cabin.mirrorWall === side;
  const hasCrossJoints = pattern.computeRowEdges(cabin.size.cabinHeightMm).length > 2;
  if (
    cabin.controlPanelStyle !== 'plate' ||
    cabin.wallKinds[side] === 'glazed' ||
    hasMirror ||
    hasCrossJoints
  ) {
    return [];
  }
  const wallWidthMm = getWallWidthMm(side, cabin.size);
  const panels = listSpans(pattern.computeColumnEdges({ left: 0, right: wallWidthMm }, wallWidthMm));
  return side === 'right' ? panels.reverse() : panels;
}

/** A plate is mounted on the foremost panel that has room for it. Any other control panel gets a bay. */
export function computeControlPanelPosition(cabin: BuildableCabin): ControlPanelPosition {
  const grid = computeButtonGrid(listButtonLabels(cabin).length);
  const centers = computeCenterRange(cabin, grid);
  const halfWidthMm = grid.widthMm / 2 + CONTENT_MARGINS_MM[cabin.controlPanelStyle];
  const halfBayMm = halfWidthMm + (cabin.controlPanelStyle === 'plate' ? PLATE.jointClearanceMm : 0);

  for (const panel of listMountingPanels(cabin)) {
    const x = clamp(Math.round(panel.left + getWidth(panel) / 2), centers.left, centers.right);
    if (x - halfBayMm >= panel.left && x + halfBayMm <= panel.right) {
      return { left: x - halfWidthMm, right: x + halfWidthMm, bay: null };
    }
  }
  const x = cabin.controlPanelWall === 'right' ? centers.right : centers.left;
  return {
    left: x - halfWidthMm,
    right: x + halfWidthMm,
    bay: { left: x - halfBayMm, right: x + halfBayMm },
  };
}

/** The floors ascend from left to right and from bottom to top, above the alarm and door buttons. */
function listButtons(floorLabels: readonly string[], centerXMm: number): ControlButton[] {
  const { radiusMm: radius, pitchMm, floorColumnCount } = computeButtonGrid(floorLabels.length);
  const computeX = (index: number, columnCount: number): number =>
    centerXMm + ((index % columnCount) - (columnCount - 1) / 2) * pitchMm;
  const serviceY = BUTTON_BOTTOM_MM + radius;
  return [
    ...SERVICE_ACTIONS.map((action, index) => ({
      action,
      floorLabel: null,
      x: computeX(index, SERVICE_ACTIONS.length),
      y: serviceY,
      radius,
    })),
    ...floorLabels.map((floorLabel, index) => ({
      action: 'floor' as const,
      floorLabel,
      x: computeX(index, floorColumnCount),
      y: serviceY + (1 + Math.floor(index / floorColumnCount)) * pitchMm,
      radius,
    })),
  ];
}

export function computeControlPanel(cabin: BuildableCabin, { left, right }: Span): ControlPanelLayout {
  const isFlush = cabin.controlPanelStyle === 'fullHeight';
  const marginMm = CONTENT_MARGINS_MM[cabin.controlPanelStyle];
  return {
    outline: isFlush
      ? createRectangle(left, SKIRTING_HEIGHT_MM, right, cabin.size.cabinHeightMm)
      : createRectangle(left, PLATE.bottomMm, right, PLATE.topMm),
    isFlush,
    display: createRectangle(left + marginMm, DISPLAY.bottomMm, right - marginMm, DISPLAY.topMm),
    buttons: listButtons(listButtonLabels(cabin), (left + right) / 2),
  };
}

/** Returns the outline of a control panel that stands off its wall. */
export function getPlateOutline({ controlPanel }: WallLayout): Rectangle | null {
  return controlPanel && !controlPanel.isFlush ? controlPanel.outline : null;
}
