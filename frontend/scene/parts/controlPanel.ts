import range from 'lodash/range';
import type { Matrix4 } from 'three';

import {
  createCenteredRectangle,
  getCenter,
  insetRectangle,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';
import type { ControlPanelLayout } from '@/domain/cabinLayout/types';
import type { WallSide } from '@/types/design';

import { defineShape, type Part } from './part';
import { translatePlacement } from './placements';
import { addButton, addFloorIndicator, LAYER_SPACING_MM, SIGN_BLACK, type Faceplate } from './signage';
import { JOINT_WIDTH_MM } from './wallPanels';
import { SYMBOL_STROKES } from '../geometry/glyphs';
import { listLabelStrokes } from '../geometry/lettering';
import type { PartBuilder } from '../geometry/partBuilder';
import { createSlabProfile } from '../geometry/profiles';
import { addPanel, addPlane } from '../geometry/shapes';

/** The sheet lies on a black backing. A plate's backing stands in front of the deepest panel profile. */
const MOUNTINGS = {
  plate: { backingDepthMm: 10, backingInsetMm: -4, sheetDepthMm: 15, sheetInsetMm: 0 },
  flush: { backingDepthMm: 0, backingInsetMm: 0, sheetDepthMm: 3, sheetInsetMm: JOINT_WIDTH_MM / 2 },
};
const BACKING_THICKNESS_MM = 12;
const SHEET = { bevelMm: 2, bowRadians: 0.03 };
const DIGIT_HEIGHT_MM = 92;
const GRILLE = { bottomMm: 1280, slotCount: 5, pitchMm: 14, slotWidthMm: 84, slotHeightMm: 5 };

type Controls = Pick<ControlPanelLayout, 'display' | 'buttons'> & { currentFloorLabel: string };

function buildSheet(
  builder: PartBuilder,
  { outline, mounting }: { outline: Rectangle; mounting: keyof typeof MOUNTINGS },
): void {
  const { backingDepthMm, backingInsetMm, sheetDepthMm, sheetInsetMm } = MOUNTINGS[mounting];
  addPanel(
    builder.getWriter('unlit', { tint: SIGN_BLACK }),
    insetRectangle(outline, backingInsetMm),
    createSlabProfile(backingDepthMm, BACKING_THICKNESS_MM),
  );
  addPanel(
    builder.getWriter('trimSheet'),
    insetRectangle(outline, sheetInsetMm),
    createSlabProfile(sheetDepthMm, sheetDepthMm - backingDepthMm, SHEET.bevelMm),
    SHEET.bowRadians,
  );
}

/** `display` and `buttons` are centred on x = 0. The top floor's button is lit. */
function buildControls(builder: PartBuilder, { display, buttons, currentFloorLabel }: Controls): void {
  const plate: Faceplate = { builder, unlitSlot: 'unlit', trimSlot: 'trim', depthMm: 0 };
  addFloorIndicator(plate, display, currentFloorLabel, DIGIT_HEIGHT_MM);
  for (const index of range(GRILLE.slotCount)) {
    const center = { x: 0, y: GRILLE.bottomMm + index * GRILLE.pitchMm };
    const slot = createCenteredRectangle(center, GRILLE.slotWidthMm, GRILLE.slotHeightMm);
    addPlane(builder.getWriter('unlit', { tint: SIGN_BLACK }), slot, LAYER_SPACING_MM);
  }
  for (const button of buttons) {
    const strokes =
      button.action === 'floor' ? listLabelStrokes(button.floorLabel ?? '') : SYMBOL_STROKES[button.action];
    addButton(plate, strokes, button, button === buttons.at(-1));
  }
}

/** The controls' shape is independent of their wall, position and mounting, so that moving them is cheap. */
export function listControlPanelParts(
  side: WallSide,
  { outline, isFlush, display, buttons }: ControlPanelLayout,
  currentFloorLabel: string,
  wallPlacement: Matrix4,
): Part[] {
  const mounting = isFlush ? 'flush' : 'plate';
  const group = isFlush ? side : (`${side}Fittings` as const);
  const { x } = getCenter(outline);
  const controls = {
    display: { ...display, left: display.left - x, right: display.right - x },
    buttons: buttons.map((button) => ({ ...button, x: button.x - x })),
    currentFloorLabel,
  };
  return [
    {
      name: 'controlPanel',
      group,
      placement: wallPlacement,
      shape: defineShape(buildSheet, { outline, mounting }),
    },
    {
      name: 'controls',
      group,
      placement: translatePlacement(wallPlacement, x, 0, MOUNTINGS[mounting].sheetDepthMm),
      shape: defineShape(buildControls, controls),
    },
  ];
}
