import type { CatalogOption, Layout } from '@/types/api';

import { DADO_HEIGHT_MM, SKIRTING_HEIGHT_MM } from './fittings';
import { divideEvenly } from './shapes';
import type { PanelProfile } from './types';

interface WallPattern {
  /** Ascending, from 0 to `widthMm`. */
  computeColumnEdges: (widthMm: number) => number[];
  /** Ascending, from SKIRTING_HEIGHT_MM to `heightMm`. */
  computeRowEdges: (heightMm: number) => number[];
  /** The joints that trim covers; all others are open reveals. */
  inlayDirection: 'none' | 'vertical' | 'horizontal';
  panelProfile: PanelProfile;
}

const MODULE_SIZE_MM = 450;
const FEATURE_FLANK_FRACTION = 0.18;

function divideIntoModules(startMm: number, endMm: number): number[] {
  return divideEvenly(startMm, endMm, Math.round((endMm - startMm) / MODULE_SIZE_MM));
}

function computeModuleColumnEdges(widthMm: number): number[] {
  return divideIntoModules(0, widthMm);
}

function computeModuleRowEdges(heightMm: number): number[] {
  return [
    ...divideIntoModules(SKIRTING_HEIGHT_MM, DADO_HEIGHT_MM),
    ...divideIntoModules(DADO_HEIGHT_MM, heightMm).slice(1),
  ];
}

function computeFeatureColumnEdges(widthMm: number): number[] {
  const flankWidthMm = Math.round(widthMm * FEATURE_FLANK_FRACTION);
  return [0, flankWidthMm, widthMm - flankWidthMm, widthMm];
}

const DEFAULT_PATTERN: WallPattern = {
  computeColumnEdges: (widthMm) => divideEvenly(0, widthMm, 3),
  computeRowEdges: (heightMm) => [SKIRTING_HEIGHT_MM, heightMm],
  inlayDirection: 'none',
  panelProfile: 'flat',
};

/** Each layout's differences from DEFAULT_PATTERN. */
const WALL_PATTERNS: Partial<Record<Layout, Partial<WallPattern>>> = {
  threePanels: {},
  twoPanels: { computeColumnEdges: (widthMm) => divideEvenly(0, widthMm, 2) },
  centerFeature: { computeColumnEdges: computeFeatureColumnEdges, inlayDirection: 'vertical' },
  horizontalBands: {
    computeColumnEdges: (widthMm) => [0, widthMm],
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

export function getWallPattern(option: CatalogOption | null): WallPattern {
  if (!option) {
    return DEFAULT_PATTERN;
  }
  const pattern = { ...DEFAULT_PATTERN, ...WALL_PATTERNS[option.layout] };
  const isUpholstered = option.material === 'leather' && pattern.panelProfile === 'flat';
  return isUpholstered ? { ...pattern, panelProfile: 'padded' } : pattern;
}
