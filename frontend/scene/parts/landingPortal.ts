import {
  createCenteredRectangle,
  createRectangle,
  getCenter,
  insetRectangle,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';

import { JAMB_DEPTH_MM } from './entrance';
import { addButton, addFloorIndicator, LAYER_SPACING_MM, SIGN_BLACK, type Faceplate } from './signage';
import { SYMBOL_STROKES } from '../geometry/glyphs';
import { computeTextureSeed, type PartBuilder } from '../geometry/partBuilder';
import { createSlabProfile } from '../geometry/profiles';
import { addPanel, addPlane } from '../geometry/shapes';

const FRAME = { jambWidthMm: 95, headerHeightMm: 210, depthMm: 22, bevelMm: 4, bowRadians: 0.02 };
const INDICATOR = { widthMm: 320, heightMm: 112, digitHeightMm: 64 };
const CALL_PLATE = { frameDistanceMm: 190, centerHeightMm: 1100, widthMm: 92, heightMm: 270, depthMm: 9 };
const CALL_PLATE_EDGE_MM = 3;
const CALL_BUTTON = { offsetMm: 40, radiusMm: 23 };

export function computePortalOutline({ left, right, top }: Rectangle): Rectangle {
  return createRectangle(left - FRAME.jambWidthMm, 0, right + FRAME.jambWidthMm, top + FRAME.headerHeightMm);
}

function createFaceplate(builder: PartBuilder, depthMm: number): Faceplate {
  return { builder, unlitSlot: 'landingUnlit', trimSlot: 'landingSteel', depthMm };
}

function addCallPlate(builder: PartBuilder, portal: Rectangle): void {
  const { frameDistanceMm, centerHeightMm: y, widthMm, heightMm, depthMm } = CALL_PLATE;
  const x = portal.right + frameDistanceMm;
  const outline = createCenteredRectangle({ x, y }, widthMm, heightMm);
  const shadowGap = insetRectangle(outline, -CALL_PLATE_EDGE_MM);
  addPlane(builder.getWriter('landingUnlit', { tint: SIGN_BLACK }), shadowGap, LAYER_SPACING_MM);
  addPanel(
    builder.getWriter('landingDoorFinish'),
    outline,
    createSlabProfile(depthMm, depthMm, CALL_PLATE_EDGE_MM),
  );

  const plate = createFaceplate(builder, depthMm);
  const { offsetMm, radiusMm: radius } = CALL_BUTTON;
  addButton(plate, SYMBOL_STROKES.up, { x, y: y + offsetMm, radius }, true);
  addButton(plate, SYMBOL_STROKES.down, { x, y: y - offsetMm, radius }, false);
}

/** The door frame, floor indicator and call buttons around `opening` on the landing wall. */
export function buildLandingPortal(
  builder: PartBuilder,
  { opening, floorLabel }: { opening: Rectangle; floorLabel: string },
): void {
  const portal = computePortalOutline(opening);
  const header = { ...portal, bottom: opening.top };
  const leftJamb = { ...opening, left: portal.left, right: opening.left };
  const rightJamb = { ...opening, left: opening.right, right: portal.right };
  const profile = createSlabProfile(FRAME.depthMm, FRAME.depthMm + JAMB_DEPTH_MM, FRAME.bevelMm);
  [leftJamb, header, rightJamb].forEach((member, index) => {
    const writer = builder.getWriter('landingDoorFinish', { textureSeed: computeTextureSeed(index) });
    addPanel(writer, member, profile, FRAME.bowRadians);
  });

  const indicator = createCenteredRectangle(getCenter(header), INDICATOR.widthMm, INDICATOR.heightMm);
  addFloorIndicator(createFaceplate(builder, FRAME.depthMm), indicator, floorLabel, INDICATOR.digitHeightMm);
  addCallPlate(builder, portal);
}
