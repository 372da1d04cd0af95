import type { Layout } from '@/types/api';
import type { WallSide } from '@/types/design';

import { getSelectionStatus } from './selection';
import { divideEvenly, getWidth, type Span } from './shapes';
import type { BuildableCabin, PanelProfile } from './types';
import { DADO_HEIGHT_MM, MIN_PANEL_WIDTH_MM, SKIRTING_HEIGHT_MM } from './wallGeometry';

export interface WallPattern {
  /** Ascending, across `span`: the whole wall, or the part on one side of the control panel. */
  computeColumnEdges: (span: Span, wallWidthMm: number) => number[];
  /** Ascending, from SKIRTING_HEIGHT_MM to `heightMm`. */
  computeRowEdges: (heightMm: number) => number[];
  /** The joints that trim covers; all others are open reveals. */
  inlayDirection: 'none' | 'vertical' | 'horizontal';
  panelProfile: PanelProfile;
}

const MODULE_SIZE_MM = 450;
const FEATURE_FLANK_FRACTION = 0.18;

function divideIntoModules(startMm: number, endMm: number): number[] {
  return divideEvenly(startMm, endMm, Math.max(Math.round((endMm - startMm) / MODULE_SIZE_MM), 1));
}

function computeModuleColumnEdges({ left, right }: Span): number[] {
  return divideIntoModules(left, right);
}

/** Gives `span` its share of the wall's `columnCount` columns. */
function divideIntoColumns(span: Span, wallWidthMm: number, columnCount: number): number[] {
  return divideEvenly(
    span.left,
    span.right,
    Math.max(Math.round((columnCount * getWidth(span)) / wallWidthMm), 1),
  );
}

function computeModuleRowEdges(heightMm: number): number[] {
  return [
    ...divideIntoModules(SKIRTING_HEIGHT_MM, DADO_HEIGHT_MM),
    ...divideIntoModules(DADO_HEIGHT_MM, heightMm).slice(1),
  ];
}

function computeFeatureColumnEdges({ left, right }: Span, wallWidthMm: number): number[] {
  const flankWidthMm = Math.round(wallWidthMm * FEATURE_FLANK_FRACTION);
  const joints = [flankWidthMm, wallWidthMm - flankWidthMm];
  return [left, ...joints.filter((x) => Math.min(x - left, right - x) >= MIN_PANEL_WIDTH_MM), right];
}

const PLAIN_PATTERN: WallPattern = {
  computeColumnEdges: ({ left, right }) => [left, right],
  computeRowEdges: (heightMm) => [SKIRTING_HEIGHT_MM, heightMm],
  inlayDirection: 'none',
  panelProfile: 'flat',
};

/** Each layout's differences from PLAIN_PATTERN. */
const WALL_PATTERNS: Partial<Record<Layout, Partial<WallPattern>>> = {
  threePanels: { computeColumnEdges: (span, wallWidthMm) => divideIntoColumns(span, wallWidthMm, 3) },
  twoPanels: { computeColumnEdges: (span, wallWidthMm) => divideIntoColumns(span, wallWidthMm, 2) },
  centerFeature: { computeColumnEdges: computeFeatureColumnEdges, inlayDirection: 'vertical' },
  horizontalBands: {
    computeRowEdges: computeModuleRowEdges,
    inlayDirection: 'horizontal',
  },
  fluted: { panelProfile: 'fluted' },
  wainscot: {
    computeColumnEdges: computeModuleColumnEdges,
    computeRowEdges: (heightMm) => [SKIRTING_HEIGHT_MM, DADO_HEIGHT_MM, heightMm],
    inlayDirection: 'horizontal',
    panelProfile: 'raised',
  },
  grid: { computeColumnEdges: computeModuleColumnEdges, computeRowEdges: computeModuleRowEdges },
};

export function getWallPattern({ walls, wallLayout }: BuildableCabin, side: WallSide): WallPattern {
  const option = walls[side];
  const layout = wallLayout ?? option?.layout;
  if (!layout || getSelectionStatus(option) !== 'selected') {
    return PLAIN_PATTERN;
  }
  const pattern = { ...PLAIN_PATTERN, ...WALL_PATTERNS[layout] };
  const isUpholstered = option?.material === 'leather' && pattern.panelProfile === 'flat';
  return isUpholstered ? { ...pattern, panelProfile: 'padded' } : pattern;
}
