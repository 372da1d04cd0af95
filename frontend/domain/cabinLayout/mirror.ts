import maxBy from 'lodash/maxBy';

import { computeControlPanelPosition } from './controlPanel';
import { createRectangle, getWidth, subtractSpan, type Rectangle } from './shapes';
import type { BuildableCabin } from './types';
import { computeWallOutline, DADO_HEIGHT_MM, MIN_PANEL_WIDTH_MM, SKIRTING_HEIGHT_MM } from './wallGeometry';

const MIRROR_WIDTH_FRACTION = 0.54;
const MIN_MIRROR_WIDTH_MM = 300;

/**
 * Centres the mirror on its wall, or on the wider side of the control panel. Returns null if the cabin has
 * no mirror or the wall has no room for one.
 */
export function computeMirror(cabin: BuildableCabin): Rectangle | null {
  const { mirrorStyle, mirrorWall, controlPanelWall, size } = cabin;
  if (mirrorStyle === 'none') {
    return null;
  }
  const wall = computeWallOutline(mirrorWall, size);
  const bay = mirrorWall === controlPanelWall ? computeControlPanelPosition(cabin).bay : null;
  const span = maxBy(subtractSpan(wall, bay), getWidth);
  if (!span || getWidth(span) < MIN_MIRROR_WIDTH_MM) {
    return null;
  }
  const flankWidthMm = Math.round((getWidth(span) - getWidth(wall) * MIRROR_WIDTH_FRACTION) / 2);
  const marginMm = mirrorStyle === 'fullWidth' || flankWidthMm < MIN_PANEL_WIDTH_MM ? 0 : flankWidthMm;
  const bottomMm = mirrorStyle === 'full' ? SKIRTING_HEIGHT_MM : DADO_HEIGHT_MM;
  return createRectangle(span.left + marginMm, bottomMm, span.right - marginMm, wall.top);
}
