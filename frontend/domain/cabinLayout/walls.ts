import uniq from 'lodash/uniq';

import type { CabinDesign } from '@/types/design';

import { computeControlPanel, computeHandrail, computeMirror, SKIRTING_HEIGHT_MM } from './fittings';
import { createGrid, createRectangle, subtractRectangle, type Rectangle } from './shapes';
import type { WallLayout, WallSide } from './types';
import { getWallPattern } from './wallPatterns';

const INLAY_HALF_WIDTH_MM = 7;
const JOINT_SNAP_FRACTION = 0.15;

/** Moves joints that are near a side of `mirror` onto it, so that the mirror leaves no narrow offcut. */
function snapToMirror(columnEdges: number[], mirror: Rectangle | null, wallWidthMm: number): number[] {
  if (!mirror) {
    return columnEdges;
  }
  const snapDistanceMm = wallWidthMm * JOINT_SNAP_FRACTION;
  const mirrorEdges = [mirror.left, mirror.right];
  return uniq(
    columnEdges.map((edge) => mirrorEdges.find((target) => Math.abs(target - edge) < snapDistanceMm) ?? edge),
  );
}

export function computeWallLayout(design: CabinDesign, side: WallSide): WallLayout {
  const widthMm = side === 'rear' ? design.size.cabinWidthMm : design.size.cabinDepthMm;
  const heightMm = design.size.cabinHeightMm;
  const pattern = getWallPattern(design.walls[side]);
  const mirror = computeMirror(design, side);
  const columnEdges = snapToMirror(pattern.computeColumnEdges(widthMm), mirror, widthMm);
  const rowEdges = pattern.computeRowEdges(heightMm);
  const inlaysByDirection = {
    none: [],
    vertical: columnEdges
      .slice(1, -1)
      .map((x) =>
        createRectangle(x - INLAY_HALF_WIDTH_MM, SKIRTING_HEIGHT_MM, x + INLAY_HALF_WIDTH_MM, heightMm),
      ),
    horizontal: rowEdges
      .slice(1, -1)
      .map((y) => createRectangle(0, y - INLAY_HALF_WIDTH_MM, widthMm, y + INLAY_HALF_WIDTH_MM)),
  };

  return {
    outline: createRectangle(0, 0, widthMm, heightMm),
    skirting: createRectangle(0, 0, widthMm, SKIRTING_HEIGHT_MM),
    panels: createGrid(columnEdges, rowEdges).flatMap((panel) => subtractRectangle(panel, mirror)),
    panelProfile: pattern.panelProfile,
    inlays: inlaysByDirection[pattern.inlayDirection].flatMap((inlay) => subtractRectangle(inlay, mirror)),
    mirror,
    handrail: computeHandrail(design, side, widthMm),
    controlPanel: computeControlPanel(design, side),
  };
}
