import type { WallSide } from '@/types/design';

import { computeControlPanel, computeControlPanelPosition } from './controlPanel';
import { computeEntrance } from './entrances';
import { computeHandrails } from './handrails';
import { computeMirror } from './mirror';
import { getSelectionStatus } from './selection';
import { createCenteredRectangle, getCenter, getWidth, subtractRectangle, type Rectangle } from './shapes';
import type { BuildableCabin, WallLayout, WallName } from './types';
import { computeExistingCladding, computeGlazing, computePaneling, type CladdingInput } from './wallCladding';
import { computeWallOutline } from './wallGeometry';
import { getWallPattern } from './wallPatterns';

/** Typical figures; no standard sets them. */
export const BUMPER_RAIL = { heightMm: 120, depthMm: 25, centerHeightsMm: [320, 620], cornerClearanceMm: 60 };

function listBumperRails(wall: Rectangle, railCount: number): Rectangle[] {
  const { heightMm, centerHeightsMm, cornerClearanceMm } = BUMPER_RAIL;
  return centerHeightsMm
    .slice(0, railCount)
    .map((y) =>
      createCenteredRectangle({ x: getCenter(wall).x, y }, getWidth(wall) - 2 * cornerClearanceMm, heightMm),
    );
}

function computeCladding(cabin: BuildableCabin, side: WallSide, wall: CladdingInput): Partial<WallLayout> {
  if (cabin.wallKinds[side] === 'glazed') {
    return computeGlazing(wall);
  }
  return getSelectionStatus(cabin.walls[side]) === 'existing'
    ? computeExistingCladding(wall)
    : computePaneling(wall, getWallPattern(cabin, side));
}

function computeClosedWall(cabin: BuildableCabin, side: WallSide, outline: Rectangle): Partial<WallLayout> {
  const mirror = side === cabin.mirrorWall ? computeMirror(cabin) : null;
  const position = side === cabin.controlPanelWall ? computeControlPanelPosition(cabin) : null;
  const controlPanel = position && computeControlPanel(cabin, position);
  const flushControlPanel = controlPanel?.isFlush ? controlPanel.outline : null;
  return {
    ...computeCladding(cabin, side, { outline, mirror, bay: position?.bay ?? null, flushControlPanel }),
    status: getSelectionStatus(cabin.walls[side]),
    mirror,
    controlPanel,
    handrails: computeHandrails(cabin, side, mirror),
    bumperRails: listBumperRails(outline, cabin.bumperRailCount),
  };
}

function computeEntranceWall(cabin: BuildableCabin, wall: WallName, outline: Rectangle): Partial<WallLayout> {
  const entrance = computeEntrance(cabin, wall);
  return { status: cabin.trimStatus, entrance, trimPanels: subtractRectangle(outline, entrance.opening) };
}

export function computeWallLayout(cabin: BuildableCabin, wall: WallName): WallLayout {
  const outline = computeWallOutline(wall, cabin.size);
  return {
    kind: cabin.wallKinds[wall],
    status: 'unselected',
    outline,
    panels: [],
    panelProfile: 'flat',
    panes: [],
    trimPanels: [],
    frame: [],
    skirting: null,
    entrance: null,
    mirror: null,
    controlPanel: null,
    inlays: [],
    handrails: [],
    bumperRails: [],
    ...(wall === 'front' || wall === cabin.secondEntranceWall
      ? computeEntranceWall(cabin, wall, outline)
      : computeClosedWall(cabin, wall, outline)),
  };
}
