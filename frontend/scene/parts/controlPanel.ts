import range from 'lodash/range';
import type { Matrix4 } from 'three';

import {
  createCenteredRectangle,
  getCenter,
  insetRectangle,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';
import type { WallSide } from '@/domain/cabinLayout/types';

import { defineShape, type Part } from './part';
import { translatePlacement } from './placements';
import { addButton, addFloorIndicator, LAYER_SPACING_MM, SIGN_BLACK, type Faceplate } from './signage';
import type { Glyph } from '../geometry/glyphs';
import type { PartBuilder } from '../geometry/partBuilder';
import { createSlabProfile } from '../geometry/profiles';
import { addPanel, addPlane } from '../geometry/shapes';

// The backing stands in front of the deepest panel profile.
const BACKING = { depthMm: 10, marginMm: 4 };
const PLATE = { depthMm: 15, bevelMm: 3, bowRadians: 0.03 };
const DISPLAY = { marginMm: 26, heightMm: 220, digitHeightMm: 76 };
const GRILLE = { bottomMm: 1285, slotCount: 5, pitchMm: 14, slotWidthMm: 84, slotHeightMm: 5 };
// Every button lies between 900 and 1200 mm above the floor.
const BUTTON_GRID = { bottomMm: 924, rowPitchMm: 63, columnOffsetMm: 40 };
const BUTTON_ROWS: [Glyph, Glyph][] = [
  ['open', 'close'],
  ['alarm', 'ground'],
  ['one', 'two'],
  ['three', 'four'],
  ['five', 'six'],
];
const LIT_BUTTON: Glyph = 'five';

/** `outline` is centred on x = 0. */
function buildControlPanel(builder: PartBuilder, outline: Rectangle): void {
  const blackWriter = builder.getWriter('signage', { tint: SIGN_BLACK });
  const backingProfile = createSlabProfile(BACKING.depthMm, BACKING.depthMm);
  addPanel(blackWriter, insetRectangle(outline, -BACKING.marginMm), backingProfile);
  const plateProfile = createSlabProfile(PLATE.depthMm, PLATE.depthMm - BACKING.depthMm, PLATE.bevelMm);
  addPanel(builder.getWriter('trimSheet'), outline, plateProfile, PLATE.bowRadians);

  const plate: Faceplate = { builder, unlitSlot: 'signage', trimSlot: 'trim', depthMm: PLATE.depthMm };
  const content = insetRectangle(outline, DISPLAY.marginMm);
  addFloorIndicator(plate, { ...content, bottom: content.top - DISPLAY.heightMm }, DISPLAY.digitHeightMm);
  for (const index of range(GRILLE.slotCount)) {
    const center = { x: 0, y: GRILLE.bottomMm + index * GRILLE.pitchMm };
    const slot = createCenteredRectangle(center, GRILLE.slotWidthMm, GRILLE.slotHeightMm);
    addPlane(blackWriter, slot, PLATE.depthMm + LAYER_SPACING_MM);
  }
  BUTTON_ROWS.forEach(([leftGlyph, rightGlyph], rowIndex) => {
    const y = BUTTON_GRID.bottomMm + rowIndex * BUTTON_GRID.rowPitchMm;
    addButton(plate, leftGlyph, { x: -BUTTON_GRID.columnOffsetMm, y }, leftGlyph === LIT_BUTTON);
    addButton(plate, rightGlyph, { x: BUTTON_GRID.columnOffsetMm, y }, rightGlyph === LIT_BUTTON);
  });
}

export function createControlPanelPart(side: WallSide, outline: Rectangle, wallPlacement: Matrix4): Part {
  const { x } = getCenter(outline);
  return {
    name: 'controlPanel',
    group: side,
    placement: translatePlacement(wallPlacement, x, 0),
    shape: defineShape(buildControlPanel, { ...outline, left: outline.left - x, right: outline.right - x }),
  };
}
