import { Color, type Texture } from 'three';

import { computePrintPanel } from '@/domain/cabinLayout/ceiling';
import type { BuildableCabin } from '@/domain/cabinLayout/types';
import type { Layout } from '@/types/api';

import { computePatternLevel, createCatalogFinish, createPattern, findTexture } from './catalogFinish';
import type { Finish, TextureMap } from './finish';
import { computePrintMapping } from './printMapping';
import { getLampColor, UNLIT_AMBIENT_COLOR } from '../lighting/lampColors';

type CeilingSlot = 'ceiling' | 'diffuser' | 'print' | 'downlight' | 'lightStrip' | 'glow';

const RADIANCES = { downlight: 12, lightStrip: 3.5, diffuser: 1.4, print: 1.1 };
/** The radiance of near-white texels, for the layouts whose texture is partly luminous. */
const PATTERN_RADIANCES: Partial<Record<Layout, number>> = { backlitScreen: 1.5, starlight: 5 };
const LUMINOUS_LEVEL = { minOffset: 0.1, max: 0.92, minRange: 0.1 };
const UNLIT_DIFFUSER_ALBEDO = 0.48;
/** A print keeps most of its own colors under warm or cool lamps. */
const PRINT_NEUTRALITY = 0.6;
const GLOW_OPACITY = 0.5;

/** The artwork of a backlit ceiling: the custom print, or else the catalog option's. */
export function findPrintTexture(
  { print, ceiling }: BuildableCabin,
  textures: TextureMap,
): Texture | undefined {
  if (print) {
    return textures.get(print.fileId);
  }
  return ceiling?.layout === 'backlitPrint' ? findTexture(ceiling, textures) : undefined;
}

function computeEmitterColor(cabin: BuildableCabin, radiance: number, neutrality = 0): Color {
  return cabin.lightsOn
    ? getLampColor(cabin, neutrality).multiplyScalar(radiance)
    : new Color(...UNLIT_AMBIENT_COLOR).multiplyScalar(UNLIT_DIFFUSER_ALBEDO);
}

function createLuminousPattern(cabin: BuildableCabin, textures: TextureMap): Partial<Finish> {
  const { ceiling } = cabin;
  const texture = findTexture(ceiling, textures);
  const radiance = ceiling && PATTERN_RADIANCES[ceiling.layout];
  if (!ceiling || !texture || !radiance) {
    return {};
  }
  const { minOffset, max, minRange } = LUMINOUS_LEVEL;
  const minLevel = Math.min(computePatternLevel(ceiling.baseColor) + minOffset, max - minRange);
  return {
    ...createPattern(texture, ceiling.textureWidthMm, [minLevel, max]),
    patternEmission: getLampColor(cabin).multiplyScalar(cabin.lightsOn ? radiance : 0),
  };
}

function createPrintFinish(cabin: BuildableCabin, textures: TextureMap): Partial<Finish> {
  const colorScale = computeEmitterColor(cabin, RADIANCES.print, PRINT_NEUTRALITY);
  const texture = findPrintTexture(cabin, textures);
  if (!texture) {
    return { colorScale: colorScale.multiply(new Color(cabin.ceiling?.baseColor ?? 'white')) };
  }
  const transform = cabin.print?.transform ?? null;
  const mapTransform = computePrintMapping(texture.image, computePrintPanel(cabin.size), transform);
  return { colorScale, colorMap: texture, mapTransform };
}

export function createCeilingFinishes(
  cabin: BuildableCabin,
  textures: TextureMap,
): Record<CeilingSlot, Partial<Finish>> {
  const bodyFinish = createCatalogFinish(cabin.ceiling, textures);
  return {
    ceiling: { ...bodyFinish, ...createLuminousPattern(cabin, textures) },
    diffuser: {
      ...(cabin.ceiling?.layout === 'fullLightPanel' && bodyFinish),
      colorScale: computeEmitterColor(cabin, RADIANCES.diffuser),
    },
    print: createPrintFinish(cabin, textures),
    downlight: { colorScale: computeEmitterColor(cabin, RADIANCES.downlight) },
    lightStrip: { colorScale: computeEmitterColor(cabin, RADIANCES.lightStrip) },
    glow: { colorScale: getLampColor(cabin), overlayOpacity: cabin.lightsOn ? GLOW_OPACITY : 0 },
  };
}
