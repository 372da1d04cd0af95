import type { Matrix4 } from 'three';

import {
  getCenter,
  getShortSide,
  insetRectangle,
  subtractRectangle,
  subtractRectangles,
  type Circle,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';
import type { CeilingLayout, CeilingStyle } from '@/domain/cabinLayout/types';

import { defineShape, type Part } from './part';
import { addShell, PLENUM_HEIGHT_MM, SHELL_THICKNESS_MM } from './shell';
import type { PartBuilder } from '../geometry/partBuilder';
import { createBeadProfile, createHaloProfile, createSlabProfile, type Profile } from '../geometry/profiles';
import { addDisc, addFrame, addPanel, addPlane, addRing } from '../geometry/shapes';
import type { MaterialSlot } from '../materials/slots';

const TILE_JOINT_WIDTH_MM = 8;
const TILE_PROFILE = createSlabProfile(0, 6, 2);
const EDGE_TRIM_PROFILE: Profile = [
  { insetMm: 0, depthMm: -20, tiltDegrees: 90 },
  ...createBeadProfile(14, 0, 4),
];
const PANEL_TRIM_WIDTH_MM = 14;
const LAMP_DEPTH_MM = 2;
const GLOW_DEPTH_MM = 6;
const GLOW_WIDTH_MM = 90;
const DOWNLIGHT = { bezelFraction: 0.28, bezelHeightMm: 4, glowFraction: 1.7 };
/** A narrower light panel is a flush strip without a frame. */
const MIN_FRAMED_PANEL_MM = 100;
// A diffuser darkens toward its frame.
const DIFFUSER_PROFILE: Profile = [
  { insetMm: 0, depthMm: 0, shade: 0.42 },
  { insetMm: 30, depthMm: 0, shade: 0.54 },
  { insetMm: 150, depthMm: 0 },
];
const LIGHT_RING_HEIGHT_MM = 16;

/** Styles whose option texture is the light panel. */
const TEXTURED_PANEL_SLOTS: Partial<Record<CeilingStyle, MaterialSlot>> = {
  fullLightPanel: 'diffuser',
  backlitPrint: 'print',
  backlitScreen: 'ceiling',
};

function isFramedPanel(lightPanel: Rectangle): boolean {
  return getShortSide(lightPanel) >= MIN_FRAMED_PANEL_MM;
}

function addBody(
  builder: PartBuilder,
  { outline, surround, body, panels, lightPanels }: CeilingLayout,
): void {
  const slot = surround.length > 0 ? 'trimSheet' : 'ceiling';
  const writer = builder.getWriter(slot, { textureOrigin: getCenter(outline) });
  if (panels.length > 1) {
    for (const tile of panels) {
      addPanel(writer, insetRectangle(tile, TILE_JOINT_WIDTH_MM / 2), TILE_PROFILE);
    }
  } else {
    // Strips lie on the body: without a frame to cover it, the edge of a cut-out shows pinholes.
    for (const area of subtractRectangles(panels, lightPanels.filter(isFramedPanel))) {
      addPlane(writer, area, 0);
    }
  }
  addFrame(builder.getWriter('trim'), body, EDGE_TRIM_PROFILE);
}

function addDownlight(builder: PartBuilder, light: Circle): void {
  const bezelWidthMm = light.radius * DOWNLIGHT.bezelFraction;
  const lens = { ...light, radius: light.radius - bezelWidthMm };
  addRing(builder.getWriter('trim'), light, createBeadProfile(bezelWidthMm, 0, DOWNLIGHT.bezelHeightMm));
  addDisc(builder.getWriter('downlight'), lens, LAMP_DEPTH_MM);
  addRing(
    builder.getWriter('glow'),
    lens,
    createHaloProfile(light.radius * DOWNLIGHT.glowFraction, GLOW_DEPTH_MM),
  );
}

function addLightStrip(builder: PartBuilder, outline: Rectangle): void {
  addPlane(builder.getWriter('lightStrip'), outline, LAMP_DEPTH_MM);
  addFrame(builder.getWriter('glow'), outline, createHaloProfile(GLOW_WIDTH_MM, GLOW_DEPTH_MM));
}

function addLightPanel(builder: PartBuilder, outline: Rectangle, slot: MaterialSlot): void {
  const writer = builder.getWriter(slot, { textureOrigin: getCenter(outline) });
  addPanel(writer, outline, slot === 'diffuser' ? DIFFUSER_PROFILE : []);
  const frame = insetRectangle(outline, 1 - PANEL_TRIM_WIDTH_MM);
  addFrame(builder.getWriter('trim'), frame, createBeadProfile(PANEL_TRIM_WIDTH_MM, 0, 5));
}

function addLightRing(builder: PartBuilder, ring: NonNullable<CeilingLayout['lightRing']>): void {
  const widthMm = ring.radius - ring.innerRadius;
  addRing(builder.getWriter('lightStrip'), ring, createBeadProfile(widthMm, 0, LIGHT_RING_HEIGHT_MM));
  addRing(builder.getWriter('glow'), ring, [
    ...createHaloProfile(GLOW_WIDTH_MM, GLOW_DEPTH_MM),
    { insetMm: widthMm, depthMm: GLOW_DEPTH_MM },
    { insetMm: widthMm + GLOW_WIDTH_MM, depthMm: GLOW_DEPTH_MM, shade: 0 },
  ]);
}

function addCoveLight(builder: PartBuilder, { outline, body }: CeilingLayout): void {
  // The strip continues behind the body, so that no dark gap shows from a low angle.
  const hiddenArea = insetRectangle(body, 2 * PLENUM_HEIGHT_MM);
  // It also enters the walls, because an edge that only touches them shows pinholes.
  for (const strip of subtractRectangle(insetRectangle(outline, -LAMP_DEPTH_MM), hiddenArea)) {
    addPlane(builder.getWriter('lightStrip'), strip, 3 * LAMP_DEPTH_MM - PLENUM_HEIGHT_MM);
  }
}

function buildCeiling(builder: PartBuilder, ceiling: CeilingLayout): void {
  addShell(builder, insetRectangle(ceiling.outline, -SHELL_THICKNESS_MM), -PLENUM_HEIGHT_MM);
  addBody(builder, ceiling);
  for (const light of ceiling.downlights) {
    addDownlight(builder, light);
  }
  for (const panel of ceiling.lightPanels) {
    if (isFramedPanel(panel)) {
      addLightPanel(builder, panel, TEXTURED_PANEL_SLOTS[ceiling.style] ?? 'diffuser');
    } else {
      addLightStrip(builder, panel);
    }
  }
  if (ceiling.lightRing) {
    addLightRing(builder, ceiling.lightRing);
  }
  if (ceiling.hasCoveLight) {
    addCoveLight(builder, ceiling);
  }
}

export function createCeilingPart(ceiling: CeilingLayout, placement: Matrix4): Part {
  return { name: 'ceiling', group: 'ceiling', placement, shape: defineShape(buildCeiling, ceiling) };
}
