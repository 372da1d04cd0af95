import type { CabinDesign } from '@/types/design';

import { createRectangle, type Circle, type Rectangle } from './shapes';
import type { WallSide } from './types';

export const SKIRTING_HEIGHT_MM = 90;
/** Lower edge of a half mirror. Horizontal joints align with it, so that the mirror leaves no narrow offcut. */
export const DADO_HEIGHT_MM = 980;
export const HANDRAIL_HEIGHT_MM = 900;
/** From the wall to the handrail's centre line. */
export const HANDRAIL_OFFSET_MM = 62;
export const HANDRAIL_SECTIONS = {
  round: { heightMm: 38, depthMm: 38 },
  flat: { heightMm: 70, depthMm: 14 },
};

const HANDRAIL_CORNER_CLEARANCE_MM = 110;
const HANDRAIL_PANEL_CLEARANCE_MM = 70;
const MIN_HANDRAIL_LENGTH_MM = 300;
const HANDRAIL_BRACKET = { endDistanceMm: 44, radiusMm: 23 };
const MIRROR_MARGIN_FRACTION = 0.23;
// Keeps every button at least 400 mm from the front wall.
const CONTROL_PANEL = { frontDistanceMm: 352, widthMm: 230, bottomMm: 800, topMm: 1680 };

export function computeMirror({ size, mirrorStyle }: CabinDesign, side: WallSide): Rectangle | null {
  if (side !== 'rear' || mirrorStyle === 'none') {
    return null;
  }
  const marginMm = Math.round(size.cabinWidthMm * MIRROR_MARGIN_FRACTION);
  const bottomMm = mirrorStyle === 'full' ? SKIRTING_HEIGHT_MM : DADO_HEIGHT_MM;
  return createRectangle(marginMm, bottomMm, size.cabinWidthMm - marginMm, size.cabinHeightMm);
}

export function computeControlPanel(design: CabinDesign, side: WallSide): Rectangle | null {
  if (side !== design.controlPanelSide) {
    return null;
  }
  const { frontDistanceMm, widthMm, bottomMm, topMm } = CONTROL_PANEL;
  const leftMm = side === 'left' ? frontDistanceMm : design.size.cabinDepthMm - frontDistanceMm - widthMm;
  return createRectangle(leftMm, bottomMm, leftMm + widthMm, topMm);
}

/** The wall plates. The rear handrail spans a full mirror, and its brackets stay on the panels beside it. */
export function listHandrailBrackets({ left, right }: Rectangle): Circle[] {
  const { endDistanceMm, radiusMm } = HANDRAIL_BRACKET;
  return [left + endDistanceMm, right - endDistanceMm].map((x) => ({
    x,
    y: HANDRAIL_HEIGHT_MM,
    radius: radiusMm,
  }));
}

/** On the control panel's wall the handrail runs from the panel to the rear, or is omitted if too short. */
export function computeHandrail(design: CabinDesign, side: WallSide, wallWidthMm: number): Rectangle | null {
  if (design.handrailStyle === 'none') {
    return null;
  }
  const controlPanel = computeControlPanel(design, side);
  const leftMm =
    controlPanel && side === 'left'
      ? controlPanel.right + HANDRAIL_PANEL_CLEARANCE_MM
      : HANDRAIL_CORNER_CLEARANCE_MM;
  const rightMm =
    controlPanel && side === 'right'
      ? controlPanel.left - HANDRAIL_PANEL_CLEARANCE_MM
      : wallWidthMm - HANDRAIL_CORNER_CLEARANCE_MM;
  if (rightMm - leftMm < MIN_HANDRAIL_LENGTH_MM) {
    return null;
  }

  const { heightMm } = HANDRAIL_SECTIONS[design.handrailStyle];
  const bottomMm = HANDRAIL_HEIGHT_MM - heightMm / 2;
  return createRectangle(leftMm, bottomMm, rightMm, bottomMm + heightMm);
}
