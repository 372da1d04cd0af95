import type { CabinSize } from '@/types/design';

import { computePlanOutline } from './floor';
import { getSelectionStatus } from './selection';
import {
  createCenteredRectangle,
  divideRectangle,
  getCenter,
  getHeight,
  getShortSide,
  getWidth,
  insetRectangle,
  subtractRectangle,
  type Circle,
  type Rectangle,
} from './shapes';
import type { BuildableCabin, CeilingLayout, CeilingStyle } from './types';

const SHADOW_GAP_MM = 16;
const COVE_GAP_MM = 75;
const EDGE_LIGHT_GAP_MM = 30;
const DOWNLIGHT_RADIUS_MM = 42;
const DOWNLIGHT_WALL_DISTANCE_MM = 235;
const PIN_SPOT_RADIUS_MM = 22;
const DIFFUSER_MARGIN_MM = 34;
const SCREEN_MARGIN_MM = 90;
const PRINT_MARGIN_MM = 100;
const LIGHT_PANEL_MARGIN_FRACTION = 0.24;
const STRIP = { count: 3, widthMm: 36, endMarginMm: 120 };
const RING = { radiusFraction: 0.34, widthMm: 55 };

function divideIntoSix(area: Rectangle): Rectangle[] {
  return getWidth(area) > getHeight(area) ? divideRectangle(area, 3, 2) : divideRectangle(area, 2, 3);
}

function createCenteredLights(cells: Rectangle[], radius: number): Circle[] {
  return cells.map((cell) => ({ ...getCenter(cell), radius }));
}

/** Lights near the side walls, where their beams form scallops. */
function computeWallWashers(outline: Rectangle): Circle[] {
  const columns = [DOWNLIGHT_WALL_DISTANCE_MM, outline.right - DOWNLIGHT_WALL_DISTANCE_MM];
  const rows = divideRectangle(outline, 1, 2).map((half) => getCenter(half).y);
  return columns.flatMap((x) => rows.map((y) => ({ x, y, radius: DOWNLIGHT_RADIUS_MM })));
}

function computeStrips(outline: Rectangle): Rectangle[] {
  const lengthMm = getHeight(outline) - 2 * STRIP.endMarginMm;
  return divideRectangle(insetRectangle(outline, STRIP.endMarginMm / 2), STRIP.count, 1).map((column) =>
    createCenteredRectangle(getCenter(column), STRIP.widthMm, lengthMm),
  );
}

function computeCove(outline: Rectangle, gapMm: number): Partial<CeilingLayout> {
  const body = insetRectangle(outline, gapMm);
  return { body, panels: [body], hasCoveLight: true };
}

/** The option or print is only the light panel; the rest of the ceiling is trim. */
function computeSurroundedPanel(outline: Rectangle, marginMm: number): Partial<CeilingLayout> {
  const field = insetRectangle(outline, marginMm);
  return { field, surround: subtractRectangle(outline, field), lightPanels: [field] };
}

/** Each style's differences from a one-piece ceiling without lights. */
const CEILING_PATTERNS: Record<
  CeilingStyle,
  (outline: Rectangle, body: Rectangle) => Partial<CeilingLayout>
> = {
  fourDownlights: (outline) => ({ downlights: computeWallWashers(outline) }),
  sixDownlights: (_outline, body) => {
    const panels = divideIntoSix(body);
    return { panels, downlights: createCenteredLights(panels, DOWNLIGHT_RADIUS_MM) };
  },
  pinSpots: (outline) => ({ downlights: createCenteredLights(divideIntoSix(outline), PIN_SPOT_RADIUS_MM) }),
  fullLightPanel: (outline) => computeSurroundedPanel(outline, DIFFUSER_MARGIN_MM),
  framedLightPanel: (outline) => ({
    lightPanels: [insetRectangle(outline, Math.round(getShortSide(outline) * LIGHT_PANEL_MARGIN_FRACTION))],
  }),
  cove: (outline) => computeCove(outline, COVE_GAP_MM),
  linearStrips: (outline) => ({ lightPanels: computeStrips(outline) }),
  haloRing: (outline) => {
    const radius = Math.round(getShortSide(outline) * RING.radiusFraction);
    return { lightRing: { ...getCenter(outline), radius, innerRadius: radius - RING.widthMm } };
  },
  backlitScreen: (outline) => computeSurroundedPanel(outline, SCREEN_MARGIN_MM),
  starlight: (outline) => computeCove(outline, EDGE_LIGHT_GAP_MM),
  backlitPrint: (outline) => computeSurroundedPanel(outline, PRINT_MARGIN_MM),
};

function isCeilingStyle(layout: string): layout is CeilingStyle {
  return layout in CEILING_PATTERNS;
}

function getCeilingStyle({ print, ceiling }: BuildableCabin): CeilingStyle {
  if (print) {
    return 'backlitPrint';
  }
  // A plain ceiling shows no lamps, so its light must be even.
  const isSelected = ceiling && getSelectionStatus(ceiling) === 'selected';
  return isSelected && isCeilingStyle(ceiling.layout) ? ceiling.layout : 'fullLightPanel';
}

/** The visible size of a ceiling print; equals the light panel of a `backlitPrint` ceiling. */
export function computePrintPanel(size: CabinSize): { widthMm: number; depthMm: number } {
  const panel = insetRectangle(computePlanOutline(size), PRINT_MARGIN_MM);
  return { widthMm: getWidth(panel), depthMm: getHeight(panel) };
}

export function computeCeilingLayout(cabin: BuildableCabin): CeilingLayout {
  const status = cabin.print ? 'selected' : getSelectionStatus(cabin.ceiling);
  const style = getCeilingStyle(cabin);
  const outline = computePlanOutline(cabin.size);
  const body = insetRectangle(outline, SHADOW_GAP_MM);
  return {
    status,
    style,
    outline,
    field: outline,
    surround: [],
    body,
    hasCoveLight: false,
    panels: [body],
    downlights: [],
    lightPanels: [],
    lightRing: null,
    ...(status === 'selected' && CEILING_PATTERNS[style](outline, body)),
  };
}
